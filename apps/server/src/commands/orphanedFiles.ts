import { eq } from 'drizzle-orm';

import type { Transaction } from '../database/Database';
import { orphanedFiles } from '../database/schema';
import type { CommandContext } from './CommandContext';

/** Call in the transaction that deletes the records, and `deleteOrphanedFiles` after its commit. */
export async function markFilesOrphaned(transaction: Transaction, keys: string[]): Promise<void> {
  await transaction
    .insert(orphanedFiles)
    .values(keys.map((key) => ({ key })))
    .onConflictDoNothing();
}

/** A key that cannot be deleted stays listed, and the periodic cleanup tries it again. */
export async function deleteOrphanedFiles({
  database,
  fileStorage,
  logger,
}: CommandContext): Promise<void> {
  for (const { key } of await database.select().from(orphanedFiles)) {
    try {
      await fileStorage.deleteRecursively(key);
      await database.delete(orphanedFiles).where(eq(orphanedFiles.key, key));
    } catch (error) {
      logger.error({ err: error }, `cannot delete ${key}`);
    }
  }
}
