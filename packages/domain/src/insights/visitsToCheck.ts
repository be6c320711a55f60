import { meanBy, sumBy } from 'es-toolkit';

import { isVisitEligible, type Visit } from '../entities/visit';
import { MAX_STARS } from '../limits';
import type { RankedVisit } from '../scoring/ranking';
import { computeScoreSums, listWeightedCriteria, POINTS_PER_STAR } from '../scoring/score';
import { listLeadingVisits } from './leadingVisits';
import { getVisitRatings, type MemberInputs } from './memberInputs';
import { comparePointsDescending, isScoreHigher } from './scoreTolerance';

export interface VisitToCheck {
  visit: Visit;
  /** Unrounded: the score with five stars for every missing rating. */
  highestPossibleScore: number;
  missingRatingCount: number;
  /** The members who have started to rate the visit and have not finished. */
  userIds: string[];
}

interface MemberProjection {
  userId: string;
  highestPossibleScore: number;
  missingRatingCount: number;
}

/** The projection is null for a visit that the member has no score for. */
function createScoreProjector(member: MemberInputs): (visitId: string) => MemberProjection | null {
  const criteria = listWeightedCriteria(member.weights);
  const totalWeight = sumBy(criteria, ({ weight }) => weight);

  return (visitId) => {
    const sums = computeScoreSums(criteria, getVisitRatings(member, visitId));
    if (sums.ratedCount === 0) return null;
    const highestStarSum = sums.weightedStarSum + MAX_STARS * (totalWeight - sums.weightSum);
    return {
      userId: member.id,
      highestPossibleScore: (POINTS_PER_STAR * highestStarSum) / totalWeight,
      missingRatingCount: criteria.length - sums.ratedCount,
    };
  };
}

function isPartlyRated({ visitScore }: RankedVisit): boolean {
  return visitScore.ratedCount > 0 && visitScore.ratedCount < visitScore.criterionCount;
}

/**
 * Returns the partly rated, eligible visits whose missing ratings could take them above the
 * top-ranked visit, highest possible score first. While no visit is ranked, they all could.
 */
export function findVisitsToCheck(
  members: readonly MemberInputs[],
  rankedVisits: readonly RankedVisit[],
): VisitToCheck[] {
  const [top] = listLeadingVisits(rankedVisits);
  const projectors = members.map(createScoreProjector);

  return rankedVisits
    .filter(isPartlyRated)
    .filter(({ visit }) => visit !== top?.visit && isVisitEligible(visit))
    .map(({ visit }) => {
      const projections = projectors.flatMap((projectScore) => projectScore(visit.id) ?? []);
      return {
        visit,
        highestPossibleScore: meanBy(projections, (member) => member.highestPossibleScore),
        missingRatingCount: sumBy(projections, (member) => member.missingRatingCount),
        userIds: projections
          .filter(({ missingRatingCount }) => missingRatingCount > 0)
          .map(({ userId }) => userId),
      };
    })
    .filter(
      ({ highestPossibleScore }) => !top || isScoreHigher(highestPossibleScore, top.unroundedScore),
    )
    .sort((left, right) =>
      comparePointsDescending(left.highestPossibleScore, right.highestPossibleScore),
    );
}
