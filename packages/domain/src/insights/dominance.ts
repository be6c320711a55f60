import { getVisitRatings, type ScoreInputs } from './memberInputs';

/**
 * True when every member rated both visits on the same criteria, and `visitId` never higher than
 * `otherId`. No weights can then give `visitId` the higher score.
 */
export function isVisitDominated(
  members: readonly ScoreInputs[],
  criterionIds: readonly string[],
  visitId: string,
  otherId: string,
): boolean {
  return members.every((member) => {
    const ratings = getVisitRatings(member, visitId);
    const otherRatings = getVisitRatings(member, otherId);
    return criterionIds.every((criterionId) => {
      const stars = ratings[criterionId] ?? null;
      const otherStars = otherRatings[criterionId] ?? null;
      return stars === null || otherStars === null ? stars === otherStars : stars <= otherStars;
    });
  });
}
