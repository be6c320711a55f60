import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { VisitDetailScreen } from '../../../../../screens/VisitDetail/VisitDetailScreen';

export default function VisitDetailRoute(): ReactNode {
  const { searchId, visitId } = useLocalSearchParams<{ searchId: string; visitId: string }>();
  return <VisitDetailScreen searchId={searchId} visitId={visitId} />;
}
