import type { DeviceStatus } from '../../src/services/DeviceStatus';

type Listener = (value: boolean) => void;

function addListener(listeners: Set<Listener>, listener: Listener, currentValue: boolean) {
  listeners.add(listener);
  listener(currentValue);
  return () => void listeners.delete(listener);
}

export class FakeDeviceStatus implements DeviceStatus {
  isOnline = true;
  isInForeground = true;
  private readonly connectionListeners = new Set<Listener>();
  private readonly foregroundListeners = new Set<Listener>();

  subscribeToConnection(listener: Listener) {
    return addListener(this.connectionListeners, listener, this.isOnline);
  }

  subscribeToForeground(listener: Listener) {
    return addListener(this.foregroundListeners, listener, this.isInForeground);
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.connectionListeners.forEach((listener) => listener(isOnline));
  }

  setInForeground(isInForeground: boolean) {
    this.isInForeground = isInForeground;
    this.foregroundListeners.forEach((listener) => listener(isInForeground));
  }
}
