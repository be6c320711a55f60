import { mean, uniq } from 'es-toolkit';

import type { RatingsByCriterionId } from '../entities/rating';

/** Returns, for each criterion, the mean of the ratings that exist. */
export function averageRatings(
  memberRatings: readonly RatingsByCriterionId[],
): RatingsByCriterionId {
  return Object.fromEntries(
    uniq(memberRatings.flatMap(Object.keys)).map((criterionId) => {
      const starCounts = memberRatings
        .map((ratings) => ratings[criterionId])
        .filter((stars) => typeof stars === 'number');
      return [criterionId, starCounts.length > 0 ? mean(starCounts) : null];
    }),
  );
}
