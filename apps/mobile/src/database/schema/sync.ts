import type { ErrorCode } from '@property-visit-notes/protocol';
import { sql } from 'drizzle-orm';
import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { PendingRecordType, UnsentText } from '../localRecords';
import { searches } from './notebook';

/** The push queue. It has no foreign key: a deletion's entry outlives its record. */
export const pendingChanges = sqliteTable(
  'pendingChanges',
  {
    /** AUTOINCREMENT never reuses a value, so it is the phone's change counter. */
    sequence: integer().primaryKey({ autoIncrement: true }),
    searchId: text().notNull(),
    operation: text().$type<'create' | 'update' | 'delete'>().notNull(),
    recordType: text().$type<PendingRecordType>().notNull(),
    /** The criterion's id for a priority; the visit's id for ratings and a checklist. */
    recordId: text().notNull(),
    /** The visit that the record is or belongs to. */
    visitId: text(),
    /** An update's field, or the text field whose edit a conflict's dismissal waits for. */
    field: text().notNull().default(''),
    value: text({ mode: 'json' }),
    baseValue: text(),
    updatedAt: integer().notNull().default(0),
    rejectionCode: text().$type<ErrorCode>(),
  },
  (table) => [
    uniqueIndex('pendingChangesByField').on(
      table.searchId,
      table.operation,
      table.recordId,
      table.recordType,
      table.field,
    ),
    index('pendingChangesByVisit').on(table.searchId, table.visitId),
    index('rejectedChanges')
      .on(table.rejectionCode)
      .where(sql`rejectionCode is not null`),
  ],
);
export type PendingChange = typeof pendingChanges.$inferSelect;

/** The `syncTimestamp` of each search's last pull. A search without a row is pulled from 0. */
export const pullCursors = sqliteTable('pullCursors', {
  searchId: text()
    .primaryKey()
    .references(() => searches.id, { onDelete: 'cascade' }),
  since: integer().notNull(),
});

/** What a sync removed from this phone, kept until the user dismisses it. */
export const notices = sqliteTable('notices', {
  id: integer().primaryKey({ autoIncrement: true }),
  kind: text().$type<'searchRemoved' | 'visitRemoved'>().notNull(),
  searchId: text().notNull(),
  searchTitle: text().notNull(),
  /** For `visitRemoved`: the `visitId` of the draft that keeps the unsent work. */
  draftId: text(),
  /** Null for `searchRemoved`. */
  addressLabel: text(),
  /** Empty for `visitRemoved`, as `unsentPhotoCount` is 0. */
  unsentTexts: text({ mode: 'json' }).$type<UnsentText[]>().notNull(),
  unsentPhotoCount: integer().notNull(),
});
export type Notice = typeof notices.$inferSelect;
