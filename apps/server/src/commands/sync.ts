import type { RemoteChanges, SearchList } from '@property-visit-notes/protocol';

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

export async function listSearches({
  preparedQueries,
  clock,
  userId,
}: UserContext): Promise<SearchList> {
  const searches = await preparedQueries.selectMemberSearches({ userId });
  return { serverTime: clock.getTime(), searches };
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
