import type { WeightsByCriterionId } from '../entities/criterion';
import type { RatingsByCriterionId, RatingsByVisitId } from '../entities/rating';

/**
 * What one member's scores are computed from. The rules take a list of them: one element for a
 * member's profile, and one per member for "Everyone".
 */
export interface ScoreInputs {
  readonly weights: WeightsByCriterionId;
  readonly ratingsByVisitId: RatingsByVisitId;
}

export interface MemberInputs extends ScoreInputs {
  /** The member's user id. */
  readonly id: string;
}

export function getVisitRatings(member: ScoreInputs, visitId: string): RatingsByCriterionId {
  return member.ratingsByVisitId[visitId] ?? {};
}

export function getStars(member: ScoreInputs, visitId: string, criterionId: string): number | null {
  return getVisitRatings(member, visitId)[criterionId] ?? null;
}

export function getWeight(member: ScoreInputs, criterionId: string): number {
  return member.weights[criterionId] ?? 0;
}
