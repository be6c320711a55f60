import { compact } from 'es-toolkit';

import type { Database } from '../database/openDatabase';
import {
  listEntries,
  listRequestEntries,
  type PendingRequest,
} from '../database/pendingChangeQueries';
import type { PendingChange } from '../database/schema';

/** Returns the ids of the records that the server must have before it can accept `entry`. */
function listRequiredRecordIds(entry: PendingChange): string[] {
  const { searchId, operation, recordType, recordId, visitId, field } = entry;
  switch (operation) {
    case 'delete':
      return [searchId];
    case 'create':
      return compact([searchId, visitId]).filter((parentId) => parentId !== recordId);
    case 'update':
      return recordType === 'ratings' ? [searchId, recordId, field] : [searchId, recordId];
  }
}

/** "Add to my text" dismisses a conflict only once the server has the text that includes it. */
function isWaitingForTextEdit(database: Database, entry: PendingChange): boolean {
  const { searchId, recordType, visitId } = entry;
  if (recordType !== 'textConflict' || visitId === null) return false;
  return listRequestEntries(database, {
    searchId,
    operation: 'update',
    recordType: 'visit',
    recordId: visitId,
  }).some(({ field }) => field === entry.field);
}

/** Returns the entries of `request` that are neither rejected nor waiting for another entry. */
export function listSendableEntries(database: Database, request: PendingRequest): PendingChange[] {
  const entries = listRequestEntries(database, request).filter(
    (entry) => entry.rejectionCode === null && !isWaitingForTextEdit(database, entry),
  );
  const queuedCreations = listEntries(database, {
    searchId: request.searchId,
    operation: 'create',
    recordIds: [...new Set(entries.flatMap(listRequiredRecordIds))],
  });
  return entries.filter((entry) =>
    queuedCreations.every(({ recordId }) => !listRequiredRecordIds(entry).includes(recordId)),
  );
}
