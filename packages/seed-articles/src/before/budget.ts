import type { SeedTopic } from '../SeedTopic';

export const budgetTopic: SeedTopic = {
  slug: 'budget',
  stage: 'before',
  en: {
    title: 'Set your real budget',
    bodyMarkdown: `
The price is only the start. Work out your ceiling before a home wins you over.

## Start from the monthly payment

In France, all your loan repayments, **insurance included**, must normally stay within **35% of your income**, over 25 years at most. With €4,000 a month and a €250 car loan, that leaves €1,150 for the home.

That is the bank’s limit, not a target. Try the payment for three months: put aside the difference from your present rent, and see what you had to give up.

Then run the Loan calculator over 20 and 25 years, and read the total interest as well as the payment. A longer loan buys breathing room, at a price.

## Add what the listing leaves out

| Cost | What to allow |
| --- | --- |
| Fees, existing home | 7 to 8% of the price |
| Fees, off-plan | 2 to 3% of the price |
| Works | A written quote, plus a margin |
| Loan guarantee | Ask the bank |

For an existing home, those fees, the *frais de notaire*, are mostly tax. The Fees calculator itemizes them for any price.

Then come the bills that return every year: property tax, building charges, heating, insurance and travel. Divide them by twelve and add them to the payment. A cheaper house that needs a second car may be the dearer one.

## See a lender first

1. Gather your payslips, tax notice and proof of savings.
2. Ask two banks, or a broker, for a written simulation.
3. Compare them on the *TAEG*, the all-in annual rate, and never on the advertised rate.
4. Keep a few months of expenses out of the deal. Boilers always fail at the worst moment.

## Write down two numbers

The first is the price at which you sleep well; make it the budget of your search. The second is the price you will not pass, whatever the view from the balcony. Agree on both at home, and tell the agent only the first.

> Renting? Use the same method with the rent, the charges and the energy bills added together.

## Sources

These rules apply to mainland France. From Service-Public.fr, in French:

- [Home loans](https://www.service-public.fr/particuliers/vosdroits/F16123), revised 5 April 2024
- [Purchase costs](https://www.service-public.fr/particuliers/vosdroits/F39743), revised 18 September 2026
`,
  },
  fr: {
    title: 'Fixer son vrai budget',
    bodyMarkdown: `
Le prix affiché n’est qu’un début. Calculez votre plafond avant le coup de cœur.

## Partez de la mensualité

En France, le total de vos mensualités, **assurance comprise**, ne doit en principe pas dépasser **35 % de vos revenus**, sur 25 ans au plus. Avec 4 000 € par mois et un crédit auto de 250 €, il reste 1 150 € pour le logement.

C’est la limite de la banque, pas un objectif. Faites l’essai pendant trois mois : mettez de côté l’écart avec votre loyer actuel, et regardez ce qu’il a fallu sacrifier.

Simulez ensuite le prêt sur 20 puis sur 25 ans, en regardant le total des intérêts autant que la mensualité. Allonger la durée allège chaque échéance, mais alourdit la facture.

## Ajoutez ce que l’annonce ne dit pas

| Dépense | À prévoir |
| --- | --- |
| Frais dans l’ancien | 7 à 8 % du prix |
| Frais dans le neuf, sur plan | 2 à 3 % du prix |
| Travaux | Un devis écrit, plus une marge |
| Garantie du prêt | Selon la banque |

Dans l’ancien, ces « frais de notaire » sont surtout des taxes. L’onglet Calculs les détaille, quel que soit le prix.

Viennent ensuite les factures de chaque année : taxe foncière, charges, chauffage, assurance, trajets. Ramenez-les au mois et ajoutez-les à la mensualité. Une maison moins chère qui impose une seconde voiture n’est pas toujours une affaire.

## Passez d’abord à la banque

1. Réunissez bulletins de salaire, avis d’imposition et justificatifs d’épargne.
2. Demandez une simulation écrite à deux banques ou à un courtier.
3. Comparez les *TAEG*, jamais les taux d’appel.
4. Gardez quelques mois de dépenses en réserve : une chaudière lâche toujours au mauvais moment.

## Notez deux chiffres

Le premier est le prix qui vous laisse dormir tranquille : faites-en le budget de votre recherche. Le second est celui que vous ne dépasserez pas, même pour la vue du balcon. Fixez-les avant de visiter, et ne confiez que le premier à l’agence.

> Vous cherchez une location ? Même méthode, en additionnant loyer, charges et factures d’énergie.

## Sources

Ces règles s’appliquent en France métropolitaine. D’après Service-Public.fr :

- [Crédit immobilier](https://www.service-public.fr/particuliers/vosdroits/F16123), fiche du 5 avril 2024
- [Frais d’acquisition](https://www.service-public.fr/particuliers/vosdroits/F39743), fiche du 18 septembre 2026
`,
  },
};
