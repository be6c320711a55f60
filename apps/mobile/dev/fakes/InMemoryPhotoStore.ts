import { MAX_PHOTO_EDGE_PX } from '@property-visit-notes/domain';

import type { ApiResult } from '../../src/services/ApiResult';
import type { PhotoFiles } from '../../src/services/PhotoFiles';
import type { PhotoReference, PhotoSize, PhotoStore } from '../../src/services/PhotoStore';
import { getPhotoFileUri, uploadPhotoFile } from './backend/photoCommands';
import { type FakeConnection, UNREACHABLE } from './FakeConnection';

/** Keeps each uploaded file as a `data:` URI. A thumbnail is the full photo. */
export class InMemoryPhotoStore implements PhotoStore {
  constructor(
    private readonly connection: FakeConnection,
    private readonly photoFiles: PhotoFiles,
  ) {}

  uploadPhoto({ searchId, id }: PhotoReference, sourcePath: string): Promise<ApiResult> {
    return this.photoFiles.readAsDataUri(sourcePath, MAX_PHOTO_EDGE_PX).then(
      (uri) => this.connection.runAsMember(searchId, (access) => uploadPhotoFile(access, id, uri)),
      () => UNREACHABLE,
    );
  }

  async downloadPhoto(
    { searchId, id }: PhotoReference,
    _size: PhotoSize,
    destinationPath: string,
  ): Promise<ApiResult> {
    const result = await this.connection.runAsMember(searchId, (access) =>
      getPhotoFileUri(access, id),
    );
    if (!result.ok) return result;
    const importResult = await this.photoFiles.importPhoto(result.value, destinationPath);
    return importResult.ok ? { ok: true, value: undefined } : UNREACHABLE;
  }
}
