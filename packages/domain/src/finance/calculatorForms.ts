// The bounds of these schemas keep every calculator result finite and non-negative.
import { z } from 'zod';

import { createTypedNumberSchema } from '../forms/typedFields';
import { MAX_PRICE } from '../limits';
import { MONTHS_PER_YEAR } from './loan';

const MAX_ANNUAL_RATE_PERCENT = 100;
const MAX_INSURANCE_RATE_PERCENT = 10;
const MAX_MONTH_COUNT = 50 * MONTHS_PER_YEAR;

const amountSchema = z.number().min(0).max(MAX_PRICE);
const typedAmountSchema = createTypedNumberSchema('amount', amountSchema);
// The minimum is 1 because dividing by a price arbitrarily close to 0 overflows.
const typedPositiveAmountSchema = createTypedNumberSchema(
  'amount',
  z.number().min(1).max(MAX_PRICE),
);

const loanTermsFormSchema = z.object({
  annualRatePercent: createTypedNumberSchema(
    'percent',
    z.number().min(0).max(MAX_ANNUAL_RATE_PERCENT),
  ),
  monthCount: createTypedNumberSchema('integer', z.number().min(1).max(MAX_MONTH_COUNT)),
  insuranceRatePercent: createTypedNumberSchema(
    'percent',
    z.number().min(0).max(MAX_INSURANCE_RATE_PERCENT).nullable(),
  ).transform((ratePercent) => ratePercent ?? 0),
});
export type LoanTermsFormValues = z.input<typeof loanTermsFormSchema>;

export const loanFormSchema = loanTermsFormSchema.extend({ principal: typedPositiveAmountSchema });

export const capacityFormSchema = loanTermsFormSchema.extend({
  monthlyIncome: typedPositiveAmountSchema,
  monthlyDebts: typedAmountSchema,
});

export const yieldFormSchema = z
  .object({
    price: typedPositiveAmountSchema,
    rent: typedAmountSchema,
    rentPeriod: z.enum(['month', 'year']),
    annualCosts: createTypedNumberSchema('amount', amountSchema.nullable()),
  })
  .transform(({ price, rent, rentPeriod, annualCosts }) => ({
    price,
    annualRent: rentPeriod === 'month' ? rent * MONTHS_PER_YEAR : rent,
    annualCosts,
  }));

export const feesFormSchema = z.object({
  price: typedPositiveAmountSchema,
  isNewBuild: z.boolean(),
  departmentRatePercent: z.number(),
});
