import { sortBy } from 'es-toolkit';

import { isVisitEligible, isVisitUpcoming, type Visit } from '../entities/visit';

/** Returns the visits dated after `nowMs`, soonest first, without rejected or unavailable ones. */
export function listUpcomingVisits(visits: readonly Visit[], nowMs: number): Visit[] {
  return sortBy(
    visits.filter((visit) => isVisitEligible(visit) && isVisitUpcoming(visit, nowMs)),
    ['visitedAt', 'id'],
  );
}
