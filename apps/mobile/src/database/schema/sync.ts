import type { ErrorCode } from '@property-visit-notes/protocol';
import { integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import type { PendingRecordType } from '../localRecords';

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
    /** Empty for a creation or a deletion. */
    field: text().notNull().default(''),
    value: text({ mode: 'json' }),
    baseValue: text(),
    updatedAt: integer().notNull().default(0),
    rejectionCode: text().$type<ErrorCode>(),
  },
  (table) => [
    uniqueIndex('pendingChangesByField').on(
      table.searchId,
      table.recordType,
      table.recordId,
      table.operation,
      table.field,
    ),
  ],
);
export type PendingChange = typeof pendingChanges.$inferSelect;
