import type { VisitDraft } from '../database/localRecords';
import { insertNotice } from '../database/notices';
import { deleteEntries, hasSearchEntry } from '../database/pendingChangeQueries';
import { setSince } from '../database/pullCursors';
import { findRecord, findSearch } from '../database/recordQueries';
import { type PendingChange, visits } from '../database/schema';
import type { Deletion, SearchChanges } from '../database/SearchChanges';
import { storeSearchChanges } from '../database/storeSearchChanges';
import { buildRecoveredDraft } from './buildRecoveredDraft';
import { mergeRemoteRecords, type RemoteRecords } from './mergeRemoteRecords';
import { buildSearchRemovalNotice, buildVisitRemovalNotice } from './removalNotices';
import type { SyncContext } from './SyncContext';

/** Stores the notice that `deletion` needs, and returns the draft recovered from a deleted visit. */
function keepUnsentWork(context: SyncContext, searchId: string, deletion: Deletion): VisitDraft[] {
  const { database } = context;
  const search = findSearch(database, searchId);
  if (!search) return [];
  if (deletion.recordType === 'search') {
    insertNotice(database, buildSearchRemovalNotice(database, search));
  }
  if (deletion.recordType !== 'visit') return [];

  const visit = findRecord(database, visits, { searchId, id: deletion.recordId });
  const draft = visit && buildRecoveredDraft(context, visit);
  if (!draft) return [];
  insertNotice(database, buildVisitRemovalNotice(search, visit));
  return [draft];
}

/** Returns what it stored: `changes`, with the drafts recovered from the visits that they delete. */
function storeRemoteChanges(context: SyncContext, changes: SearchChanges): SearchChanges {
  const { searchId, deletions = [] } = changes;
  const drafts = deletions.flatMap((deletion) => keepUnsentWork(context, searchId, deletion));
  const storedChanges = { ...changes, drafts };
  storeSearchChanges(context.database, storedChanges);
  return storedChanges;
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
    const changes = storeRemoteChanges(context, mergeRemoteRecords(context, searchId, records));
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
  const committedChanges = context.database.transaction(() =>
    storeRemoteChanges(context, { searchId, deletions: [deletion] }),
  );
  context.onCommit(committedChanges);
}
