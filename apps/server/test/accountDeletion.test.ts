import { expect, test } from 'vitest';

import { signIn } from './support/ApiClient';
import { dumpDatabase } from './support/dumpDatabase';
import { buildPatch } from './support/factories';
import {
  createCriterion,
  createPhoto,
  createSharedSearch,
  createVisit,
  pullChanges,
  setPriorityAndRating,
  uploadPhoto,
} from './support/scenarios';
import { startSuiteServer } from './support/startSuiteServer';

const server = await startSuiteServer();

/** Returns the names of the tables that have a row with `value` in any column. */
async function findTablesContaining(value: string) {
  const rows = await server.database.query(
    `select tablename from pg_tables where schemaname = 'public'
     and strpos(table_to_xml(tablename::regclass, false, false, '')::text, $1) > 0`,
    [value],
  );
  return rows.map(({ tablename }) => tablename);
}

test('removes the email and the display name', async () => {
  const { member } = await createSharedSearch(server);
  await member.patch('/me', { displayName: 'Léa Deleted' });

  await member.delete('/me');

  const dump = await dumpDatabase(server.database);
  expect(dump).not.toContain(member.email);
  expect(dump).not.toContain('Léa Deleted');
});

test('ends the session of every phone', async () => {
  const firstPhone = await signIn(server);
  const secondPhone = await signIn(server, firstPhone.email);

  await firstPhone.delete('/me');

  await expect(secondPhone.get('/me')).rejects.toMatchObject({ status: 401 });
  await expect(secondPhone.refreshSession()).rejects.toMatchObject({ status: 401 });
});

test('leaves only a tombstone of an owned search', async () => {
  const sharedSearch = await createSharedSearch(server);
  await setPriorityAndRating(sharedSearch.member, sharedSearch);

  await sharedSearch.owner.delete('/me');

  expect(await findTablesContaining(sharedSearch.search.id)).toEqual(['search_tombstones']);
});

test('removes the photo files of an owned search, whoever uploaded them', async () => {
  const { owner, member, search, visit, photo } = await createSharedSearch(server);
  await uploadPhoto(owner, photo);
  await uploadPhoto(member, await createPhoto(member, search, visit));
  expect(await server.listPhotoKeys(search.id)).toHaveLength(4);

  await owner.delete('/me');

  expect(await server.listPhotoKeys(search.id)).toEqual([]);
});

test.each([{ hasLeft: false }, { hasLeft: true }])(
  'leaves only a tombstone of a membership, its priorities and ratings (hasLeft: $hasLeft)',
  async ({ hasLeft }) => {
    const sharedSearch = await createSharedSearch(server);
    const { member, search } = sharedSearch;
    await setPriorityAndRating(member, sharedSearch);
    if (hasLeft) await member.delete(`${search.path}/members/${member.id}`);

    await member.delete('/me');

    expect(await findTablesContaining(member.id)).toEqual(['tombstones']);
  },
);

test("the other members pull a tombstone, and the user's records without a creator", async () => {
  const { owner, member, search } = await createSharedSearch(server);
  const criterion = await createCriterion(member, search);
  const visit = await createVisit(member, search);
  const photo = await createPhoto(member, search, visit);
  const { syncTimestamp } = await pullChanges(owner, search);

  await member.delete('/me');

  expect(await pullChanges(owner, search, syncTimestamp)).toMatchObject({
    criteria: [{ id: criterion.id, createdBy: null }],
    visits: [{ id: visit.id, createdBy: null }],
    photos: [{ id: photo.id, createdBy: null }],
    tombstones: [{ recordType: 'member', recordId: member.id }],
  });
});

test("keeps the files that the user uploaded to someone else's search", async () => {
  const { member, search, visit } = await createSharedSearch(server);
  await uploadPhoto(member, await createPhoto(member, search, visit));

  await member.delete('/me');

  expect(await server.listPhotoKeys(search.id)).toHaveLength(2);
});

test('text conflicts from before and after the deletion have no author', async () => {
  const { owner, member, visit } = await createSharedSearch(server);
  await member.patch(visit.path, buildPatch({ pros: 'Bright', cons: 'Noisy' }));
  await owner.patch(visit.path, buildPatch({ pros: 'Large' }));

  await member.delete('/me');

  const { textConflicts } = await owner.patch(visit.path, buildPatch({ cons: 'Old' }));
  expect(textConflicts).toMatchObject([
    { text: 'Bright', authorId: null },
    { text: 'Noisy', authorId: null },
  ]);
});

test('signing in again with the same email gives an empty account', async () => {
  const { member } = await createSharedSearch(server);
  await member.delete('/me');

  const newUser = await signIn(server, member.email);

  expect(await newUser.get('/searches')).toMatchObject({ searches: [] });
});
