import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { DeviceStatus, Unsubscribe } from '../services/DeviceStatus';

export class NativeDeviceStatus implements DeviceStatus {
  constructor() {
    // By default NetInfo polls a Google address. The app's own requests show whether its API answers.
    NetInfo.configure({ reachabilityShouldRun: () => false });
  }

  subscribeToConnection(listener: (isOnline: boolean) => void): Unsubscribe {
    // isConnected is null while the network type is unknown, when a request is worth trying.
    return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
  }

  subscribeToForeground(listener: (isInForeground: boolean) => void): Unsubscribe {
    // On iOS, an app under a system dialog is `inactive` and still visible.
    const subscription = AppState.addEventListener('change', (state) =>
      listener(state !== 'background'),
    );
    listener(AppState.currentState !== 'background');
    return () => subscription.remove();
  }
}
