import { type Locale, LOCALES, type UserProfile } from '@property-visit-notes/domain';
import { action, computed, makeObservable, observableRef } from 'mobx';

import { loadDeviceState, updateDeviceState } from '../database/deviceState';
import type { Appearance } from '../database/localRecords';
import type { Database } from '../database/openDatabase';
import type { DeviceState } from '../database/schema';
import type { StoreServices } from '../services/StoreServices';

function isSupportedLocale(languageCode: string): languageCode is Locale {
  return LOCALES.some((locale) => locale === languageCode);
}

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
    return (
      this.state.locale ??
      this.services.deviceLocale.getLanguageCodes().find(isSupportedLocale) ??
      'en'
    );
  }

  get appearance(): Appearance {
    return this.state.appearance;
  }

  updateState(update: Partial<DeviceState>): void {
    updateDeviceState(this.database, update);
    this.state = { ...this.state, ...update };
  }
}
