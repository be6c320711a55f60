import { UNSET_PRIORITY_FIELDS } from '@property-visit-notes/domain';
import { omit } from 'es-toolkit';

import {
  deleteEntries,
  listEntries,
  listRequestEntries,
  type PendingRequest,
} from '../database/pendingChangeQueries';
import { resetSince } from '../database/pullCursors';
import { selectVisitRows } from '../database/recordQueries';
import { ratings } from '../database/schema';
import type { SearchChanges } from '../database/SearchChanges';
import { storeSearchChanges } from '../database/storeSearchChanges';
import { mergeRemoteRecords } from './mergeRemoteRecords';
import type { SyncContext } from './SyncContext';

/** Reverts the records that the server may not have at all, since no pull would correct those. */
function buildReversal(
  context: SyncContext,
  { searchId, operation, recordType, recordId }: PendingRequest,
  fields: string[],
): SearchChanges {
  const { database, userId } = context;
  switch (recordType) {
    case 'priority': {
      const priority = { ...UNSET_PRIORITY_FIELDS, criterionId: recordId, userId, updatedAt: 0 };
      return mergeRemoteRecords(context, searchId, { priorities: [priority] });
    }
    case 'ratings':
      return {
        searchId,
        ratings: selectVisitRows(database, ratings, { searchId, visitId: recordId })
          .filter((record) => record.userId === userId)
          .map((record) => ({ ...record, stars: omit(record.stars, fields) })),
      };
    case 'checklist':
    case 'textConflict':
      return { searchId };
    default:
      return { searchId, deletions: operation === 'create' ? [{ recordType, recordId }] : [] };
  }
}

/** Drops the rejected entries of `request`. The next pull starts from 0 and restores their fields. */
export function discardRejectedRequest(context: SyncContext, request: PendingRequest): void {
  const { database } = context;
  const { searchId, visitId } = request;
  const entries = listRequestEntries(database, request).filter((entry) => entry.rejectionCode);
  if (entries.length === 0) return;

  const fields = entries.map(({ field }) => field).filter((field) => field !== '');
  // A conflict stays open when the edit that added its text is discarded.
  const waitingDismissals = listEntries(database, { searchId, operation: 'delete' }).filter(
    (entry) => entry.visitId === visitId && fields.includes(entry.field),
  );
  const committedChanges = database.transaction(() => {
    deleteEntries(database, [...entries, ...waitingDismissals]);
    const changes = buildReversal(context, request, fields);
    storeSearchChanges(database, changes);
    resetSince(database, searchId);
    return changes;
  });
  context.onCommit(committedChanges);
  context.onRequestSettled(request);
}
