import { expect, test } from 'vitest';

import { addSearch, createEmail, createFamily, syncPhones } from './support/createFamily';
import { failRequest } from './support/FaultyNetwork';
import { startSyncServer } from './support/startSyncServer';
import type { SyncPhone } from './support/SyncPhone';

const server = await startSyncServer();

async function expectNoAccountData({ services, stores }: SyncPhone) {
  const selectValues = (sql: string) => services.sqliteExecutor.executeStatement(sql, []).flat();
  const populatedTables = selectValues("select name from sqlite_schema where type = 'table'")
    .filter((table) => !/^(sqlite_|__drizzle|deviceState|article)/.test(table))
    .filter((table) => selectValues(`select 1 from ${table}`).length > 0);

  expect(populatedTables).toEqual([]);
  expect(stores.notebook.searches).toEqual([]);
  expect(stores.device.state).toMatchObject({ account: null, lastSyncedAt: null });
  expect(await services.photoFiles.listPaths()).toEqual([]);
  expect(await services.tokenStorage.readTokens()).toBeNull();
}

test('sends the last edit and photo, then removes the account’s data', async () => {
  const { owner, member } = await createFamily(server);
  owner.editVisit({ notes: 'Damp cellar' });
  await owner.addPhoto();

  expect(await owner.stores.account.signOut()).toBe('signedOut');
  await syncPhones(member);

  expect(member.visit.notes).toBe('Damp cellar');
  expect(member.search.photos.all).toMatchObject([{ uploadState: 'done' }]);
  await expectNoAccountData(owner);
});

test('ends the session on the server', async () => {
  const { owner } = await createFamily(server);
  const { tokenStorage, syncClient } = owner.services;
  const tokens = await tokenStorage.readTokens();

  await owner.stores.account.signOut();

  await tokenStorage.writeTokens(tokens);
  expect((await syncClient.listSearches()).failure).toEqual({ kind: 'sessionExpired' });
});

test('stops to report what is unsent', async () => {
  const { owner } = await createFamily(server);
  const { account } = owner.stores;
  owner.network.defaultInterceptor = failRequest;
  owner.editVisit({ price: 230_000 });
  owner.draftNotes('Damp cellar');
  await owner.addPhoto();

  expect(await account.signOut()).toBe('hasUnsentData');
  expect(account.unsentCounts).toEqual({ changeCount: 1, draftCount: 1, photoCount: 1 });
});

test('stops for the unsent text that a notice keeps', async () => {
  const { owner, member } = await createFamily(server);
  member.editVisit({ notes: 'Damp cellar' });
  owner.search.deleteSearch();
  await syncPhones(owner);

  expect(await member.stores.account.signOut()).toBe('hasUnsentData');
});

test.each([
  ['signOut', /^GET/],
  ['deleteAccount', /^DELETE \/v1\/me$/],
])('a slow %s leaves the local search created after a forced sign-out', async (method, pattern) => {
  const { owner } = await createFamily(server);
  const { account, notebook } = owner.stores;
  owner.network.runBeforeNextResponse(pattern, async () => {
    await account.forceSignOut();
    addSearch(owner);
  });

  await account[method]();

  expect(notebook.searches).toHaveLength(1);
});

test('works without a connection once the loss is confirmed', async () => {
  const { owner } = await createFamily(server);
  owner.network.defaultInterceptor = failRequest;
  owner.draftNotes('Damp cellar');
  await owner.addPhoto();

  await owner.stores.account.forceSignOut();

  await expectNoAccountData(owner);
});

test.each([
  ['push', /^PATCH/],
  ['poll', /^GET \/v1\/searches$/],
  ['pull', /\/changes$/],
  ['upload', /^PUT/],
])('a %s in flight writes nothing afterwards', async (_request, pattern) => {
  const { owner } = await createFamily(server);
  owner.search.updateSearch({ city: 'Lyon' });
  await owner.addPhoto();
  owner.network.runBeforeNextResponse(pattern, () => owner.stores.account.forceSignOut());

  await owner.syncNow();

  await expectNoAccountData(owner);
});

test('a second account on the same phone neither sees nor uploads the first one’s data', async () => {
  const { owner } = await createFamily(server);
  owner.editVisit({ notes: 'Damp cellar' });
  await owner.addPhoto();
  await owner.stores.account.forceSignOut();

  const requestLines = await owner.network.recordRequests(async () => {
    await owner.signIn(createEmail());
    await syncPhones(owner);
  });

  expect(owner.stores.notebook.searches).toEqual([]);
  expect(requestLines.filter((line) => line.includes('/searches/'))).toEqual([]);
});
