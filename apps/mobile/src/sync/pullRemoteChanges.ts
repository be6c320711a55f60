import { union } from 'es-toolkit';

import { enqueueSearchCreation } from '../database/enqueueEdit';
import { hasSearchEntry } from '../database/pendingChangeQueries';
import { getSince } from '../database/pullCursors';
import { findSearch, listSearchIds } from '../database/recordQueries';
import { awaitResponse, SyncInterruptedError } from './awaitResponse';
import { commitRemoteDeletion, commitRemoteRecords } from './commitRemoteChanges';
import { pushRequest } from './pushRequest';
import { requeueSearch } from './requeueSearch';
import type { SyncContext } from './SyncContext';

/** A restored server has no search created since its backup. The other members keep their copy. */
async function recreateOwnedSearch(context: SyncContext, searchId: string): Promise<boolean> {
  const { database, userId } = context;
  if (findSearch(database, searchId)?.ownerId !== userId) return true;
  const request = enqueueSearchCreation(database, searchId);
  context.onSearchQueued();
  return pushRequest(context, request);
}

/** Resolves with false when the pull must be tried again. */
async function pullSearch(context: SyncContext, searchId: string, since: number): Promise<boolean> {
  const { database, services } = context;
  const response = await awaitResponse(context, services.syncClient.getChanges(searchId, since));
  if (!response.ok) {
    if (response.code === 'not_found') return recreateOwnedSearch(context, searchId);
    if (response.code !== 'membership_required') return false;
    commitRemoteDeletion(context, searchId, { recordType: 'search', recordId: searchId });
    return true;
  }

  // A discard during the request has reset `since`, and storing this response would undo the reset.
  if (getSince(database, searchId) !== since) return true;

  if (response.value.syncTimestamp < since) requeueSearch(context, searchId);
  else commitRemoteRecords(context, searchId, response.value);
  return true;
}

/**
 * Polls, then pulls each search that changed and each synced search that is no longer listed. A
 * failed poll interrupts the sync; a failed pull only makes `isComplete` false.
 */
export async function pullRemoteChanges(
  context: SyncContext,
): Promise<{ isComplete: boolean; serverClockOffsetMs: number }> {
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
  return { isComplete, serverClockOffsetMs };
}
