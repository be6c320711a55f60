import type { Photo } from '@property-visit-notes/domain';
import type { PhotoParams } from '@property-visit-notes/protocol';

import { ApiError } from '../ApiError';
import { discardWrites } from '../database/Database';
import { photos } from '../database/schema';
import type { UserContext } from './CommandContext';
import { encodePhoto } from './encodePhoto';
import { matchRecord, requireRecord } from './records';
import { assertCanManageRecord, readSearch, writeSearch } from './searchAccess';
import { getPhotoKey, PHOTO_SIZES, type PhotoSize } from './storageKeys';

export function authorizeUpload(
  context: UserContext,
  { searchId, photoId }: PhotoParams,
): Promise<void> {
  return readSearch(context, searchId, async (access) => {
    assertCanManageRecord(access, await requireRecord(access, 'photo', photoId));
  });
}

export function authorizeDownload(
  context: UserContext,
  { searchId, photoId }: PhotoParams,
): Promise<Photo> {
  return readSearch(context, searchId, async (access) => {
    const photo = await requireRecord(access, 'photo', photoId);
    if (photo.remoteKey === null) {
      throw new ApiError('not_found', `photo ${photoId} is not uploaded`);
    }
    return photo;
  });
}

/** A photo's file is immutable, since phones keep their copies: a second upload changes nothing. */
export async function storePhotoFile(
  context: UserContext,
  { searchId, photoId }: PhotoParams,
  upload: Buffer,
): Promise<void> {
  const contentBySize = await encodePhoto(upload);

  // The files are written under the search lock, so a concurrent deletion cannot miss them.
  await writeSearch(context, searchId, async (access) => {
    const photo = await requireRecord(access, 'photo', photoId);
    assertCanManageRecord(access, photo);
    if (photo.remoteKey !== null) return discardWrites(access.transaction);

    for (const size of PHOTO_SIZES) {
      await context.fileStorage.writeFile(getPhotoKey(photo, size), contentBySize[size]);
    }
    await access.transaction
      .update(photos)
      .set({ remoteKey: getPhotoKey(photo, 'full'), syncTimestamp: access.syncTimestamp })
      .where(matchRecord(photos, searchId, photoId));
  });
}

export async function readPhotoFile(
  context: UserContext,
  params: PhotoParams,
  size: PhotoSize,
): Promise<Buffer> {
  const key = getPhotoKey(await authorizeDownload(context, params), size);
  const content = await context.fileStorage.readFile(key);
  if (!content) throw new ApiError('not_found', `file ${key} is missing from storage`);
  return content;
}
