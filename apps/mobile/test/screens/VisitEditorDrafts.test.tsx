import { MAX_PHOTOS_PER_VISIT, MAX_VISITS_PER_SEARCH } from '@property-visit-notes/domain';
import { act, screen } from '@testing-library/react-native';
import { noop, range } from 'es-toolkit';
import { router } from 'expo-router';

import { buildDraft, buildVisit } from '../support/factories';
import { listScores } from '../support/listScores';
import { pressButtons } from '../support/pressControl';
import { advanceTimers, renderApp, restartApp } from '../support/renderApp';
import { seedRatedSearch } from '../support/seedRatedSearch';
import {
  NEW_VISIT_URL,
  openNewVisit,
  pressStars,
  REQUIRED_FACTS,
  seedSharedVisit,
  typeFields,
} from '../support/visitEditor';

afterEach(() => jest.restoreAllMocks());

describe('drafts', () => {
  test('text, stars and photos survive a restart', async () => {
    const { phone } = await openNewVisit();
    await typeFields({ 'Address or name': 'Rue Chevreul', Price: '245 0' });
    await pressStars('Brightness', '4 stars');
    await pressButtons('Take photo');

    await restartApp(phone, '/searches/lyon');
    await pressButtons(/Rue Chevreul/);

    expect(screen.getByLabelText('Price')).toHaveDisplayValue('245 0');
    expect(listScores()).toEqual([80]);
    expect(screen.getByRole('button', { name: 'Photo 1, cover' })).toBeOnTheScreen();
  });

  test('an untouched editor has a draft only while the camera is open', async () => {
    const { phone, search } = await openNewVisit();
    phone.services.photoPicker.cameraResult = new Promise((resolve) => {
      setTimeout(() => resolve({ status: 'cancelled' }), 1_000);
    });

    await pressButtons('Take photo');
    expect(search.drafts.all).toHaveLength(1);

    await advanceTimers(1_000);
    expect(search.drafts.all).toEqual([]);
  });

  test('opening a draft that has no change deletes it', async () => {
    const { phone, search } = await seedRatedSearch({});
    search.drafts.saveDraft(buildDraft());

    await renderApp(phone, `${NEW_VISIT_URL}?draftId=draft`);

    expect(search.drafts.all).toEqual([]);
  });

  test('closes without a question or a draft once every change is undone', async () => {
    const { search, app } = await openNewVisit();
    await typeFields({ Notes: 'a' });
    await typeFields({ Notes: '' });

    await pressButtons('Close');

    expect(app.getPathname()).toBe('/');
    expect(search.drafts.all).toEqual([]);
  });

  test('the system’s back action offers to keep the draft', async () => {
    const { search, app } = await openNewVisit();
    await typeFields({ Notes: 'Damp cellar' });

    await act(() => router.back());
    await advanceTimers();
    await pressButtons('Keep draft');

    expect(app.getPathname()).toBe('/');
    expect(search.drafts.all).toMatchObject([{ values: { notes: 'Damp cellar' } }]);
  });

  test('discarding deletes the draft and its photo files', async () => {
    const { phone, search } = await openNewVisit();

    await pressButtons('Take photo', 'Close', 'Discard');

    expect(search.drafts.all).toEqual([]);
    expect(await phone.services.photoFiles.listPaths()).toEqual([]);
  });

  test('what was entered on a full disk is saved once there is space', async () => {
    jest.spyOn(console, 'warn').mockImplementation(noop);
    const { phone, search } = await openNewVisit();
    phone.services.sqliteExecutor.isDiskFull = true;
    await typeFields(REQUIRED_FACTS);
    await pressStars('Brightness', '4 stars');
    await pressButtons('Save visit');
    expect(screen.getByText('Your draft is not being saved')).toBeOnTheScreen();

    phone.services.sqliteExecutor.isDiskFull = false;
    await pressButtons('Save visit');

    expect(search.ownProfile.rankedVisits).toMatchObject([
      { visit: { price: 245_000 }, visitScore: { score: 80 } },
    ]);
  });

  test('a full search names its limit and keeps the draft', async () => {
    const { phone, search } = await openNewVisit();
    await typeFields(REQUIRED_FACTS);
    const visits = range(MAX_VISITS_PER_SEARCH).map((index) =>
      buildVisit({ id: `visit-${index}` }),
    );
    await act(() => phone.stores.notebook.applyChanges({ searchId: 'lyon', visits }));

    await pressButtons('Save visit');

    expect(screen.getAllByText(/^A search holds up to 500 homes/)).not.toEqual([]);
    expect(search.drafts.all).toMatchObject([{ values: { price: '245 000' } }]);
  });
});

describe('a visit that another member changes while it is open', () => {
  test('keeps their other field, and their text as a conflict', async () => {
    const { camille, search, alex, alexSearch, visitId, editorUrl } = await seedSharedVisit();
    await renderApp(camille, editorUrl);
    alexSearch.visits.updateVisit(visitId, { price: 230_000, notes: 'From Alex' });
    await alex.stores.sync.syncNow();
    await act(() => camille.stores.sync.syncNow());

    await typeFields({ Notes: 'From Camille' });
    await pressButtons('Save visit');
    await advanceTimers(1_000);

    expect(search.visits.requireVisit(visitId)).toMatchObject({
      price: 230_000,
      notes: 'From Camille',
      textConflicts: [{ text: 'From Alex' }],
    });
  });

  test('can be saved as a new visit after they delete it', async () => {
    const { camille, search, alex, alexSearch, visitId, editorUrl } = await seedSharedVisit();
    alexSearch.priorities.copyWeights('camille');
    alexSearch.ratings.setRatings(visitId, { [alexSearch.criteria.all[0]!.id]: 4 });
    await renderApp(alex, editorUrl);
    await typeFields({ Notes: 'Damp cellar' });
    search.visits.deleteVisit(visitId);
    await camille.stores.sync.syncNow();
    await act(() => alex.stores.sync.syncNow());
    expect(screen.getByText('This visit was deleted on another phone')).toBeOnTheScreen();

    await pressButtons('Save visit');

    expect(alexSearch.ownProfile.rankedVisits).toMatchObject([
      { visit: { addressLabel: 'Rue Bonnand', notes: 'Damp cellar' }, visitScore: { score: 80 } },
    ]);
  });
});

describe('photos', () => {
  const buildGalleryResult = (photoCount: number) => ({
    status: 'picked' as const,
    uris: range(photoCount).map((index) => `file:///${index}.jpg`),
  });

  test('saves the chosen cover and leaves out a removed photo', async () => {
    const { phone, search } = await openNewVisit();
    phone.services.photoPicker.galleryResult = buildGalleryResult(3);
    await typeFields(REQUIRED_FACTS);

    await pressButtons(
      'Gallery',
      'Photo 3',
      'Use as cover',
      'Photo 1',
      'Remove photo',
      'Save visit',
    );

    expect(search.photos.all).toHaveLength(2);
    expect(search.visits.all[0]!.coverPhotoId).toBe(search.photos.all[1]!.id);
  });

  test('reports an unreadable photo and the limit, and adds the others', async () => {
    const { phone } = await openNewVisit();
    phone.services.photoPicker.galleryResult = buildGalleryResult(MAX_PHOTOS_PER_VISIT + 2);
    phone.services.photoFiles.failuresBySourceUri.set('file:///0.jpg', 'unreadable');

    await pressButtons('Gallery');

    expect(
      screen.getByText(/^1 photo could not be read. A visit holds up to 20/),
    ).toBeOnTheScreen();
    expect(screen.getByText('20 photos, 20 at most')).toBeOnTheScreen();
  });

  test('a denied gallery offers the camera', async () => {
    const { phone } = await openNewVisit();
    phone.services.photoPicker.galleryResult = { status: 'denied' };

    await pressButtons('Gallery', 'Use the camera');

    expect(screen.getByRole('button', { name: 'Photo 1, cover' })).toBeOnTheScreen();
  });

  test('a member cannot remove the owner’s photo', async () => {
    const { camille, search, alex, visitId, editorUrl } = await seedSharedVisit();
    await camille.stores.photoImporter.addPhotos(
      { searchId: search.id, visitId, isDraft: false },
      'camera',
    );
    await camille.stores.sync.syncNow();
    await renderApp(alex, editorUrl);

    await pressButtons('Photo 1, cover');

    expect(screen.getByRole('heading', { name: 'Cover photo' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Remove photo' })).toBeNull();
  });

  test('a failed upload can be retried', async () => {
    const { camille, search, visitId, editorUrl } = await seedSharedVisit();
    await camille.stores.photoImporter.addPhotos(
      { searchId: search.id, visitId, isDraft: false },
      'camera',
    );
    const failedPhoto = { ...search.photos.all[0]!, uploadState: 'failed' as const };
    camille.stores.notebook.writer.commitWrites(search.id, [
      { changes: { photos: [failedPhoto] } },
    ]);
    await renderApp(camille, editorUrl);

    await pressButtons('Upload failed. Retry');

    expect(screen.getByRole('img', { name: 'Uploaded' })).toBeOnTheScreen();
  });
});
