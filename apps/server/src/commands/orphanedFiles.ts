import { eq } from 'drizzle-orm';
import { difference } from 'es-toolkit';

import { runTransaction } from '../database/Database';
import { searches } from '../database/schema';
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

function deleteUnreferencedFiles(context: CommandContext, searchId: string): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    // Keeps a photo from being created and uploaded between the comparison and the deletion.
    await transaction.select().from(searches).where(eq(searches.id, searchId)).for('share');
    const photos = await selectPhotos({ transaction, searchId });
    const storedKeys = await context.fileStorage.listFileKeys(getSearchDirectoryKey(searchId));
    await deleteFiles(context, difference(storedKeys, photos.flatMap(getPhotoKeys)));
  });
}

/** Skips an unknown search, so that a server started on an empty database erases no photo. */
export async function deleteOrphanedFiles(context: CommandContext): Promise<void> {
  for (const searchId of await context.fileStorage.listDirectoryNames(SEARCHES_DIRECTORY_KEY)) {
    const searchState = await selectSearchState(context.database, searchId);
    if (searchState === 'stored') await deleteUnreferencedFiles(context, searchId);
    if (searchState === 'deleted') await deleteFiles(context, [getSearchDirectoryKey(searchId)]);
  }
}
