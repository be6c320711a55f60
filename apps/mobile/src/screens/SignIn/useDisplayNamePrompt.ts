import { useFocusEffect, useRouter } from 'expo-router';
import { useCallback, useRef } from 'react';

import { useStores } from '../../hooks/useStores';

/** Reopens Sign-in at its last step, once, when the app was closed before a name was given. */
export function useDisplayNamePrompt(): void {
  const { account } = useStores();
  const router = useRouter();
  const hasCheckedRef = useRef(false);

  useFocusEffect(
    useCallback(() => {
      if (!hasCheckedRef.current && account.needsDisplayName) router.push('/sign-in');
      hasCheckedRef.current = true;
    }, [account, router]),
  );
}
