import type { SeedTopic } from '../SeedTopic';

export const questionsTopic: SeedTopic = {
  slug: 'questions',
  stage: 'during',
  en: {
    title: 'Questions to ask the agent',
    bodyMarkdown: `
Ask for dates, amounts and documents. They are harder to embellish than opinions.

## About the home’s story

“Is it quiet?” always gets a yes. “Who lives upstairs?” gets an answer. Keep your questions open, and wait through the pause that follows.

- Why is the owner, or the last tenant, leaving?
- How long has it been on the market, and has the price changed?
- Has an offer fallen through? For what reason?
- What stays: the kitchen, the appliances, the parking space?

## About money

- What were last year’s **charges**, and what do they cover?
- How much is the **property tax**? Ask to see the notice.
- Which **works** have been voted, and which are being discussed?
- Does the advertised price include the agency’s fee?

For a rental, ask whether the last tenant had extra charges to pay at the end of the year, and which repairs will be done before you move in.

## About the building

Take the lift up and the stairs down. Ask to see the bin store, the bicycle room and the cellar that comes with the flat. They show how the building is run better than the entrance hall does. Read the notice board, where leaks, breakdowns and quarrels all end up.

If you meet a neighbour, ask what they would change about living here. They have nothing to sell.

## About a house and its land

- Does anyone have a right of way, or pipes, across the plot?
- Where exactly are the boundaries?
- May I see the permit for the extension or the converted attic?
- What could be built next door? Check the answer against the local plan at the town hall.

## Get it in writing

Type each figure into your notes as you hear it. That evening, send one short email that lists what you were told and the documents you were promised.

Ask, too, what happens next: are other visits booked, and when does the owner hope to move? Dates that suit the seller can count for as much as a higher offer.

> “I’ll check” is an honest answer. “Don’t worry about that” is a reason to ask again.
`,
  },
  fr: {
    title: 'Les questions à poser à l’agent',
    bodyMarkdown: `
Demandez des dates, des montants, des documents : ils sont plus difficiles à enjoliver qu’un avis.

## Sur l’histoire du bien

À « c’est calme ? », on répond toujours oui. « Qui habite au-dessus ? » vous en apprendra davantage. Posez des questions ouvertes, et laissez durer le silence qui suit.

- Pourquoi le propriétaire, ou le dernier locataire, s’en va-t-il ?
- Depuis quand le bien est-il proposé ? Le prix a-t-il bougé ?
- Une offre a-t-elle échoué ? Pour quelle raison ?
- Qu’est-ce qui reste : cuisine, électroménager, place de parking ?

## Sur les dépenses

- À combien se sont élevées les **charges** l’an dernier, et que couvrent-elles ?
- Quel est le montant de la **taxe foncière** ? Demandez l’avis d’imposition.
- Quels **travaux** sont votés, lesquels sont en discussion ?
- Le prix s’entend-il honoraires d’agence inclus ?

En location, demandez le montant de la dernière régularisation de charges, et ce qui sera réparé avant votre arrivée.

## Sur l’immeuble

Montez par l’ascenseur, redescendez par l’escalier. Faites-vous ouvrir le local à poubelles, le local à vélos et la cave : ils en disent plus long que le hall sur la tenue de la copropriété. Lisez le panneau d’affichage, où finissent toutes les fuites, pannes et querelles.

Vous croisez un voisin ? Demandez-lui ce qu’il changerait ici. Lui n’a rien à vendre.

## Sur une maison et son terrain

- Existe-t-il une servitude de passage ou de canalisation ?
- Où passent exactement les limites ?
- Peut-on voir l’autorisation de la véranda ou des combles aménagés ?
- Que peut-on construire à côté ? Vérifiez la réponse en mairie, dans le plan local d’urbanisme.

## Gardez une trace écrite

Saisissez chaque chiffre dans vos notes au moment où vous l’entendez. Le soir même, envoyez un bref e-mail qui récapitule les réponses obtenues et les documents promis.

Profitez-en pour vous renseigner sur la suite : d’autres visites sont-elles prévues, et quand le propriétaire compte-t-il déménager ? Un calendrier qui l’arrange pèse parfois autant qu’une offre plus élevée.

> « Je vais vérifier » est une réponse honnête. « Ne vous inquiétez pas pour ça » invite à reposer la question.
`,
  },
};
