import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { sumBy } from 'es-toolkit';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ProgressBar, Row, Text } from '../../components';
import type { ColorName } from '../../theme';
import { InsightCard, type InsightsProps } from './InsightCard';

const MAX_BAR_COUNT = 4;

interface GapBar {
  label: string;
  points: number;
  color: ColorName;
}

export const GapBreakdownCard = observer(function GapBreakdownCard({
  search,
  insights: { marketGap },
}: InsightsProps): ReactNode {
  const { t } = useLingui();
  if (!marketGap || marketGap.gap === 0) return null;

  const { gap, parts } = marketGap;
  const namedCount = parts.length > MAX_BAR_COUNT ? MAX_BAR_COUNT - 1 : parts.length;
  const otherCount = parts.length - namedCount;
  const bars = parts.slice(0, namedCount).map(({ criterionId, points }): GapBar => ({
    label: search.criteria.byId.get(criterionId)?.name ?? '',
    points,
    color: 'primary',
  }));
  if (otherCount > 0) {
    bars.push({
      label: t`${otherCount} others`,
      points: sumBy(parts.slice(namedCount), ({ points }) => points),
      color: 'outline',
    });
  }
  const maxPoints = Math.max(...bars.map(({ points }) => points));

  return (
    <InsightCard
      title={t`${plural(gap, { one: 'Where that point goes', other: 'Where the # points go' })}`}
    >
      {bars.map(({ label, points, color }, index) => (
        <Row
          key={index}
          accessible
          role="group"
          aria-label={t`${label}: ${plural(points, { one: '# point', other: '# points' })}`}
          gap="md"
        >
          <Text variant="label" weight="regular" style={styles.label}>
            {label}
          </Text>
          <ProgressBar fraction={points / maxPoints} color={color} style={styles.bar} />
          <Text isTabular variant="label" weight="semibold" align="right" style={styles.points}>
            {points}
          </Text>
        </Row>
      ))}
    </InsightCard>
  );
});

const styles = StyleSheet.create({
  label: { width: '42%' },
  bar: { flex: 1 },
  points: { minWidth: 22 },
});
