import { randomUUID } from 'node:crypto';

import { describe, expect, test } from 'vitest';

import { signIn } from './support/ApiClient';
import { dumpDatabase } from './support/dumpDatabase';
import {
  buildCriterionCreation,
  buildPatch,
  buildPhotoCreation,
  buildVisitCreation,
} from './support/factories';
import {
  createOwnedSearch,
  createPhoto,
  createSearch,
  createSharedSearch,
  createVisit,
  pullChanges,
  setPriorityAndRating,
  uploadPhoto,
} from './support/scenarios';
import { startSuiteServer } from './support/startSuiteServer';

const server = await startSuiteServer();

const RECORD_DELETED = { status: 410, code: 'record_deleted' };
const MEMBERSHIP_REQUIRED = { status: 403, code: 'membership_required' };

describe.each([
  { recordType: 'criterion', collection: 'criteria', creation: buildCriterionCreation() },
  { recordType: 'visit', collection: 'visits', creation: buildVisitCreation() },
  { recordType: 'photo', collection: 'photos', creation: buildPhotoCreation('visit') },
])('a $recordType', ({ recordType, collection, creation }) => {
  async function createCollection() {
    const { owner, member, search } = await createSharedSearch(server);
    await createVisit(owner, search, { id: 'visit' });
    const collectionPath = `${search.path}/${collection}`;
    return {
      owner,
      member,
      search,
      collectionPath,
      recordPath: `${collectionPath}/${creation.id}`,
    };
  }

  test.each(['owner', 'member'] as const)(
    'that the member created is deleted by the %s',
    async (role) => {
      const { search, collectionPath, recordPath, ...userByRole } = await createCollection();
      await userByRole.member.post(collectionPath, creation);

      await userByRole[role].delete(recordPath);

      const changes = await pullChanges(userByRole.owner, search);
      expect(changes.tombstones).toEqual([{ recordType, recordId: creation.id }]);
      expect(changes[collection]).not.toContainEqual(expect.objectContaining({ id: creation.id }));
    },
  );

  test('is not created by a POST that arrives after its deletion', async () => {
    const { member, collectionPath, recordPath } = await createCollection();

    await member.delete(recordPath);

    await expect(member.post(collectionPath, creation)).rejects.toMatchObject(RECORD_DELETED);
  });

  test('rejects an edit after its deletion', async () => {
    const { member, collectionPath, recordPath } = await createCollection();
    await member.post(collectionPath, creation);

    await member.delete(recordPath);

    await expect(member.patch(recordPath, buildPatch({}))).rejects.toMatchObject(RECORD_DELETED);
  });
});

test.each(['search', 'criterion', 'visit', 'photo'] as const)(
  'a repeated deletion of a %s succeeds',
  async (recordType) => {
    const { owner, ...records } = await createOwnedSearch(server);
    await owner.delete(records[recordType].path);

    expect(await owner.send('DELETE', records[recordType].path)).toMatchObject({ status: 204 });
  },
);

test.each(['search', 'visit', 'photo'] as const)(
  'deleting a %s removes the files',
  async (recordType) => {
    const { owner, ...records } = await createOwnedSearch(server);
    await uploadPhoto(owner, records.photo);
    expect(await server.listPhotoKeys(records.search.id)).toHaveLength(2);

    await owner.delete(records[recordType].path);

    expect(await server.listPhotoKeys(records.search.id)).toEqual([]);
  },
);

test.each(['search', 'visit'] as const)(
  'deleting a %s leaves no note text in the database',
  async (recordType) => {
    const { owner, ...records } = await createOwnedSearch(server);
    const notes = randomUUID();
    await owner.patch(records.visit.path, buildPatch({ notes }));
    expect(await dumpDatabase(server.database)).toContain(notes);

    await owner.delete(records[recordType].path);

    expect(await dumpDatabase(server.database)).not.toContain(notes);
  },
);

test('deleting a criterion removes its priorities and its rating keys', async () => {
  const ownedSearch = await createOwnedSearch(server);
  const { owner, search, criterion } = ownedSearch;
  await setPriorityAndRating(owner, ownedSearch);

  await owner.delete(criterion.path);

  const { priorities, ratings } = await pullChanges(owner, search);
  expect(priorities).toEqual([]);
  expect(ratings[0].stars).toEqual({});
});

test('deleting a visit removes its ratings and photos', async () => {
  const ownedSearch = await createOwnedSearch(server);
  const { owner, search, visit } = ownedSearch;
  await setPriorityAndRating(owner, ownedSearch);

  await owner.delete(visit.path);

  expect(await pullChanges(owner, search)).toMatchObject({ visits: [], ratings: [], photos: [] });
});

test('rejects a new photo of a deleted visit', async () => {
  const { owner, search, visit } = await createOwnedSearch(server);
  await owner.delete(visit.path);

  await expect(createPhoto(owner, search, visit)).rejects.toMatchObject(RECORD_DELETED);
});

test('rejects a rating of a deleted visit', async () => {
  const { owner, visit, criterion } = await createOwnedSearch(server);
  await owner.delete(visit.path);

  const request = owner.patch(`${visit.path}/ratings`, buildPatch({ [criterion.id]: 3 }));

  await expect(request).rejects.toMatchObject(RECORD_DELETED);
});

test.each([0, 1])(
  'the pull of a deleted search since %i returns membership_required',
  async (since) => {
    const { owner, member, search } = await createSharedSearch(server);

    await owner.delete(search.path);

    await expect(pullChanges(member, search, since)).rejects.toMatchObject(MEMBERSHIP_REQUIRED);
  },
);

test('a search is not created by a POST that arrives after its deletion', async () => {
  const user = await signIn(server);
  const id = randomUUID();

  await user.delete(`/searches/${id}`);

  await expect(createSearch(user, { id })).rejects.toMatchObject(MEMBERSHIP_REQUIRED);
});
