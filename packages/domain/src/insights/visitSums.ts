import { memoize, sum, sumBy } from 'es-toolkit';

import type { RatingsByCriterionId } from '../entities/rating';
import { MAX_SCORE, MAX_STARS, MAX_WEIGHT } from '../limits';
import {
  computeScoreFromSums,
  computeScoreSums,
  hasEnoughRatedWeight,
  listWeightedCriteria,
  POINTS_PER_STAR,
} from '../scoring/score';
import { getVisitRatings, type ScoreInputs } from './memberInputs';

interface MemberSums {
  ratings: RatingsByCriterionId;
  weightedStarSum: number;
  weightSum: number;
  totalWeight: number;
}

/**
 * One member's sums for one visit, with the other members' scores. A profile's score after a change
 * of one of that member's weights follows from them in constant time.
 */
export interface VisitSums extends MemberSums {
  visitId: string;
  otherScoreSum: number;
  otherScoreCount: number;
  isRankedByOthers: boolean;
}

export interface WeightDelta {
  criterionId: string;
  delta: number;
}

function createMemberSumsCalculator(member: ScoreInputs): (visitId: string) => MemberSums {
  const criteria = listWeightedCriteria(member.weights);
  const totalWeight = sumBy(criteria, ({ weight }) => weight);
  return memoize((visitId: string) => {
    const ratings = getVisitRatings(member, visitId);
    const { weightedStarSum, weightSum } = computeScoreSums(criteria, ratings);
    return { ratings, weightedStarSum, weightSum, totalWeight };
  });
}

/** Returns a function that gives the sums of any of `members`, reading each rating only once. */
export function createVisitSumsCalculator(
  members: readonly ScoreInputs[],
): (member: ScoreInputs, visitId: string) => VisitSums {
  const getCalculator = memoize(createMemberSumsCalculator);

  return (member, visitId) => {
    const otherSums = members
      .filter((other) => other !== member)
      .map((other) => getCalculator(other)(visitId));
    const otherScores = otherSums
      .map(({ weightedStarSum, weightSum }) => computeScoreFromSums(weightedStarSum, weightSum))
      .filter((score) => score !== null);
    return {
      visitId,
      otherScoreSum: sum(otherScores),
      otherScoreCount: otherScores.length,
      isRankedByOthers: otherSums.some(({ weightSum, totalWeight }) =>
        hasEnoughRatedWeight(weightSum, totalWeight),
      ),
      ...getCalculator(member)(visitId),
    };
  };
}

function averageWithOthers(sums: VisitSums, memberScore: number): number {
  return (sums.otherScoreSum + memberScore) / (sums.otherScoreCount + 1);
}

export function computeChangedScore(
  sums: VisitSums,
  { criterionId, delta }: WeightDelta,
): number | null {
  const stars = sums.ratings[criterionId];
  const memberScore =
    typeof stars === 'number'
      ? computeScoreFromSums(sums.weightedStarSum + delta * stars, sums.weightSum + delta)
      : computeScoreFromSums(sums.weightedStarSum, sums.weightSum);
  if (memberScore !== null) return averageWithOthers(sums, memberScore);
  return sums.otherScoreCount > 0 ? sums.otherScoreSum / sums.otherScoreCount : null;
}

/** False when the change leaves the visit unscored or provisional. */
export function isRankedAfterChange(sums: VisitSums, { criterionId, delta }: WeightDelta): boolean {
  const isRated = typeof sums.ratings[criterionId] === 'number';
  const weightSum = isRated ? sums.weightSum + delta : sums.weightSum;
  return sums.isRankedByOthers || hasEnoughRatedWeight(weightSum, sums.totalWeight + delta);
}

/**
 * Returns an upper bound of `computeChangedScore`. At best, a change adds `MAX_WEIGHT` to a rating
 * of five stars, or removes it from a rating of no star.
 */
export function computeScoreUpperBound(sums: VisitSums): number {
  const { weightedStarSum, weightSum } = sums;
  if (weightSum <= MAX_WEIGHT) return averageWithOthers(sums, MAX_SCORE);

  const highestMeanStars = Math.max(
    (weightedStarSum + MAX_WEIGHT * MAX_STARS) / (weightSum + MAX_WEIGHT),
    weightedStarSum / (weightSum - MAX_WEIGHT),
  );
  return averageWithOthers(sums, POINTS_PER_STAR * highestMeanStars);
}
