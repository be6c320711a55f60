import { autorun } from 'mobx';
import { type ReactNode, useEffect } from 'react';

import { ServicesContext } from '../hooks/useServices';
import { StoresContext } from '../hooks/useStores';
import type { Services } from '../services/Services';
import type { Stores } from '../stores/openStores';

interface StoresProviderProps {
  services: Services;
  stores: Stores;
  children: ReactNode;
}

/** Provides the services and the stores, and runs the stores' background work while mounted. */
export function StoresProvider({ services, stores, children }: StoresProviderProps): ReactNode {
  useEffect(() => stores.sync.startScheduling(), [stores]);

  useEffect(() => {
    stores.photoImporter
      .recoverPendingPhotos()
      .catch((error: unknown) => console.error('recoverPendingPhotos failed', error));
  }, [stores]);

  useEffect(
    () => autorun(() => services.systemAppearance.setAppearance(stores.device.appearance)),
    [services, stores],
  );

  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>{children}</StoresContext>
    </ServicesContext>
  );
}
