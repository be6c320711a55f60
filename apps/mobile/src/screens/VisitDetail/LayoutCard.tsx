import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Text } from '../../components';
import type { VisitFact } from '../../reports/describeVisitFacts';
import { SPACING } from '../../theme';

export function LayoutCard({ facts }: { facts: VisitFact[] }): ReactNode {
  return (
    <Card style={styles.card}>
      {facts.map(({ label, value }) => (
        <View key={label} accessible style={styles.fact}>
          <Text variant="control" weight="semibold">
            {value}
          </Text>
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  fact: { flexGrow: 1, alignItems: 'center' },
});
