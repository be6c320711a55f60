import { uniq } from 'es-toolkit';

import type { LocalPhoto } from '../../../src/database/localRecords';
import type { Database } from '../../../src/database/openDatabase';
import { setSince } from '../../../src/database/pullCursors';
import { storeSearchChanges } from '../../../src/database/storeSearchChanges';
import type { PhotoFiles } from '../../../src/services/PhotoFiles';
import type { StoredSearch } from '../backend/StoredSearch';
import type { SampleRecords } from './buildSampleRecords';
import type { IllustrationName, IllustrationUris } from './sampleTypes';

// A search's photos share one file per illustration, which the app keeps while any of them uses it.
function getPhotoPath(searchId: string, illustration: IllustrationName): string {
  return `${searchId}-${illustration}.jpg`;
}

export async function importSamplePhotos(
  photoFiles: PhotoFiles,
  { search, photos }: SampleRecords,
  illustrationUris: IllustrationUris,
): Promise<void> {
  await Promise.all(
    uniq(photos.map(({ illustration }) => illustration)).map(async (name) => {
      const path = getPhotoPath(search.id, name);
      const result = await photoFiles.importPhoto(illustrationUris[name], path);
      if (!result.ok) throw new Error(`importing illustration ${name} failed: ${result.failure}`);
    }),
  );
}

/** Stores `records` as fully synced with `backendSearch`, or as a local search without it. */
export function storeSampleRecords(
  database: Database,
  records: SampleRecords,
  backendSearch: StoredSearch | undefined,
): void {
  const searchId = records.search.id;
  const photos = records.photos.map(({ photo, illustration }): LocalPhoto => ({
    ...(backendSearch?.photos.getRow(photo.id) ?? photo),
    localUri: getPhotoPath(searchId, illustration),
    thumbnailUri: null,
    uploadState: backendSearch ? 'done' : 'queued',
    failedUploadCount: 0,
  }));
  database.transaction(() => {
    storeSearchChanges(database, { ...records, searchId, photos });
    if (backendSearch) setSince(database, searchId, backendSearch.syncTimestamp);
  });
}
