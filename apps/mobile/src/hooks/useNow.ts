import { useEffect, useReducer } from 'react';

import { useServices } from './useServices';

const REFRESH_INTERVAL_MS = 60_000;

/**
 * Returns the time in epoch milliseconds and re-renders each minute. It reads the clock at every
 * render: against an older reading, a visit that was just saved would be dated in the future.
 */
export function useNow(): number {
  const { clock } = useServices();
  const [, refresh] = useReducer((refreshCount: number) => refreshCount + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return (): void => clearInterval(intervalId);
  }, []);

  return clock.getTime();
}
