import { canManageRecord, MAX_PHOTOS_PER_VISIT, type Photo } from '@property-visit-notes/domain';
import { type PhotoCreation, photoCreationSchema } from '@property-visit-notes/protocol';

import { assertOrRefuse, parseRequest } from './RefusalError';
import type { SearchAccess, StoredSearch } from './StoredSearch';

export function createPhoto({ search, author }: SearchAccess, creation: PhotoCreation): Photo {
  const { sequence, ...fields } = parseRequest(photoCreationSchema, creation);
  const storedPhoto = search.findRecord('photo', fields.id);
  if (storedPhoto) return storedPhoto;

  search.requireRecord('visit', fields.visitId);
  const visitPhotos = search.photos.listRows().filter(({ visitId }) => visitId === fields.visitId);
  assertOrRefuse(visitPhotos.length < MAX_PHOTOS_PER_VISIT, 'limit_exceeded');
  const photo: Photo = {
    ...fields,
    searchId: search.id,
    createdBy: author.userId,
    remoteKey: null,
    updatedAt: 0,
  };
  return search.photos.createRow(photo, author, sequence);
}

export function deletePhoto({ search, author }: SearchAccess, photoId: string): void {
  search.deleteRecord('photo', photoId, author.userId);
}

export function storePhotoFile(search: StoredSearch, photo: Photo, fileUri: string): void {
  search.fileUrisByPhotoId.set(photo.id, fileUri);
  const remoteKey = `searches/${search.id}/visits/${photo.visitId}/${photo.id}.jpg`;
  search.photos.writeRow({ ...photo, remoteKey });
}

export function uploadPhotoFile(
  { search, author }: SearchAccess,
  photoId: string,
  fileUri: string,
): void {
  const photo = search.requireRecord('photo', photoId);
  assertOrRefuse(canManageRecord(author.userId, search.record, photo), 'permission_denied');
  if (photo.remoteKey === null) storePhotoFile(search, photo, fileUri);
}

export function getPhotoFileUri({ search }: SearchAccess, photoId: string): string {
  search.requireRecord('photo', photoId);
  const fileUri = search.fileUrisByPhotoId.get(photoId);
  assertOrRefuse(fileUri, 'not_found');
  return fileUri;
}
