import { invariant } from 'es-toolkit';
import { createContext, use } from 'react';

import type { Stores } from '../stores/openStores';

export const StoresContext = createContext<Stores | null>(null);

export function useStores(): Stores {
  const stores = use(StoresContext);
  invariant(stores, 'useStores requires a StoresContext provider');
  return stores;
}
