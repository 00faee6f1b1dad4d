import type { NetworkMonitor } from '@foyer/mobile/src/adapters/network-monitor';

export const browserNetworkMonitor: NetworkMonitor = {
  addListener: (listener) => {
    const controller = new AbortController();
    window.addEventListener('online', () => listener(true), { signal: controller.signal });
    window.addEventListener('offline', () => listener(false), { signal: controller.signal });
    return () => controller.abort();
  },
};
