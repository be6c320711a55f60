import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import type { SearchStore } from '../../stores/SearchStore';
import { SearchGuard } from '../shared/SearchGuard';
import { VisitGuard } from '../shared/VisitGuard';
import { type EditorTarget, useEditorSession } from './useEditorSession';
import { VisitEditor } from './VisitEditor';

export function VisitEditorScreen({
  searchId,
  ...target
}: EditorTarget & { searchId: string }): ReactNode {
  return (
    <SearchGuard searchId={searchId}>
      {(search) => <GuardedEditor search={search} {...target} />}
    </SearchGuard>
  );
}

const GuardedEditor = observer(function GuardedEditor({
  search,
  ...target
}: EditorTarget & { search: SearchStore }): ReactNode {
  const session = useEditorSession(search, target);
  const editor = <VisitEditor session={session} />;
  if (session.isNewVisit) return editor;

  return (
    <VisitGuard searchId={search.id} visitId={session.visitId}>
      {() => editor}
    </VisitGuard>
  );
});
