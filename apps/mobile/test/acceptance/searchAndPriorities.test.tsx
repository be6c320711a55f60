import { fireEvent, screen } from '@testing-library/react-native';

import { createPhone } from '../support/createPhone';
import { listCriterionNames } from '../support/listCriterionNames';
import { listScores } from '../support/listScores';
import { pressButtons, pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';
import { seedRatedSearch } from '../support/seedRatedSearch';

function listAddresses() {
  return screen.getAllByText(/^(Austerlitz|Vitton)$/).map(({ props }) => props.children);
}

test('acceptance check 1: a fresh install shows the empty prompt, and a new search opens on three suggested criteria', async () => {
  await renderApp(await createPhone());
  expect(screen.getByRole('heading', { name: 'Create your first search' })).toBeOnTheScreen();

  await pressButtons('New search', 'Create search');

  expect(screen.getByRole('tab', { name: 'Criteria' })).toBeSelected();
  expect(listCriterionNames()).toEqual(['Brightness', 'Shops', 'Value for money']);
});

test('acceptance check 3: changing brightness from 5 to 0 changes both scores at once and reorders the list', async () => {
  const { phone } = await seedRatedSearch({
    weightsByUserId: { me: [5, 0, 1] },
    visits: {
      Austerlitz: { stars: { me: [4, null, 2] } },
      Vitton: { stars: { me: [2, null, 5] } },
    },
  });
  await renderApp(phone, '/searches/lyon');
  expect(listAddresses()).toEqual(['Austerlitz', 'Vitton']);
  expect(listScores()).toEqual([73, 50]);

  await pressControl('tab', 'Criteria');
  for (let weight = 5; weight > 0; weight -= 1) {
    await fireEvent(screen.getByRole('adjustable', { name: 'Brightness' }), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
  }

  expect(screen.getByRole('button', { name: /Vitton.*100/ })).toBeOnTheScreen();
  await pressControl('tab', 'Visits');
  expect(listAddresses()).toEqual(['Vitton', 'Austerlitz']);
  expect(listScores()).toEqual([100, 40]);
});
