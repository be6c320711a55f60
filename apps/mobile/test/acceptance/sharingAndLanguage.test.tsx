import { screen } from '@testing-library/react-native';

import { createPhone } from '../support/createPhone';
import { pressButtons, pressControl } from '../support/pressControl';
import { advanceTimers, renderApp } from '../support/renderApp';
import { createInvitedSearch, createUnsharedSearch, enterText } from '../support/sharing';

test('acceptance check 6: an invited account sees the search, its visits and sliders at 0', async () => {
  const { camille, alex, searchId } = await createUnsharedSearch();
  await renderApp(camille, `/searches/${searchId}/members`);
  await pressButtons('Create an invitation');
  const code = screen.getByText(/^[A-Z\d]{4}\s[A-Z\d]{4}$/).props.children;
  await screen.unmount();

  const app = await renderApp(alex);
  await pressButtons('I have an invitation code');
  await enterText('Invitation code', code);
  await pressButtons('Join the search');

  expect(app.getPathname()).toBe(`/searches/${searchId}`);
  expect(screen.getByText('Rue Bonnand')).toBeOnTheScreen();
  await pressControl('tab', 'Criteria');
  expect(screen.getAllByRole('adjustable', { value: { text: /^0/ } })).toHaveLength(2);
});

test('acceptance check 8: a code older than 7 days has expired and joins nothing', async () => {
  const { alex, invitation } = await createInvitedSearch();
  alex.clock.advanceDays(8);
  await renderApp(alex, '/join');

  await enterText('Invitation code', invitation.code);
  await pressButtons('Join the search');
  await advanceTimers(15_000);

  expect(screen.getByText('Invitation expired')).toBeOnTheScreen();
  expect(alex.stores.notebook.searches).toEqual([]);
});

test('acceptance check 11: choosing English in Settings switches the labels and the articles', async () => {
  const app = await renderApp(await createPhone({ languageCode: 'fr' }), '/advice');
  expect(screen.getByText('Fixer son vrai budget')).toBeOnTheScreen();
  await app.user.press(screen.getByLabelText('Réglages'));

  await pressControl('radio', 'English');

  expect(screen.getByRole('heading', { name: 'Settings' })).toBeOnTheScreen();
  await app.user.press(screen.getByLabelText('Searches'));
  expect(screen.getByText('Create your first search')).toBeOnTheScreen();
  await app.user.press(screen.getByLabelText('Advice'));
  expect(await screen.findByText('Set your real budget')).toBeOnTheScreen();
});
