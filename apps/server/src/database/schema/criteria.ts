import { MAX_STARS, MAX_WEIGHT } from '@property-visit-notes/domain';
import {
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';

import { isInRange, isNotBlank, mergeColumns } from './columns';
import { memberships, recordColumns } from './searches';

export const criteria = pgTable(
  'criteria',
  { ...recordColumns, name: text().notNull(), order: integer().notNull(), ...mergeColumns },
  (table) => [
    primaryKey({ columns: [table.searchId, table.id] }),
    index().on(table.createdBy),
    check('criteria_name_is_not_blank', isNotBlank(table.name)),
  ],
);

export const priorities = pgTable(
  'priorities',
  {
    searchId: text().notNull(),
    criterionId: text().notNull(),
    userId: text().notNull(),
    weight: smallint().notNull(),
    minimumStars: smallint(),
    ...mergeColumns,
  },
  (table) => [
    primaryKey({ columns: [table.searchId, table.criterionId, table.userId] }),
    foreignKey({
      name: 'priorities_criterion_fk',
      columns: [table.searchId, table.criterionId],
      foreignColumns: [criteria.searchId, criteria.id],
    }).onDelete('cascade'),
    foreignKey({
      name: 'priorities_membership_fk',
      columns: [table.searchId, table.userId],
      foreignColumns: [memberships.searchId, memberships.userId],
    }).onDelete('cascade'),
    check('priorities_weight_range', isInRange(table.weight, 0, MAX_WEIGHT)),
    check('priorities_minimum_stars_range', isInRange(table.minimumStars, 1, MAX_STARS)),
  ],
);
