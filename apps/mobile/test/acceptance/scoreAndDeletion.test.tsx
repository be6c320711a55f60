import { screen } from '@testing-library/react-native';

import { listScores } from '../support/listScores';
import { seedVisit } from '../support/openVisitDetail';
import { pressButtons } from '../support/pressControl';
import { advanceTimers, renderApp } from '../support/renderApp';
import { createSharedSearch } from '../support/sharing';

const EDIT_SYNC_DELAY_MS = 1_000;

test('acceptance check 2: weights 5 and 1 with ratings 4 and 2 show a score of 73', async () => {
  const { phone } = await seedVisit(
    { stars: { me: [4, null, 2] } },
    { weightsByUserId: { me: [5, 0, 1] } },
  );
  await renderApp(phone, '/searches/lyon');

  await pressButtons(/Vitton/);

  expect(screen.getByRole('heading', { name: 'Vitton' })).toBeOnTheScreen();
  expect(listScores()).toEqual([73]);
});

test('acceptance check 12: a deleted visit disappears from the list', async () => {
  const { phone } = await seedVisit();
  await renderApp(phone, '/searches/lyon');

  await pressButtons(/Vitton/, 'Delete visit', 'Delete');

  expect(screen.getByText('No visits yet')).toBeOnTheScreen();
});

test('acceptance check 12: a deleted visit disappears from a member’s phone after sync', async () => {
  const { camille, alex, searchId, visitId } = await createSharedSearch();
  await renderApp(camille, `/searches/${searchId}/visits/${visitId}`);
  await pressButtons('Delete visit', 'Delete');
  await advanceTimers(EDIT_SYNC_DELAY_MS);
  await screen.unmount();
  expect(alex.stores.notebook.getSearch(searchId)?.visits.all).toHaveLength(1);

  await renderApp(alex, `/searches/${searchId}`);

  expect(await screen.findByText('No visits yet')).toBeOnTheScreen();
});

test('cancelling the confirmation keeps the visit', async () => {
  const { phone, search } = await seedVisit();
  await renderApp(phone, '/searches/lyon');

  await pressButtons(/Vitton/, 'Delete visit', 'Cancel');

  expect(search.visits.all).toHaveLength(1);
});

test('a member is not offered to delete a visit that someone else added', async () => {
  const { alex, searchId, visitId } = await createSharedSearch();

  await renderApp(alex, `/searches/${searchId}/visits/${visitId}`);

  expect(screen.getByRole('button', { name: 'Edit visit' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Delete visit' })).toBeNull();
});
