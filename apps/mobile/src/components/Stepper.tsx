import { useLingui } from '@lingui/react/macro';
import { parseNumber } from '@property-visit-notes/domain';
import { clamp } from 'es-toolkit';
import { selectionAsync } from 'expo-haptics';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { MIN_TOUCH_SIZE, FONT_FAMILIES } from '../theme';
import { Icon } from './Icon';
import { TextField, type TextFieldProps } from './TextField';
import { DISABLED_STYLE, Touchable } from './Touchable';

// iOS's numeric keypads have no minus key.
const SIGNED_KEYBOARD_TYPE = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface StepperProps extends Omit<TextFieldProps, 'unit' | 'children'> {
  /** The text as typed. */
  value: string;
  onChangeText: (text: string) => void;
  /** `min` and `max` bound the buttons only; typed text is left to validation. */
  min: number;
  max: number;
}

/** From an empty field, plus gives 1 and minus gives 0, within `min` and `max`. */
export function Stepper({ min, max, ...fieldProps }: StepperProps): ReactNode {
  const { t } = useLingui();
  const { label, value, onChangeText } = fieldProps;
  const count = parseNumber(value, 'integer');
  const isAtMin = count !== null && count <= min;
  const isAtMax = count !== null && count >= max;

  function changeCount(newCount: number): void {
    void selectionAsync();
    onChangeText(String(clamp(newCount, min, max)));
  }

  return (
    <TextField
      selectTextOnFocus
      autoCorrect={false}
      keyboardType={min < 0 ? SIGNED_KEYBOARD_TYPE : 'number-pad'}
      style={styles.input}
      {...fieldProps}
    >
      <Touchable
        aria-label={t`Decrease ${label}`}
        disabled={isAtMin}
        onPress={() => changeCount(count === null ? 0 : count - 1)}
        style={[styles.button, styles.decrease, isAtMin && DISABLED_STYLE]}
      >
        <Icon icon={Minus} size={18} color="primary" />
      </Touchable>
      <Touchable
        aria-label={t`Increase ${label}`}
        disabled={isAtMax}
        onPress={() => changeCount((count ?? 0) + 1)}
        style={[styles.button, styles.increase, isAtMax && DISABLED_STYLE]}
      >
        <Icon icon={Plus} size={18} color="primary" />
      </Touchable>
    </TextField>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: FONT_FAMILIES.semibold, textAlign: 'center' },
  button: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  decrease: { left: -1 },
  increase: { right: -1 },
});
