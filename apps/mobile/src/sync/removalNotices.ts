import { type Search, type Visit, VISIT_TEXT_FIELDS } from '@property-visit-notes/domain';

import { isPhotoUnsent, type UnsentText, type VisitDraft } from '../database/localRecords';
import type { Database } from '../database/openDatabase';
import { findRecord, selectSearchRows } from '../database/recordQueries';
import * as tables from '../database/schema';

type NewNotice = Omit<tables.Notice, 'id'>;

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

/** Keeps the unsent texts of `search`. Call it before the rows are deleted. */
export function buildSearchRemovalNotice(database: Database, search: Search): NewNotice {
  const entries = selectSearchRows(database, tables.pendingChanges, search.id);
  const drafts = selectSearchRows(database, tables.drafts, search.id);
  const unsentPhotos = selectSearchRows(database, tables.photos, search.id).filter(isPhotoUnsent);
  return {
    kind: 'searchRemoved',
    searchId: search.id,
    searchTitle: search.title,
    draftId: null,
    addressLabel: null,
    unsentTexts: [
      ...entries.flatMap((entry) => listQueuedTexts(database, entry)),
      ...drafts.flatMap(listDraftTexts),
    ].filter(({ text }) => text.trim() !== ''),
    unsentPhotoCount: unsentPhotos.length + drafts.flatMap(({ addedPhotos }) => addedPhotos).length,
  };
}

export function buildVisitRemovalNotice(search: Search, visit: Visit): NewNotice {
  return {
    kind: 'visitRemoved',
    searchId: search.id,
    searchTitle: search.title,
    draftId: visit.id,
    addressLabel: visit.addressLabel,
    unsentTexts: [],
    unsentPhotoCount: 0,
  };
}
