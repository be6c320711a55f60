import { computeInsights, type Insights, type MemberInputs } from '@property-visit-notes/domain';

import type { ScoreProfile } from '../ScoreProfile';
import type { SearchStore } from '../SearchStore';

export function computeSearchInsights(search: SearchStore, profile: ScoreProfile): Insights {
  return computeInsights({
    search: search.record,
    criterionIds: search.criteria.all.map(({ id }) => id),
    profileMembers: profile.memberProfiles.map(readMemberInputs),
    allMembers: search.everyoneProfile.memberProfiles.map(readMemberInputs),
    rankedVisits: profile.rankedVisits,
  });
}

/** The rules read these values in loops, where each read of a MobX computed value would be slow. */
function readMemberInputs({ id, weights, ratingsByVisitId }: MemberInputs): MemberInputs {
  return { id, weights, ratingsByVisitId };
}
