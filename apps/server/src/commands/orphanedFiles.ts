import { difference } from 'es-toolkit';

import { selectPhotos } from '../database/searchRecords';
import { selectSearchState } from '../database/selectSearchState';
import type { CommandContext } from './CommandContext';
import { getPhotoKeys, getSearchDirectoryKey, SEARCHES_DIRECTORY_KEY } from './storageKeys';

/**
 * Call once the deletion of the records has committed. A failure is only logged, because
 * `deleteOrphanedFiles` finds the remaining files.
 */
export async function deleteFiles(
  { fileStorage, logger }: CommandContext,
  keys: string[],
): Promise<void> {
  for (const key of keys) {
    try {
      await fileStorage.deleteRecursively(key);
    } catch (error) {
      logger.error({ err: error }, `cannot delete ${key}`);
    }
  }
}

async function findOrphanedKeys(
  { database, fileStorage }: CommandContext,
  searchId: string,
): Promise<string[]> {
  const directoryKey = getSearchDirectoryKey(searchId);
  const searchState = await selectSearchState(database, searchId);
  // Absence is never deletion: a server started on an empty database must erase no photo.
  if (searchState === 'unknown') return [];
  if (searchState === 'deleted') return [directoryKey];

  // A record commits before its file is written, so the files are listed before the records.
  const storedKeys = await fileStorage.listFileKeys(directoryKey);
  const photos = await selectPhotos({ transaction: database, searchId });
  return difference(storedKeys, photos.flatMap(getPhotoKeys));
}

/** Deletes the files of deleted searches, and each file of a search that has no photo record. */
export async function deleteOrphanedFiles(context: CommandContext): Promise<void> {
  for (const searchId of await context.fileStorage.listDirectoryNames(SEARCHES_DIRECTORY_KEY)) {
    await deleteFiles(context, await findOrphanedKeys(context, searchId));
  }
}
