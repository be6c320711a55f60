import type { LucideIcon } from 'lucide-react-native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../theme';
import { Field, FIELD_CONTENT_HEIGHT, FIELD_PADDING, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface SelectFieldProps extends FieldProps {
  valueText: string;
  icon?: LucideIcon;
  onPress: () => void;
}

/** Looks like a field and opens a picker. */
export function SelectField({
  valueText,
  icon = ChevronDown,
  onPress,
  ...fieldProps
}: SelectFieldProps): ReactNode {
  return (
    <Field {...fieldProps}>
      <Touchable
        aria-label={`${fieldProps.label}, ${valueText}`}
        accessibilityHint={fieldProps.error}
        onPress={() => onPress()}
        style={styles.button}
      >
        <Text variant="control" style={styles.value}>
          {valueText}
        </Text>
        <Icon icon={icon} size={18} color="textSecondary" />
      </Touchable>
    </Field>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: FIELD_CONTENT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: FIELD_PADDING,
    paddingRight: 10,
  },
  value: { flex: 1 },
});
