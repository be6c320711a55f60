import { useLingui } from '@lingui/react/macro';
import { useCallback } from 'react';

import { useToast } from '../components/ToastProvider';

/** Returns a function that runs a synchronous store write and returns whether it succeeded. */
export function useSave(): (write: () => void) => boolean {
  const { t } = useLingui();
  const showToast = useToast();

  return useCallback(
    (write) => {
      try {
        write();
        return true;
      } catch (error) {
        console.warn('A local write failed', error);
        showToast(t`This change could not be saved. Your phone’s storage may be full.`);
        return false;
      }
    },
    [showToast, t],
  );
}
