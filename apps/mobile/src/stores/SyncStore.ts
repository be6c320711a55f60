import type { Visit, VisitSyncState } from '@property-visit-notes/domain';
import { sumBy } from 'es-toolkit';
import { computed, makeObservable, reaction } from 'mobx';

import { isPhotoUnsent } from '../database/localRecords';
import type { Database } from '../database/openDatabase';
import type { Unsubscribe } from '../services/DeviceStatus';
import type { StoreServices } from '../services/StoreServices';
import { scheduleSyncs } from '../sync/scheduleSyncs';
import type { DeviceStore } from './DeviceStore';
import type { NotebookStore } from './NotebookStore';
import { NoticeStore } from './NoticeStore';
import { PhotoTransferStore } from './PhotoTransferStore';
import { RejectionStore } from './RejectionStore';
import { type SyncFailure, type SyncOutcome, SyncRunner } from './SyncRunner';
import { TextConflictStore } from './TextConflictStore';

export type SyncStatus =
  'local' | 'offline' | SyncFailure | 'rejected' | 'syncing' | 'pending' | 'synced';

/** The state of sync, and the actions that screens can take on it. */
export class SyncStore {
  readonly runner: SyncRunner;
  readonly notices: NoticeStore;
  readonly rejections: RejectionStore;
  readonly conflicts: TextConflictStore;
  readonly photos: PhotoTransferStore;

  constructor(
    database: Database,
    private readonly services: StoreServices,
    private readonly device: DeviceStore,
    private readonly notebook: NotebookStore,
  ) {
    this.notices = new NoticeStore(database);
    this.runner = new SyncRunner(
      database,
      services,
      { device, notebook, notices: this.notices },
      () => void this.photos.transferPhotos(),
    );
    this.rejections = new RejectionStore(database, notebook, this.runner);
    this.conflicts = new TextConflictStore(notebook);
    this.photos = new PhotoTransferStore(this.runner);
    makeObservable(this, { status: computed, pendingPhotoCount: computed, lastSyncedAt: computed });
  }

  /** An idle poll stays `synced`, so that an indicator does not flicker every 15 seconds. */
  get status(): SyncStatus {
    const { isOnline, isSyncing, failure } = this.runner;
    if (!this.device.isSignedIn) return 'local';
    if (failure === 'sessionExpired') return failure;
    if (!isOnline) return 'offline';
    if (failure) return failure;
    if (this.notebook.queue.rejectedRequests.length > 0) return 'rejected';
    if (this.pendingChangeCount > 0 || this.lastSyncedAt === null) {
      return isSyncing ? 'syncing' : 'pending';
    }
    return this.pendingPhotoCount > 0 ? 'pending' : 'synced';
  }

  /** The visits, criteria and searches with an unsent or rejected change. */
  get pendingChangeCount(): number {
    return this.notebook.queue.pendingCount;
  }

  /** The photos that are queued, uploading or failed. */
  get pendingPhotoCount(): number {
    if (!this.device.isSignedIn) return 0;
    return sumBy(this.notebook.searches, ({ photos }) => photos.unsentById.size);
  }

  /** Epoch milliseconds; null until the account's first complete sync on this phone. */
  get lastSyncedAt(): number | null {
    return this.device.state.lastSyncedAt;
  }

  getVisitSyncState({ searchId, id, textConflicts }: Visit): VisitSyncState {
    if (!this.device.isSignedIn) return 'local';
    if (textConflicts.length > 0) return 'conflict';
    const photos = this.notebook.getSearch(searchId)?.photos.listPhotos(id) ?? [];
    const isPending = this.notebook.queue.isPending(searchId, id) || photos.some(isPhotoUnsent);
    return isPending ? 'pending' : 'synced';
  }

  /** Pushes, then pulls. It never rejects, and does not wait for photo transfers. */
  syncNow(): Promise<SyncOutcome> {
    return this.runner.syncNow();
  }

  /** Syncs, then waits for one attempt at each queued upload. */
  async sendUnsentData(): Promise<SyncOutcome> {
    const outcome = await this.syncNow();
    if (outcome === 'synced') await this.photos.uploadPhotos();
    return outcome;
  }

  /** Starts automatic syncs and returns the function that stops them. */
  startScheduling(): Unsubscribe {
    const { runner, device, notebook } = this;
    const stopSyncs = scheduleSyncs({
      deviceStatus: this.services.deviceStatus,
      subscribeToEdits: (listener) =>
        reaction(() => [notebook.writer.queuedCommitCount, device.locale], listener),
      onConnectionChange: (isOnline) => runner.setOnline(isOnline),
      requestSync: () => {
        if (runner.canSync) void runner.syncNow();
      },
    });
    return () => {
      stopSyncs();
      this.abortSession();
    };
  }

  /** Ends the sync, the transfers and the retries in progress. Nothing queued is lost. */
  abortSession(): void {
    this.runner.abortSession();
    this.photos.retryTimers.clearTimers();
  }
}
