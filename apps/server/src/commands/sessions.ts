import { randomUUID } from 'node:crypto';

import type { UserProfile } from '@property-visit-notes/domain';
import type { Session } from '@property-visit-notes/protocol';
import { and, eq, gt, lte, ne } from 'drizzle-orm';

import { ApiError } from '../ApiError';
import { getOnlyRow, runTransaction, type Transaction } from '../database/Database';
import { sessions, tokenPairs, users } from '../database/schema';
import { MS_PER_DAY, MS_PER_HOUR, toIsoString } from '../time';
import type { CommandContext, SessionContext } from './CommandContext';
import { generateToken, hashToken } from './credentials';

const SESSION_TOKEN_LIFETIME_MS = MS_PER_HOUR;
/** A session ends after this long without a refresh. */
const SESSION_IDLE_TIMEOUT_MS = 180 * MS_PER_DAY;

async function issueTokenPair(
  transaction: Transaction,
  sessionId: string,
  generation: number,
  nowMs: number,
): Promise<Omit<Session, 'user'>> {
  const sessionToken = generateToken();
  const refreshToken = generateToken();
  await transaction.insert(tokenPairs).values({
    sessionId,
    generation,
    sessionTokenHash: hashToken(sessionToken),
    refreshTokenHash: hashToken(refreshToken),
    sessionTokenExpiresAt: toIsoString(nowMs + SESSION_TOKEN_LIFETIME_MS),
  });
  return { sessionToken, refreshToken };
}

export async function createSession(
  transaction: Transaction,
  user: UserProfile,
  nowMs: number,
): Promise<Session> {
  const id = randomUUID();
  const expiresAt = toIsoString(nowMs + SESSION_IDLE_TIMEOUT_MS);
  await transaction.insert(sessions).values({ id, userId: user.id, expiresAt });
  return { ...(await issueTokenPair(transaction, id, 0, nowMs)), user };
}

function rejectRefreshToken(): never {
  throw new ApiError('unauthorized', 'refreshToken is unknown or expired');
}

/**
 * Issues a successor to `refreshToken`, which stays valid until a successor is itself refreshed: a
 * phone that never received the response can repeat the request.
 */
export function refreshSession(
  { database, clock }: CommandContext,
  refreshToken: string,
): Promise<Session> {
  const refreshTokenHash = hashToken(refreshToken);
  return runTransaction(database, async (transaction) => {
    const nowMs = clock.getTime();
    const [pair] = await transaction
      .select()
      .from(tokenPairs)
      .where(eq(tokenPairs.refreshTokenHash, refreshTokenHash));
    if (!pair) rejectRefreshToken();

    const [session] = await transaction
      .update(sessions)
      .set({ expiresAt: toIsoString(nowMs + SESSION_IDLE_TIMEOUT_MS) })
      .where(and(eq(sessions.id, pair.sessionId), gt(sessions.expiresAt, toIsoString(nowMs))))
      .returning();
    if (!session) rejectRefreshToken();

    await transaction
      .delete(tokenPairs)
      .where(
        and(
          eq(tokenPairs.sessionId, session.id),
          lte(tokenPairs.generation, pair.generation),
          ne(tokenPairs.refreshTokenHash, refreshTokenHash),
        ),
      );
    const user = await transaction
      .select()
      .from(users)
      .where(eq(users.id, session.userId))
      .then(getOnlyRow);
    return { ...(await issueTokenPair(transaction, session.id, pair.generation + 1, nowMs)), user };
  });
}

export async function deleteSession({ database, sessionId }: SessionContext): Promise<void> {
  await database.delete(sessions).where(eq(sessions.id, sessionId));
}
