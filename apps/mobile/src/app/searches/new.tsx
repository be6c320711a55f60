import type { ReactNode } from 'react';

import { NewSearchScreen } from '../../screens/SearchEditor/NewSearchScreen';

export default function NewSearchRoute(): ReactNode {
  return <NewSearchScreen />;
}
