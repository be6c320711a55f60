import {
  capacityFormSchema,
  DEFAULT_CURRENCY,
  feesFormSchema,
  loanFormSchema,
  PURCHASE_COST_RATES,
  yieldFormSchema,
} from '@property-visit-notes/domain';

import { useServices } from '../../hooks/useServices';
import { useFormatters } from '../../i18n/formatters';
import { type Calculator, useCalculator } from './useCalculator';

export interface Calculators {
  loan: Calculator<typeof loanFormSchema>;
  capacity: Calculator<typeof capacityFormSchema>;
  yield: Calculator<typeof yieldFormSchema>;
  fees: Calculator<typeof feesFormSchema>;
}

export type ToolName = keyof Calculators;

/** Creates the four forms, with example values in the app's language and the phone's currency. */
export function useCalculators({ isLoanInEuros }: { isLoanInEuros: boolean }): Calculators {
  const { formatEditableNumber } = useFormatters();
  const currency = useServices().deviceLocale.getCurrencyCode() ?? DEFAULT_CURRENCY;
  const formatAmount = (amount: number): string => formatEditableNumber(amount, 'amount');
  const loanTerms = { annualRatePercent: '3', monthCount: '240', insuranceRatePercent: '' };

  return {
    loan: useCalculator(
      loanFormSchema,
      { principal: formatAmount(200_000), ...loanTerms },
      isLoanInEuros ? 'EUR' : currency,
    ),
    capacity: useCalculator(
      capacityFormSchema,
      { monthlyIncome: formatAmount(4_000), monthlyDebts: formatAmount(250), ...loanTerms },
      currency,
    ),
    yield: useCalculator(
      yieldFormSchema,
      {
        price: formatAmount(180_000),
        rent: formatAmount(780),
        rentPeriod: 'month',
        annualCosts: '',
      },
      currency,
    ),
    fees: useCalculator(
      feesFormSchema,
      {
        price: formatAmount(250_000),
        isNewBuild: false,
        departmentRatePercent: PURCHASE_COST_RATES.departmentRatesPercent.standard,
      },
      'EUR',
    ),
  };
}
