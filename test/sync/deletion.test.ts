import { describe, expect, test } from 'vitest';

import { buildVisitFields } from '../../apps/mobile/test/support/factories';
import { addSearch, createFamily, createSignedInPhone, syncPhones } from './support/createFamily';
import { expectConvergence } from './support/expectConvergence';
import { failRequest } from './support/FaultyNetwork';
import { startSyncServer } from './support/startSyncServer';

const server = await startSyncServer();

test('a search deleted on its owner’s other phone is not created again', async () => {
  const { owner } = await createFamily(server);
  const otherPhone = await createSignedInPhone(server, owner.stores.account.profile.email);
  otherPhone.editVisit({ notes: 'Damp cellar' });

  owner.search.deleteSearch();
  await syncPhones(owner, otherPhone);

  const { notebook, sync } = otherPhone.stores;
  expect(notebook.searches).toEqual([]);
  expect(sync.notices.all).toMatchObject([{ unsentTexts: [{ text: 'Damp cellar' }] }]);
  expect(sync.status).toBe('synced');
});

test('a deleted search leaves a notice with the text of the visits that were not sent', async () => {
  const { owner, member } = await createFamily(server);
  member.search.visits.createVisit(
    buildVisitFields({ addressLabel: 'Cours Vitton', pros: 'Garden' }),
  );

  owner.search.deleteSearch();
  await syncPhones(owner, member);

  expect(member.stores.notebook.searches).toEqual([]);
  expect(member.stores.sync.notices.all).toMatchObject([
    {
      kind: 'searchRemoved',
      unsentTexts: [{ addressLabel: 'Cours Vitton', field: 'pros', text: 'Garden' }],
    },
  ]);
});

test('a dismissed notice does not come back at the next launch', async () => {
  const { owner, member } = await createFamily(server);
  const { notices } = member.stores.sync;
  owner.search.deleteSearch();
  await syncPhones(owner, member);

  notices.dismissNotice(notices.all[0].id);
  await member.launchApp();

  expect(member.stores.sync.notices.all).toEqual([]);
});

test('the rating of a deleted criterion does not block the ratings sent with it', async () => {
  const { owner, member, visitId, brightnessId, shopsId } = await createFamily(server);
  owner.search.criteria.deleteCriterion(shopsId);

  member.search.ratings.setRatings(visitId, { [brightnessId]: 4, [shopsId]: 2 });
  await syncPhones(owner, member, owner);

  expect(owner.search.ratings.getRatings(member.userId, visitId)).toEqual({ [brightnessId]: 4 });
  await expectConvergence(owner, member);
});

describe('deleted during a pull that carries it', () => {
  async function deleteDuringPull(deleteRecord) {
    const family = await createFamily(server);
    const { owner, member, visitId, shopsId } = family;
    member.editVisit({ price: 230_000 });
    member.search.criteria.moveCriterion(shopsId, 0);
    member.search.ratings.setRatings(visitId, { [shopsId]: 2 });
    await member.addPhoto();
    owner.network.runBeforeNextResponse(/\/changes$/, () => deleteRecord(owner.search, family));
    await syncPhones(member, owner);
    return family;
  }

  test('a visit does not come back, nor do its children', async () => {
    const { owner, member } = await deleteDuringPull(({ visits }, { visitId }) =>
      visits.deleteVisit(visitId),
    );

    expect(owner.search.visits.all).toEqual([]);
    expect(owner.search.photos.all).toEqual([]);
    expect(owner.search.ratings.getRatingsByVisitId(member.userId)).toEqual({});
  });

  test('a criterion does not come back, nor do its ratings', async () => {
    const { owner, member, visitId } = await deleteDuringPull(({ criteria }, { shopsId }) =>
      criteria.deleteCriterion(shopsId),
    );

    expect(owner.search.criteria.all).toMatchObject([{ name: 'Brightness' }]);
    expect(owner.search.ratings.getRatings(member.userId, visitId)).toEqual({});
  });

  test('a search does not come back', async () => {
    const { owner } = await deleteDuringPull((search) => search.deleteSearch());

    expect(owner.stores.notebook.searches).toEqual([]);
  });
});

test('a search deleted during its own creation stays deleted, without a notice', async () => {
  const phone = await createSignedInPhone(server);
  addSearch(phone);
  phone.network.runBeforeNextResponse(/^POST/, () => phone.search.deleteSearch());

  await syncPhones(phone, phone);

  expect(phone.stores.notebook.searches).toEqual([]);
  expect(phone.stores.sync.notices.all).toEqual([]);
  expect(phone.stores.sync.status).toBe('synced');
});

test('a creation that reaches the server after its deletion creates nothing', async () => {
  const phone = await createSignedInPhone(server);
  const { visitId } = addSearch(phone);
  let sendDelayedCreation;
  phone.network.interceptNext(/^POST .*\/visits$/, (sendRequest) => {
    sendDelayedCreation = sendRequest;
    return failRequest(sendRequest);
  });
  await phone.syncNow();
  phone.search.visits.deleteVisit(visitId);
  await syncPhones(phone);

  await sendDelayedCreation();
  await syncPhones(phone);

  expect(phone.search.visits.all).toEqual([]);
});

test.each([
  ['photo', ({ search, visit }) => search.photos.deletePhoto(visit.id, search.photos.all[0].id)],
  ['visit', ({ search, visit }) => search.visits.deleteVisit(visit.id)],
  ['search', ({ search }) => search.deleteSearch()],
  ['account', ({ stores }) => stores.account.deleteAccount()],
])('deleting the %s removes the photo’s files from both phones', async (_record, deleteRecord) => {
  const { owner, member } = await createFamily(server);
  await owner.addPhoto();
  await syncPhones(owner, member);
  await member.stores.sync.photos.downloadFullPhoto(member.search.photos.all[0]);
  expect(await member.services.photoFiles.listPaths()).toHaveLength(2);

  await deleteRecord(owner);
  await owner.syncNow();
  await syncPhones(member);

  expect(await owner.services.photoFiles.listPaths()).toEqual([]);
  expect(await member.services.photoFiles.listPaths()).toEqual([]);
});
