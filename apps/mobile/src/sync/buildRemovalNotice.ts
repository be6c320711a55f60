import { VISIT_TEXT_FIELDS } from '@property-visit-notes/domain';

import { isPhotoUnsent, type UnsentText, type VisitDraft } from '../database/localRecords';
import type { Database } from '../database/openDatabase';
import { findRecord, findSearch, selectVisitRows } from '../database/recordQueries';
import * as tables from '../database/schema';
import type { Deletion } from '../database/SearchChanges';

function listQueuedTexts(database: Database, entry: tables.PendingChange): UnsentText[] {
  if (entry.recordType !== 'visit') return [];
  const visit = findRecord(database, tables.visits, { ...entry, id: entry.recordId });
  if (!visit) return [];
  return VISIT_TEXT_FIELDS.filter(
    (field) => entry.operation === 'create' || entry.field === field,
  ).map((field) => ({ addressLabel: visit.addressLabel, field, text: visit[field] }));
}

function listDraftTexts({ values, baseValues }: VisitDraft): UnsentText[] {
  return VISIT_TEXT_FIELDS.filter((field) => values[field] !== baseValues[field]).map((field) => ({
    addressLabel: values.addressLabel,
    field,
    text: values[field],
  }));
}

/**
 * Returns the notice for a removal that the server announced, or null when it needs none: only a
 * search, or a visit with unsent work, does. Call it before the rows are deleted.
 */
export function buildRemovalNotice(
  database: Database,
  searchId: string,
  { recordType, recordId }: Deletion,
): Omit<tables.Notice, 'id'> | null {
  const visit =
    recordType === 'visit'
      ? findRecord(database, tables.visits, { searchId, id: recordId })
      : undefined;
  if (!visit && recordType !== 'search') return null;
  const search = findSearch(database, searchId);
  if (!search) return null;

  const scope = { searchId, visitId: visit?.id };
  const entries = selectVisitRows(database, tables.pendingChanges, scope).filter(
    ({ operation }) => operation !== 'delete',
  );
  const drafts = selectVisitRows(database, tables.drafts, scope);
  const unsentPhotos = selectVisitRows(database, tables.photos, scope).filter(isPhotoUnsent);
  if (visit && entries.length + drafts.length + unsentPhotos.length === 0) return null;

  return {
    kind: visit ? 'visitRemoved' : 'searchRemoved',
    searchTitle: search.title,
    addressLabel: visit?.addressLabel ?? null,
    unsentTexts: [
      ...entries.flatMap((entry) => listQueuedTexts(database, entry)),
      ...drafts.flatMap(listDraftTexts),
    ].filter(({ text }) => text.trim() !== ''),
    unsentPhotoCount: unsentPhotos.length + drafts.flatMap(({ addedPhotos }) => addedPhotos).length,
  };
}
