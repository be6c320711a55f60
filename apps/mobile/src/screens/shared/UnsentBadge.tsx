import { useLingui } from '@lingui/react/macro';
import type { Visit } from '@property-visit-notes/domain';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Badge, type Tone } from '../../components';
import { useStores } from '../../hooks/useStores';

interface UnsentBadgeProps {
  visit: Visit;
  tone?: Tone;
}

/** Marks a visit whose changes cannot be sent for now. Renders nothing otherwise. */
export const UnsentBadge = observer(function UnsentBadge({
  visit,
  tone,
}: UnsentBadgeProps): ReactNode {
  const { t } = useLingui();
  const { sync } = useStores();
  // An edit made online is sent within a second, and a badge that brief would only shift the layout.
  const isSyncBlocked = sync.status !== 'pending' && sync.status !== 'syncing';
  if (!isSyncBlocked || sync.getVisitSyncState(visit) !== 'pending') return null;
  return <Badge tone={tone} icon={CloudUpload} label={t`Not sent yet`} />;
});
