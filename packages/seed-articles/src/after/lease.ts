import type { SeedTopic } from '../SeedTopic';

export const leaseTopic: SeedTopic = {
  slug: 'lease',
  stage: 'after',
  en: {
    title: 'Renting: from the lease to the keys',
    bodyMarkdown: `
Your application is accepted. Check three amounts, then give the inventory a full hour.

## The rent

Where housing is scarce, rises between two tenants are limited, and some cities, including Paris, Lyon and Lille, have set rent ceilings. Those schemes change, so check with the town hall. Rents of homes rated F or G are frozen.

Measure the rooms too. If the lease overstates the living area by more than 5%, you can ask for a matching cut in rent. Ask for the draft lease a day ahead and compare it with the listing: rent, charges, cellar and parking. Have any promised repair written in, with a date.

## The deposit

| Lease | At most, without charges |
| --- | --- |
| Unfurnished | One month’s rent |
| Furnished | Two months’ rent |
| *Bail mobilité* | No deposit |

It must come back within a month when you leave, or two if the entry and exit inventories differ. Each month of delay adds 10% of the monthly rent.

## The agency’s fee

Your share is at most half of the bill, and it is capped by floor area. In 2026 the cap was €8.07, €10.09 or €12.10 per m², depending on the zone, plus €3.03 per m² for the inventory. Ask for the calculation and check this year’s figures.

## The inventory

The *état des lieux* decides what you will pay for when you leave. Do it in daylight, before your boxes arrive.

1. Try every tap, socket, shutter, lock and appliance.
2. Have each mark described precisely: “10 cm scratch by the window”, not “worn”.
3. Photograph the faults and the meters, and count the keys.
4. Read it all before you sign, and leave with your copy.

Missed something? You have **10 days** to ask for a correction, and the first month of the heating season for the heating. Ask in writing, with photos.

Keep the lease, the inventory and those photos together, somewhere you will still find them in five years.

## Sources

These rules apply to mainland France. From Service-Public.fr, in French:

- [Rent control](https://www.service-public.fr/particuliers/vosdroits/F1314), revised 24 November 2026
- [Floor area](https://www.service-public.fr/particuliers/vosdroits/F920), revised 1 October 2026
- [The deposit](https://www.service-public.fr/particuliers/vosdroits/F31269), revised 9 June 2026
- [Agency fees](https://www.service-public.fr/particuliers/vosdroits/F375), revised 12 January 2026
- [The inventory](https://www.service-public.fr/particuliers/vosdroits/F31270), revised 10 March 2026
`,
  },
  fr: {
    title: 'Louer : du bail à la remise des clés',
    bodyMarkdown: `
Votre dossier est retenu. Vérifiez trois montants, puis accordez une bonne heure à l’état des lieux.

## Le loyer

En zone tendue, la hausse entre deux locataires est limitée, et certaines villes, dont Paris, Lyon et Lille, ont fixé des plafonds. Ces dispositifs évoluent : renseignez-vous en mairie. Les loyers des logements classés F ou G sont gelés.

Sortez aussi votre mètre. Si le bail surestime la surface habitable de plus de 5 %, vous pouvez demander une baisse de loyer proportionnelle. Réclamez le projet de bail la veille et comparez-le à l’annonce : loyer, charges, cave, parking. Faites-y inscrire toute réparation promise, avec sa date.

## Le dépôt de garantie

| Bail | Maximum, hors charges |
| --- | --- |
| Vide | Un mois de loyer |
| Meublé | Deux mois de loyer |
| Mobilité | Aucun dépôt |

À votre départ, il doit être restitué sous un mois, ou deux si les états des lieux diffèrent. Chaque mois de retard le majore de 10 % du loyer mensuel.

## Les honoraires d’agence

Votre part ne dépasse ni la moitié de la facture, ni un plafond lié à la surface. En 2026, il était de 8,07 €, 10,09 € ou 12,10 € par m² selon la zone, plus 3,03 € par m² pour l’état des lieux. Demandez le détail et vérifiez le barème de l’année.

## L’état des lieux

C’est lui qui décidera des retenues à la sortie. Faites-le de jour, avant l’arrivée des cartons.

1. Essayez chaque robinet, prise, volet, serrure et appareil.
2. Exigez des mots précis : « rayure de 10 cm sous la fenêtre » plutôt qu’un vague « état d’usage ».
3. Photographiez défauts et compteurs, comptez les clés.
4. Relisez tout avant de signer, et repartez avec votre exemplaire.

Un oubli ? Vous avez **10 jours** pour demander à compléter l’état des lieux et, pour le chauffage, le premier mois de la période de chauffe. Faites-le par écrit, photos à l’appui.

Rangez ensemble le bail, l’état des lieux et ces photos, là où vous saurez les retrouver dans cinq ans.

## Sources

Ces règles s’appliquent en France métropolitaine. D’après Service-Public.fr :

- [Encadrement des loyers](https://www.service-public.fr/particuliers/vosdroits/F1314), fiche du 24 novembre 2026
- [Surface habitable](https://www.service-public.fr/particuliers/vosdroits/F920), fiche du 1er octobre 2026
- [Dépôt de garantie](https://www.service-public.fr/particuliers/vosdroits/F31269), fiche du 9 juin 2026
- [Frais d’agence](https://www.service-public.fr/particuliers/vosdroits/F375), fiche du 12 janvier 2026
- [État des lieux](https://www.service-public.fr/particuliers/vosdroits/F31270), fiche du 10 mars 2026
`,
  },
};
