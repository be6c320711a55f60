import { useLingui } from '@lingui/react/macro';
import { isVisitEligible, isVisitUpcoming, type Visit } from '@property-visit-notes/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Files from 'lucide-react-native/icons/files';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { Badge, type Tone } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useStores } from '../../hooks/useStores';
import { VISIT_STATUS_LABELS } from '../../i18n/labels';
import type { VisitItemProps } from './VisitItemProps';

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
  const syncState = useStores().sync.getVisitSyncState(visit);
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
      {syncState === 'pending' && <Badge tone={tone} icon={CloudUpload} label={t`Not sent yet`} />}
      {syncState === 'conflict' && <Badge tone="warning" icon={Files} label={t`Two versions`} />}
    </>
  );
});

/** Says that a score is provisional, or covers only some of the criteria or members. */
export const ScoreCoverageBadge = observer(function ScoreCoverageBadge({
  search,
  rankedVisit: { visitScore },
  tone,
}: VisitItemProps & { tone?: Tone }): ReactNode {
  const { t } = useLingui();
  const { score, isProvisional, ratedCount, criterionCount, memberCount } = visitScore;
  if (score === null) return null;

  const totalCount = search.selectedProfile.memberProfiles.length;
  const labels = [
    isProvisional && t`Provisional`,
    totalCount === 1 && ratedCount < criterionCount && t`${ratedCount} of ${criterionCount} rated`,
    totalCount > 1 && t`${memberCount} of ${totalCount} members`,
  ].filter(Boolean);
  return labels.length > 0 && <Badge tone={tone} label={labels.join(' · ')} />;
});
