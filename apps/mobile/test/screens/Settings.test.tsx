import { act, screen } from '@testing-library/react-native';

import { createPhone } from '../support/createPhone';
import { buildDraft } from '../support/factories';
import { pressButtons, pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';
import { createSharedSearch, createUnsharedSearch, enterText } from '../support/sharing';

describe('Settings', () => {
  test('changes the appearance', async () => {
    const phone = await createPhone();
    await renderApp(phone, '/settings');

    await pressButtons(/Appearance/);
    await pressControl('radio', 'Dark');

    expect(phone.stores.device.appearance).toBe('dark');
  });

  test('changes the display name', async () => {
    await renderApp(await createPhone({ signedInAs: 'Camille' }), '/settings');

    await pressButtons('Change my name');
    await enterText('Your name', 'Cam');
    await pressButtons('Save');

    expect(screen.getByText('Cam')).toBeOnTheScreen();
  });

  test('"Sync now" receives a relative’s change', async () => {
    const { camille, alex, alexSearch, search, visitId } = await createSharedSearch();
    await renderApp(camille, '/settings');
    alexSearch.visits.updateVisit(visitId, { rooms: 4 });
    await alex.stores.sync.syncNow();

    await pressButtons(/Sync now/);

    expect(search.visits.requireVisit(visitId).rooms).toBe(4);
  });

  test('signing out returns to the welcome screen', async () => {
    const { camille } = await createUnsharedSearch();
    await renderApp(camille, '/settings');

    await pressButtons('Sign out', 'Sync and sign out');

    expect(screen.getByRole('button', { name: 'I was invited' })).toBeOnTheScreen();
  });

  test('signing out counts what is unsent, and removes it only once confirmed', async () => {
    const { camille, search } = await createUnsharedSearch();
    camille.services.deviceStatus.setOnline(false);
    search.updateSearch({ city: 'Lyon' });
    search.drafts.saveDraft(buildDraft());
    await renderApp(camille, '/settings');

    await pressButtons('Sign out', 'Sync and sign out');
    expect(screen.getByText(/1 change and 1 draft/)).toBeOnTheScreen();
    expect(camille.stores.notebook.searches).toHaveLength(1);

    await pressButtons('Sign out and lose it');
    expect(camille.stores.notebook.searches).toEqual([]);
  });

  test('deleting the account first names the shared searches', async () => {
    const { camille } = await createSharedSearch();
    await renderApp(camille, '/settings');

    await pressButtons('Delete account');

    expect(screen.getByText('Our flat in Lyon')).toBeOnTheScreen();
  });

  test('deletes the account once confirmed', async () => {
    const camille = await createPhone({ signedInAs: 'Camille' });
    await renderApp(camille, '/settings');

    await pressButtons('Delete account', 'Delete my account');

    expect(camille.backend.accounts.usersById.has('camille')).toBe(false);
  });

  test('says when the account could not be deleted', async () => {
    const phone = await createPhone({ signedInAs: 'Camille' });
    await renderApp(phone, '/settings');
    await act(() => phone.services.deviceStatus.setOnline(false));

    await pressButtons('Delete account', 'Delete my account');

    expect(screen.getByText(/Your account couldn’t be deleted/)).toBeOnTheScreen();
  });
});
