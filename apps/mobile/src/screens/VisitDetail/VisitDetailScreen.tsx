import { type ReactNode, useState } from 'react';

import type { SearchStore } from '../../stores/SearchStore';
import { VisitGuard } from '../shared/VisitGuard';
import { useEditorSessionFactory } from '../VisitEditor/useEditorSession';
import { NoteSession } from './NoteSession';
import { NoteSheet } from './NoteSheet';
import { VisitDetail } from './VisitDetail';

interface VisitDetailScreenProps {
  searchId: string;
  visitId: string;
}

export function VisitDetailScreen(ids: VisitDetailScreenProps): ReactNode {
  const createEditorSession = useEditorSessionFactory();
  const [noteSession, setNoteSession] = useState<NoteSession | null>(null);

  function openNoteSheet(search: SearchStore): void {
    setNoteSession(new NoteSession(createEditorSession(search, { visitId: ids.visitId })));
  }

  return (
    <>
      <VisitGuard {...ids}>
        {(search, visit) => (
          <VisitDetail search={search} visit={visit} onAddNote={() => openNoteSheet(search)} />
        )}
      </VisitGuard>
      {/* Outside the guard, so that a note being typed outlives a deletion by another member. */}
      <NoteSheet {...ids} session={noteSession} />
    </>
  );
}
