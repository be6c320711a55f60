import {
  SAMPLE_USER_ID,
  type SampleContext,
  type SampleMember,
  type SampleSearch,
} from '../sampleTypes';

const LOCAL_OWNER: SampleMember = { userId: SAMPLE_USER_ID, displayName: '', weights: [5, 1, 3] };

function buildSuggestedCriteria({ selectText }: SampleContext): Record<string, string> {
  return {
    brightness: selectText('Brightness', 'Luminosité'),
    shops: selectText('Shops', 'Commerces'),
    value: selectText('Value for money', 'Rapport qualité-prix'),
  };
}

export function buildNantesSearch(context: SampleContext): SampleSearch {
  const { selectText, getDateTime } = context;
  return {
    id: 'nantes',
    title: selectText('Renting in Nantes', 'Location à Nantes'),
    goal: 'rent',
    city: 'Nantes',
    budget: 850,
    targetArea: 45,
    createdAt: getDateTime(-8, 20),
    owner: LOCAL_OWNER,
    criterionNamesById: buildSuggestedCriteria(context),
    visits: [
      {
        id: 'versailles',
        addressLabel: 'Quai de Versailles',
        price: 820,
        areaM2: 46,
        floor: 3,
        rooms: 2,
        bedrooms: 1,
        visitedAt: getDateTime(-1, 18),
        contactName: 'Anne Le Goff',
        contactPhone: '06 39 98 44 21',
        energyClass: 'C',
        monthlyCharges: 60,
        areChargesIncluded: true,
        pros: selectText('View of the river, tram nearby', 'Vue sur l’Erdre, tram tout proche'),
        cons: selectText('Little storage', 'Peu de rangements'),
        notes: selectText('Available next month.', 'Libre le mois prochain.'),
        illustrations: ['living-room-clay', 'kitchen', 'bedroom'],
        starsByUserId: { [SAMPLE_USER_ID]: [5, 3, 4] },
      },
      {
        id: 'joffre',
        addressLabel: 'Rue du Maréchal-Joffre',
        price: 810,
        areaM2: 42,
        floor: 1,
        rooms: 2,
        bedrooms: 1,
        visitedAt: getDateTime(-3, 12),
        energyClass: 'D',
        monthlyCharges: 75,
        pros: selectText('Every shop on the street', 'Tous les commerces dans la rue'),
        cons: selectText('Noisy in the evening', 'Bruyant le soir'),
        illustrations: ['facade', 'bedroom'],
        starsByUserId: { [SAMPLE_USER_ID]: [3, 5, 3] },
      },
      {
        id: 'zola',
        addressLabel: 'Place Émile-Zola',
        price: 690,
        areaM2: 48.5,
        floor: 0,
        rooms: 2,
        visitedAt: getDateTime(-5, 9),
        illustrations: [],
        starsByUserId: { [SAMPLE_USER_ID]: [1, 4, 4] },
      },
    ],
  };
}

export function buildPornicSearch(context: SampleContext): SampleSearch {
  const { selectText, getDateTime } = context;
  return {
    id: 'pornic',
    title: selectText('A house by the sea', 'Une maison à la mer'),
    goal: 'buy',
    city: 'Pornic',
    budget: 400_000,
    targetArea: 90,
    createdAt: getDateTime(-30, 20),
    owner: LOCAL_OWNER,
    criterionNamesById: buildSuggestedCriteria(context),
    visits: [
      {
        id: 'mimosas',
        addressLabel: 'Avenue des Mimosas',
        price: 385_000,
        areaM2: 95,
        floor: 0,
        rooms: 4,
        bedrooms: 3,
        visitedAt: getDateTime(-12, 15),
        illustrations: ['house'],
        starsByUserId: { [SAMPLE_USER_ID]: [4, 2, 3] },
      },
    ],
  };
}

export function buildRennesSearch(context: SampleContext): SampleSearch {
  return {
    id: 'rennes',
    title: context.selectText('A studio in Rennes', 'Un studio à Rennes'),
    goal: 'buy',
    city: 'Rennes',
    budget: null,
    targetArea: null,
    createdAt: context.getDateTime(-40, 20),
    owner: LOCAL_OWNER,
    criterionNamesById: buildSuggestedCriteria(context),
    visits: [],
  };
}
