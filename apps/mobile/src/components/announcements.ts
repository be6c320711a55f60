import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Longer than the interval between keystrokes, so that only the final text is spoken. */
const DEBOUNCE_DELAY_MS = 500;

/** Has the screen reader speak `message`. */
export function announceMessage(message: string): void {
  if (Platform.OS === 'ios') {
    // Without `queue`, each announcement cuts off the speech in progress.
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** Announces `message` on mount and when it changes. It replaces `aria-live`, which iOS lacks. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) return;
    const timeoutId = setTimeout(() => announceMessage(message), DEBOUNCE_DELAY_MS);
    return (): void => clearTimeout(timeoutId);
  }, [message]);
}
