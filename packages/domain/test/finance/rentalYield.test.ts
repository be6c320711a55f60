import { expect, test } from 'vitest';

import { computeGrossYield, computeNetYield } from '../../src';

test('the gross yield is the annual rent as a percentage of the price', () => {
  expect(computeGrossYield({ annualRent: 9_000, price: 180_000 })).toBe(5);
});

test.each([
  { annualCosts: 1_800, expected: 4 },
  { annualCosts: 9_000, expected: 0 },
  { annualCosts: 9_001, expected: null },
])('the net yield with costs of $annualCosts is $expected', ({ annualCosts, expected }) => {
  expect(computeNetYield({ annualRent: 9_000, price: 180_000, annualCosts })).toBe(expected);
});
