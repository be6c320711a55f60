import { uniq } from 'es-toolkit';

import { isVisitEligible } from '../entities/visit';
import { MAX_COMPARED_VISITS, MIN_COMPARED_VISITS } from '../limits';
import type { RankedVisit } from '../scoring/ranking';

const DEFAULT_COMPARED_VISIT_COUNT = 3;

function selectDefaultVisits(rankedVisits: readonly RankedVisit[]): RankedVisit[] {
  // Making an offer replaces the `shortlisted` status, and must not drop the visit from Compare.
  const shortlist = rankedVisits.filter(
    ({ visit }) => visit.status === 'shortlisted' || visit.status === 'offered',
  );
  if (shortlist.length >= MIN_COMPARED_VISITS) return shortlist.slice(0, MAX_COMPARED_VISITS);

  const eligibleVisits = uniq([
    ...shortlist,
    ...rankedVisits.filter(({ rank }) => rank !== null),
    ...rankedVisits.filter(({ visit }) => isVisitEligible(visit)),
  ]);
  return eligibleVisits.length >= MIN_COMPARED_VISITS
    ? eligibleVisits.slice(0, DEFAULT_COMPARED_VISIT_COUNT)
    : uniq([...eligibleVisits, ...rankedVisits]).slice(0, MIN_COMPARED_VISITS);
}

/**
 * Returns the columns of Compare: `selectedVisitIds` in their order while at least two of them
 * exist, else the shortlist, else the top three. A shortlist of one is completed from the top.
 */
export function selectComparedVisits(
  rankedVisits: readonly RankedVisit[],
  selectedVisitIds: readonly string[] | null,
): RankedVisit[] {
  const selectedVisits = (selectedVisitIds ?? []).flatMap(
    (visitId) => rankedVisits.find(({ visit }) => visit.id === visitId) ?? [],
  );
  return selectedVisits.length >= MIN_COMPARED_VISITS
    ? selectedVisits
    : selectDefaultVisits(rankedVisits);
}
