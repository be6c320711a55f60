import type { SeedTopic } from '../SeedTopic';

export const coOwnershipTopic: SeedTopic = {
  slug: 'co-ownership',
  stage: 'after',
  en: {
    title: 'Check the building’s papers',
    bodyMarkdown: `
With a flat you buy a share of a roof, a lift and a set of accounts. Read them before you sign.

## What to request

The seller of a flat in a French *copropriété* owes you a file on the building. Ask for it as soon as you are serious:

- the summary sheet, or *fiche synthétique*;
- the building’s rules and the description of its lots;
- the minutes of **three years** of owners’ meetings;
- the maintenance log, and any technical survey or works plan;
- **two years** of charges and the flat’s share of the works fund;
- owners’ arrears and the debts to suppliers.

While core documents are missing, your withdrawal period does not start. A final statement of account, the *état daté*, comes before completion.

## Read the minutes first

Go from the oldest to the newest, and mark every mention of the roof, the façade, the lift, the boiler and the pipes. Works that are put off year after year have not gone away. They are waiting for you.

Look as well for lawsuits, repeated leaks and frequent changes of managing agent. Then set the arrears against the yearly budget: when many owners do not pay, repairs stall.

Ask to speak to a member of the *conseil syndical*, the owners’ committee. Ten minutes on the phone will tell you what is coming at the next meeting.

## Who pays for voted works

The building bills whoever owns the flat **when each payment falls due**, even if the vote came before the sale. Ask for the payment schedule. If the seller offers to cover the cost, ask the notary to put that in the contract.

## Check that your plans fit

Read the rules with your own life in mind: working from home, letting to visitors, laying a wooden floor, removing a wall. Check that the cellar and the parking space you were shown carry the lot numbers being sold, and ask whether the terrace is yours or only yours to use.

> Low charges are not always good news. They can mean a well-run building, or one where nothing has been repaired for twenty years.

## Sources

These rules apply to mainland France. From Service-Public.fr, in French:

- [Sale of a flat in a copropriété](https://www.service-public.fr/particuliers/vosdroits/F2604), revised 21 August 2025
- [Who pays the charges after a sale](https://www.service-public.fr/particuliers/vosdroits/F32920), revised 13 February 2026
`,
  },
  fr: {
    title: 'Éplucher les papiers de la copropriété',
    bodyMarkdown: `
Avec l’appartement, vous achetez une part du toit, de l’ascenseur et des comptes. Lisez tout avant de signer.

## Les pièces à réclamer

Le vendeur vous doit un dossier sur l’immeuble. Demandez-le dès que le bien vous intéresse vraiment :

- la fiche synthétique ;
- le règlement de copropriété et l’état descriptif de division ;
- les procès-verbaux d’assemblée générale des **trois dernières années** ;
- le carnet d’entretien et, s’ils existent, le diagnostic technique et le plan de travaux ;
- **deux ans** de charges et la part du fonds de travaux ;
- les impayés et les dettes envers les fournisseurs.

Tant que les pièces essentielles manquent, votre délai de rétractation ne court pas. L’*état daté*, lui, arrive avant l’acte définitif.

## Commencez par les procès-verbaux

Lisez-les du plus ancien au plus récent, en surlignant toiture, ravalement, ascenseur, chaudière et canalisations. Des travaux reportés d’année en année n’ont pas disparu : ils vous attendent.

Guettez aussi les procédures, les fuites à répétition, la valse des syndics. Rapportez enfin les impayés au budget annuel : quand trop de copropriétaires ne paient plus, l’entretien s’arrête.

Demandez à parler à un membre du conseil syndical. En dix minutes au téléphone, vous saurez ce qui se prépare pour la prochaine assemblée.

## Qui paie les travaux votés

Le syndic s’adresse à celui qui est propriétaire **le jour où l’appel de fonds est exigible**, même si le vote précède la vente. Demandez l’échéancier. Le vendeur propose de payer ces travaux ? Demandez au notaire de l’inscrire dans l’acte.

## Vérifiez que vos projets sont permis

Relisez le règlement en pensant à ce que vous comptez faire : exercer à domicile, louer à des touristes, poser un parquet, abattre un mur. Assurez-vous que la cave et le parking visités portent bien les numéros des lots vendus, et demandez si la terrasse vous appartient ou si vous n’en avez que la jouissance.

> Des charges faibles ne sont pas toujours bon signe. L’immeuble est peut-être bien géré ; ou bien rien n’y a été réparé depuis vingt ans.

## Sources

Ces règles s’appliquent en France métropolitaine. D’après Service-Public.fr :

- [Vente en copropriété](https://www.service-public.fr/particuliers/vosdroits/F2604), fiche du 21 août 2025
- [Charges lors d’une vente](https://www.service-public.fr/particuliers/vosdroits/F32920), fiche du 13 février 2026
`,
  },
};
