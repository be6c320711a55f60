import type { LocalPhoto } from '../database/localRecords';
import { listUploadablePhotos } from '../database/photoQueries';
import { findRecord } from '../database/recordQueries';
import { photos } from '../database/schema';
import type { PhotoReference } from '../services/PhotoStore';
import { commitPhotoUpdate, isOutage, type TransferContext } from './TransferContext';

const MAX_UPLOAD_RETRIES = 5;
const FIRST_RETRY_DELAY_MS = 2_000;

/** Returns undefined once the photo is deleted, or a pull has reported that its file arrived. */
function findUnsentPhoto(
  { database }: TransferContext,
  reference: PhotoReference,
): LocalPhoto | undefined {
  const photo = findRecord(database, photos, reference);
  return photo?.uploadState === 'done' ? undefined : photo;
}

function countFailedUpload(context: TransferContext, photo: LocalPhoto): void {
  const canRetry = photo.failedUploadCount < MAX_UPLOAD_RETRIES;
  commitPhotoUpdate(context, photo, {
    uploadState: canRetry ? 'queued' : 'failed',
    failedUploadCount: photo.failedUploadCount + 1,
  });
  if (canRetry) {
    context.retryTimers.startTimer(photo.id, FIRST_RETRY_DELAY_MS * 2 ** photo.failedUploadCount);
  }
}

/** Uploads one photo at a time, and stops at an outage without spending a retry. */
export async function uploadQueuedPhotos(context: TransferContext): Promise<void> {
  for (const reference of listUploadablePhotos(context.database)) {
    if (!context.canTransfer()) return;
    const sourcePath = findUnsentPhoto(context, reference)?.localUri;
    if (!sourcePath || context.retryTimers.isWaiting(reference.id)) continue;

    commitPhotoUpdate(context, reference, { uploadState: 'uploading' });
    const result = await context.services.photoStore.uploadPhoto(reference, sourcePath);
    if (result.ok) {
      commitPhotoUpdate(context, reference, { uploadState: 'done' });
      continue;
    }

    const hasOutage = await isOutage(context, result.failure);
    const photo = findUnsentPhoto(context, reference);
    if (hasOutage) {
      if (photo) commitPhotoUpdate(context, photo, { uploadState: 'queued' });
      return;
    }
    if (photo) countFailedUpload(context, photo);
  }
}
