import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';

import { ApiError } from '../ApiError';
import { runTransaction, type Transaction } from '../database/Database';
import { failedRedemptions, invitations } from '../database/schema';
import { MS_PER_HOUR, toIsoString } from '../time';
import type { UserContext } from './CommandContext';
import { getInvitationState, type StoredInvitation } from './invitations';
import { lockSearch, lockUser } from './locks';
import { activateMember } from './members';
import { assertBelowRateLimits, type RateLimit } from './rateLimits';
import { isActiveMember } from './searchAccess';

export const FAILED_REDEMPTION_LIMIT: RateLimit = { maxCount: 10, windowMs: MS_PER_HOUR };

function rejectUnknownCode(): never {
  throw new ApiError('invitation_not_found', 'no invitation has this code');
}

async function requireInvitation(
  transaction: Transaction,
  code: string,
): Promise<StoredInvitation> {
  const [invitation] = await transaction
    .select()
    .from(invitations)
    .where(eq(invitations.code, code));
  return invitation ?? rejectUnknownCode();
}

/** Returns the id of the search. An active member enters it without consuming the invitation. */
async function joinSearch(
  transaction: Transaction,
  { userId, clock }: UserContext,
  code: string,
): Promise<string> {
  const { searchId } = await requireInvitation(transaction, code);
  if (await isActiveMember(transaction, searchId, userId)) return searchId;

  const search = (await lockSearch(transaction, searchId, clock.getTime())) ?? rejectUnknownCode();
  // Read again under the lock: a concurrent request may have used or revoked the invitation.
  const state = getInvitationState(await requireInvitation(transaction, code), clock.getTime());
  if (state !== 'pending') throw new ApiError(`invitation_${state}`, `the invitation is ${state}`);

  await activateMember(transaction, search, userId);
  await transaction
    .update(invitations)
    .set({ state: 'used', usedBy: userId })
    .where(eq(invitations.code, code));
  return searchId;
}

export async function redeemInvitation(
  context: UserContext,
  code: string,
): Promise<{ searchId: string }> {
  const { database, clock, userId } = context;

  // A refusal rolls back to a savepoint and is returned, not thrown, so that its count commits.
  const result = await runTransaction(database, async (transaction) => {
    await lockUser(transaction, userId);
    const failures = await transaction
      .select()
      .from(failedRedemptions)
      .where(eq(failedRedemptions.userId, userId));
    assertBelowRateLimits(failures, [FAILED_REDEMPTION_LIMIT], clock.getTime());

    try {
      return await transaction.transaction((savepoint) => joinSearch(savepoint, context, code));
    } catch (error) {
      if (!(error instanceof ApiError) || error.code === 'limit_exceeded') throw error;
      await transaction
        .insert(failedRedemptions)
        .values({ id: randomUUID(), userId, createdAt: toIsoString(clock.getTime()) });
      return error;
    }
  });

  if (result instanceof ApiError) throw result;
  return { searchId: result };
}
