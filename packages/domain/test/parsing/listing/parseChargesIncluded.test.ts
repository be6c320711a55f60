import { expect, test } from 'vitest';

import { parseChargesIncluded } from '../../../src/parsing';

test.each([
  '480 € CC',
  '480€cc',
  'Loyer charges comprises : 750 €',
  '750 €/mois\ncharges comprises',
  'Loyer 750 € dont 50 € de charges',
  'Loyer 700 € HC, soit 750 € CC',
  '£900 pcm, bills included',
])('returns true for %j', (text) => {
  expect(parseChargesIncluded(text)).toBe(true);
});

test.each([
  '700 € HC',
  'Loyer hors charges : 700 €',
  'Loyer 700 € + 50 € de charges',
  '£900 pcm. Bills not included',
  '£900 pcm\nBills Included\nNo',
])('returns false for %j', (text) => {
  expect(parseChargesIncluded(text)).toBe(false);
});

test.each(['', 'Loyer 700 €', 'À vendre 118 000 €, loué 560 € CC'])(
  'returns null for %j',
  (text) => {
    expect(parseChargesIncluded(text)).toBeNull();
  },
);
