import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { EditSearchScreen } from '../../../screens/SearchEditor/EditSearchScreen';

export default function EditSearchRoute(): ReactNode {
  const { searchId } = useLocalSearchParams<{ searchId: string }>();
  return <EditSearchScreen searchId={searchId} />;
}
