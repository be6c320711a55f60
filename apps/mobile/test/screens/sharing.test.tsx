import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createPhone } from '../support/createPhone';
import { buildSearchFields } from '../support/factories';
import { pressButtons } from '../support/pressControl';
import { advanceTimers, renderApp } from '../support/renderApp';
import {
  addMembers,
  createInvitedSearch,
  createSharedSearch,
  enterText,
  signInAsNewUser,
} from '../support/sharing';

type InvitedSearch = Awaited<ReturnType<typeof createInvitedSearch>>;

describe('Join', () => {
  test('"I was invited" leads through both codes and the name into the search, above Searches', async () => {
    const { camille, invitation, searchId } = await createInvitedSearch();
    const app = await renderApp(
      await createPhone({ isFirstLaunch: true, sharesBackendWith: camille }),
    );

    await pressButtons('I was invited');
    await enterText('Invitation code', invitation.code.toLowerCase());
    await pressButtons('Join the search');
    await signInAsNewUser();
    expect(app.getPathname()).toBe(`/searches/${searchId}`);

    await act(() => router.back());
    expect(app.getPathname()).toBe('/');
    expect(router.canGoBack()).toBe(false);
  });

  test('keeps the code of a link through sign-in', async () => {
    const { camille, invitation, searchId } = await createInvitedSearch();
    const phone = await createPhone({ isFirstLaunch: true, sharesBackendWith: camille });
    const app = await renderApp(phone, `/join/${invitation.code}`);

    await signInAsNewUser();

    expect(app.getPathname()).toBe(`/searches/${searchId}`);
  });

  test('does not offer to join without an account', async () => {
    await renderApp(await createPhone({ isFirstLaunch: true }), '/join/K7QM4XPD');

    expect(screen.getByText('Sign in to join')).toBeOnTheScreen();
    expect(screen.queryByText('Continue without an account')).toBeNull();
  });

  test('a member who opens their link again enters the search', async () => {
    const { alex, invitation, searchId } = await createSharedSearch();

    const app = await renderApp(alex, `/join/${invitation.code}`);

    expect(app.getPathname()).toBe(`/searches/${searchId}`);
  });

  test('finds the code in a pasted message that lost its line breaks', async () => {
    const { alex, invitation, searchId } = await createInvitedSearch();
    alex.services.clipboard.text = `Join my search:${invitation.url}See you!`;
    const app = await renderApp(alex, '/join');

    await pressButtons('Paste the code', 'Join the search');

    expect(app.getPathname()).toBe(`/searches/${searchId}`);
  });

  test.each<[string, (fixture: InvitedSearch) => unknown]>([
    [
      'Invitation already used',
      async ({ camille, invitation }) => {
        const mum = await createPhone({ signedInAs: 'Mum', sharesBackendWith: camille });
        await mum.stores.sharing.joinSearch(invitation.code);
      },
    ],
    [
      'Invitation revoked',
      ({ camille, searchId, invitation }) =>
        camille.stores.sharing.revokeInvitation(searchId, invitation.id),
    ],
    [
      'Invitation not found',
      ({ camille, searchId }) =>
        camille.backend.searchesById.get(searchId)!.invitationsByCode.clear(),
    ],
    ['This search is full', ({ camille, searchId }) => addMembers(camille, searchId, 11)],
    [
      'Try again in 25 minutes.',
      ({ alex }) => {
        const failure = { kind: 'refused', code: 'rate_limited', retryAfterSeconds: 1490 } as const;
        alex.services.syncClient.redeemInvitation = async () => ({ ok: false, failure });
      },
    ],
  ])('explains a refusal with "%s"', async (expectedMessage, arrangeRefusal) => {
    const fixture = await createInvitedSearch();
    await arrangeRefusal(fixture);

    await renderApp(fixture.alex, `/join/${fixture.invitation.code}`);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });
});

describe('Members', () => {
  test('is locked in local mode, and resumes after sign-in', async () => {
    const phone = await createPhone();
    const searchId = phone.stores.notebook.createSearch(buildSearchFields(), []);
    await renderApp(phone, `/searches/${searchId}/members`);

    await pressButtons('Sign in');
    await signInAsNewUser();
    await pressButtons('Create an invitation');

    expect(screen.getByText('For one person · expires in 7 days')).toBeOnTheScreen();
  });

  test('counts a visit rated 0 stars as rated', async () => {
    const { camille, search, searchId, visitId } = await createSharedSearch();
    search.ratings.setRatings(visitId, { [search.criteria.all[0]!.id]: 0 });

    await renderApp(camille, `/searches/${searchId}/members`);

    expect(screen.getByText('Owner · rated 1 of 1 visit')).toBeOnTheScreen();
    expect(screen.getByText('Rated 0 of 1 visit')).toBeOnTheScreen();
  });

  test('shares and copies an invitation as its code plus its link', async () => {
    const { camille, invitation, searchId } = await createInvitedSearch();
    await renderApp(camille, `/searches/${searchId}/members`);

    await pressButtons('Share', 'Copy');

    const { clipboard, shareSheet } = camille.services;
    expect(clipboard.text).toContain(`${invitation.url}\nInvitation code: ${invitation.code}`);
    expect(shareSheet.sharedTexts).toEqual([clipboard.text]);
  });

  test('creates one invitation for a double tap', async () => {
    const { camille, searchId } = await createSharedSearch();
    await renderApp(camille, `/searches/${searchId}/members`);

    await pressButtons('Invite someone else', 'Invite someone else');

    expect(screen.getAllByText(/^For one person/)).toHaveLength(1);
  });

  test('revokes an invitation', async () => {
    const { camille, alex, invitation, searchId } = await createInvitedSearch();
    await renderApp(camille, `/searches/${searchId}/members`);

    await pressButtons('Revoke invitation', 'Revoke');

    expect(screen.queryByText('Pending invitation')).toBeNull();
    expect(await alex.stores.sharing.joinSearch(invitation.code)).toMatchObject({ ok: false });
  });

  test('replaces an invitation with the member who uses it', async () => {
    const { camille, alex, invitation, searchId } = await createInvitedSearch();
    await renderApp(camille, `/searches/${searchId}/members`);

    await alex.stores.sharing.joinSearch(invitation.code);
    await advanceTimers(15_000);

    expect(screen.getByText('Alex')).toBeOnTheScreen();
    expect(screen.queryByText('Pending invitation')).toBeNull();
  });

  test('revoking a member removes the search from their phone, with a notice', async () => {
    const { camille, alex, searchId } = await createSharedSearch();
    await renderApp(camille, `/searches/${searchId}/members`);

    await pressButtons('Manage Alex', 'Revoke access', 'Revoke');
    await screen.unmount();
    await renderApp(alex);

    expect(screen.getByText('“Our flat in Lyon” was removed')).toBeOnTheScreen();
  });

  test('a member leaves the search', async () => {
    const { alex, searchId } = await createSharedSearch();
    await renderApp(alex, `/searches/${searchId}/members`);

    await pressButtons('Leave search', 'Leave');

    expect(screen.getByText('Create your first search')).toBeOnTheScreen();
  });

  test('names the limit instead of inviting a 13th member', async () => {
    const { camille, searchId } = await createSharedSearch();
    addMembers(camille, searchId, 10);

    await renderApp(camille, `/searches/${searchId}/members`);

    expect(screen.getByText(/at most 12 members/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Invite someone else' })).toBeDisabled();
  });

  test('loads the invitations when the connection returns', async () => {
    const { camille, searchId } = await createInvitedSearch();
    camille.services.deviceStatus.setOnline(false);
    await renderApp(camille, `/searches/${searchId}/members`);
    expect(screen.getByText(/You need a connection/)).toBeOnTheScreen();

    await act(() => camille.services.deviceStatus.setOnline(true));

    expect(await screen.findByText('Pending invitation')).toBeOnTheScreen();
  });

  test('offers to reload the invitations after a failure', async () => {
    const { camille, searchId } = await createInvitedSearch();
    camille.backend.isReachable = false;
    await renderApp(camille, `/searches/${searchId}/members`);

    camille.backend.isReachable = true;
    await pressButtons('Reload the invitations');

    expect(screen.getByText('Pending invitation')).toBeOnTheScreen();
  });
});
