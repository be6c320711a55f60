import {
  type Priority,
  type PriorityFields,
  UNSET_PRIORITY_FIELDS,
} from '@property-visit-notes/domain';
import type { CriterionParams, FieldChanges } from '@property-visit-notes/protocol';
import { and, eq } from 'drizzle-orm';

import { priorities } from '../database/schema';
import { selectPriorities } from '../database/searchRecords';
import type { SessionContext, UserContext } from './CommandContext';
import { requireRecord } from './records';
import { matchMember, readSearch, writeSearch } from './searchAccess';
import { buildMergedRow } from './versionedRows';

export function listPriorities(context: UserContext, searchId: string): Promise<Priority[]> {
  return readSearch(context, searchId, selectPriorities);
}

/** Upserts the caller's own priority. */
export function updatePriority(
  context: SessionContext,
  { searchId, criterionId }: CriterionParams,
  changes: FieldChanges<PriorityFields>,
): Promise<Priority> {
  return writeSearch(context, searchId, async (access) => {
    const { transaction, userId } = access;
    await requireRecord(access, 'criterion', criterionId);

    const [storedPriority] = await transaction
      .select()
      .from(priorities)
      .where(
        and(matchMember(priorities, searchId, userId), eq(priorities.criterionId, criterionId)),
      );
    const unsetPriority = {
      ...UNSET_PRIORITY_FIELDS,
      searchId,
      criterionId,
      userId,
      fieldVersions: {},
    };
    const priority = buildMergedRow(access, context, storedPriority ?? unsetPriority, changes);

    await transaction
      .insert(priorities)
      .values(priority)
      .onConflictDoUpdate({
        target: [priorities.searchId, priorities.criterionId, priorities.userId],
        set: priority,
      });
    return priority;
  });
}
