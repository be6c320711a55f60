import type { Visit } from '@property-visit-notes/domain';

import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Returns a function that opens "Rate this visit" on the unrated criteria. */
export function useRateVisit(): (visit: Visit) => void {
  const navigation = useAppNavigation();
  return ({ id, searchId }) =>
    navigation.push(`/searches/${searchId}/visits/${id}/rate?unratedFirst=1`);
}
