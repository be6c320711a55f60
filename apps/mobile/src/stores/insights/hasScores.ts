import type { ScoreProfile } from '../ScoreProfile';

export function hasScores(profile: ScoreProfile): boolean {
  return profile.memberProfiles.some(({ scoresByVisitId }) =>
    [...scoresByVisitId.values()].some(({ score }) => score !== null),
  );
}
