import { mapValues, sum, sumBy, uniq } from 'es-toolkit';

import type { WeightsByCriterionId } from '../entities/criterion';
import type { RatingsByVisitId } from '../entities/rating';
import { MAX_SCORE, MAX_STARS } from '../limits';
import { computeScoreSums, listWeightedCriteria, POINTS_PER_STAR } from '../scoring/score';
import { getVisitRatings, type ScoreInputs } from './memberInputs';
import { comparePointsDescending, roundScore } from './scoreTolerance';

export interface MarketGap {
  /** The mean of 100 − score over the scored visits. */
  meanScoreGap: number;
  /** Sums to `meanScoreGap`. A criterion that counts in no score is absent. */
  gapByCriterionId: Readonly<Record<string, number>>;
}

export interface CriterionPoints {
  criterionId: string;
  points: number;
}

export interface RoundedMarketGap {
  meanScore: number;
  gap: number;
  /** Largest first, all above 0, and summing to `gap`. */
  parts: CriterionPoints[];
}

/**
 * Returns the unrounded gap, or null when no visit is scored. The members' gaps are averaged visit
 * by visit, as their scores are, so the result agrees with the scores that the profile shows.
 */
export function computeProfileMarketGap(members: readonly ScoreInputs[]): MarketGap | null {
  const visitIds = uniq(members.flatMap((member) => Object.keys(member.ratingsByVisitId)));
  const weightedMembers = members.map((member) => ({
    member,
    criteria: listWeightedCriteria(member.weights),
  }));
  const gapSums: Record<string, number> = {};
  let scoredVisitCount = 0;

  for (const visitId of visitIds) {
    const scoringMembers = weightedMembers
      .map(({ member, criteria }) => {
        const ratings = getVisitRatings(member, visitId);
        return { criteria, ratings, weightSum: computeScoreSums(criteria, ratings).weightSum };
      })
      .filter(({ weightSum }) => weightSum > 0);
    if (scoringMembers.length > 0) scoredVisitCount += 1;

    for (const { criteria, ratings, weightSum } of scoringMembers) {
      const pointsPerWeightedStar = POINTS_PER_STAR / weightSum / scoringMembers.length;
      for (const { criterionId, weight } of criteria) {
        const stars = ratings[criterionId];
        if (typeof stars !== 'number') continue;
        const gap = pointsPerWeightedStar * weight * (MAX_STARS - stars);
        gapSums[criterionId] = (gapSums[criterionId] ?? 0) + gap;
      }
    }
  }

  if (scoredVisitCount === 0) return null;
  const gapByCriterionId = mapValues(gapSums, (gapSum) => gapSum / scoredVisitCount);
  return { meanScoreGap: sum(Object.values(gapByCriterionId)), gapByCriterionId };
}

/** `computeProfileMarketGap` for one member. */
export function computeMarketGap(
  weights: WeightsByCriterionId,
  ratingsByVisitId: RatingsByVisitId,
): MarketGap | null {
  return computeProfileMarketGap([{ weights, ratingsByVisitId }]);
}

/** Rounds the mean score like any score, and the parts by the largest remainder method. */
export function roundMarketGap({ meanScoreGap, gapByCriterionId }: MarketGap): RoundedMarketGap {
  const meanScore = roundScore(MAX_SCORE - meanScoreGap);
  const gap = MAX_SCORE - meanScore;
  const flooredParts = Object.entries(gapByCriterionId)
    .map(([criterionId, points]) => ({
      criterionId,
      points: Math.floor(points),
      remainder: points % 1,
    }))
    // The id breaks a tie, so every phone rounds the same parts up.
    .sort(
      (left, right) =>
        comparePointsDescending(left.remainder, right.remainder) ||
        (left.criterionId < right.criterionId ? -1 : 1),
    );
  const roundedUpCount = gap - sumBy(flooredParts, ({ points }) => points);
  const parts = flooredParts
    .map(({ criterionId, points }, index) => ({
      criterionId,
      points: index < roundedUpCount ? points + 1 : points,
    }))
    .filter(({ points }) => points > 0)
    .sort((left, right) => right.points - left.points);
  return { meanScore, gap, parts };
}
