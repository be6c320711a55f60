import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ChecklistScreen } from '../../../../../screens/Checklist/ChecklistScreen';

export default function ChecklistRoute(): ReactNode {
  const { searchId, visitId } = useLocalSearchParams<{ searchId: string; visitId: string }>();
  return <ChecklistScreen searchId={searchId} visitId={visitId} />;
}
