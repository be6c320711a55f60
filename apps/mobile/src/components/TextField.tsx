import { compact } from 'es-toolkit';
import { type ComponentRef, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createThemedStyles, SPACING, TEXT_STYLES, useTheme } from '../theme';
import { Field, FIELD_CONTENT_HEIGHT, FIELD_PADDING, type FieldProps } from './Field';
import { DEFAULT_MAX_FONT_SCALE, Text } from './Text';

export type TextInputInstance = ComponentRef<typeof TextInput>;

// `maxLength` is omitted because it truncates pasted text silently.
export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'maxLength'> {
  unit?: string;
  ref?: Ref<TextInputInstance>;
  /** Controls inside the outline, after the text. */
  children?: ReactNode;
}

const NEXT_FIELD_PROPS: TextInputProps = {
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
};

export function TextField({
  label,
  error,
  hint,
  isFromListing,
  containerRef,
  unit,
  children,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors, colorScheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const { multiline, returnKeyType, style, onFocus, onBlur } = inputProps;

  return (
    <Field {...{ label, error, hint, isFromListing, isFocused, containerRef }}>
      <TextInput
        aria-label={label}
        accessibilityHint={compact([unit, error ?? hint]).join('. ')}
        maxFontSizeMultiplier={DEFAULT_MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.primary}
        keyboardAppearance={colorScheme}
        returnKeyType={multiline ? 'default' : 'done'}
        {...(returnKeyType === 'next' && NEXT_FIELD_PROPS)}
        {...inputProps}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          multiline && styles.multiline,
          unit ? styles.inputWithUnit : null,
          style,
        ]}
      />
      {unit ? (
        <Text variant="control" color="textSecondary" style={styles.unit}>
          {unit}
        </Text>
      ) : null}
      {children}
    </Field>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // No lineHeight: on iOS it shifts the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: FIELD_CONTENT_HEIGHT,
    paddingHorizontal: FIELD_PADDING,
    paddingVertical: SPACING.sm,
    fontFamily: TEXT_STYLES.control.fontFamily,
    fontSize: TEXT_STYLES.control.fontSize,
    color: colors.text,
    // `Field` draws the focus indicator.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: {
    minHeight: 92,
    maxHeight: 220,
    paddingVertical: SPACING.md,
    lineHeight: TEXT_STYLES.control.lineHeight,
    textAlignVertical: 'top',
  },
  inputWithUnit: { paddingRight: SPACING.xs },
  unit: { paddingRight: FIELD_PADDING },
}));
