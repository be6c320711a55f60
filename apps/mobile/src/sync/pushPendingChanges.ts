import type { ErrorCode } from '@property-visit-notes/protocol';
import { sortBy } from 'es-toolkit';

import {
  deleteEntries,
  listPendingRequests,
  type PendingRequest,
  setRejectionCode,
} from '../database/pendingChangeQueries';
import type { Deletion } from '../database/SearchChanges';
import { awaitResponse } from './awaitResponse';
import { commitRemoteDeletion, commitRemoteRecords } from './commitRemoteChanges';
import { listSendableEntries } from './listSendableEntries';
import { sendEntries } from './sendEntries';
import type { SyncContext } from './SyncContext';

type RequestKind = `${PendingRequest['operation']} ${PendingRequest['recordType']}`;

// Parents go before their children, and deletions before the creations that they make room for.
const PUSH_ORDER: readonly RequestKind[] = [
  'delete search',
  'create search',
  'delete criterion',
  'delete visit',
  'delete photo',
  'update search',
  'create criterion',
  'update criterion',
  'update priority',
  'create visit',
  'update visit',
  'update ratings',
  'update checklist',
  'delete textConflict',
  'create photo',
];

/** Returns the record that a refusal proves deleted, or null when it proves no deletion. */
function getRefusalDeletion(request: PendingRequest, code: ErrorCode): Deletion | null {
  const { searchId, recordType, recordId, visitId } = request;
  if (code === 'membership_required') return { recordType: 'search', recordId: searchId };
  // A photo's 410 can mean the photo or its visit; the tombstone in the next pull says which.
  if (code !== 'record_deleted' || recordType === 'search' || recordType === 'photo') return null;
  return visitId === null
    ? { recordType: 'criterion', recordId }
    : { recordType: 'visit', recordId: visitId };
}

async function pushRequest(context: SyncContext, request: PendingRequest): Promise<void> {
  const { database } = context;
  const { searchId, operation } = request;
  // Read now, because the user may have edited or deleted the record during an earlier request.
  const entries = listSendableEntries(database, request);
  if (entries.length === 0) return;

  const response = await awaitResponse(context, sendEntries(context, entries));
  if (!response.ok) {
    const deletion = getRefusalDeletion(request, response.code);
    if (deletion) commitRemoteDeletion(context, searchId, deletion);
    else setRejectionCode(database, entries, response.code);
  } else if (operation === 'delete') {
    deleteEntries(database, entries);
  } else {
    commitRemoteRecords(context, searchId, response.value, entries);
  }
  context.onRequestSettled(request);
}

/** Sends the queue, one request at a time. A rejected request does not hold back the others. */
export async function pushPendingChanges(context: SyncContext): Promise<void> {
  const requests = sortBy(listPendingRequests(context.database), [
    ({ operation, recordType }) => PUSH_ORDER.indexOf(`${operation} ${recordType}`),
  ]);
  for (const request of requests) await pushRequest(context, request);
}
