import type { RankedVisit } from '@property-visit-notes/domain';

import type { SearchStore } from '../../stores/SearchStore';

export interface VisitItemProps {
  search: SearchStore;
  /** One of the selected profile's `rankedVisits`. */
  rankedVisit: RankedVisit;
}
