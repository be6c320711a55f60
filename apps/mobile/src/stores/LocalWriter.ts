import { action, makeObservable, observable } from 'mobx';

import { enqueueEdit, type LocalEdit } from '../database/enqueueEdit';
import type { Database } from '../database/openDatabase';
import type { SearchChanges } from '../database/SearchChanges';
import { storeSearchChanges } from '../database/storeSearchChanges';
import type { Clock } from '../services/Clock';
import type { DeviceStore } from './DeviceStore';
import type { QueueSummary } from './QueueSummary';

export interface LocalWrite {
  changes: Omit<SearchChanges, 'searchId'>;
  /** Absent for data that is never synced, such as a draft. */
  edit?: LocalEdit;
}

/** The one path of every edit made on this phone: SQLite and the push queue first, then memory. */
export class LocalWriter {
  /** Increases at each commit that added to the push queue. */
  queuedCommitCount = 0;

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly device: DeviceStore,
    private readonly queue: QueueSummary,
    private readonly applyChanges: (changes: SearchChanges) => void,
  ) {
    makeObservable(this, { queuedCommitCount: observable, commitWrites: action });
  }

  /** Always later than `record`'s own, or a slow clock would lose to the value it corrects. */
  getNextUpdatedAt(record?: { updatedAt: number }): number {
    const serverTime = this.clock.getTime() + this.device.state.serverClockOffsetMs;
    return Math.max(serverTime, (record?.updatedAt ?? 0) + 1);
  }

  /** Commits `writes` in one transaction. When SQLite throws (a full disk), nothing has changed. */
  commitWrites(searchId: string, writes: readonly LocalWrite[]): void {
    // Local mode queues nothing: sign-in queues every record at once.
    const { isSignedIn } = this.device;
    this.database.transaction(() => {
      for (const { changes, edit } of writes) {
        storeSearchChanges(this.database, { ...changes, searchId });
        if (edit && isSignedIn) enqueueEdit(this.database, searchId, edit);
      }
    });

    for (const { changes } of writes) this.applyChanges({ ...changes, searchId });
    const edits = writes.flatMap(({ edit }) => edit ?? []);
    if (isSignedIn && edits.length > 0) {
      this.queue.applyEdits(searchId, edits);
      this.queuedCommitCount += 1;
    }
  }
}
