import { medianBy } from 'es-toolkit';

import type { ListingType, Visit } from '../entities/visit';
import { computeBudgetedPrice } from '../finance/visitCosts';

const MIN_HOME_COUNT = 2;

export interface TypicalHome {
  homeCount: number;
  /** For rentals, the median rent with charges. */
  medianPrice: number;
  medianAreaM2: number;
}

/** Uses every visit of `listingType`, whatever its status. Returns null with fewer than two. */
export function computeTypicalHome(
  visits: readonly Visit[],
  listingType: ListingType,
): TypicalHome | null {
  const homes = visits.filter((visit) => visit.listingType === listingType);
  if (homes.length < MIN_HOME_COUNT) return null;
  return {
    homeCount: homes.length,
    medianPrice: medianBy(homes, computeBudgetedPrice),
    medianAreaM2: medianBy(homes, ({ areaM2 }) => areaM2),
  };
}
