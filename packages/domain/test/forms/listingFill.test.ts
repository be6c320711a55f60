import { expect, test } from 'vitest';

import { computeListingFill, MAX_LISTING_TEXT_LENGTH } from '../../src';

const RENTAL_LISTING = 'Appartement à louer - Nantes - 790 € CC dont 60 € de charges - 41,5 m²';
const TARGET = { currency: 'EUR', listingType: 'sale', canFillField: () => true } as const;

test.each([
  ['empty', ' \n'],
  ['tooLong', 'a'.repeat(MAX_LISTING_TEXT_LENGTH + 1)],
  ['nothingFound', 'see you at noon'],
  ['linkOnly', 'https://example.com/listing/42'],
  ['filled', RENTAL_LISTING],
])('reports the outcome %s', (expected, text) => {
  expect(computeListingFill(text, TARGET).outcome).toBe(expected);
});

test('fills the rent, the charges and whether they are included', () => {
  const { fields } = computeListingFill(RENTAL_LISTING, TARGET);

  expect(fields).toMatchObject({ price: 790, monthlyCharges: 60, areChargesIncluded: true });
});

test('fills only the accepted fields', () => {
  const { fields } = computeListingFill(RENTAL_LISTING, {
    ...TARGET,
    canFillField: (field) => field === 'areaM2',
  });

  expect(fields).toEqual({ areaM2: 41.5 });
});

test('reports a listing of which no field is accepted', () => {
  expect(computeListingFill(RENTAL_LISTING, { ...TARGET, canFillField: () => false }).outcome).toBe(
    'nothingFillable',
  );
});

test('leaves out the amounts in another currency', () => {
  const { fields, otherCurrency } = computeListingFill(RENTAL_LISTING, {
    ...TARGET,
    currency: 'GBP',
  });

  expect(otherCurrency).toBe('EUR');
  expect([fields.price, fields.monthlyCharges, fields.areaM2]).toEqual([
    undefined,
    undefined,
    41.5,
  ]);
});

test('leaves out a rent when the user has chosen a sale', () => {
  const canFillField = (field: string) => field !== 'listingType';

  const { fields, hasOtherListingType } = computeListingFill(RENTAL_LISTING, {
    ...TARGET,
    canFillField,
  });

  expect(hasOtherListingType).toBe(true);
  expect([fields.price, fields.areaM2]).toEqual([undefined, 41.5]);
});
