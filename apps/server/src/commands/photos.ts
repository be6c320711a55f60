import { MAX_PHOTOS_PER_VISIT, type Photo, type PhotoFields } from '@property-visit-notes/domain';
import type { FieldChanges, PhotoCreation, PhotoParams } from '@property-visit-notes/protocol';
import { and, eq, type SQL } from 'drizzle-orm';

import { photos } from '../database/schema';
import { selectPhotos } from '../database/searchRecords';
import type { SessionContext, UserContext } from './CommandContext';
import { assertWithinLimit } from './limits';
import { deleteOrphanedFiles, markFilesOrphaned } from './orphanedFiles';
import {
  buildCreatedRow,
  buildMergedRow,
  deleteRecord,
  findRecord,
  matchRecord,
  requireRecord,
} from './records';
import { assertCanManageRecord, readSearch, writeSearch } from './searchAccess';
import { getPhotoKey, PHOTO_SIZES } from './storageKeys';

export function matchVisitPhotos(searchId: string, visitId: string): SQL | undefined {
  return and(eq(photos.searchId, searchId), eq(photos.visitId, visitId));
}

export function listPhotos(context: UserContext, searchId: string): Promise<Photo[]> {
  return readSearch(context, searchId, selectPhotos);
}

export function createPhoto(
  context: SessionContext,
  searchId: string,
  creation: PhotoCreation,
): Promise<Photo> {
  return writeSearch(context, searchId, async (access) => {
    const storedPhoto = await findRecord(access, 'photo', creation.id);
    if (storedPhoto) return storedPhoto;

    const visit = await requireRecord(access, 'visit', creation.visitId);
    const photoCount = await access.transaction.$count(
      photos,
      matchVisitPhotos(searchId, visit.id),
    );
    assertWithinLimit(photoCount + 1, MAX_PHOTOS_PER_VISIT, 'photos per visit');

    const photo = buildCreatedRow(access, context, creation);
    await access.transaction.insert(photos).values(photo);
    return { ...photo, remoteKey: null };
  });
}

export function updatePhoto(
  context: SessionContext,
  { searchId, photoId }: PhotoParams,
  changes: FieldChanges<PhotoFields>,
): Promise<Photo> {
  return writeSearch(context, searchId, async (access) => {
    const storedPhoto = await requireRecord(access, 'photo', photoId);
    assertCanManageRecord(access, storedPhoto);

    const photo = buildMergedRow(access, context, storedPhoto, changes);
    await access.transaction
      .update(photos)
      .set(photo)
      .where(matchRecord(photos, searchId, photoId));
    return photo;
  });
}

export async function deletePhoto(
  context: UserContext,
  { searchId, photoId }: PhotoParams,
): Promise<void> {
  await writeSearch(context, searchId, async (access) => {
    const photo = await deleteRecord(access, 'photo', photoId);
    if (!photo) return;
    const keys = PHOTO_SIZES.map((size) => getPhotoKey(photo, size));
    await markFilesOrphaned(access.transaction, keys);
  });
  await deleteOrphanedFiles(context);
}
