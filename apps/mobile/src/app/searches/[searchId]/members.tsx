import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MembersScreen } from '../../../screens/Members/MembersScreen';

export default function MembersRoute(): ReactNode {
  const { searchId } = useLocalSearchParams<{ searchId: string }>();
  return <MembersScreen searchId={searchId} />;
}
