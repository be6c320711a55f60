import { MAX_PHOTO_EDGE_PX } from '@property-visit-notes/domain';
import { check, foreignKey, index, pgTable, primaryKey, smallint, text } from 'drizzle-orm/pg-core';

import { isInRange, isoTimestamp, mergeColumns } from './columns';
import { recordColumns } from './searches';
import { visits } from './visits';

export const photos = pgTable(
  'photos',
  {
    ...recordColumns,
    visitId: text().notNull(),
    remoteKey: text(),
    width: smallint().notNull(),
    height: smallint().notNull(),
    takenAt: isoTimestamp().notNull(),
    ...mergeColumns,
  },
  (table) => [
    primaryKey({ columns: [table.searchId, table.id] }),
    index().on(table.searchId, table.syncTimestamp),
    index().on(table.searchId, table.visitId),
    index().on(table.createdBy),
    foreignKey({
      name: 'photos_visit_fk',
      columns: [table.searchId, table.visitId],
      foreignColumns: [visits.searchId, visits.id],
    }).onDelete('cascade'),
    check('photos_width_range', isInRange(table.width, 1, MAX_PHOTO_EDGE_PX)),
    check('photos_height_range', isInRange(table.height, 1, MAX_PHOTO_EDGE_PX)),
  ],
);
