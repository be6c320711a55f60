import type { Photo } from '@property-visit-notes/domain';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const SEARCHES_DIRECTORY_KEY = 'searches';

// Ids match `recordIdSchema`, so they hold neither a path separator nor a dot.
export function getSearchDirectoryKey(searchId: string): string {
  return `${SEARCHES_DIRECTORY_KEY}/${searchId}`;
}

export function getVisitDirectoryKey(searchId: string, visitId: string): string {
  return `${getSearchDirectoryKey(searchId)}/visits/${visitId}`;
}

export function getPhotoKey({ searchId, visitId, id }: Photo, size: PhotoSize): string {
  const extension = size === 'full' ? 'jpg' : 'thumbnail.jpg';
  return `${getVisitDirectoryKey(searchId, visitId)}/${id}.${extension}`;
}

export function getPhotoKeys(photo: Photo): string[] {
  return PHOTO_SIZES.map((size) => getPhotoKey(photo, size));
}
