import { useLingui } from '@lingui/react/macro';
import {
  computeAreaShortfall,
  computePricePerM2,
  isVisitEligible,
} from '@property-visit-notes/domain';
import ImageIcon from 'lucide-react-native/icons/image';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge, Card, Row, ScoreRing, Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/formatters';
import { SPACING } from '../../theme';
import { MustHaveFlags } from '../shared/MustHaveFlags';
import { OverBudgetBadge } from '../shared/OverBudgetBadge';
import { ScoreEstimateLabel } from '../shared/ScoreEstimateLabel';
import { useOpenVisit } from '../shared/useOpenVisit';
import { VisitCover } from '../shared/VisitCover';
import { getPhotoCountLabel } from '../SyncStatus/getPhotoCountLabel';
import { ScoreCoverageBadge } from './ScoreCoverageBadge';
import { StateBadges } from './StateBadges';
import type { VisitItemProps } from './VisitItemProps';

/** The diameter of a medium score ring with its halo. */
const RING_SIZE = 62;

export const VisitCard = observer(function VisitCard(props: VisitItemProps): ReactNode {
  const { search, rankedVisit } = props;
  const { visit } = rankedVisit;
  const { formatDate, formatPrice } = useFormatters();
  const nowMs = useNow();
  const openVisit = useOpenVisit();
  const textColor = isVisitEligible(visit) ? 'text' : 'textSecondary';
  const factsText = useFactsText(props);

  return (
    <Card isPadded={false} onPress={() => openVisit(visit)}>
      <CardCover {...props} />
      <View style={styles.body}>
        <Row style={styles.priceRow}>
          <Text variant="price" color={textColor}>
            {formatPrice(visit, search.record.currency)}
          </Text>
          <OverBudgetBadge search={search} visit={visit} />
        </Row>
        <Row style={styles.addressRow}>
          <Text weight="medium" color={textColor} numberOfLines={2} style={styles.address}>
            {visit.addressLabel}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDate(visit.visitedAt, nowMs)}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {factsText}
        </Text>
        <MustHaveFlags
          isCompact
          search={search}
          profile={search.selectedProfile}
          visitId={visit.id}
        />
      </View>
    </Card>
  );
});

function useFactsText({ search: { record }, rankedVisit: { visit } }: VisitItemProps): string {
  const { t } = useLingui();
  const { formatArea, formatNumber, formatPricePerM2, formatRooms } = useFormatters();
  const area = formatArea(visit.areaM2);
  const targetArea = formatNumber(record.targetArea ?? 0, 2);
  return [
    computeAreaShortfall(visit, record) === null ? area : t`${area} (target ${targetArea})`,
    formatRooms(visit.rooms),
    formatPricePerM2(computePricePerM2(visit), record.currency),
  ].join(' · ');
}

/** The cover photo, behind the rank, the state, the photo count and the score. */
const CardCover = observer(function CardCover(props: VisitItemProps): ReactNode {
  const { search, rankedVisit } = props;
  const { visit, visitScore, rank } = rankedVisit;
  const { t } = useLingui();
  const photoCount = search.photos.listPhotos(visit.id).length;

  return (
    <View style={[styles.cover, photoCount === 0 && styles.coverWithoutPhoto]}>
      <VisitCover
        search={search}
        visit={visit}
        style={[StyleSheet.absoluteFill, !isVisitEligible(visit) && styles.dimmed]}
      />
      <Row style={styles.topRow}>
        <Row style={styles.stateBadges}>
          {rank !== null && <Badge tone="overlay" label={t`No. ${rank}`} />}
          <StateBadges visit={visit} tone="overlay" />
        </Row>
        {photoCount > 0 && (
          <View role="img" aria-label={t(getPhotoCountLabel(photoCount))}>
            <Badge tone="overlay" icon={ImageIcon} label={String(photoCount)} />
          </View>
        )}
      </Row>
      <Row style={styles.scoreRow}>
        <View style={styles.scoreBadge}>
          <ScoreCoverageBadge {...props} tone="overlay" />
          <ScoreEstimateLabel
            isCompact
            search={search}
            profile={search.selectedProfile}
            visitId={visit.id}
          />
        </View>
        <View style={styles.ring}>
          <ScoreRing hasHalo score={visitScore.score} isProvisional={visitScore.isProvisional} />
        </View>
      </Row>
    </View>
  );
});

const styles = StyleSheet.create({
  cover: { minHeight: 148, justifyContent: 'space-between', gap: SPACING.sm },
  coverWithoutPhoto: { minHeight: 108 },
  dimmed: { opacity: 0.35 },
  topRow: { alignItems: 'flex-start', paddingHorizontal: SPACING.md, paddingTop: SPACING.md },
  stateBadges: { flex: 1, flexWrap: 'wrap', gap: 6 },
  scoreRow: { alignItems: 'flex-end', justifyContent: 'flex-end', paddingHorizontal: SPACING.md },
  scoreBadge: { flexShrink: 1, marginBottom: SPACING.sm },
  ring: { marginBottom: -RING_SIZE / 2 },
  body: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  priceRow: { flexWrap: 'wrap', rowGap: SPACING.xs, paddingRight: RING_SIZE },
  addressRow: { alignItems: 'baseline' },
  address: { flex: 1 },
});
