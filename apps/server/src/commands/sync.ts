import type { RemoteChanges, SearchList } from '@property-visit-notes/protocol';
import { compact } from 'es-toolkit';

import { ApiError } from '../ApiError';
import {
  selectCriteria,
  selectMembers,
  selectPhotos,
  selectPriorities,
  selectRatings,
  selectTombstones,
  selectVisits,
} from '../database/searchRecords';
import { selectSearchState } from '../database/selectSearchState';
import { buildSessionParameters, rejectSessionToken } from './authentication';
import type { CommandContext, UserContext } from './CommandContext';
import { readSearch } from './searchAccess';

/** Authenticates in the same query, so that a poll costs one round trip to the database. */
export async function pollSearches(
  context: CommandContext,
  sessionToken: string,
): Promise<SearchList> {
  const parameters = buildSessionParameters(context, sessionToken);
  const rows = await context.preparedQueries.selectSessionSearches(parameters);
  if (rows.length === 0) rejectSessionToken();
  return {
    serverTime: context.clock.getTime(),
    searches: compact(rows.map(({ search }) => search)),
  };
}

function readChanges(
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

export async function getChanges(
  context: UserContext,
  searchId: string,
  since: number,
): Promise<RemoteChanges> {
  try {
    return await readChanges(context, searchId, since);
  } catch (error) {
    // A `since` above 0 shows that the search existed, so an unknown one was lost by a database
    // restore. On `membership_required` the phone would erase the only remaining copy.
    const isLost =
      error instanceof ApiError &&
      since > 0 &&
      (await selectSearchState(context.database, searchId)) === 'unknown';
    throw isLost ? new ApiError('not_found', `the database has no search ${searchId}`) : error;
  }
}
