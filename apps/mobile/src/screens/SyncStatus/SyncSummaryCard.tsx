import { useLingui } from '@lingui/react/macro';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Card, IconTile, Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { useFormatters } from '../../i18n/formatters';
import { summarizeSync } from './summarizeSync';

export const SyncSummaryCard = observer(function SyncSummaryCard(): ReactNode {
  const { t } = useLingui();
  const { formatTimeAgo } = useFormatters();
  const stores = useStores();
  const nowMs = useNow();
  const { icon, tone, title, description } = summarizeSync(stores);
  const { lastSyncedAt } = stores.sync;
  const timeAgo = lastSyncedAt === null ? null : formatTimeAgo(lastSyncedAt, nowMs);

  return (
    <Card>
      <IconTile icon={icon} tone={tone} />
      <Text role="heading" variant="title">
        {t(title)}
      </Text>
      <Text color="textSecondary">{t(description)}</Text>
      <Text variant="caption" color="textSecondary">
        {timeAgo === null ? t`Not synced yet on this phone` : t`Last sync: ${timeAgo}`}
      </Text>
    </Card>
  );
});
