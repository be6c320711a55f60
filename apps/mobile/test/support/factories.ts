import { buildVisitFormValues } from '../../../../packages/domain/test/factories';
import type { VisitDraft } from '../../src/database/localRecords';

export * from '../../../../packages/domain/test/factories';

export function buildDraft(overrides: Partial<VisitDraft> = {}): VisitDraft {
  return {
    visitId: 'draft',
    isNewVisit: true,
    recoveredFrom: null,
    values: buildVisitFormValues(),
    baseValues: buildVisitFormValues(),
    listingValues: {},
    changedStars: {},
    addedPhotos: [],
    removedPhotoIds: [],
    ...overrides,
  };
}
