import { round, sumBy } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Divider, Row, Text } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import { SPACING } from '../../theme';

interface BreakdownItem {
  label: string;
  amount: number;
}

interface BreakdownProps {
  items: readonly BreakdownItem[];
  /** Receives the sum of `items` as they are displayed, so that the rows add up to the cent. */
  getTotals: (itemSum: number) => BreakdownItem[];
  currency: string;
}

export function Breakdown({ items, getTotals, currency }: BreakdownProps): ReactNode {
  const totals = getTotals(sumBy(items, ({ amount }) => round(amount, 2)));
  return (
    <Card style={styles.card}>
      {items.map((item) => (
        <BreakdownRow key={item.label} {...item} currency={currency} />
      ))}
      <Divider />
      {totals.map((item) => (
        <BreakdownRow key={item.label} {...item} currency={currency} isTotal />
      ))}
    </Card>
  );
}

function BreakdownRow({
  label,
  amount,
  currency,
  isTotal = false,
}: BreakdownItem & { currency: string; isTotal?: boolean }): ReactNode {
  const { formatMoneyWithCents } = useFormatters();
  const weight = isTotal ? 'semibold' : 'regular';
  return (
    <Row accessible style={styles.row}>
      <Text weight={weight} color={isTotal ? 'text' : 'textSecondary'} style={styles.label}>
        {label}
      </Text>
      <Text weight={weight} isTabular>
        {formatMoneyWithCents(round(amount, 2), currency)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  row: { flexWrap: 'wrap', alignItems: 'flex-start', justifyContent: 'flex-end', rowGap: 0 },
  label: { flexGrow: 1, flexBasis: '45%' },
});
