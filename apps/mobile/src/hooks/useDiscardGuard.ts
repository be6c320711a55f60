import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

interface DiscardGuard {
  /** True while an attempt to close the screen awaits the user's answer. */
  isConfirming: boolean;
  cancelDiscard: () => void;
  confirmDiscard: () => void;
  /** Lets the screen close without a question. Call it before navigating away. */
  disableGuard: () => void;
}

/** Intercepts the close button, the dismiss gesture and Android's back button while `hasChanges`. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const [isEnabled, setIsEnabled] = useState(true);
  const [preventedRemoval, setPreventedRemoval] = useState<{ repeat: () => void } | null>(null);
  const disablePrevention = usePreventRemove(isEnabled && hasChanges, setPreventedRemoval);

  return {
    isConfirming: preventedRemoval !== null,
    cancelDiscard: () => setPreventedRemoval(null),
    confirmDiscard: () => {
      setIsEnabled(false);
      preventedRemoval?.repeat();
    },
    disableGuard: () => {
      setIsEnabled(false);
      disablePrevention();
    },
  };
}
