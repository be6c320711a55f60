import {
  type Checklist,
  type EnergyClass,
  type ListingType,
  type MemberRole,
  type PhotoUploadState,
  type RatingsByCriterionId,
  type SearchGoal,
  type TextConflict,
  type VisitFormValues,
  type VisitStatus,
} from '@property-visit-notes/domain';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ImportedPhoto, SearchPreferences, VisitDraft } from '../localRecords';

export const searches = sqliteTable('searches', {
  id: text().primaryKey(),
  ownerId: text().notNull(),
  title: text().notNull(),
  goal: text().$type<SearchGoal>().notNull(),
  city: text(),
  budget: real(),
  targetArea: real(),
  currency: text().notNull(),
  createdAt: text().notNull(),
  updatedAt: integer().notNull(),
});

// Other members choose record ids, so an id is only assumed to be unique within its search.
const searchReference = {
  searchId: text()
    .notNull()
    .references(() => searches.id, { onDelete: 'cascade' }),
};

export const members = sqliteTable(
  'members',
  {
    ...searchReference,
    userId: text().notNull(),
    displayName: text().notNull(),
    role: text().$type<MemberRole>().notNull(),
    joinedAt: text().notNull(),
    isActive: integer({ mode: 'boolean' }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.searchId, table.userId] })],
);

export const criteria = sqliteTable(
  'criteria',
  {
    ...searchReference,
    id: text().notNull(),
    name: text().notNull(),
    order: integer().notNull(),
    createdBy: text(),
    updatedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.searchId, table.id] })],
);

export const priorities = sqliteTable(
  'priorities',
  {
    ...searchReference,
    criterionId: text().notNull(),
    userId: text().notNull(),
    weight: integer().notNull(),
    minimumStars: integer(),
    updatedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.searchId, table.criterionId, table.userId] })],
);

export const visits = sqliteTable(
  'visits',
  {
    ...searchReference,
    id: text().notNull(),
    createdBy: text(),
    addressLabel: text().notNull(),
    listingType: text().$type<ListingType>().notNull(),
    price: real().notNull(),
    areaM2: real().notNull(),
    floor: integer().notNull(),
    rooms: integer().notNull(),
    bedrooms: integer(),
    visitedAt: text().notNull(),
    contactName: text(),
    contactPhone: text(),
    pros: text().notNull(),
    cons: text().notNull(),
    notes: text().notNull(),
    coverPhotoId: text(),
    status: text().$type<VisitStatus>().notNull(),
    listingUrl: text(),
    energyClass: text().$type<EnergyClass>(),
    monthlyCharges: real(),
    areChargesIncluded: integer({ mode: 'boolean' }).notNull(),
    annualPropertyTax: real(),
    renovationCost: real(),
    checklist: text({ mode: 'json' }).$type<Checklist>().notNull(),
    textConflicts: text({ mode: 'json' }).$type<TextConflict[]>().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.searchId, table.id] })],
);

export const ratings = sqliteTable(
  'ratings',
  {
    ...searchReference,
    visitId: text().notNull(),
    userId: text().notNull(),
    stars: text({ mode: 'json' }).$type<RatingsByCriterionId>().notNull(),
    updatedAt: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.searchId, table.visitId, table.userId] })],
);

export const photos = sqliteTable(
  'photos',
  {
    ...searchReference,
    id: text().notNull(),
    visitId: text().notNull(),
    createdBy: text(),
    remoteKey: text(),
    width: integer().notNull(),
    height: integer().notNull(),
    takenAt: text().notNull(),
    updatedAt: integer().notNull(),
    localUri: text(),
    thumbnailUri: text(),
    uploadState: text().$type<PhotoUploadState>().notNull(),
    failedUploadCount: integer().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.searchId, table.id] }),
    index('photosByVisit').on(table.searchId, table.visitId),
    index('photosByTransferState').on(table.uploadState, table.localUri, table.thumbnailUri),
  ],
);

export const drafts = sqliteTable(
  'drafts',
  {
    ...searchReference,
    visitId: text().notNull(),
    isNewVisit: integer({ mode: 'boolean' }).notNull(),
    recoveredFrom: text({ mode: 'json' }).$type<VisitDraft['recoveredFrom']>(),
    values: text({ mode: 'json' }).$type<VisitFormValues>().notNull(),
    baseValues: text({ mode: 'json' }).$type<VisitFormValues>().notNull(),
    listingValues: text({ mode: 'json' }).$type<Partial<VisitFormValues>>().notNull(),
    changedStars: text({ mode: 'json' }).$type<RatingsByCriterionId>().notNull(),
    addedPhotos: text({ mode: 'json' }).$type<ImportedPhoto[]>().notNull(),
    removedPhotoIds: text({ mode: 'json' }).$type<string[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.searchId, table.visitId] })],
);

export const searchPreferences = sqliteTable(
  'searchPreferences',
  {
    ...searchReference,
    preferences: text({ mode: 'json' }).$type<SearchPreferences>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.searchId] })],
);
