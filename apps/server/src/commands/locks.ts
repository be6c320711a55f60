// Lock order, which rules out deadlocks: the caller's user row, then search rows by ascending id.
import type { UserProfile } from '@property-visit-notes/domain';
import { eq, sql } from 'drizzle-orm';

import { ApiError } from '../ApiError';
import type { Transaction } from '../database/Database';
import { memberships, searches, users } from '../database/schema';

export type SearchRow = typeof searches.$inferSelect;

export function rejectDeletedUser(userId: string): never {
  throw new ApiError('unauthorized', `user ${userId} is deleted`);
}

/**
 * Serializes the commands that add to or iterate over the user's memberships. `no key update` does
 * not block the foreign key checks of a write that already holds a search lock.
 */
export async function lockUser(transaction: Transaction, userId: string): Promise<UserProfile> {
  const [user] = await transaction
    .select()
    .from(users)
    .where(eq(users.id, userId))
    .for('no key update');
  return user ?? rejectDeletedUser(userId);
}

/**
 * Locks the search row and advances its `syncTimestamp`. Assigned under the lock, the timestamps of
 * a search increase in commit order, so a pull never skips a write that commits later.
 */
export async function lockSearch(
  transaction: Transaction,
  searchId: string,
  nowMs: number,
): Promise<SearchRow | undefined> {
  const [search] = await transaction
    .update(searches)
    .set({ syncTimestamp: sql`greatest(${nowMs}, ${searches.syncTimestamp} + 1)` })
    .where(eq(searches.id, searchId))
    .returning();
  return search;
}

/** Locks each search of which the user is or was a member. The caller holds the user lock. */
export async function lockUserSearches(
  transaction: Transaction,
  userId: string,
  nowMs: number,
): Promise<SearchRow[]> {
  const userMemberships = await transaction
    .select({ searchId: memberships.searchId })
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.searchId);

  const lockedSearches: SearchRow[] = [];
  for (const { searchId } of userMemberships) {
    const search = await lockSearch(transaction, searchId, nowMs);
    if (search) lockedSearches.push(search);
  }
  return lockedSearches;
}
