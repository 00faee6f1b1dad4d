import { addNetworkStateListener } from 'expo-network';

/** Reports the phone's own connection. It says nothing about whether the API is reachable. */
export interface NetworkMonitor {
  /** Returns a function that removes `listener`. */
  addListener: (listener: (hasNetwork: boolean) => void) => () => void;
}

export const nativeNetworkMonitor: NetworkMonitor = {
  addListener: (listener) => {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    );
    return () => subscription.remove();
  },
};
