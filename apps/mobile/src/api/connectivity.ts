import { create } from 'zustand';

export const useConnectivityStore = create(() => ({ isOffline: false }));

export function setOffline(isOffline: boolean): void {
  useConnectivityStore.setState({ isOffline });
}

/** false until the socket or the network has failed, so that doors work before the first connect. */
export function useIsOffline(): boolean {
  return useConnectivityStore((state) => state.isOffline);
}
