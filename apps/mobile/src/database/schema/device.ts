import type { Locale, UserProfile } from '@property-visit-notes/domain';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Appearance, PhotoTarget } from '../localRecords';

/** Holds exactly one row. */
export const deviceState = sqliteTable('deviceState', {
  /** Owns the searches in local mode. Sign-in replaces it with the account's id in every record. */
  localUserId: text().primaryKey(),
  account: text({ mode: 'json' }).$type<UserProfile>(),
  hasChosenLocalMode: integer({ mode: 'boolean' }).notNull().default(false),
  /** Null follows the phone's language. */
  locale: text().$type<Locale>(),
  appearance: text().$type<Appearance>().notNull().default('system'),
  serverClockOffsetMs: integer().notNull().default(0),
  lastSyncedAt: integer(),
  /** Set while photos are picked and imported, because Android may destroy the app meanwhile. */
  pendingPhotoTarget: text({ mode: 'json' }).$type<PhotoTarget>(),
});
export type DeviceState = typeof deviceState.$inferSelect;
