import { canManageRecord, canManageSearch } from '@property-visit-notes/domain';
import { and, eq, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { ApiError } from '../ApiError';
import { runTransaction, type Transaction } from '../database/Database';
import { memberships, searches } from '../database/schema';
import type { SearchScope } from '../database/searchRecords';
import type { UserContext } from './CommandContext';
import { lockSearch, type SearchRow } from './locks';

/** An open transaction in which `userId` is an active member of `search`. */
export interface SearchAccess extends SearchScope {
  search: SearchRow;
  userId: string;
  /** In a write, the value to store on each row that it touches. */
  syncTimestamp: number;
}

/** An unknown, a deleted and someone else's search all give this same error. */
export function createMembershipError(): ApiError {
  return new ApiError('membership_required', 'the caller is not an active member of this search');
}

export function matchMember(
  table: { searchId: PgColumn; userId: PgColumn },
  searchId: string,
  userId: string,
): SQL | undefined {
  return and(eq(table.searchId, searchId), eq(table.userId, userId));
}

export async function isActiveMember(
  transaction: Transaction,
  searchId: string,
  userId: string,
): Promise<boolean> {
  const filter = and(matchMember(memberships, searchId, userId), memberships.isActive);
  return (await transaction.$count(memberships, filter)) > 0;
}

// Membership is read by a statement of its own: joined to the statement that waits for the search
// lock, it would miss a revocation committed during the wait.
export async function authorizeMember(
  transaction: Transaction,
  search: SearchRow | undefined,
  userId: string,
): Promise<SearchAccess> {
  if (!search || !(await isActiveMember(transaction, search.id, userId))) {
    throw createMembershipError();
  }
  return { transaction, search, searchId: search.id, userId, syncTimestamp: search.syncTimestamp };
}

/** Runs `operation` on one snapshot of a search of which the caller is an active member. */
export function readSearch<Result>(
  { database, userId }: UserContext,
  searchId: string,
  operation: (access: SearchAccess) => Promise<Result>,
): Promise<Result> {
  return runTransaction(
    database,
    async (transaction) => {
      const [search] = await transaction.select().from(searches).where(eq(searches.id, searchId));
      return operation(await authorizeMember(transaction, search, userId));
    },
    { isolationLevel: 'repeatable read', accessMode: 'read only' },
  );
}

/** Runs `operation` under the row lock of a search of which the caller is an active member. */
export function writeSearch<Result>(
  { database, clock, userId }: UserContext,
  searchId: string,
  operation: (access: SearchAccess) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, async (transaction) => {
    const search = await lockSearch(transaction, searchId, clock.getTime());
    return operation(await authorizeMember(transaction, search, userId));
  });
}

export function assertCanManageSearch({ userId, search }: SearchAccess): void {
  if (!canManageSearch(userId, search)) {
    throw new ApiError('permission_denied', 'the caller is not the owner of the search');
  }
}

export function assertCanManageRecord(
  { userId, search }: SearchAccess,
  record: { id: string; createdBy: string | null },
): void {
  if (!canManageRecord(userId, search, record)) {
    throw new ApiError(
      'permission_denied',
      `the caller is neither the owner of the search nor the creator of record ${record.id}`,
    );
  }
}
