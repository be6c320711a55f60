import { useLingui } from '@lingui/react/macro';
import { isVisitEligible } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Row, Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/formatters';
import { MustHaveFlags } from '../shared/MustHaveFlags';
import { OverBudgetBadge } from '../shared/OverBudgetBadge';
import { ScoreEstimateLabel } from '../shared/ScoreEstimateLabel';
import { useOpenVisit } from '../shared/useOpenVisit';
import { VisitCover } from '../shared/VisitCover';
import { CompactCard, THUMBNAIL_STYLE } from './CompactCard';
import { ScoreCoverageBadge } from './ScoreCoverageBadge';
import { StateBadges } from './StateBadges';
import type { VisitItemProps } from './VisitItemProps';

const NO_BREAK_SPACE = '\u00A0';

export const VisitRow = observer(function VisitRow(props: VisitItemProps): ReactNode {
  const { search, rankedVisit } = props;
  const { visit, visitScore, rank } = rankedVisit;
  const { t } = useLingui();
  const { formatArea, formatDate, formatPrice } = useFormatters();
  const nowMs = useNow();
  const openVisit = useOpenVisit();
  const isEligible = isVisitEligible(visit);
  const scoreProps = { search, profile: search.selectedProfile, visitId: visit.id };
  const facts = [
    formatPrice(visit, search.record.currency),
    formatArea(visit.areaM2),
    formatDate(visit.visitedAt, nowMs).replaceAll(' ', NO_BREAK_SPACE),
  ];

  return (
    <CompactCard
      thumbnail={
        <VisitCover
          search={search}
          visit={visit}
          style={[THUMBNAIL_STYLE, !isEligible && styles.dimmed]}
        >
          {rank !== null && (
            <View role="img" aria-label={t`No. ${rank}`} style={styles.rank}>
              <Badge tone="overlay" label={String(rank)} style={styles.rankBadge} />
            </View>
          )}
        </VisitCover>
      }
      visitScore={visitScore}
      onPress={() => openVisit(visit)}
      footer={
        <Row gap="xs" style={styles.badges}>
          <StateBadges visit={visit} />
          <OverBudgetBadge search={search} visit={visit} />
          <ScoreCoverageBadge {...props} />
          <ScoreEstimateLabel isCompact {...scoreProps} />
          <MustHaveFlags isCompact {...scoreProps} />
        </Row>
      }
    >
      <Text weight="semibold" color={isEligible ? 'text' : 'textSecondary'} numberOfLines={1}>
        {visit.addressLabel}
      </Text>
      <Text variant="caption" color="textSecondary">
        {facts.join(' · ')}
      </Text>
    </CompactCard>
  );
});

const styles = StyleSheet.create({
  dimmed: { opacity: 0.35 },
  rank: { position: 'absolute', top: 3, left: 3 },
  rankBadge: { paddingHorizontal: 7, paddingVertical: 2 },
  badges: { flexWrap: 'wrap' },
});
