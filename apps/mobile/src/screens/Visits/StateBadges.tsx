import { useLingui } from '@lingui/react/macro';
import { isVisitEligible, isVisitUpcoming, type Visit } from '@property-visit-notes/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Files from 'lucide-react-native/icons/files';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Badge, type Tone } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { VISIT_STATUS_LABELS } from '../../i18n/labels';
import { UnsentBadge } from '../shared/UnsentBadge';

interface StateBadgesProps {
  visit: Visit;
  /** Replaces the tone of every badge except a conflict's. */
  tone?: Tone;
}

/** The visit's status, whether it is upcoming, and its sync state. */
export const StateBadges = observer(function StateBadges({
  visit,
  tone,
}: StateBadgesProps): ReactNode {
  const { t } = useLingui();
  const nowMs = useNow();
  const hasConflict = useStores().sync.getVisitSyncState(visit) === 'conflict';
  const isEligible = isVisitEligible(visit);

  return (
    <>
      {visit.status !== 'active' && (
        <Badge
          tone={tone ?? (isEligible ? 'success' : 'neutral')}
          label={t(VISIT_STATUS_LABELS[visit.status])}
        />
      )}
      {isEligible && isVisitUpcoming(visit, nowMs) && (
        <Badge tone={tone ?? 'success'} icon={CalendarClock} label={t`Upcoming`} />
      )}
      <UnsentBadge visit={visit} tone={tone} />
      {hasConflict && <Badge tone="warning" icon={Files} label={t`Two versions`} />}
    </>
  );
});
