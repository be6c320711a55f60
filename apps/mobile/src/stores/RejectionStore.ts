import { computed, makeObservable } from 'mobx';

import type { Database } from '../database/openDatabase';
import {
  listRequestEntries,
  type RejectedRequest,
  setRejectionCode,
} from '../database/pendingChangeQueries';
import { discardRejectedRequest } from '../sync/discardRejectedRequest';
import type { NotebookStore } from './NotebookStore';
import type { SyncRunner } from './SyncRunner';

export interface RejectedChange extends RejectedRequest {
  key: string;
  /** Null when the change is the deletion of the search. */
  searchTitle: string | null;
  /** The visit's address label or the criterion's name; null for a search and a deleted record. */
  recordName: string | null;
}

/** The changes that the server refused. They stay on the phone until retried or discarded. */
export class RejectionStore {
  constructor(
    private readonly database: Database,
    private readonly notebook: NotebookStore,
    private readonly runner: SyncRunner,
  ) {
    makeObservable(this, { all: computed });
  }

  get all(): RejectedChange[] {
    return this.notebook.queue.rejectedRequests.map((request) => {
      const { searchId, recordId, visitId } = request;
      const search = this.notebook.getSearch(searchId);
      const recordName =
        visitId === null
          ? search?.criteria.byId.get(recordId)?.name
          : search?.visits.byId.get(visitId)?.addressLabel;
      return {
        ...request,
        key: Object.values(request).join('/'),
        searchTitle: search?.record.title ?? null,
        recordName: recordName ?? null,
      };
    });
  }

  retryChange(change: RejectedChange): void {
    setRejectionCode(this.database, listRequestEntries(this.database, change), null);
    this.notebook.queue.refreshRequest(change);
    void this.runner.syncNow();
  }

  /** Discarding a creation deletes the record, with everything in it, from this phone. */
  discardChange(change: RejectedChange): void {
    discardRejectedRequest(this.runner.createContext(), change);
    void this.runner.syncNow();
  }
}
