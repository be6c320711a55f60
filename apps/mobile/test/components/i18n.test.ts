import {
  createVisitFormSchema,
  emailSchema,
  invitationCodeSchema,
  signInCodeSchema,
} from '@property-visit-notes/domain';

import { describeIssue } from '../../src/i18n/describeIssue';
import { getFormatters } from '../../src/i18n/formatters';
import { getI18n } from '../../src/i18n/getI18n';
import { buildVisitFormValues } from '../support/factories';

const NOW_MS = new Date(2027, 0, 8, 23, 30).getTime();
const MINUTE_MS = 60_000;

describe('formatters', () => {
  test.each([
    ['formatMoney', [342_000, 'EUR'], '€342,000', '342 000 €'],
    ['formatMoneyWithCents', [1109.195, 'EUR'], '€1,109.20', '1 109,20 €'],
    ['formatShortMoney', [1250, 'EUR'], '€1,250', '1 250 €'],
    ['formatShortMoney', [280_000, 'EUR'], '€280k', '280 k€'],
    ['formatShortMoney', [999_990, 'EUR'], '€1M', '1 M€'],
    ['getCurrencySymbol', ['CHF'], 'CHF', 'CHF'],
    ['formatPrice', [{ price: 950, listingType: 'rent' }, 'EUR'], '€950/month', '950 €/mois'],
    ['formatPricePerM2', [5343.75, 'EUR'], '€5,344/m²', '5 344 €/m²'],
    ['formatPricePerM2', [19.8, 'EUR'], '€19.80/m²', '19,80 €/m²'],
    ['formatArea', [48.5], '48.5 m²', '48,5 m²'],
    ['formatPercent', [3.5], '3.5%', '3,5 %'],
    ['formatFloor', [0], 'Ground', 'RDC'],
    ['formatFloor', [1], '1st', '1er'],
    ['formatFloor', [22], '22nd', '22e'],
    ['formatRooms', [3], '3 rooms', '3 pièces'],
    ['formatList', [['Alex', 'Sam', 'Lou']], 'Alex, Sam and Lou', 'Alex, Sam et Lou'],
    ['formatDate', [new Date(2027, 0, 7), NOW_MS], '7 Jan', '7 janv.'],
    ['formatDate', [new Date(2026, 11, 7), NOW_MS], '7 Dec 2026', '7 déc. 2026'],
    ['formatTime', [NOW_MS], '23:30', '23:30'],
    ['formatRelativeDay', [NOW_MS + 45 * MINUTE_MS, NOW_MS], 'tomorrow', 'demain'],
    ['formatTimeAgo', [NOW_MS - 2 * MINUTE_MS, NOW_MS], '2 min ago', 'il y a 2 min'],
    ['formatTimeAgo', [NOW_MS + MINUTE_MS, NOW_MS], 'just now', 'à l’instant'],
  ])('%s(%j) reads "%s" in English and "%s" in French', (name, parameters, english, french) => {
    const texts = ['en', 'fr'].map((locale) => getFormatters(locale)[name](...parameters));

    expect(texts.map((text) => text.replace(/\s/g, ' '))).toEqual([english, french]);
  });
});

describe('describeIssue', () => {
  test.each([
    ['addressLabel', undefined, '  ', 'Fill in this field'],
    ['contactName', undefined, 'a'.repeat(61), 'Use at most 60 characters (currently 61)'],
    ['price', 'amount', '', 'Enter an amount'],
    ['price', 'amount', 'cheap', 'Enter an amount such as 245,000 or 850.50'],
    ['price', 'amount', '100000001', 'Enter 100,000,000 or less'],
    ['areaM2', 'area', '0', 'Enter an area above 0'],
    ['areaM2', 'area', '9,125 m²', '“9,125” can be read two ways. Enter 9125 or 9.13'],
    ['floor', 'integer', '-6', 'Enter -5 or more'],
    ['rooms', 'integer', '2,5', 'Enter a whole number, such as 3'],
    [
      'visitedAt',
      undefined,
      '2029-01-01T10:00:00Z',
      'Choose a date no more than one year from now',
    ],
    [
      'listingUrl',
      'url',
      'ftp://example.com',
      'Enter a link that starts with https:// or http:// and has no spaces',
    ],
  ] as const)('explains a visit’s %s (%s) typed as %j', (field, format, text, expected) => {
    const { error } = createVisitFormSchema(NOW_MS).safeParse(
      buildVisitFormValues({ [field]: text }),
    );

    expect(describeIssue(getI18n('en'), error.issues[0], { text, format })).toBe(expected);
  });

  test.each([
    ['email', 'alex@', emailSchema, 'Enter an email address such as name@example.com'],
    ['signInCode', '1234567', signInCodeSchema, 'Enter the 6 digits of the code'],
    ['invitationCode', 'K7MQ', invitationCodeSchema, 'Enter the 8 letters and digits of the code'],
  ] as const)('shows the accepted form for the %s %j', (format, text, schema, expected) => {
    const { error } = schema.safeParse(text);

    expect(describeIssue(getI18n('en'), error.issues[0], { text, format })).toBe(expected);
  });
});
