import {
  type Criterion,
  type CriterionFields,
  MAX_CRITERIA_PER_SEARCH,
} from '@property-visit-notes/domain';
import type {
  CriterionCreation,
  CriterionParams,
  FieldChanges,
} from '@property-visit-notes/protocol';
import { and, eq, sql } from 'drizzle-orm';

import { criteria, ratings } from '../database/schema';
import { selectCriteria } from '../database/searchRecords';
import type { SessionContext, UserContext } from './CommandContext';
import { assertWithinLimit } from './limits';
import { createRecord, deleteRecord, matchRecord, requireRecord } from './records';
import { assertCanManageRecord, readSearch, writeSearch } from './searchAccess';
import { buildCreatedRow, buildMergedRow } from './versionedRows';

export function listCriteria(context: UserContext, searchId: string): Promise<Criterion[]> {
  return readSearch(context, searchId, selectCriteria);
}

export function createCriterion(
  context: SessionContext,
  searchId: string,
  creation: CriterionCreation,
): Promise<Criterion> {
  return createRecord(
    context,
    { searchId, recordType: 'criterion', id: creation.id },
    async (access) => {
      const { transaction } = access;
      const criterionCount = await transaction.$count(criteria, eq(criteria.searchId, searchId));
      assertWithinLimit(criterionCount + 1, MAX_CRITERIA_PER_SEARCH, 'criteria per search');

      const criterion = buildCreatedRow(access, context, creation);
      await transaction.insert(criteria).values(criterion);
      return criterion;
    },
  );
}

/** Any member may change `order`; only the owner or the creator may change `name`. */
export function updateCriterion(
  context: SessionContext,
  { searchId, criterionId }: CriterionParams,
  changes: FieldChanges<CriterionFields>,
): Promise<Criterion> {
  return writeSearch(context, searchId, async (access) => {
    const storedCriterion = await requireRecord(access, 'criterion', criterionId);
    if (changes.name) assertCanManageRecord(access, storedCriterion);

    const criterion = buildMergedRow(access, context, storedCriterion, changes);
    await access.transaction
      .update(criteria)
      .set(criterion)
      .where(matchRecord(criteria, searchId, criterionId));
    return criterion;
  });
}

export function deleteCriterion(
  context: UserContext,
  { searchId, criterionId }: CriterionParams,
): Promise<void> {
  return writeSearch(context, searchId, async (access) => {
    await deleteRecord(access, 'criterion', criterionId);
    // The ratings keep their `syncTimestamp`: each phone removes the key when it pulls the tombstone.
    await access.transaction
      .update(ratings)
      .set({
        stars: sql`${ratings.stars} - ${criterionId}`,
        fieldVersions: sql`${ratings.fieldVersions} - ${criterionId}`,
      })
      .where(and(eq(ratings.searchId, searchId), sql`${ratings.stars} ? ${criterionId}`));
  });
}
