import {
  type RatingsByCriterionId,
  VISIT_TEXT_FIELDS,
  type VisitFields,
} from '@property-visit-notes/domain';
import { pick, pickBy } from 'es-toolkit';

import type { ImportedPhoto, LocalPhoto, VisitDraft } from '../database/localRecords';
import type { LocalWrite } from './LocalWriter';
import { createShallowMap } from './observables';
import type { CriterionStore } from './CriterionStore';
import type { RatingStore } from './RatingStore';
import type { SearchContext } from './SearchContext';
import type { VisitPhotoStore } from './VisitPhotoStore';
import type { VisitStore } from './VisitStore';

interface SavedRecords {
  criteria: CriterionStore;
  visits: VisitStore;
  ratings: RatingStore;
  photos: VisitPhotoStore;
}

function buildDraftDeletionWrite(visitId: string): LocalWrite {
  return { changes: { deletions: [{ recordType: 'draft', recordId: visitId }] } };
}

/** Returns `draftText` followed by what `savedText` adds to `baseText`, from which both started. */
function rebaseText(draftText: string, baseText: string, savedText: string): string {
  if (draftText === baseText) return savedText;
  const addedText = savedText.startsWith(baseText) ? savedText.slice(baseText.length) : savedText;
  return `${draftText}\n\n${addedText.trim()}`.trim();
}

export class DraftStore {
  readonly byVisitId = createShallowMap<VisitDraft>();

  constructor(
    private readonly context: SearchContext,
    private readonly savedRecords: SavedRecords,
  ) {}

  get all(): VisitDraft[] {
    return [...this.byVisitId.values()];
  }

  /** Returns the user's ratings as they will be once `draft` is submitted. */
  getDraftRatings(draft: VisitDraft): RatingsByCriterionId {
    const { userId } = this.context.device;
    return {
      ...this.savedRecords.ratings.getRatings(userId, draft.visitId),
      ...draft.changedStars,
    };
  }

  /** Returns the visit's photos as they will be once `draft` is submitted. */
  listDraftPhotos(draft: VisitDraft): (LocalPhoto | ImportedPhoto)[] {
    const savedPhotos = this.savedRecords.photos.listPhotos(draft.visitId);
    return [
      ...savedPhotos.filter(({ id }) => !draft.removedPhotoIds.includes(id)),
      ...draft.addedPhotos,
    ];
  }

  saveDraft(draft: VisitDraft): void {
    this.context.commitWrites([{ changes: { drafts: [draft] } }]);
  }

  /**
   * Carries texts edited outside the editor into the visit's draft. Submitting the draft would
   * otherwise erase them, because the server keeps no conflict between two edits of one session.
   */
  buildRebaseWrites(visitId: string, update: Partial<VisitFields>): LocalWrite[] {
    const draft = this.byVisitId.get(visitId);
    if (!draft) return [];

    const values = { ...draft.values };
    const baseValues = { ...draft.baseValues };
    for (const field of VISIT_TEXT_FIELDS) {
      const savedText = update[field];
      if (savedText === undefined) continue;
      values[field] = rebaseText(values[field], baseValues[field], savedText);
      baseValues[field] = savedText;
    }
    return [{ changes: { drafts: [{ ...draft, values, baseValues }] } }];
  }

  discardDraft(visitId: string): void {
    this.context.commitWrites([buildDraftDeletionWrite(visitId)]);
  }

  /** Turns `draft` into its visit, ratings and photos at once. `fields` are its parsed values. */
  submitDraft(draft: VisitDraft, fields: VisitFields): void {
    const { criteria, visits, ratings, photos } = this.savedRecords;
    const { visitId, values, baseValues } = draft;
    const editedFields = pickBy(fields, (_value, field) => values[field] !== baseValues[field]);

    this.context.commitWrites([
      ...(draft.isNewVisit
        ? visits.buildCreationWrites(visitId, fields)
        : visits.buildUpdateWrites(visitId, editedFields, baseValues)),
      ...ratings.buildUpdateWrites(visitId, pick(draft.changedStars, [...criteria.byId.keys()])),
      ...draft.removedPhotoIds.map((photoId) => photos.buildDeletionWrite(visitId, photoId)),
      ...draft.addedPhotos.map((photo) => photos.buildCreationWrite(visitId, photo)),
      buildDraftDeletionWrite(visitId),
    ]);
  }
}
