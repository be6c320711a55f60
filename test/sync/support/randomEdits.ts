import { VISIT_TEXT_FIELDS } from '@property-visit-notes/domain';

import { buildVisitFields } from '../../../apps/mobile/test/support/factories';
import type { SyncPhone } from './SyncPhone';

/** 2 × 3 × 5 × 7 − 1, so that the remainders by those numbers are independent. */
export const MAX_CHOICE = 209;

/** What the users did, which the final state is checked against. */
export class EditHistory {
  readonly createdIds: string[] = [];
  readonly addedPhotos: { photoId: string; visitId: string; phone: SyncPhone }[] = [];
  readonly deletions: { recordId: string; phone: SyncPhone }[] = [];
  readonly typedWords: { word: string; visitId: string; phone: SyncPhone }[] = [];

  /** Returns a word that no other edit uses. */
  getNextWord() {
    return `<${this.typedWords.length}>`;
  }

  recordWord(phone: SyncPhone, visitId: string) {
    const word = this.getNextWord();
    this.typedWords.push({ word, visitId, phone });
    return word;
  }

  /** Returns the phones that deleted the record, or the visit that it belongs to. */
  listDeletingPhones(id: string) {
    const ids = [id, this.addedPhotos.find(({ photoId }) => photoId === id)?.visitId];
    return this.deletions
      .filter(({ recordId }) => ids.includes(recordId))
      .map(({ phone }) => phone);
  }

  /** Picks by order of creation, because ids are random and a seed must replay the same edits. */
  pickRecord<Row extends { id: string }>(records: readonly Row[], choice: number): Row | undefined {
    const orderedRecords = this.createdIds.flatMap((id) => records.filter((row) => row.id === id));
    return orderedRecords[choice % orderedRecords.length];
  }
}

interface EditContext {
  phone: SyncPhone;
  history: EditHistory;
  /** A random integer that selects the records and values. */
  choice: number;
}

/** Returns each kind of edit. One that lacks its record, or the permission, does nothing. */
function createEdits({ phone, history, choice }: EditContext) {
  const { search } = phone;
  const { criteria, drafts, photos, priorities, ratings, visits } = search;
  // The oldest visit and `notes` are chosen most often, so that edits collide.
  const visit = history.pickRecord(visits.all, choice < MAX_CHOICE * 0.7 ? 0 : choice);
  const criterion = history.pickRecord(criteria.all, choice);
  const photo = history.pickRecord(photos.all, choice);
  const field = VISIT_TEXT_FIELDS[choice % 5] ?? 'notes';

  function deleteIfAllowed(record, deleteRecord: () => void) {
    if (!record || !search.canManageRecord(record)) return;
    deleteRecord();
    history.deletions.push({ recordId: record.id, phone });
  }

  return {
    createVisit() {
      const visitId = visits.createVisit(buildVisitFields({ notes: history.getNextWord() }));
      history.recordWord(phone, visitId);
      history.createdIds.push(visitId);
    },
    appendText() {
      if (!visit) return;
      const text = `${visit[field]} ${history.recordWord(phone, visit.id)}`;
      visits.updateVisit(visit.id, { [field]: text });
    },
    typeInDraft() {
      if (!visit) return;
      if (!drafts.byVisitId.has(visit.id)) phone.draftNotes(visit.notes, visit);
      const draft = drafts.byVisitId.get(visit.id);
      const notes = `${draft.values.notes} ${history.recordWord(phone, visit.id)}`;
      drafts.saveDraft({ ...draft, values: { ...draft.values, notes } });
    },
    // A recovered draft stays a draft, in which the final checks look for the unsent work.
    submitDrafts: () =>
      drafts.all
        .filter(({ recoveredFrom }) => !recoveredFrom)
        .forEach((draft) => phone.submitDraft(draft)),
    addConflictToText: () =>
      visit?.textConflicts[0] &&
      phone.stores.sync.conflicts.addConflictToText(visit, visit.textConflicts[0].id),
    setPrice: () => visit && visits.updateVisit(visit.id, { price: 1000 + choice }),
    tickChecklist: () =>
      visit &&
      visits.setChecklistItem(visit.id, `item${choice % 3}`, choice % 2 ? 'passed' : 'failed'),
    setRating: () =>
      visit &&
      criterion &&
      ratings.setRatings(visit.id, { [criterion.id]: choice % 7 < 6 ? choice % 7 : null }),
    setWeight: () => criterion && priorities.setPriority(criterion.id, { weight: choice % 6 }),
    addCriterion: () => history.createdIds.push(criteria.addCriterion(`Criterion ${choice}`)),
    moveCriterion: () => criterion && criteria.moveCriterion(criterion.id, 0),
    async addPhoto() {
      if (!visit) return;
      await phone.addPhoto(visit.id);
      const photoId = photos.all.find(({ id }) => !history.createdIds.includes(id)).id;
      history.createdIds.push(photoId);
      history.addedPhotos.push({ photoId, visitId: visit.id, phone });
    },
    deleteVisit: () => deleteIfAllowed(visit, () => visits.deleteVisit(visit.id)),
    deleteCriterion: () => deleteIfAllowed(criterion, () => criteria.deleteCriterion(criterion.id)),
    deletePhoto: () => deleteIfAllowed(photo, () => photos.deletePhoto(photo.visitId, photo.id)),
  };
}

export type EditKind = keyof ReturnType<typeof createEdits>;

export async function applyEdit(kind: EditKind, context: EditContext) {
  await createEdits(context)[kind]();
}
