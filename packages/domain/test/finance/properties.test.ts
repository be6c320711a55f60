import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import type { z } from 'zod';

import {
  capacityFormSchema,
  computeBorrowingCapacity,
  computeGrossYield,
  computeLoanCosts,
  computeMaxMonthlyPayment,
  computeNetYield,
  computePurchaseCosts,
  computeYearlySchedule,
  feesFormSchema,
  loanFormSchema,
  MAX_PRICE,
  yieldFormSchema,
} from '../../src';

const PARAMETERS = { seed: 2027, numRuns: 500 };

/** Generates typed numbers from 0 to `max`: everyday ones, and ones with up to 100 decimals. */
function generateTypedNumber(max: number) {
  return fc.oneof(
    fc.integer({ min: 0, max: max * 100 }).map((hundredths) => String(hundredths / 100)),
    fc.double({ min: 0, max, noNaN: true }).map((value) => value.toFixed(100)),
  );
}

function generateValidInput<Input>(
  schema: z.ZodType<Input>,
  fields: Record<string, fc.Arbitrary<unknown>>,
) {
  return fc
    .record(fields)
    .filter((values) => schema.safeParse(values).success)
    .map((values) => schema.parse(values));
}

function findInvalidResults(results: number[]) {
  return results.filter(
    (result) => !Number.isFinite(result) || result < 0 || Object.is(result, -0),
  );
}

const amounts = generateTypedNumber(MAX_PRICE);
const loanTerms = {
  annualRatePercent: generateTypedNumber(100),
  monthCount: fc.integer({ min: 0, max: 600 }).map(String),
  insuranceRatePercent: generateTypedNumber(10),
};
const loans = generateValidInput(loanFormSchema, { ...loanTerms, principal: amounts });
const borrowers = generateValidInput(capacityFormSchema, {
  ...loanTerms,
  monthlyIncome: amounts,
  monthlyDebts: amounts,
});
const investments = generateValidInput(yieldFormSchema, {
  price: amounts,
  rent: amounts,
  rentPeriod: fc.constantFrom('month', 'year'),
  annualCosts: amounts,
});
const purchases = generateValidInput(feesFormSchema, {
  price: amounts,
  isNewBuild: fc.boolean(),
  departmentRatePercent: fc.constantFrom(3.8, 4.5, 5),
});

test('every figure of a valid loan is finite and non-negative', async () => {
  await fc.assert(
    fc.property(loans, (loan) => {
      const results = [computeLoanCosts(loan), ...computeYearlySchedule(loan)].flatMap(
        Object.values,
      );

      expect(findInvalidResults(results)).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('the yearly schedule adds up to the principal and the total interest', async () => {
  await fc.assert(
    fc.property(loans, (loan) => {
      const schedule = computeYearlySchedule(loan);

      expect(schedule.reduce((sum, row) => sum + row.principalPaid, 0)).toBeCloseTo(loan.principal);
      expect(schedule.reduce((sum, row) => sum + row.interestPaid, 0)).toBeCloseTo(
        computeLoanCosts(loan).totalInterest,
      );
    }),
    PARAMETERS,
  );
});

test('borrowing the whole capacity costs the maximum monthly payment', async () => {
  await fc.assert(
    fc.property(borrowers, (input) => {
      const { monthlyPayment } = computeLoanCosts({
        ...input,
        principal: computeBorrowingCapacity(input),
      });

      expect(monthlyPayment).toBeCloseTo(computeMaxMonthlyPayment(input));
    }),
    PARAMETERS,
  );
});

test('the yields of a valid investment are finite and non-negative', async () => {
  await fc.assert(
    fc.property(investments, (input) => {
      const netYield = computeNetYield({ ...input, annualCosts: input.annualCosts ?? 0 });

      expect(findInvalidResults([computeGrossYield(input), netYield ?? 0])).toEqual([]);
    }),
    PARAMETERS,
  );
});

test('every fee of a valid purchase is finite and non-negative', async () => {
  await fc.assert(
    fc.property(purchases, (purchase) => {
      expect(findInvalidResults(Object.values(computePurchaseCosts(purchase)))).toEqual([]);
    }),
    PARAMETERS,
  );
});
