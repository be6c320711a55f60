import { isVisitEligible, type Visit } from '../entities/visit';
import { compareByLatestDate, type RankedVisit } from '../scoring/ranking';
import { listLeadingVisits } from './leadingVisits';
import type { MemberInputs } from './memberInputs';
import { isScoreHigher } from './scoreTolerance';
import { isRankedAfterChange } from './visitSums';
import { findProfileWeightChange } from './weightChange';

export interface FirstChoice {
  visit: Visit;
  score: number;
  /** The other ranked visits with exactly the same score. */
  tiedVisits: Visit[];
  /** The smallest change of one member's weight that puts another `visit` first, if any does. */
  weightChange: { userId: string; criterionId: string; weight: number; visit: Visit } | null;
}

/** Returns the top-ranked visit and how firm its rank is, or null with under two ranked visits. */
export function assessFirstChoice(
  members: readonly MemberInputs[],
  criterionIds: readonly string[],
  rankedVisits: readonly RankedVisit[],
): FirstChoice | null {
  const [top, ...followers] = listLeadingVisits(rankedVisits);
  if (!top || followers.length === 0) return null;

  const otherVisits = rankedVisits
    .filter(({ visit }) => visit !== top.visit && isVisitEligible(visit))
    .sort(compareByLatestDate)
    .map(({ visit }) => visit);
  const result = findProfileWeightChange({
    members,
    criterionIds,
    topRankedVisitId: top.visit.id,
    otherVisitIds: otherVisits.map(({ id }) => id),
    // No sentence may call a provisional score the best.
    canComeFirst: isRankedAfterChange,
  });
  const newTopVisit = otherVisits.find(({ id }) => id === result?.change.visitId);

  return {
    visit: top.visit,
    score: top.score,
    tiedVisits: followers
      .filter(({ unroundedScore }) => !isScoreHigher(top.unroundedScore, unroundedScore))
      .map(({ visit }) => visit),
    weightChange:
      result && newTopVisit
        ? {
            userId: result.member.id,
            criterionId: result.change.criterionId,
            weight: result.change.weight,
            visit: newTopVisit,
          }
        : null,
  };
}
