import { expect, test } from 'vitest';

import { computePurchaseCosts } from '../../src';

function buildPurchase(overrides = {}) {
  return { price: 200_000, isNewBuild: false, departmentRatePercent: 5, ...overrides };
}

// The émoluments, €1,995.25 before VAT, are the example of service-public.fr's page F17701.
test.each([
  { departmentRatePercent: 3.8, transferTax: 10_180.12, subtotal: 12_774.42 },
  { departmentRatePercent: 4.5, transferTax: 11_613.3, subtotal: 14_207.6 },
  { departmentRatePercent: 5, transferTax: 12_637, subtotal: 15_231.3 },
])(
  'itemizes an existing home of €200,000 at $departmentRatePercent%',
  ({ departmentRatePercent, transferTax, subtotal }) => {
    expect(computePurchaseCosts(buildPurchase({ departmentRatePercent }))).toEqual({
      notaryFee: expect.closeTo(2_394.3),
      transferTax: expect.closeTo(transferTax),
      registryFee: 200,
      disbursements: 1_200,
      totalCost: expect.closeTo(subtotal + 1_200),
    });
  },
);

test.each([
  [6_500, 251.55],
  [17_000, 419.13],
  [60_000, 876.65],
])('applies only the brackets below a price of %d', (price, feeBeforeVat) => {
  expect(computePurchaseCosts(buildPurchase({ price })).notaryFee).toBeCloseTo(feeBeforeVat * 1.2);
});

test('taxes a new build at the reduced rate on its price excluding VAT', () => {
  expect(computePurchaseCosts(buildPurchase({ price: 240_000, isNewBuild: true }))).toMatchObject({
    transferTax: expect.closeTo(1_429.96),
    registryFee: expect.closeTo(200),
  });
});

test('charges a registry fee of at least €15', () => {
  expect(computePurchaseCosts(buildPurchase({ price: 8_000 })).registryFee).toBe(15);
});
