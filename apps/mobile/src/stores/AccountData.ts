import type { UserProfile } from '@property-visit-notes/domain';
import { action, makeObservable } from 'mobx';

import { deleteAccountData, moveLocalSearchesToAccount } from '../database/accountData';
import { loadSearches } from '../database/loadSearches';
import type { Database } from '../database/openDatabase';
import type { DeviceStore } from './DeviceStore';
import type { NotebookStore } from './NotebookStore';
import type { SyncStore } from './SyncStore';

/** The stores that hold an account's data. */
export interface AccountStores {
  device: DeviceStore;
  notebook: NotebookStore;
  sync: SyncStore;
}

const SIGNED_OUT_STATE = {
  account: null,
  hasChosenLocalMode: false,
  lastSyncedAt: null,
  pendingPhotoTarget: null,
};

/** Changes whose data this phone holds: one SQLite transaction, then one update of memory. */
export class AccountData {
  constructor(
    private readonly database: Database,
    private readonly stores: AccountStores,
  ) {
    makeObservable(this, { storeAccount: action, removeAccount: action });
  }

  /** `account` is the first one on this phone, or the one whose sign-in had expired. */
  storeAccount(account: UserProfile): void {
    const { device, notebook, sync } = this.stores;
    sync.abortSession();
    if (device.isSignedIn) {
      device.updateState({ account });
      return;
    }

    const localMember = { recordType: 'member', recordId: device.userId } as const;
    device.updateState({ account }, () => moveLocalSearchesToAccount(this.database, account));
    // The searches are updated and not replaced, which keeps their photo files and open screens.
    for (const changes of loadSearches(this.database)) {
      notebook.applyChanges({ ...changes, deletions: [localMember] });
    }
    notebook.queue.reloadQueue();
  }

  removeAccount(): void {
    const { device, notebook, sync } = this.stores;
    device.updateState(SIGNED_OUT_STATE, () => deleteAccountData(this.database));
    sync.abortSession();
    for (const { id } of notebook.searches) {
      notebook.applyChanges({ searchId: id, deletions: [{ recordType: 'search', recordId: id }] });
    }
    notebook.queue.reloadQueue();
    sync.notices.reloadNotices();
  }
}
