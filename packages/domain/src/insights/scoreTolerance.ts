// Above the floating-point error of a sum or a mean of scores, and far below the smallest
// difference between two scores of one member, which is 20 / 150².
const SCORE_TOLERANCE = 1e-8;

/** Strict comparison of two unrounded scores, in which floating-point error cannot break a tie. */
export function isScoreHigher(score: number, otherScore: number): boolean {
  return score - otherScore > SCORE_TOLERANCE;
}

/** Sort comparator for unrounded points, highest first. Tied elements keep their order. */
export function comparePointsDescending(left: number, right: number): number {
  return Math.abs(left - right) > SCORE_TOLERANCE ? right - left : 0;
}

/** Rounds to a whole number. An exact .5 rounds up even when it was computed as .4999…. */
export function roundScore(unroundedScore: number): number {
  return Math.round(unroundedScore + SCORE_TOLERANCE);
}
