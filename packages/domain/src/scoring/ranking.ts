import { isVisitEligible, type ListingType, type Visit } from '../entities/visit';
import type { VisitScore } from './score';

export const VISIT_SORT_ORDERS = ['score', 'date', 'price'] as const;
export type VisitSortOrder = (typeof VISIT_SORT_ORDERS)[number];

export interface RankedVisit {
  visit: Visit;
  visitScore: VisitScore;
  /** Starts at 1. Null for an unscored, provisional, rejected or unavailable visit. */
  rank: number | null;
}

const UNSCORED_SORT_VALUE = -1;

// The id breaks the last tie, so every phone shows the same order.
export function compareByLatestDate(
  { visit: left }: RankedVisit,
  { visit: right }: RankedVisit,
): number {
  if (left.visitedAt !== right.visitedAt) return left.visitedAt > right.visitedAt ? -1 : 1;
  return left.id < right.id ? -1 : 1;
}

function compareByScore(left: RankedVisit, right: RankedVisit): number {
  const leftScore = left.visitScore.unroundedScore ?? UNSCORED_SORT_VALUE;
  const rightScore = right.visitScore.unroundedScore ?? UNSCORED_SORT_VALUE;
  return rightScore - leftScore || compareByLatestDate(left, right);
}

/** Sorts by unrounded score, then by latest date, with unscored visits last, and assigns ranks. */
export function rankVisits(
  visits: readonly Visit[],
  getVisitScore: (visit: Visit) => VisitScore,
): RankedVisit[] {
  const rankedVisits = visits
    .map((visit): RankedVisit => ({ visit, visitScore: getVisitScore(visit), rank: null }))
    .sort(compareByScore);

  let nextRank = 1;
  for (const rankedVisit of rankedVisits) {
    const { visit, visitScore } = rankedVisit;
    if (visitScore.score !== null && !visitScore.isProvisional && isVisitEligible(visit)) {
      rankedVisit.rank = nextRank;
      nextRank += 1;
    }
  }
  return rankedVisits;
}

/**
 * Reorders the result of `rankVisits`. The price order is cheapest first within each listing type,
 * and starts with `firstListingType`: sale prices and rents are not comparable.
 */
export function sortRankedVisits(
  rankedVisits: readonly RankedVisit[],
  sortOrder: VisitSortOrder,
  firstListingType: ListingType,
): readonly RankedVisit[] {
  const compareByPrice = (left: RankedVisit, right: RankedVisit): number => {
    if (left.visit.listingType !== right.visit.listingType) {
      return left.visit.listingType === firstListingType ? -1 : 1;
    }
    return left.visit.price - right.visit.price || compareByScore(left, right);
  };

  switch (sortOrder) {
    case 'score':
      return rankedVisits;
    case 'date':
      return [...rankedVisits].sort(compareByLatestDate);
    case 'price':
      return [...rankedVisits].sort(compareByPrice);
  }
}
