import type { ReactNode } from 'react';

import { SyncStatusScreen } from '../screens/SyncStatus/SyncStatusScreen';

export default function SyncStatusRoute(): ReactNode {
  return <SyncStatusScreen />;
}
