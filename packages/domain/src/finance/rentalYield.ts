export interface RentalInvestment {
  annualRent: number;
  price: number;
}

/** Returns a percentage. */
export function computeGrossYield({ annualRent, price }: RentalInvestment): number {
  return (annualRent * 100) / price;
}

/** Returns a percentage, or null when `annualCosts` exceed `annualRent`. */
export function computeNetYield({
  annualRent,
  annualCosts,
  price,
}: RentalInvestment & { annualCosts: number }): number | null {
  if (annualCosts > annualRent) return null;
  return computeGrossYield({ annualRent: annualRent - annualCosts, price });
}
