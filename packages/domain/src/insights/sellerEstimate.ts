import { median } from 'es-toolkit';

import { computePricePerM2, type Visit } from '../entities/visit';

/** The share of the homes that the range leaves out at each end, rounded down. */
const TRIMMED_SHARE = 0.25;
/** A few asking prices support no finer estimate. */
const SIGNIFICANT_DIGIT_COUNT = 3;

export interface SellerEstimate {
  homeCount: number;
  medianPricePerM2: number;
  /** How many of the cheapest homes per m² the range leaves out, and as many of the dearest. */
  trimmedCount: number;
  /** What the prices per m² imply for the seller's area; null when that area is unknown. */
  impliedPrices: { low: number; median: number; high: number } | null;
}

function roundPrice(price: number): number {
  return Number(price.toPrecision(SIGNIFICANT_DIGIT_COUNT));
}

/** Uses every home for sale, whatever its status. Returns null when there is none. */
export function computeSellerEstimate(
  visits: readonly Visit[],
  areaM2: number | null,
): SellerEstimate | null {
  const pricesPerM2 = visits
    .filter(({ listingType }) => listingType === 'sale')
    .map(computePricePerM2)
    .sort((left, right) => left - right);
  const homeCount = pricesPerM2.length;
  if (homeCount === 0) return null;

  const medianPricePerM2 = median(pricesPerM2);
  const trimmedCount = Math.floor(homeCount * TRIMMED_SHARE);
  const centralPrices = pricesPerM2.slice(trimmedCount, homeCount - trimmedCount);
  const impliedPrices =
    areaM2 === null
      ? null
      : {
          low: roundPrice(Math.min(...centralPrices) * areaM2),
          median: roundPrice(medianPricePerM2 * areaM2),
          high: roundPrice(Math.max(...centralPrices) * areaM2),
        };
  return { homeCount, medianPricePerM2, trimmedCount, impliedPrices };
}
