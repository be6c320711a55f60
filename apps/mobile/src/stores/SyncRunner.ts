import { action, makeObservable, observable, runInAction } from 'mobx';

import type { Database } from '../database/openDatabase';
import type { SearchChanges } from '../database/SearchChanges';
import type { StoreServices } from '../services/StoreServices';
import { awaitResponse, SyncInterruptedError } from '../sync/awaitResponse';
import { pullRemoteChanges } from '../sync/pullRemoteChanges';
import { pushPendingChanges } from '../sync/pushPendingChanges';
import { SerialTask } from '../sync/SerialTask';
import type { SyncContext } from '../sync/SyncContext';
import type { DeviceStore } from './DeviceStore';
import type { NotebookStore } from './NotebookStore';
import type { NoticeStore } from './NoticeStore';

export type SyncFailure = 'unreachable' | 'sessionExpired' | 'storageFailed';
export type SyncOutcome = 'synced' | 'signedOut' | 'offline' | SyncFailure;

interface SyncedStores {
  device: DeviceStore;
  notebook: NotebookStore;
  notices: NoticeStore;
}

/** Runs one sync at a time and applies each of its commits to memory. Screens use `SyncStore`. */
export class SyncRunner {
  isOnline = true;
  isSyncing = false;
  /** Why the last sync failed; null after a success. */
  failure: SyncFailure | null = null;
  private abortController = new AbortController();
  private readonly task = new SerialTask(() => this.runSync());

  constructor(
    private readonly database: Database,
    private readonly services: StoreServices,
    private readonly stores: SyncedStores,
    private readonly onServerReached: () => void,
  ) {
    makeObservable<this, 'applyCommit'>(this, {
      isOnline: observable,
      isSyncing: observable,
      failure: observable,
      setOnline: action,
      abortSession: action,
      applyCommit: action,
    });
  }

  /** False when a request is known to be useless. */
  get canSync(): boolean {
    return this.stores.device.isSignedIn && this.isOnline && this.failure !== 'sessionExpired';
  }

  /** Resolves after a sync that started after this call. It never rejects. */
  syncNow(): Promise<SyncOutcome> {
    return this.task.requestRun();
  }

  runBetweenSyncs<Value>(operation: () => Promise<Value>): Promise<Value> {
    return this.task.runExclusively(operation);
  }

  setOnline(isOnline: boolean): void {
    this.isOnline = isOnline;
  }

  /** Makes the sync and the transfers in flight end without writing or sending anything more. */
  abortSession(): void {
    this.abortController.abort();
    this.abortController = new AbortController();
    this.failure = null;
  }

  createContext(): SyncContext {
    return {
      database: this.database,
      services: this.services,
      userId: this.stores.device.userId,
      locale: this.stores.device.locale,
      signal: this.abortController.signal,
      onCommit: (changes) => this.applyCommit(changes),
      onRequestSettled: (request) => this.stores.notebook.queue.refreshRequest(request),
      onSearchQueued: () => this.stores.notebook.queue.reloadQueue(),
    };
  }

  private applyCommit(changes: SearchChanges): void {
    const { notebook, notices } = this.stores;
    notebook.applyChanges(changes);
    if (changes.deletions?.length) {
      notebook.queue.reloadQueue();
      notices.reloadNotices();
    }
  }

  private async runSync(): Promise<SyncOutcome> {
    if (!this.stores.device.isSignedIn) return 'signedOut';
    if (!this.isOnline) return 'offline';

    runInAction(() => (this.isSyncing = true));
    const outcome = await this.exchangeChanges(this.createContext());
    runInAction(() => {
      this.isSyncing = false;
      this.failure = outcome === 'synced' || outcome === 'signedOut' ? null : outcome;
    });
    return outcome;
  }

  private async exchangeChanges(context: SyncContext): Promise<Exclude<SyncOutcome, 'offline'>> {
    try {
      const isPushComplete = await pushPendingChanges(context);
      await this.pushLocale(context);
      const { isComplete: isPullComplete, serverClockOffsetMs } = await pullRemoteChanges(context);

      const { device } = this.stores;
      const isComplete = isPushComplete && isPullComplete;
      const lastSyncedAt = isComplete ? this.services.clock.getTime() : device.state.lastSyncedAt;
      device.updateState({ serverClockOffsetMs, lastSyncedAt });
      this.onServerReached();
      return isComplete ? 'synced' : 'unreachable';
    } catch (error) {
      if (error instanceof SyncInterruptedError) return error.reason;
      // Remote calls never reject, so the error is SQLite's, and its transaction was rolled back.
      console.warn('sync failed on the local database', error);
      return 'storageFailed';
    }
  }

  /** The server writes its emails in the account's locale, which follows the app's language. */
  private async pushLocale(context: SyncContext): Promise<void> {
    const { device } = this.stores;
    const { locale } = device;
    if (device.account?.locale === locale) return;

    const call = this.services.authClient.updateProfile({ locale });
    const response = await awaitResponse(context, call);
    if (response.ok && device.account)
      device.updateState({ account: { ...device.account, locale } });
  }
}
