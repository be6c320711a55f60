import type { WeightsByCriterionId } from '../entities/criterion';
import type { RatingsByCriterionId } from '../entities/rating';
import { createVisitScorer } from '../scoring/score';
import { averageRatings } from './meanRatings';
import { roundScore } from './scoreTolerance';

export interface ScoreEstimate {
  score: number;
  /** How many other members' ratings it uses. */
  memberCount: number;
}

/**
 * Applies a member's `weights` to the mean of `otherRatings`. Returns null when `ownRatings` give
 * a real score, or when no other member has rated a criterion with a weight above 0.
 */
export function estimateScore(
  weights: WeightsByCriterionId,
  ownRatings: RatingsByCriterionId,
  otherRatings: readonly RatingsByCriterionId[],
): ScoreEstimate | null {
  const scoreRatings = createVisitScorer(weights);
  if (scoreRatings(ownRatings).score !== null) return null;

  const usedRatings = otherRatings.filter((ratings) => scoreRatings(ratings).score !== null);
  const { unroundedScore } = scoreRatings(averageRatings(usedRatings));
  if (unroundedScore === null) return null;
  return { score: roundScore(unroundedScore), memberCount: usedRatings.length };
}
