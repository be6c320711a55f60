import type { Priority } from '../entities/criterion';
import type { RatingsByCriterionId } from '../entities/rating';

export interface MustHaveViolation {
  stars: number;
  minimumStars: number;
}

/** A must-have applies whatever its weight, and an unrated criterion does not violate it. */
export function findMustHaveViolation(
  { criterionId, minimumStars }: Pick<Priority, 'criterionId' | 'minimumStars'>,
  ratings: RatingsByCriterionId,
): MustHaveViolation | null {
  const stars = ratings[criterionId];
  if (minimumStars === null || typeof stars !== 'number') return null;
  return stars < minimumStars ? { stars, minimumStars } : null;
}
