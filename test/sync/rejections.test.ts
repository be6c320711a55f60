import { MAX_CRITERIA_PER_SEARCH, MAX_OWNED_SEARCHES } from '@property-visit-notes/domain';
import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { buildSearchFields } from '../../apps/mobile/test/support/factories';
import {
  addSearch,
  createEmail,
  createFamily,
  createSignedInPhone,
  syncPhones,
} from './support/createFamily';
import { expectConvergence } from './support/expectConvergence';
import { startSyncServer } from './support/startSyncServer';

/** The server refuses a visit dated more than a year ahead. */
const REFUSED_EDIT = { visitedAt: '2099-01-01T10:00:00.000Z' };

const server = await startSyncServer();

/** Both phones add the last allowed criterion offline, and the member syncs second. */
async function exceedCriterionLimit() {
  const family = await createFamily(server);
  const { owner, member, visitId, brightnessId } = family;
  while (owner.search.criteria.all.length < MAX_CRITERIA_PER_SEARCH - 1) {
    owner.search.criteria.addCriterion('Criterion');
  }
  await syncPhones(owner, member);
  owner.search.criteria.addCriterion('Cellar');
  const gardenId = member.search.criteria.addCriterion('Garden');
  member.search.ratings.setRatings(visitId, { [gardenId]: 5, [brightnessId]: 4 });
  await syncPhones(owner, member, owner);
  return { ...family, gardenId, rejections: member.stores.sync.rejections };
}

async function rejectVisitEdit() {
  const family = await createFamily(server);
  family.member.editVisit(REFUSED_EDIT);
  await syncPhones(family.member);
  expect(family.member.stores.sync.status).toBe('rejected');
  return { ...family, rejections: family.member.stores.sync.rejections };
}

describe('two phones passing a limit offline', () => {
  test('the second phone keeps its record and shows why it was rejected', async () => {
    const { member, gardenId, rejections } = await exceedCriterionLimit();

    expect(member.search.criteria.byId.has(gardenId)).toBe(true);
    expect(rejections.all).toMatchObject([
      { rejectionCode: 'limit_exceeded', recordName: 'Garden', searchTitle: 'Our flat in Lyon' },
    ]);
  });

  test('the rejected criterion does not hold back the other ratings', async () => {
    const { owner, member, visitId, brightnessId } = await exceedCriterionLimit();

    expect(owner.search.ratings.getRatings(member.userId, visitId)).toEqual({ [brightnessId]: 4 });
  });

  test('a retry below the limit sends the record and what waited for it', async () => {
    const { owner, member, visitId, shopsId, gardenId, rejections } = await exceedCriterionLimit();
    owner.search.criteria.deleteCriterion(shopsId);
    await syncPhones(owner);

    rejections.retryChange(rejections.all[0]);
    await syncPhones(member, owner);

    expect(owner.search.ratings.getRatings(member.userId, visitId)[gardenId]).toBe(5);
    await expectConvergence(owner, member);
  });

  test('a discard removes the record and what waited for it', async () => {
    const { member, gardenId, rejections } = await exceedCriterionLimit();

    rejections.discardChange(rejections.all[0]);
    await syncPhones(member);

    expect(member.search.criteria.byId.has(gardenId)).toBe(false);
    await expectConvergence(member);
  });

  test('a deletion is sent before the older creation that it makes room for', async () => {
    const { owner, member, shopsId, brightnessId, rejections } = await exceedCriterionLimit();
    owner.search.criteria.deleteCriterion(shopsId);
    await syncPhones(owner);
    rejections.retryChange(rejections.all[0]);
    await syncPhones(member);

    owner.search.criteria.addCriterion('Balcony');
    owner.search.criteria.deleteCriterion(brightnessId);
    await syncPhones(owner);

    expect(owner.stores.sync.status).toBe('synced');
  });
});

test('the children of a rejected search wait, so no 403 erases the only copy', async () => {
  const email = createEmail();
  const firstPhone = await createSignedInPhone(server, email);
  const secondPhone = await createSignedInPhone(server, email);
  range(MAX_OWNED_SEARCHES).forEach(() =>
    firstPhone.stores.notebook.createSearch(buildSearchFields(), []),
  );
  const { searchId } = addSearch(secondPhone);

  await syncPhones(firstPhone, secondPhone, secondPhone);

  const { notebook, sync } = secondPhone.stores;
  expect(notebook.getSearch(searchId).visits.all).toHaveLength(1);
  expect(sync.rejections.all).toMatchObject([
    { recordType: 'search', rejectionCode: 'limit_exceeded' },
  ]);
});

test('a rejected edit is not sent again', async () => {
  const { member } = await rejectVisitEdit();

  expect(await member.network.recordRequests(() => member.syncNow())).toEqual(['GET /v1/searches']);
});

test('a rejected edit stays on the phone through a pull and a launch', async () => {
  const { owner, member } = await rejectVisitEdit();
  owner.editVisit({ price: 230_000 });

  await syncPhones(owner, member);
  await member.launchApp();

  expect(member.visit).toMatchObject({ ...REFUSED_EDIT, price: 230_000 });
  expect(member.stores.sync.rejections.all).toMatchObject([{ rejectionCode: 'validation_failed' }]);
});

test('correcting a rejected field also sends the fields that were rejected with it', async () => {
  const { owner, member } = await createFamily(server);
  member.editVisit({ ...REFUSED_EDIT, notes: 'Damp cellar' });
  await syncPhones(member);

  member.editVisit({ visitedAt: '2027-01-06T10:00:00.000Z' });
  await syncPhones(member, owner);

  expect(owner.visit.notes).toBe('Damp cellar');
  await expectConvergence(member);
});

test('discarding a rejected edit restores the server’s value', async () => {
  const { owner, member, rejections } = await rejectVisitEdit();

  rejections.discardChange(rejections.all[0]);
  await syncPhones(member);

  expect(member.visit.visitedAt).toBe(owner.visit.visitedAt);
  await expectConvergence(member);
});

test('discarding a rejected edit during a pull restores the server’s value', async () => {
  const { owner, member, rejections } = await rejectVisitEdit();
  owner.search.updateSearch({ city: 'Lyon' });
  member.network.runBeforeNextResponse(/\/changes$/, () =>
    rejections.discardChange(rejections.all[0]),
  );

  await syncPhones(owner, member, member);

  expect(member.visit.visitedAt).toBe(owner.visit.visitedAt);
});

test('discarding rejected ratings that the server never had clears them', async () => {
  const { member, visitId, brightnessId } = await createFamily(server);
  const { rejections } = member.stores.sync;
  member.search.ratings.setRatings(visitId, { [brightnessId]: 4 });
  member.network.interceptNext(/^PATCH/, async () =>
    Response.json({ code: 'not_found', message: 'unknown visit' }, { status: 404 }),
  );
  await syncPhones(member);

  rejections.discardChange(rejections.all[0]);
  await syncPhones(member);

  expect(member.search.ratings.getRatings(member.userId, visitId)).toEqual({});
});
