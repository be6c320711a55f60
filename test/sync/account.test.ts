import { describe, expect, test } from 'vitest';

import {
  addSearch,
  createEmail,
  createFamily,
  createSignedInPhone,
  syncPhones,
} from './support/createFamily';
import { expectConvergence } from './support/expectConvergence';
import { dropResponse, failRequest } from './support/FaultyNetwork';
import { startSyncServer } from './support/startSyncServer';
import { SyncPhone } from './support/SyncPhone';

const server = await startSyncServer();

describe('signing in', () => {
  test('uploads everything in a local search', async () => {
    const email = createEmail();
    const phone = await SyncPhone.create(server);
    const { visitId, brightnessId, shopsId } = addSearch(phone);
    const priority = { weight: 5, minimumStars: 3 };
    const ratings = { [brightnessId]: 4, [shopsId]: 0 };
    phone.search.priorities.setPriority(brightnessId, priority);
    phone.search.ratings.setRatings(visitId, ratings);
    phone.search.visits.setChecklistItem(visitId, 'damp', 'failed');
    phone.editVisit({ notes: 'Damp cellar' });
    await phone.addPhoto();

    await phone.signIn(email);
    await syncPhones(phone, phone);

    const { search, visit, userId } = await createSignedInPhone(server, email);
    expect(search.priorities.getPriority(userId, brightnessId)).toMatchObject(priority);
    expect(search.ratings.getRatings(userId, visitId)).toEqual(ratings);
    expect(visit).toMatchObject({ notes: 'Damp cellar', checklist: { damp: 'failed' } });
    expect(search.photos.all).toMatchObject([{ uploadState: 'done' }]);
    await expectConvergence(phone);
  });

  test('keeps the open search, its scores and its draft before anything is sent', async () => {
    const phone = await SyncPhone.create(server);
    const { visitId, brightnessId } = addSearch(phone);
    const { search } = phone;
    search.ratings.setRatings(visitId, { [brightnessId]: 4 });
    phone.draftNotes('Damp cellar');
    phone.stores.sync.runner.setOnline(false);

    await phone.signIn(createEmail());

    expect(search.members.active).toMatchObject([{ userId: phone.userId, role: 'owner' }]);
    expect(search.ownProfile.getVisitScore(visitId).score).toBe(80);
    expect(search.drafts.all).toHaveLength(1);
  });

  test('with a wrong code leaves the phone in local mode', async () => {
    const phone = await SyncPhone.create(server);

    const result = await phone.stores.account.verifyCode(createEmail(), '123 456');

    expect(result.failure).toMatchObject({ kind: 'refused', code: 'sign_in_failed' });
    expect(phone.stores.sync.status).toBe('local');
  });
});

test('a new account needs a display name, which then reaches the other members', async () => {
  const { owner, member } = await createFamily(server);
  const { account } = member.stores;
  expect(account.needsDisplayName).toBe(true);

  await account.setDisplayName(' Sam ');
  await syncPhones(member, owner);

  expect(account.needsDisplayName).toBe(false);
  expect(owner.search.members.byUserId.get(member.userId).displayName).toBe('Sam');
});

test('a dropped refresh response signs nobody out', async () => {
  const { owner, member } = await createFamily(server);
  server.clock.advanceDays(1);
  owner.editVisit({ notes: 'Damp cellar' });
  owner.network.interceptNext(/\/auth\/refresh$/, dropResponse);
  expect(await owner.syncNow()).toBe('unreachable');

  await syncPhones(owner, member);

  expect(member.visit.notes).toBe('Damp cellar');
});

test('a new database clears the tokens that the keychain kept from an earlier install', async () => {
  const phone = await SyncPhone.create(server);
  await phone.services.tokenStorage.writeTokens({ sessionToken: 'stale', refreshToken: 'stale' });

  await phone.launchApp();

  expect(await phone.services.tokenStorage.readTokens()).toBeNull();
});

describe('an expired sign-in', () => {
  test.each([
    ['a refresh token that is too old', () => server.clock.advanceDays(200)],
    [
      'a database restored without its tokens',
      ({ services }) => services.tokenStorage.clearTokens(),
    ],
  ])(
    'caused by %s removes nothing, and signing in again resumes',
    async (_cause, expireSession) => {
      const { owner } = await createFamily(server);
      owner.editVisit({ notes: 'Damp cellar' });
      await expireSession(owner);
      await owner.launchApp();
      await owner.syncNow();
      expect(owner.stores.account.isSessionExpired).toBe(true);

      await owner.signIn(owner.stores.account.profile.email);
      await syncPhones(owner);

      expect(owner.visit.notes).toBe('Damp cellar');
      await expectConvergence(owner);
    },
  );

  test('does not let another account in', async () => {
    const { owner } = await createFamily(server);
    const { authClient, tokenStorage } = owner.services;
    const otherEmail = createEmail();
    await tokenStorage.clearTokens();
    await authClient.requestCode(otherEmail, 'en');

    const result = await owner.stores.account.verifyCode(
      otherEmail,
      server.getLastSignInCode(otherEmail),
    );

    expect(result.failure).toEqual({ kind: 'otherAccount' });
    expect(await tokenStorage.readTokens()).toBeNull();
  });
});

describe('deleting an account', () => {
  test('first names the owned searches that are shared', async () => {
    const { owner, member, searchId } = await createFamily(server);
    addSearch(owner);

    expect(owner.stores.account.ownedSharedSearches.map(({ id }) => id)).toEqual([searchId]);
    expect(member.stores.account.ownedSharedSearches).toEqual([]);
  });

  test('removes its ratings from the other phones and keeps its records without a creator', async () => {
    const { owner, member, visitId, brightnessId } = await createFamily(server);
    const memberId = member.userId;
    member.search.ratings.setRatings(visitId, { [brightnessId]: 4 });
    await member.addPhoto();
    await syncPhones(member, owner);

    await member.stores.account.deleteAccount();
    await syncPhones(owner);

    expect(owner.search.ratings.getRatings(memberId, visitId)).toEqual({});
    expect(owner.search.photos.all).toMatchObject([{ createdBy: null }]);
    await expectConvergence(owner);
  });

  test('succeeds when its response is dropped', async () => {
    const phone = await createSignedInPhone(server);
    phone.network.interceptNext(/^DELETE/, dropResponse);

    expect(await phone.stores.account.deleteAccount()).toMatchObject({ ok: true });
    expect(phone.stores.account.profile).toBeNull();
  });

  test('succeeds at the next attempt when the connection is lost with its response', async () => {
    const { network, stores } = await createSignedInPhone(server);
    network.interceptNext(/^DELETE/, (sendRequest) => {
      network.defaultInterceptor = failRequest;
      return dropResponse(sendRequest);
    });
    expect(await stores.account.deleteAccount()).toMatchObject({ ok: false });

    network.defaultInterceptor = null;

    expect(await stores.account.deleteAccount()).toMatchObject({ ok: true });
  });

  test('does not take an expired sign-in for a deletion', async () => {
    const { stores } = await createSignedInPhone(server);
    server.clock.advanceDays(200);

    expect((await stores.account.deleteAccount()).failure).toEqual({ kind: 'sessionExpired' });
  });

  test('removes nothing from the phone until the server confirms', async () => {
    const { owner, searchId } = await createFamily(server);
    owner.network.interceptNext(
      /^DELETE/,
      async () => new Response('Bad gateway', { status: 502 }),
    );

    const result = await owner.stores.account.deleteAccount();

    expect(result.ok).toBe(false);
    expect(owner.search.id).toBe(searchId);
  });
});
