export type Unsubscribe = () => void;

/** Each listener is called with the current value soon after subscribing, then at every change. */
export interface DeviceStatus {
  subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe;
  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe;
}
