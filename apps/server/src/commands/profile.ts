import type { UserProfile } from '@property-visit-notes/domain';
import type { ProfileUpdate } from '@property-visit-notes/protocol';
import { eq } from 'drizzle-orm';

import { runTransaction } from '../database/Database';
import { memberships, users } from '../database/schema';
import type { UserContext } from './CommandContext';
import { lockUser, lockUserSearches, rejectDeletedUser } from './locks';
import { matchMember } from './searchAccess';

export async function getProfile({ database, userId }: UserContext): Promise<UserProfile> {
  const [user] = await database.select().from(users).where(eq(users.id, userId));
  return user ?? rejectDeletedUser(userId);
}

export function updateProfile(
  { database, clock, userId }: UserContext,
  update: ProfileUpdate,
): Promise<UserProfile> {
  return runTransaction(database, async (transaction) => {
    const user = await lockUser(transaction, userId);
    const { displayName = user.displayName, locale = user.locale } = update;
    await transaction.update(users).set({ displayName, locale }).where(eq(users.id, userId));

    // The other members receive the display name with the membership.
    if (displayName !== user.displayName) {
      for (const search of await lockUserSearches(transaction, userId, clock.getTime())) {
        await transaction
          .update(memberships)
          .set({ syncTimestamp: search.syncTimestamp })
          .where(matchMember(memberships, search.id, userId));
      }
    }
    return { ...user, displayName, locale };
  });
}
