import { MAX_VISITS_PER_SEARCH, type Visit, type VisitRatings } from '@property-visit-notes/domain';
import {
  checklistPatchSchema,
  type FieldChanges,
  ratingsPatchSchema,
  type VisitCreation,
  visitCreationSchema,
  visitPatchSchema,
} from '@property-visit-notes/protocol';
import { pick } from 'es-toolkit';

import { createFakeId } from './createFakeId';
import { assertOrRefuse, parseRequest } from './RefusalError';
import { joinKey, type SearchAccess } from './StoredSearch';

export function createVisit({ search, author }: SearchAccess, creation: VisitCreation): Visit {
  const { sequence, ...fields } = parseRequest(visitCreationSchema, creation);
  const storedVisit = search.findRecord('visit', fields.id);
  if (storedVisit) return storedVisit;

  assertOrRefuse(search.visits.rowCount < MAX_VISITS_PER_SEARCH, 'limit_exceeded');
  const visit: Visit = {
    ...fields,
    searchId: search.id,
    createdBy: author.userId,
    checklist: {},
    textConflicts: [],
    updatedAt: 0,
  };
  return search.visits.createRow(visit, author, sequence);
}

export function updateVisit(
  { search, author }: SearchAccess,
  visitId: string,
  changes: FieldChanges,
): Visit {
  const patch = parseRequest(visitPatchSchema, { changes });
  const visit = search.requireRecord('visit', visitId);
  const merged = search.visits.mergeFields(visitId, visit, patch.changes, author);
  const newTextConflicts = merged.newTextConflicts.map((conflict) => ({
    ...conflict,
    id: createFakeId('conflict'),
  }));
  return search.visits.writeRow({
    ...merged.fields,
    textConflicts: [...visit.textConflicts, ...newTextConflicts],
    updatedAt: Math.max(visit.updatedAt, merged.updatedAt),
  });
}

export function deleteVisit({ search, author }: SearchAccess, visitId: string): void {
  search.deleteRecord('visit', visitId, author.userId);
  search.ratings.deleteRows((ratings) => ratings.visitId === visitId);
  for (const { id } of search.photos.listRows().filter((photo) => photo.visitId === visitId)) {
    // With the owner's permissions, because the photos may be other members'.
    search.deleteRecord('photo', id, search.record.ownerId);
  }
}

export function updateRatings(
  { search, author }: SearchAccess,
  visitId: string,
  changes: FieldChanges,
): VisitRatings {
  const patch = parseRequest(ratingsPatchSchema, { changes });
  search.requireRecord('visit', visitId);
  const criterionIds = search.criteria.listRows().map(({ id }) => id);
  const validChanges = pick(patch.changes, criterionIds);
  const key = joinKey(visitId, author.userId);
  const stars = search.ratings.getRow(key)?.stars ?? {};
  const { fields, updatedAt } = search.ratings.mergeFields(key, stars, validChanges, author);
  return search.ratings.writeRow({ visitId, userId: author.userId, stars: fields, updatedAt });
}

export function updateChecklist(
  { search, author }: SearchAccess,
  visitId: string,
  changes: FieldChanges,
): Visit {
  const patch = parseRequest(checklistPatchSchema, { changes });
  const visit = search.requireRecord('visit', visitId);
  const key = joinKey(visitId, 'checklist');
  const merged = search.visits.mergeFields(key, visit.checklist, patch.changes, author);
  const updatedAt = Math.max(visit.updatedAt, merged.updatedAt);
  return search.visits.writeRow({ ...visit, checklist: merged.fields, updatedAt });
}

export function dismissTextConflict(
  { search }: SearchAccess,
  visitId: string,
  conflictId: string,
): void {
  const visit = search.requireRecord('visit', visitId);
  const textConflicts = visit.textConflicts.filter(({ id }) => id !== conflictId);
  search.visits.writeRow({ ...visit, textConflicts });
}
