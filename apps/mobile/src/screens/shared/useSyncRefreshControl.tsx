import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useToast } from '../../components';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStores } from '../../hooks/useStores';
import { useRefreshControlColors } from '../../theme';

/**
 * Returns a list's `refreshControl`, which syncs; undefined in local mode.
 * It reads observables, so call it from an observer.
 */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> | undefined {
  const { t } = useLingui();
  const colorProps = useRefreshControlColors();
  const { device, sync } = useStores();
  const showToast = useToast();

  const refresh = useAsyncAction(async (signal) => {
    const outcome = await sync.syncNow();
    if (outcome !== 'synced' && !signal.aborted) {
      showToast(t`Couldn’t refresh. You are seeing what is saved on this phone.`);
    }
  });

  if (!device.isSignedIn) return undefined;
  return <RefreshControl refreshing={refresh.isPending} onRefresh={refresh.run} {...colorProps} />;
}
