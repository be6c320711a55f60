import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { RateVisitScreen } from '../../../../../screens/RateVisit/RateVisitScreen';

export default function RateVisitRoute(): ReactNode {
  const { searchId, visitId, unratedFirst } = useLocalSearchParams<{
    searchId: string;
    visitId: string;
    unratedFirst?: string;
  }>();
  return (
    <RateVisitScreen searchId={searchId} visitId={visitId} isUnratedFirst={unratedFirst === '1'} />
  );
}
