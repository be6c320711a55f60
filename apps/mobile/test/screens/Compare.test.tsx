import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { advanceTimers, renderApp, restartApp } from '../support/renderApp';
import { type RatedSearch, seedRatedSearch } from '../support/seedRatedSearch';

const COMPARE_URL = '/searches/lyon?section=compare';

// Under the weights 3, 1, 1 they score 88 and 68. Under Alex's 0, 4, 1 they score 28 and 96.
const TWO_VISITS = {
  Austerlitz: { stars: { me: [5, 4, 3], alex: [5, 1, 3] } },
  Vitton: { stars: { me: [3, 4, 4], alex: [2, 5, 4] } },
};
const FIVE_VISITS = {
  ...TWO_VISITS,
  Bonnand: { stars: { me: [3, 3, 3] } },
  Gambetta: { stars: { me: [2, 2, 2] } },
  Villon: { stars: { me: [1, 1, 1] } },
};
const COUPLE = { weightsByUserId: { me: [3, 1, 1], alex: [0, 4, 1] }, visits: TWO_VISITS };

async function openCompare(ratedSearch: RatedSearch) {
  const { phone, search } = await seedRatedSearch(ratedSearch);
  return { phone, search, ...(await renderApp(phone, COMPARE_URL)) };
}

/** Returns what a screen reader says for each cell of a row, after the row's label. */
function listCells(rowLabel: string): string[] {
  const prefix = new RegExp(`^${rowLabel}, `);
  return screen
    .queryAllByRole('group', { name: prefix })
    .map(({ props }) => (props['aria-label'] ?? props.accessibilityLabel).replace(prefix, ''));
}

async function pressControl(role: 'button' | 'link' | 'radio' | 'checkbox', name: string | RegExp) {
  await fireEvent.press(screen.getByRole(role, { name }));
  await advanceTimers(200);
}

describe('profiles', () => {
  test('acceptance check 7: switching to a member recomputes the scores from their weights and ratings', async () => {
    await openCompare(COUPLE);
    expect(listCells('Score')).toEqual(['Austerlitz, 88, best', 'Vitton, 68']);

    await pressControl('radio', 'Alex');

    expect(listCells('Score')).toEqual(['Austerlitz, 28', 'Vitton, 96, best']);
  });

  test('Everyone averages the scores that exist among four members', async () => {
    const weightsByUserId = { ...COUPLE.weightsByUserId, mum: [1, 1, 1], sam: [0, 0, 0] };
    await openCompare({ ...COUPLE, weightsByUserId });

    await pressControl('radio', 'Everyone');

    expect(listCells('Score')).toEqual([
      'Austerlitz, 58, 2 of 4 members',
      'Vitton, 82, 2 of 4 members, best',
    ]);
  });

  test('shows an estimate beside the missing score of a visit that only others rated', async () => {
    await openCompare({
      ...COUPLE,
      visits: { ...TWO_VISITS, Vitton: { stars: { alex: [2, 5, 4] } } },
    });

    expect(listCells('Score')).toEqual(['Austerlitz, 88', 'Vitton, No score, Estimate: 60']);
  });

  test('leads to Criteria when all weights are 0', async () => {
    const app = await openCompare({ weightsByUserId: { me: [0, 0, 0] }, visits: TWO_VISITS });

    await pressControl('button', 'Set my priorities');

    expect(app.getSearchParams()).toMatchObject({ section: 'criteria' });
  });
});

describe('table', () => {
  test('marks every tied best cell', async () => {
    await openCompare({ visits: FIVE_VISITS });

    expect(listCells('Quiet')).toEqual([
      'Austerlitz, 4 stars, best',
      'Vitton, 4 stars, best',
      'Bonnand, 3 stars',
    ]);
  });

  test('says why the first visit leads', async () => {
    await openCompare({ visits: TWO_VISITS });

    expect(screen.getByText('Austerlitz leads Vitton by 20 points')).toBeOnTheScreen();
    expect(
      screen.getByText('It gains most on Brightness. It loses points on Shops.'),
    ).toBeOnTheScreen();
  });

  test('calls equal scores a tie', async () => {
    await openCompare({ visits: { ...TWO_VISITS, Vitton: { stars: { me: [5, 3, 4] } } } });

    expect(screen.getByText('Austerlitz and Vitton are tied')).toBeOnTheScreen();
  });

  test('gives the reason for a failed must-have', async () => {
    await openCompare({ visits: TWO_VISITS, minimumStarsByCriterionId: { shops: 4 } });

    expect(screen.getByText('Shops: 3 stars, you need at least 4')).toBeOnTheScreen();
  });

  test('marks no best price between a sale and a rental', async () => {
    await openCompare({
      visits: { Austerlitz: { price: 342_000 }, Vitton: { listingType: 'rent', price: 950 } },
    });

    expect(listCells('Price')).toEqual(['Austerlitz, €342,000', 'Vitton, €950, per month']);
  });

  test('checks the budget of a rental against its rent with charges', async () => {
    const rental = { listingType: 'rent', monthlyCharges: 75 } as const;
    await openCompare({
      fields: { goal: 'rent', budget: 850 },
      visits: {
        Joffre: { ...rental, price: 810 },
        Zola: { ...rental, price: 820, areChargesIncluded: true },
      },
    });

    expect(listCells('Rent with charges')).toEqual([
      'Joffre, €885, €35 over budget',
      'Zola, €820, best',
    ]);
  });

  test('marks no best rent with charges while some charges are unknown', async () => {
    await openCompare({
      visits: {
        Joffre: { listingType: 'rent', price: 810, monthlyCharges: 75 },
        Zola: { listingType: 'rent', price: 820 },
      },
    });

    expect(listCells('Rent with charges')).toEqual(['Joffre, €885', 'Zola, €820, charges unknown']);
  });

  test('opens the listing of a visit that has a link', async () => {
    const listingUrl = 'https://example.com/vitton';
    const { phone } = await openCompare({ visits: { Austerlitz: {}, Vitton: { listingUrl } } });

    await pressControl('link', 'Open the listing, Vitton');

    expect(phone.services.externalApps.requests).toEqual([{ app: 'browser', target: listingUrl }]);
  });

  test('opens a visit from its column', async () => {
    const app = await openCompare({ visits: TWO_VISITS });

    await pressControl('button', 'Vitton');

    expect(app.getPathname()).toBe('/searches/lyon/visits/vitton');
  });
});

describe('selection', () => {
  test('remembers the chosen visits after a restart', async () => {
    const { phone } = await openCompare({ visits: FIVE_VISITS });
    await pressControl('button', 'Change visits');
    await pressControl('checkbox', /Vitton/);
    await pressControl('checkbox', /Villon/);
    await pressControl('button', 'Compare');

    await restartApp(phone, COMPARE_URL);

    expect(listCells('Score')).toEqual(['Austerlitz, 88, best', 'Bonnand, 60', 'Villon, 20']);
  });

  test('refuses a fifth visit', async () => {
    await openCompare({ visits: FIVE_VISITS });
    await pressControl('button', 'Change visits');

    await pressControl('checkbox', /Gambetta/);

    expect(screen.getByRole('checkbox', { name: /Villon/ })).toBeDisabled();
  });

  test('refuses a single visit', async () => {
    await openCompare({ visits: TWO_VISITS });
    await pressControl('button', 'Change visits');

    await pressControl('checkbox', /Vitton/);

    expect(screen.getByRole('button', { name: 'Compare' })).toBeDisabled();
  });

  test('finds a visit beyond the rendered rows', async () => {
    await openCompare({
      visits: Object.fromEntries(range(50).map((index) => [`Flat-${index}`, {}])),
    });
    await pressControl('button', 'Change visits');

    await fireEvent.changeText(screen.getByLabelText('Filter by address or notes'), '49');

    expect(screen.getByRole('checkbox')).toHaveTextContent(/Flat-49/);
  });

  test('drops the column of a visit that is deleted meanwhile', async () => {
    const { search } = await openCompare({ visits: FIVE_VISITS });

    await act(() => search.visits.deleteVisit('austerlitz'));

    expect(listCells('Score')).toEqual(['Vitton, 68, best', 'Bonnand, 60']);
  });
});

describe('too few visits', () => {
  test('offers to add the first visit', async () => {
    const app = await openCompare({});

    await pressControl('button', 'Add visit');

    expect(app.getPathname()).toBe('/searches/lyon/visits/new');
  });

  test('asks a seller with one home for another comparable home', async () => {
    await openCompare({ fields: { goal: 'sell' }, visits: { Vitton: {} } });

    expect(screen.getByRole('button', { name: 'Add a comparable home' })).toBeOnTheScreen();
  });
});
