import type { SeedTopic } from '../SeedTopic';

export const sellingTopic: SeedTopic = {
  slug: 'selling',
  stage: 'before',
  en: {
    title: 'Selling: see your home as a buyer will',
    bodyMarkdown: `
Your buyers will visit the homes that compete with yours. Get there before they do.

## Visit the competition

Choose five homes for sale nearby, of about the same size and age. Record each one and rate it on what buyers notice: light, quiet, layout, condition and outdoor space. Then ask a frank friend to rate yours.

Compare prices per square metre, and remember that these are *asking* prices. A listing that has been online for six months shows what the market refuses to pay.

## Get the papers first

Order the surveys before you advertise. In France, a listing shows the price, who pays the agency, the DPE classes, the estimated energy spending and a notice pointing to the Géorisques website.

Keep a binder on the table with the property tax notice, a year of energy bills, invoices for works and, for a flat, the last three years of owners’ meeting minutes. An answer given on the spot is one less reason to haggle.

## Choose an agent slowly

A mandate usually binds you for **three months**. Get three valuations, and ask each agent which completed sales support the figure. The highest estimate may only be the best way to win your signature.

## Prepare each viewing

1. Mend the small things. A dripping tap makes people wonder about the roof.
2. Clear the hall, the worktops and a third of every cupboard.
3. Air the rooms, open the shutters and put valuables away.
4. Book the hour when the living room has its best light.
5. Let visitors enter each room first, and let them be silent.

Never paint over a problem. Show the repair and its invoice, or a quote for the work.

Afterwards, ask each visitor one question: what would stop you from making an offer? Write the answer down word for word.

> If a tenant lives there, viewings are limited to two hours a day, and cannot be imposed on Sundays or public holidays.

## Sources

These rules apply to mainland France. From Service-Public.fr, in French:

- [What a listing must show](https://www.service-public.fr/particuliers/vosdroits/F32061), revised 12 September 2025
- [Agency mandates](https://www.service-public.fr/particuliers/vosdroits/F1550), revised 19 September 2025
- [Viewing a tenanted home](https://www.service-public.fr/particuliers/vosdroits/F1857), revised 28 May 2025
`,
  },
  fr: {
    title: 'Vendre : regarder son bien en acheteur',
    bodyMarkdown: `
Vos acheteurs visiteront les biens concurrents du vôtre. Allez les voir avant eux.

## Visitez la concurrence

Choisissez cinq biens en vente dans le quartier, de surface et d’époque comparables. Notez chacun sur ce qui frappe un acheteur : lumière, calme, plan, état, extérieur. Puis demandez à un ami sans complaisance de noter le vôtre.

Comparez les prix au mètre carré, sans oublier qu’il s’agit de prix *demandés*. Une annonce en ligne depuis six mois indique surtout ce que le marché refuse de payer.

## Commencez par les papiers

Commandez les diagnostics avant de publier. En France, l’annonce indique le prix, qui paie l’agence, les classes du DPE, l’estimation des dépenses d’énergie et un renvoi vers le site Géorisques.

Laissez sur la table un classeur : avis de taxe foncière, un an de factures d’énergie, factures de travaux et, en copropriété, les procès-verbaux d’assemblée générale des trois dernières années. Chaque réponse donnée sur place ôte à l’acheteur un motif de négocier.

## Prenez le temps de choisir l’agence

Un mandat vous engage en général pour **trois mois**. Faites faire trois estimations, et demandez à chaque agent quelles ventes conclues justifient la sienne. La plus flatteuse ne sert parfois qu’à obtenir votre signature.

## Soignez chaque visite

1. Réparez les détails : un robinet qui goutte fait douter de la toiture.
2. Dégagez l’entrée, les plans de travail et un tiers de chaque placard.
3. Aérez, ouvrez les volets, rangez les objets de valeur.
4. Proposez l’heure où le séjour a sa plus belle lumière.
5. Laissez les visiteurs entrer les premiers, et respectez leurs silences.

Ne cachez jamais un défaut sous la peinture. Montrez la réparation et sa facture, ou un devis.

En raccompagnant vos visiteurs, posez une seule question : qu’est-ce qui vous retiendrait de faire une offre ? Notez la réponse mot pour mot.

> Le logement est loué ? Les visites sont limitées à deux heures par jour, et ne peuvent être imposées ni le dimanche ni un jour férié.

## Sources

Ces règles s’appliquent en France métropolitaine. D’après Service-Public.fr :

- [Contenu de l’annonce](https://www.service-public.fr/particuliers/vosdroits/F32061), fiche du 12 septembre 2025
- [Mandat de vente](https://www.service-public.fr/particuliers/vosdroits/F1550), fiche du 19 septembre 2025
- [Visite d’un logement loué](https://www.service-public.fr/particuliers/vosdroits/F1857), fiche du 28 mai 2025
`,
  },
};
