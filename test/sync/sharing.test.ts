import { expect, test } from 'vitest';

import {
  addSearch,
  createFamily,
  createInvitationCode,
  createSignedInPhone,
  inviteMember,
  syncPhones,
} from './support/createFamily';
import { expectConvergence } from './support/expectConvergence';
import { dropResponse, failRequest } from './support/FaultyNetwork';
import { startSyncServer } from './support/startSyncServer';

const server = await startSyncServer();

async function createInvitedPhone() {
  const owner = await createSignedInPhone(server);
  const invitee = await createSignedInPhone(server);
  const { searchId } = addSearch(owner);
  return { owner, invitee, searchId, code: await createInvitationCode(owner) };
}

test('a code is accepted in lower case with spaces and a dash', async () => {
  const { invitee, searchId, code } = await createInvitedPhone();

  await invitee.stores.sharing.joinSearch(` ${code.slice(0, 4)}-${code.slice(4)} `.toLowerCase());

  expect(invitee.search.id).toBe(searchId);
});

test('one code redeemed twice at once admits one account', async () => {
  const { invitee, code } = await createInvitedPhone();
  const phones = [invitee, await createSignedInPhone(server)];

  const results = await Promise.all(phones.map(({ stores }) => stores.sharing.joinSearch(code)));

  expect(results.filter(({ ok }) => !ok)).toMatchObject([{ failure: { code: 'invitation_used' } }]);
  expect(phones.filter(({ search }) => search)).toHaveLength(1);
});

test.each([
  ['the redemption’s response', /\/redeem$/],
  ['the first pull', /\/changes$/],
])('joining can be tried again with the same code after losing %s', async (_response, pattern) => {
  const { invitee, searchId, code } = await createInvitedPhone();
  const { sharing } = invitee.stores;
  invitee.network.interceptNext(pattern, dropResponse);
  expect(await sharing.joinSearch(code)).toEqual({ ok: false, failure: { kind: 'unreachable' } });

  expect(await sharing.joinSearch(code)).toEqual({ ok: true, value: { searchId } });
});

test('a revoked invitation is refused', async () => {
  const { owner, invitee, searchId, code } = await createInvitedPhone();
  const [invitation] = (await owner.stores.sharing.listInvitations(searchId)).value;

  await owner.stores.sharing.revokeInvitation(searchId, invitation.id);

  expect((await invitee.stores.sharing.joinSearch(code)).failure.code).toBe('invitation_revoked');
});

test('inviting to an unsent search without a connection reports the server as unreachable', async () => {
  const owner = await createSignedInPhone(server);
  const { searchId } = addSearch(owner);
  owner.network.defaultInterceptor = failRequest;

  expect((await owner.stores.sharing.createInvitation(searchId)).failure.kind).toBe('unreachable');
});

test('a revoked phone with nothing to send loses the search at its next poll', async () => {
  const { owner, member, searchId } = await createFamily(server);

  await owner.stores.sharing.revokeMember(searchId, member.userId);
  await syncPhones(member);

  expect(member.stores.notebook.searches).toEqual([]);
  expect(member.stores.sync.notices.all).toMatchObject([
    { kind: 'searchRemoved', searchTitle: 'Our flat in Lyon' },
  ]);
});

test('revoking hides a member’s ratings, and joining again restores them', async () => {
  const { owner, member, searchId, visitId, brightnessId } = await createFamily(server);
  const getFamilyScore = () => owner.search.everyoneProfile.getVisitScore(visitId).score;
  member.search.priorities.setPriority(brightnessId, { weight: 5 });
  member.search.ratings.setRatings(visitId, { [brightnessId]: 4 });
  await syncPhones(member, owner);

  await owner.stores.sharing.revokeMember(searchId, member.userId);
  await syncPhones(member);
  expect(getFamilyScore()).toBeNull();

  await inviteMember(owner, member);
  await syncPhones(owner);
  expect(getFamilyScore()).toBe(80);
  await expectConvergence(owner, member);
});

test('leaving removes the search without a notice, even when a poll comes due meanwhile', async () => {
  const { member, searchId } = await createFamily(server);
  member.network.runBeforeNextResponse(/^DELETE/, () => void member.syncNow());

  await member.stores.sharing.leaveSearch(searchId);
  await syncPhones(member);

  expect(member.stores.notebook.searches).toEqual([]);
  expect(member.stores.sync.notices.all).toEqual([]);
});

test('leaving first sends the member’s last text and photo', async () => {
  const { owner, member, searchId } = await createFamily(server);
  member.editVisit({ notes: 'Damp cellar' });
  await member.addPhoto();

  await member.stores.sharing.leaveSearch(searchId);
  await syncPhones(owner);

  expect(owner.visit.notes).toBe('Damp cellar');
  expect(owner.search.photos.all).toMatchObject([{ uploadState: 'done' }]);
});

test('leaving succeeds without a notice when its response is dropped', async () => {
  const { member, searchId } = await createFamily(server);
  member.network.interceptNext(/^DELETE/, dropResponse);

  const result = await member.stores.sharing.leaveSearch(searchId);
  await syncPhones(member);

  expect(result.ok).toBe(true);
  expect(member.stores.sync.notices.all).toEqual([]);
});

test('leaving without a connection keeps the search', async () => {
  const { member, searchId } = await createFamily(server);
  member.network.defaultInterceptor = failRequest;

  const result = await member.stores.sharing.leaveSearch(searchId);

  expect(result.failure.kind).toBe('unreachable');
  expect(member.search.id).toBe(searchId);
});

test('leaving keeps the search while a photo awaits another upload attempt', async () => {
  const { member, searchId } = await createFamily(server);
  await member.addPhoto();
  member.network.interceptNext(/^PUT/, failRequest);

  const result = await member.stores.sharing.leaveSearch(searchId);

  expect(result.failure.kind).toBe('unreachable');
  expect(member.search.photos.all).toHaveLength(1);
});
