import { useLingui } from '@lingui/react/macro';
import type { LoanYear } from '@property-visit-notes/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Row, Text } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';

const CHART_HEIGHT = 80;
/** Above this many bars the gaps narrow, so that each bar stays wider than a gap. */
const MAX_SPACED_BAR_COUNT = 25;

interface YearlyChartProps {
  schedule: readonly LoanYear[];
  currency: string;
}

export function YearlyChart({ schedule, currency }: YearlyChartProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const styles = useStyles();
  const scale =
    CHART_HEIGHT / Math.max(...schedule.map((row) => row.principalPaid + row.interestPaid));
  const firstAndLastYears = schedule.filter(({ year }) => year === 1 || year === schedule.length);

  function describeYear({ year, principalPaid, interestPaid }: LoanYear): string {
    const capital = formatMoney(principalPaid, currency);
    const interest = formatMoney(interestPaid, currency);
    return t`In year ${year} you pay ${capital} of capital and ${interest} of interest.`;
  }

  return (
    <Card>
      <Row style={styles.spreadRow}>
        <Text role="heading" weight="semibold">{t`Paid each year`}</Text>
        <Row gap="xs" aria-hidden>
          <View style={[styles.dot, styles.capital]} />
          <Text variant="caption" color="textSecondary">{t`Capital`}</Text>
          <View style={[styles.dot, styles.secondDot, styles.interest]} />
          <Text variant="caption" color="textSecondary">{t`Interest`}</Text>
        </Row>
      </Row>
      <View
        accessible
        role="img"
        aria-label={firstAndLastYears.map(describeYear).join(' ')}
        style={[styles.bars, schedule.length > MAX_SPACED_BAR_COUNT && styles.denseBars]}
      >
        {schedule.map(({ year, principalPaid, interestPaid }) => (
          <View key={year} style={styles.bar}>
            <View style={[styles.interest, { height: interestPaid * scale }]} />
            <View style={[styles.capital, { height: principalPaid * scale }]} />
          </View>
        ))}
      </View>
      <Row aria-hidden style={styles.spreadRow}>
        {firstAndLastYears.map(({ year }) => (
          <Text key={year} variant="caption" color="textSecondary">{t`Year ${year}`}</Text>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  spreadRow: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: 0 },
  dot: { width: 7, height: 7, borderRadius: RADIUS.pill },
  secondDot: { marginLeft: SPACING.xs },
  bars: { height: CHART_HEIGHT, flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.xs },
  denseBars: { gap: 2 },
  bar: { flex: 1, overflow: 'hidden', borderRadius: 4 },
  capital: { backgroundColor: colors.primary },
  interest: { backgroundColor: colors.accent },
}));
