import type { ErrorCode } from '@property-visit-notes/protocol';

import {
  deleteEntries,
  type PendingRequest,
  setRejectionCode,
} from '../database/pendingChangeQueries';
import { getSince } from '../database/pullCursors';
import type { PendingChange } from '../database/schema';
import type { Deletion } from '../database/SearchChanges';
import { awaitResponse } from './awaitResponse';
import { commitRemoteDeletion, commitRemoteRecords } from './commitRemoteChanges';
import { listSendableEntries } from './listSendableEntries';
import type { RemoteRecords } from './mergeRemoteRecords';
import { requeueRecreatedSearch } from './requeueSearch';
import { sendEntries } from './sendEntries';
import type { SyncContext } from './SyncContext';

interface SentRequest extends PendingRequest {
  entries: PendingChange[];
}

function isSearchCreation({ operation, recordType }: PendingRequest): boolean {
  return operation === 'create' && recordType === 'search';
}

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

function commitRefusal(context: SyncContext, request: SentRequest, code: ErrorCode): void {
  // Only a pull tells a search that the user has lost from one that a restored server has lost.
  const canPull = !isSearchCreation(request) && getSince(context.database, request.searchId) > 0;
  if (code === 'membership_required' && canPull) return;

  const deletion = getRefusalDeletion(request, code);
  if (deletion) commitRemoteDeletion(context, request.searchId, deletion);
  else setRejectionCode(context.database, request.entries, code);
}

function commitSuccess(context: SyncContext, request: SentRequest, records: RemoteRecords): void {
  const { database } = context;
  const { searchId, operation, entries } = request;
  const isRecreation = isSearchCreation(request) && getSince(database, searchId) > 0;
  // Before the creation's entry is cleared, so that a kill in between loses nothing.
  if (isRecreation) requeueRecreatedSearch(context, searchId);

  if (operation === 'delete') deleteEntries(database, entries);
  else commitRemoteRecords(context, searchId, records, entries);
}

/** Sends the entries of `request`. Resolves with false when they got no answer and stay queued. */
export async function pushRequest(context: SyncContext, request: PendingRequest): Promise<boolean> {
  // Read now, because the user may have edited or deleted the record during an earlier request.
  const entries = listSendableEntries(context.database, request);
  if (entries.length === 0) return true;

  const response = await awaitResponse(context, sendEntries(context, entries));
  if (response.ok) commitSuccess(context, { ...request, entries }, response.value);
  else if (response.code) commitRefusal(context, { ...request, entries }, response.code);
  else return false;

  context.onRequestSettled(request);
  return true;
}
