import { union } from 'es-toolkit';

import { hasSearchEntry } from '../database/pendingChangeQueries';
import { getSince } from '../database/pullCursors';
import { listSearchIds } from '../database/recordQueries';
import { awaitResponse, SyncInterruptedError } from './awaitResponse';
import { commitRemoteDeletion, commitRemoteRecords } from './commitRemoteChanges';
import type { SyncContext } from './SyncContext';

/** Resolves with false when the API refused the pull for a reason that removes nothing. */
async function pullSearch(context: SyncContext, searchId: string, since: number): Promise<boolean> {
  const { database, services } = context;
  const response = await awaitResponse(context, services.syncClient.getChanges(searchId, since));
  if (!response.ok) {
    if (response.code !== 'membership_required') return false;
    commitRemoteDeletion(context, searchId, { recordType: 'search', recordId: searchId });
    return true;
  }

  // A discard during the request has reset `since`, and storing this response would undo the reset.
  if (getSince(database, searchId) === since)
    commitRemoteRecords(context, searchId, response.value);
  return true;
}

/** Polls, then pulls each search that changed and each synced search that is no longer listed. */
export async function pullRemoteChanges(
  context: SyncContext,
): Promise<{ serverClockOffsetMs: number }> {
  const { database, services } = context;
  const response = await awaitResponse(context, services.syncClient.listSearches());
  if (!response.ok) throw new SyncInterruptedError('unreachable');
  const { serverTime, searches } = response.value;
  const serverClockOffsetMs = serverTime - services.clock.getTime();
  const syncTimestampsById = new Map(searches.map(({ id, syncTimestamp }) => [id, syncTimestamp]));

  let isComplete = true;
  for (const searchId of union([...syncTimestampsById.keys()], listSearchIds(database))) {
    const since = getSince(database, searchId);
    if (since === syncTimestampsById.get(searchId)) continue;
    // The server does not know this search yet, and its 403 would erase the only copy.
    if (hasSearchEntry(database, { searchId, operation: 'create' })) continue;
    if (!(await pullSearch(context, searchId, since))) isComplete = false;
  }
  if (!isComplete) throw new SyncInterruptedError('unreachable');
  return { serverClockOffsetMs };
}
