import { range, sortBy, uniq } from 'es-toolkit';

import type { WeightsByCriterionId } from '../entities/criterion';
import type { RatingsByVisitId } from '../entities/rating';
import { MAX_WEIGHT } from '../limits';
import { isVisitDominated } from './dominance';
import { getWeight, type ScoreInputs } from './memberInputs';
import { isScoreHigher } from './scoreTolerance';
import {
  computeChangedScore,
  computeScoreUpperBound,
  createVisitSumsCalculator,
  type VisitSums,
  type WeightDelta,
} from './visitSums';

/** With `criterionId` at `weight`, `visitId` would come first. */
export interface WeightChange {
  criterionId: string;
  weight: number;
  visitId: string;
}

type ChallengerPredicate = (sums: VisitSums, weightDelta: WeightDelta) => boolean;

interface WeightChangeQuery<Member extends ScoreInputs> {
  members: readonly Member[];
  /** Every criterion of the search. */
  criterionIds: readonly string[];
  topRankedVisitId: string;
  /** The other visits that may come first, in the order that breaks a tie between them. */
  otherVisitIds: readonly string[];
  /** The caller's condition on a visit that the change gives the higher score. */
  canComeFirst: ChallengerPredicate;
}

function listWeightDeltas(member: ScoreInputs, criterionIds: readonly string[]): WeightDelta[] {
  return criterionIds.flatMap((criterionId) =>
    range(MAX_WEIGHT + 1)
      .map((weight) => ({ criterionId, delta: weight - getWeight(member, criterionId) }))
      .filter(({ delta }) => delta !== 0),
  );
}

/** Drops the visits that are too far behind to overtake the top one under any of `deltas`. */
function listContenders(
  topSums: VisitSums,
  otherSums: readonly VisitSums[],
  deltas: readonly WeightDelta[],
): VisitSums[] {
  const lowestTopScore = Math.min(
    ...deltas.flatMap((delta) => computeChangedScore(topSums, delta) ?? []),
  );
  return otherSums.filter((sums) => computeScoreUpperBound(sums) > lowestTopScore);
}

function findNewTopVisitId(
  topSums: VisitSums,
  contenders: readonly VisitSums[],
  weightDelta: WeightDelta,
  canComeFirst: ChallengerPredicate,
): string | null {
  let highestScore = computeChangedScore(topSums, weightDelta);
  if (highestScore === null) return null;

  let newTopVisitId = null;
  for (const sums of contenders) {
    const score = computeChangedScore(sums, weightDelta);
    if (score === null || !isScoreHigher(score, highestScore)) continue;
    if (canComeFirst(sums, weightDelta)) {
      highestScore = score;
      newTopVisitId = sums.visitId;
    }
  }
  return newTopVisitId;
}

/**
 * Returns the smallest change of one weight of one member that gives another visit a strictly
 * higher score than the top-ranked visit's, or null when there is none. Both scores must exist
 * after the change. Among equally small changes, the order of `members` decides, then that of
 * `criterionIds`.
 */
export function findProfileWeightChange<Member extends ScoreInputs>({
  members,
  criterionIds,
  topRankedVisitId,
  otherVisitIds,
  canComeFirst,
}: WeightChangeQuery<Member>): { member: Member; change: WeightChange } | null {
  const challengerIds = otherVisitIds.filter(
    (visitId) => !isVisitDominated(members, criterionIds, visitId, topRankedVisitId),
  );
  const computeSums = createVisitSumsCalculator(members);
  const candidates = members.flatMap((member) => {
    const deltas = listWeightDeltas(member, criterionIds);
    const topSums = computeSums(member, topRankedVisitId);
    const otherSums = challengerIds.map((visitId) => computeSums(member, visitId));
    const contenders = listContenders(topSums, otherSums, deltas);
    return deltas.map((weightDelta) => ({ member, topSums, contenders, weightDelta }));
  });

  const smallestFirst = sortBy(candidates, [({ weightDelta }) => Math.abs(weightDelta.delta)]);
  for (const { member, topSums, contenders, weightDelta } of smallestFirst) {
    const visitId = findNewTopVisitId(topSums, contenders, weightDelta, canComeFirst);
    if (visitId === null) continue;
    const { criterionId, delta } = weightDelta;
    const weight = getWeight(member, criterionId) + delta;
    return { member, change: { criterionId, weight, visitId } };
  }
  return null;
}

/** `findProfileWeightChange` for one member, over every visit, provisional ones included. */
export function findMinimalWeightChange(
  weights: WeightsByCriterionId,
  ratingsByVisitId: RatingsByVisitId,
  topRankedVisitId: string,
): WeightChange | null {
  const result = findProfileWeightChange({
    members: [{ weights, ratingsByVisitId }],
    criterionIds: uniq([weights, ...Object.values(ratingsByVisitId)].flatMap(Object.keys)),
    topRankedVisitId,
    otherVisitIds: Object.keys(ratingsByVisitId).filter((visitId) => visitId !== topRankedVisitId),
    canComeFirst: () => true,
  });
  return result?.change ?? null;
}
