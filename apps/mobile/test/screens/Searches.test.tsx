import { act, fireEvent, screen } from '@testing-library/react-native';
import { invariant, range } from 'es-toolkit';
import { router } from 'expo-router';

import { createPhone } from '../support/createPhone';
import { buildSearchFields } from '../support/factories';
import { listScores } from '../support/listScores';
import { pressButtons, pressControl } from '../support/pressControl';
import { advanceTimers, renderApp } from '../support/renderApp';
import { seedRatedSearch } from '../support/seedRatedSearch';

/** Returns the phones of a search's owner and of a member who has joined it. */
async function createSharedSearch() {
  const owner = await createPhone({ signedInAs: 'Camille' });
  const member = await createPhone({ signedInAs: 'Alex', sharesBackendWith: owner });
  const searchId = owner.stores.notebook.createSearch(buildSearchFields(), []);
  const invitation = await owner.stores.sharing.createInvitation(searchId);
  invariant(invitation.ok, 'createInvitation failed');
  await member.stores.sharing.joinSearch(invitation.value.code);
  return { owner, member, searchId };
}

function fillField(label: string, text: string) {
  return fireEvent.changeText(screen.getByLabelText(label), text);
}

describe('the list', () => {
  test('takes the best score from neither a provisional nor a rejected visit', async () => {
    const { phone } = await seedRatedSearch({
      visits: {
        Chevreul: { stars: { me: [null, 5, null] } },
        Marietton: { status: 'rejected', stars: { me: [4, 4, 4] } },
        Bonnand: { stars: { me: [3, 3, 3] } },
      },
    });

    await renderApp(phone);

    expect(listScores()).toEqual([60]);
  });

  test('opens the next visit', async () => {
    const { phone } = await seedRatedSearch({
      visits: { Vitton: { visitedAt: '2027-01-09T12:00:00.000Z' } },
    });
    const app = await renderApp(phone);

    await pressButtons(/Next visit tomorrow/);

    expect(app.getPathname()).toBe('/searches/lyon/visits/vitton');
  });

  test('syncs when it is pulled down', async () => {
    const { owner, member, searchId } = await createSharedSearch();
    await renderApp(member);
    owner.stores.notebook.getSearch(searchId)?.updateSearch({ title: 'Our house' });
    await owner.stores.sync.syncNow();

    const [list] = screen.container.queryAll(({ props }) => props.refreshControl);
    await act(() => list?.props.refreshControl.props.onRefresh());
    await advanceTimers();

    expect(screen.getByText('Our house')).toBeOnTheScreen();
  });

  test('offers a retry when the account’s searches have never loaded', async () => {
    const phone = await createPhone({ signedInAs: 'Camille' });
    phone.backend.isReachable = false;
    await renderApp(phone);
    expect(screen.getByText('Your searches couldn’t be loaded')).toBeOnTheScreen();

    phone.backend.isReachable = true;
    await pressButtons('Try again');

    expect(screen.getByText('Create your first search')).toBeOnTheScreen();
  });
});

describe('the editor', () => {
  test('changes the title with the goal until a title is typed', async () => {
    await renderApp(await createPhone(), '/searches/new');
    await pressControl('radio', 'Rent');
    expect(screen.getByLabelText('Title')).toHaveDisplayValue('My next rental');

    await fillField('Title', 'Nantes');
    await pressControl('radio', 'Sell');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Nantes');
  });

  test('creates a search in the phone’s language and currency', async () => {
    const phone = await createPhone({ languageCode: 'fr', currencyCode: 'CHF' });
    await renderApp(phone, '/searches/new');

    await fillField('Budget', '245 000');
    await fillField('Surface visée', '48,5');
    await pressButtons('Créer la recherche');

    expect(phone.stores.notebook.searches[0]?.record).toMatchObject({
      budget: 245_000,
      targetArea: 48.5,
      currency: 'CHF',
    });
    expect(screen.getByRole('adjustable', { name: 'Luminosité' })).toBeOnTheScreen();
  });

  test('a double tap creates one search, one step above the list', async () => {
    await renderApp(await createPhone());
    await pressButtons('New search');
    const button = screen.getByRole('button', { name: 'Create search' });

    await act(async () => {
      await fireEvent.press(button);
      await fireEvent.press(button);
    });
    await advanceTimers();
    await act(() => router.back());

    expect(screen.getAllByRole('button', { name: /My next home/ })).toHaveLength(1);
    expect(router.canGoBack()).toBe(false);
  });

  test.each([
    ['Title', 'x'.repeat(61), 'Use at most 60 characters (currently 61)'],
    ['Budget', 'a lot', 'Enter an amount such as 245,000 or 850.50'],
  ])('keeps an invalid %s, explains it and saves nothing', async (label, text, expectedMessage) => {
    const phone = await createPhone();
    await renderApp(phone, '/searches/new');

    await fillField(label, text);
    await pressButtons('Create search');

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByLabelText(label)).toHaveDisplayValue(text);
    expect(phone.stores.notebook.searches).toHaveLength(0);
  });

  test('keeps what was typed when the disk is full', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const phone = await createPhone();
    await renderApp(phone, '/searches/new');
    phone.services.sqliteExecutor.isDiskFull = true;

    await fillField('City', 'Lyon');
    await pressButtons('Create search');

    expect(screen.getByText(/storage may be full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('City')).toHaveDisplayValue('Lyon');
  });

  test.each([
    ['Keep editing', '/searches/new'],
    ['Discard', '/'],
  ])('closing with typed text asks first, and %s leads to %s', async (answer, expectedPathname) => {
    const app = await renderApp(await createPhone(), '/searches/new');
    await fillField('City', 'Lyon');

    await pressButtons('Close', answer);

    expect(app.getPathname()).toBe(expectedPathname);
  });

  test('keeps a change made elsewhere to a field that was not edited', async () => {
    const { phone, search } = await seedRatedSearch({ fields: { budget: 300_000, city: 'Lyon' } });
    await renderApp(phone, '/searches/lyon/edit');
    await act(() => search.updateSearch({ budget: 350_000 }));

    await fillField('City', '');
    await pressButtons('Save');

    expect(search.record).toMatchObject({ budget: 350_000, city: null });
  });

  test('names the limit instead of starting a 101st search', async () => {
    const phone = await createPhone();
    range(100).forEach(() => phone.stores.notebook.createSearch(buildSearchFields(), []));

    await renderApp(phone, '/searches/new');

    expect(screen.getByText('You already have 100 searches')).toBeOnTheScreen();
  });
});

describe('the menu of a search', () => {
  test.each([
    ['the menu', ['Delete search']],
    ['the editor', ['Edit search', 'Delete search']],
  ])('deleting from %s returns to the list', async (_origin, buttonNames) => {
    const { phone } = await seedRatedSearch({});
    await renderApp(phone);

    await pressButtons(/Our flat in Lyon/, 'Search menu', ...buttonNames, 'Delete');

    expect(screen.getByText('Create your first search')).toBeOnTheScreen();
    expect(router.canGoBack()).toBe(false);
  });

  test('offers a member neither Edit nor Delete', async () => {
    const { member, searchId } = await createSharedSearch();
    await renderApp(member, `/searches/${searchId}`);

    await pressButtons('Search menu');

    expect(screen.getByRole('button', { name: 'Members' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /Edit search|Delete search/ })).toBeNull();
  });

  test.each([
    [true, /Create your first search/],
    [false, /You are still a member/],
  ])('leaving when isReachable is %s shows %s', async (isReachable, expectedText) => {
    const { member, searchId } = await createSharedSearch();
    await renderApp(member, `/searches/${searchId}`);
    member.backend.isReachable = isReachable;

    await pressButtons('Search menu', 'Leave search', 'Leave');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
