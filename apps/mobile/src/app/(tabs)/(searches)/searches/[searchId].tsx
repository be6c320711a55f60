import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SearchScreen } from '../../../../screens/Search/SearchScreen';

export default function SearchRoute(): ReactNode {
  const { searchId, section } = useLocalSearchParams<{ searchId: string; section?: string }>();
  return <SearchScreen searchId={searchId} sectionName={section} />;
}
