import {
  canManageRecord,
  type Criterion,
  MAX_CRITERIA_PER_SEARCH,
  type Priority,
  UNSET_PRIORITY_FIELDS,
} from '@property-visit-notes/domain';
import {
  type CriterionCreation,
  criterionCreationSchema,
  criterionPatchSchema,
  type FieldChanges,
  priorityPatchSchema,
} from '@property-visit-notes/protocol';
import { omit } from 'es-toolkit';

import { assertOrRefuse, parseRequest } from './RefusalError';
import { joinKey, type SearchAccess } from './StoredSearch';

export function createCriterion(
  { search, author }: SearchAccess,
  creation: CriterionCreation,
): Criterion {
  const { sequence, ...fields } = parseRequest(criterionCreationSchema, creation);
  const storedCriterion = search.findRecord('criterion', fields.id);
  if (storedCriterion) return storedCriterion;

  assertOrRefuse(search.criteria.rowCount < MAX_CRITERIA_PER_SEARCH, 'limit_exceeded');
  const criterion = { ...fields, searchId: search.id, createdBy: author.userId, updatedAt: 0 };
  return search.criteria.createRow(criterion, author, sequence);
}

export function updateCriterion(
  { search, author }: SearchAccess,
  criterionId: string,
  changes: FieldChanges,
): Criterion {
  const patch = parseRequest(criterionPatchSchema, { changes });
  const criterion = search.requireRecord('criterion', criterionId);
  const canRename = canManageRecord(author.userId, search.record, criterion);
  assertOrRefuse(canRename || !patch.changes.name, 'permission_denied');
  return search.criteria.mergeRow(criterion, patch.changes, author);
}

export function deleteCriterion({ search, author }: SearchAccess, criterionId: string): void {
  search.deleteRecord('criterion', criterionId, author.userId);
  search.priorities.deleteRows((priority) => priority.criterionId === criterionId);
  for (const ratings of search.ratings.listRows().filter(({ stars }) => criterionId in stars)) {
    search.ratings.writeRow({ ...ratings, stars: omit(ratings.stars, [criterionId]) });
  }
}

export function updatePriority(
  { search, author }: SearchAccess,
  criterionId: string,
  changes: FieldChanges,
): Priority {
  const patch = parseRequest(priorityPatchSchema, { changes });
  search.requireRecord('criterion', criterionId);
  const { userId } = author;
  const unsetPriority = { ...UNSET_PRIORITY_FIELDS, criterionId, userId, updatedAt: 0 };
  const priority = search.priorities.getRow(joinKey(criterionId, userId)) ?? unsetPriority;
  return search.priorities.mergeRow(priority, patch.changes, author);
}
