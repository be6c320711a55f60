import { MAX_CRITERIA_PER_SEARCH } from '@property-visit-notes/domain';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import {
  buildSearchFields,
  buildVisit,
  buildVisitFields,
} from '../../packages/domain/test/factories';
import {
  buildChanges,
  buildPhotoCreation,
  buildRefusal,
  createSearch,
  getValue,
  pullChanges,
  signIn,
  SUCCESS,
} from './support/actions';
import { describeContract } from './support/describeContract';

await describeContract('SyncClient records', (backend) => {
  test('lists the user’s searches with their syncTimestamp and the server’s time', async () => {
    await createSearch(backend);
    const { owner, searchId } = await createSearch(backend);
    const { syncTimestamp } = await pullChanges(owner, searchId);

    expect(await getValue(owner.syncClient.listSearches())).toMatchObject({
      serverTime: backend.clock.getTime(),
      searches: [{ id: searchId, ownerId: owner.userId, syncTimestamp }],
    });
  });

  test('returns every created record at the first pull', async () => {
    const { owner, searchId } = await createSearch(backend);

    expect(await pullChanges(owner, searchId)).toMatchObject({
      search: { ...buildSearchFields(), ownerId: owner.userId, updatedAt: 0 },
      members: [{ userId: owner.userId, role: 'owner', isActive: true }],
      criteria: [{ id: 'quiet', searchId, name: 'Quiet', createdBy: owner.userId, updatedAt: 0 }],
      priorities: [],
      visits: [buildVisit({ searchId, createdBy: owner.userId })],
    });
  });

  test('returns only the records written after `since`', async () => {
    const { owner, searchId } = await createSearch(backend);
    const { syncTimestamp } = await pullChanges(owner, searchId);

    await owner.syncClient.updateCriterion(searchId, 'quiet', buildChanges({ name: 'Calm' }));

    expect(await pullChanges(owner, searchId, syncTimestamp)).toMatchObject({
      criteria: [{ name: 'Calm' }],
      members: [],
      visits: [],
    });
  });

  test('answers an update with the merged record', async () => {
    const { owner, searchId } = await createSearch(backend);

    const search = await getValue(
      owner.syncClient.updateSearch(searchId, buildChanges({ budget: 350_000 })),
    );

    expect(search).toMatchObject({ ...buildSearchFields({ budget: 350_000 }), updatedAt: 1_000 });
  });

  test('creates a priority at its first update', async () => {
    const { owner, searchId } = await createSearch(backend);

    const priority = await getValue(
      owner.syncClient.updatePriority(searchId, 'quiet', buildChanges({ minimumStars: 3 })),
    );

    expect(priority).toMatchObject({ userId: owner.userId, weight: 0, minimumStars: 3 });
  });

  test('changes nothing when a creation is repeated', async () => {
    const { owner, searchId } = await createSearch(backend);
    const creation = { ...buildVisitFields({ price: 1 }), id: 'visit' };

    const visit = await getValue(owner.syncClient.createVisit(searchId, creation));

    expect(visit.price).toBe(buildVisitFields().price);
  });

  test('refuses the id of another user’s search without claiming a lost membership', async () => {
    const { searchId } = await createSearch(backend);
    const { syncClient } = await signIn(backend);

    const result = await syncClient.createSearch({ ...buildSearchFields(), id: searchId });

    expect(result).toEqual(buildRefusal('permission_denied'));
  });

  test.each([
    ['an area of 0', 'visit', { areaM2: 0 }, 'validation_failed'],
    ['a read-only field', 'visit', { createdBy: 'alex' }, 'validation_failed'],
    ['an unknown visit', 'unknown', { rooms: 3 }, 'not_found'],
  ] as const)('refuses an update with %s', async (_title, visitId, fields, code) => {
    const { owner, searchId } = await createSearch(backend);

    const result = await owner.syncClient.updateVisit(searchId, visitId, buildChanges(fields));

    expect(result).toEqual(buildRefusal(code));
  });

  test('refuses a criterion above the limit', async () => {
    const { owner, searchId } = await createSearch(backend);
    const createCriterion = (order: number) =>
      owner.syncClient.createCriterion(searchId, { id: `criterion-${order}`, name: 'View', order });
    for (const order of range(1, MAX_CRITERIA_PER_SEARCH)) await getValue(createCriterion(order));

    expect(await createCriterion(MAX_CRITERIA_PER_SEARCH)).toEqual(buildRefusal('limit_exceeded'));
  });

  test('replaces a deleted visit and its children with tombstones', async () => {
    const { owner, searchId } = await createSearch(backend);
    await getValue(owner.syncClient.createPhoto(searchId, buildPhotoCreation('photo')));
    await getValue(owner.syncClient.updateRatings(searchId, 'visit', buildChanges({ quiet: 4 })));

    await owner.syncClient.deleteVisit(searchId, 'visit');

    const { tombstones, ...records } = await pullChanges(owner, searchId);
    expect(records).toMatchObject({ visits: [], ratings: [], photos: [] });
    expect(tombstones.map(({ recordId }) => recordId).sort()).toEqual(['photo', 'visit']);
  });

  test('removes the priorities and ratings of a deleted criterion', async () => {
    const { owner, searchId } = await createSearch(backend);
    await getValue(owner.syncClient.updatePriority(searchId, 'quiet', buildChanges({ weight: 5 })));
    await getValue(owner.syncClient.updateRatings(searchId, 'visit', buildChanges({ quiet: 4 })));

    await owner.syncClient.deleteCriterion(searchId, 'quiet');

    const { priorities, ratings } = await pullChanges(owner, searchId);
    expect(priorities).toEqual([]);
    expect(ratings.map(({ stars }) => stars)).toEqual([{}]);
  });

  test('refuses to rate a deleted visit', async () => {
    const { owner, searchId } = await createSearch(backend);
    await owner.syncClient.deleteVisit(searchId, 'visit');

    const result = await owner.syncClient.updateRatings(
      searchId,
      'visit',
      buildChanges({ quiet: 4 }),
    );

    expect(result).toEqual(buildRefusal('record_deleted'));
  });

  test('refuses a creation that arrives after its deletion', async () => {
    const { owner, searchId } = await createSearch(backend);
    await getValue(owner.syncClient.deletePhoto(searchId, 'photo'));

    const result = await owner.syncClient.createPhoto(searchId, buildPhotoCreation('photo'));

    expect(result).toEqual(buildRefusal('record_deleted'));
  });

  test('accepts the repeated deletion of a search', async () => {
    const { owner, searchId } = await createSearch(backend);
    await getValue(owner.syncClient.deleteSearch(searchId));

    expect(await owner.syncClient.deleteSearch(searchId)).toEqual(SUCCESS);
  });

  test('never creates a deleted search again', async () => {
    const { owner, searchId } = await createSearch(backend);
    await getValue(owner.syncClient.deleteSearch(searchId));

    const result = await owner.syncClient.createSearch({ ...buildSearchFields(), id: searchId });

    expect(result).toEqual(buildRefusal('membership_required'));
  });
});
