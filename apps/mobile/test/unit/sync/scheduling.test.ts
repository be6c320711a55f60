import { expect, test, vi } from 'vitest';

import {
  createLocalPhone,
  createSyncedSearch,
  delayNextResponse,
  startScheduling,
} from './createSyncedSearch';

async function createScheduledPhone() {
  const phone = await createSyncedSearch();
  const stopScheduling = await startScheduling(phone);
  const listSearches = vi.spyOn(phone.services.syncClient, 'listSearches');
  return { ...phone, stopScheduling, getPollCount: () => listSearches.mock.calls.length };
}

test('sends an edit within a second', async () => {
  const { search, visitId, getServerRecords } = await createScheduledPhone();

  search.visits.updateVisit(visitId, { price: 230_000 });
  await vi.advanceTimersByTimeAsync(1000);

  expect(getServerRecords().visits[0].price).toBe(230_000);
});

test('syncs once for a burst of taps', async () => {
  const { search, criterionId, getPollCount } = await createScheduledPhone();

  for (const weight of [1, 2, 3, 4, 5]) {
    search.priorities.setPriority(criterionId, { weight });
    await vi.advanceTimersByTimeAsync(200);
  }
  await vi.advanceTimersByTimeAsync(1000);

  expect(getPollCount()).toBe(1);
});

test('polls every 15 seconds in the foreground', async () => {
  const { getPollCount } = await createScheduledPhone();

  await vi.advanceTimersByTimeAsync(45_000);

  expect(getPollCount()).toBe(3);
});

test.each([
  ['in the background', (phone) => phone.services.deviceStatus.setInForeground(false)],
  ['offline', (phone) => phone.services.deviceStatus.setOnline(false)],
  ['after scheduling stops', (phone) => phone.stopScheduling()],
  ['after sign-out', (phone) => phone.account.forceSignOut()],
])('does not poll %s', async (_state, enterState) => {
  const phone = await createScheduledPhone();

  await enterState(phone);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(phone.getPollCount()).toBe(0);
});

test('stops polling once the sign-in has expired', async () => {
  const { backend, device, getPollCount } = await createScheduledPhone();

  backend.accounts.endUserSessions(device.userId);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(getPollCount()).toBe(1);
});

test('makes no request in local mode', async () => {
  const phone = await createLocalPhone();
  const listSearches = vi.spyOn(phone.services.syncClient, 'listSearches');

  await startScheduling(phone);
  await vi.advanceTimersByTimeAsync(60_000);

  expect(listSearches).not.toHaveBeenCalled();
});

test('syncs on returning to the foreground', async () => {
  const { services, getPollCount } = await createScheduledPhone();
  services.deviceStatus.setInForeground(false);

  services.deviceStatus.setInForeground(true);
  await vi.advanceTimersByTimeAsync(0);

  expect(getPollCount()).toBe(1);
});

test('sends the last edit at once on moving to the background', async () => {
  const { services, search, visitId, getServerRecords } = await createScheduledPhone();
  search.visits.updateVisit(visitId, { price: 230_000 });

  services.deviceStatus.setInForeground(false);
  await vi.advanceTimersByTimeAsync(0);

  expect(getServerRecords().visits[0].price).toBe(230_000);
});

test('sends offline edits on reconnection', async () => {
  const { services, search, visitId, getServerRecords } = await createScheduledPhone();
  services.deviceStatus.setOnline(false);
  search.visits.updateVisit(visitId, { price: 230_000 });
  await vi.advanceTimersByTimeAsync(5000);

  services.deviceStatus.setOnline(true);
  await vi.advanceTimersByTimeAsync(0);

  expect(getServerRecords().visits[0].price).toBe(230_000);
});

test('runs one sync at a time, and one more for all the requests made meanwhile', async () => {
  const { services, sync, search, visitId, getPollCount } = await createScheduledPhone();
  const deliverResponse = delayNextResponse(services.syncClient, 'updateVisit');
  search.visits.updateVisit(visitId, { price: 230_000 });
  await vi.advanceTimersByTimeAsync(50_000);
  expect(getPollCount()).toBe(0);

  deliverResponse();
  await sync.syncNow();

  expect(getPollCount()).toBe(2);
});

test('gives the account the language chosen in the app', async () => {
  const { backend, device } = await createScheduledPhone();

  device.updateState({ locale: 'fr' });
  await vi.advanceTimersByTimeAsync(1000);

  expect(backend.accounts.requireUser(device.userId).locale).toBe('fr');
});
