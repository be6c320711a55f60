import {
  displayNameSchema,
  emailSchema,
  signInCodeSchema,
  type UserProfile,
} from '@property-visit-notes/domain';
import { noop, sumBy } from 'es-toolkit';
import { action, makeObservable, observable } from 'mobx';

import type { ApiFailure, ApiResult } from '../services/ApiResult';
import type { StoreServices } from '../services/StoreServices';
import type { AccountData, AccountStores } from './AccountData';
import { INVALID_INPUT, SUCCESS } from './apiResults';
import type { SearchStore } from './SearchStore';

export type SignInFailure =
  | ApiFailure
  /** The phone holds the data of another account, which must sign out first. */
  | { kind: 'otherAccount' }
  /** The keychain or SQLite refused the write. */
  | { kind: 'storageFailed' };
export type SignInResult = { ok: true } | { ok: false; failure: SignInFailure };

export interface UnsentCounts {
  changeCount: number;
  draftCount: number;
  photoCount: number;
}

const OTHER_ACCOUNT: SignInResult = { ok: false, failure: { kind: 'otherAccount' } };

/** Sign-in, the profile, sign-out and account deletion. */
export class AccountStore {
  /** The account that is not asked for a display name until the next launch. */
  postponedNameUserId: string | null = null;
  private sessionClosure = Promise.resolve();
  /** The account whose deletion was sent with a valid session, whatever the response. */
  private deletionUserId: string | null = null;

  constructor(
    private readonly services: Pick<StoreServices, 'authClient' | 'tokenStorage'>,
    private readonly stores: AccountStores,
    private readonly accountData: AccountData,
  ) {
    makeObservable(this, { postponedNameUserId: observable, postponeDisplayName: action });
  }

  get profile(): UserProfile | null {
    return this.stores.device.account;
  }

  get needsDisplayName(): boolean {
    return this.profile?.displayName === '' && this.profile.id !== this.postponedNameUserId;
  }

  /** The app keeps working; signing in again with `profile.email` resumes sync. */
  get isSessionExpired(): boolean {
    return this.stores.sync.status === 'sessionExpired';
  }

  /** What signing out now would lose. */
  get unsentCounts(): UnsentCounts {
    const { notebook, sync } = this.stores;
    return {
      changeCount:
        sync.pendingChangeCount + sumBy(sync.notices.all, ({ unsentTexts }) => unsentTexts.length),
      draftCount: sumBy(notebook.searches, ({ drafts }) => drafts.byVisitId.size),
      photoCount: sync.pendingPhotoCount,
    };
  }

  /** The searches that relatives will lose when this account is deleted. */
  get ownedSharedSearches(): SearchStore[] {
    return this.stores.notebook.searches.filter(
      ({ isOwner, members }) => isOwner && members.isShared,
    );
  }

  async requestCode(typedEmail: string, signal?: AbortSignal): Promise<SignInResult> {
    const email = emailSchema.safeParse(typedEmail).data;
    if (!email) return INVALID_INPUT;
    if (this.profile && this.profile.email !== email) return OTHER_ACCOUNT;
    return this.services.authClient.requestCode(email, this.stores.device.locale, signal);
  }

  /** Signs in, moves the local searches into the account, and starts a sync without waiting for it. */
  async verifyCode(
    typedEmail: string,
    typedCode: string,
    signal?: AbortSignal,
  ): Promise<SignInResult> {
    const email = emailSchema.safeParse(typedEmail).data;
    const code = signInCodeSchema.safeParse(typedCode).data;
    if (!email || !code) return INVALID_INPUT;
    const result = await this.services.authClient.verifyCode(email, code, signal);
    if (!result.ok) return result;
    // A sign-out that is still waiting for the server would clear the new tokens.
    await this.sessionClosure;

    const { user, ...tokens } = result.value;
    if (this.profile && this.profile.id !== user.id) return OTHER_ACCOUNT;
    try {
      await this.services.tokenStorage.writeTokens(tokens);
      this.accountData.storeAccount(user);
    } catch {
      return { ok: false, failure: { kind: 'storageFailed' } };
    }
    void this.stores.sync.syncNow();
    return SUCCESS;
  }

  async setDisplayName(typedName: string, signal?: AbortSignal): Promise<ApiResult> {
    const displayName = displayNameSchema.safeParse(typedName).data;
    if (!displayName) return INVALID_INPUT;
    const result = await this.services.authClient.updateProfile({ displayName }, signal);
    if (!result.ok) return result;

    const { device, sync } = this.stores;
    if (this.profile?.id === result.value.id) device.updateState({ account: result.value });
    void sync.syncNow();
    return SUCCESS;
  }

  postponeDisplayName(): void {
    this.postponedNameUserId = this.stores.device.userId;
  }

  /** Sends what it can, then signs out, unless that would lose something (see `unsentCounts`). */
  async signOut(): Promise<'signedOut' | 'hasUnsentData'> {
    const { userId } = this.stores.device;
    await this.stores.sync.sendUnsentData();
    // After a forced sign-out meanwhile, the searches on this phone are not this account's.
    if (this.profile?.id !== userId) return 'signedOut';
    if (Object.values(this.unsentCounts).some((count) => count > 0)) return 'hasUnsentData';
    await this.forceSignOut();
    return 'signedOut';
  }

  /** Removes the account's data from this phone at once, sent or not, then ends the session. */
  async forceSignOut(): Promise<void> {
    this.accountData.removeAccount();
    this.sessionClosure = this.closeSession();
    await this.sessionClosure;
  }

  /** Removes nothing from this phone unless the account is known to be deleted. */
  async deleteAccount(): Promise<ApiResult> {
    const { userId } = this.stores.device;
    const result = await this.sendDeletion();
    if (!result.ok && !(await this.isDeletionConfirmed(userId))) return result;

    if (this.profile?.id === userId) this.accountData.removeAccount();
    await this.clearStaleTokens();
    return SUCCESS;
  }

  /** The iOS keychain outlives an uninstall. When it refuses, the next launch tries again. */
  async clearStaleTokens(): Promise<void> {
    if (!this.profile) await this.services.tokenStorage.clearTokens().catch(noop);
  }

  private async sendDeletion(): Promise<ApiResult> {
    const { authClient } = this.services;
    const sessionResult = await authClient.refreshSession();
    if (!sessionResult.ok) return sessionResult;
    this.deletionUserId = sessionResult.value.user.id;
    return authClient.deleteAccount();
  }

  /** When the response was lost, the end of a session that was valid before proves the deletion. */
  private async isDeletionConfirmed(userId: string): Promise<boolean> {
    if (this.deletionUserId !== userId) return false;
    const sessionResult = await this.services.authClient.refreshSession();
    return !sessionResult.ok && sessionResult.failure.kind === 'sessionExpired';
  }

  // A session that the server is not told about expires by itself.
  private async closeSession(): Promise<void> {
    if (this.stores.sync.runner.isOnline) await this.services.authClient.signOut();
    await this.clearStaleTokens();
  }
}
