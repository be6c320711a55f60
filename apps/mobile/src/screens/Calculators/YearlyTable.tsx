import { useLingui } from '@lingui/react/macro';
import type { LoanYear } from '@property-visit-notes/domain';
import type { ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Card, Text } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import { createThemedStyles, SPACING } from '../../theme';

/** The width of a tabular digit in the caption type, at the default text size. */
const DIGIT_WIDTH = 8;
const YEAR_COLUMN_LENGTH = 4;
const MIN_AMOUNT_COLUMN_LENGTH = 9;

interface YearlyTableProps {
  schedule: readonly LoanYear[];
  currency: string;
}

/** Scrolls sideways when long amounts or large text make it wider than the screen. */
export function YearlyTable({ schedule, currency }: YearlyTableProps): ReactNode {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  const { fontScale } = useWindowDimensions();
  const styles = useStyles();

  const rows = schedule.map(({ year, principalPaid, interestPaid, remainingPrincipal }) => {
    const capital = formatMoney(principalPaid, currency);
    const interest = formatMoney(interestPaid, currency);
    const balance = formatMoney(remainingPrincipal, currency);
    const label = t`Year ${year}: capital ${capital}, interest ${interest}, still owed ${balance}`;
    return { year, label, amounts: [capital, interest, balance] };
  });
  const amountLengths = rows.flatMap(({ amounts }) => amounts.map(({ length }) => length));
  const yearStyle = { width: YEAR_COLUMN_LENGTH * DIGIT_WIDTH * fontScale };
  const amountStyle = {
    flexGrow: 1,
    width: Math.max(MIN_AMOUNT_COLUMN_LENGTH, ...amountLengths) * DIGIT_WIDTH * fontScale,
  };

  return (
    <Card isPadded={false}>
      <Text role="heading" weight="semibold" style={styles.title}>{t`Year by year`}</Text>
      <ScrollView horizontal contentContainerStyle={styles.table}>
        <View aria-hidden style={styles.row}>
          <Text variant="small" weight="medium" color="textSecondary" style={yearStyle}>
            {t({ message: 'Year', context: 'narrow column' })}
          </Text>
          {[t`Capital`, t`Interest`, t`Still owed`].map((header) => (
            <Text
              key={header}
              variant="small"
              weight="medium"
              color="textSecondary"
              align="right"
              style={amountStyle}
            >
              {header}
            </Text>
          ))}
        </View>
        {rows.map(({ year, label, amounts }) => (
          <View
            key={year}
            accessible
            role="group"
            aria-label={label}
            style={[styles.row, styles.bodyRow]}
          >
            <Text variant="caption" color="textSecondary" isTabular style={yearStyle}>
              {year}
            </Text>
            {amounts.map((amount, index) => (
              <Text key={index} variant="caption" align="right" isTabular style={amountStyle}>
                {amount}
              </Text>
            ))}
          </View>
        ))}
      </ScrollView>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  title: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg },
  table: { flexGrow: 1, flexDirection: 'column', paddingBottom: SPACING.xs },
  row: { flexDirection: 'row', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  bodyRow: { borderTopWidth: 1, borderTopColor: colors.border },
}));
