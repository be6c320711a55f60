import { useLingui } from '@lingui/react/macro';
import { listUpcomingVisits, type Visit } from '@property-visit-notes/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';

import { Banner } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/formatters';
import { useOpenVisit } from './useOpenVisit';

/** Announces the soonest of `visits`, and renders nothing when none is upcoming. */
export function NextVisitBanner({ visits }: { visits: readonly Visit[] }): ReactNode {
  const { t } = useLingui();
  const { formatRelativeDay, formatTime } = useFormatters();
  const openVisit = useOpenVisit();
  const nowMs = useNow();
  const [visit] = listUpcomingVisits(visits, nowMs);
  if (!visit) return null;

  const day = formatRelativeDay(visit.visitedAt, nowMs);
  const time = formatTime(visit.visitedAt);
  return (
    <Banner
      icon={CalendarClock}
      title={t`Next visit ${day} at ${time}`}
      description={visit.addressLabel}
      onPress={() => openVisit(visit)}
    />
  );
}
