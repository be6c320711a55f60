import { type Href, useFocusEffect, useNavigation, useRouter } from 'expo-router';
import { useCallback, useMemo, useRef } from 'react';

const LOCK_DURATION_MS = 500;

interface AppNavigation {
  push: (href: Href) => void;
  /** Switches to another tab, or to a screen that is already open. */
  navigate: (href: Href) => void;
  replace: (href: Href) => void;
  /** Closes screens until `href` is reached, or replaces this one if `href` is not in the stack. */
  dismissTo: (href: Href) => void;
  /** Opens the Searches list when there is no history, as after a deep link. */
  goBack: () => void;
}

/**
 * Returns the router's actions, guarded against double taps: an action is dropped when this screen
 * is no longer focused, or when the previous one may still be in the router's queue.
 */
export function useAppNavigation(): AppNavigation {
  const router = useRouter();
  const navigation = useNavigation();
  const lockedUntilMsRef = useRef(0);

  useFocusEffect(
    useCallback(() => {
      lockedUntilMsRef.current = 0;
    }, []),
  );

  return useMemo(() => {
    function runOnce(action: () => void): void {
      const nowMs = performance.now();
      if (nowMs < lockedUntilMsRef.current || !navigation.isFocused()) return;
      lockedUntilMsRef.current = nowMs + LOCK_DURATION_MS;
      action();
    }

    return {
      push: (href) => runOnce(() => router.push(href)),
      navigate: (href) => runOnce(() => router.navigate(href)),
      replace: (href) => runOnce(() => router.replace(href)),
      dismissTo: (href) => runOnce(() => router.dismissTo(href)),
      goBack: () => runOnce(() => (router.canGoBack() ? router.back() : router.replace('/'))),
    };
  }, [router, navigation]);
}
