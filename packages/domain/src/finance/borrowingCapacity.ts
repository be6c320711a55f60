import { computeLoanCosts, type InsuredLoan } from './loan';

/** The share of income that French lenders allow for all repayments, insurance included. */
const MAX_DEBT_RATIO_PERCENT = 35;

export interface Borrower {
  monthlyIncome: number;
  monthlyDebts: number;
}

/** Returns 0 when `monthlyDebts` already reach the debt ratio. */
export function computeMaxMonthlyPayment({ monthlyIncome, monthlyDebts }: Borrower): number {
  return Math.max(0, (monthlyIncome * MAX_DEBT_RATIO_PERCENT) / 100 - monthlyDebts);
}

/** Returns the principal whose payment, insurance included, equals the maximum monthly payment. */
export function computeBorrowingCapacity(input: Borrower & Omit<InsuredLoan, 'principal'>): number {
  const paymentPerUnitBorrowed = computeLoanCosts({ ...input, principal: 1 }).monthlyPayment;
  return computeMaxMonthlyPayment(input) / paymentPerUnitBorrowed;
}
