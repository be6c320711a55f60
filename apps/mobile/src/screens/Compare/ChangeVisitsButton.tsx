import { useLingui } from '@lingui/react/macro';
import type { SearchGoal } from '@property-visit-notes/domain';
import ListChecks from 'lucide-react-native/icons/list-checks';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon, Text, Touchable } from '../../components';
import { SPACING } from '../../theme';

interface ChangeVisitsButtonProps {
  goal: SearchGoal;
  onPress: () => void;
}

/** Unlike a text `Button`, its label wraps flush left, to fit the table's corner. */
export function ChangeVisitsButton({ goal, onPress }: ChangeVisitsButtonProps): ReactNode {
  const { t } = useLingui();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Icon icon={ListChecks} size={16} color="primary" />
      <Text variant="label" weight="semibold" color="primary" style={styles.label}>
        {goal === 'sell' ? t`Change homes` : t`Change visits`}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, padding: SPACING.xs },
  label: { flex: 1 },
});
