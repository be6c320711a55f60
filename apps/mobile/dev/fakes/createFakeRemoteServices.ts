import type { RemoteServices, StoreServices } from '../../src/services/StoreServices';
import type { FakeBackend } from './backend/FakeBackend';
import { FakeAuthClient } from './FakeAuthClient';
import { FakeConnection } from './FakeConnection';
import { InMemoryArticleClient } from './InMemoryArticleClient';
import { InMemoryPhotoStore } from './InMemoryPhotoStore';
import { InMemorySyncClient } from './InMemorySyncClient';

/** Connects one phone to `backend`. */
export function createFakeRemoteServices(
  backend: FakeBackend,
  device: Pick<StoreServices, 'tokenStorage' | 'deviceStatus' | 'photoFiles'>,
): RemoteServices {
  const connection = new FakeConnection(backend, device.tokenStorage, device.deviceStatus);
  return {
    authClient: new FakeAuthClient(connection),
    syncClient: new InMemorySyncClient(connection),
    photoStore: new InMemoryPhotoStore(connection, device.photoFiles),
    articleClient: new InMemoryArticleClient(connection),
  };
}
