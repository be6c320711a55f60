import {
  appendParagraph,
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

interface Submission {
  draft: VisitDraft;
  fields: VisitFields;
}

function buildDraftDeletionWrite(visitId: string): LocalWrite {
  return { changes: { deletions: [{ recordType: 'draft', recordId: visitId }] } };
}

/** Returns `draftText` followed by what `savedText` adds to `baseText`, from which both started. */
function rebaseText(draftText: string, baseText: string, savedText: string): string {
  if (draftText === baseText) return savedText;
  const addedText = savedText.startsWith(baseText) ? savedText.slice(baseText.length) : savedText;
  return appendParagraph(draftText, addedText);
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

  /**
   * Turns `draft` into its visit, ratings and photos at once, and returns the visit's id. `fields`
   * are the draft's parsed values.
   */
  submitDraft(draft: VisitDraft, fields: VisitFields): string {
    const submission = draft.recoveredFrom ? this.assignNewIds(draft, fields) : { draft, fields };
    this.context.commitWrites([
      ...this.buildSubmissionWrites(submission),
      buildDraftDeletionWrite(draft.visitId),
    ]);
    return submission.draft.visitId;
  }

  /** Keeps the draft that was recovered from the visit. */
  removeVisit(visitId: string): void {
    if (!this.byVisitId.get(visitId)?.isNewVisit) this.byVisitId.delete(visitId);
  }

  private buildSubmissionWrites({ draft, fields }: Submission): LocalWrite[] {
    const { criteria, visits, ratings, photos } = this.savedRecords;
    const { visitId, values, baseValues } = draft;
    const editedFields = pickBy(fields, (_value, field) => values[field] !== baseValues[field]);
    return [
      ...(draft.isNewVisit
        ? visits.buildCreationWrites(visitId, fields, draft.recoveredFrom?.checklist)
        : visits.buildUpdateWrites(visitId, editedFields, baseValues)),
      ...ratings.buildUpdateWrites(visitId, pick(draft.changedStars, [...criteria.byId.keys()])),
      ...draft.removedPhotoIds.map((photoId) => photos.buildDeletionWrite(visitId, photoId)),
      ...draft.addedPhotos.map((photo) => photos.buildCreationWrite(visitId, photo)),
    ];
  }

  /** The server has tombstones for a deleted visit and its photos, and refuses their ids. */
  private assignNewIds(draft: VisitDraft, fields: VisitFields): Submission {
    const { createId } = this.context.services;
    const addedPhotos = draft.addedPhotos.map((photo) => ({ ...photo, id: createId() }));
    const coverIndex = draft.addedPhotos.findIndex(({ id }) => id === fields.coverPhotoId);
    return {
      draft: { ...draft, visitId: createId(), addedPhotos },
      fields: { ...fields, coverPhotoId: addedPhotos[coverIndex]?.id ?? null },
    };
  }
}
