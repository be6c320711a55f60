import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { type ReactNode, useCallback, useEffect, useState } from 'react';

import { RecoveryScreen } from '../screens/Recovery/RecoveryScreen';
import type { Services } from '../services/Services';
import { getDefaultLocale } from '../stores/getDefaultLocale';
import { openStores, type Stores } from '../stores/openStores';
import { FONT_ASSETS } from '../theme';
import { StoresProvider } from './StoresProvider';
import { UiProviders } from './UiProviders';

void SplashScreen.preventAutoHideAsync();

type LoadingState = { status: 'loading' | 'failed' } | { status: 'ready'; stores: Stores };

interface AppLoaderProps {
  services: Services;
  children: ReactNode;
}

/** Keeps the splash screen until the fonts and the stores are loaded, then renders `children`. */
export function AppLoader({ services, children }: AppLoaderProps): ReactNode {
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const [state, setState] = useState<LoadingState>({ status: 'loading' });

  const loadStores = useCallback((): void => {
    openStores(services).then(
      (stores) => setState({ status: 'ready', stores }),
      (error: unknown) => {
        console.error('openStores failed', error);
        setState({ status: 'failed' });
      },
    );
  }, [services]);
  useEffect(loadStores, [loadStores]);

  // After a font error, text falls back to the system font.
  const isLoading = state.status === 'loading' || !(areFontsLoaded || fontError);
  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (state.status === 'ready') {
    return (
      <StoresProvider services={services} stores={state.stores}>
        {children}
      </StoresProvider>
    );
  }
  return (
    <UiProviders locale={getDefaultLocale(services.deviceLocale)} appearance="system">
      <RecoveryScreen cause="database" onRetry={loadStores} />
    </UiProviders>
  );
}
