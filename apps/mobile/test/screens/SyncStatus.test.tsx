import { act, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { UNREACHABLE } from '../../dev/fakes/FakeConnection';
import { pressButtons } from '../support/pressControl';
import { advanceTimers, renderApp } from '../support/renderApp';
import { createSharedSearch, createUnsharedSearch } from '../support/sharing';

/** Camille adds a criterion while Alex, who syncs first, fills the search. */
async function openRejectedCriterion() {
  const { camille, alex, search, alexSearch } = await createSharedSearch();
  search.criteria.addCriterion('Garden');
  while (!alexSearch.criteria.isFull)
    alexSearch.criteria.addCriterion(`Criterion ${alexSearch.criteria.all.length}`);
  await alex.stores.sync.syncNow();
  await renderApp(camille);
  await pressButtons('1 change was refused');
  return search;
}

/** Camille deletes a record while Alex has an unsent note in it. */
async function openRemovalNotice(recordType: 'visit' | 'search') {
  const { camille, alex, search, alexSearch, visitId } = await createSharedSearch();
  alexSearch.visits.updateVisit(visitId, { notes: 'Ask about the roof' });
  if (recordType === 'visit') search.visits.deleteVisit(visitId);
  else search.deleteSearch();
  await camille.stores.sync.syncNow();
  await renderApp(alex);
  return alex;
}

describe('SyncBanner', () => {
  test('stays hidden during an edit made online', async () => {
    const { camille, search, searchId, visitId } = await createUnsharedSearch();
    await renderApp(camille, `/searches/${searchId}`);

    await act(() => search.visits.updateVisit(visitId, { rooms: 4 }));

    expect(camille.stores.sync.status).toBe('pending');
    expect(screen.queryByText(/sync|pending/i)).toBeNull();
  });

  test('says that a full storage pauses sync', async () => {
    const warningSpy = jest.spyOn(console, 'warn').mockImplementation(noop);
    const { camille } = await createUnsharedSearch();
    camille.services.sqliteExecutor.isDiskFull = true;

    await renderApp(camille);
    warningSpy.mockRestore();

    expect(screen.getByText('Storage full · sync is paused')).toBeOnTheScreen();
  });

  test('leads to the draft of a removed visit, which saves as a new one', async () => {
    await openRemovalNotice('visit');

    await pressButtons('Open the draft', 'Save visit');

    expect(screen.getByText('Ask about the roof')).toBeOnTheScreen();
  });

  test('offers to copy the unsent text of a removed search', async () => {
    const phone = await openRemovalNotice('search');

    await pressButtons('See my text', 'Copy my text');

    expect(phone.services.clipboard.text).toBe('Rue Bonnand · Notes\nAsk about the roof');
  });

  test('removes the notice once its text is deleted', async () => {
    await openRemovalNotice('search');

    await pressButtons('See my text', 'Delete this text');

    expect(screen.queryByText(/was removed$/)).toBeNull();
  });
});

describe('Sync status', () => {
  test('lists the changes that the offline banner counts', async () => {
    const { camille, search, searchId, visitId } = await createUnsharedSearch();
    camille.services.deviceStatus.setOnline(false);
    search.visits.updateVisit(visitId, { rooms: 4 });
    search.criteria.deleteCriterion(search.criteria.all[0]!.id);
    search.criteria.addCriterion('Garden');
    await renderApp(camille, `/searches/${searchId}`);

    await pressButtons('Offline · 3 changes pending');

    expect(screen.getByText('Rue Bonnand')).toBeOnTheScreen();
    expect(screen.getByText('Garden')).toBeOnTheScreen();
    expect(screen.getByText('1 deletion')).toBeOnTheScreen();
  });

  test('a rejected change names its limit, and succeeds on a retry once there is room', async () => {
    const search = await openRejectedCriterion();
    expect(screen.getByText(/at most 30 criteria/)).toBeOnTheScreen();

    await act(() => search.criteria.deleteCriterion(search.criteria.all[0]!.id));
    await pressButtons('Retry');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });

  test('discarding a rejected creation deletes its record', async () => {
    const search = await openRejectedCriterion();

    await pressButtons('Discard', 'Discard the change');

    expect(search.criteria.all.map(({ name }) => name)).not.toContain('Garden');
  });

  test('a conflict opens its visit', async () => {
    const { camille, alex, search, alexSearch, searchId, visitId } = await createSharedSearch();
    search.visits.updateVisit(visitId, { notes: 'Quiet street' });
    alexSearch.visits.updateVisit(visitId, { notes: 'Noisy street' });
    await alex.stores.sync.syncNow();
    const app = await renderApp(camille);

    await pressButtons('1 visit has two versions of a text', /Rue Bonnand/);

    expect(app.getPathname()).toBe(`/searches/${searchId}/visits/${visitId}`);
  });

  test('retries a photo whose upload failed', async () => {
    const { camille, searchId, visitId } = await createUnsharedSearch();
    const { photoStore } = camille.services;
    const uploadPhoto = photoStore.uploadPhoto.bind(photoStore);
    photoStore.uploadPhoto = async () => UNREACHABLE;
    await camille.stores.photoImporter.addPhotos({ searchId, visitId, isDraft: false }, 'gallery');
    await renderApp(camille);
    await advanceTimers(10 * 60_000);

    photoStore.uploadPhoto = uploadPhoto;
    await pressButtons('1 photo couldn’t be uploaded', 'Retry the photos of Rue Bonnand');

    expect(screen.getByText('Everything is synced')).toBeOnTheScreen();
  });
});
