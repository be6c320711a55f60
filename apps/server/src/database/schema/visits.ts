import {
  type Checklist,
  ENERGY_CLASSES,
  LISTING_TYPES,
  MAX_AREA_M2,
  MAX_BEDROOMS,
  MAX_FLOOR,
  MAX_PRICE,
  MAX_ROOMS,
  MIN_FLOOR,
  MIN_ROOMS,
  type RatingsByCriterionId,
  type TextConflict,
  VISIT_STATUSES,
} from '@property-visit-notes/domain';
import type { FieldVersions } from '@property-visit-notes/protocol';
import {
  boolean,
  check,
  doublePrecision,
  foreignKey,
  index,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
} from 'drizzle-orm/pg-core';

import { isInRange, isNotBlank, isoTimestamp, isPositiveUpTo, mergeColumns } from './columns';
import { memberships, recordColumns } from './searches';

export const listingTypeEnum = pgEnum('listing_type', LISTING_TYPES);
export const visitStatusEnum = pgEnum('visit_status', VISIT_STATUSES);
export const energyClassEnum = pgEnum('energy_class', ENERGY_CLASSES);

export const visits = pgTable(
  'visits',
  {
    ...recordColumns,
    addressLabel: text().notNull(),
    listingType: listingTypeEnum().notNull(),
    price: doublePrecision().notNull(),
    areaM2: doublePrecision('area_m2').notNull(),
    floor: smallint().notNull(),
    rooms: smallint().notNull(),
    bedrooms: smallint(),
    visitedAt: isoTimestamp().notNull(),
    contactName: text(),
    contactPhone: text(),
    pros: text().notNull(),
    cons: text().notNull(),
    notes: text().notNull(),
    /** Not a foreign key: a phone sends a visit before its photos. */
    coverPhotoId: text(),
    status: visitStatusEnum().notNull(),
    listingUrl: text(),
    energyClass: energyClassEnum(),
    monthlyCharges: doublePrecision(),
    areChargesIncluded: boolean().notNull(),
    annualPropertyTax: doublePrecision(),
    renovationCost: doublePrecision(),
    checklist: jsonb().$type<Checklist>().notNull().default({}),
    checklistVersions: jsonb().$type<FieldVersions>().notNull().default({}),
    textConflicts: jsonb().$type<TextConflict[]>().notNull().default([]),
    ...mergeColumns,
  },
  (table) => [
    primaryKey({ columns: [table.searchId, table.id] }),
    index().on(table.searchId, table.syncTimestamp),
    index().on(table.createdBy),
    check('visits_address_label_is_not_blank', isNotBlank(table.addressLabel)),
    check('visits_price_range', isPositiveUpTo(table.price, MAX_PRICE)),
    check('visits_area_range', isPositiveUpTo(table.areaM2, MAX_AREA_M2)),
    check('visits_floor_range', isInRange(table.floor, MIN_FLOOR, MAX_FLOOR)),
    check('visits_rooms_range', isInRange(table.rooms, MIN_ROOMS, MAX_ROOMS)),
    check('visits_bedrooms_range', isInRange(table.bedrooms, 0, MAX_BEDROOMS)),
  ],
);

/** One row per visit and member. */
export const ratings = pgTable(
  'ratings',
  {
    searchId: text().notNull(),
    visitId: text().notNull(),
    userId: text().notNull(),
    stars: jsonb().$type<RatingsByCriterionId>().notNull(),
    ...mergeColumns,
  },
  (table) => [
    primaryKey({ columns: [table.searchId, table.visitId, table.userId] }),
    index().on(table.searchId, table.syncTimestamp),
    foreignKey({
      name: 'ratings_visit_fk',
      columns: [table.searchId, table.visitId],
      foreignColumns: [visits.searchId, visits.id],
    }).onDelete('cascade'),
    foreignKey({
      name: 'ratings_membership_fk',
      columns: [table.searchId, table.userId],
      foreignColumns: [memberships.searchId, memberships.userId],
    }).onDelete('cascade'),
  ],
);
