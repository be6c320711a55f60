import type { Locale } from '@property-visit-notes/domain';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { type ComponentProps, type ReactNode, useEffect } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastProvider } from '../components/ToastProvider';
import { LocaleProvider } from '../i18n/LocaleProvider';
import { ThemeProvider, useTheme } from '../theme';

interface UiProvidersProps extends ComponentProps<typeof ThemeProvider> {
  locale: Locale;
}

/** Everything that the design system needs. It reads no store, so it also works without a database. */
export function UiProviders({ locale, appearance, children }: UiProvidersProps): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeProvider appearance={appearance}>
            <ThemedWindow />
            <LocaleProvider locale={locale}>
              <ToastProvider>{children}</ToastProvider>
            </LocaleProvider>
          </ThemeProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

/** Colours the status bar, and the window background that shows during screen transitions. */
function ThemedWindow(): ReactNode {
  const { colors, colorScheme } = useTheme();
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors]);
  return <StatusBar style={colorScheme === 'dark' ? 'light' : 'dark'} />;
}
