import {
  createVisitScorer,
  type RatingsByCriterionId,
  type VisitFields,
  type VisitFormValues,
  type VisitScore,
} from '@property-visit-notes/domain';
import { isEqual, omit } from 'es-toolkit';
import { action, compareShallow, computed, makeObservable, observable, observableRef } from 'mobx';

import type { ImportedPhoto, LocalPhoto, VisitDraft } from '../../database/localRecords';
import type { SearchStore } from '../../stores/SearchStore';

/**
 * One opening of the Visit editor. It keeps its own copy of the draft, which outlives a full disk
 * and the visit's deletion, and stores it at each change. Components read the computed values,
 * none of which changes at every keystroke.
 */
export class EditorSession {
  /** True while the latest change exists in memory only. */
  hasStorageFailed = false;
  private isAddingPhotos = false;
  private isClosed = false;

  constructor(
    readonly search: SearchStore,
    private workingCopy: Omit<VisitDraft, 'addedPhotos'>,
  ) {
    makeObservable<this, 'workingCopy' | 'isAddingPhotos' | 'updateDraft'>(this, {
      workingCopy: observableRef,
      hasStorageFailed: observable,
      isAddingPhotos: observable,
      visitId: computed,
      isNewVisit: computed,
      isRecovered: computed,
      listingValues: computed,
      hasChanges: computed,
      ratings: computed({ equals: compareShallow }),
      photos: computed({ equals: compareShallow }),
      setAddingPhotos: action,
      switchToRecoveredDraft: action,
      submitDraft: action,
      updateDraft: action,
    });
  }

  get visitId(): string {
    return this.workingCopy.visitId;
  }

  get isNewVisit(): boolean {
    return this.workingCopy.isNewVisit;
  }

  /** Whether the draft keeps the work on a visit that was deleted on another phone. */
  get isRecovered(): boolean {
    return this.workingCopy.recoveredFrom !== null;
  }

  get values(): VisitFormValues {
    return this.workingCopy.values;
  }

  get listingValues(): Partial<VisitFormValues> {
    return this.workingCopy.listingValues;
  }

  get ratings(): RatingsByCriterionId {
    return this.search.drafts.getDraftRatings(this.draft);
  }

  get visitScore(): VisitScore {
    return createVisitScorer(this.search.ownProfile.weights)(this.ratings);
  }

  get photos(): (LocalPhoto | ImportedPhoto)[] {
    return this.search.drafts.listDraftPhotos(this.draft);
  }

  get hasChanges(): boolean {
    const { values, baseValues, changedStars, addedPhotos, removedPhotoIds } = this.draft;
    const changeCount =
      Object.keys(changedStars).length + addedPhotos.length + removedPhotoIds.length;
    return this.isAddingPhotos || changeCount > 0 || !isEqual(values, baseValues);
  }

  /** True once the edited visit is deleted while this phone has unsent work on it. */
  get needsRecovery(): boolean {
    const { visits, drafts } = this.search;
    if (this.isNewVisit || visits.byId.has(this.visitId)) return false;
    return this.hasChanges || drafts.byVisitId.has(this.visitId);
  }

  get isOverVisitLimit(): boolean {
    return this.search.visits.isFull && !this.search.visits.byId.has(this.visitId);
  }

  /** Always false for a saved visit: someone has confirmed each of its values. */
  hasDefaultValue(field: keyof VisitFormValues): boolean {
    return (
      this.isNewVisit &&
      !this.isRecovered &&
      this.values[field] === this.workingCopy.baseValues[field]
    );
  }

  setValues(values: VisitFormValues): void {
    this.updateDraft({ values });
  }

  addListingValues(values: Partial<VisitFormValues>): void {
    this.updateDraft({ listingValues: { ...this.listingValues, ...values } });
  }

  readonly rateCriterion = (criterionId: string, stars: number | null): void => {
    const savedRatings = this.search.ratings.getRatings(this.search.ownProfile.id, this.visitId);
    const changedStars = { ...this.workingCopy.changedStars, [criterionId]: stars };
    const isAsSaved = stars === (savedRatings[criterionId] ?? null);
    this.updateDraft({
      changedStars: isAsSaved ? omit(changedStars, [criterionId]) : changedStars,
    });
  };

  /** Stores the draft while photos are being picked, even an untouched one: they are added to it. */
  setAddingPhotos(isAdding: boolean): void {
    this.isAddingPhotos = isAdding;
    this.updateDraft({});
  }

  removePhoto(photoId: string): void {
    const { addedPhotos, removedPhotoIds } = this.draft;
    this.updateDraft(
      addedPhotos.some(({ id }) => id === photoId)
        ? { addedPhotos: addedPhotos.filter(({ id }) => id !== photoId) }
        : { removedPhotoIds: [...removedPhotoIds, photoId] },
    );
  }

  /** Sync has stored no recovered draft when a full disk had kept the changes in memory only. */
  switchToRecoveredDraft(): void {
    const { values, changedStars } = this.workingCopy;
    const recoveredDraft = this.search.drafts.byVisitId.get(this.visitId);
    this.updateDraft({
      isNewVisit: true,
      recoveredFrom: { checklist: {} },
      removedPhotoIds: [],
      ...recoveredDraft,
      values,
      changedStars: { ...recoveredDraft?.changedStars, ...changedStars },
    });
  }

  /** Such a draft remains when the app is killed while an untouched editor's picker is open. */
  deleteUnchangedDraft(): void {
    if (!this.hasChanges && this.search.drafts.byVisitId.has(this.visitId)) this.updateDraft({});
  }

  keepDraft(): void {
    this.search.drafts.saveDraft(this.draft);
  }

  discardDraft(): void {
    this.isClosed = true;
    this.deleteStoredDraft();
  }

  submitDraft(fields: VisitFields): void {
    const visitId = this.search.drafts.submitDraft(this.draft, fields);
    this.workingCopy = { ...this.workingCopy, visitId };
    this.isClosed = true;
  }

  /** `addedPhotos` come from the stored draft, which `PhotoImporter` writes. */
  private get draft(): VisitDraft {
    const storedDraft = this.search.drafts.byVisitId.get(this.visitId);
    return { ...this.workingCopy, addedPhotos: storedDraft?.addedPhotos ?? [] };
  }

  private updateDraft(update: Partial<VisitDraft>): void {
    // A field can still report a change while the screen is closing.
    if (this.isClosed) return;
    const draft = { ...this.draft, ...update };
    this.workingCopy = draft;
    try {
      this.search.drafts.saveDraft(draft);
      if (!this.hasChanges) this.deleteStoredDraft();
      this.hasStorageFailed = false;
    } catch (error) {
      if (!this.hasStorageFailed) console.warn('Storing the draft failed', error);
      this.hasStorageFailed = true;
    }
  }

  private deleteStoredDraft(): void {
    const { drafts } = this.search;
    if (drafts.byVisitId.has(this.visitId)) drafts.discardDraft(this.visitId);
  }
}
