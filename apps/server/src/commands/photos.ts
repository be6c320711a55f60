import { MAX_PHOTOS_PER_VISIT, type Photo, type PhotoFields } from '@property-visit-notes/domain';
import type { FieldChanges, PhotoCreation, PhotoParams } from '@property-visit-notes/protocol';
import { and, eq, type SQL } from 'drizzle-orm';

import { photos } from '../database/schema';
import { selectPhotos } from '../database/searchRecords';
import type { SessionContext, UserContext } from './CommandContext';
import { assertWithinLimit } from './limits';
import { deleteFiles } from './orphanedFiles';
import { createRecord, deleteRecord, matchRecord, requireRecord } from './records';
import { assertCanManageRecord, readSearch, writeSearch } from './searchAccess';
import { getPhotoKeys } from './storageKeys';
import { buildCreatedRow, buildMergedRow } from './versionedRows';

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
  return createRecord(
    context,
    { searchId, recordType: 'photo', id: creation.id },
    async (access) => {
      const visit = await requireRecord(access, 'visit', creation.visitId);
      const photoCount = await access.transaction.$count(
        photos,
        matchVisitPhotos(searchId, visit.id),
      );
      assertWithinLimit(photoCount + 1, MAX_PHOTOS_PER_VISIT, 'photos per visit');

      const photo = buildCreatedRow(access, context, creation);
      await access.transaction.insert(photos).values(photo);
      return { ...photo, remoteKey: null };
    },
  );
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
  const photo = await writeSearch(context, searchId, (access) =>
    deleteRecord(access, 'photo', photoId),
  );
  if (photo) await deleteFiles(context, getPhotoKeys(photo));
}
