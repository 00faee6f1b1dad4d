import { useCallback, useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 250;

/** Whole seconds until `deadlineMs`. It reads the clock, so it stays right across a suspension. */
export function useCountdown(deadlineMs: number): number {
  const subscribeToTicks = useCallback(
    (onTick: () => void) => {
      const timer = setInterval(() => {
        if (Date.now() >= deadlineMs) clearInterval(timer);
        onTick();
      }, TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    [deadlineMs],
  );
  return useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000)),
  );
}
