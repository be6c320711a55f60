import { maxBy, minBy } from 'es-toolkit';

import type { Visit } from '../entities/visit';
import type { RankedVisit } from '../scoring/ranking';
import { listLeadingVisits } from './leadingVisits';
import { getStars, getWeight, type MemberInputs } from './memberInputs';

const LEADING_VISIT_COUNT = 3;
const MIN_STAR_DIFFERENCE = 2;

export interface MemberStars {
  userId: string;
  stars: number;
}

export interface Disagreement {
  visit: Visit;
  criterionId: string;
  highest: MemberStars;
  lowest: MemberStars;
}

function findDisagreement(
  members: readonly MemberInputs[],
  visit: Visit,
  criterionId: string,
): Disagreement | null {
  const memberStars = members.flatMap((member) => {
    const stars = getStars(member, visit.id, criterionId);
    return stars === null ? [] : [{ userId: member.id, stars }];
  });
  const highest = maxBy(memberStars, ({ stars }) => stars);
  const lowest = minBy(memberStars, ({ stars }) => stars);
  return highest && lowest ? { visit, criterionId, highest, lowest } : null;
}

function getStarDifference({ highest, lowest }: Disagreement): number {
  return highest.stars - lowest.stars;
}

/**
 * Returns the ratings of the three leading visits that differ by two stars or more between members,
 * largest difference first, then by rank. A criterion that every member ignores is left out.
 */
export function findDisagreements(
  members: readonly MemberInputs[],
  criterionIds: readonly string[],
  rankedVisits: readonly RankedVisit[],
): Disagreement[] {
  const weightedCriterionIds = criterionIds.filter((criterionId) =>
    members.some((member) => getWeight(member, criterionId) > 0),
  );
  return listLeadingVisits(rankedVisits)
    .slice(0, LEADING_VISIT_COUNT)
    .flatMap(({ visit }) =>
      weightedCriterionIds.flatMap(
        (criterionId) => findDisagreement(members, visit, criterionId) ?? [],
      ),
    )
    .filter((disagreement) => getStarDifference(disagreement) >= MIN_STAR_DIFFERENCE)
    .sort((left, right) => getStarDifference(right) - getStarDifference(left));
}
