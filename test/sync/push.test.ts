import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { buildVisitFields } from '../../apps/mobile/test/support/factories';
import { addSearch, createFamily, createSignedInPhone, syncPhones } from './support/createFamily';
import { expectConvergence } from './support/expectConvergence';
import { dropResponse, failRequest } from './support/FaultyNetwork';
import { startSyncServer } from './support/startSyncServer';

const MS_PER_DAY = 24 * 60 * 60 * 1000;

const server = await startSyncServer();

test('ten taps on a slider send one request', async () => {
  const { owner, brightnessId } = await createFamily(server);
  range(10).forEach((index) =>
    owner.search.priorities.setPriority(brightnessId, { weight: index % 5 }),
  );

  const requestLines = await owner.network.recordRequests(() => owner.syncNow());

  expect(requestLines.filter((line) => line.startsWith('PATCH'))).toHaveLength(1);
});

test('an edit after a creation whose response was dropped is kept', async () => {
  const phone = await createSignedInPhone(server);
  addSearch(phone);
  phone.network.interceptNext(/^POST .*\/visits$/, dropResponse);
  expect(await phone.syncNow()).toBe('unreachable');

  phone.editVisit({ notes: 'Damp cellar' });
  await syncPhones(phone);

  expect(phone.search.visits.all).toMatchObject([{ notes: 'Damp cellar' }]);
  await expectConvergence(phone);
});

test.each([
  ['a search', /^POST \/v1\/searches$/],
  ['a criterion', /^POST .*\/criteria$/],
  ['a priority', /^PATCH .*\/priorities\//],
  ['a text', /^PATCH .*\/visits\/[^/]+$/],
  ['a photo', /^POST .*\/photos$/],
  ['a deletion', /^DELETE/],
])(
  'a response dropped after the commit of %s loses and duplicates nothing',
  async (_record, pattern) => {
    const phone = await createSignedInPhone(server);
    const { brightnessId, shopsId } = addSearch(phone);
    phone.editVisit({ notes: 'Damp cellar' });
    phone.search.criteria.deleteCriterion(shopsId);
    await phone.addPhoto();
    phone.network.interceptNext(pattern, dropResponse);
    expect(await phone.syncNow()).toBe('unreachable');

    await syncPhones(phone, phone);

    expect(phone.search.ownProfile.weights).toEqual({ [brightnessId]: 3 });
    expect(phone.search.visits.all).toMatchObject([{ notes: 'Damp cellar', textConflicts: [] }]);
    expect(phone.search.photos.all).toMatchObject([{ uploadState: 'done' }]);
    await expectConvergence(phone);
  },
);

test('an edit made during the push of the same field is kept', async () => {
  const { owner, member } = await createFamily(server);
  owner.editVisit({ notes: 'Damp' });
  owner.network.runBeforeNextResponse(/^PATCH/, () => owner.editVisit({ notes: 'Damp cellar' }));

  await syncPhones(owner);
  expect(owner.visit.notes).toBe('Damp cellar');

  await syncPhones(owner, member);
  expect(member.visit).toMatchObject({ notes: 'Damp cellar', textConflicts: [] });
});

test('a rating made during a push waits for the creation of its criterion', async () => {
  const { owner, member, visitId, brightnessId } = await createFamily(server);
  owner.search.updateSearch({ city: 'Lyon' });
  owner.search.ratings.setRatings(visitId, { [brightnessId]: 4 });
  owner.network.runBeforeNextResponse(/^PATCH/, () =>
    owner.search.ratings.setRatings(visitId, { [owner.search.criteria.addCriterion('Garden')]: 4 }),
  );

  await syncPhones(owner, owner, member);

  expect(Object.values(member.search.ratings.getRatings(owner.userId, visitId))).toEqual([4, 4]);
});

test('the response to a push does not hide earlier changes from the next pull', async () => {
  const { owner, member } = await createFamily(server);
  member.search.visits.createVisit(buildVisitFields());
  await syncPhones(member);

  owner.editVisit({ price: 230_000 });
  await syncPhones(owner);

  expect(owner.search.visits.all).toHaveLength(2);
});

test('the response to a push replaces a value that lost the merge', async () => {
  const { owner, member } = await createFamily(server);
  owner.editVisit({ price: 230_000 });
  member.editVisit({ price: 220_000 });
  await syncPhones(member);
  owner.network.interceptNext(/^GET/, failRequest);

  await owner.syncNow();

  expect(owner.visit.price).toBe(220_000);
});

test.each([
  ['push', /^PATCH/],
  ['pull', /\/changes$/],
])('an app killed during a %s resumes at the next launch', async (_step, pattern) => {
  const { owner, member } = await createFamily(server);
  member.editVisit({ cons: 'No lift' });
  await syncPhones(member);
  owner.editVisit({ pros: 'Bright' });
  void owner.syncNow();
  await owner.network.withholdNextResponse(pattern);

  await owner.launchApp();
  await syncPhones(owner, member);

  expect(owner.visit).toMatchObject({ pros: 'Bright', cons: 'No lift', textConflicts: [] });
  await expectConvergence(owner, member);
});

describe('a clock that is a day behind', () => {
  test('does not lose to the value that its user just corrected', async () => {
    const { owner, member } = await createFamily(server);
    owner.editVisit({ price: 2_300_000 });
    await syncPhones(owner, member);
    member.clockSkewMs = -MS_PER_DAY;

    member.editVisit({ price: 230_000 });
    await syncPhones(member, owner);

    expect(owner.visit.price).toBe(230_000);
  });

  test('wins with the later edit once a poll has measured it', async () => {
    const { owner, member } = await createFamily(server);
    member.clockSkewMs = -MS_PER_DAY;
    await syncPhones(member);

    owner.editVisit({ price: 230_000 });
    member.editVisit({ price: 220_000 });
    await syncPhones(owner, member, owner);

    expect(owner.visit.price).toBe(220_000);
  });
});

describe('a clock that is a day ahead', () => {
  test('does not win over a later edit', async () => {
    const { owner, member } = await createFamily(server);
    member.clockSkewMs = MS_PER_DAY;
    member.editVisit({ price: 220_000 });
    await syncPhones(member);

    owner.editVisit({ price: 230_000 });
    await syncPhones(owner, member);

    expect(member.visit.price).toBe(230_000);
  });

  test('does not overwrite a later edit with a retry', async () => {
    const { owner, member } = await createFamily(server);
    member.clockSkewMs = MS_PER_DAY;
    member.editVisit({ price: 220_000 });
    member.network.interceptNext(/^PATCH/, dropResponse);
    expect(await member.syncNow()).toBe('unreachable');

    owner.editVisit({ price: 230_000 });
    await syncPhones(owner, member);

    expect(member.visit.price).toBe(230_000);
  });
});

test('an upload URL that expires before its use is requested again', async () => {
  const { owner } = await createFamily(server);
  await owner.addPhoto();
  owner.network.runBeforeNextResponse(/\/upload-url$/, () => server.clock.advanceMs(11 * 60_000));

  await syncPhones(owner);

  expect(owner.search.photos.all).toMatchObject([{ uploadState: 'done', failedUploadCount: 0 }]);
});

test('a long push pulls every 15 seconds', async () => {
  const { owner } = await createFamily(server);
  range(3).forEach(() => owner.search.visits.createVisit(buildVisitFields()));
  owner.network.runBeforeNextResponse(/^POST/, () => server.clock.advanceMs(15_000));

  const requestLines = await owner.network.recordRequests(() => owner.syncNow());

  const methods = requestLines.map((line) => line.split(' ')[0]);
  expect(methods).toEqual(['POST', 'GET', 'GET', 'POST', 'POST', 'GET', 'GET']);
});
