import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { formatEditableNumber, LOCALES, MAX_PRICE, parseNumber } from '../../src';

test.each([
  [315_000, 'amount', 'en', '315,000'],
  [1250.5, 'amount', 'fr', '1\u00A0250,5'],
  [1250, 'area', 'en', '1250'],
  [9.125, 'area', 'fr', '9,1250'],
  [6.875, 'percent', 'en', '6.875'],
  [-2, 'integer', 'fr', '-2'],
  [null, 'amount', 'en', ''],
] as const)('writes %s as an editable %s in %s', (value, quantityType, locale, expected) => {
  expect(formatEditableNumber(value, quantityType, locale)).toBe(expected);
});

test('parseNumber reads the text back as exactly the same value', async () => {
  const values = fc.oneof(
    fc.double({ min: 0, max: MAX_PRICE, noNaN: true }),
    fc.nat(2_000_000).map((thousandths) => thousandths / 1000),
    fc.nat(MAX_PRICE),
  );
  const quantityTypes = fc.constantFrom('amount', 'area', 'percent');

  await fc.assert(
    fc.property(
      values,
      quantityTypes,
      fc.constantFrom(...LOCALES),
      (value, quantityType, locale) => {
        expect(parseNumber(formatEditableNumber(value, quantityType, locale), quantityType)).toBe(
          value,
        );
      },
    ),
    { seed: 1, numRuns: 5000 },
  );
});
