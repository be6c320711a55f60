import type { Locale } from '@property-visit-notes/domain';

import type { Database } from '../database/openDatabase';
import type { PendingRequest } from '../database/pendingChangeQueries';
import type { SearchChanges } from '../database/SearchChanges';
import type { StoreServices } from '../services/StoreServices';

/** What a sync or a photo transfer works with. It is valid for one account. */
export interface SyncContext {
  database: Database;
  services: Pick<StoreServices, 'clock' | 'syncClient' | 'photoStore' | 'photoFiles'>;
  userId: string;
  locale: Locale;
  /** Aborted at sign-out; nothing may be written or sent afterwards. */
  signal: AbortSignal;
  /** Called synchronously after each commit, so that a local edit never builds on a stale record. */
  onCommit(changes: SearchChanges): void;
  /** Called after the entries of `request` were cleared or rejected. */
  onRequestSettled(request: PendingRequest): void;
  /** Called after the sync itself has added entries to the queue. */
  onSearchQueued(): void;
}
