import { expect, test } from 'vitest';

import { FakeBackend } from '../../../dev/fakes/backend/FakeBackend';
import { createFakeRemoteServices } from '../../../dev/fakes/createFakeRemoteServices';
import { FakeClock } from '../../fakes/FakeClock';
import { createDeviceServices } from '../../support/createDeviceServices';

const UNREACHABLE = { ok: false, failure: { kind: 'unreachable' } };

async function connectPhone(backend: FakeBackend) {
  const device = await createDeviceServices();
  return { ...device, ...createFakeRemoteServices(backend, device) };
}

test('is unreachable only from the phone that is offline', async () => {
  const backend = new FakeBackend(new FakeClock());
  const offlinePhone = await connectPhone(backend);
  const onlinePhone = await connectPhone(backend);

  offlinePhone.deviceStatus.setOnline(false);

  expect(await offlinePhone.articleClient.listArticles('en', null)).toEqual(UNREACHABLE);
  expect(await onlinePhone.articleClient.listArticles('en', null)).toMatchObject({ ok: true });
});

test('is unreachable while the backend is set unreachable', async () => {
  const backend = new FakeBackend(new FakeClock());
  const { syncClient } = await connectPhone(backend);

  backend.isReachable = false;

  expect(await syncClient.listSearches()).toEqual(UNREACHABLE);
});
