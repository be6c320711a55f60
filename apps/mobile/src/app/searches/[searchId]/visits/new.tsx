import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VisitEditorScreen } from '../../../../screens/VisitEditor/VisitEditorScreen';

export default function NewVisitRoute(): ReactNode {
  const { searchId, draftId } = useLocalSearchParams<{ searchId: string; draftId?: string }>();
  return <VisitEditorScreen searchId={searchId} draftId={draftId} />;
}
