import { act, screen } from '@testing-library/react-native';

import { getI18n } from '../../src/i18n/getI18n';
import { buildReportHtml } from '../../src/reports/buildReportHtml';
import { buildVisitText } from '../../src/reports/buildVisitText';
import type { Phone } from '../support/createPhone';
import { seedVisit, VISIT_PATH } from '../support/openVisitDetail';
import { pressButtons, pressControl } from '../support/pressControl';
import { renderApp } from '../support/renderApp';

const CONTACT = { contactName: 'Sophie Marchand', contactPhone: '0639981234' };
const PRIVATE_TEXT = /Sophie|0639981234|budget|200,000/;
const NO_PHOTOS = { images: [], missingCount: 0 };
const COUPLE = { weightsByUserId: { me: [3, 1, 1], alex: [1, 1, 0] } };

describe('the shared text', () => {
  async function shareText(phone: Phone) {
    await pressButtons('Share', /^Share as text/);
    return phone.services.shareSheet.sharedTexts[0];
  }

  test('gives the facts, the pros, the cons and the score of the shown member', async () => {
    const { phone } = await seedVisit(
      {
        listingType: 'rent',
        price: 960,
        bedrooms: 1,
        pros: 'Bright',
        cons: 'No lift',
        stars: { alex: [4, 3, null] },
      },
      COUPLE,
    );
    await renderApp(phone, VISIT_PATH);
    await pressControl('radio', /^Alex/);

    const text = await shareText(phone);

    expect(text?.split(/\n+/)).toEqual([
      'Vitton',
      'Alex’s score: 70/100',
      'Area: 48\u00A0m²',
      'Rooms: 2',
      'Bedroom: 1',
      'Floor: 3rd',
      'Listing type: For rent',
      expect.stringMatching(/^Visit date: \d January 2027, \d\d:\d\d$/),
      'Rent: €960/month (€20.00/m²)',
      'Pros: Bright',
      'Cons: No lift',
    ]);
  });

  test('leaves out the contact and the budget', async () => {
    const { search, getVisit } = await seedVisit(CONTACT, { fields: { budget: 200_000 } });

    const text = buildVisitText(search, getVisit(), search.ownProfile, getI18n('en'));

    expect(text).not.toMatch(PRIVATE_TEXT);
  });

  test('shows a message when the share sheet fails', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { phone } = await seedVisit();
    phone.services.shareSheet.isFailing = true;
    await renderApp(phone, VISIT_PATH);

    await shareText(phone);

    expect(screen.getByText('That didn’t work. Please try again.')).toBeOnTheScreen();
  });
});

describe('the PDF report', () => {
  async function shareReport(phone: Phone) {
    await renderApp(phone, VISIT_PATH);
    await pressButtons('Share', /^Share a PDF report/);
    return phone.services.shareSheet.sharedPdfFiles[0]!.html;
  }

  test('holds the facts, scores, ratings, failed checklist items and notes', async () => {
    const { phone, search } = await seedVisit(
      { notes: 'New roof', stars: { alex: [4, 3, 0] } },
      COUPLE,
    );
    search.visits.setChecklistItem('vitton', 'damp', 'failed');

    expect(await shareReport(phone)).toMatch(
      /€245,000.*>70<.*Alex.*Shops.*0 stars.*Damp or mould.*New roof/s,
    );
  });

  test('leaves out the contact and the budget', async () => {
    const { search, getVisit } = await seedVisit(CONTACT, { fields: { budget: 200_000 } });

    const html = buildReportHtml(search, getVisit(), NO_PHOTOS, getI18n('en'));

    expect(html).not.toMatch(PRIVATE_TEXT);
  });

  test('escapes every text that a user typed', async () => {
    const markup = '"><script>';
    const { search, getVisit } = await seedVisit(
      {
        addressLabel: markup,
        pros: markup,
        cons: markup,
        notes: markup,
        listingUrl: `https://example.com/${markup}`,
        stars: { [markup]: [1, 1, 1] },
      },
      { weightsByUserId: { me: [1, 1, 1], [markup]: [1, 1, 1] } },
    );
    search.criteria.renameCriterion('quiet', markup);

    const html = buildReportHtml(search, getVisit(), NO_PHOTOS, getI18n('en'));

    expect(html).not.toContain('<script');
    expect(html).toContain('&quot;&gt;&lt;script&gt;');
  });

  test('inlines all 20 photos', async () => {
    const { phone, addPhotos } = await seedVisit();
    await addPhotos(20);

    expect((await shareReport(phone)).match(/<img src="data:/g)).toHaveLength(20);
  });

  test('says how many photos could not be read', async () => {
    const { phone, addPhotos } = await seedVisit();
    const [photo] = await addPhotos(2);
    await phone.services.photoFiles.deleteFile(photo!.localUri!);

    expect(await shareReport(phone)).toContain('1 photo was not available');
  });
});

test('the search menu exports a spreadsheet in the language of the app', async () => {
  const { phone } = await seedVisit({ stars: { me: [5, 0, 0] } });
  await renderApp(phone, '/searches/lyon');
  await pressButtons('Search menu');
  await act(() => phone.stores.device.updateState({ locale: 'fr' }));

  await pressButtons('Exporter vers un tableur');

  expect(phone.services.shareSheet.sharedCsvFiles).toEqual([
    {
      fileName: 'Visites - Our flat in Lyon.csv',
      contents: expect.stringMatching(/^\uFEFFAdresse;Score \(Me\);.*\r\nVitton;60;/),
    },
  ]);
});
