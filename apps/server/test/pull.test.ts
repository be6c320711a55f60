import { expect, test } from 'vitest';

import { MS_PER_MINUTE } from '../src/time';
import { buildPatch } from './support/factories';
import {
  addMember,
  createOwnedSearch,
  createSharedSearch,
  createVisit,
  pullChanges,
  setPriorityAndRating,
  uploadPhoto,
} from './support/scenarios';
import { startSuiteServer } from './support/startSuiteServer';
import { TestClock } from './support/TestClock';

const clock = new TestClock();
const server = await startSuiteServer({ clock });

const NO_CHANGES = {
  members: [],
  criteria: [],
  priorities: [],
  visits: [],
  ratings: [],
  photos: [],
  tombstones: [],
};

test('the poll returns the server time and the syncTimestamp of each search', async () => {
  const { member, search } = await createSharedSearch(server);
  const { syncTimestamp } = await pullChanges(member, search);

  expect(await member.get('/searches')).toMatchObject({
    serverTime: clock.getTime(),
    searches: [{ id: search.id, syncTimestamp }],
  });
});

test('the first pull returns every record', async () => {
  const sharedSearch = await createSharedSearch(server);
  const { owner, member, search, criterion, visit, photo } = sharedSearch;
  await setPriorityAndRating(owner, sharedSearch);

  expect(await pullChanges(member, search)).toMatchObject({
    search: { id: search.id, ownerId: owner.id },
    members: [{ userId: owner.id }, { userId: member.id }],
    criteria: [{ id: criterion.id }],
    priorities: [{ userId: owner.id, weight: 4 }],
    visits: [{ id: visit.id }],
    ratings: [{ userId: owner.id, stars: { [criterion.id]: 3 } }],
    photos: [{ id: photo.id }],
  });
});

test('no response exposes the session ids of the field versions', async () => {
  const { owner, search, visit } = await createOwnedSearch(server);

  const responses = [
    await owner.patch(visit.path, buildPatch({ rooms: 3 })),
    await pullChanges(owner, search),
  ];

  expect(JSON.stringify(responses)).not.toContain('sessionId');
});

test('a pull returns only the records written after since', async () => {
  const { owner, search } = await createOwnedSearch(server);
  const { syncTimestamp } = await pullChanges(owner, search);

  const visit = await createVisit(owner, search);

  expect(await pullChanges(owner, search, syncTimestamp)).toMatchObject({
    ...NO_CHANGES,
    visits: [{ id: visit.id }],
  });
});

test('a pull returns a write made after the server clock moved back', async () => {
  const { owner, search, visit } = await createOwnedSearch(server);
  const { syncTimestamp } = await pullChanges(owner, search);
  clock.advanceMs(-MS_PER_MINUTE);

  await owner.patch(visit.path, buildPatch({ rooms: 5 }));

  expect(await pullChanges(owner, search, syncTimestamp)).toMatchObject({ visits: [{ rooms: 5 }] });
});

test('a pull returns the new display name of another member', async () => {
  const { owner, member, search } = await createSharedSearch(server);
  const { syncTimestamp } = await pullChanges(owner, search);

  await member.patch('/me', { displayName: 'Léa' });

  const { members } = await pullChanges(owner, search, syncTimestamp);
  expect(members).toMatchObject([{ userId: member.id, displayName: 'Léa' }]);
});

test('a pull returns the remoteKey of a completed upload', async () => {
  const { owner, member, search, visit, photo } = await createSharedSearch(server);
  const { syncTimestamp } = await pullChanges(member, search);

  await uploadPhoto(owner, photo);

  const { photos } = await pullChanges(member, search, syncTimestamp);
  expect(photos).toMatchObject([
    { remoteKey: `searches/${search.id}/visits/${visit.id}/${photo.id}.jpg` },
  ]);
});

test('a pull omits the priorities and ratings of an inactive member', async () => {
  const sharedSearch = await createSharedSearch(server);
  const { owner, member, search } = sharedSearch;
  await setPriorityAndRating(member, sharedSearch);

  await owner.delete(`${search.path}/members/${member.id}`);

  expect(await pullChanges(owner, search)).toMatchObject({
    members: [{ isActive: true }, { isActive: false }],
    priorities: [],
    ratings: [],
  });
});

test('a pull returns the priorities and ratings of a member who joined again', async () => {
  const sharedSearch = await createSharedSearch(server);
  const { owner, member, search } = sharedSearch;
  await setPriorityAndRating(member, sharedSearch);
  await member.delete(`${search.path}/members/${member.id}`);
  const { syncTimestamp } = await pullChanges(owner, search);

  await addMember(owner, search, member);

  expect(await pullChanges(owner, search, syncTimestamp)).toMatchObject({
    members: [{ userId: member.id, isActive: true }],
    priorities: [{ userId: member.id }],
    ratings: [{ userId: member.id }],
  });
});

test('the pull of a synced search that a restore lost returns not_found, which removes nothing', async () => {
  const { owner, search } = await createOwnedSearch(server);
  const { syncTimestamp } = await pullChanges(owner, search);

  await server.database.query('delete from searches where id = $1', [search.id]);

  await expect(pullChanges(owner, search, syncTimestamp)).rejects.toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

test.each([
  ['content-encoding', 'gzip'],
  ['cache-control', 'no-store'],
  ['x-content-type-options', 'nosniff'],
])('a pull has the header %s: %s', async (name, expectedValue) => {
  const { owner, search } = await createOwnedSearch(server);

  const { headers } = await owner.send('GET', `${search.path}/changes`);

  expect(headers.get(name)).toBe(expectedValue);
});
