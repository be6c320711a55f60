import { debounce } from 'es-toolkit';

import type { DeviceStatus, Unsubscribe } from '../services/DeviceStatus';

export const POLL_INTERVAL_MS = 15_000;
/** Lets a burst of taps travel as one request. */
const EDIT_DEBOUNCE_MS = 800;

interface SyncTriggers {
  deviceStatus: DeviceStatus;
  subscribeToEdits(listener: () => void): Unsubscribe;
  onConnectionChange(isOnline: boolean): void;
  requestSync(): void;
}

/** Requests a sync after an edit, on foreground, on reconnection and at each foreground poll. */
export function scheduleSyncs(triggers: SyncTriggers): Unsubscribe {
  const { deviceStatus, subscribeToEdits, onConnectionChange, requestSync } = triggers;
  const requestDebouncedSync = debounce(requestSync, EDIT_DEBOUNCE_MS);
  let pollTimer: ReturnType<typeof setInterval> | undefined;

  const subscriptions = [
    subscribeToEdits(requestDebouncedSync),
    deviceStatus.subscribeToConnection((isOnline) => {
      onConnectionChange(isOnline);
      if (isOnline) requestSync();
    }),
    deviceStatus.subscribeToForeground((isInForeground) => {
      clearInterval(pollTimer);
      if (isInForeground) {
        pollTimer = setInterval(requestSync, POLL_INTERVAL_MS);
        requestSync();
      } else {
        // Timers stop in the background, so an edit that is still debounced is sent now.
        requestDebouncedSync.flush();
      }
    }),
  ];

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    requestDebouncedSync.cancel();
    clearInterval(pollTimer);
  };
}
