import { useLingui } from '@lingui/react/macro';
import { PURCHASE_COST_RATES } from '@property-visit-notes/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FieldLabel, SegmentedControl, Text } from '../../components';
import { useFormatters } from '../../i18n/formatters';
import { SPACING } from '../../theme';

interface DepartmentRateFieldProps {
  ratePercent: number;
  onChange: (ratePercent: number) => void;
}

export function DepartmentRateField({
  ratePercent,
  onChange,
}: DepartmentRateFieldProps): ReactNode {
  const { t } = useLingui();
  const { formatPercent } = useFormatters();
  const { standard, firstTimeBuyer, reduced } = PURCHASE_COST_RATES.departmentRatesPercent;
  const label = t`Département’s tax rate`;
  const options = [standard, firstTimeBuyer, reduced].map((value) => ({
    value,
    label: formatPercent(value),
  }));
  const hintsByRate: Record<number, string> = {
    [standard]: t`The rate in most départements.`,
    [firstTimeBuyer]: t`For first-time buyers of a main home, and where the rate was not raised.`,
    [reduced]: t`The rate in a few départements, such as Indre.`,
  };

  return (
    <View style={styles.field}>
      <FieldLabel>{label}</FieldLabel>
      <SegmentedControl label={label} options={options} value={ratePercent} onChange={onChange} />
      <Text variant="caption" color="textSecondary">
        {hintsByRate[ratePercent]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: SPACING.xs } });
