import type { ReactNode } from 'react';

import { SettingsScreen } from '../../screens/Settings/SettingsScreen';

export default function SettingsRoute(): ReactNode {
  return <SettingsScreen />;
}
