import { useLingui } from '@lingui/react/macro';
import type { ChecklistItemId, ChecklistState } from '@property-visit-notes/domain';
import { selectionAsync } from 'expo-haptics';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { memo, type ReactNode } from 'react';

import { Icon, Row, Text, Touchable } from '../../components';
import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { CHECKLIST_ITEM_LABELS } from '../../i18n/checklistLabels';

const CHOICES = [
  { state: 'passed', icon: Check, selectedIconColor: 'onPrimary' },
  { state: 'failed', icon: X, selectedIconColor: 'onError' },
] as const;

interface ChecklistRowProps {
  itemId: ChecklistItemId;
  state: ChecklistState;
  onChange: (itemId: ChecklistItemId, state: ChecklistState) => void;
}

/** Tapping the chosen state again makes the item unchecked. */
export const ChecklistRow = memo(function ChecklistRow({
  itemId,
  state,
  onChange,
}: ChecklistRowProps): ReactNode {
  const styles = useStyles();
  const { t } = useLingui();
  const labels = CHECKLIST_ITEM_LABELS[itemId];

  function toggleState(chosenState: ChecklistState): void {
    void selectionAsync();
    onChange(itemId, chosenState === state ? 'unchecked' : chosenState);
  }

  return (
    <Row style={styles.row}>
      <Text weight="medium" color={state === 'failed' ? 'error' : 'text'} style={styles.label}>
        {t(labels.passed)}
      </Text>
      {CHOICES.map((choice) => {
        const isSelected = choice.state === state;
        return (
          <Touchable
            key={choice.state}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={t(labels[choice.state])}
            onPress={() => toggleState(choice.state)}
            style={[styles.choice, isSelected && styles[choice.state]]}
          >
            <Icon
              icon={choice.icon}
              color={isSelected ? choice.selectedIconColor : 'textSecondary'}
            />
          </Touchable>
        );
      })}
    </Row>
  );
});

const useStyles = createThemedStyles((colors) => ({
  row: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: 10 },
  label: { flex: 1 },
  choice: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.outline,
  },
  passed: { borderColor: colors.primary, backgroundColor: colors.primary },
  failed: { borderColor: colors.error, backgroundColor: colors.error },
}));
