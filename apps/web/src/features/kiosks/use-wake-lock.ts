import { useEffect } from 'react';

/** Safari grants the first lock only after a tap. */
const RETRY_EVENTS = ['visibilitychange', 'click'];

/** Keeps the screen on. The browser releases the lock in a hidden page and in power-saving mode. */
export function useWakeLock(): void {
  useEffect(() => {
    const controller = new AbortController();
    let pendingLock: Promise<WakeLockSentinel | undefined> | undefined;

    function renewLock(): void {
      if (document.hidden) return;
      const previousLock = pendingLock;
      // The kiosk works without the lock, so a rejection is ignored.
      pendingLock = navigator.wakeLock?.request('screen').catch(() => undefined);
      void previousLock?.then((lock) => lock?.release());
    }

    renewLock();
    for (const eventName of RETRY_EVENTS) {
      document.addEventListener(eventName, renewLock, { signal: controller.signal });
    }
    return () => {
      controller.abort();
      void pendingLock?.then((lock) => lock?.release());
    };
  }, []);
}
