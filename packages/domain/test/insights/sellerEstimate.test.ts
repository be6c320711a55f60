import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { computeSellerEstimate } from '../../src';
import { buildVisit } from '../factories';
import { PROPERTY_PARAMETERS } from './profileFactories';

function buildHomes(pricesPerM2: number[]) {
  return pricesPerM2.map((pricePerM2) => buildVisit({ price: pricePerM2 * 40, areaM2: 40 }));
}

test('spans every home when there are fewer than four', () => {
  expect(computeSellerEstimate(buildHomes([6000, 4000, 4500]), 50)).toEqual({
    homeCount: 3,
    medianPricePerM2: 4500,
    trimmedCount: 0,
    impliedPrices: { low: 200_000, median: 225_000, high: 300_000 },
  });
});

test('leaves the cheapest and the dearest quarter out of the range', () => {
  const estimate = computeSellerEstimate(buildHomes([900, 4000, 5000, 12_000]), 50);

  expect(estimate?.impliedPrices).toEqual({ low: 200_000, median: 225_000, high: 250_000 });
});

test('rounds the range to three significant digits', () => {
  // 3,133 × 130 = 407,290 and 3,267 × 130 = 424,710.
  const estimate = computeSellerEstimate(buildHomes([3133, 3267]), 130);

  expect(estimate?.impliedPrices).toMatchObject({ low: 407_000, high: 425_000 });
});

test('implies no price without an area', () => {
  expect(computeSellerEstimate(buildHomes([4000]), null)?.impliedPrices).toBeNull();
});

test('returns null when every home is a rental', () => {
  expect(computeSellerEstimate([buildVisit({ listingType: 'rent' })], 50)).toBeNull();
});

test('has a range that contains the median', async () => {
  const pricesArbitrary = fc.array(fc.integer({ min: 1, max: 20_000 }), { minLength: 1 });
  await fc.assert(
    fc.property(pricesArbitrary, (pricesPerM2) => {
      const { low, median, high } = computeSellerEstimate(
        buildHomes(pricesPerM2),
        63,
      )!.impliedPrices!;

      expect(low <= median && median <= high).toBe(true);
    }),
    PROPERTY_PARAMETERS,
  );
});
