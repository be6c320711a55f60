import type { useRouter } from 'expo-router';

/** Leaves only Searches in the history, whose first screen may have been the welcome screen. */
export function resetToSearches(router: ReturnType<typeof useRouter>): void {
  if (router.canDismiss()) router.dismissAll();
  router.dismissTo('/');
}
