import { and, eq } from 'drizzle-orm';
import { partition } from 'es-toolkit';

import { runTransaction, type Transaction } from '../database/Database';
import { users } from '../database/schema';
import type { UserContext } from './CommandContext';
import { lockUser, lockUserSearches, type SearchRow } from './locks';
import { deleteFiles } from './orphanedFiles';
import { insertTombstone, TABLE_BY_RECORD_TYPE } from './records';
import { purgeSearch } from './searches';
import { getSearchDirectoryKey } from './storageKeys';
import { anonymizeTextConflicts } from './textConflicts';

/** Keeps what the user added to someone else's search, without its author. */
async function anonymizeMember(
  transaction: Transaction,
  search: SearchRow,
  userId: string,
): Promise<void> {
  const { id: searchId, syncTimestamp } = search;
  for (const table of Object.values(TABLE_BY_RECORD_TYPE)) {
    await transaction
      .update(table)
      .set({ createdBy: null, syncTimestamp })
      .where(and(eq(table.searchId, searchId), eq(table.createdBy, userId)));
  }
  await anonymizeTextConflicts(transaction, search, userId);
  await insertTombstone(
    { transaction, searchId, syncTimestamp },
    { recordType: 'member', recordId: userId },
  );
}

export async function deleteAccount(context: UserContext): Promise<void> {
  const { database, clock, userId } = context;
  const deletedSearches = await runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const [ownedSearches, joinedSearches] = partition(
      await lockUserSearches(transaction, userId, clock.getTime()),
      ({ ownerId }) => ownerId === userId,
    );
    for (const search of ownedSearches) await purgeSearch(transaction, search.id);
    for (const search of joinedSearches) await anonymizeMember(transaction, search, userId);
    // Cascades to sessions and memberships, and from memberships to priorities and ratings.
    await transaction.delete(users).where(eq(users.id, userId));
    return ownedSearches;
  });
  const directoryKeys = deletedSearches.map(({ id }) => getSearchDirectoryKey(id));
  await deleteFiles(context, directoryKeys);
}
