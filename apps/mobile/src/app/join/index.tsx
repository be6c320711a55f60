import type { ReactNode } from 'react';

import { JoinScreen } from '../../screens/Join/JoinScreen';

export default function JoinRoute(): ReactNode {
  return <JoinScreen />;
}
