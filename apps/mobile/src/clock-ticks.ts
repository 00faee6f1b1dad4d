const TICK_INTERVAL_MS = 1000;

/** The `subscribe` argument of useSyncExternalStore, for a value that depends on the time. */
export function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}
