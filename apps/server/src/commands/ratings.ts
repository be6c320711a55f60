import type { VisitRatings } from '@property-visit-notes/domain';
import { type FieldChanges, mergeChanges, type VisitParams } from '@property-visit-notes/protocol';
import { and, eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { criteria, ratings } from '../database/schema';
import { selectRatings } from '../database/searchRecords';
import type { SessionContext, UserContext } from './CommandContext';
import { requireRecord } from './records';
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

/** A rating of a deleted criterion must not block the valid ratings sent with it. */
async function omitMissingCriteria(
  { transaction, searchId }: SearchAccess,
  changes: FieldChanges,
): Promise<FieldChanges> {
  const searchCriteria = await transaction
    .select({ id: criteria.id })
    .from(criteria)
    .where(eq(criteria.searchId, searchId));
  const criterionIds = searchCriteria.map(({ id }) => id);
  return pick(changes, criterionIds);
}

/** Upserts the caller's own ratings. The fields of `changes` are criterion ids. */
export function updateRatings(
  context: SessionContext,
  { searchId, visitId }: VisitParams,
  changes: FieldChanges,
): Promise<VisitRatings> {
  return writeSearch(context, searchId, async (access) => {
    const { transaction, userId, syncTimestamp } = access;
    await requireRecord(access, 'visit', visitId);

    const [stored = { fields: {}, fieldVersions: {} }] = await transaction
      .select({ fields: ratings.stars, fieldVersions: ratings.fieldVersions })
      .from(ratings)
      .where(and(matchMember(ratings, searchId, userId), eq(ratings.visitId, visitId)));
    const { fields, fieldVersions, updatedAt } = mergeChanges(
      stored,
      await omitMissingCriteria(access, changes),
      { ...context, syncTimestamp },
    );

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
