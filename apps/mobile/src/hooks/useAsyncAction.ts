import { useLingui } from '@lingui/react/macro';
import { useEffect, useRef, useState } from 'react';

import { useToast } from '../components/ToastProvider';

interface AsyncAction<Arguments extends unknown[]> {
  /** Does nothing while a previous call is pending. */
  run: (...actionArguments: Arguments) => void;
  isPending: boolean;
}

/** Runs `action` one call at a time. Its signal aborts on unmount, and a rejection shows a toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (signal: AbortSignal, ...actionArguments: Arguments) => Promise<unknown>,
): AsyncAction<Arguments> {
  const { t } = useLingui();
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => (): void => controllerRef.current?.abort(), []);

  async function runAction(actionArguments: Arguments): Promise<void> {
    if (controllerRef.current) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsPending(true);
    try {
      await action(signal, ...actionArguments);
    } catch (error) {
      if (signal.aborted) return;
      console.warn('An action failed', error);
      showToast(t`That didn’t work. Please try again.`);
    } finally {
      controllerRef.current = null;
      setIsPending(false);
    }
  }

  return { run: (...actionArguments) => void runAction(actionArguments), isPending };
}
