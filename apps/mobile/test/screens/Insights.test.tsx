import { act, fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { computeChartGeometry } from '../../src/screens/Insights/chartGeometry';
import { renderApp } from '../support/renderApp';
import { type RatedSearch, seedRatedSearch } from '../support/seedRatedSearch';

// Under the weights 3, 1, 1 they score 80 and 76.
const TWO_VISITS = {
  Austerlitz: { price: 340_000, areaM2: 64, stars: { me: [5, 4, 1], alex: [5, 1, 1] } },
  Vitton: { price: 300_000, areaM2: 60, stars: { me: [4, 4, 3], alex: [2, 4, 3] } },
};
const FOUR_MEMBERS = {
  weightsByUserId: { me: [3, 1, 1], alex: [1, 0, 0], mum: [1, 1, 1], sam: [0, 0, 0] },
  visits: TWO_VISITS,
};

async function openInsights(ratedSearch: RatedSearch) {
  const { phone, search } = await seedRatedSearch(ratedSearch);
  return { search, ...(await renderApp(phone, '/searches/lyon?section=insights')) };
}

function listHeadings(): string[] {
  return screen.getAllByRole('heading').map(({ children }) => children.join(''));
}

describe('one member', () => {
  test('shows only the blocks that have something to say', async () => {
    await openInsights({ visits: TWO_VISITS });

    expect(listHeadings()).toEqual([
      'The market is 22 points from your ideal',
      'Where the 22 points go',
      'The typical home for sale',
      'Score for the price',
      'How firm the first choice is',
    ]);
  });

  test('splits the market gap by criterion', async () => {
    await openInsights({ visits: TWO_VISITS });

    for (const label of ['Shops: 12 points', 'Brightness: 6 points', 'Quiet: 4 points']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('sets the medians against the budget and the target area', async () => {
    await openInsights({ fields: { budget: 310_000, targetArea: 65 }, visits: TWO_VISITS });

    expect(screen.getByText('€10,000 over budget')).toBeOnTheScreen();
    expect(screen.getByText('3 m² below your target')).toBeOnTheScreen();
  });

  test('names the smallest change of priority that changes the first choice', async () => {
    await openInsights({ visits: TWO_VISITS });

    expect(
      screen.getByText('If Shops were at priority 2, Vitton would come first.'),
    ).toBeOnTheScreen();
  });

  test('leaves the district out of an address in a sentence', async () => {
    const { Austerlitz, Vitton } = TWO_VISITS;
    await openInsights({ visits: { 'Rue Bonnand, Montchat': Austerlitz, Vitton } });

    expect(screen.getByText('Rue Bonnand comes first, with 80.')).toBeOnTheScreen();
  });

  test('calls equal top scores a tie', async () => {
    await openInsights({ visits: { ...TWO_VISITS, Vitton: { stars: { me: [4, 4, 4] } } } });

    expect(
      screen.getByText('Austerlitz and Vitton are tied for first, with 80.'),
    ).toBeOnTheScreen();
  });

  test('opens a partly rated contender on its unrated criteria', async () => {
    const app = await openInsights({
      visits: { ...TWO_VISITS, Bonnand: { stars: { me: [null, 3] } } },
    });

    await app.user.press(screen.getByRole('button', { name: /2 ratings missing, could reach 92/ }));

    expect(app.getPathname()).toBe('/searches/lyon/visits/bonnand/rate');
    expect(app.getSearchParams()).toMatchObject({ unratedFirst: '1' });
  });

  test('opens the visit of the chart point nearest to a tap', async () => {
    const app = await openInsights({ visits: TWO_VISITS });
    const chart = screen.getByRole('img', { name: /^Chart of score against price for 2 homes/ });
    await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320 } } });
    const points = [
      { price: 340_000, unroundedScore: 80 },
      { price: 300_000, unroundedScore: 76 },
    ];
    const { getX, getY } = computeChartGeometry(points, null, 320);

    await fireEvent(chart, 'pressIn', {
      nativeEvent: { locationX: getX(300_000) + 20, locationY: getY(76) },
    });
    await fireEvent.press(chart);

    expect(app.getPathname()).toBe('/searches/lyon/visits/vitton');
  });
});

describe('four members', () => {
  test('gives the gap of Everyone with the number of members that it covers', async () => {
    const app = await openInsights(FOUR_MEMBERS);

    await app.user.press(screen.getByRole('radio', { name: 'Everyone' }));

    // Everyone scores (80 + 100) / 2 and (76 + 40) / 2.
    expect(screen.getByText('The market is 26 points from everyone’s ideal')).toBeOnTheScreen();
    expect(screen.getByText(/Covers 2 of 4 members/)).toBeOnTheScreen();
  });

  test('lists the largest rating difference to talk about', async () => {
    await openInsights(FOUR_MEMBERS);

    expect(screen.getByRole('button', { name: /Quiet: you 4, Alex 1/ })).toHaveTextContent(
      /Austerlitz/,
    );
  });

  test('offers Everyone to a member without a rating', async () => {
    const app = await openInsights({
      ...FOUR_MEMBERS,
      visits: { Vitton: { stars: { alex: [2] } } },
    });

    await app.user.press(screen.getByRole('button', { name: 'Show everyone’s scores' }));

    expect(screen.getByText('The market is 60 points from everyone’s ideal')).toBeOnTheScreen();
  });
});

describe('thin data', () => {
  test('invites a first visit', async () => {
    await openInsights({});

    expect(listHeadings()).toEqual(['No insights yet']);
  });

  test('draws no chart and names no first choice from one visit', async () => {
    await openInsights({ visits: { Vitton: TWO_VISITS.Vitton } });

    expect(listHeadings()).toEqual([
      'The market is 24 points from your ideal',
      'What to rate next',
      'Where the 24 points go',
    ]);
  });

  test('opens the ratings of an unrated visit', async () => {
    const app = await openInsights({ visits: { Vitton: {} } });

    await app.user.press(screen.getByRole('button', { name: /0 of 3 rated/ }));

    expect(app.getPathname()).toBe('/searches/lyon/visits/vitton/rate');
  });

  test.each([
    ['Alex', 'Alex has no score yet'],
    ['Everyone', 'No scores without priorities'],
  ])('says why %s has no score while nobody has one', async (profileName, expectedText) => {
    const weightsByUserId = { me: [0, 0, 0], alex: [1, 1, 1] };
    await openInsights({ weightsByUserId, visits: { Vitton: {} } });

    await fireEvent.press(screen.getByRole('radio', { name: profileName }));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('keeps only the medians, and says why, when all weights are 0', async () => {
    await openInsights({ weightsByUserId: { me: [0, 0, 0] }, visits: TWO_VISITS });

    expect(screen.getByText('No scores without priorities')).toBeOnTheScreen();
    expect(listHeadings()).toEqual(['The typical home for sale']);
  });
});

describe('goals', () => {
  test('keeps sale prices and rents apart', async () => {
    await openInsights({
      visits: {
        ...TWO_VISITS,
        Joffre: { listingType: 'rent', price: 800, monthlyCharges: 100 },
        Zola: { listingType: 'rent', price: 700 },
      },
    });

    expect(screen.getByText('€320,000')).toBeOnTheScreen();
    expect(screen.getByText('€800/month')).toBeOnTheScreen();
  });

  test('gives a seller the range that comparable homes imply', async () => {
    await openInsights({
      fields: { goal: 'sell', budget: 430_000, targetArea: 80 },
      visits: TWO_VISITS,
    });

    expect(screen.getByText('For 80 m², they suggest €400,000 to €425,000')).toBeOnTheScreen();
    expect(screen.getByText('Your asking price of €430,000 is above that.')).toBeOnTheScreen();
  });
});

describe('under another screen', () => {
  async function rateUnderVisitDetail() {
    const { search } = await openInsights({ visits: TWO_VISITS });
    await act(() => router.push('/searches/lyon/visits/vitton'));
    await act(() => search.ratings.setRatings('vitton', { brightness: 5 }));
  }

  test('does not recompute', async () => {
    await rateUnderVisitDetail();

    expect(
      screen.getByText('The market is 22 points from your ideal', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  test('catches up on return', async () => {
    await rateUnderVisitDetail();

    await act(() => router.back());

    expect(screen.getByText('The market is 16 points from your ideal')).toBeOnTheScreen();
  });
});
