import { useLingui } from '@lingui/react';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars, getLocales } from 'expo-localization';
import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { type DateTimeInputProps, DateTimeSheet } from '../components/sheets/DateTimeSheet';
import type { DateTimePickerProps } from '../services/DateTimePicker';
import { useTheme } from '../theme';

export function NativeDateTimePicker(props: DateTimePickerProps): ReactNode {
  if (Platform.OS === 'android') return <AndroidDialog {...props} />;
  return <DateTimeSheet {...props} Input={IosInput} />;
}

// The library's Android component reopens its dialog whenever a callback's identity changes.
function AndroidDialog({ isOpen, mode, value, onChange, onClose }: DateTimePickerProps): null {
  const closePicker = useEffectEvent((): void => onClose());
  const submitValue = useEffectEvent((_event: unknown, newValue: Date): void => {
    onChange(newValue);
    onClose();
  });
  const openDialog = useEffectEvent((): void =>
    DateTimePickerAndroid.open({
      mode,
      value,
      is24Hour: getCalendars()[0].uses24hourClock ?? undefined,
      onValueChange: submitValue,
      onDismiss: closePicker,
      onError: closePicker,
    }),
  );

  useEffect(() => {
    if (isOpen) openDialog();
  }, [isOpen]);
  return null;
}

function IosInput({ mode, value, onChange }: DateTimeInputProps): ReactNode {
  const { i18n } = useLingui();
  const { colors, colorScheme } = useTheme();
  // The region decides the first day of the week and the 12-hour or 24-hour clock.
  const { regionCode } = getLocales()[0];
  return (
    <DateTimePicker
      mode={mode}
      display={mode === 'date' ? 'inline' : 'spinner'}
      value={value}
      onValueChange={(_event, newValue) => onChange(newValue)}
      locale={regionCode ? `${i18n.locale}-${regionCode}` : i18n.locale}
      accentColor={colors.primary}
      themeVariant={colorScheme}
      style={styles.input}
    />
  );
}

const styles = StyleSheet.create({ input: { alignSelf: 'center' } });
