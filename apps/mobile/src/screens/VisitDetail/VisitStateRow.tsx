import { useLingui } from '@lingui/react/macro';
import {
  computeAreaShortfall,
  isVisitEligible,
  isVisitUpcoming,
} from '@property-visit-notes/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/formatters';
import { describeScoreCoverage } from '../../reports/describeScoreCoverage';
import { SPACING } from '../../theme';
import { MustHaveFlags } from '../shared/MustHaveFlags';
import { OverBudgetBadge } from '../shared/OverBudgetBadge';
import { ScoreEstimateLabel } from '../shared/ScoreEstimateLabel';
import { UnsentBadge } from '../shared/UnsentBadge';
import { StatusChip } from './StatusChip';
import type { ScoredVisitProps } from './VisitProps';

/** The status, followed by a badge for everything that qualifies the visit or its score. */
export const VisitStateRow = observer(function VisitStateRow({
  search,
  visit,
  profile,
}: ScoredVisitProps): ReactNode {
  const { t, i18n } = useLingui();
  const { formatArea } = useFormatters();
  const nowMs = useNow();
  const isUpcoming = isVisitEligible(visit) && isVisitUpcoming(visit, nowMs);
  const shortfallM2 = computeAreaShortfall(visit, search.record);
  const coverage = describeScoreCoverage(profile.getVisitScore(visit.id), i18n);

  return (
    <View style={styles.row}>
      <StatusChip search={search} visit={visit} />
      {isUpcoming && <Badge tone="success" icon={CalendarClock} label={t`Upcoming`} />}
      <OverBudgetBadge search={search} visit={visit} />
      {shortfallM2 !== null && (
        <Badge tone="warning" label={t`${{ area: formatArea(shortfallM2) }} under target`} />
      )}
      {coverage !== '' && <Badge label={coverage} />}
      <UnsentBadge visit={visit} />
      <MustHaveFlags search={search} profile={search.everyoneProfile} visitId={visit.id} />
      <ScoreEstimateLabel search={search} profile={profile} visitId={visit.id} />
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: -SPACING.xs,
  },
});
