import { useLingui } from '@lingui/react/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Button, EmptyState, Screen } from '../../components';
import { useStores } from '../../hooks/useStores';
import { ScreenHeader } from '../shared/ScreenHeader';
import { SignInButton } from '../shared/SignInButton';
import { ConflictedVisits } from './ConflictedVisits';
import { FailedPhotos } from './FailedPhotos';
import { PendingChanges } from './PendingChanges';
import { RejectedChanges } from './RejectedChanges';
import { SyncSummaryCard } from './SyncSummaryCard';
import { useSyncNow } from './useSyncNow';

export const SyncStatusScreen = observer(function SyncStatusScreen(): ReactNode {
  const { t } = useLingui();
  const { account, device } = useStores();
  const syncNow = useSyncNow();
  const header = <ScreenHeader title={t`Sync status`} />;

  if (!device.isSignedIn) {
    return (
      <Screen>
        {header}
        <EmptyState
          icon={Smartphone}
          title={t`On this phone only`}
          description={t`Sign in to back up your searches and share them with your relatives.`}
        >
          <SignInButton />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <Screen
      bottomBar={
        account.isSessionExpired ? (
          <SignInButton />
        ) : (
          <Button
            icon={RefreshCw}
            label={t`Sync now`}
            isLoading={syncNow.isPending}
            onPress={syncNow.run}
          />
        )
      }
    >
      {header}
      <SyncSummaryCard />
      <RejectedChanges />
      <ConflictedVisits />
      <FailedPhotos />
      <PendingChanges />
    </Screen>
  );
});
