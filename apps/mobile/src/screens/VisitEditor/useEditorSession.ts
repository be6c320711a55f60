import {
  formatVisitFormValues,
  getDefaultListingType,
  rebaseVisitFormEdit,
} from '@property-visit-notes/domain';
import { untracked, when } from 'mobx';
import { useEffect, useState } from 'react';

import type { VisitDraft } from '../../database/localRecords';
import { useServices } from '../../hooks/useServices';
import { useFormatters } from '../../i18n/formatters';
import type { SearchStore } from '../../stores/SearchStore';
import { EditorSession } from './EditorSession';

/** With neither id, the editor starts a new visit. */
export interface EditorTarget {
  /** The saved visit to edit. */
  visitId?: string;
  /** The draft of a new visit to resume. */
  draftId?: string;
}

export function useEditorSessionFactory(): (
  search: SearchStore,
  target: EditorTarget,
) => EditorSession {
  const { clock, createId } = useServices();
  const { formatEditableNumber } = useFormatters();

  function loadDraft(search: SearchStore, { visitId, draftId }: EditorTarget): VisitDraft {
    const visit = visitId === undefined ? undefined : search.visits.byId.get(visitId);
    const newVisitFields = {
      listingType: getDefaultListingType(search.record.goal),
      visitedAt: new Date(clock.getTime()).toISOString(),
    };
    const values = formatVisitFormValues(visit ?? newVisitFields, formatEditableNumber);

    const storedDraft = search.drafts.all.find((draft) => draft.visitId === (visitId ?? draftId));
    if (storedDraft)
      return visit ? { ...storedDraft, ...rebaseVisitFormEdit(storedDraft, values) } : storedDraft;
    return {
      visitId: visitId ?? createId(),
      isNewVisit: visitId === undefined,
      recoveredFrom: null,
      values,
      baseValues: values,
      listingValues: {},
      changedStars: {},
      addedPhotos: [],
      removedPhotoIds: [],
    };
  }

  return (search, target) => untracked(() => new EditorSession(search, loadDraft(search, target)));
}

export function useEditorSession(search: SearchStore, target: EditorTarget): EditorSession {
  const createSession = useEditorSessionFactory();
  const [session] = useState(() => createSession(search, target));

  useEffect(() => session.deleteUnchangedDraft(), [session]);

  useEffect(
    () =>
      when(
        () => session.needsRecovery,
        () => session.switchToRecoveredDraft(),
      ),
    [session],
  );

  return session;
}
