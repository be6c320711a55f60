import { SAMPLE_USER_ID, type SampleContext, type SampleSearch } from '../sampleTypes';
import { buildNantesSearch, buildPornicSearch } from './localSearches';

/** Under Alex's weights, the first two visits tie and the last one is provisional. */
const ALEX_STARS_BY_VISIT_ID: Record<string, (number | null)[]> = {
  versailles: [5, 3, 4],
  joffre: [3, 5, 4],
  mimosas: [4, 2, 3],
  zola: [null, null, 5],
};

/** Three rentals and a sale. The user's weights are all 0, and Sam has weights but no rating. */
export function buildScoringEdgeCasesSearch(context: SampleContext): SampleSearch {
  const rentalSearch = buildNantesSearch(context);
  const sales = buildPornicSearch(context).visits.map((visit) => ({
    ...visit,
    listingType: 'sale' as const,
  }));
  return {
    ...rentalSearch,
    owner: { userId: SAMPLE_USER_ID, displayName: 'Camille', weights: [0, 0, 0] },
    relatives: [
      { userId: 'alex', displayName: 'Alex', weights: [3, 3, 3] },
      { userId: 'sam', displayName: 'Sam', weights: [5, 1, 3] },
    ],
    visits: [...rentalSearch.visits, ...sales].map((visit) => ({
      ...visit,
      starsByUserId: { alex: ALEX_STARS_BY_VISIT_ID[visit.id] ?? [] },
    })),
  };
}
