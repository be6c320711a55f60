import { MAX_AREA_M2, MAX_PRICE, MEMBER_ROLES, SEARCH_GOALS } from '@property-visit-notes/domain';
import { tombstoneSchema } from '@property-visit-notes/protocol';
import {
  bigint,
  boolean,
  check,
  doublePrecision,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
} from 'drizzle-orm/pg-core';

import { users } from './accounts';
import { isNotBlank, isoTimestamp, isPositiveUpTo, mergeColumns, syncColumns } from './columns';

export const searchGoalEnum = pgEnum('search_goal', SEARCH_GOALS);
export const memberRoleEnum = pgEnum('member_role', MEMBER_ROLES);
/** `expired` is not stored: it is derived from `expiresAt`. */
export const invitationStateEnum = pgEnum('invitation_state', ['pending', 'used', 'revoked']);
export const recordTypeEnum = pgEnum('record_type', tombstoneSchema.shape.recordType.enum);

export const searches = pgTable(
  'searches',
  {
    id: text().primaryKey(),
    ownerId: text()
      .notNull()
      .references(() => users.id),
    title: text().notNull(),
    goal: searchGoalEnum().notNull(),
    city: text(),
    budget: doublePrecision(),
    targetArea: doublePrecision(),
    currency: text().notNull(),
    createdAt: isoTimestamp().notNull(),
    ...mergeColumns,
  },
  (table) => [
    index().on(table.ownerId),
    check('searches_title_is_not_blank', isNotBlank(table.title)),
    check('searches_budget_range', isPositiveUpTo(table.budget, MAX_PRICE)),
    check('searches_target_area_range', isPositiveUpTo(table.targetArea, MAX_AREA_M2)),
  ],
);

export const searchTombstones = pgTable('search_tombstones', { searchId: text().primaryKey() });

const searchChildColumns = {
  searchId: text()
    .notNull()
    .references(() => searches.id, { onDelete: 'cascade' }),
};

/** A record that a phone creates. Its `id` is unique within its search only. */
export const recordColumns = {
  ...searchChildColumns,
  id: text().notNull(),
  createdBy: text().references(() => users.id),
};

export const memberships = pgTable(
  'memberships',
  {
    ...searchChildColumns,
    userId: text()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: memberRoleEnum().notNull(),
    joinedAt: isoTimestamp().notNull(),
    isActive: boolean().notNull().default(true),
    ...syncColumns,
  },
  (table) => [primaryKey({ columns: [table.searchId, table.userId] }), index().on(table.userId)],
);

export const invitations = pgTable(
  'invitations',
  {
    id: text().primaryKey(),
    ...searchChildColumns,
    creationOrder: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    code: text().notNull().unique(),
    state: invitationStateEnum().notNull().default('pending'),
    expiresAt: isoTimestamp().notNull(),
    usedBy: text().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index().on(table.searchId), index().on(table.usedBy)],
);

export const tombstones = pgTable(
  'tombstones',
  {
    ...searchChildColumns,
    recordType: recordTypeEnum().notNull(),
    recordId: text().notNull(),
    ...syncColumns,
  },
  (table) => [
    primaryKey({ columns: [table.searchId, table.recordType, table.recordId] }),
    index().on(table.searchId, table.syncTimestamp),
  ],
);
