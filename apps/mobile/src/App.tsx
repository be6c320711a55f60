import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

import type { Services } from './services/Services';
import { AppLoader } from './shell/AppLoader';

const routes = require.context('./app', true, /\.tsx$/);

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppLoader services={services}>
      <ExpoRoot context={routes} />
    </AppLoader>
  );
}
