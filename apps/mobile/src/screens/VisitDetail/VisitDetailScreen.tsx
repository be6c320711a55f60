import { type ReactNode, useState } from 'react';

import { VisitGuard } from '../shared/VisitGuard';
import { NoteSheet } from './NoteSheet';
import { VisitDetail } from './VisitDetail';

interface VisitDetailScreenProps {
  searchId: string;
  visitId: string;
}

export function VisitDetailScreen(ids: VisitDetailScreenProps): ReactNode {
  const [isNoteOpen, setIsNoteOpen] = useState(false);
  return (
    <>
      <VisitGuard {...ids}>
        {(search, visit) => (
          <VisitDetail search={search} visit={visit} onAddNote={() => setIsNoteOpen(true)} />
        )}
      </VisitGuard>
      {/* Outside the guard, so that a note being typed outlives a deletion by another member. */}
      <NoteSheet {...ids} isOpen={isNoteOpen} onClose={() => setIsNoteOpen(false)} />
    </>
  );
}
