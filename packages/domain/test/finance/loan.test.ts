import { describe, expect, test } from 'vitest';

import {
  computeBorrowingCapacity,
  computeLoanCosts,
  computeLoanPayment,
  computeMaxMonthlyPayment,
  computeYearlySchedule,
} from '../../src';
import publishedLoans from './publishedLoans.json';

function buildLoan(overrides = {}) {
  return {
    principal: 200_000,
    annualRatePercent: 3,
    monthCount: 240,
    insuranceRatePercent: 0,
    ...overrides,
  };
}

function buildCapacityInput(overrides = {}) {
  return {
    monthlyIncome: 4_000,
    monthlyDebts: 0,
    annualRatePercent: 3,
    monthCount: 240,
    insuranceRatePercent: 0,
    ...overrides,
  };
}

function getPublishedLoans(resultType: string) {
  return publishedLoans.filter((row) => row.resultType === resultType);
}

describe('computeLoanPayment', () => {
  test.each(getPublishedLoans('monthlyPayment'))('matches $source', (row) => {
    const payment = computeLoanPayment(buildLoan(row));

    expect(Math.abs(payment - row.expected)).toBeLessThanOrEqual(row.tolerance);
  });

  test('divides the principal by the month count at a rate of 0', () => {
    expect(computeLoanPayment(buildLoan({ annualRatePercent: 0 }))).toBe(200_000 / 240);
  });

  test('equals the textbook formula at a rate with three decimals', () => {
    const monthlyRate = 0.06875 / 12;

    expect(computeLoanPayment(buildLoan({ annualRatePercent: 6.875 }))).toBeCloseTo(
      (200_000 * monthlyRate) / (1 - (1 + monthlyRate) ** -240),
      8,
    );
  });

  test.each([0.000000000001, 1e-300])(
    'keeps its precision at a rate of %d',
    (annualRatePercent) => {
      expect(computeLoanPayment(buildLoan({ annualRatePercent }))).toBeCloseTo(200_000 / 240, 8);
    },
  );
});

describe('computeLoanCosts', () => {
  test.each(getPublishedLoans('totalInterest'))('matches the interest of $source', (row) => {
    const { totalInterest } = computeLoanCosts(buildLoan(row));

    expect(Math.abs(totalInterest - row.expected)).toBeLessThanOrEqual(row.tolerance);
  });

  test('charges insurance on the initial principal', () => {
    expect(computeLoanCosts(buildLoan({ insuranceRatePercent: 0.3 }))).toMatchObject({
      monthlyPayment: expect.closeTo(1_159.2),
      monthlyInsurance: 50,
      totalInsurance: 12_000,
    });
  });
});

describe('computeYearlySchedule', () => {
  test('agrees with a month-by-month amortization', () => {
    const payment = computeLoanPayment(buildLoan());
    let balance = 200_000;
    for (let month = 0; month < 12; month++) balance = balance * 1.0025 - payment;

    expect(computeYearlySchedule(buildLoan())[0]).toEqual({
      year: 1,
      principalPaid: expect.closeTo(200_000 - balance),
      interestPaid: expect.closeTo(12 * payment - (200_000 - balance)),
      remainingPrincipal: expect.closeTo(balance),
    });
  });

  test('ends with a partial year when the month count is not a multiple of 12', () => {
    const loan = buildLoan({ principal: 1_800, annualRatePercent: 0, monthCount: 18 });

    expect(computeYearlySchedule(loan)).toEqual([
      { year: 1, principalPaid: 1_200, interestPaid: 0, remainingPrincipal: 600 },
      { year: 2, principalPaid: 600, interestPaid: 0, remainingPrincipal: 0 },
    ]);
  });
});

describe('computeBorrowingCapacity', () => {
  test.each(getPublishedLoans('principal'))('matches $source', (row) => {
    const input = buildCapacityInput({ ...row, monthlyIncome: Number(row.monthlyPayment) / 0.35 });

    expect(Math.abs(computeBorrowingCapacity(input) - row.expected)).toBeLessThanOrEqual(
      row.tolerance,
    );
  });

  test('allows a payment of 35% of the income minus the debts', () => {
    expect(computeMaxMonthlyPayment({ monthlyIncome: 4_000, monthlyDebts: 250 })).toBe(1_150);
  });

  test('counts insurance inside the 35%', () => {
    const input = buildCapacityInput({ insuranceRatePercent: 0.34 });

    const principal = computeBorrowingCapacity(input);

    expect(computeLoanCosts({ ...input, principal }).monthlyPayment).toBeCloseTo(1_400, 8);
  });

  test.each([1_400, 2_000])('returns 0 when debts of %d use up the 35%', (monthlyDebts) => {
    expect(computeBorrowingCapacity(buildCapacityInput({ monthlyDebts }))).toBe(0);
  });
});
