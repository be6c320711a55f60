import type { SeedTopic } from '../SeedTopic';

export const offerTopic: SeedTopic = {
  slug: 'offer',
  stage: 'after',
  en: {
    title: 'From the offer to the loan',
    bodyMarkdown: `
Three signatures lie between the visit and the deed. Know what each one commits you to.

## The offer

Put it in writing, with the property, the price, the date and the day the offer expires. Support a lower price with facts from your visits: comparable homes, a quote for the wiring, works voted in the building. Attach your lender’s simulation, since sellers value a buyer who can complete.

**Pay nothing at this stage:** any payment makes the offer void. And make one offer at a time. Once the seller has received it, you cannot withdraw it.

## The preliminary contract

The *compromis* or *promesse de vente* sets the terms of the sale. A deposit of 5 to 10% is usual. Ask for the draft a few days ahead, and take your questions to the notary.

Check that it lists everything you were promised, from the fitted kitchen to the cellar, and that the completion date suits your own move. This is the time to correct it.

As a private buyer you then have **10 calendar days** to withdraw by registered letter. They run from the day after the notice is first presented, not from the day you collect it. Use them to reread the surveys and firm up your quotes.

## The loan

If you borrow, the contract must depend on your getting the loan. That condition lasts at least a month, and usually 45 to 60 days. If an application that matches the contract is refused, your deposit comes back. So apply for exactly the amount and the term stated, and keep every reply.

The bank’s offer stands for at least 30 days. You can accept it from the **eleventh day**, and no sooner.

| Put in your diary | Time allowed |
| --- | --- |
| Withdrawing | 10 days |
| Obtaining the loan | Usually 45 to 60 days |
| Accepting the loan | From day 11 |

> Selling? Accepting an offer without conditions binds you, and you have no withdrawal period. Look at the buyer’s financing as closely as at the price.

## Sources

These rules apply to mainland France. From Service-Public.fr, in French:

- [The offer](https://www.service-public.fr/particuliers/vosdroits/F2753), revised 16 October 2026
- [The preliminary contract](https://www.service-public.fr/particuliers/vosdroits/F2965), revised 10 April 2026
- [The deposit](https://www.service-public.fr/particuliers/vosdroits/F2604), revised 21 August 2025
- [The loan condition](https://www.service-public.fr/particuliers/vosdroits/F188), revised 24 August 2026
- [Home loans](https://www.service-public.fr/particuliers/vosdroits/F16123), revised 5 April 2024
`,
  },
  fr: {
    title: 'De l’offre d’achat au prêt',
    bodyMarkdown: `
Trois signatures séparent la visite de l’acte de vente. Sachez à quoi chacune vous engage.

## L’offre d’achat

Faites-la par écrit : désignation du bien, prix, date et durée de validité. Justifiez un prix plus bas par des faits tirés de vos visites : biens comparables, devis d’électricité, travaux votés. Joignez la simulation de votre banque, car un vendeur préfère un acheteur qui ira au bout.

**Ne versez rien à ce stade :** tout paiement rend l’offre nulle. Et n’en faites qu’une à la fois. Une fois reçue par le vendeur, elle ne peut plus être retirée.

## Le compromis ou la promesse

L’avant-contrat fixe les conditions de la vente. L’usage est de verser 5 à 10 % du prix. Demandez le projet quelques jours avant, et soumettez vos questions au notaire.

Vérifiez qu’il reprend tout ce qui vous a été promis, de la cuisine équipée à la cave, et que la date de signature s’accorde avec votre déménagement. C’est le moment de le faire corriger.

L’acheteur non professionnel dispose ensuite de **10 jours calendaires** pour se rétracter par lettre recommandée. Le délai part du lendemain de la première présentation du courrier, et non du jour où vous le retirez. Profitez-en pour relire les diagnostics et confirmer vos devis.

## Le prêt

Si vous empruntez, la condition suspensive de prêt est obligatoire. Elle dure au moins un mois, le plus souvent 45 à 60 jours. Si une demande conforme au contrat est refusée, la somme versée vous est restituée. Sollicitez donc exactement le montant et la durée prévus, et conservez chaque réponse.

La banque maintient son offre 30 jours au minimum. Vous ne pouvez l’accepter qu’à partir du **onzième jour**.

| Dans votre agenda | Délai |
| --- | --- |
| Se rétracter | 10 jours |
| Obtenir le prêt | Souvent 45 à 60 jours |
| Accepter le prêt | Dès le 11e jour |

> Vous vendez ? Accepter une offre sans réserve vous engage, et vous n’avez aucun délai de rétractation. Examinez le financement d’aussi près que le prix.

## Sources

Ces règles s’appliquent en France métropolitaine. D’après Service-Public.fr :

- [Offre d’achat](https://www.service-public.fr/particuliers/vosdroits/F2753), fiche du 16 octobre 2026
- [Avant-contrat](https://www.service-public.fr/particuliers/vosdroits/F2965), fiche du 10 avril 2026
- [Somme versée](https://www.service-public.fr/particuliers/vosdroits/F2604), fiche du 21 août 2025
- [Condition suspensive](https://www.service-public.fr/particuliers/vosdroits/F188), fiche du 24 août 2026
- [Crédit immobilier](https://www.service-public.fr/particuliers/vosdroits/F16123), fiche du 5 avril 2024
`,
  },
};
