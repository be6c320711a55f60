import type { LocalPhoto } from '../database/localRecords';
import { findRecord } from '../database/recordQueries';
import { photos } from '../database/schema';
import { storeSearchChanges } from '../database/storeSearchChanges';
import type { ApiFailure } from '../services/ApiResult';
import type { PhotoReference } from '../services/PhotoStore';
import { getRefusalCode } from './awaitResponse';
import type { RetryTimers } from './RetryTimers';
import type { SyncContext } from './SyncContext';

export interface TransferContext extends SyncContext {
  retryTimers: RetryTimers;
  /** False while the phone is offline, and once the user has signed out. */
  canTransfer(): boolean;
}

/** Returns false, and writes nothing, when the photo was deleted or the user has signed out. */
export function commitPhotoUpdate(
  context: SyncContext,
  reference: PhotoReference,
  update: Partial<LocalPhoto>,
): boolean {
  const photo = !context.signal.aborted && findRecord(context.database, photos, reference);
  if (!photo) return false;

  const changes = { searchId: photo.searchId, photos: [{ ...photo, ...update }] };
  storeSearchChanges(context.database, changes);
  context.onCommit(changes);
  return true;
}

/**
 * Whether `failure` is an outage, as opposed to a fault of this one transfer. A phone can report a
 * connection that carries nothing, so the test is whether the API answers a poll.
 */
export async function isOutage(context: TransferContext, failure: ApiFailure): Promise<boolean> {
  if (!context.canTransfer()) return true;
  if (failure.kind !== 'unreachable') return getRefusalCode(failure) === null;
  const pollResult = await context.services.syncClient.listSearches();
  return !pollResult.ok || !context.canTransfer();
}
