import { describe, expect, test } from 'vitest';

import { parseListingText } from '../../../src/parsing';

describe('contactPhone', () => {
  test.each([
    ['Tél. 06 39 98 12 34', '06 39 98 12 34'],
    ['Contact : +33 6 39 98 12 34.', '+33 6 39 98 12 34'],
    ['Réf. 0123456789, tél. 0639981234', '0639981234'],
    ['Call 087 0000123', '087 0000123'],
    ['Call 020 7946 0123', '020 7946 0123'],
    ['Call (212) 555-0123', '(212) 555-0123'],
  ])('keeps the number as written: %j', (text, expected) => {
    expect(parseListingText(text).contactPhone).toBe(expected);
  });

  test.each([
    'SIRET 012 345 678 00012',
    '06 39 98 12 3402 61 91 12 34',
    'Mandat n° 0123456789',
    'Publié le 01.02.2026 14:30',
    'Référence : 0639981234',
  ])('is left out of %j', (text) => {
    expect(parseListingText(text)).not.toHaveProperty('contactPhone');
  });
});

describe('listingUrl', () => {
  test.each([
    ['Regarde (https://example.com/a?id=1).', 'https://example.com/a?id=1'],
    ['« http://example.com/a »', 'http://example.com/a'],
  ])('drops the punctuation around the link: %j', (text, expected) => {
    expect(parseListingText(text).listingUrl).toBe(expected);
  });

  test.each(['ftp://example.com/a', 'javascript:alert(1)', 'https://'])(
    'is left out of %j',
    (text) => {
      expect(parseListingText(text)).not.toHaveProperty('listingUrl');
    },
  );
});

describe('addressLabel', () => {
  test.each([
    ['T3, 12 rue de la Paix, Nantes (44000)', '12 rue de la Paix'],
    ['Vente Maison La Roche-sur-Yon (85000)', 'La Roche-sur-Yon (85000)'],
    ['Studio Paris 11e', 'Paris 11e'],
    ['Studio Lyon 06', 'Lyon 06'],
    ['Studio à louer - Dijon - 480 €', 'Dijon'],
    ['2 bed flat\nMill Road, Cambridge, CB1', 'Mill Road, Cambridge, CB1'],
  ])('reads the most precise address: %j', (text, expected) => {
    expect(parseListingText(text).addressLabel).toBe(expected);
  });

  test.each(['Maison au calme', '95 m² - Terrain 600 m²', 'Agence du Port, 3 rue Victor Hugo'])(
    'is left out of %j',
    (text) => {
      expect(parseListingText(text)).not.toHaveProperty('addressLabel');
    },
  );
});
