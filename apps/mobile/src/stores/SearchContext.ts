import type { StoreServices } from '../services/StoreServices';
import type { DeviceStore } from './DeviceStore';
import type { LocalWrite } from './LocalWriter';

/** What the stores of one search share. The two functions are `LocalWriter`'s. */
export interface SearchContext {
  searchId: string;
  services: Pick<StoreServices, 'createId'>;
  device: DeviceStore;
  getNextUpdatedAt(record?: { updatedAt: number }): number;
  commitWrites(writes: readonly LocalWrite[]): void;
}
