import type { SeedTopic } from '../SeedTopic';

export const dampAndCracksTopic: SeedTopic = {
  slug: 'damp-and-cracks',
  stage: 'during',
  en: {
    title: 'Spotting damp and cracks',
    bodyMarkdown: `
Water and movement cause the costliest repairs. A torch is enough to find the first signs.

## Follow the water

Hold your phone’s torch flat against the wall: low light shows every blister and patch. Then look where nobody tidies.

- **Under the sinks.** Feel the pipes and the cupboard floor for swelling.
- **Around the shower.** Look for black seals and loose tiles, then check the other side of that wall.
- **Inside cupboards on outside walls.** Mould starts where air does not move.
- **Overhead.** A ring or a sagging ceiling means that water has been there.

| What you see | What it may be |
| --- | --- |
| Black specks in corners | Condensation, poor ventilation |
| A tide mark and white salts near the floor | Damp rising from the ground |
| A brown ring on the ceiling | A leak from the roof or a neighbour |
| One freshly painted wall | A question to ask |

## Read the cracks

A hairline in the plaster is common and usually cosmetic. Take a crack seriously when it climbs in steps along the masonry, shows on both sides of a wall, is wide enough for the edge of a coin, or has been filled and has opened again.

Open and close the doors and windows nearby. If they stick as well, the building may be moving. Photograph the crack with a coin beside it for scale.

## In a house, go up and down

From the garden, look for slipped tiles, a dipping ridge and streaks under the gutters. In the attic, look for daylight, stains on the timber, and small holes with fresh dust beneath them. In the cellar, notice whether everything is stored off the floor; there is usually a reason.

## Ask three questions

1. Has there been water damage, and when?
2. Was the cause repaired, or only the mark?
3. May I see the invoice or the insurer’s report?

> These are clues, not a diagnosis. If a crack or a damp wall still worries you, come back with an independent building expert before you make an offer, ideally the day after heavy rain.
`,
  },
  fr: {
    title: 'Repérer l’humidité et les fissures',
    bodyMarkdown: `
Rien ne coûte plus cher que l’eau et les mouvements du bâti. Une lampe suffit à en repérer les signes.

## Suivez l’eau

Plaquez la lampe du téléphone contre le mur : la lumière rasante révèle cloques et reprises d’enduit. Regardez ensuite là où personne ne range.

- **Sous les éviers.** Touchez les tuyaux et le fond du meuble : a-t-il gonflé ?
- **Autour de la douche.** Joints noircis, carreaux décollés ? Allez voir l’autre face de la cloison.
- **Dans les placards adossés aux murs extérieurs.** La moisissure naît où l’air ne circule pas.
- **Au plafond.** Une auréole ou un affaissement trahit le passage de l’eau.

| Ce que vous voyez | Cause possible |
| --- | --- |
| Points noirs dans les angles | Condensation, manque d’aération |
| Salpêtre au bas des murs | Remontées capillaires |
| Auréole brune au plafond | Fuite en toiture ou chez le voisin |
| Un seul mur repeint | Une question à poser |

## Lisez les fissures

Une microfissure dans le plâtre est banale, et le plus souvent sans gravité. Inquiétez-vous d’une fissure qui monte en escalier, traverse le mur, laisse entrer la tranche d’une pièce de monnaie ou s’est rouverte après rebouchage.

Manœuvrez les portes et les fenêtres voisines. Si elles coincent aussi, le bâtiment travaille peut-être. Photographiez la fissure avec une pièce à côté, pour l’échelle.

## Dans une maison, de la cave au grenier

Depuis le jardin, cherchez les tuiles déplacées, un faîtage affaissé, des coulures sous les gouttières. Dans les combles, guettez le jour entre les tuiles, les taches sur la charpente, les petits trous et leur sciure fraîche. À la cave, tout est-il rangé en hauteur ? C’est rarement un hasard.

## Posez trois questions

1. Y a-t-il eu un dégât des eaux, et quand ?
2. A-t-on traité la cause, ou seulement la tache ?
3. Peut-on voir la facture ou le rapport de l’assureur ?

> Ce sont des indices, pas un diagnostic. Si le doute persiste, revenez avec un expert en bâtiment indépendant avant toute offre, de préférence au lendemain d’une forte pluie.
`,
  },
};
