import type { ReactNode } from 'react';

import { NotFoundScreen } from '../screens/shared/NotFoundScreen';

export default function NotFoundRoute(): ReactNode {
  return <NotFoundScreen />;
}
