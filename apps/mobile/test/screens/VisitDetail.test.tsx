import { act, fireEvent, screen } from '@testing-library/react-native';
import { noop } from 'es-toolkit';

import { buildDraft, buildVisitFormValues } from '../support/factories';
import { listScores } from '../support/listScores';
import { openVisitDetail } from '../support/openVisitDetail';
import { pressButtons, pressControl } from '../support/pressControl';
import { renderApp, restartApp } from '../support/renderApp';
import { createSharedSearch } from '../support/sharing';

const COUPLE = { weightsByUserId: { me: [3, 1, 1], alex: [1, 1, 0] } };

afterEach(() => jest.restoreAllMocks());

describe('facts', () => {
  test('compares the visit with the budget and the target area', async () => {
    await openVisitDetail(
      { price: 368_000, areaM2: 61 },
      { fields: { budget: 350_000, targetArea: 65 } },
    );

    expect(screen.getByText('€18,000 over budget')).toBeOnTheScreen();
    expect(screen.getByText('4 m² under target')).toBeOnTheScreen();
  });

  test('adds the charges to a rent, to the cent', async () => {
    await openVisitDetail({ listingType: 'rent', price: 800, monthlyCharges: 60.5 });

    expect(screen.getByText('€860.50/month')).toBeOnTheScreen();
  });

  test('opens the loan calculator with the total cost', async () => {
    const { app } = await openVisitDetail({ price: 342_000, renovationCost: 6_000 });

    await pressButtons('Simulate the loan');

    expect(app.getPathname()).toBe('/calculators');
    expect(screen.getByDisplayValue(/^374.?907$/)).toBeOnTheScreen();
  });

  test('offers no loan in a sell search', async () => {
    await openVisitDetail({}, { fields: { goal: 'sell' } });

    expect(screen.queryByRole('button', { name: 'Simulate the loan' })).toBeNull();
  });

  test('calls the visit a comparable home in a sell search', async () => {
    await openVisitDetail({}, { fields: { goal: 'sell' } });

    expect(screen.getByRole('button', { name: 'Delete comparable home' })).toBeOnTheScreen();
  });

  test('lists the failed checklist items', async () => {
    const { search } = await openVisitDetail();

    await act(() => search.visits.setChecklistItem('vitton', 'damp', 'failed'));

    expect(screen.getByText('Damp or mould')).toBeOnTheScreen();
  });

  test('marks a visit dated in the future as upcoming', async () => {
    await openVisitDetail({ visitedAt: '2027-01-09T10:00:00.000Z' });

    expect(screen.getByText('Upcoming')).toBeOnTheScreen();
  });

  test('marks an offline edit as not sent', async () => {
    const { camille, search, searchId, visitId } = await createSharedSearch();
    camille.services.deviceStatus.setOnline(false);
    search.visits.updateVisit(visitId, { pros: 'Bright' });

    await renderApp(camille, `/searches/${searchId}/visits/${visitId}`);

    expect(screen.getByText('Not sent yet')).toBeOnTheScreen();
  });

  test('sets the status', async () => {
    await openVisitDetail();

    await pressButtons('Status: Considering');
    await pressControl('radio', 'Shortlisted');

    expect(screen.getByRole('button', { name: 'Status: Shortlisted' })).toBeOnTheScreen();
  });
});

describe('scores', () => {
  test('shows the ratings of the member whose score is tapped', async () => {
    await openVisitDetail({ stars: { me: [5, 5, 5], alex: [1, 2, null] } }, COUPLE);

    await pressControl('radio', 'Alex, Score 30 out of 100');

    expect(screen.getByRole('heading', { name: 'Alex’s ratings' })).toBeOnTheScreen();
    expect(screen.getByRole('img', { name: 'Gap to ideal: 4' })).toBeOnTheScreen();
  });

  test('says that a score is provisional', async () => {
    await openVisitDetail({ stars: { me: [null, 4, null] } });

    expect(screen.getByText('Provisional · 1 of 3 rated')).toBeOnTheScreen();
  });

  test('shows an estimate beside the missing score of a member who was not there', async () => {
    await openVisitDetail({ stars: { alex: [5, 0, 0] } }, COUPLE);

    expect(listScores()).toEqual([null]);
    expect(screen.getByText('Estimate: 60')).toBeOnTheScreen();
  });

  test('flags a failed must-have', async () => {
    await openVisitDetail(
      { stars: { me: [5, 1, 5] } },
      { minimumStarsByCriterionId: { quiet: 3 } },
    );

    expect(screen.getByText('Quiet: 1 star, you need at least 3')).toBeOnTheScreen();
  });
});

describe('other apps', () => {
  const LINKS = { contactPhone: '06 39 98 12 34', listingUrl: 'https://example.com/1' };

  test.each([
    [/^Call/, { app: 'phone', target: '06 39 98 12 34' }],
    [/^Show on the map/, { app: 'maps', target: 'Vitton, Lyon' }],
    [/^Open the listing/, { app: 'browser', target: 'https://example.com/1' }],
  ])('%s opens its app', async (name, expectedRequest) => {
    const { phone } = await openVisitDetail(LINKS, { fields: { city: 'Lyon' } });

    await pressButtons(name);

    expect(phone.services.externalApps.requests).toEqual([expectedRequest]);
  });

  test('says when the call cannot start', async () => {
    const { phone } = await openVisitDetail(LINKS);
    phone.services.externalApps.isFailing = true;

    await pressButtons(/^Call/);

    expect(screen.getByText('The call could not be started.')).toBeOnTheScreen();
  });
});

describe('adding a note', () => {
  async function typeNote(text: string) {
    await pressButtons('Note');
    await fireEvent.changeText(screen.getByLabelText('Your note'), text);
  }

  test('appends it to the notes, and leaves no draft', async () => {
    const { search, getVisit } = await openVisitDetail({ notes: 'New roof' });

    await typeNote('Dry cellar');
    await pressButtons('Add to the notes');

    expect(getVisit().notes).toBe('New roof\n\nDry cellar');
    expect(search.drafts.all).toEqual([]);
  });

  test('keeps the typed text as unsaved changes when the app is killed', async () => {
    const { phone } = await openVisitDetail({ notes: 'New roof' });
    await typeNote('Dry cellar');

    await restartApp(phone, '/searches/lyon');
    await pressButtons(/Unsaved changes/);

    expect(screen.getByLabelText('Notes').props.value).toBe('New roof\n\nDry cellar');
  });

  test('appends it once to a draft kept from the editor', async () => {
    const { search } = await openVisitDetail();
    const values = buildVisitFormValues({ notes: 'New roof' });
    await act(() =>
      search.drafts.saveDraft(buildDraft({ visitId: 'vitton', isNewVisit: false, values })),
    );

    await typeNote('Dry cellar');
    await pressButtons('Add to the notes');

    expect(search.drafts.all).toMatchObject([{ values: { notes: 'New roof\n\nDry cellar' } }]);
  });

  test('leaves no draft once it is discarded', async () => {
    const { search } = await openVisitDetail();

    await typeNote('Dry cellar');
    await pressButtons('Close this panel', 'Discard');

    expect(search.drafts.all).toEqual([]);
  });

  test('names the limit, and saves nothing past it', async () => {
    const { getVisit } = await openVisitDetail({ notes: 'a'.repeat(9_990) });

    await typeNote('Dry cellar');
    await pressButtons('Add to the notes');

    expect(screen.getByText(/up to 10,000 characters. This is 2 too many/)).toBeOnTheScreen();
    expect(getVisit().notes).toHaveLength(9_990);
  });

  test('asks before discarding the typed text', async () => {
    await openVisitDetail();

    await typeNote('Dry cellar');
    await pressButtons('Close this panel', 'Keep writing');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Dry cellar');
  });

  test('keeps the typed text when the disk is full', async () => {
    jest.spyOn(console, 'warn').mockImplementation(noop);
    const { phone } = await openVisitDetail();
    phone.services.sqliteExecutor.isDiskFull = true;

    await typeNote('Dry cellar');
    await pressButtons('Add to the notes');

    expect(screen.getByLabelText('Your note')).toHaveDisplayValue('Dry cellar');
  });

  test('offers to copy the typed text when the visit is deleted meanwhile', async () => {
    const { phone, search } = await openVisitDetail();
    await typeNote('Dry cellar');

    await act(() => search.visits.deleteVisit('vitton'));
    await pressButtons('Copy my note');

    expect(phone.services.clipboard.text).toBe('Dry cellar');
  });
});

describe('a text conflict', () => {
  async function openConflict(notes: string) {
    const { phone, getVisit } = await openVisitDetail({ notes }, COUPLE);
    const conflict = {
      id: 'conflict',
      field: 'notes',
      text: 'Dry cellar',
      authorId: 'alex',
    } as const;
    const visits = [{ ...getVisit(), textConflicts: [conflict] }];
    await act(() => phone.stores.notebook.writer.commitWrites('lyon', [{ changes: { visits } }]));
    return getVisit;
  }

  test('repeats the current text beside the replaced one', async () => {
    await openConflict('New roof');

    expect(screen.getAllByText('New roof')).toHaveLength(2);
  });

  test('is resolved by adding its text', async () => {
    const getVisit = await openConflict('New roof');

    await pressButtons('Add to my text');

    expect(getVisit()).toMatchObject({ notes: 'New roof\n\nDry cellar', textConflicts: [] });
  });

  test('is dismissed after a confirmation', async () => {
    const getVisit = await openConflict('New roof');

    await pressButtons('Dismiss', 'Dismiss this version');

    expect(getVisit()).toMatchObject({ notes: 'New roof', textConflicts: [] });
  });

  test('names the limit when both texts do not fit', async () => {
    await openConflict('a'.repeat(10_000));

    await pressButtons('Add to my text');

    expect(screen.getByText(/over 10,000 characters/)).toBeOnTheScreen();
  });
});
