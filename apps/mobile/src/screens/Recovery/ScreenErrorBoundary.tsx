import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { RecoveryScreen } from './RecoveryScreen';

/** Replaces only the screen that failed, so the user can leave one that fails at every render. */
export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const navigation = useAppNavigation();
  return (
    <RecoveryScreen cause="render" onRetry={() => void retry()} onGoBack={navigation.goBack} />
  );
}
