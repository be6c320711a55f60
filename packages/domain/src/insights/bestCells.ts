import { uniqBy } from 'es-toolkit';

import type { Visit } from '../entities/visit';
import type { RankedVisit } from '../scoring/ranking';
import { listLeadingVisits } from './leadingVisits';

export type BestValue = 'highest' | 'lowest';

/**
 * Returns the index of every tied best value, and none when the known values are all equal. Values
 * that `formatValue` displays alike are equal.
 */
export function findBestIndexes(
  values: readonly (number | null)[],
  best: BestValue,
  formatValue: (value: number) => string = String,
): number[] {
  const knownValues = values.filter((value) => value !== null);
  if (uniqBy(knownValues, (value) => formatValue(value)).length < 2) return [];

  const bestValue = best === 'highest' ? Math.max(...knownValues) : Math.min(...knownValues);
  return values.flatMap((value, index) =>
    value !== null && formatValue(value) === formatValue(bestValue) ? [index] : [],
  );
}

/**
 * Returns the index of every ranked visit that displays the best ranked score, and none when no
 * score of `rankedVisits` is lower.
 */
export function findBestScoreIndexes(rankedVisits: readonly RankedVisit[]): number[] {
  const [top] = listLeadingVisits(rankedVisits);
  const scores = rankedVisits.flatMap(({ visitScore }) => visitScore.score ?? []);
  if (!top || top.score === Math.min(...scores)) return [];

  return rankedVisits.flatMap(({ rank, visitScore }, index) =>
    rank !== null && visitScore.score === top.score ? [index] : [],
  );
}

/** When true, no amount of money of these visits may be marked best. */
export function hasMixedListingTypes(visits: readonly Visit[]): boolean {
  return uniqBy(visits, ({ listingType }) => listingType).length > 1;
}
