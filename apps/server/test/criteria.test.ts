import { expect, test } from 'vitest';

import { buildPatch } from './support/factories';
import {
  createCriterion,
  createOwnedSearch,
  createSharedSearch,
  setPriorityAndRating,
} from './support/scenarios';
import { startSuiteServer } from './support/startSuiteServer';

const server = await startSuiteServer();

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

  await member.patch(`${search.path}/priorities/${criterion.id}`, buildPatch({ minimumStars: 3 }));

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
