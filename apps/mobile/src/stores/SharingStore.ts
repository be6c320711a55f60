import { type Invitation, invitationCodeSchema } from '@property-visit-notes/domain';

import type { Database } from '../database/openDatabase';
import { hasSearchEntry } from '../database/pendingChangeQueries';
import { listUploadablePhotos } from '../database/photoQueries';
import type { ApiResult } from '../services/ApiResult';
import type { SyncClient } from '../services/SyncClient';
import { getRefusalCode } from '../sync/awaitResponse';
import type { AccountStores } from './AccountData';
import { INVALID_INPUT, SUCCESS } from './apiResults';
import type { SyncOutcome } from './SyncRunner';

function toFailedResult(outcome: SyncOutcome): ApiResult<never> {
  return { ok: false, failure: { kind: outcome === 'sessionExpired' ? outcome : 'unreachable' } };
}

/** Invitations and memberships. These need a connection: none of them is queued. */
export class SharingStore {
  constructor(
    private readonly database: Database,
    private readonly syncClient: SyncClient,
    private readonly stores: AccountStores,
  ) {}

  listInvitations(searchId: string, signal?: AbortSignal): Promise<ApiResult<Invitation[]>> {
    return this.callAfterCreation(searchId, () =>
      this.syncClient.listInvitations(searchId, signal),
    );
  }

  createInvitation(searchId: string): Promise<ApiResult<Invitation>> {
    return this.callAfterCreation(searchId, () => this.syncClient.createInvitation(searchId));
  }

  revokeInvitation(searchId: string, invitationId: string): Promise<ApiResult> {
    return this.syncClient.revokeInvitation(searchId, invitationId);
  }

  /** Succeeds once the search is on this phone. After a failure, the same code can be tried again. */
  async joinSearch(typedCode: string): Promise<ApiResult<{ searchId: string }>> {
    const code = invitationCodeSchema.safeParse(typedCode).data;
    if (!code) return INVALID_INPUT;
    const result = await this.syncClient.redeemInvitation(code);
    if (!result.ok) return result;

    const outcome = await this.stores.sync.syncNow();
    return this.stores.notebook.getSearch(result.value.searchId) ? result : toFailedResult(outcome);
  }

  async revokeMember(searchId: string, userId: string): Promise<ApiResult> {
    const result = await this.syncClient.revokeMember(searchId, userId);
    if (result.ok) await this.stores.sync.syncNow();
    return result;
  }

  /** Sends the user's last changes, leaves, and removes the search from this phone. */
  async leaveSearch(searchId: string): Promise<ApiResult> {
    const { device, notebook, sync } = this.stores;
    const outcome = await sync.sendUnsentData();
    const hasQueuedUpload = listUploadablePhotos(this.database).some(
      (photo) => photo.searchId === searchId,
    );
    if (outcome !== 'synced' || hasQueuedUpload) return toFailedResult(outcome);

    // A concurrent sync would report the search as removed, or store it again.
    return sync.runner.runBetweenSyncs(async () => {
      let result = await this.syncClient.revokeMember(searchId, device.userId);
      // After a dropped response, a second request is refused because the user has already left.
      if (!result.ok) result = await this.syncClient.revokeMember(searchId, device.userId);
      if (!result.ok && getRefusalCode(result.failure) !== 'membership_required') return result;
      notebook.writer.commitWrites(searchId, [
        { changes: { deletions: [{ recordType: 'search', recordId: searchId }] } },
      ]);
      return SUCCESS;
    });
  }

  /** A search that was just created must reach the server before `call` can succeed. */
  private async callAfterCreation<Value>(
    searchId: string,
    call: () => Promise<ApiResult<Value>>,
  ): Promise<ApiResult<Value>> {
    const isCreated = (): boolean =>
      !hasSearchEntry(this.database, { searchId, operation: 'create' });
    if (isCreated()) return call();
    const outcome = await this.stores.sync.syncNow();
    return outcome === 'synced' || isCreated() ? call() : toFailedResult(outcome);
  }
}
