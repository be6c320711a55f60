import type { Visit } from '@property-visit-notes/domain';

import type { MemberProfile } from '../../stores/ScoreProfile';
import type { SearchStore } from '../../stores/SearchStore';

export interface VisitProps {
  search: SearchStore;
  visit: Visit;
}

export interface ScoredVisitProps extends VisitProps {
  /** The member whose score and ratings are shown. */
  profile: MemberProfile;
}
