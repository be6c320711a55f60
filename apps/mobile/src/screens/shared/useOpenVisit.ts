import { useAppNavigation } from '../../hooks/useAppNavigation';

/** Returns a function that opens Visit detail. */
export function useOpenVisit(): (visit: { id: string; searchId: string }) => void {
  const navigation = useAppNavigation();
  return ({ id, searchId }) => navigation.push(`/searches/${searchId}/visits/${id}`);
}
