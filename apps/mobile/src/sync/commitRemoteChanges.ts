import { insertNotice } from '../database/notices';
import { deleteEntries, hasSearchEntry } from '../database/pendingChangeQueries';
import { setSince } from '../database/pullCursors';
import type { PendingChange } from '../database/schema';
import type { Deletion, SearchChanges } from '../database/SearchChanges';
import { storeSearchChanges } from '../database/storeSearchChanges';
import { buildRemovalNotice } from './buildRemovalNotice';
import { mergeRemoteRecords, type RemoteRecords } from './mergeRemoteRecords';
import type { SyncContext } from './SyncContext';

function storeChangesAndNotices({ database }: SyncContext, changes: SearchChanges): void {
  for (const deletion of changes.deletions ?? []) {
    const notice = buildRemovalNotice(database, changes.searchId, deletion);
    if (notice) insertNotice(database, notice);
  }
  storeSearchChanges(database, changes);
}

/** Stores a pull, or the response to `sentEntries`, in one transaction. */
export function commitRemoteRecords(
  context: SyncContext,
  searchId: string,
  records: RemoteRecords,
  sentEntries?: readonly PendingChange[],
): void {
  const { database } = context;
  if (hasSearchEntry(database, { searchId, operation: 'delete' })) return;

  const committedChanges = database.transaction(() => {
    // Cleared before the merge, so that a change which lost on the server loses here too.
    if (sentEntries) deleteEntries(database, sentEntries);
    const changes = mergeRemoteRecords(context, searchId, records);
    storeChangesAndNotices(context, changes);
    if (records.syncTimestamp !== undefined) setSince(database, searchId, records.syncTimestamp);
    return changes;
  });
  context.onCommit(committedChanges);
}

/** Removes a record that the server no longer has, with its children and queue entries. */
export function commitRemoteDeletion(
  context: SyncContext,
  searchId: string,
  deletion: Deletion,
): void {
  const changes = { searchId, deletions: [deletion] };
  context.database.transaction(() => storeChangesAndNotices(context, changes));
  context.onCommit(changes);
}
