import { useLingui } from '@lingui/react/macro';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Plus from 'lucide-react-native/icons/plus';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Button, EmptyState, LoadingState } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';

interface NoSearchesProps {
  onCreate: () => void;
  onJoin: () => void;
}

/** Until an account's first sync ends, an empty phone does not mean that the account is empty. */
export const NoSearches = observer(function NoSearches({
  onCreate,
  onJoin,
}: NoSearchesProps): ReactNode {
  const { t } = useLingui();
  const { device, sync } = useStores();
  const retry = useAsyncAction(() => sync.syncNow());

  if (!device.isSignedIn || sync.lastSyncedAt !== null) {
    return (
      <EmptyState
        title={t`Create your first search`}
        description={t`Say what matters in your next home. Every visit then gets a score of its own.`}
      >
        <Button icon={Plus} label={t`New search`} onPress={onCreate} />
        <Button variant="tonal" label={t`I have an invitation code`} onPress={onJoin} />
      </EmptyState>
    );
  }
  if (sync.status === 'syncing' || sync.status === 'pending') {
    return <LoadingState label={t`Loading your searches…`} />;
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="warning"
      title={t`Your searches couldn’t be loaded`}
      description={t`They will appear as soon as this phone can sync. You can start a new one meanwhile.`}
    >
      <Button label={t`Try again`} isLoading={retry.isPending} onPress={retry.run} />
      <Button variant="tonal" icon={Plus} label={t`New search`} onPress={onCreate} />
      <Button variant="text" label={t`I have an invitation code`} onPress={onJoin} />
    </EmptyState>
  );
});
