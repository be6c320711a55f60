import { screen } from '@testing-library/react-native';

import { listCriterionNames } from '../support/listCriterionNames';
import { listScores } from '../support/listScores';
import { pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';
import { seedRatedSearch } from '../support/seedRatedSearch';
import { pressStars } from '../support/visitEditor';

const VISIT_URL = '/searches/lyon/visits/bonnand';

describe('Rate this visit', () => {
  test('a tap saves the rating and moves the score', async () => {
    const { phone, search } = await seedRatedSearch({ visits: { Bonnand: {} } });
    await renderApp(phone, `${VISIT_URL}/rate`);

    await pressStars('Brightness', '4 stars');

    expect(search.ratings.getRatings('me', 'bonnand')).toEqual({ brightness: 4 });
    expect(listScores()).toEqual([80]);
    expect(screen.getByText('1 of 3 rated · saved as you go')).toBeOnTheScreen();
  });

  test('lists the criteria of weight 0 last', async () => {
    const { phone } = await seedRatedSearch({
      weightsByUserId: { me: [0, 1, 5] },
      visits: { Bonnand: {} },
    });

    await renderApp(phone, `${VISIT_URL}/rate`);

    expect(listCriterionNames()).toEqual(['Quiet', 'Shops', 'Brightness']);
  });

  test('with unratedFirst, the unrated criteria stay first while they are rated', async () => {
    const { phone } = await seedRatedSearch({
      visits: { Bonnand: { stars: { me: [0, null, null] } } },
    });
    await renderApp(phone, `${VISIT_URL}/rate?unratedFirst=1`);

    await pressStars('Quiet', '2 stars');

    expect(listCriterionNames()).toEqual(['Quiet', 'Shops', 'Brightness']);
  });

  test('says why there is no score when every weight is 0', async () => {
    const { phone } = await seedRatedSearch({
      weightsByUserId: { me: [0, 0, 0] },
      visits: { Bonnand: {} },
    });

    await renderApp(phone, `${VISIT_URL}/rate`);

    expect(screen.getByText('No scores without priorities')).toBeOnTheScreen();
  });
});

describe('Checklist', () => {
  test('saves each item at one tap and counts the progress', async () => {
    const { phone, search } = await seedRatedSearch({ visits: { Bonnand: {} } });
    await renderApp(phone, `${VISIT_URL}/checklist`);

    await pressControl('checkbox', 'Dry walls, without mould');
    await pressControl('checkbox', 'Roof needs work');

    expect(search.visits.requireVisit('bonnand').checklist).toEqual({
      damp: 'passed',
      roof: 'failed',
    });
    expect(screen.getByText(/^2 of 20 checked/)).toBeOnTheScreen();
    expect(screen.getByText('1 problem')).toBeOnTheScreen();
  });

  test('a second tap makes a rental’s item unchecked again', async () => {
    const { phone, search } = await seedRatedSearch({
      visits: { Bonnand: { listingType: 'rent' } },
    });
    search.visits.setChecklistItem('bonnand', 'pests', 'failed');
    await renderApp(phone, `${VISIT_URL}/checklist`);

    await pressControl('checkbox', 'Signs of pests');

    expect(search.visits.requireVisit('bonnand').checklist).toEqual({ pests: 'unchecked' });
  });
});
