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

export function useEditorSession(
  search: SearchStore,
  { visitId, draftId }: EditorTarget,
): EditorSession {
  const { clock, createId } = useServices();
  const { formatEditableNumber } = useFormatters();

  function loadDraft(): VisitDraft {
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
      values,
      baseValues: values,
      changedStars: {},
      addedPhotos: [],
      removedPhotoIds: [],
    };
  }

  const [session] = useState(() => untracked(() => new EditorSession(search, loadDraft())));

  useEffect(() => session.deleteUnchangedDraft(), [session]);

  useEffect(
    () =>
      when(
        () => session.isVisitDeleted && session.hasChanges,
        () => session.detachFromVisit(createId()),
      ),
    [session, createId],
  );

  return session;
}
