import { expect, test } from 'vitest';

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
  createPhoto,
  createSearch,
  createSharedSearch,
  createVisit,
  pullChanges,
} from './support/scenarios';
import { startSuiteServer } from './support/startSuiteServer';

const server = await startSuiteServer();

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

test.each(['search', 'criterion', 'visit', 'photo'] as const)(
  'a repeated POST of a %s changes neither a record nor syncTimestamp',
  async (recordType) => {
    const { owner, search, criterion, visit, photo } = await createOwnedSearch(server);
    const repeatCreation = {
      search: () => createSearch(owner, { id: search.id }),
      criterion: () => createCriterion(owner, search, { id: criterion.id }),
      visit: () => createVisit(owner, search, { id: visit.id }),
      photo: () => createPhoto(owner, search, visit, { id: photo.id }),
    }[recordType];
    const initialChanges = await pullChanges(owner, search);

    await repeatCreation();

    expect(await pullChanges(owner, search)).toEqual(initialChanges);
  },
);
