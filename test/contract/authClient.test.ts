import { expect, test } from 'vitest';

import { buildVisitFields } from '../../packages/domain/test/factories';
import {
  buildChanges,
  buildRefusal,
  createSharedSearch,
  getValue,
  pullChanges,
  requestSignInCode,
  SESSION_EXPIRED,
  signIn,
  SUCCESS,
} from './support/actions';
import { describeContract } from './support/describeContract';

await describeContract('AuthClient', (backend) => {
  test('creates an account without a display name at the first sign-in', async () => {
    const { authClient, email, code } = await requestSignInCode(backend);

    const { user } = await getValue(authClient.verifyCode(email, code));

    expect(user).toMatchObject({ email, displayName: '', locale: 'fr' });
  });

  test('leaves storing the tokens to the caller', async () => {
    const { authClient, tokenStorage, email, code } = await requestSignInCode(backend);

    await getValue(authClient.verifyCode(email, code));

    expect(await tokenStorage.readTokens()).toBeNull();
  });

  test('finds the same account whatever the case and spacing of the email', async () => {
    const { email, userId } = await signIn(backend);
    const { authClient, code } = await requestSignInCode(backend, email);

    const { user } = await getValue(authClient.verifyCode(` ${email.toUpperCase()} `, code));

    expect(user.id).toBe(userId);
  });

  test('refuses a malformed email', async () => {
    const { authClient } = backend.connectPhone();

    expect(await authClient.requestCode('camille@', 'en')).toEqual(
      buildRefusal('validation_failed'),
    );
  });

  test('refuses a wrong code', async () => {
    const { authClient, email, code } = await requestSignInCode(backend);
    const wrongCode = code === '000000' ? '111111' : '000000';

    expect(await authClient.verifyCode(email, wrongCode)).toEqual(buildRefusal('sign_in_failed'));
  });

  test('refuses a code that was already used', async () => {
    const { authClient, email, code } = await signIn(backend);

    expect(await authClient.verifyCode(email, code)).toEqual(buildRefusal('sign_in_failed'));
  });

  test('refuses a code older than 10 minutes', async () => {
    const { authClient, email, code } = await requestSignInCode(backend);
    backend.clock.advanceMs(11 * 60_000);

    expect(await authClient.verifyCode(email, code)).toEqual(buildRefusal('sign_in_failed'));
  });

  test('stores the tokens of a refreshed session', async () => {
    const { authClient, tokenStorage } = await signIn(backend);

    const { sessionToken, refreshToken } = await getValue(authClient.refreshSession());

    expect(await tokenStorage.readTokens()).toEqual({ sessionToken, refreshToken });
  });

  test('stays signed in through successive expiries of the session token', async () => {
    const { syncClient } = await signIn(backend);
    backend.clock.advanceDays(1);
    await getValue(syncClient.listSearches());
    backend.clock.advanceDays(1);

    const results = await Promise.all([syncClient.listSearches(), syncClient.listSearches()]);

    expect(results).toMatchObject([{ ok: true }, { ok: true }]);
  });

  test('ends only this phone’s session at sign-out', async () => {
    const phone = await signIn(backend);
    const otherPhone = await signIn(backend, phone.email);

    expect(await phone.authClient.signOut()).toEqual(SUCCESS);

    expect(await phone.syncClient.listSearches()).toEqual(SESSION_EXPIRED);
    expect(await otherPhone.syncClient.listSearches()).toMatchObject({ ok: true });
  });

  test('sends a new display name to the other members', async () => {
    const { owner, member, searchId } = await createSharedSearch(backend);
    const { syncTimestamp } = await pullChanges(owner, searchId);

    await getValue(member.authClient.updateProfile({ displayName: ' Alex ' }));

    const { members } = await pullChanges(owner, searchId, syncTimestamp);
    expect(members).toMatchObject([{ userId: member.userId, displayName: 'Alex' }]);
  });

  test('ends every session of a deleted account', async () => {
    const phone = await signIn(backend);
    const otherPhone = await signIn(backend, phone.email);

    await getValue(phone.authClient.deleteAccount());

    expect(await otherPhone.authClient.refreshSession()).toEqual(SESSION_EXPIRED);
  });

  test('deletes the searches that a deleted account owned', async () => {
    const { owner, member, searchId } = await createSharedSearch(backend);

    await getValue(owner.authClient.deleteAccount());

    expect(await member.syncClient.getChanges(searchId, 0)).toEqual(
      buildRefusal('membership_required'),
    );
  });

  test('keeps only the visits of a deleted member, without their creator', async () => {
    const { owner, member, searchId } = await createSharedSearch(backend);
    const { syncTimestamp } = await pullChanges(owner, searchId);
    await getValue(member.syncClient.createVisit(searchId, { ...buildVisitFields(), id: 'own' }));
    await getValue(member.syncClient.updateRatings(searchId, 'own', buildChanges({ quiet: 4 })));

    await getValue(member.authClient.deleteAccount());

    expect(await pullChanges(owner, searchId, syncTimestamp)).toMatchObject({
      visits: [{ id: 'own', createdBy: null }],
      ratings: [],
      tombstones: [{ recordType: 'member', recordId: member.userId }],
    });
  });
});
