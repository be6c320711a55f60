export const MONTHS_PER_YEAR = 12;

export interface LoanTerms {
  annualRatePercent: number;
  monthCount: number;
}

export interface Loan extends LoanTerms {
  principal: number;
}

export interface InsuredLoan extends Loan {
  /** A yearly percentage of the initial principal. */
  insuranceRatePercent: number;
}

export interface LoanCosts {
  /** Includes `monthlyInsurance`. */
  monthlyPayment: number;
  monthlyInsurance: number;
  totalInterest: number;
  totalInsurance: number;
}

export interface LoanYear {
  /** Starts at 1. */
  year: number;
  principalPaid: number;
  interestPaid: number;
  remainingPrincipal: number;
}

/** Returns the present value of `monthCount` payments of 1: (1 − (1 + r)^−n) ÷ r, or n when r is 0. */
function computeAnnuityFactor({ annualRatePercent, monthCount }: LoanTerms): number {
  const monthlyRate = annualRatePercent / 100 / MONTHS_PER_YEAR;
  if (monthlyRate === 0) return monthCount;

  // expm1 and log1p keep their precision where 1 + monthlyRate would round to 1.
  return -Math.expm1(-monthCount * Math.log1p(monthlyRate)) / monthlyRate;
}

/** Returns the unrounded monthly payment, without insurance. */
export function computeLoanPayment(loan: Loan): number {
  return loan.principal / computeAnnuityFactor(loan);
}

export function computeLoanCosts(loan: InsuredLoan): LoanCosts {
  const { principal, monthCount, insuranceRatePercent } = loan;
  const loanPayment = computeLoanPayment(loan);
  const monthlyInsurance = (principal * insuranceRatePercent) / 100 / MONTHS_PER_YEAR;

  return {
    monthlyPayment: loanPayment + monthlyInsurance,
    monthlyInsurance,
    // Rounding error can make the difference negative at a rate near 0.
    totalInterest: Math.max(0, loanPayment * monthCount - principal),
    totalInsurance: monthlyInsurance * monthCount,
  };
}

/** Returns one row per year of the loan; the last row may cover fewer than 12 months. */
export function computeYearlySchedule(loan: Loan): LoanYear[] {
  const loanPayment = computeLoanPayment(loan);
  const computeBalance = (remainingMonthCount: number): number =>
    loanPayment * computeAnnuityFactor({ ...loan, monthCount: remainingMonthCount });

  return Array.from({ length: Math.ceil(loan.monthCount / MONTHS_PER_YEAR) }, (_, yearIndex) => {
    const remainingMonthCount = loan.monthCount - yearIndex * MONTHS_PER_YEAR;
    const paymentCount = Math.min(remainingMonthCount, MONTHS_PER_YEAR);
    const remainingPrincipal = computeBalance(remainingMonthCount - paymentCount);
    const principalPaid = computeBalance(remainingMonthCount) - remainingPrincipal;
    const interestPaid = Math.max(0, loanPayment * paymentCount - principalPaid);
    return { year: yearIndex + 1, principalPaid, interestPaid, remainingPrincipal };
  });
}
