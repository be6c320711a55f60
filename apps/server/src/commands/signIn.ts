import { randomUUID } from 'node:crypto';

import {
  type Locale,
  MAX_ATTEMPTS_PER_SIGN_IN_CODE,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@property-visit-notes/domain';
import type { Session } from '@property-visit-notes/protocol';
import { and, eq, gt, lt, not, sql } from 'drizzle-orm';

import { ApiError } from '../ApiError';
import {
  acquireAdvisoryLock,
  getOnlyRow,
  runTransaction,
  type Transaction,
} from '../database/Database';
import { signInCodes, users } from '../database/schema';
import { renderSignInEmail } from '../templates/signInEmail';
import { MS_PER_DAY, MS_PER_HOUR, MS_PER_MINUTE, toIsoString } from '../time';
import type { CommandContext } from './CommandContext';
import { areSecretsEqual, computeHmac, generateCode } from './credentials';
import { assertBelowRateLimits, type RateLimit } from './rateLimits';
import { createSession } from './sessions';

const CODE_ALPHABET = '0123456789';
const HOURLY_CODE_LIMIT: RateLimit = { maxCount: 5, windowMs: MS_PER_HOUR };
export const DAILY_CODE_LIMIT: RateLimit = { maxCount: 20, windowMs: MS_PER_DAY };

interface CodeHmacs {
  emailHmac: string;
  codeHmac: string;
}

function computeCodeHmacs(signingSecret: string, email: string, code: string): CodeHmacs {
  return {
    emailHmac: computeHmac(signingSecret, 'email', [email]),
    codeHmac: computeHmac(signingSecret, 'sign-in-code', [email, code]),
  };
}

/** Never reads `users`, so the response cannot reveal whether the email has an account. */
export async function sendSignInCode(
  { database, clock, mailer, signingSecret }: CommandContext,
  email: string,
  locale: Locale,
): Promise<void> {
  const id = randomUUID();
  const code = generateCode(CODE_ALPHABET, SIGN_IN_CODE_LENGTH);
  const { emailHmac, codeHmac } = computeCodeHmacs(signingSecret, email, code);

  await runTransaction(database, async (transaction) => {
    await acquireAdvisoryLock(transaction, emailHmac);
    const nowMs = clock.getTime();
    const sentCodes = await transaction
      .select()
      .from(signInCodes)
      .where(eq(signInCodes.emailHmac, emailHmac));
    assertBelowRateLimits(sentCodes, [HOURLY_CODE_LIMIT, DAILY_CODE_LIMIT], nowMs);
    await transaction
      .insert(signInCodes)
      .values({ id, emailHmac, codeHmac, locale, createdAt: toIsoString(nowMs) });
  });

  try {
    await mailer.sendEmail({
      to: email,
      ...renderSignInEmail(locale, code, SIGN_IN_CODE_LIFETIME_MINUTES),
    });
  } catch (error) {
    // An SMTP outage must not use up the email's limits. A code with attempts still counts, so
    // that an outage does not allow unlimited guesses either.
    await database
      .delete(signInCodes)
      .where(and(eq(signInCodes.id, id), eq(signInCodes.attemptCount, 0)));
    throw new ApiError('service_unavailable', 'the email could not be sent', { cause: error });
  }
}

/**
 * Returns the locale in which the matching code was requested, or null. Emails can arrive out of
 * order, so each unexpired code of the address is accepted, and an attempt counts against them all.
 */
async function consumeCode(
  transaction: Transaction,
  { emailHmac, codeHmac }: CodeHmacs,
  nowMs: number,
): Promise<Locale | null> {
  await acquireAdvisoryLock(transaction, emailHmac);
  const validCodes = await transaction
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.emailHmac, emailHmac),
        not(signInCodes.isConsumed),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_SIGN_IN_CODE),
        gt(
          signInCodes.createdAt,
          toIsoString(nowMs - SIGN_IN_CODE_LIFETIME_MINUTES * MS_PER_MINUTE),
        ),
      ),
    )
    .returning();
  const matchingCode = validCodes.find((row) => areSecretsEqual(row.codeHmac, codeHmac));
  if (!matchingCode) return null;

  await transaction
    .update(signInCodes)
    .set({ isConsumed: true })
    .where(eq(signInCodes.emailHmac, emailHmac));
  return matchingCode.locale;
}

/** Creates the account at the first sign-in of an email. */
export async function signIn(
  { database, clock, signingSecret }: CommandContext,
  email: string,
  code: string,
): Promise<Session> {
  // A failure is thrown after the transaction, so that the attempt count commits.
  const session = await runTransaction(database, async (transaction) => {
    const nowMs = clock.getTime();
    const hmacs = computeCodeHmacs(signingSecret, email, code);
    const locale = await consumeCode(transaction, hmacs, nowMs);
    if (!locale) return null;

    const user = await transaction
      .insert(users)
      .values({ id: randomUUID(), email, locale, createdAt: toIsoString(nowMs) })
      .onConflictDoUpdate({ target: users.email, set: { email } })
      .returning()
      .then(getOnlyRow);
    return createSession(transaction, user, nowMs);
  });

  if (!session) throw new ApiError('sign_in_failed', 'code is incorrect, expired or already used');
  return session;
}
