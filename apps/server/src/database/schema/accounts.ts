import { LOCALES } from '@property-visit-notes/domain';
import { boolean, index, integer, pgEnum, pgTable, text } from 'drizzle-orm/pg-core';

import { isoTimestamp } from './columns';

export const localeEnum = pgEnum('locale', LOCALES);

export const users = pgTable('users', {
  id: text().primaryKey(),
  email: text().notNull().unique(),
  displayName: text().notNull().default(''),
  locale: localeEnum().notNull(),
  createdAt: isoTimestamp().notNull(),
});

/** Rows outlive their code, since they count towards the limits per email. */
export const signInCodes = pgTable(
  'sign_in_codes',
  {
    id: text().primaryKey(),
    emailHmac: text().notNull(),
    codeHmac: text().notNull(),
    locale: localeEnum().notNull(),
    attemptCount: integer().notNull().default(0),
    isConsumed: boolean().notNull().default(false),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.emailHmac)],
);

/** One sign-in on one phone. */
export const sessions = pgTable(
  'sessions',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    expiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const tokenPairs = pgTable(
  'token_pairs',
  {
    sessionTokenHash: text().primaryKey(),
    refreshTokenHash: text().notNull().unique('token_pairs_refresh_token_hash_unique'),
    sessionId: text()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    /** 0 at sign-in; a refresh issues a pair of the next generation. */
    generation: integer().notNull(),
    sessionTokenExpiresAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

export const failedRedemptions = pgTable(
  'failed_redemptions',
  {
    id: text().primaryKey(),
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: isoTimestamp().notNull(),
  },
  (table) => [index().on(table.userId)],
);
