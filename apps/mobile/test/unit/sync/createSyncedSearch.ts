import { onTestFinished, vi } from 'vitest';

import { FAKE_SIGN_IN_CODE } from '../../../dev/fakes/backend/FakeAccounts';
import { FakeBackend } from '../../../dev/fakes/backend/FakeBackend';
import { createFakeRemoteServices } from '../../../dev/fakes/createFakeRemoteServices';
import { FailingSqliteExecutor } from '../../../dev/fakes/FailingSqliteExecutor';
import { openStores } from '../../../src/stores/openStores';
import { createDeviceServices } from '../../support/createDeviceServices';
import { buildSearchFields, buildVisitFields } from '../../support/factories';

type Phone = Awaited<ReturnType<typeof createLocalPhone>>;

export async function createLocalPhone(sharedBackend?: FakeBackend) {
  const device = await createDeviceServices();
  const backend = sharedBackend ?? new FakeBackend(device.clock);
  const services = {
    ...device,
    ...createFakeRemoteServices(backend, device),
    sqliteExecutor: new FailingSqliteExecutor(device.sqliteExecutor),
  };
  return { backend, clock: device.clock, services, stores: await openStores(services) };
}

async function createSignedInPhone(email: string, sharedBackend?: FakeBackend) {
  const phone = await createLocalPhone(sharedBackend);
  await phone.stores.account.requestCode(email);
  await phone.stores.account.verifyCode(email, FAKE_SIGN_IN_CODE);
  return phone;
}

/** Returns a signed-in phone whose one search, with one visit, is on the in-memory backend. */
export async function createSyncedSearch() {
  const phone = await createSignedInPhone('camille@example.com');
  const { notebook, photoImporter, sync } = phone.stores;
  const searchId = notebook.createSearch(buildSearchFields(), ['Brightness']);
  const search = notebook.getSearch(searchId);
  const visitId = search.visits.createVisit(buildVisitFields());
  await sync.syncNow();

  return {
    ...phone,
    ...phone.stores,
    search,
    searchId,
    visitId,
    criterionId: search.criteria.all[0].id,
    getServerRecords: () => phone.backend.searchesById.get(searchId).getChanges(0),
    addPhoto: (targetVisitId = visitId) => {
      phone.clock.advanceMs(1000);
      return photoImporter.addPhotos(
        { searchId, visitId: targetVisitId, isDraft: false },
        'camera',
      );
    },
  };
}

/** Returns the phone of a second account that has joined the search of `owner`. */
export async function joinAsRelative(owner: Phone & { searchId: string }) {
  const phone = await createSignedInPhone('sam@example.com', owner.backend);
  const invitation = await owner.stores.sharing.createInvitation(owner.searchId);
  await phone.stores.sharing.joinSearch(invitation.value.code);
  return { ...phone, ...phone.stores, search: phone.stores.notebook.getSearch(owner.searchId) };
}

/** Turns on fake timers, starts automatic syncs, and lets the first one end. */
export async function startScheduling({ stores }: Phone) {
  vi.useFakeTimers();
  const stopScheduling = stores.sync.startScheduling();
  onTestFinished(() => {
    stopScheduling();
    vi.useRealTimers();
  });
  await vi.advanceTimersByTimeAsync(0);
  return stopScheduling;
}

/** Makes the fake's method withhold its next response, and returns the function that delivers it. */
export function delayNextResponse(fake, methodName: string) {
  const method = fake[methodName].bind(fake);
  const { promise, resolve } = Promise.withResolvers<void>();
  vi.spyOn(fake, methodName).mockImplementationOnce(async (...parameters) => {
    const result = await method(...parameters);
    await promise;
    return result;
  });
  return resolve;
}
