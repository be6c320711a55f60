import type { ReactNode } from 'react';

import {
  type DateTimeInputProps,
  DateTimeSheet,
} from '../../../src/components/sheets/DateTimeSheet';
import type { DateTimePickerProps } from '../../../src/services/DateTimePicker';
import { FONT_FAMILIES, RADIUS, SPACING, useTheme } from '../../../src/theme';

function BrowserInput({ mode, title, value, onChange }: DateTimeInputProps): ReactNode {
  const { colors, colorScheme } = useTheme();
  // Swedish formats are the ISO 8601 ones that these inputs use, in local time.
  const textsByMode = {
    date: value.toLocaleDateString('sv'),
    time: value.toLocaleTimeString('sv', { timeStyle: 'short' }),
  };

  function changeText(text: string): void {
    const newTexts = { ...textsByMode, [mode]: text };
    const newValue = new Date(`${newTexts.date}T${newTexts.time}`);
    if (!Number.isNaN(newValue.getTime())) onChange(newValue);
  }

  return (
    <input
      type={mode}
      aria-label={title}
      defaultValue={textsByMode[mode]}
      onChange={({ target }) => changeText(target.value)}
      style={{
        padding: SPACING.lg,
        border: `1px solid ${colors.outline}`,
        borderRadius: RADIUS.input,
        background: colors.surface,
        color: colors.text,
        colorScheme,
        font: `16px ${FONT_FAMILIES.regular}`,
      }}
    />
  );
}

export function BrowserDateTimePicker(props: DateTimePickerProps): ReactNode {
  return <DateTimeSheet {...props} Input={BrowserInput} />;
}
