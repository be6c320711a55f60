import { describe, expect, test } from 'vitest';

import { MS_PER_DAY } from '../src/time';
import { signIn } from './support/ApiClient';
import {
  buildCriterionCreation,
  buildPatch,
  buildPhotoCreation,
  buildSearchCreation,
  buildVisitCreation,
} from './support/factories';
import {
  createCriterion,
  createOwnedSearch,
  createSearch,
  createSharedSearch,
  createVisit,
  setPriorityAndRating,
} from './support/scenarios';
import { startSuiteServer } from './support/startSuiteServer';
import { TestClock } from './support/TestClock';

const clock = new TestClock();
const server = await startSuiteServer({ clock });

describe('creation', () => {
  test('accepts a visit that has only the required fields, pros and cons', async () => {
    const user = await signIn(server);
    await createSearch(user, { id: 'sR9x' });
    const visit = {
      id: 'aB12cD34',
      searchId: 'sR9x',
      addressLabel: '2-room flat, old town',
      listingType: 'sale',
      price: 245000,
      areaM2: 48,
      floor: 3,
      rooms: 2,
      visitedAt: '2025-03-14T10:00:00.000Z',
      pros: 'bright',
      cons: 'no lift',
    };

    await user.post('/searches/sR9x/visits', visit);

    expect(await user.get('/searches/sR9x/visits')).toMatchObject([visit]);
  });

  test('takes searchId and createdBy from the request, not from the body', async () => {
    const { owner, member, search } = await createSharedSearch(server);
    const creation = buildVisitCreation({ searchId: 'other', createdBy: owner.id });

    const visit = await member.post(`${search.path}/visits`, creation);

    expect(visit).toMatchObject({ searchId: search.id, createdBy: member.id });
  });

  test('a repeated POST of a search keeps the edit made in between', async () => {
    const { owner, search } = await createOwnedSearch(server);
    const editedSearch = await owner.patch(search.path, buildPatch({ title: 'Paris' }));

    expect(await owner.post('/searches', buildSearchCreation({ id: search.id }))).toEqual(
      editedSearch,
    );
  });

  test.each([
    { collection: 'criteria', creation: buildCriterionCreation(), edit: { name: 'Quiet' } },
    { collection: 'visits', creation: buildVisitCreation(), edit: { price: 199_999.99 } },
    { collection: 'photos', creation: buildPhotoCreation('visit'), edit: { width: 100 } },
  ])(
    'a repeated POST to $collection keeps the edit made in between',
    async ({ collection, creation, edit }) => {
      const { owner, search } = await createOwnedSearch(server);
      await createVisit(owner, search, { id: 'visit' });
      const collectionPath = `${search.path}/${collection}`;
      await owner.post(collectionPath, creation);
      await owner.patch(`${collectionPath}/${creation.id}`, buildPatch(edit));

      expect(await owner.post(collectionPath, creation)).toMatchObject(edit);
    },
  );
});

describe('merging', () => {
  test('keeps the edits of two members to different fields', async () => {
    const { owner, member, visit } = await createSharedSearch(server);
    await owner.patch(visit.path, buildPatch({ price: 1 }, { updatedAt: 20 }));

    const merged = await member.patch(
      visit.path,
      buildPatch({ price: 2, rooms: 5 }, { updatedAt: 10 }),
    );

    expect(merged).toMatchObject({ price: 1, rooms: 5, updatedAt: 20 });
  });

  test('skips a retry from a fast clock, also after a token refresh', async () => {
    const { owner, member, visit } = await createSharedSearch(server);
    const fastPatch = buildPatch({ price: 1 }, { updatedAt: clock.getTime() + MS_PER_DAY });
    await owner.patch(visit.path, fastPatch);
    clock.advanceMs(1000);
    await member.patch(visit.path, buildPatch({ price: 2 }, { updatedAt: clock.getTime() }));
    await owner.refreshSession();

    expect(await owner.patch(visit.path, fastPatch)).toMatchObject({ price: 2 });
  });

  test('stores an overwritten text as a conflict', async () => {
    const { owner, member, search, visit } = await createSharedSearch(server);
    await owner.patch(visit.path, buildPatch({ notes: 'Damp cellar' }, { baseValue: '' }));

    await member.patch(visit.path, buildPatch({ notes: 'New boiler' }, { baseValue: '' }));

    expect(await owner.get(`${search.path}/visits`)).toMatchObject([
      {
        notes: 'New boiler',
        textConflicts: [{ field: 'notes', text: 'Damp cellar', authorId: owner.id }],
      },
    ]);
  });

  test('dismisses one text conflict and keeps the other', async () => {
    const { owner, member, search, visit } = await createSharedSearch(server);
    await owner.patch(visit.path, buildPatch({ pros: 'Bright', cons: 'Noisy' }));
    const { textConflicts } = await member.patch(
      visit.path,
      buildPatch({ pros: 'Large', cons: 'Old' }),
    );

    await member.delete(`${visit.path}/text-conflicts/${textConflicts[0].id}`);

    expect(await owner.get(`${search.path}/visits`)).toMatchObject([
      { textConflicts: [textConflicts[1]] },
    ]);
  });

  test('keeps the checklist items of two members', async () => {
    const { owner, member, visit } = await createSharedSearch(server);
    await owner.patch(`${visit.path}/checklist`, buildPatch({ damp: 'failed' }));

    const merged = await member.patch(`${visit.path}/checklist`, buildPatch({ roof: 'passed' }));

    expect(merged.checklist).toEqual({ damp: 'failed', roof: 'passed' });
  });

  test('the updatedAt of a visit covers its checklist', async () => {
    const { owner, visit } = await createOwnedSearch(server);
    await owner.patch(`${visit.path}/checklist`, buildPatch({ damp: 'failed' }, { updatedAt: 20 }));

    const merged = await owner.patch(visit.path, buildPatch({ rooms: 3 }, { updatedAt: 10 }));

    expect(merged.updatedAt).toBe(20);
  });
});

describe('criteria, priorities and ratings', () => {
  test('a member reorders a criterion that the owner created', async () => {
    const { member, criterion } = await createSharedSearch(server);

    expect(await member.patch(criterion.path, buildPatch({ order: 7 }))).toMatchObject({
      order: 7,
    });
  });

  test('a member renames a criterion that they created', async () => {
    const { member, search } = await createSharedSearch(server);
    const criterion = await createCriterion(member, search);

    const renamedCriterion = await member.patch(criterion.path, buildPatch({ name: 'Quiet' }));

    expect(renamedCriterion.name).toBe('Quiet');
  });

  test('each member has a priority of their own', async () => {
    const sharedSearch = await createSharedSearch(server);
    const { owner, member, search, criterion } = sharedSearch;
    await setPriorityAndRating(owner, sharedSearch);

    await member.patch(
      `${search.path}/priorities/${criterion.id}`,
      buildPatch({ minimumStars: 3 }),
    );

    expect(await owner.get(`${search.path}/priorities`)).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ userId: owner.id, weight: 4, minimumStars: null }),
        expect.objectContaining({ userId: member.id, weight: 0, minimumStars: 3 }),
      ]),
    );
  });

  test.each([0, null])('replaces a rating with %s', async (stars) => {
    const ownedSearch = await createOwnedSearch(server);
    const { owner, visit, criterion } = ownedSearch;
    await setPriorityAndRating(owner, ownedSearch);

    await owner.patch(`${visit.path}/ratings`, buildPatch({ [criterion.id]: stars }));

    expect(await owner.get(`${visit.path}/ratings`)).toMatchObject([
      { stars: { [criterion.id]: stars } },
    ]);
  });

  test('ignores the rating of a deleted criterion and stores the one sent with it', async () => {
    const { owner, search, visit, criterion } = await createOwnedSearch(server);
    const deletedCriterion = await createCriterion(owner, search);
    await owner.delete(deletedCriterion.path);

    const patch = buildPatch({ [deletedCriterion.id]: 1, [criterion.id]: 5 });
    const { stars } = await owner.patch(`${visit.path}/ratings`, patch);

    expect(stars).toEqual({ [criterion.id]: 5 });
  });
});
