import type { RatingsByCriterionId, VisitRatings } from '@property-visit-notes/domain';
import {
  type FieldChanges,
  mergeChanges,
  type VersionedFields,
  type VisitParams,
} from '@property-visit-notes/protocol';
import { and, eq, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { criteria, ratings, visits } from '../database/schema';
import { selectRatings } from '../database/searchRecords';
import type { SessionContext, UserContext } from './CommandContext';
import { matchRecord, rejectMissingRecord, requireRecord } from './records';
import { matchMember, readSearch, type SearchAccess, writeSearch } from './searchAccess';

export function listRatings(
  context: UserContext,
  { searchId, visitId }: VisitParams,
): Promise<VisitRatings[]> {
  return readSearch(context, searchId, async (access) => {
    await requireRecord(access, 'visit', visitId);
    return selectRatings({ ...access, visitId });
  });
}

interface StoredRatings extends VersionedFields<RatingsByCriterionId> {
  /** The criteria that the search has now. */
  criterionIds: string[];
}

/** Checks the visit and reads the caller's ratings and the criteria, in one query. */
async function selectStoredRatings(access: SearchAccess, visitId: string): Promise<StoredRatings> {
  const { transaction, searchId, userId } = access;
  const criterionIds = transaction
    .select({ id: criteria.id })
    .from(criteria)
    .where(eq(criteria.searchId, searchId));
  const [row] = await transaction
    .select({
      stars: ratings.stars,
      fieldVersions: ratings.fieldVersions,
      criterionIds: sql<string[]>`array${criterionIds}`,
    })
    .from(visits)
    .leftJoin(ratings, and(matchMember(ratings, searchId, userId), eq(ratings.visitId, visitId)))
    .where(matchRecord(visits, searchId, visitId));
  if (!row) return rejectMissingRecord(access, 'visit', visitId);

  return {
    fields: row.stars ?? {},
    fieldVersions: row.fieldVersions ?? {},
    criterionIds: row.criterionIds,
  };
}

/** Upserts the caller's own ratings. The fields of `changes` are criterion ids. */
export function updateRatings(
  context: SessionContext,
  { searchId, visitId }: VisitParams,
  changes: FieldChanges,
): Promise<VisitRatings> {
  return writeSearch(context, searchId, async (access) => {
    const { transaction, userId, syncTimestamp } = access;
    const stored = await selectStoredRatings(access, visitId);
    // A rating of a deleted criterion must not block the valid ratings sent with it.
    const validChanges = pick(changes, stored.criterionIds);
    const { fields, fieldVersions, updatedAt } = mergeChanges(stored, validChanges, {
      ...context,
      syncTimestamp,
    });

    const columns = { stars: fields, fieldVersions, updatedAt, syncTimestamp };
    await transaction
      .insert(ratings)
      .values({ ...columns, searchId, visitId, userId })
      .onConflictDoUpdate({
        target: [ratings.searchId, ratings.visitId, ratings.userId],
        set: columns,
      });
    return { visitId, userId, stars: fields, updatedAt };
  });
}
