import type { Insights } from '@property-visit-notes/domain';
import { useFocusEffect } from 'expo-router';
import { autorun } from 'mobx';
import { useCallback, useState } from 'react';

import { computeSearchInsights } from '../../stores/insights/computeSearchInsights';
import type { SearchStore } from '../../stores/SearchStore';

/**
 * Returns the insights of the selected profile; null until the screen first has the focus. They are
 * not updated under another screen, where each rating would otherwise recompute them.
 */
export function useInsights(search: SearchStore): Insights | null {
  const [insights, setInsights] = useState<Insights | null>(null);

  useFocusEffect(
    useCallback(
      () => autorun(() => setInsights(computeSearchInsights(search, search.selectedProfile))),
      [search],
    ),
  );

  return insights;
}
