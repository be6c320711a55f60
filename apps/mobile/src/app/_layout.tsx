import { useLingui } from '@lingui/react/macro';
import { type ErrorBoundaryProps, Stack, ThemeProvider } from 'expo-router';
import { observer } from 'mobx-react-lite';
import type { ReactNode } from 'react';

import { useStores } from '../hooks/useStores';
import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen';
import { ScreenErrorBoundary } from '../screens/Recovery/ScreenErrorBoundary';
import { UiProviders } from '../shell/UiProviders';
import { useNavigationTheme, useStackScreenOptions } from '../theme';

export const unstable_settings = {
  // A deep link opens above the tabs, so there is always a screen to go back to.
  anchor: '(tabs)',
  screenErrorBoundary: ScreenErrorBoundary,
};

const SEARCH = 'searches/[searchId]';
const VISIT = `${SEARCH}/visits/[visitId]`;

// A screen without a header still needs a title: iOS labels the next screen's back button with it,
// and the default is the route's name.
function RootStack(): ReactNode {
  const { t } = useLingui();
  const navigationTheme = useNavigationTheme();
  const screenOptions = useStackScreenOptions();
  return (
    <ThemeProvider value={navigationTheme}>
      <Stack screenOptions={screenOptions}>
        <Stack.Screen name="(tabs)" options={{ title: t`Back`, headerShown: false }} />
        <Stack.Screen name="articles/[articleId]" />

        <Stack.Screen name="sign-in" options={{ title: t`Sign in`, headerShown: false }} />
        <Stack.Screen name="join/index" />
        <Stack.Screen name="join/[code]" />
        <Stack.Screen name="sync-status" />

        <Stack.Screen name="searches/new" options={{ presentation: 'modal' }} />
        <Stack.Screen name={`${SEARCH}/edit`} options={{ presentation: 'modal' }} />
        <Stack.Screen name={`${SEARCH}/members`} />

        <Stack.Screen name={`${SEARCH}/visits/new`} options={{ presentation: 'modal' }} />
        <Stack.Screen name={`${VISIT}/index`} options={{ title: t`Visit`, headerShown: false }} />
        <Stack.Screen name={`${VISIT}/edit`} options={{ presentation: 'modal' }} />
        <Stack.Screen name={`${VISIT}/rate`} options={{ presentation: 'modal' }} />
        <Stack.Screen name={`${VISIT}/checklist`} />
        <Stack.Screen
          name={`${VISIT}/photos`}
          options={{ presentation: 'fullScreenModal', animation: 'fade', headerShown: false }}
        />
      </Stack>
    </ThemeProvider>
  );
}

export default observer(function RootLayout(): ReactNode {
  const { device } = useStores();
  return (
    <UiProviders locale={device.locale} appearance={device.appearance}>
      <RootStack />
    </UiProviders>
  );
});

/** Catches the errors outside any screen: in a layout, a header or the tab bar. */
export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactNode {
  const { device } = useStores();
  return (
    <UiProviders locale={device.locale} appearance={device.appearance}>
      <RecoveryScreen cause="render" onRetry={() => void retry()} />
    </UiProviders>
  );
}
