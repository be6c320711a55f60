import { useLingui } from '@lingui/react/macro';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { ListRow } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { useFormatters } from '../../i18n/formatters';
import { useSyncNow } from '../SyncStatus/useSyncNow';

export const SyncNowRow = observer(function SyncNowRow(): ReactNode {
  const { t } = useLingui();
  const { formatTimeAgo } = useFormatters();
  const { lastSyncedAt } = useStores().sync;
  const nowMs = useNow();
  const syncNow = useSyncNow();
  const timeAgo = lastSyncedAt === null ? undefined : formatTimeAgo(lastSyncedAt, nowMs);

  return (
    <ListRow
      icon={RefreshCw}
      title={t`Sync now`}
      value={syncNow.isPending ? t`Syncing` : timeAgo}
      onPress={syncNow.run}
    />
  );
});
