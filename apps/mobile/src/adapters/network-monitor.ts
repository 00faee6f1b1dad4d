import { addNetworkStateListener } from 'expo-network';

/** Reports the phone's own connection. It says nothing about whether the API is reachable. */
export interface NetworkMonitor {
  /** `networkType` tells Wi-Fi from mobile data. Returns a function that removes `listener`. */
  addListener: (listener: (hasNetwork: boolean, networkType?: string) => void) => () => void;
}

export const nativeNetworkMonitor: NetworkMonitor = {
  addListener: (listener) => {
    const subscription = addNetworkStateListener(({ isConnected, type }) =>
      listener(isConnected !== false, type),
    );
    return () => subscription.remove();
  },
};
