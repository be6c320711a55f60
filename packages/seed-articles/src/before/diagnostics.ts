import type { SeedTopic } from '../SeedTopic';

export const diagnosticsTopic: SeedTopic = {
  slug: 'diagnostics',
  stage: 'before',
  en: {
    title: 'Read the surveys before you go',
    bodyMarkdown: `
Ten minutes with the *diagnostics* tell you where to look, and sometimes save the trip.

## Ask when you book

Have the agent email the whole file, not just the energy letter. Check the address and the date of each report, then go straight to its conclusions and to the list of rooms the surveyor could not enter.

A locked cellar or a sealed attic has not passed: it has simply not been inspected. Ask for it to be open when you come, and check that the floor area on the DPE is close to the one in the listing.

| Report | Needed when | Valid for a sale |
| --- | --- | --- |
| Energy (DPE) | Nearly always | 10 years |
| Lead | Built before 1949 | 1 year, if lead is found |
| Gas, wiring | Installed over 15 years ago | 3 years |
| Risks | In a risk zone | 6 months |
| Termites | In a listed zone | 6 months |

A building permit from before July 1997 also calls for an asbestos report. For a rental, gas and wiring reports last six years, and the asbestos report is available on request.

## Four things to catch

- **An old DPE.** Any report made before July 2021 has expired.
- **A house rated E, F or G.** Its seller must also provide an energy audit. Read the suggested works before you fall for the garden.
- **The risk statement.** Where one is required, it is due at the first visit. If it mentions flooding, ask when water last came in.
- **A septic tank.** The inspection must be under three years old. If the system fails, repairs are due within a year of the sale, so get a quote first.

## Turn findings into questions

A fault in a report is rarely a reason to walk away. It is a cost to put a figure on. Pick the three that worry you most and copy them into your notes for the visit. On the day, stand in front of each one and ask: has this been repaired, and may I see the invoice?

> The surveys are not a structural inspection. The roof and the walls still need your own eyes.

## Sources

These rules apply to mainland France. From Service-Public.fr, in French:

- [DPE](https://www.service-public.fr/particuliers/vosdroits/F16096), revised 1 January 2026
- [Energy audit](https://www.service-public.fr/particuliers/vosdroits/F37110), revised 14 September 2026
- [Asbestos](https://www.service-public.fr/particuliers/vosdroits/F742), revised 16 October 2026
- [Lead](https://www.service-public.fr/particuliers/vosdroits/F1142), revised 17 August 2026
- [Gas](https://www.service-public.fr/particuliers/vosdroits/F17337), revised 17 September 2026
- [Wiring](https://www.service-public.fr/particuliers/vosdroits/F18692), revised 17 September 2026
- [Risks](https://www.service-public.fr/particuliers/vosdroits/F12239), revised 28 September 2026
- [Termites](https://www.service-public.fr/particuliers/vosdroits/F3150), revised 26 February 2026
- [Drainage](https://www.service-public.fr/particuliers/vosdroits/F31685), revised 26 February 2025
- [Rental surveys](https://www.service-public.fr/particuliers/vosdroits/F33463), revised 20 February 2026
`,
  },
  fr: {
    title: 'Lire les diagnostics avant de visiter',
    bodyMarkdown: `
Dix minutes de lecture vous disent où regarder, et vous épargnent parfois le déplacement.

## Réclamez-les en prenant rendez-vous

Faites-vous envoyer le dossier complet, pas seulement l’étiquette énergie. Vérifiez l’adresse et la date de chaque rapport, puis allez droit aux conclusions et à la liste des pièces que le diagnostiqueur n’a pas pu voir.

Une cave fermée ou des combles inaccessibles n’ont pas été jugés sains : personne ne les a examinés. Demandez à y accéder le jour de la visite, et vérifiez que la surface du DPE est proche de celle de l’annonce.

| Rapport | Exigé | Validité (vente) |
| --- | --- | --- |
| DPE | Presque toujours | 10 ans |
| Plomb | Construit avant 1949 | 1 an en présence de plomb |
| Gaz, électricité | Installation de plus de 15 ans | 3 ans |
| Risques | En zone à risque | 6 mois |
| Termites | En zone délimitée | 6 mois |

Un permis de construire antérieur à juillet 1997 impose aussi un état d’amiante. En location, celui-ci se consulte sur demande, et les diagnostics gaz et électricité valent six ans.

## Quatre points à ne pas manquer

- **Un DPE ancien.** S’il date d’avant juillet 2021, il est périmé.
- **Une maison classée E, F ou G.** Le vendeur doit fournir en plus un audit énergétique. Lisez les travaux proposés avant de craquer pour le jardin.
- **L’état des risques.** Lorsqu’il est exigé, il doit vous être remis dès la première visite. S’il parle d’inondation, demandez quand l’eau est entrée pour la dernière fois.
- **Une fosse septique.** Le contrôle doit avoir moins de trois ans. En cas de non-conformité, les travaux sont à faire dans l’année suivant la vente : chiffrez-les d’abord.

## Tirez-en vos questions

Une anomalie justifie rarement de renoncer ; elle se chiffre. Retenez les trois qui vous inquiètent le plus et recopiez-les dans vos notes. Le jour venu, arrêtez-vous devant chacune : est-ce réparé, et peut-on voir la facture ?

> Les diagnostics ne sont pas une expertise du bâti. Pour le toit et les murs, il faudra ouvrir l’œil.

## Sources

Ces règles s’appliquent en France métropolitaine. D’après Service-Public.fr :

- [DPE](https://www.service-public.fr/particuliers/vosdroits/F16096), fiche du 1er janvier 2026
- [Audit énergétique](https://www.service-public.fr/particuliers/vosdroits/F37110), fiche du 14 septembre 2026
- [Amiante](https://www.service-public.fr/particuliers/vosdroits/F742), fiche du 16 octobre 2026
- [Plomb](https://www.service-public.fr/particuliers/vosdroits/F1142), fiche du 17 août 2026
- [Gaz](https://www.service-public.fr/particuliers/vosdroits/F17337), fiche du 17 septembre 2026
- [Électricité](https://www.service-public.fr/particuliers/vosdroits/F18692), fiche du 17 septembre 2026
- [Risques](https://www.service-public.fr/particuliers/vosdroits/F12239), fiche du 28 septembre 2026
- [Termites](https://www.service-public.fr/particuliers/vosdroits/F3150), fiche du 26 février 2026
- [Assainissement](https://www.service-public.fr/particuliers/vosdroits/F31685), fiche du 26 février 2025
- [Diagnostics en location](https://www.service-public.fr/particuliers/vosdroits/F33463), fiche du 20 février 2026
`,
  },
};
