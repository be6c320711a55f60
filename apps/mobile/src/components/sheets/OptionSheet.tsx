import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, SPACING } from '../../theme';
import { Icon } from '../Icon';
import type { Option } from '../Option';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Sheet, type SheetProps, useCloseSheet } from './Sheet';

interface SheetOption<Value> extends Option<Value> {
  description?: string;
  leading?: ReactNode;
}

interface OptionSheetProps<Value> extends Omit<SheetProps, 'children'> {
  options: readonly SheetOption<Value>[];
  value?: Value;
  /** Runs after the sheet has closed. */
  onChange: (value: Value) => void;
}

export function OptionSheet<Value>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactNode {
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup">
        {options.map((option) => (
          <OptionRow
            key={String(option.value)}
            option={option}
            isSelected={option.value === value}
            onSelect={() => onChange(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

interface OptionRowProps {
  option: SheetOption<unknown>;
  isSelected: boolean;
  onSelect: () => void;
}

function OptionRow({ option, isSelected, onSelect }: OptionRowProps): ReactNode {
  const styles = useStyles();
  const closeSheet = useCloseSheet();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => closeSheet(onSelect)}
      style={[styles.row, isSelected && styles.selected]}
    >
      {option.leading}
      <View style={styles.texts}>
        <Text
          variant="control"
          weight={isSelected ? 'semibold' : 'medium'}
          color={isSelected ? 'primary' : 'text'}
        >
          {option.label}
        </Text>
        {option.description ? (
          <Text variant="caption" color="textSecondary">
            {option.description}
          </Text>
        ) : null}
      </View>
      {isSelected && <Icon icon={Check} color="primary" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  selected: { backgroundColor: colors.primaryContainer },
  texts: { flex: 1 },
}));
