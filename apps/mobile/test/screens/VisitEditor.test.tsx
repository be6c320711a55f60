import { computeListingFill } from '@property-visit-notes/domain';
import { act, screen } from '@testing-library/react-native';

import { getI18n } from '../../src/i18n/getI18n';
import { describeListingFill } from '../../src/screens/VisitEditor/describeListingFill';
import { buildDraft, buildVisitFormValues } from '../support/factories';
import { pressButtons, pressControl } from '../support/pressControl';
import { advanceTimers, renderApp, restartApp } from '../support/renderApp';
import { seedRatedSearch } from '../support/seedRatedSearch';
import { NEW_VISIT_URL, openNewVisit, REQUIRED_FACTS, typeFields } from '../support/visitEditor';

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
    [/choice of sale or rent/, 'Studio à louer, 480 € CC'],
  ])('has the message %s', (expectedMessage, text) => {
    const fill = computeListingFill(text, {
      currency: 'EUR',
      listingType: 'sale',
      canFillField: (field) => field !== 'listingType',
    });

    expect(describeListingFill(getI18n('en'), fill).text).toMatch(expectedMessage);
  });
});
