import { act, fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { listCriterionNames } from '../support/listCriterionNames';
import { pressButtons, pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';
import { type RatedSearch, seedRatedSearch } from '../support/seedRatedSearch';

const CRITERIA_URL = '/searches/lyon?section=criteria';

async function openCriteria(ratedSearch: RatedSearch = {}) {
  const { phone, search } = await seedRatedSearch(ratedSearch);
  return { search, ...(await renderApp(phone, CRITERIA_URL)) };
}

async function openCriteriaAsNewMember() {
  const { phone, search } = await seedRatedSearch({
    weightsByUserId: { camille: [5, 2, 1], me: [] },
  });
  search.priorities.removeMatching(({ userId }) => userId === 'me');
  await renderApp(phone, CRITERIA_URL);
}

function fillName(name: string) {
  return fireEvent.changeText(screen.getByLabelText('Criterion name'), name);
}

test('pins "Add my first visit" while the search has none', async () => {
  const app = await openCriteria();

  await pressButtons('Add my first visit');

  expect(app.getPathname()).toBe('/searches/lyon/visits/new');
});

test('leaving the first visit’s editor returns to the list', async () => {
  await openCriteria();

  await pressButtons('Add my first visit', 'Close');

  expect(screen.getByRole('tab', { name: 'Visits' })).toBeSelected();
});

test('the top three drops the district unless two visits share a street', async () => {
  await openCriteria({
    visits: {
      'Rue Bonnand, Montchat': { stars: { me: [5, 5, 5] } },
      'Cours Vitton, 2nd floor': { stars: { me: [4, 4, 4] } },
      'Cours Vitton, 5th floor': { stars: { me: [3, 3, 3] } },
    },
  });

  expect(screen.getAllByText(/Bonnand|Vitton/).map(({ props }) => props.children)).toEqual([
    'Rue Bonnand',
    'Cours Vitton, 2nd floor',
    'Cours Vitton, 5th floor',
  ]);
});

test('says that every weight is 0 below the sliders, so that raising one moves none', async () => {
  await openCriteria({ weightsByUserId: { me: [0, 0, 0] } });

  expect(screen.root).toHaveTextContent(/Shops.*All your priorities are at 0/);
});

test('a double tap on a suggestion adds it once', async () => {
  await openCriteria();
  const chip = screen.getByRole('button', { name: 'Add Parking' });

  await act(async () => {
    await fireEvent.press(chip);
    await fireEvent.press(chip);
  });

  expect(listCriterionNames()).toEqual(['Brightness', 'Quiet', 'Shops', 'Parking']);
});

test('keeps a typed name when its sheet is closed and opened again', async () => {
  await openCriteria();
  await pressButtons('Add a criterion');
  await fillName('Fireplace');

  await pressButtons('Close this panel', 'Add a criterion', 'Add');

  expect(listCriterionNames()).toContain('Fireplace');
});

test.each([
  [' quiet', 'This search already has a criterion with this name'],
  ['x'.repeat(41), 'Use at most 40 characters (currently 41)'],
])('refuses the name %j with its reason', async (name, expectedMessage) => {
  const { search } = await openCriteria();
  await pressButtons('Add a criterion');

  await fillName(name);
  await pressButtons('Add');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(search.criteria.all).toHaveLength(3);
});

test('names the limit instead of offering a 31st criterion', async () => {
  const { phone, search } = await seedRatedSearch({});
  range(27).forEach((index) => search.criteria.addCriterion(`Criterion ${index}`));

  await renderApp(phone, CRITERIA_URL);

  expect(screen.getByText(/up to 30 criteria/)).toBeOnTheScreen();
  expect(screen.queryByText('Add a criterion')).toBeNull();
});

test('renames a criterion, also when only its case changes', async () => {
  await openCriteria();
  await pressButtons('Options for Quiet', 'Rename');

  await fillName('QUIET');
  await pressButtons('Save');

  expect(listCriterionNames()).toEqual(['Brightness', 'QUIET', 'Shops']);
});

test('reorders the criteria', async () => {
  await openCriteria();

  await pressButtons(
    'Options for Shops',
    'Reorder',
    'Move Shops up',
    'Move Brightness down',
    'Done',
  );

  expect(listCriterionNames()).toEqual(['Shops', 'Brightness', 'Quiet']);
});

test('warns that scores will change before deleting a criterion', async () => {
  await openCriteria();
  await pressButtons('Options for Quiet', 'Delete criterion');
  expect(screen.getByText(/Scores will change/)).toBeOnTheScreen();

  await pressButtons('Delete');

  expect(listCriterionNames()).toEqual(['Brightness', 'Shops']);
});

test('a must-have flags a visit rated below it', async () => {
  await openCriteria({ visits: { Gambetta: { stars: { me: [4, 1, 4] } } } });

  await pressButtons('Options for Quiet', /Must-have/);
  await pressControl('radio', 'At least 3 stars');
  await pressControl('tab', 'Visits');

  expect(screen.getByRole('button', { name: /Gambetta/ })).toHaveTextContent(/Quiet: 1 star/);
});

test('marks a criterion as new until the member sets it', async () => {
  await openCriteriaAsNewMember();
  expect(screen.getAllByText('New')).toHaveLength(3);

  await pressButtons('Options for Shops', 'Leave it out of my scores');

  expect(screen.getAllByText('New')).toHaveLength(2);
});

test('a member without priorities copies those of another', async () => {
  await openCriteriaAsNewMember();

  await pressButtons('Copy from…');
  await pressControl('radio', /Camille/);

  expect(screen.getByRole('adjustable', { name: 'Brightness' })).toHaveAccessibilityValue({
    text: '5, Top priority',
  });
});

test('a member can neither rename nor delete the owner’s criterion', async () => {
  await openCriteriaAsNewMember();

  await pressButtons('Options for Quiet');

  expect(screen.getByRole('button', { name: 'Reorder' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /Rename|Delete/ })).toBeNull();
});
