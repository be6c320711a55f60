import type { DeviceStatus, Unsubscribe } from '../../../src/services/DeviceStatus';

function subscribeToEvents(eventNames: string[], notifyListener: () => void): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of eventNames) {
    window.addEventListener(eventName, notifyListener, { signal: controller.signal });
  }
  notifyListener();
  return () => controller.abort();
}

export class BrowserDeviceStatus implements DeviceStatus {
  constructor(private readonly options: { isForcedOffline: boolean }) {}

  subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe {
    return subscribeToEvents(['online', 'offline'], () =>
      listener(navigator.onLine && !this.options.isForcedOffline),
    );
  }

  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe {
    return subscribeToEvents(['visibilitychange'], () => listener(!document.hidden));
  }
}
