import type { RankedVisit } from '@property-visit-notes/domain';

import type { ScoreProfile } from '../../stores/ScoreProfile';
import type { SearchStore } from '../../stores/SearchStore';

export interface Comparison {
  search: SearchStore;
  profile: ScoreProfile;
  /** The compared visits, scored under `profile`. */
  columns: readonly RankedVisit[];
}
