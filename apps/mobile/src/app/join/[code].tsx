import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { JoinScreen } from '../../screens/Join/JoinScreen';

export default function InvitationLinkRoute(): ReactNode {
  const { code } = useLocalSearchParams<{ code: string }>();
  return <JoinScreen key={code} linkCode={code} />;
}
