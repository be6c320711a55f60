import { isVisitEligible, isVisitUpcoming } from '../entities/visit';
import type { RankedVisit } from '../scoring/ranking';

/** Returns the past, eligible visits that need more ratings to get a rank, started ones first. */
export function listVisitsToRate(
  rankedVisits: readonly RankedVisit[],
  nowMs: number,
): RankedVisit[] {
  return rankedVisits.filter(
    ({ visit, rank }) => rank === null && isVisitEligible(visit) && !isVisitUpcoming(visit, nowMs),
  );
}
