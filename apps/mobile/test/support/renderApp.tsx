import path from 'node:path';

import { act, screen, userEvent } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { StoresProvider } from '../../src/shell/StoresProvider';
import { openStores } from '../../src/stores/openStores';
import type { Phone } from './createPhone';

export const ROUTES_DIRECTORY = path.join(__dirname, '../../src/app');

/** Advances Jest's fake timers, and applies every update that they and pending promises cause. */
export async function advanceTimers(durationMs = 0) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Renders the app's real routes at `initialUrl`, and turns on Jest's fake timers. */
export async function renderApp({ services, stores }: Phone, initialUrl = '/') {
  function Providers({ children }: { children: ReactNode }) {
    return (
      <StoresProvider services={services} stores={stores}>
        {children}
      </StoresProvider>
    );
  }

  const { getPathname, getSearchParams } = await renderRouter(ROUTES_DIRECTORY, {
    initialUrl,
    wrapper: Providers,
  });
  await advanceTimers();
  return { user: userEvent.setup(), getPathname, getSearchParams };
}

/** Unmounts the app, replaces `phone.stores` by reopening the database, and renders again. */
export async function restartApp(phone: Phone, initialUrl = '/') {
  await screen.unmount();
  phone.stores = await openStores(phone.services);
  return renderApp(phone, initialUrl);
}
