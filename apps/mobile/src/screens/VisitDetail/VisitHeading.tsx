import { computePricePerM2 } from '@property-visit-notes/domain';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, ScoreRing, Text } from '../../components';
import { useNow } from '../../hooks/useNow';
import { useFormatters } from '../../i18n/formatters';
import { SPACING } from '../../theme';
import { MemberAvatar } from '../shared/MemberAvatar';
import type { ScoredVisitProps } from './VisitProps';

/** A longer address is set in smaller type. */
const MAX_TITLE_LENGTH = 60;

export const VisitHeading = observer(function VisitHeading({
  search,
  visit,
  profile,
}: ScoredVisitProps): ReactNode {
  const { formatPrice, formatPricePerM2, formatDate, formatTime } = useFormatters();
  const nowMs = useNow();
  const { currency } = search.record;
  const { score, isProvisional } = profile.getVisitScore(visit.id);
  const pricePerM2 = formatPricePerM2(computePricePerM2(visit), currency);

  return (
    <Row gap="md" style={styles.heading}>
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={visit.addressLabel.length > MAX_TITLE_LENGTH ? 'heading' : 'title'}
          selectable
        >
          {visit.addressLabel}
        </Text>
        <View style={styles.priceLine}>
          <Text variant="price">{formatPrice(visit, currency)}</Text>
          <Text variant="caption" color="textSecondary">
            {`${pricePerM2} · ${formatDate(visit.visitedAt, nowMs)}, ${formatTime(visit.visitedAt)}`}
          </Text>
        </View>
      </View>
      <View>
        <ScoreRing size="large" score={score} isProvisional={isProvisional} />
        {profile !== search.ownProfile && (
          <View style={styles.avatar}>
            <MemberAvatar search={search} userId={profile.id} size={22} />
          </View>
        )}
      </View>
    </Row>
  );
});

const styles = StyleSheet.create({
  heading: { alignItems: 'flex-start' },
  texts: { flex: 1, gap: SPACING.xs },
  priceLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: SPACING.sm,
  },
  avatar: { position: 'absolute', right: -SPACING.xs, bottom: -SPACING.xs },
});
