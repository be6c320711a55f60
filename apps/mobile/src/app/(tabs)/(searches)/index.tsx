import type { ReactNode } from 'react';

import { SearchesScreen } from '../../../screens/Searches/SearchesScreen';

export default function SearchesRoute(): ReactNode {
  return <SearchesScreen />;
}
