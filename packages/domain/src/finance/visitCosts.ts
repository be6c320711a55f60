import type { SearchFields } from '../entities/search';
import { getDefaultListingType, type VisitFields } from '../entities/visit';
import { PURCHASE_COST_RATES } from './purchaseCostRates';
import { computePurchaseCosts } from './purchaseCosts';

type VisitAmounts = Pick<
  VisitFields,
  'listingType' | 'price' | 'monthlyCharges' | 'areChargesIncluded' | 'renovationCost'
>;

export type VisitTotalCost =
  /** `amount` is the price, `purchaseFees` and the renovation cost. */
  | { listingType: 'sale'; amount: number; purchaseFees: number }
  /** `amount` is the monthly rent with charges. */
  | { listingType: 'rent'; amount: number };

/** Returns the amount that a budget applies to: a sale's price, or a rent with charges counted once. */
export function computeBudgetedPrice(visit: Omit<VisitAmounts, 'renovationCost'>): number {
  const hasExtraCharges = visit.listingType === 'rent' && !visit.areChargesIncluded;
  return hasExtraCharges ? visit.price + (visit.monthlyCharges ?? 0) : visit.price;
}

/**
 * Returns null for a sale that is not a purchase in euros, since the fees are the French estimate
 * for an existing home. They are rounded to whole euros so that the displayed items add up.
 */
export function computeVisitTotalCost(
  visit: VisitAmounts,
  search: Pick<SearchFields, 'goal' | 'currency'>,
): VisitTotalCost | null {
  if (visit.listingType === 'rent') {
    return { listingType: 'rent', amount: computeBudgetedPrice(visit) };
  }
  if (search.goal === 'sell' || search.currency !== 'EUR') return null;

  const { totalCost } = computePurchaseCosts({
    price: visit.price,
    isNewBuild: false,
    departmentRatePercent: PURCHASE_COST_RATES.departmentRatesPercent.standard,
  });
  const purchaseFees = Math.round(totalCost);
  const amount = visit.price + purchaseFees + (visit.renovationCost ?? 0);
  return { listingType: 'sale', amount, purchaseFees };
}

/**
 * Returns by how much a sale's price, or a rent with charges, exceeds the budget. Returns null within
 * the budget, without one, in a sell search, and when `listingType` does not match the goal.
 */
export function computeOverBudgetAmount(
  visit: VisitAmounts,
  { goal, budget }: Pick<SearchFields, 'goal' | 'budget'>,
): number | null {
  if (budget === null || goal === 'sell') return null;
  if (visit.listingType !== getDefaultListingType(goal)) return null;

  // Rounding to cents keeps floating-point error from exceeding a budget that is met exactly.
  const excessCents = Math.round((computeBudgetedPrice(visit) - budget) * 100);
  return excessCents > 0 ? excessCents / 100 : null;
}
