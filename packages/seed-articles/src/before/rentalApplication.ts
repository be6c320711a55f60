import type { SeedTopic } from '../SeedTopic';

export const rentalApplicationTopic: SeedTopic = {
  slug: 'rental-application',
  stage: 'before',
  en: {
    title: 'Renting: arrive with your file ready',
    bodyMarkdown: `
A good flat often goes to the first complete application. Have yours on your phone.

## What a landlord may ask for

French law sets a closed list of documents. In practice, prepare:

1. **One identity document**, such as a passport or an identity card.
2. **One proof of address** for your present home.
3. **Proof of your occupation**, such as an employment contract.
4. **Proof of income**: your last three payslips and your tax notice.

If someone stands as your guarantor, collect their documents now. Waiting for a parent to find a tax notice is how a flat gets lost over a weekend.

## What you can refuse

Anything that is not on the list: bank statements, your *carte Vitale* or a medical record, for example. A landlord who demands an unlisted document risks a fine of up to €3,000, or €15,000 for a company. A calm “that one isn’t on the official list, but here are my payslips” usually settles it.

Send nothing to someone you have not identified. Look up the agency’s number yourself, or meet the owner at the flat first.

> Pay nothing before you sign the lease. No one may ask for money to reserve a home. An owner who is abroad and wants a transfer before the visit is your signal to stop.

## Make it easy to say yes

- Put everything in one PDF, in the order above, with your name as its title.
- Open with five lines: who will live there, your work, the household’s income, your moving date and your phone number.
- Write “for a rental application only” and the date across each page, so that the copies are harder to misuse.
- Explain anything unusual, such as a trial period or freelance income, before you are asked.

## On the day

Ask how applications are chosen and when you will hear back. Check what the charges cover: heating included or not can reverse the order of two rents. If you like the place, send your file from the pavement, with one sentence that recalls your visit. Follow up once, two days later, and keep visiting in the meantime.

## Source

These rules apply to mainland France. From Service-Public.fr, in French:

- [Documents a landlord may request](https://www.service-public.fr/particuliers/vosdroits/F1169), revised 10 April 2025
`,
  },
  fr: {
    title: 'Louer : arriver avec un dossier prêt',
    bodyMarkdown: `
Un bon logement revient souvent au premier dossier complet. Gardez le vôtre sur votre téléphone.

## Ce que le bailleur peut demander

La loi fixe une liste limitative de justificatifs. En pratique, préparez :

1. **Une pièce d’identité**, comme la carte d’identité ou le passeport.
2. **Un justificatif de domicile**, un seul.
3. **Une preuve de votre activité**, comme le contrat de travail.
4. **Vos justificatifs de ressources** : les trois derniers bulletins de salaire et l’avis d’imposition.

Un proche se porte garant ? Réunissez ses pièces dès maintenant. Un appartement se perd en un week-end, le temps qu’un parent retrouve son avis d’imposition.

## Ce que vous pouvez refuser

Tout ce qui ne figure pas sur la liste : relevés de compte, carte Vitale ou dossier médical, par exemple. Le bailleur qui les exige s’expose à une amende pouvant atteindre 3 000 €, ou 15 000 € pour une société. Un simple « cette pièce n’est pas prévue, mais voici mes bulletins de salaire » suffit en général.

N’envoyez rien à un inconnu : retrouvez vous-même le numéro de l’agence, ou rencontrez d’abord le propriétaire sur place.

> Ne versez rien avant la signature du bail. Personne ne peut vous faire payer pour réserver un logement. Un propriétaire à l’étranger réclame un virement avant la visite ? Restez-en là.

## Donnez envie de dire oui

- Rassemblez tout dans un seul PDF à votre nom, dans l’ordre ci-dessus.
- Présentez-vous en cinq lignes : les occupants, votre métier, les revenus du foyer, la date d’entrée souhaitée et votre téléphone.
- Ajoutez en filigrane la date et la mention « réservé à un dossier de location », pour décourager les usurpations.
- Expliquez d’emblée ce qui sort de l’ordinaire : période d’essai, revenus d’indépendant.

## Le jour de la visite

Demandez comment les dossiers sont départagés, et quand vous aurez la réponse. Vérifiez ce que couvrent les charges : avec ou sans chauffage, le classement de deux loyers peut s’inverser. Le logement vous plaît ? Envoyez le dossier dès la sortie, avec un mot qui rappelle votre passage. Relancez une fois, deux jours plus tard, et continuez à visiter.

## Source

Ces règles s’appliquent en France métropolitaine. D’après Service-Public.fr :

- [Justificatifs du futur locataire](https://www.service-public.fr/particuliers/vosdroits/F1169), fiche du 10 avril 2025
`,
  },
};
