import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VisitEditorScreen } from '../../../../../screens/VisitEditor/VisitEditorScreen';

export default function EditVisitRoute(): ReactNode {
  const { searchId, visitId } = useLocalSearchParams<{ searchId: string; visitId: string }>();
  return <VisitEditorScreen searchId={searchId} visitId={visitId} />;
}
