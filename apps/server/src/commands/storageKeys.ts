import type { Photo } from '@property-visit-notes/domain';

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

// Ids match `recordIdSchema`, so they hold neither a path separator nor a dot.
export function getSearchDirectoryKey(searchId: string): string {
  return `searches/${searchId}`;
}

export function getVisitDirectoryKey(searchId: string, visitId: string): string {
  return `${getSearchDirectoryKey(searchId)}/visits/${visitId}`;
}

export function getPhotoKey({ searchId, visitId, id }: Photo, size: PhotoSize): string {
  const extension = size === 'full' ? 'jpg' : 'thumbnail.jpg';
  return `${getVisitDirectoryKey(searchId, visitId)}/${id}.${extension}`;
}
