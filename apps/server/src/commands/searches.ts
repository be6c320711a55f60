import { MAX_OWNED_SEARCHES, type Search, type SearchFields } from '@property-visit-notes/domain';
import {
  createFieldVersions,
  type FieldChanges,
  type SearchCreation,
} from '@property-visit-notes/protocol';
import { eq } from 'drizzle-orm';

import { ApiError } from '../ApiError';
import { acquireAdvisoryLock, runTransaction, type Transaction } from '../database/Database';
import { memberships, searches, searchTombstones } from '../database/schema';
import { selectSearchState } from '../database/selectSearchState';
import { toIsoString } from '../time';
import type { SessionContext, UserContext } from './CommandContext';
import { assertWithinLimit } from './limits';
import { lockSearch, lockUser } from './locks';
import { deleteFiles } from './orphanedFiles';
import {
  assertCanManageSearch,
  authorizeMember,
  createMembershipError,
  isActiveMember,
  readSearch,
  writeSearch,
} from './searchAccess';
import { getSearchDirectoryKey } from './storageKeys';
import { buildMergedRow } from './versionedRows';

/** Orders the creation and the deletion of one id, which may both find no row to lock. */
function lockSearchId(transaction: Transaction, searchId: string): Promise<void> {
  return acquireAdvisoryLock(transaction, `search:${searchId}`);
}

export function getSearch(context: UserContext, searchId: string): Promise<Search> {
  return readSearch(context, searchId, async ({ search }) => search);
}

async function insertSearch(
  transaction: Transaction,
  context: SessionContext,
  { id, sequence, ...fields }: SearchCreation,
): Promise<Search> {
  const syncTimestamp = context.clock.getTime();
  const search = {
    ...fields,
    id,
    ownerId: context.userId,
    createdAt: toIsoString(syncTimestamp),
    fieldVersions: createFieldVersions(fields, context, sequence),
    updatedAt: 0,
    syncTimestamp,
  };
  await transaction.insert(searches).values(search);
  await transaction.insert(memberships).values({
    searchId: id,
    userId: context.userId,
    role: 'owner',
    joinedAt: search.createdAt,
    syncTimestamp,
  });
  return search;
}

export function createSearch(context: SessionContext, creation: SearchCreation): Promise<Search> {
  const { database, userId } = context;
  const { id } = creation;
  return runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    await lockSearchId(transaction, id);

    const [storedSearch] = await transaction.select().from(searches).where(eq(searches.id, id));
    if (storedSearch) {
      if (await isActiveMember(transaction, id, userId)) return storedSearch;
      // Not `membership_required`, on which the phone would erase its only copy of the search.
      throw new ApiError('permission_denied', `search id ${id} is not available`);
    }
    if ((await selectSearchState(transaction, id)) === 'deleted') throw createMembershipError();

    const ownedCount = await transaction.$count(searches, eq(searches.ownerId, userId));
    assertWithinLimit(ownedCount + 1, MAX_OWNED_SEARCHES, 'owned searches per account');
    return insertSearch(transaction, context, creation);
  });
}

export function updateSearch(
  context: SessionContext,
  searchId: string,
  changes: FieldChanges<SearchFields>,
): Promise<Search> {
  return writeSearch(context, searchId, async (access) => {
    assertCanManageSearch(access);
    const search = buildMergedRow(access, context, access.search, changes);
    await access.transaction.update(searches).set(search).where(eq(searches.id, searchId));
    return search;
  });
}

/** Replaces a search and all its records with a tombstone. The caller holds the search lock. */
export async function purgeSearch(transaction: Transaction, searchId: string): Promise<void> {
  await transaction.delete(searches).where(eq(searches.id, searchId));
  await transaction.insert(searchTombstones).values({ searchId }).onConflictDoNothing();
}

export async function deleteSearch(context: UserContext, searchId: string): Promise<void> {
  await runTransaction(context.database, async (transaction) => {
    await lockSearchId(transaction, searchId);
    const search = await lockSearch(transaction, searchId, context.clock.getTime());
    if (search) assertCanManageSearch(await authorizeMember(transaction, search, context.userId));
    await purgeSearch(transaction, searchId);
  });
  await deleteFiles(context, [getSearchDirectoryKey(searchId)]);
}
