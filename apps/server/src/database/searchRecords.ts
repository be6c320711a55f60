// Each query returns the records of one search that were written after `since`.
import type {
  Criterion,
  Member,
  Photo,
  Priority,
  Visit,
  VisitRatings,
} from '@property-visit-notes/domain';
import type { Tombstone } from '@property-visit-notes/protocol';
import { and, eq, getTableColumns, gt, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';

import type { Transaction } from './Database';
import {
  criteria,
  memberships,
  photos,
  priorities,
  ratings,
  tombstones,
  users,
  visits,
} from './schema';

export interface SearchScope {
  transaction: Transaction;
  searchId: string;
}

/** Larger than the record itself, and never sent to a phone. */
const INTERNAL_COLUMNS = ['fieldVersions', 'syncTimestamp'] as const;

function isChangedSince(
  table: { searchId: PgColumn; syncTimestamp: PgColumn },
  searchId: string,
  since: number,
): SQL | undefined {
  return and(eq(table.searchId, searchId), gt(table.syncTimestamp, since));
}

function hasActiveMembership(table: typeof priorities | typeof ratings): SQL | undefined {
  return and(
    eq(memberships.searchId, table.searchId),
    eq(memberships.userId, table.userId),
    memberships.isActive,
  );
}

export function selectMembers(
  { transaction, searchId }: SearchScope,
  since = 0,
): Promise<Member[]> {
  const { userId, role, joinedAt, isActive } = memberships;
  return transaction
    .select({ userId, displayName: users.displayName, role, joinedAt, isActive })
    .from(memberships)
    .innerJoin(users, eq(users.id, userId))
    .where(isChangedSince(memberships, searchId, since))
    .orderBy(role, joinedAt, userId);
}

export function selectCriteria(
  { transaction, searchId }: SearchScope,
  since = 0,
): Promise<Criterion[]> {
  return transaction
    .select(omit(getTableColumns(criteria), INTERNAL_COLUMNS))
    .from(criteria)
    .where(isChangedSince(criteria, searchId, since))
    .orderBy(criteria.order, criteria.id);
}

export function selectPriorities(
  { transaction, searchId }: SearchScope,
  since = 0,
): Promise<Priority[]> {
  const { criterionId, userId, weight, minimumStars, updatedAt } = priorities;
  return transaction
    .select({ criterionId, userId, weight, minimumStars, updatedAt })
    .from(priorities)
    .innerJoin(memberships, hasActiveMembership(priorities))
    .where(isChangedSince(priorities, searchId, since))
    .orderBy(criterionId, userId);
}

export function selectVisits({ transaction, searchId }: SearchScope, since = 0): Promise<Visit[]> {
  return transaction
    .select(omit(getTableColumns(visits), [...INTERNAL_COLUMNS, 'checklistVersions']))
    .from(visits)
    .where(isChangedSince(visits, searchId, since))
    .orderBy(visits.visitedAt, visits.id);
}

export function selectRatings(
  { transaction, searchId, visitId }: SearchScope & { visitId?: string },
  since = 0,
): Promise<VisitRatings[]> {
  const { userId, stars, updatedAt } = ratings;
  const visitFilter = visitId === undefined ? undefined : eq(ratings.visitId, visitId);
  return transaction
    .select({ visitId: ratings.visitId, userId, stars, updatedAt })
    .from(ratings)
    .innerJoin(memberships, hasActiveMembership(ratings))
    .where(and(isChangedSince(ratings, searchId, since), visitFilter))
    .orderBy(ratings.visitId, userId);
}

export function selectPhotos({ transaction, searchId }: SearchScope, since = 0): Promise<Photo[]> {
  return transaction
    .select(omit(getTableColumns(photos), INTERNAL_COLUMNS))
    .from(photos)
    .where(isChangedSince(photos, searchId, since))
    .orderBy(photos.takenAt, photos.id);
}

export function selectTombstones(
  { transaction, searchId }: SearchScope,
  since: number,
): Promise<Tombstone[]> {
  const { recordType, recordId } = tombstones;
  return transaction
    .select({ recordType, recordId })
    .from(tombstones)
    .where(isChangedSince(tombstones, searchId, since))
    .orderBy(recordType, recordId);
}
