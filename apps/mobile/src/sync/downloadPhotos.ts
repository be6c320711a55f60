import { listPhotosWithoutFile } from '../database/photoQueries';
import { findRecord } from '../database/recordQueries';
import { photos } from '../database/schema';
import type { ApiResult } from '../services/ApiResult';
import type { PhotoReference, PhotoSize } from '../services/PhotoStore';
import type { SyncContext } from './SyncContext';
import { commitPhotoUpdate, isOutage, type TransferContext } from './TransferContext';

const THUMBNAIL_RETRY_DELAY_MS = 5 * 60_000;
/** A full disk fails every download, and a search can have 10,000 photos. */
const MAX_FAILURES_PER_RUN = 3;

export async function downloadPhoto(
  context: SyncContext,
  reference: PhotoReference,
  size: PhotoSize,
): Promise<ApiResult> {
  const { photoStore, photoFiles } = context.services;
  // Another member chose the photo's id, so it is only unique within its search.
  const path = `${reference.searchId}.${reference.id}.${size}.jpg`;
  const result = await photoStore.downloadPhoto(reference, size, path);
  if (!result.ok) return result;

  const update = size === 'full' ? { localUri: path } : { thumbnailUri: path };
  if (!commitPhotoUpdate(context, reference, update)) await photoFiles.deleteFile(path);
  return result;
}

/** Downloads one thumbnail at a time, covers first, and stops at an outage. */
export async function downloadThumbnails(context: TransferContext): Promise<void> {
  const { database, retryTimers } = context;
  let failureCount = 0;
  for (const reference of listPhotosWithoutFile(database)) {
    if (!context.canTransfer() || failureCount === MAX_FAILURES_PER_RUN) return;
    if (retryTimers.isWaiting(reference.id) || !findRecord(database, photos, reference)) continue;

    const result = await downloadPhoto(context, reference, 'thumbnail');
    if (result.ok) continue;
    if (await isOutage(context, result.failure)) return;
    retryTimers.startTimer(reference.id, THUMBNAIL_RETRY_DELAY_MS);
    failureCount += 1;
  }
}
