import type { SampleContext, SampleSearch } from '../sampleTypes';
import { buildLyonVisits } from './lyonVisits';

export function buildLyonSearch(context: SampleContext): SampleSearch {
  const { selectText, getDateTime } = context;
  return {
    id: 'lyon',
    title: selectText('Our flat in Lyon', 'Notre appart à Lyon'),
    goal: 'buy',
    city: 'Lyon',
    budget: 350_000,
    targetArea: 65,
    createdAt: getDateTime(-24, 20),
    owner: {
      userId: 'camille',
      displayName: 'Camille',
      weights: [5, 4, 4, 3, 2, 1],
      minimumStarsByCriterionId: { quiet: 3 },
    },
    relatives: [
      { userId: 'alex', displayName: 'Alex', weights: [3, 5, 4, 1, 5, 2] },
      { userId: 'mum', displayName: selectText('Mum', 'Maman'), weights: [3, 4, 5, 2, 0, 5] },
    ],
    criterionNamesById: {
      brightness: selectText('Brightness', 'Luminosité'),
      quiet: selectText('Quiet', 'Calme'),
      value: selectText('Value for money', 'Rapport qualité-prix'),
      outdoor: selectText('Outdoor space', 'Extérieur'),
      commute: selectText('Commute', 'Trajet'),
      shops: selectText('Shops', 'Commerces'),
    },
    visits: buildLyonVisits(context),
    invitations: [{ code: 'K7QM4XPD', ageInDays: 1 }],
  };
}

export function buildHouseSearch({ selectText, getDateTime }: SampleContext): SampleSearch {
  return {
    id: 'house',
    title: selectText('Mum’s house', 'La maison de Maman'),
    goal: 'sell',
    city: 'Villefranche-sur-Saône',
    budget: 420_000,
    targetArea: 130,
    createdAt: getDateTime(-45, 11),
    owner: { userId: 'mum', displayName: selectText('Mum', 'Maman'), weights: [5, 4, 3] },
    relatives: [{ userId: 'camille', displayName: 'Camille', weights: [4, 3, 2] }],
    criterionNamesById: {
      condition: selectText('Condition', 'État général'),
      garden: selectText('Garden', 'Jardin'),
      location: selectText('Location', 'Emplacement'),
    },
    visits: [
      {
        id: 'vignes',
        addressLabel: 'Chemin des Vignes, Gleizé',
        price: 445_000,
        areaM2: 135,
        floor: 0,
        rooms: 6,
        bedrooms: 4,
        visitedAt: getDateTime(-11, 10),
        energyClass: 'C',
        pros: selectText('Same age, larger garden', 'Même époque, jardin plus grand'),
        illustrations: ['house', 'kitchen'],
        starsByUserId: { mum: [4, 5, 3], camille: [3, 4, 4] },
      },
      {
        id: 'tilleuls',
        createdBy: 'camille',
        addressLabel: 'Allée des Tilleuls, Limas',
        price: 398_000,
        areaM2: 122,
        floor: 0,
        rooms: 5,
        bedrooms: 3,
        visitedAt: getDateTime(-18, 15),
        energyClass: 'D',
        cons: selectText('Overlooked by the neighbours', 'Vis-à-vis avec les voisins'),
        illustrations: ['living-room-clay'],
        starsByUserId: { mum: [4, 2, 3], camille: [4, 2, 3] },
      },
      {
        id: 'thizy',
        addressLabel: 'Rue de Thizy, Villefranche',
        price: 365_000,
        areaM2: 128,
        floor: 0,
        rooms: 5,
        bedrooms: 4,
        visitedAt: getDateTime(-27, 14),
        energyClass: 'E',
        notes: selectText('On the market for eight months.', 'En vente depuis huit mois.'),
        illustrations: ['bedroom'],
        starsByUserId: { mum: [2, 3, 4], camille: [1, 3, 5] },
      },
      {
        id: 'beaujeu',
        addressLabel: 'Route de Beaujeu, Arnas',
        price: 470_000,
        areaM2: 150,
        floor: 0,
        rooms: 6,
        bedrooms: 4,
        visitedAt: getDateTime(-34, 11),
        illustrations: [],
        starsByUserId: { mum: [5, 3, 1] },
      },
    ],
  };
}

/** A search that Camille is not a member of, with a valid and an expired invitation. */
export function buildAnnecySearch({ selectText, getDateTime }: SampleContext): SampleSearch {
  return {
    id: 'annecy',
    title: selectText('Léa’s studio in Annecy', 'Le studio de Léa à Annecy'),
    goal: 'rent',
    city: 'Annecy',
    budget: 750,
    targetArea: 25,
    createdAt: getDateTime(-10, 19),
    owner: { userId: 'lea', displayName: 'Léa', weights: [4, 5] },
    criterionNamesById: {
      brightness: selectText('Brightness', 'Luminosité'),
      campus: selectText('Close to campus', 'Proche du campus'),
    },
    visits: [
      {
        id: 'carnot',
        addressLabel: 'Rue Carnot, Annecy',
        price: 720,
        areaM2: 24,
        floor: 2,
        rooms: 1,
        visitedAt: getDateTime(-4, 17),
        illustrations: ['bedroom', 'facade'],
        starsByUserId: { lea: [4, 3] },
      },
    ],
    invitations: [
      { code: 'PAST2345', ageInDays: 8 },
      { code: 'ANNECY74', ageInDays: 1 },
    ],
  };
}
