import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { DeviceEventEmitter, Platform } from 'react-native';

import { FAKE_SIGN_IN_CODE } from '../../dev/fakes/backend/FakeAccounts';
import { createPhone } from '../support/createPhone';
import { buildSearchFields } from '../support/factories';
import { pressButtons } from '../support/pressControl';
import { advanceTimers, renderApp, restartApp } from '../support/renderApp';
import {
  createUnsharedSearch,
  enterText,
  requestSignInCode,
  signInAsNewUser,
} from '../support/sharing';

async function openWelcome() {
  const phone = await createPhone({ isFirstLaunch: true });
  return { phone, app: await renderApp(phone) };
}

/** Presses Android's back button, or the header's on iOS. */
async function pressBack() {
  if (Platform.OS === 'android') await act(() => DeviceEventEmitter.emit('hardwareBackPress'));
  else await pressButtons('Back');
}

async function submitNameWithoutServer() {
  const { phone } = await openWelcome();
  await requestSignInCode();
  await enterText('Sign-in code', FAKE_SIGN_IN_CODE);
  phone.backend.isReachable = false;
  await enterText('Your name', 'Dominique');
  await pressButtons('Continue');
  return phone;
}

describe('Sign-in', () => {
  test('continues without an account to Searches, with no way back', async () => {
    await openWelcome();

    await pressButtons('Continue without an account');

    expect(screen.getByText('Create your first search')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('leads a new account through the code and the name to Searches', async () => {
    const { phone, app } = await openWelcome();

    await signInAsNewUser();

    expect(app.getPathname()).toBe('/');
    expect(phone.stores.account.profile?.displayName).toBe('Dominique');
  });

  test('submits a pasted code that contains spaces', async () => {
    const { phone } = await openWelcome();
    await requestSignInCode();
    phone.services.clipboard.text = ' 123 456\n';

    await pressButtons('Paste the code');

    expect(phone.stores.device.isSignedIn).toBe(true);
  });

  test.each([
    [1, 'Sign-in failed'],
    [5, 'Too many attempts'],
  ])('after %i wrong codes, says "%s"', async (attemptCount, expectedMessage) => {
    await openWelcome();
    await requestSignInCode();

    for (let index = 0; index < attemptCount; index++)
      await enterText('Sign-in code', `00000${index}`);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  test('sends a new code once the first has expired', async () => {
    const { phone } = await openWelcome();
    await requestSignInCode();
    phone.clock.advanceMs(11 * 60_000);
    await advanceTimers(1000);

    await pressButtons('Send a new code');
    await enterText('Sign-in code', FAKE_SIGN_IN_CODE);

    expect(phone.stores.device.isSignedIn).toBe(true);
  });

  test('keeps the email when the user goes back to correct it', async () => {
    await openWelcome();
    await requestSignInCode('dominiqeu@example.com');

    await pressButtons('Change email');

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('dominiqeu@example.com');
  });

  test.each([
    ['the first screen', true],
    ['above Searches', false],
  ])('goes back from the code to the email when it is %s', async (_position, isFirstLaunch) => {
    await renderApp(await createPhone({ isFirstLaunch }), isFirstLaunch ? '/' : '/sign-in');
    await requestSignInCode();

    await pressBack();

    expect(screen.getByLabelText('Email')).toBeOnTheScreen();
  });

  test('offers a retry when the server is unreachable', async () => {
    const { phone } = await openWelcome();
    phone.backend.isReachable = false;
    await requestSignInCode();
    expect(screen.getByText('Can’t reach the server')).toBeOnTheScreen();

    phone.backend.isReachable = true;
    await pressButtons('Try again');

    expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
  });

  test('continues to Searches without a name that could not be saved', async () => {
    await submitNameWithoutServer();

    await pressButtons('Add my name later');

    expect(screen.getByText('Create your first search')).toBeOnTheScreen();
  });

  test('asks for a missing name again at the next launch', async () => {
    const phone = await submitNameWithoutServer();
    await pressButtons('Add my name later');

    await restartApp(phone);

    expect(screen.getByLabelText('Your name')).toBeOnTheScreen();
  });

  test('says first that the local searches will move into the account', async () => {
    const phone = await createPhone();
    phone.stores.notebook.createSearch(buildSearchFields(), []);
    await renderApp(phone, '/settings');

    await pressButtons('Sign in');

    expect(
      screen.getByText(/The search on this phone will move into your account/),
    ).toBeOnTheScreen();
  });

  test('sends the waiting changes after signing in again', async () => {
    const { camille, search } = await createUnsharedSearch();
    camille.backend.accounts.endUserSessions('camille');
    search.updateSearch({ city: 'Lyon' });
    const app = await renderApp(camille);

    await pressButtons('Sign in again to keep syncing', 'Email me a code');
    await enterText('Sign-in code', FAKE_SIGN_IN_CODE);

    expect(app.getPathname()).toBe('/');
    expect(camille.stores.sync.status).toBe('synced');
  });

  test('does not offer to change the email of an expired account', async () => {
    const camille = await createPhone({ signedInAs: 'Camille' });
    camille.backend.accounts.endUserSessions('camille');
    await renderApp(camille);

    await pressButtons('Sign in again to keep syncing', 'Email me a code');

    expect(screen.getByLabelText('Sign-in code')).toBeOnTheScreen();
    expect(screen.queryByText('Change email')).toBeNull();
  });

  test('signs an expired account out before someone else signs in', async () => {
    const { camille } = await createUnsharedSearch();
    camille.backend.accounts.endUserSessions('camille');
    await renderApp(camille);

    await pressButtons(
      'Sign in again to keep syncing',
      'Sign in as someone else',
      'Sync and sign out',
    );
    await signInAsNewUser();

    expect(screen.getByText('Create your first search')).toBeOnTheScreen();
  });
});
