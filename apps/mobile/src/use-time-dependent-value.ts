import { useApiClient } from '@foyer/api-client/context';
import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 5000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Renders again only when the value changes. It uses the phone's clock while the server's is unknown. */
export function useTimeDependentValue<Value extends string | boolean | null>(
  getValue: (now: Date) => Value,
): Value {
  const { serverClock } = useApiClient();
  return useSyncExternalStore(subscribeToTicks, () =>
    getValue(serverClock.findServerTime() ?? new Date()),
  );
}
