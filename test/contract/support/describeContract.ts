import { describe } from 'vitest';

import { FAKE_SIGN_IN_CODE } from '../../../apps/mobile/dev/fakes/backend/FakeAccounts';
import { FakeBackend } from '../../../apps/mobile/dev/fakes/backend/FakeBackend';
import { createFakeRemoteServices } from '../../../apps/mobile/dev/fakes/createFakeRemoteServices';
import { InMemoryTokenStorage } from '../../../apps/mobile/dev/fakes/InMemoryTokenStorage';
import { createHttpServices } from '../../../apps/mobile/src/adapters/http/createHttpServices';
import type { RemoteServices } from '../../../apps/mobile/src/services/StoreServices';
import { FakeClock } from '../../../apps/mobile/test/fakes/FakeClock';
import { FakeDeviceStatus } from '../../../apps/mobile/test/fakes/FakeDeviceStatus';
import { FetchFileTransfer } from '../../../apps/mobile/test/fakes/FetchFileTransfer';
import { InMemoryPhotoFiles } from '../../../apps/mobile/test/fakes/InMemoryPhotoFiles';
import { startSyncServer } from '../../sync/support/startSyncServer';

export type Phone = RemoteServices & ReturnType<typeof createDevice>;

export interface Backend {
  clock: Pick<FakeClock, 'getTime' | 'advanceMs' | 'advanceDays'>;
  connectPhone(): Phone;
  getSignInCode(email: string): string;
}

function createDevice() {
  return {
    tokenStorage: new InMemoryTokenStorage(),
    photoFiles: new InMemoryPhotoFiles(),
    deviceStatus: new FakeDeviceStatus(),
  };
}

function createInMemoryBackend(): Backend {
  const clock = new FakeClock();
  const backend = new FakeBackend(clock);
  return {
    clock,
    getSignInCode: () => FAKE_SIGN_IN_CODE,
    connectPhone() {
      const device = createDevice();
      return { ...device, ...createFakeRemoteServices(backend, device) };
    },
  };
}

async function startHttpBackend(): Promise<Backend> {
  const { url: apiUrl, clock, getLastSignInCode } = await startSyncServer();
  return {
    clock,
    getSignInCode: getLastSignInCode,
    connectPhone() {
      const device = createDevice();
      const fileTransfer = new FetchFileTransfer(device.photoFiles);
      const options = { ...device, apiUrl, fetch, fileTransfer, retryDelaysMs: [] };
      return { ...device, ...createHttpServices(options) };
    },
  };
}

/**
 * Runs the same tests against the in-memory fake and against the HTTP adapter on a real server. They
 * share each backend, so every test creates its own accounts and searches.
 */
export async function describeContract(title: string, defineTests: (backend: Backend) => void) {
  const httpBackend = await startHttpBackend();
  describe(`${title}, in memory`, () => defineTests(createInMemoryBackend()));
  describe(`${title}, over HTTP`, () => defineTests(httpBackend));
}
