import type { Locale, UserProfile } from '@property-visit-notes/domain';
import { action, computed, makeObservable, observableRef } from 'mobx';

import { loadDeviceState, updateDeviceState } from '../database/deviceState';
import type { Appearance } from '../database/localRecords';
import type { Database } from '../database/openDatabase';
import type { DeviceState } from '../database/schema';
import type { StoreServices } from '../services/StoreServices';
import { getDefaultLocale } from './getDefaultLocale';

/** Who uses this phone, and its settings. */
export class DeviceStore {
  state: DeviceState;

  constructor(
    private readonly database: Database,
    private readonly services: Pick<StoreServices, 'createId' | 'deviceLocale'>,
  ) {
    this.state = loadDeviceState(database, services.createId);
    makeObservable(this, {
      state: observableRef,
      account: computed,
      isSignedIn: computed,
      needsWelcome: computed,
      userId: computed,
      locale: computed,
      appearance: computed,
      updateState: action,
    });
  }

  get account(): UserProfile | null {
    return this.state.account;
  }

  get isSignedIn(): boolean {
    return this.account !== null;
  }

  /** True until the user signs in or chooses to continue without an account. */
  get needsWelcome(): boolean {
    return !this.isSignedIn && !this.state.hasChosenLocalMode;
  }

  get userId(): string {
    return this.account?.id ?? this.state.localUserId;
  }

  get locale(): Locale {
    return this.state.locale ?? getDefaultLocale(this.services.deviceLocale);
  }

  get appearance(): Appearance {
    return this.state.appearance;
  }

  /** `writeRelatedRows` runs in the same transaction. */
  updateState(update: Partial<DeviceState>, writeRelatedRows?: () => void): void {
    this.database.transaction(() => {
      updateDeviceState(this.database, update);
      writeRelatedRows?.();
    });
    this.state = { ...this.state, ...update };
  }
}
