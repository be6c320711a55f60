import { canLeaveSearch, MAX_MEMBERS_PER_SEARCH, type Member } from '@property-visit-notes/domain';
import type { MemberParams } from '@property-visit-notes/protocol';
import { and, eq } from 'drizzle-orm';

import { ApiError } from '../ApiError';
import type { Transaction } from '../database/Database';
import { memberships, priorities, ratings } from '../database/schema';
import { selectMembers } from '../database/searchRecords';
import { toIsoString } from '../time';
import type { UserContext } from './CommandContext';
import { assertWithinLimit } from './limits';
import type { SearchRow } from './locks';
import { assertCanManageSearch, matchMember, readSearch, writeSearch } from './searchAccess';

export function listMembers(context: UserContext, searchId: string): Promise<Member[]> {
  return readSearch(context, searchId, selectMembers);
}

/** Adds a member, or reactivates a former one. The caller holds the search lock. */
export async function activateMember(
  transaction: Transaction,
  { id: searchId, syncTimestamp }: SearchRow,
  userId: string,
): Promise<void> {
  const memberCount = await transaction.$count(
    memberships,
    and(eq(memberships.searchId, searchId), memberships.isActive),
  );
  assertWithinLimit(memberCount + 1, MAX_MEMBERS_PER_SEARCH, 'members per search');

  await transaction
    .insert(memberships)
    .values({
      searchId,
      userId,
      role: 'member',
      joinedAt: toIsoString(syncTimestamp),
      syncTimestamp,
    })
    .onConflictDoUpdate({
      target: [memberships.searchId, memberships.userId],
      set: { isActive: true, syncTimestamp },
    });

  // Pulls omitted these rows while the member was inactive, so they must count as changed.
  for (const table of [priorities, ratings]) {
    await transaction
      .update(table)
      .set({ syncTimestamp })
      .where(matchMember(table, searchId, userId));
  }
}

/** With the caller's own `userId`, leaves the search. */
export function revokeMember(
  context: UserContext,
  { searchId, userId }: MemberParams,
): Promise<void> {
  return writeSearch(context, searchId, async (access) => {
    if (userId !== context.userId) assertCanManageSearch(access);
    if (!canLeaveSearch(userId, access.search)) {
      throw new ApiError('permission_denied', 'the owner cannot leave the search');
    }

    const [membership] = await access.transaction
      .update(memberships)
      .set({ isActive: false, syncTimestamp: access.syncTimestamp })
      .where(matchMember(memberships, searchId, userId))
      .returning();
    if (!membership) throw new ApiError('not_found', `the search has no member ${userId}`);
  });
}
