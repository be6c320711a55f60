import { action, makeObservable, observableRef } from 'mobx';

import type { LocalEdit } from '../database/enqueueEdit';
import type { Database } from '../database/openDatabase';
import {
  hasRelatedEntries,
  listPendingRequests,
  listRejectedRequests,
  type PendingRequest,
  type RejectedRequest,
} from '../database/pendingChangeQueries';
import { createShallowMap } from './observables';

function getRecordKey(searchId: string, recordId: string): string {
  return `${searchId}/${recordId}`;
}

/** An observable summary of the push queue, which an edit updates without reading the queue. */
export class QueueSummary {
  rejectedRequests: RejectedRequest[] = [];
  private readonly pendingRecordKeys = createShallowMap<true>();

  constructor(private readonly database: Database) {
    makeObservable(this, {
      rejectedRequests: observableRef,
      reloadQueue: action,
      applyEdits: action,
      refreshRequest: action,
    });
    this.reloadQueue();
  }

  /**
   * Counts as a user would: one for a visit with its ratings and checklist, one for a criterion
   * with its priority, and one for a search. A new photo is counted as a photo instead.
   */
  get pendingCount(): number {
    return this.pendingRecordKeys.size;
  }

  /** `recordId` is the id of a visit, of a criterion or of the search. */
  isPending(searchId: string, recordId: string): boolean {
    return this.pendingRecordKeys.has(getRecordKey(searchId, recordId));
  }

  reloadQueue(): void {
    this.pendingRecordKeys.clear();
    for (const request of listPendingRequests(this.database)) {
      this.markPending(request.searchId, request);
    }
    this.rejectedRequests = listRejectedRequests(this.database);
  }

  applyEdits(searchId: string, edits: readonly LocalEdit[]): void {
    // Deleting a search or a criterion also removes the entries of other records.
    if (edits.some(({ operation, visitId }) => operation === 'delete' && !visitId)) {
      this.reloadQueue();
      return;
    }
    for (const edit of edits) this.markPending(searchId, edit);
    // An edit queues its record's rejected entries again, and never rejects one.
    if (this.rejectedRequests.length > 0)
      this.rejectedRequests = listRejectedRequests(this.database);
  }

  refreshRequest(request: PendingRequest): void {
    const { searchId, visitId, recordId } = request;
    if (!hasRelatedEntries(this.database, request)) {
      this.pendingRecordKeys.delete(getRecordKey(searchId, visitId ?? recordId));
    }
    this.rejectedRequests = listRejectedRequests(this.database);
  }

  private markPending(searchId: string, edit: LocalEdit | PendingRequest): void {
    if (edit.recordType === 'photo' && edit.operation === 'create') return;
    this.pendingRecordKeys.set(getRecordKey(searchId, edit.visitId ?? edit.recordId), true);
  }
}
