import { appendParagraph, MAX_VISIT_TEXT_LENGTH, type Visit } from '@property-visit-notes/domain';

import type { LocalWrite } from './LocalWriter';
import type { NotebookStore } from './NotebookStore';

type VisitReference = Pick<Visit, 'searchId' | 'id'>;

/** With `editedField`, the dismissal is sent only after that field's edit. */
function buildDismissalWrite(visit: Visit, conflictId: string, editedField?: string): LocalWrite {
  const textConflicts = visit.textConflicts.filter(({ id }) => id !== conflictId);
  return {
    changes: { visits: [{ ...visit, textConflicts }] },
    edit: {
      operation: 'delete',
      recordType: 'textConflict',
      recordId: conflictId,
      visitId: visit.id,
      field: editedField,
    },
  };
}

/** Resolves `Visit.textConflicts`. A conflict that another member already resolved is ignored. */
export class TextConflictStore {
  constructor(private readonly notebook: NotebookStore) {}

  /** The visits of every search that have a conflict. */
  get visits(): Visit[] {
    return this.notebook.searches.flatMap(({ visits }) => [...visits.conflictedById.values()]);
  }

  /** Appends the conflict's text to the visit's. `tooLong` changes nothing. */
  addConflictToText({ searchId, id }: VisitReference, conflictId: string): 'added' | 'tooLong' {
    const visits = this.notebook.getSearch(searchId)?.visits;
    const visit = visits?.byId.get(id);
    const conflict = visit?.textConflicts.find((candidate) => candidate.id === conflictId);
    if (!visits || !visit || !conflict) return 'added';

    const { field } = conflict;
    const text = appendParagraph(visit[field], conflict.text);
    if (text.length > MAX_VISIT_TEXT_LENGTH) return 'tooLong';

    visits.updateVisit(id, { [field]: text });
    const dismissalWrite = buildDismissalWrite(visits.requireVisit(id), conflictId, field);
    this.notebook.writer.commitWrites(searchId, [dismissalWrite]);
    return 'added';
  }

  dismissConflict({ searchId, id }: VisitReference, conflictId: string): void {
    const visit = this.notebook.getSearch(searchId)?.visits.byId.get(id);
    if (visit)
      this.notebook.writer.commitWrites(searchId, [buildDismissalWrite(visit, conflictId)]);
  }
}
