import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createPhone } from '../support/createPhone';
import { buildSearchFields } from '../support/factories';
import { advanceTimers, renderApp, restartApp } from '../support/renderApp';

test('opens on Sign-in at the first launch', async () => {
  const app = await renderApp(await createPhone({ isFirstLaunch: true }));

  expect(app.getPathname()).toBe('/sign-in');
});

test('opens an invitation link at the first launch', async () => {
  const app = await renderApp(await createPhone({ isFirstLaunch: true }), '/join/ABCD2345');

  expect(app.getPathname()).toBe('/join/ABCD2345');
});

test('opens on Searches when a signed-in phone restarts', async () => {
  const phone = await createPhone({ signedInAs: 'Camille' });
  await renderApp(phone);

  const app = await restartApp(phone);

  expect(app.getPathname()).toBe('/');
});

test.each([
  ['Advice', '/advice'],
  ['Calculators', '/calculators'],
  ['Settings', '/settings'],
])('the %s tab opens %s', async (label, expectedPathname) => {
  const app = await renderApp(await createPhone());

  await app.user.press(screen.getByLabelText(label));

  expect(app.getPathname()).toBe(expectedPathname);
});

test.each(['', '/edit'])(
  'going back from a link to /searches/ID%s shows Searches',
  async (suffix) => {
    const phone = await createPhone();
    const searchId = phone.stores.notebook.createSearch(buildSearchFields(), []);
    const app = await renderApp(phone, `/searches/${searchId}${suffix}`);

    await act(() => router.back());

    expect(app.getPathname()).toBe('/');
  },
);

test('a modal reports that its search was removed while it was open', async () => {
  const phone = await createPhone();
  const searchId = phone.stores.notebook.createSearch(buildSearchFields(), []);
  await renderApp(phone, `/searches/${searchId}/edit`);

  await act(() => phone.stores.notebook.getSearch(searchId)?.deleteSearch());
  await advanceTimers(1000);

  expect(screen.getByRole('heading', { name: 'This search was removed' })).toBeOnTheScreen();
});

test('no back button is labelled with a route name', async () => {
  const phone = await createPhone();
  const searchId = phone.stores.notebook.createSearch(buildSearchFields(), []);
  await renderApp(phone, `/searches/${searchId}/members`);

  const headers = screen.container.queryAll(({ type }) => type === 'RNSScreenStackHeaderConfig');

  expect(headers.map(({ props }) => props.title).sort()).toEqual(['Back', 'Members', 'Searches']);
});

test('a change of language renames the tabs at once', async () => {
  const phone = await createPhone();
  await renderApp(phone);

  await act(() => phone.stores.device.updateState({ locale: 'fr' }));

  expect(screen.getByLabelText('Réglages')).toBeOnTheScreen();
});

test('the system’s own views follow the chosen appearance', async () => {
  const phone = await createPhone();
  await renderApp(phone);

  await act(() => phone.stores.device.updateState({ appearance: 'dark' }));

  expect(phone.services.systemAppearance.appearance).toBe('dark');
});
