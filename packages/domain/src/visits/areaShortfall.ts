import { round } from 'es-toolkit';

import type { SearchFields } from '../entities/search';
import type { VisitFields } from '../entities/visit';

/**
 * Returns by how many m² a visit misses `targetArea`. Returns null when it reaches the target,
 * without a target, and in a sell search, where `targetArea` is the seller's own area.
 */
export function computeAreaShortfall(
  { areaM2 }: Pick<VisitFields, 'areaM2'>,
  { goal, targetArea }: Pick<SearchFields, 'goal' | 'targetArea'>,
): number | null {
  if (targetArea === null || goal === 'sell') return null;
  const shortfallM2 = round(targetArea - areaM2, 2);
  return shortfallM2 > 0 ? shortfallM2 : null;
}
