import { noop, range } from 'es-toolkit';
import { reaction } from 'mobx';
import { expect, test, vi } from 'vitest';

import { openStores } from '../../../src/stores/openStores';
import { buildDraft, buildVisitFields } from '../../support/factories';
import { openLocalSearch } from '../stores/openLocalSearch';
import { createSyncedSearch, joinAsRelative, startScheduling } from './createSyncedSearch';

function recordValues(getValue: () => unknown) {
  const values = [];
  reaction(getValue, (value) => values.push(value), { fireImmediately: true });
  return values;
}

test('a visit is local without an account', async () => {
  const { sync, search, visitId } = await openLocalSearch();

  expect(sync.getVisitSyncState(search.visits.requireVisit(visitId))).toBe('local');
});

test('a visit is pending from its rating until the next sync', async () => {
  const { sync, search, visitId, criterionId } = await createSyncedSearch();
  const states = recordValues(() => sync.getVisitSyncState(search.visits.requireVisit(visitId)));

  search.ratings.setRatings(visitId, { [criterionId]: 4 });
  await sync.syncNow();

  expect(states).toEqual(['synced', 'pending', 'synced']);
});

test('the status follows an edit through its sync', async () => {
  const { sync, search, visitId } = await createSyncedSearch();
  const statuses = recordValues(() => sync.status);

  search.visits.updateVisit(visitId, { price: 230_000 });
  await sync.syncNow();

  expect(statuses).toEqual(['synced', 'pending', 'syncing', 'synced']);
});

test('an idle poll does not change the status', async () => {
  const { sync } = await createSyncedSearch();
  const statuses = recordValues(() => sync.status);

  await sync.syncNow();

  expect(statuses).toEqual(['synced']);
});

test.each([
  ['offline', (phone) => phone.services.deviceStatus.setOnline(false)],
  ['unreachable', (phone) => (phone.backend.isReachable = false)],
  ['sessionExpired', (phone) => phone.backend.accounts.endUserSessions(phone.device.userId)],
])('reports the status %s', async (status, causeStatus) => {
  const phone = await createSyncedSearch();
  await startScheduling(phone);

  causeStatus(phone);

  expect(await phone.sync.syncNow()).toBe(status);
  expect(phone.sync.status).toBe(status);
});

test('lastSyncedAt is the time of the last successful sync', async () => {
  const { sync, clock, backend } = await createSyncedSearch();
  const syncedAt = clock.getTime();
  clock.advanceDays(1);
  backend.isReachable = false;

  await sync.syncNow();

  expect(sync.lastSyncedAt).toBe(syncedAt);
});

test('counts a new visit with its edits, ratings and checklist as one change', async () => {
  const { sync, search, criterionId } = await createSyncedSearch();

  const visitId = search.visits.createVisit(buildVisitFields());
  search.visits.updateVisit(visitId, { price: 230_000, pros: 'Bright' });
  search.ratings.setRatings(visitId, { [criterionId]: 4 });
  search.visits.setChecklistItem(visitId, 'damp', 'passed');

  expect(sync.pendingChangeCount).toBe(1);
});

test('counts a new photo as a photo only', async () => {
  const { sync, addPhoto } = await createSyncedSearch();

  await addPhoto();

  expect([sync.pendingChangeCount, sync.pendingPhotoCount]).toEqual([0, 1]);
});

test('stops counting a rating whose criterion is deleted', async () => {
  const { sync, search, visitId, criterionId } = await createSyncedSearch();
  search.ratings.setRatings(visitId, { [criterionId]: 4 });

  search.criteria.deleteCriterion(criterionId);

  expect(sync.pendingChangeCount).toBe(1);
});

test('counts the same changes at the next launch', async () => {
  const { services, search, visitId, criterionId } = await createSyncedSearch();
  search.visits.updateVisit(visitId, { price: 230_000 });
  search.priorities.setPriority(criterionId, { weight: 5 });

  expect((await openStores(services)).sync.pendingChangeCount).toBe(2);
});

test('a tap and a keystroke read no row of a long queue', async () => {
  const { services, sync, search, visitId, criterionId } = await createSyncedSearch();
  range(50).forEach(() => search.visits.createVisit(buildVisitFields()));
  recordValues(() => [sync.status, sync.pendingChangeCount]);
  const executeStatement = vi.spyOn(services.sqliteExecutor, 'executeStatement');

  search.ratings.setRatings(visitId, { [criterionId]: 4 });
  search.drafts.saveDraft(buildDraft());

  expect(executeStatement.mock.results.flatMap(({ value }) => value)).toEqual([]);
});

test('a push scans the queue once, however many requests it sends', async () => {
  const { services, sync, search } = await createSyncedSearch();
  const { sqliteExecutor } = services;
  range(5).forEach(() => search.visits.createVisit(buildVisitFields()));
  const executeStatement = vi.spyOn(sqliteExecutor, 'executeStatement');

  await sync.syncNow();

  const queryPlans = executeStatement.mock.calls.map(([sql, parameters]) =>
    sqliteExecutor.executeStatement(`explain query plan ${sql}`, parameters).join(),
  );
  expect(queryPlans.filter((plan) => plan.includes('SCAN pendingChanges'))).toHaveLength(1);
});

test.each([
  ['a push', 'owner'],
  ['a pull', 'relative'],
])('a full disk during %s does not stop later syncs', async (_step, editorRole) => {
  const owner = await createSyncedSearch();
  const relative = await joinAsRelative(owner);
  ({ owner, relative })[editorRole].search.visits.updateVisit(owner.visitId, { price: 230_000 });
  await relative.sync.syncNow();
  vi.spyOn(console, 'warn').mockImplementationOnce(noop);
  owner.services.sqliteExecutor.isDiskFull = true;
  expect(await owner.sync.syncNow()).toBe('storageFailed');

  owner.services.sqliteExecutor.isDiskFull = false;
  await owner.sync.syncNow();

  expect(owner.sync.status).toBe('synced');
  expect(owner.search.visits.requireVisit(owner.visitId).price).toBe(230_000);
});
