import { estimateScore, type ScoreEstimate } from '@property-visit-notes/domain';

import { EVERYONE_PROFILE_ID, type ScoreProfile } from '../ScoreProfile';
import type { SearchStore } from '../SearchStore';

/** Returns the estimate for a member who has no score for the visit. "Everyone" never has one. */
export function estimateVisitScore(
  search: SearchStore,
  profile: ScoreProfile,
  visitId: string,
): ScoreEstimate | null {
  if (profile.id === EVERYONE_PROFILE_ID) return null;

  const otherMembers = search.members.active.filter(({ userId }) => userId !== profile.id);
  return estimateScore(
    search.getMemberProfile(profile.id).weights,
    search.ratings.getRatings(profile.id, visitId),
    otherMembers.map(({ userId }) => search.ratings.getRatings(userId, visitId)),
  );
}
