import { useEffect } from 'react';

/** Keeps the screen on. The browser releases the lock whenever the page is hidden. */
export function useWakeLock(): void {
  useEffect(() => {
    let pendingLock: Promise<WakeLockSentinel | undefined> | undefined;

    function requestLock(): void {
      if (document.visibilityState !== 'visible') return;
      // A browser refuses in power-saving mode, and the kiosk works without the lock.
      pendingLock = navigator.wakeLock?.request('screen').catch(() => undefined);
    }

    requestLock();
    document.addEventListener('visibilitychange', requestLock);
    return () => {
      document.removeEventListener('visibilitychange', requestLock);
      void pendingLock?.then((lock) => lock?.release());
    };
  }, []);
}
