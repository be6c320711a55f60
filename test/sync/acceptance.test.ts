import { reaction, when } from 'mobx';
import { expect, test } from 'vitest';

import {
  addSearch,
  createFamily,
  createInvitationCode,
  createSignedInPhone,
  syncPhones,
} from './support/createFamily';
import { startSyncServerWithSmtp } from './support/startSyncServer';

const server = await startSyncServerWithSmtp();

test('acceptance check 5: a photo added offline is queued, then uploaded on reconnection', async () => {
  const { owner, member } = await createFamily(server);
  owner.services.deviceStatus.setOnline(false);
  owner.startScheduling();
  await owner.addPhoto();
  expect(await owner.syncNow()).toBe('offline');
  const getUploadState = () => owner.search.photos.all[0].uploadState;
  const uploadStates = [];
  reaction(getUploadState, (state) => uploadStates.push(state), { fireImmediately: true });

  owner.services.deviceStatus.setOnline(true);
  await when(() => getUploadState() === 'done');
  await syncPhones(member);

  expect(uploadStates).toEqual(['queued', 'uploading', 'done']);
  expect(await member.services.photoFiles.listPaths()).toHaveLength(1);
});

test('acceptance check 6: an invited account sees the search, its visits and weights of 0', async () => {
  const owner = await createSignedInPhone(server);
  const member = await createSignedInPhone(server);
  const { searchId, visitId } = addSearch(owner);

  const result = await member.stores.sharing.joinSearch(await createInvitationCode(owner));

  expect(result).toEqual({ ok: true, value: { searchId } });
  expect(member.visit.id).toBe(visitId);
  const { criteria, ownProfile } = member.search;
  expect(criteria.all.map(({ id }) => ownProfile.weights[id] ?? 0)).toEqual([0, 0]);
});

test('acceptance check 7: a member’s profile scores with that member’s weights and ratings', async () => {
  const { owner, member, visitId, brightnessId, shopsId } = await createFamily(server);
  owner.search.ratings.setRatings(visitId, { [brightnessId]: 1, [shopsId]: 1 });
  member.search.priorities.setPriority(brightnessId, { weight: 5 });
  member.search.priorities.setPriority(shopsId, { weight: 1 });
  member.search.ratings.setRatings(visitId, { [brightnessId]: 4, [shopsId]: 2 });
  await syncPhones(member, owner);
  expect(owner.search.selectedProfile.getVisitScore(visitId).score).toBe(20);

  owner.search.updatePreferences({ profileId: member.userId });

  expect(owner.search.selectedProfile.getVisitScore(visitId).score).toBe(73);
});

test('acceptance check 8: a code older than 7 days is refused as expired and joins nothing', async () => {
  const owner = await createSignedInPhone(server);
  const invitee = await createSignedInPhone(server);
  addSearch(owner);
  const code = await createInvitationCode(owner);
  server.clock.advanceDays(8);

  const result = await invitee.stores.sharing.joinSearch(code);
  await syncPhones(invitee);

  expect(result.failure).toMatchObject({ kind: 'refused', code: 'invitation_expired' });
  expect(invitee.stores.notebook.searches).toEqual([]);
});

test('acceptance check 12: a deleted visit disappears from a member’s phone after sync', async () => {
  const { owner, member, visitId } = await createFamily(server);

  owner.search.visits.deleteVisit(visitId);
  await syncPhones(owner, member);

  expect(owner.search.visits.all).toEqual([]);
  expect(member.search.visits.all).toEqual([]);
});
