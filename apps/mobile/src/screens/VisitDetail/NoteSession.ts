import { appendParagraph, type Visit } from '@property-visit-notes/domain';
import { action, makeObservable, observable } from 'mobx';

import type { EditorSession } from '../VisitEditor/EditorSession';

/**
 * One opening of the note sheet. Until it closes, the text is stored at the end of the notes of the
 * visit's draft, so it survives the app being killed.
 */
export class NoteSession {
  text = '';
  isOpen = true;
  private readonly initialDraftNotes: string;

  constructor(private readonly editorSession: EditorSession) {
    this.initialDraftNotes = editorSession.values.notes;
    makeObservable(this, {
      text: observable,
      isOpen: observable,
      setText: action,
      submitNote: action,
      discardNote: action,
    });
  }

  setText(text: string): void {
    // The field can still report a change while the sheet is closing.
    if (!this.isOpen) return;
    this.text = text;
    this.storeDraftNotes(appendParagraph(this.initialDraftNotes, text));
  }

  submitNote(visit: Visit): void {
    if (!this.isOpen) return;
    // `updateVisit` appends the note to a remaining draft, which must not hold it already.
    this.storeDraftNotes(this.initialDraftNotes);
    const notes = appendParagraph(visit.notes, this.text);
    this.editorSession.search.visits.updateVisit(visit.id, { notes });
    this.isOpen = false;
  }

  discardNote(): void {
    if (!this.isOpen) return;
    this.storeDraftNotes(this.initialDraftNotes);
    this.isOpen = false;
  }

  /** Does not overwrite the draft that sync recovers from a deleted visit. */
  private storeDraftNotes(notes: string): void {
    const { search, visitId, values } = this.editorSession;
    if (search.visits.byId.has(visitId)) this.editorSession.setValues({ ...values, notes });
  }
}
