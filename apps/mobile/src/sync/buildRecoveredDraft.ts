import {
  formatEditableNumber,
  formatVisitFormValues,
  type QuantityType,
  rebaseVisitFormEdit,
  type Visit,
} from '@property-visit-notes/domain';
import { pick } from 'es-toolkit';

import { getPendingPhotoTarget } from '../database/deviceState';
import { type ImportedPhoto, isPhotoUnsent, type VisitDraft } from '../database/localRecords';
import type { Database } from '../database/openDatabase';
import { selectVisitRows } from '../database/recordQueries';
import { drafts, pendingChanges, photos, ratings } from '../database/schema';
import type { SyncContext } from './SyncContext';

interface VisitScope {
  searchId: string;
  visitId: string;
}

function listUnsentPhotos(database: Database, scope: VisitScope): ImportedPhoto[] {
  return selectVisitRows(database, photos, scope)
    .filter(isPhotoUnsent)
    .map((photo) => pick(photo, ['id', 'localUri', 'width', 'height', 'takenAt']));
}

function hasUnsentWork(database: Database, scope: VisitScope): boolean {
  const entries = selectVisitRows(database, pendingChanges, scope);
  return (
    entries.some(({ operation }) => operation !== 'delete') ||
    selectVisitRows(database, drafts, scope).length > 0 ||
    listUnsentPhotos(database, scope).length > 0 ||
    getPendingPhotoTarget(database)?.visitId === scope.visitId
  );
}

/**
 * Returns the draft of a new visit that keeps this phone's copy of `visit`, which the server has
 * deleted, or null when nothing of it was unsent. Call it before the rows are deleted.
 */
export function buildRecoveredDraft(context: SyncContext, visit: Visit): VisitDraft | null {
  const { database, userId, locale } = context;
  const scope = { searchId: visit.searchId, visitId: visit.id };
  if (!hasUnsentWork(database, scope)) return null;

  const [draft] = selectVisitRows(database, drafts, scope);
  const ownRatings = selectVisitRows(database, ratings, scope).find((row) => row.userId === userId);
  const formatNumber = (value: number | null, quantityType: QuantityType): string =>
    formatEditableNumber(value, quantityType, locale);
  const savedValues = formatVisitFormValues(visit, formatNumber);

  return {
    visitId: visit.id,
    isNewVisit: true,
    recoveredFrom: pick(visit, ['checklist']),
    values: draft ? rebaseVisitFormEdit(draft, savedValues).values : savedValues,
    baseValues: formatVisitFormValues(pick(visit, ['listingType', 'visitedAt']), formatNumber),
    listingValues: {},
    changedStars: { ...ownRatings?.stars, ...draft?.changedStars },
    addedPhotos: [
      ...listUnsentPhotos(database, scope).filter(({ id }) => !draft?.removedPhotoIds.includes(id)),
      ...(draft?.addedPhotos ?? []),
    ],
    removedPhotoIds: [],
  };
}
