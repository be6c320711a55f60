import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { router } from 'expo-router';

import { createPhone } from '../support/createPhone';
import {
  buildDraft,
  buildSearchFields,
  buildVisitFields,
  buildVisitFormValues,
} from '../support/factories';
import { listScores } from '../support/listScores';
import { pressButtons, pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';
import { type RatedSearch, seedRatedSearch } from '../support/seedRatedSearch';

async function openVisits(ratedSearch: RatedSearch) {
  const { phone, search } = await seedRatedSearch(ratedSearch);
  return { search, ...(await renderApp(phone, '/searches/lyon')) };
}

function buildUnratedVisits(visitCount: number) {
  return Object.fromEntries(range(visitCount).map((index) => [`Flat-${index}`, {}]));
}

function getCard(addressLabel: string) {
  return screen.getByRole('button', { name: new RegExp(addressLabel) });
}

test('skips the rank of a provisional or rejected visit, which keeps its position', async () => {
  await openVisits({
    visits: {
      Villon: {},
      Bonnand: { stars: { me: [3, 3, 3] } },
      Marietton: { status: 'rejected', stars: { me: [4, 4, 4] } },
      Chevreul: { stars: { me: [null, 5, null] } },
    },
  });

  expect(listScores()).toEqual([100, 80, 60, null]);
  expect(getCard('Chevreul')).toHaveTextContent(/Provisional · 1 of 3 rated/);
  expect(getCard('Marietton')).toHaveTextContent(/Ruled out/);
  expect(getCard('Bonnand')).toContainElement(screen.getByText(/^No\. \d/));
});

test('a card says how it misses the budget and the target area', async () => {
  await openVisits({
    fields: { budget: 350_000, targetArea: 65 },
    visits: { Vitton: { price: 368_000, areaM2: 61 } },
  });

  expect(getCard('Vitton')).toHaveTextContent(/€18,000 over budget.*61 m² \(target 65\)/);
});

test.each([
  [/Date/, [40, 80, 60]],
  [/Price/, [60, 40, 80]],
])('sorts by %s', async (sortName, expectedScores) => {
  await openVisits({
    visits: {
      Vitton: { price: 300_000, visitedAt: '2027-01-04T10:00:00.000Z', stars: { me: [4, 4, 4] } },
      Bonnand: { price: 100_000, visitedAt: '2027-01-03T10:00:00.000Z', stars: { me: [3, 3, 3] } },
      Villon: { price: 200_000, visitedAt: '2027-01-05T10:00:00.000Z', stars: { me: [2, 2, 2] } },
    },
  });

  await pressButtons('Sort by: Score');
  await pressControl('radio', sortName);

  expect(listScores()).toEqual(expectedScores);
});

test('offers Everyone to a member without a rating, and says how many members it covers', async () => {
  await openVisits({
    weightsByUserId: { me: [3, 1, 1], alex: [1, 1, 1], mum: [1, 1, 1] },
    visits: { Vitton: { stars: { alex: [4, 4, 4], mum: [3, 3, 3] } } },
  });
  expect(getCard('Vitton')).toHaveTextContent(/Estimate: 70.*–/);

  await pressButtons('Show everyone’s scores');

  expect(getCard('Vitton')).toHaveTextContent(/2 of 3 members/);
  expect(listScores()).toEqual([70]);
});

test('lists a draft with its live score and missing fields, and reopens it', async () => {
  const app = await openVisits({});
  const values = buildVisitFormValues({ price: '', rooms: '' });
  await act(() =>
    app.search.drafts.saveDraft(buildDraft({ values, changedStars: { brightness: 4 } })),
  );
  expect(listScores()).toEqual([80]);

  await pressButtons(/Missing: price and rooms/);

  expect(app.getSearchParams()).toMatchObject({ draftId: 'draft' });
});

test('marks a visit until it has been sent', async () => {
  const phone = await createPhone({ signedInAs: 'Camille' });
  const searchId = phone.stores.notebook.createSearch(buildSearchFields(), []);
  phone.stores.notebook.getSearch(searchId)?.visits.createVisit(buildVisitFields());
  phone.backend.isReachable = false;
  await renderApp(phone, `/searches/${searchId}`);
  expect(getCard('Bonnand')).toHaveTextContent(/Not sent yet/);

  phone.backend.isReachable = true;
  await act(() => phone.stores.sync.syncNow());

  expect(getCard('Bonnand')).not.toHaveTextContent(/Not sent yet/);
});

test('does not mark an edit that is about to be sent', async () => {
  const phone = await createPhone({ signedInAs: 'Camille' });
  const searchId = phone.stores.notebook.createSearch(buildSearchFields(), []);
  await renderApp(phone, `/searches/${searchId}`);

  await act(() =>
    phone.stores.notebook.getSearch(searchId)?.visits.createVisit(buildVisitFields()),
  );

  expect(getCard('Bonnand')).not.toHaveTextContent(/Not sent yet/);
});

test('offers compact rows and the filter from the eighth visit', async () => {
  const { search } = await openVisits({ visits: buildUnratedVisits(7) });
  expect(screen.queryAllByLabelText(/Filter the list|Show compact rows/)).toHaveLength(0);

  await act(() => search.visits.createVisit(buildVisitFields()));

  expect(screen.queryAllByLabelText(/Filter the list|Show compact rows/)).toHaveLength(2);
});

describe('the filter', () => {
  async function openFilter() {
    await openVisits({
      visits: {
        ...buildUnratedVisits(6),
        Vitton: { pros: 'Cheminée', stars: { me: [4, 4, 4] } },
        Villon: { status: 'shortlisted', stars: { me: [2, 2, 2] } },
      },
    });
    await pressButtons('Show compact rows', 'Filter the list');
  }

  test('matches text, ignoring case and accents', async () => {
    await openFilter();

    await fireEvent.changeText(screen.getByLabelText('Find in addresses and notes'), 'CHEMINEE');

    expect(listScores()).toEqual([80]);
  });

  test('matches a status', async () => {
    await openFilter();

    await pressControl('radio', 'Shortlisted');

    expect(listScores()).toEqual([40]);
  });
});

test('a double tap on a card opens its visit once', async () => {
  const app = await openVisits({ visits: { Vitton: {} } });
  const card = getCard('Vitton');

  await act(async () => {
    await fireEvent.press(card);
    await fireEvent.press(card);
  });
  expect(app.getPathname()).toBe('/searches/lyon/visits/vitton');

  await act(() => router.back());
  expect(app.getPathname()).toBe('/searches/lyon');
});

test('names the limit instead of starting a 501st visit', async () => {
  await openVisits({ visits: buildUnratedVisits(500) });

  await pressButtons('Add visit');

  expect(screen.getByText(/up to 500 homes/)).toBeOnTheScreen();
});
