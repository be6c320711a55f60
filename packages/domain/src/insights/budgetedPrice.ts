import { DEFAULT_CURRENCY } from '../entities/search';
import type { Visit } from '../entities/visit';
import { computeVisitTotalCost } from '../finance/visitCosts';

/** Returns the amount that the budget is checked against: a sale's price, or the rent with charges. */
export function computeBudgetedPrice(visit: Visit): number {
  if (visit.listingType === 'sale') return visit.price;
  const totalCost = computeVisitTotalCost(visit, { goal: 'rent', currency: DEFAULT_CURRENCY });
  return totalCost?.amount ?? visit.price;
}
