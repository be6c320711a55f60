import type { RemoteChanges, SearchList } from '@property-visit-notes/protocol';
import { and, eq } from 'drizzle-orm';

import { memberships, searches } from '../database/schema';
import {
  selectCriteria,
  selectMembers,
  selectPhotos,
  selectPriorities,
  selectRatings,
  selectTombstones,
  selectVisits,
} from '../database/searchRecords';
import type { UserContext } from './CommandContext';
import { readSearch } from './searchAccess';

export async function listSearches({ database, clock, userId }: UserContext): Promise<SearchList> {
  const { id, ownerId, title, goal, syncTimestamp } = searches;
  const memberSearches = await database
    .select({ id, ownerId, title, goal, syncTimestamp })
    .from(memberships)
    .innerJoin(searches, eq(id, memberships.searchId))
    .where(and(eq(memberships.userId, userId), memberships.isActive))
    .orderBy(searches.createdAt, id);
  return { serverTime: clock.getTime(), searches: memberSearches };
}

export function getChanges(
  context: UserContext,
  searchId: string,
  since: number,
): Promise<RemoteChanges> {
  return readSearch(context, searchId, async (access) => ({
    syncTimestamp: access.syncTimestamp,
    search: access.search,
    members: await selectMembers(access, since),
    criteria: await selectCriteria(access, since),
    priorities: await selectPriorities(access, since),
    visits: await selectVisits(access, since),
    ratings: await selectRatings(access, since),
    photos: await selectPhotos(access, since),
    tombstones: await selectTombstones(access, since),
  }));
}
