import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Banner } from '../../components';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStores } from '../../hooks/useStores';
import { RemovalNotices } from '../SyncStatus/RemovalNotices';
import { summarizeSync } from '../SyncStatus/summarizeSync';

/**
 * Shows what stops sync or awaits the user, and what sync removed. It renders nothing for a sync
 * in progress, so an edit made online never moves the list below it.
 */
export const SyncBanner = observer(function SyncBanner(): ReactNode {
  const { t } = useLingui();
  const stores = useStores();
  const navigation = useAppNavigation();
  if (!stores.device.isSignedIn) return null;

  const { icon, tone, title } = summarizeSync(stores);
  const href = stores.account.isSessionExpired ? '/sign-in' : '/sync-status';
  return (
    <>
      {(tone === 'warning' || tone === 'error') && (
        <Banner icon={icon} tone={tone} title={t(title)} onPress={() => navigation.push(href)} />
      )}
      <RemovalNotices />
    </>
  );
});
