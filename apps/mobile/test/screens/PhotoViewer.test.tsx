import { screen } from '@testing-library/react-native';

import { seedVisit, VISIT_PATH } from '../support/openVisitDetail';
import { pressButtons } from '../support/pressControl';
import { renderApp } from '../support/renderApp';
import { createSharedSearch } from '../support/sharing';

async function openWithPhotos(photoCount: number, path: string) {
  const { phone, search, addPhotos, getVisit } = await seedVisit();
  const photos = await addPhotos(photoCount);
  return { search, photos, getVisit, app: await renderApp(phone, path) };
}

test('opens from the carousel', async () => {
  await openWithPhotos(2, VISIT_PATH);

  await pressButtons('Open photo 1 of 2');

  expect(screen.getByLabelText('Photo 1 of 2')).toBeOnTheScreen();
});

test.each([
  ['1', '2 / 3'],
  ['99', '3 / 3'],
  ['abc', '1 / 3'],
])('index=%s shows photo %s', async (index, expectedCounter) => {
  await openWithPhotos(3, `${VISIT_PATH}/photos?index=${index}`);

  expect(screen.getByText(expectedCounter)).toBeOnTheScreen();
});

test('makes the shown photo the cover, and stays on it', async () => {
  const { photos, getVisit } = await openWithPhotos(3, `${VISIT_PATH}/photos`);

  await pressButtons('Next photo', 'Use as cover');

  expect(getVisit().coverPhotoId).toBe(photos[1]!.id);
  expect(screen.getByText('Cover photo')).toBeOnTheScreen();
});

test('deletes the shown photo', async () => {
  const { search, photos } = await openWithPhotos(3, `${VISIT_PATH}/photos?index=2`);

  await pressButtons('Delete photo', 'Delete');

  expect(search.photos.listPhotos('vitton')).toEqual(photos.slice(0, 2));
  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
});

test('closes after the last photo is deleted', async () => {
  const { app } = await openWithPhotos(1, VISIT_PATH);

  await pressButtons('Open photo 1 of 1', 'Delete photo', 'Delete');

  expect(app.getPathname()).toBe(VISIT_PATH);
});

test('the carousel moves to a photo added from the bottom bar', async () => {
  const { phone, addPhotos } = await seedVisit();
  await addPhotos(2);
  phone.clock.advanceDays(1);
  await renderApp(phone, VISIT_PATH);

  await pressButtons('Photo', 'Take photo');

  expect(screen.getByText('3 / 3')).toBeOnTheScreen();
});

describe('another member’s photos', () => {
  async function openAsMember() {
    const { camille, alex, searchId, visitId } = await createSharedSearch();
    for (const source of ['camera', 'gallery'] as const) {
      await camille.stores.photoImporter.addPhotos({ searchId, visitId, isDraft: false }, source);
    }
    await camille.stores.sync.syncNow();
    await camille.stores.sync.photos.transferPhotos();
    await alex.stores.sync.syncNow();
    await renderApp(alex, `/searches/${searchId}/visits/${visitId}/photos`);
    return alex.stores.notebook.getSearch(searchId)!.photos.listPhotos(visitId);
  }

  test('are downloaded in full only once viewed', async () => {
    const photos = await openAsMember();

    expect(photos.map(({ localUri }) => localUri)).toEqual([expect.any(String), null]);
  });

  test('cannot be deleted', async () => {
    await openAsMember();

    expect(screen.getByText('1 / 2')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Delete photo' })).toBeNull();
  });
});
