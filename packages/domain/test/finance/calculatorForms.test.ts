import { describe, expect, test } from 'vitest';

import { loanFormSchema, yieldFormSchema } from '../../src';

function parseLoanForm(overrides = {}) {
  return loanFormSchema.safeParse({
    principal: '200 000',
    annualRatePercent: '3',
    monthCount: '240',
    insuranceRatePercent: '',
    ...overrides,
  });
}

function parseYieldForm(overrides = {}) {
  return yieldFormSchema.safeParse({
    price: '180,000',
    rent: '750',
    rentPeriod: 'month',
    annualCosts: '',
    ...overrides,
  });
}

describe('loanFormSchema', () => {
  test.each([
    ['0', 0],
    ['6.875', 6.875],
    ['6,875 %', 6.875],
    ['0.000000000001', 1e-12],
  ])('reads the rate %s', (annualRatePercent, expected) => {
    expect(parseLoanForm({ annualRatePercent }).data?.annualRatePercent).toBe(expected);
  });

  test('reads a blank insurance rate as 0', () => {
    expect(parseLoanForm().data?.insuranceRatePercent).toBe(0);
  });

  test.each([
    ['principal', ''],
    ['principal', '-1'],
    ['principal', '100000001'],
    ['annualRatePercent', ''],
    ['annualRatePercent', '-0.5'],
    ['annualRatePercent', '101'],
    ['monthCount', '0'],
    ['monthCount', '12.5'],
    ['monthCount', '601'],
    ['insuranceRatePercent', '-1'],
  ])('rejects %s "%s"', (field, text) => {
    expect(parseLoanForm({ [field]: text }).error?.issues).toMatchObject([{ path: [field] }]);
  });
});

describe('yieldFormSchema', () => {
  test.each([
    ['month', 9_000],
    ['year', 750],
  ])('turns a rent per %s into an annual rent', (rentPeriod, expected) => {
    expect(parseYieldForm({ rentPeriod }).data?.annualRent).toBe(expected);
  });

  test.each([
    ['price', '0'],
    ['rent', ''],
    ['annualCosts', '-5'],
  ])('rejects %s "%s"', (field, text) => {
    expect(parseYieldForm({ [field]: text }).error?.issues).toMatchObject([{ path: [field] }]);
  });
});
