import type { Photo } from '@property-visit-notes/domain';

import type { ApiResult } from './ApiResult';

export type PhotoSize = 'thumbnail' | 'full';
export type PhotoReference = Pick<Photo, 'id' | 'searchId'>;

/** The server's photo files. Paths are those of `PhotoFiles`. An expired URL is requested again. */
export interface PhotoStore {
  uploadPhoto(photo: PhotoReference, sourcePath: string): Promise<ApiResult>;
  downloadPhoto(
    photo: PhotoReference,
    size: PhotoSize,
    destinationPath: string,
  ): Promise<ApiResult>;
}
