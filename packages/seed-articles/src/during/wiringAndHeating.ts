import type { SeedTopic } from '../SeedTopic';

export const wiringAndHeatingTopic: SeedTopic = {
  slug: 'wiring-and-heating',
  stage: 'during',
  en: {
    title: 'Wiring, heating and the energy rating',
    bodyMarkdown: `
Five minutes with the fuse board, the taps and the boiler show what the home will cost to run.

## Electricity

Ask to see the fuse board, and look without taking anything apart. You want labelled circuit breakers and a safety switch marked **30 mA**. Porcelain fuses, cloth-covered wire, scorch marks or sockets with no earth pin call for an electrician’s quote. Extension leads in every room tell you that sockets are missing.

## Water and air

With permission, run the shower and a tap together. Watch the pressure, time the hot water and see how fast the basin drains. Hold a tissue to the bathroom vent: a working extractor holds it in place.

Then run the back of your hand around the window frames to find draughts. Mist between two panes means that the double glazing has lost its seal.

## Heating

- Is it individual or shared, and is it included in the charges?
- How old is the boiler or the heat pump? Ask for its last service record.
- What did a **full year of bills** come to, for how many people?
- Is there a portable heater in a corner? Ask which room gets cold.

## What the letter changes

The DPE rates a home from A to G. In mainland France, the lowest classes are being barred from new and renewed leases:

| Class | No new lease |
| --- | --- |
| G | Since 2025 |
| F | From 2028 |
| E | From 2034 |

Rents of F and G homes are also frozen. This matters even if you plan to live there, because your own buyer will read the same table.

Check the date of the report if the heating is electric. The factor applied to electricity fell from 2.3 to 1.9 in 2026, then to 1.7 on 1 January 2027, so an older rating may improve. The bills stay the same.

> Note the energy class and the likely works with your visit. Two homes at one price can be far apart once they are warm and safe.

## Sources

These rules apply to mainland France. From Service-Public.fr, in French:

- [The DPE](https://www.service-public.fr/particuliers/vosdroits/F16096), revised 1 January 2026
- [Rent control](https://www.service-public.fr/particuliers/vosdroits/F1314), revised 24 November 2026
`,
  },
  fr: {
    title: 'Électricité, chauffage et DPE',
    bodyMarkdown: `
Tableau électrique, robinets, chaudière : cinq minutes qui en disent long sur vos futures factures.

## L’électricité

Demandez à voir le tableau, sans rien démonter. Vous cherchez des disjoncteurs étiquetés et un différentiel marqué **30 mA**. Fusibles en porcelaine, fils gainés de tissu, traces de chauffe ou prises sans terre appellent un devis d’électricien. Des multiprises dans chaque pièce ? Il manque des prises.

## L’eau et l’air

Avec l’accord de l’occupant, ouvrez en même temps la douche et un robinet. Observez la pression, le temps que met l’eau chaude à arriver, la vitesse d’écoulement. Approchez un mouchoir de la bouche de VMC : si elle aspire, il tient tout seul.

Passez ensuite le dos de la main autour des fenêtres pour sentir les courants d’air. De la buée entre deux vitres trahit un double vitrage qui n’est plus étanche.

## Le chauffage

- Est-il individuel ou collectif, compris ou non dans les charges ?
- Quel âge a la chaudière ou la pompe à chaleur ? Demandez la dernière attestation d’entretien.
- Combien a coûté **une année entière**, et pour combien d’occupants ?
- Un radiateur d’appoint traîne dans un coin ? Demandez quelle pièce reste froide.

## Ce que change la lettre

Le DPE classe les logements de A à G. En métropole, les dernières classes sont peu à peu exclues des baux signés ou renouvelés :

| Classe | Nouveau bail interdit |
| --- | --- |
| G | Depuis 2025 |
| F | À partir de 2028 |
| E | À partir de 2034 |

Les loyers des logements F et G sont en outre gelés. Cela compte même si vous achetez pour y vivre : à la revente, votre acheteur lira le même tableau.

Le chauffage est électrique ? Regardez la date du DPE. Le coefficient appliqué à l’électricité est passé de 2,3 à 1,9 en 2026, puis à 1,7 le 1er janvier 2027 : une ancienne étiquette peut s’améliorer. La facture, elle, ne bouge pas.

> Notez la classe et les travaux probables dans votre visite. À prix égal, deux biens ne se valent plus une fois chauffés et mis en sécurité.

## Sources

Ces règles s’appliquent en France métropolitaine. D’après Service-Public.fr :

- [DPE](https://www.service-public.fr/particuliers/vosdroits/F16096), fiche du 1er janvier 2026
- [Encadrement des loyers](https://www.service-public.fr/particuliers/vosdroits/F1314), fiche du 24 novembre 2026
`,
  },
};
