import { act, screen } from '@testing-library/react-native';

import { pressButtons } from '../support/pressControl';
import { advanceTimers, renderApp, restartApp } from '../support/renderApp';
import { seedRatedSearch } from '../support/seedRatedSearch';
import { pressStars, REQUIRED_FACTS, seedSharedVisit, typeFields } from '../support/visitEditor';

const LISTING =
  'Appartement à vendre - Nantes - 312 500 € - 4 pièces, 2 chambres, 81,4 m², Étage 2/5';

test('acceptance check 4: an area of 0 shows an inline error and saves nothing', async () => {
  const { phone, search } = await seedRatedSearch({});
  await renderApp(phone, '/searches/lyon/visits/new');
  await typeFields({ ...REQUIRED_FACTS, Area: '0' });

  await pressButtons('Save visit');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter an area above 0');
  expect(search.visits.all).toEqual([]);
});

test('acceptance check 5: a photo added offline is queued, then uploaded once online', async () => {
  const { camille, editorUrl } = await seedSharedVisit();
  camille.services.deviceStatus.setOnline(false);
  await renderApp(camille, editorUrl);
  await pressButtons('Take photo', 'Save visit');
  await restartApp(camille, editorUrl);
  await advanceTimers(1_000);
  expect(screen.getByText('Queued')).toBeOnTheScreen();

  await act(() => camille.services.deviceStatus.setOnline(true));
  await advanceTimers(1_000);

  expect(screen.getByRole('img', { name: 'Uploaded' })).toBeOnTheScreen();
});

test('acceptance check 9: a denied camera is explained, and the form stays usable', async () => {
  const { phone, search } = await seedRatedSearch({});
  phone.services.photoPicker.cameraResult = { status: 'denied' };
  await renderApp(phone, '/searches/lyon/visits/new');

  await pressButtons('Take photo');
  expect(screen.getByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
  await pressButtons('Open settings');
  expect(phone.services.externalApps.requests).toEqual([{ app: 'settings' }]);

  await typeFields(REQUIRED_FACTS);
  await pressButtons('Save visit');
  expect(search.visits.all).toHaveLength(1);
});

test('a copied listing becomes a visit in three taps, plus one tap per rating', async () => {
  const { phone, search } = await seedRatedSearch({});
  phone.services.clipboard.text = LISTING;
  await renderApp(phone, '/searches/lyon');

  await pressButtons('Add visit', 'Fill in from a copied listing');
  await pressStars('Brightness', '5 stars');
  await pressStars('Quiet', '3 stars');
  await pressStars('Shops', '0 stars');
  await pressButtons('Save visit');

  expect(search.ownProfile.rankedVisits).toMatchObject([
    {
      visit: { addressLabel: 'Nantes', price: 312_500, areaM2: 81.4, floor: 2, rooms: 4 },
      visitScore: { score: 72 },
    },
  ]);
});
