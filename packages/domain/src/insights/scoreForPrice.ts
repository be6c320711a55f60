import type { ListingType } from '../entities/visit';
import { computeBudgetedPrice } from '../finance/visitCosts';
import type { RankedVisit } from '../scoring/ranking';
import { type LeadingVisit, listLeadingVisits } from './leadingVisits';
import { isScoreHigher } from './scoreTolerance';

export interface PricePoint extends LeadingVisit {
  /** A sale's price, or the rent with charges: the amount that the budget is checked against. */
  price: number;
  /** False when another point is as good on both price and score, and better on one. */
  isOnFrontier: boolean;
}

/** Returns the ranked visits of one listing type, cheapest first, with their Pareto frontier. */
export function listPricePoints(
  rankedVisits: readonly RankedVisit[],
  listingType: ListingType,
): PricePoint[] {
  const points = listLeadingVisits(rankedVisits)
    .filter(({ visit }) => visit.listingType === listingType)
    .map((leadingVisit) => ({
      ...leadingVisit,
      price: computeBudgetedPrice(leadingVisit.visit),
      isOnFrontier: false,
    }))
    .sort((left, right) => left.price - right.price || left.rank - right.rank);

  let lastFrontierPoint: PricePoint | undefined;
  for (const point of points) {
    point.isOnFrontier = !lastFrontierPoint || !isDominated(point, lastFrontierPoint);
    if (point.isOnFrontier) lastFrontierPoint = point;
  }
  return points;
}

/** `otherPoint` costs no more than `point`. */
function isDominated(point: PricePoint, otherPoint: PricePoint): boolean {
  return otherPoint.price < point.price
    ? !isScoreHigher(point.unroundedScore, otherPoint.unroundedScore)
    : isScoreHigher(otherPoint.unroundedScore, point.unroundedScore);
}
