import { clamp, isEqual } from 'es-toolkit';
import { useState } from 'react';

import { isPhotoUnsent, type LocalPhoto } from '../../database/localRecords';

interface Position {
  photoIds: string[];
  index: number;
}

function clampIndex(index: number, photos: readonly LocalPhoto[]): number {
  return clamp(index, 0, Math.max(0, photos.length - 1));
}

function findIndexAfterChange(
  { photoIds, index }: Position,
  photos: readonly LocalPhoto[],
): number {
  const addedIndex = photos.findIndex(
    (photo) => isPhotoUnsent(photo) && !photoIds.includes(photo.id),
  );
  if (addedIndex >= 0) return addedIndex;
  const retainedIndex = photos.findIndex(({ id }) => id === photoIds[index]);
  return retainedIndex >= 0 ? retainedIndex : clampIndex(index, photos);
}

/**
 * The index of the shown photo. When `photos` changes, it moves to a photo just added on this phone,
 * or else follows the shown photo, or else moves to its neighbour.
 */
export function usePhotoIndex(
  photos: readonly LocalPhoto[],
  initialIndex = 0,
): [index: number, setIndex: (index: number) => void] {
  const photoIds = photos.map(({ id }) => id);
  const [position, setPosition] = useState({ photoIds, index: clampIndex(initialIndex, photos) });
  if (!isEqual(position.photoIds, photoIds)) {
    setPosition({ photoIds, index: findIndexAfterChange(position, photos) });
  }
  return [position.index, (index): void => setPosition({ photoIds, index })];
}
