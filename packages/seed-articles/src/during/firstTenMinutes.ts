import type { SeedTopic } from '../SeedTopic';

export const firstTenMinutesTopic: SeedTopic = {
  slug: 'first-ten-minutes',
  stage: 'during',
  en: {
    title: 'The first ten minutes',
    bodyMarkdown: `
Light, noise and smell: what to notice before the tour starts.

## In the street

Arrive early and walk once around the block. Look for what will be there at other hours: a bar with stacked chairs, a school gate, a delivery bay, a planning notice on the plot next door. Then cross the road and look up at the roof, the gutters and the windows you are about to stand behind.

## At the door

Your nose adjusts within minutes, so the first breath is the one that counts. A cellar smell points to damp; stale cooking, to poor ventilation. Scented candles and windows wide open in January deserve a question.

Ask whether you may take photos. Start with the front door, so that tonight you know where one home ends and the next begins.

## In the main room

1. **Switch off the lamps.** Could you read here? Check which way the windows face, and what stands in front of them. Winter sun is low, and bare trees fill out in May.
2. **Ask for thirty seconds of silence.** Listen with the windows shut, then open. Traffic can be dulled with glazing; footsteps overhead are much harder to cure.
3. **Sit down.** You will see this view from a sofa, not on your feet. Notice who can see you.
4. **Look at your phone.** Check the signal here, then again where you would work.

## Walk through an ordinary day

Come in with wet coats and shopping. Where do they go? Make breakfast while someone showers. Find the wall for the bed, the corner for the washing machine, the cupboard for the vacuum cleaner. Measure whatever has to fit, since small furniture flatters a room.

> Paint, floors and kitchens can be changed. The street, the light and the ceiling height cannot. Give your attention to what will stay.

## Before you leave

Ask to go round once more on your own. Then rate your criteria on the pavement, before the next visit blurs this one. Leave unrated what you could not judge: that is your list for a second visit.
`,
  },
  fr: {
    title: 'Les dix premières minutes',
    bodyMarkdown: `
Lumière, bruit, odeur : ce qu’il faut remarquer avant que la visite commence.

## Dans la rue

Arrivez en avance et faites le tour du pâté de maisons. Cherchez ce qui s’animera à d’autres heures : les chaises empilées d’un bar, un portail d’école, une aire de livraison, un permis affiché sur le terrain voisin. Puis traversez et levez les yeux vers le toit, les gouttières et les fenêtres du logement.

## Sur le seuil

Le nez s’habitue en quelques minutes : seule la première inspiration compte. Une odeur de cave évoque l’humidité ; un relent de cuisine, une ventilation paresseuse. Des bougies parfumées ou des fenêtres grandes ouvertes en janvier méritent une question.

Demandez si vous pouvez prendre des photos. Commencez par la porte d’entrée : ce soir, en les triant, vous saurez où finit un bien et où commence le suivant.

## Dans le séjour

1. **Éteignez les lampes.** Pourriez-vous lire ici ? Vérifiez l’exposition, et ce qui se dresse devant les fenêtres. Le soleil d’hiver est bas, et les arbres nus auront retrouvé leurs feuilles en mai.
2. **Demandez trente secondes de silence.** Écoutez fenêtres fermées, puis ouvertes. Un bon vitrage atténue le bruit de la rue ; contre les pas du voisin du dessus, il y a peu de remèdes.
3. **Asseyez-vous.** C’est du canapé que vous profiterez de la vue. Repérez le vis-à-vis.
4. **Regardez votre téléphone.** Testez le réseau ici, puis là où vous travailleriez.

## Rejouez une journée ordinaire

Vous rentrez avec les courses et des manteaux trempés : où les posez-vous ? Préparez le café pendant que quelqu’un se douche. Trouvez le mur du lit, le coin du lave-linge, le placard de l’aspirateur. Mesurez ce qui doit y tenir, car de petits meubles agrandissent n’importe quelle pièce.

> Peintures, sols et cuisine se changent. La rue, la lumière et la hauteur sous plafond, non. Réservez votre attention à ce qui restera.

## Avant de partir

Demandez à refaire un tour sans guide. Puis notez le bien dès la sortie, avant que la visite suivante ne brouille celle-ci. Laissez sans note ce que vous n’avez pas pu juger : voilà le programme de la contre-visite.
`,
  },
};
