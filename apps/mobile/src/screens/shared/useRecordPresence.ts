import { useEffect, useState } from 'react';

/** Longer than a screen's closing transition. */
const REMOVAL_DELAY_MS = 600;

type RecordPresence = 'present' | 'notFound' | 'removing' | 'removed';

/**
 * Tells a record that never existed from one removed while its screen was open. A removal is first
 * reported as `removing`, so that a screen closing after the user's own deletion shows no message.
 */
export function useRecordPresence(recordId: string, isPresent: boolean): RecordPresence {
  const [lastPresentId, setLastPresentId] = useState(isPresent ? recordId : null);
  const [hasDelayElapsed, setHasDelayElapsed] = useState(false);
  if (isPresent && lastPresentId !== recordId) setLastPresentId(recordId);
  const isRemoved = !isPresent && lastPresentId === recordId;

  useEffect(() => {
    if (!isRemoved) return;
    const timeoutId = setTimeout(() => setHasDelayElapsed(true), REMOVAL_DELAY_MS);
    return (): void => {
      clearTimeout(timeoutId);
      setHasDelayElapsed(false);
    };
  }, [isRemoved]);

  if (isPresent) return 'present';
  if (!isRemoved) return 'notFound';
  return hasDelayElapsed ? 'removed' : 'removing';
}
