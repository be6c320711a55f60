import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import {
  computeBorrowingCapacity,
  computeGrossYield,
  computeLoanCosts,
  computeMaxMonthlyPayment,
  computeNetYield,
  computePurchaseCosts,
} from '@property-visit-notes/domain';

import type { Formatters } from '../../i18n/formatters';
import type { Calculators, ToolName } from './useCalculators';

export interface ResultPart {
  label: MessageDescriptor;
  valueText: string;
  /** Sets the part's length in the result card's bar. */
  amount: number;
}

export interface CalculatorResult {
  valueText: string;
  mainPart: ResultPart;
  otherPart?: ResultPart;
}

function describeLoan(
  { input, currency }: Calculators['loan'],
  { formatMoney, formatMoneyWithCents }: Formatters,
): CalculatorResult | null {
  if (!input) return null;
  const { monthlyPayment, totalInterest } = computeLoanCosts(input);
  return {
    valueText: formatMoneyWithCents(monthlyPayment, currency),
    mainPart: {
      label: msg`Borrowed`,
      valueText: formatMoney(input.principal, currency),
      amount: input.principal,
    },
    otherPart: {
      label: msg`Interest`,
      valueText: formatMoney(totalInterest, currency),
      amount: totalInterest,
    },
  };
}

function describeCapacity(
  { input, currency }: Calculators['capacity'],
  { formatMoney }: Formatters,
): CalculatorResult | null {
  if (!input) return null;
  const maxPayment = computeMaxMonthlyPayment(input);
  return {
    valueText: formatMoney(computeBorrowingCapacity(input), currency),
    mainPart: {
      label: msg`Maximum payment`,
      valueText: formatMoney(maxPayment, currency),
      amount: maxPayment,
    },
    otherPart: {
      label: msg`Debts`,
      valueText: formatMoney(input.monthlyDebts, currency),
      amount: input.monthlyDebts,
    },
  };
}

function describeYield(
  { input, currency }: Calculators['yield'],
  { formatMoney, formatPercent }: Formatters,
): CalculatorResult | null {
  if (!input) return null;
  const { annualRent, annualCosts } = input;
  const valueText = formatPercent(computeGrossYield(input));
  const rentPart = {
    label: msg`Annual rent`,
    valueText: formatMoney(annualRent, currency),
    amount: annualRent,
  };
  if (annualCosts === null) return { valueText, mainPart: rentPart };

  const netYield = computeNetYield({ ...input, annualCosts });
  return {
    valueText,
    mainPart:
      netYield === null
        ? {
            label: msg`Yearly loss`,
            valueText: formatMoney(annualCosts - annualRent, currency),
            amount: 0,
          }
        : {
            label: msg`Net yield`,
            valueText: formatPercent(netYield),
            amount: annualRent - annualCosts,
          },
    otherPart: {
      label: msg({ message: 'Costs', context: 'rental yield' }),
      valueText: formatMoney(annualCosts, currency),
      amount: annualCosts,
    },
  };
}

function describeFees(
  { input, currency }: Calculators['fees'],
  { formatMoney }: Formatters,
): CalculatorResult | null {
  if (!input) return null;
  const { totalCost, transferTax, registryFee } = computePurchaseCosts(input);
  // Rounding before subtracting makes the two displayed parts add up to the displayed total.
  const taxes = Math.round(transferTax + registryFee);
  const otherFees = Math.round(totalCost) - taxes;
  return {
    valueText: formatMoney(totalCost, currency),
    mainPart: { label: msg`Taxes`, valueText: formatMoney(taxes, currency), amount: taxes },
    otherPart: {
      label: msg`Other fees`,
      valueText: formatMoney(otherFees, currency),
      amount: otherFees,
    },
  };
}

/** Returns null while a field of the tool is invalid. */
export function describeResult(
  toolName: ToolName,
  calculators: Calculators,
  formatters: Formatters,
): CalculatorResult | null {
  switch (toolName) {
    case 'loan':
      return describeLoan(calculators.loan, formatters);
    case 'capacity':
      return describeCapacity(calculators.capacity, formatters);
    case 'yield':
      return describeYield(calculators.yield, formatters);
    case 'fees':
      return describeFees(calculators.fees, formatters);
  }
}
