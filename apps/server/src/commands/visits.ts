import {
  getLatestVisitDate,
  MAX_VISITS_PER_SEARCH,
  type Visit,
  type VisitFields,
} from '@property-visit-notes/domain';
import {
  type FieldChanges,
  MAX_CHECKLIST_ITEMS,
  mergeChanges,
  type TextConflictParams,
  type VisitCreation,
  type VisitParams,
} from '@property-visit-notes/protocol';
import { eq } from 'drizzle-orm';
import { pickBy } from 'es-toolkit';

import { ApiError } from '../ApiError';
import { photos, visits } from '../database/schema';
import { selectVisits } from '../database/searchRecords';
import { MS_PER_DAY } from '../time';
import type { SessionContext, UserContext } from './CommandContext';
import { assertWithinLimit } from './limits';
import { deleteFiles } from './orphanedFiles';
import { matchVisitPhotos } from './photos';
import {
  createRecord,
  deleteRecord,
  insertTombstone,
  matchRecord,
  type RecordRow,
  requireRecord,
} from './records';
import { readSearch, type SearchAccess, writeSearch } from './searchAccess';
import { getVisitDirectoryKey } from './storageKeys';
import { appendTextConflicts } from './textConflicts';
import { buildCreatedRow } from './versionedRows';

/** A date that the form accepted on a phone with a fast clock must not be rejected here. */
const CLOCK_TOLERANCE_MS = MS_PER_DAY;

function assertValidVisitDate(visitedAt: string, nowMs: number): void {
  if (new Date(visitedAt) > getLatestVisitDate(nowMs + CLOCK_TOLERANCE_MS)) {
    throw new ApiError(
      'validation_failed',
      `visitedAt must be at most one year ahead, received ${visitedAt}`,
    );
  }
}

/** Writes only the columns that differ from `storedVisit`. */
async function saveVisit(
  { transaction, searchId, syncTimestamp }: SearchAccess,
  storedVisit: RecordRow<'visit'>,
  columns: Partial<RecordRow<'visit'>>,
): Promise<Visit> {
  const changedColumns = pickBy(columns, (value, column) => value !== storedVisit[column]);
  await transaction
    .update(visits)
    .set({ ...changedColumns, syncTimestamp })
    .where(matchRecord(visits, searchId, storedVisit.id));
  return { ...storedVisit, ...changedColumns };
}

export function listVisits(context: UserContext, searchId: string): Promise<Visit[]> {
  return readSearch(context, searchId, selectVisits);
}

export function createVisit(
  context: SessionContext,
  searchId: string,
  creation: VisitCreation,
): Promise<Visit> {
  return createRecord(
    context,
    { searchId, recordType: 'visit', id: creation.id },
    async (access) => {
      assertValidVisitDate(creation.visitedAt, context.clock.getTime());
      const visitCount = await access.transaction.$count(visits, eq(visits.searchId, searchId));
      assertWithinLimit(visitCount + 1, MAX_VISITS_PER_SEARCH, 'visits per search');

      const visit = buildCreatedRow(access, context, creation);
      await access.transaction.insert(visits).values(visit);
      return { ...visit, checklist: {}, checklistVersions: {}, textConflicts: [] };
    },
  );
}

export function updateVisit(
  context: SessionContext,
  { searchId, visitId }: VisitParams,
  changes: FieldChanges<VisitFields>,
): Promise<Visit> {
  return writeSearch(context, searchId, async (access) => {
    const visit = await requireRecord(access, 'visit', visitId);
    if (changes.visitedAt) assertValidVisitDate(changes.visitedAt.value, context.clock.getTime());

    const { fields, fieldVersions, updatedAt, newTextConflicts } = mergeChanges(
      { fields: visit, fieldVersions: visit.fieldVersions },
      changes,
      { ...context, syncTimestamp: access.syncTimestamp },
    );
    return saveVisit(access, visit, {
      ...fields,
      fieldVersions,
      updatedAt: Math.max(visit.updatedAt, updatedAt),
      textConflicts: await appendTextConflicts(access, visit.textConflicts, newTextConflicts),
    });
  });
}

/** The fields of `changes` are checklist item ids. */
export function updateChecklist(
  context: SessionContext,
  { searchId, visitId }: VisitParams,
  changes: FieldChanges,
): Promise<Visit> {
  return writeSearch(context, searchId, async (access) => {
    const visit = await requireRecord(access, 'visit', visitId);
    const itemCount = Object.keys({ ...visit.checklist, ...changes }).length;
    assertWithinLimit(itemCount, MAX_CHECKLIST_ITEMS, 'checklist items per visit');

    const { fields, fieldVersions, updatedAt } = mergeChanges(
      { fields: visit.checklist, fieldVersions: visit.checklistVersions },
      changes,
      { ...context, syncTimestamp: access.syncTimestamp },
    );
    return saveVisit(access, visit, {
      checklist: fields,
      checklistVersions: fieldVersions,
      updatedAt: Math.max(visit.updatedAt, updatedAt),
    });
  });
}

export function dismissTextConflict(
  context: UserContext,
  { searchId, visitId, conflictId }: TextConflictParams,
): Promise<void> {
  return writeSearch(context, searchId, async (access) => {
    const visit = await requireRecord(access, 'visit', visitId);
    const textConflicts = visit.textConflicts.filter(({ id }) => id !== conflictId);
    await saveVisit(access, visit, { textConflicts });
  });
}

export async function deleteVisit(
  context: UserContext,
  { searchId, visitId }: VisitParams,
): Promise<void> {
  await writeSearch(context, searchId, async (access) => {
    const visitPhotos = await access.transaction
      .select({ id: photos.id })
      .from(photos)
      .where(matchVisitPhotos(searchId, visitId));

    await deleteRecord(access, 'visit', visitId);
    for (const { id } of visitPhotos) {
      await insertTombstone(access, { recordType: 'photo', recordId: id });
    }
  });
  await deleteFiles(context, [getVisitDirectoryKey(searchId, visitId)]);
}
