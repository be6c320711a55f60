import { mkdir, readdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { MS_PER_HOUR } from '../src/time';
import { signIn } from './support/ApiClient';
import { holdSearchLock } from './support/holdLock';
import {
  createInvitation,
  createOwnedSearch,
  createSearch,
  uploadPhoto,
} from './support/scenarios';
import { startTestServer, type TestServer } from './support/startTestServer';
import { TestClock } from './support/TestClock';

async function startCleaningServer() {
  const clock = new TestClock();
  const server = await startTestServer({ clock, cleanupIntervalMs: 100 });
  onTestFinished(server.close);
  return { clock, server };
}

/** Adds one row to each table that expires. */
async function createExpiringRows(server: TestServer) {
  const user = await signIn(server);
  await createInvitation(user, await createSearch(user));
  await user.send('POST', '/invitations/redeem', { code: 'AAAAAAAA' });
}

async function writePhotoFile(server: TestServer, directoryKey: string) {
  await mkdir(join(server.photoDirectory, directoryKey), { recursive: true });
  await writeFile(join(server.photoDirectory, directoryKey, 'photo.jpg'), '');
}

/** The first restart starts a cleanup, and the second waits for its end. */
async function runCleanup(server: TestServer) {
  await server.restart();
  await server.restart();
}

test.each([
  { table: 'failed_redemptions', dayCount: 1 },
  { table: 'sign_in_codes', dayCount: 1 },
  { table: 'sessions', dayCount: 180 },
  { table: 'invitations', dayCount: 372 },
])(
  'deletes a row of $table after $dayCount days and keeps a recent one',
  async ({ table, dayCount }) => {
    const { clock, server } = await startCleaningServer();
    const selectRows = () => server.database.query(`select id from ${table}`);
    await createExpiringRows(server);
    const [expiredRow] = await selectRows();

    clock.advanceDays(dayCount);
    await createExpiringRows(server);

    await expect.poll(selectRows).not.toContainEqual(expiredRow);
    expect(await selectRows()).toHaveLength(1);
  },
);

test('deletes a file that has no photo record, and no other', async () => {
  const { server } = await startCleaningServer();
  const { owner, search, visit, photo } = await createOwnedSearch(server);
  await uploadPhoto(owner, photo);
  const uploadedKeys = await server.listPhotoKeys();

  await writePhotoFile(server, `searches/${search.id}/visits/${visit.id}`);
  await runCleanup(server);

  expect(await server.listPhotoKeys()).toEqual(uploadedKeys);
});

test('keeps a file whose photo record commits during the cleanup', async () => {
  const { server } = await startCleaningServer();
  const { search, visit } = await createOwnedSearch(server);
  const lock = await holdSearchLock(server.database, search.id);
  await lock.client.query("update photos set id = 'photo'");
  await writePhotoFile(server, `searches/${search.id}/visits/${visit.id}`);
  await lock.waitUntilBlocked(1);

  await lock.commit();
  await runCleanup(server);

  expect(await server.listPhotoKeys()).toHaveLength(1);
});

test('deletes the files that a crash left after the deletion of a search', async () => {
  const { server } = await startCleaningServer();
  const { owner, search } = await createOwnedSearch(server);
  await owner.delete(search.path);

  await writePhotoFile(server, `searches/${search.id}/visits/visit`);
  await runCleanup(server);

  expect(await server.listPhotoKeys()).toEqual([]);
});

test('keeps the files of a search that the database never had', async () => {
  const { server } = await startCleaningServer();

  await writePhotoFile(server, 'searches/unknown/visits/visit');
  await runCleanup(server);

  expect(await server.listPhotoKeys()).toEqual(['searches/unknown/visits/visit/photo.jpg']);
});

test('deletes an incomplete file after one hour and keeps one that is being written', async () => {
  const { clock, server } = await startCleaningServer();
  const directory = join(server.photoDirectory, 'incomplete');
  await writeFile(join(directory, 'recent'), '');
  await writeFile(join(directory, 'abandoned'), '');

  const modificationDate = new Date(clock.getTime() - 2 * MS_PER_HOUR);
  await utimes(join(directory, 'abandoned'), modificationDate, modificationDate);

  await expect.poll(() => readdir(directory)).toEqual(['recent']);
});
