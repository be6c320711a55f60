import type { SeedTopic } from '../SeedTopic';

export const decidingTopic: SeedTopic = {
  slug: 'deciding',
  stage: 'after',
  en: {
    title: 'Decide with a clear head',
    bodyMarkdown: `
By evening, four homes have blurred into one. Here is how to tell them apart and choose.

## Rate first, talk second

The first opinion spoken aloud tends to become everyone’s. So rate the visit separately, each on your own criteria, before you discuss it. Add three pros and three cons, as facts if you can: “bedroom faces the bus stop” will still mean something next week, while “a bit noisy” will not.

Then compare, and spend your time on the widest disagreement. Did you notice different things, or do you want different things? A second visit settles the first. Only a conversation settles the second.

## Let the score question you

If your favourite is not at the top, do not bend the stars until it is. Ask what it has that your criteria miss. If that thing matters, add it and rate *every* home on it. If it was the sunshine and the owner’s furniture, you have just saved yourself a mistake.

## Compare the whole cost

Set the price, the fees and the works side by side, then the monthly cost with charges, tax, energy and travel. For a rental, compare rents with charges and heating included.

## Go back once

1. Choose another hour: the evening rush, or a Saturday night for the street.
2. Make the journey to work or school for real.
3. Bring a tape measure, and someone who has not fallen in love with the place.
4. If there are works, bring a tradesperson who can price them.
5. Start with whatever you left unrated.

## When nothing is good enough

After eight or ten visits, look for the criterion that keeps scoring low. The market is telling you that it is rare at your price. Change one thing, whether the area, the size or the budget, and visit three more.

> Selling? Read your comparisons the other way round. If better homes are asking less than yours, buyers have noticed too. When three visitors make the same remark, fix the cause or adjust the price.
`,
  },
  fr: {
    title: 'Décider à tête reposée',
    bodyMarkdown: `
Le soir venu, quatre logements n’en font plus qu’un. Voici comment les départager.

## Notez d’abord, discutez ensuite

Le premier avis exprimé devient vite celui de tous. Notez donc la visite chacun de votre côté avant d’en parler. Ajoutez trois points forts et trois points faibles, aussi factuels que possible : « la chambre donne sur l’arrêt de bus » vous parlera encore dans huit jours, « un peu bruyant » non.

Comparez ensuite, en vous attardant sur le plus grand écart. Avez-vous vu des choses différentes, ou voulez-vous des choses différentes ? Une contre-visite règle le premier cas. Seule une conversation règle le second.

## Laissez le score vous contredire

Votre favori n’est pas en tête ? Ne retouchez pas les étoiles pour l’y hisser. Cherchez ce qu’il a et que vos critères ignorent. Si cela compte, ajoutez ce critère et notez *tous* les biens. Si ce n’était que le soleil et les meubles du propriétaire, vous venez d’éviter une erreur.

## Comparez le coût complet

Alignez prix, frais de notaire et travaux, puis la dépense mensuelle avec charges, taxe foncière, énergie et trajets. En location, comparez les loyers charges et chauffage compris.

## Faites une contre-visite

1. Changez d’horaire : la sortie des bureaux, ou un samedi soir pour la rue.
2. Faites pour de bon le trajet du travail ou de l’école.
3. Venez avec un mètre, et un proche qui n’a pas eu le coup de cœur.
4. S’il y a des travaux, amenez un artisan capable de les chiffrer.
5. Commencez par ce que vous aviez laissé sans note.

## Quand rien ne convient

Au bout de huit ou dix visites, repérez le critère toujours mal noté : à ce prix, il est rare. Changez une seule chose, le quartier, la surface ou le budget, et visitez trois biens de plus.

> Vous vendez ? Lisez la comparaison à l’envers. Si de meilleurs biens s’affichent moins cher que le vôtre, les acheteurs l’ont vu aussi. Quand trois visiteurs font la même remarque, corrigez le défaut ou le prix.
`,
  },
};
