import {
  computeListingFill,
  MAX_PHOTOS_PER_VISIT,
  MAX_VISITS_PER_SEARCH,
} from '@property-visit-notes/domain';
import { act, screen } from '@testing-library/react-native';
import { noop, range } from 'es-toolkit';
import { router } from 'expo-router';

import { getI18n } from '../../src/i18n/getI18n';
import { describeListingFill } from '../../src/screens/VisitEditor/describeListingFill';
import { buildDraft, buildVisit, buildVisitFormValues } from '../support/factories';
import { listScores } from '../support/listScores';
import { pressButtons, pressControl } from '../support/pressControl';
import { advanceTimers, renderApp, restartApp } from '../support/renderApp';
import { type RatedSearch, seedRatedSearch } from '../support/seedRatedSearch';
import { pressStars, REQUIRED_FACTS, seedSharedVisit, typeFields } from '../support/visitEditor';

const NEW_VISIT_URL = '/searches/lyon/visits/new';

async function openNewVisit(ratedSearch: RatedSearch = {}) {
  const { phone, search } = await seedRatedSearch(ratedSearch);
  return { phone, search, app: await renderApp(phone, NEW_VISIT_URL) };
}

afterEach(() => jest.restoreAllMocks());

describe('saving', () => {
  test('saves every field, then opens Visit detail', async () => {
    const { phone, search, app } = await openNewVisit();
    await pressButtons(/^More details/, /^Date, /);
    await phone.dateTimePicker.chooseValue(new Date('2027-01-09T14:30:00.000Z'));
    await pressControl('radio', 'Energy class D');
    await typeFields({
      ...REQUIRED_FACTS,
      Bedrooms: '1',
      Pros: 'Bright',
      Cons: 'No lift',
      Notes: 'Call back',
      'Contact name': 'Sophie',
      'Contact phone': '06 39 98 12 34',
      'Listing link': 'example.com/42',
      Charges: '120',
      'Property tax': '980',
      Works: '6 000',
    });

    await pressButtons('Save visit');

    expect(search.visits.all).toMatchObject([
      {
        addressLabel: 'Rue Chevreul',
        listingType: 'sale',
        price: 245_000,
        areaM2: 48.5,
        floor: 2,
        rooms: 3,
        bedrooms: 1,
        visitedAt: '2027-01-09T14:30:00.000Z',
        pros: 'Bright',
        cons: 'No lift',
        notes: 'Call back',
        contactName: 'Sophie',
        contactPhone: '06 39 98 12 34',
        listingUrl: 'https://example.com/42',
        energyClass: 'D',
        monthlyCharges: 120,
        annualPropertyTax: 980,
        renovationCost: 6_000,
      },
    ]);
    expect(app.getPathname()).toBe(`/searches/lyon/visits/${search.visits.all[0]!.id}`);
  });

  test.each([
    [
      'blank required fields',
      { addressLabel: ' ', price: '', areaM2: '', floor: '', rooms: '' },
      [
        'Fill in this field',
        'Enter an amount',
        'Enter an area',
        'Enter a number',
        'Enter a number',
      ],
    ],
    [
      'numbers below their minimum',
      {
        price: '0',
        areaM2: '0',
        floor: '-6',
        rooms: '0',
        bedrooms: '-1',
        monthlyCharges: '-1',
        annualPropertyTax: '-1',
        renovationCost: '-1',
      },
      [
        'Enter an amount above 0',
        'Enter an area above 0',
        'Enter -5 or more',
        'Enter 1 or more',
        ...Array(4).fill('Enter 0 or more'),
      ],
    ],
    [
      'values above their maximum',
      {
        price: '100000001',
        areaM2: '10001',
        floor: '201',
        rooms: '51',
        bedrooms: '51',
        visitedAt: '2028-01-09T12:00:00.000Z',
      },
      [
        ...['100,000,000', '10,000', '200', '50', '50'].map((limit) => `Enter ${limit} or less`),
        'Choose a date no more than one year from now',
      ],
    ],
    [
      'text in the wrong format',
      { price: 'cheap', areaM2: 'big', rooms: '2,5', listingUrl: 'ftp://example.com' },
      [
        'Enter an amount such as 245,000 or 850.50',
        'Enter an area such as 48 or 48.5',
        'Enter a whole number, such as 3',
        'Enter a link that starts with https:// or http:// and has no spaces',
      ],
    ],
    [
      'texts that are too long',
      {
        addressLabel: 'a'.repeat(201),
        pros: 'a'.repeat(10_001),
        cons: 'a'.repeat(10_001),
        notes: 'a'.repeat(10_001),
        contactName: 'a'.repeat(61),
        contactPhone: '1'.repeat(61),
        listingUrl: 'https://example.com/'.padEnd(2_001, 'a'),
      },
      [
        'Use at most 200 characters (currently 201)',
        ...Array(3).fill('Use at most 10,000 characters (currently 10,001)'),
        ...Array(2).fill('Use at most 60 characters (currently 61)'),
        'Use at most 2,000 characters (currently 2,001)',
      ],
    ],
  ])('shows the inline messages for %s', async (_title, values, expectedMessages) => {
    const { phone, search } = await seedRatedSearch({});
    search.drafts.saveDraft(buildDraft({ values: buildVisitFormValues(values) }));
    await renderApp(phone, `${NEW_VISIT_URL}?draftId=draft`);

    await pressButtons('Save visit');

    expect(screen.getAllByRole('alert').map(({ props }) => props.children)).toEqual(
      expectedMessages,
    );
    expect(search.visits.all).toEqual([]);
  });

  test('reopens More details when one of its fields is invalid', async () => {
    await openNewVisit();
    await pressButtons(/^More details/);
    await typeFields({ ...REQUIRED_FACTS, Works: '-1' });

    await pressButtons(/^More details/, 'Save visit');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 or more');
  });

  test('a double tap saves once', async () => {
    const { search } = await openNewVisit();
    await typeFields(REQUIRED_FACTS);
    const saveButton = screen.getByRole('button', { name: 'Save visit' });

    await act(() => {
      saveButton.props.onClick({ nativeEvent: {} });
      saveButton.props.onClick({ nativeEvent: {} });
    });
    await advanceTimers(200);

    expect(search.visits.all).toHaveLength(1);
  });

  test('a keystroke renders neither the other fields nor the stars', async () => {
    await openNewVisit();
    await typeFields({ Notes: 'a' });
    const priceProps = screen.getByLabelText('Price').props;
    const ratingProps = screen.getByLabelText('Brightness').props;

    await typeFields({ Notes: 'ab' });

    expect(screen.getByLabelText('Price').props.onFocus).toBe(priceProps.onFocus);
    expect(screen.getByLabelText('Brightness').props.onAccessibilityAction).toBe(
      ratingProps.onAccessibilityAction,
    );
  });
});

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

describe('a copied listing', () => {
  test('fills and marks only the fields that the user has not touched', async () => {
    const { phone } = await openNewVisit();
    phone.services.clipboard.text = 'Appartement à louer, 790 € par mois, 41,5 m²';
    await typeFields({ Area: '40' });

    await pressButtons(/^Fill in from/);

    expect(screen.getByLabelText('Monthly rent')).toHaveDisplayValue('790');
    expect(screen.getByLabelText('Area')).toHaveDisplayValue('40');
    expect(screen.getByRole('radio', { name: 'For rent' })).toBeChecked();
    expect(screen.getAllByText('From listing')).toHaveLength(2);
  });

  test('keeps its marks when the draft is reopened', async () => {
    const { phone } = await openNewVisit();
    phone.services.clipboard.text = 'Appartement de 41,5 m²';
    await pressButtons(/^Fill in from/);

    await restartApp(phone, '/searches/lyon');
    await pressButtons(/No address yet/);

    expect(screen.getByText('From listing')).toBeOnTheScreen();
  });

  test('replaces no value of a saved visit', async () => {
    const { phone, search } = await seedRatedSearch({ visits: { Bonnand: {} } });
    phone.services.clipboard.text = 'Appartement à louer, 790 € par mois, 41,5 m²';
    await renderApp(phone, '/searches/lyon/visits/bonnand/edit');

    await pressButtons(/^Fill in from/);

    expect(screen.getByText(/^Nothing changed/)).toBeOnTheScreen();
    expect(search.drafts.all).toEqual([]);
  });

  test.each([
    [/^Nothing to paste/, ''],
    [/is over 20,000 characters/, 'a'.repeat(20_001)],
    [/^No details found/, 'see you at noon'],
    [/^The link is kept/, 'https://example.com/42'],
    [/left out: it is in GBP/, '2 bedroom flat for sale, £325,000'],
  ])('has the message %s', (expectedMessage, text) => {
    const fill = computeListingFill(text, 'EUR', () => true);

    expect(describeListingFill(getI18n('en'), fill).text).toMatch(expectedMessage);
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
