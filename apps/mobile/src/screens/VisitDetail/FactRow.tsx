import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EnergyClassBadge, Text } from '../../components';
import type { VisitFact } from '../../reports/describeVisitFacts';
import { createThemedStyles, SPACING } from '../../theme';

export function FactRow({ label, value, caption, isTotal, energyClass }: VisitFact): ReactNode {
  const styles = useStyles();
  return (
    <View accessible style={[styles.row, isTotal && styles.total]}>
      <View style={styles.cell}>
        <Text color={isTotal ? 'text' : 'textSecondary'} weight={isTotal ? 'semibold' : 'regular'}>
          {label}
        </Text>
        {caption ? (
          <Text variant="small" color="textSecondary">
            {caption}
          </Text>
        ) : null}
      </View>
      {energyClass ? (
        <EnergyClassBadge energyClass={energyClass} />
      ) : (
        <Text
          variant={isTotal ? 'header' : 'body'}
          weight={isTotal ? 'semibold' : 'medium'}
          style={styles.cell}
        >
          {value}
        </Text>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  total: { backgroundColor: colors.primaryContainer },
  cell: { maxWidth: '100%' },
}));
