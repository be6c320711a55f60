import { randomUUID } from 'node:crypto';

import type { TextConflict } from '@property-visit-notes/domain';
import { MAX_TEXT_CONFLICTS_PER_VISIT, type NewTextConflict } from '@property-visit-notes/protocol';
import { and, eq, sql } from 'drizzle-orm';

import type { Transaction } from '../database/Database';
import { visits } from '../database/schema';
import { type SearchScope, selectMembers } from '../database/searchRecords';
import { assertWithinLimit } from './limits';
import type { SearchRow } from './locks';
import { matchRecord } from './records';

export async function appendTextConflicts(
  scope: SearchScope,
  storedConflicts: TextConflict[],
  newConflicts: NewTextConflict[],
): Promise<TextConflict[]> {
  if (newConflicts.length === 0) return storedConflicts;
  const conflictCount = storedConflicts.length + newConflicts.length;
  assertWithinLimit(conflictCount, MAX_TEXT_CONFLICTS_PER_VISIT, 'text conflicts per visit');

  // The author of a replaced text may have deleted their account since writing it.
  const members = await selectMembers(scope);
  const appendedConflicts = newConflicts.map((conflict) => ({
    ...conflict,
    id: randomUUID(),
    authorId: members.find(({ userId }) => userId === conflict.authorId)?.userId ?? null,
  }));
  return [...storedConflicts, ...appendedConflicts];
}

/** Sets `authorId` to null on the conflicts of a deleted account. The caller holds the search lock. */
export async function anonymizeTextConflicts(
  transaction: Transaction,
  { id: searchId, syncTimestamp }: SearchRow,
  authorId: string,
): Promise<void> {
  const conflictedVisits = await transaction
    .select({ id: visits.id, textConflicts: visits.textConflicts })
    .from(visits)
    .where(
      and(
        eq(visits.searchId, searchId),
        sql`${visits.textConflicts} @> ${JSON.stringify([{ authorId }])}`,
      ),
    );

  for (const visit of conflictedVisits) {
    const textConflicts = visit.textConflicts.map((conflict) =>
      conflict.authorId === authorId ? { ...conflict, authorId: null } : conflict,
    );
    await transaction
      .update(visits)
      .set({ textConflicts, syncTimestamp })
      .where(matchRecord(visits, searchId, visit.id));
  }
}
