import { getKeyState, type KeyState } from '@foyer/contracts/key-state';
import type { SharedKey } from '@foyer/contracts/keys';
import { useSyncExternalStore } from 'react';

const TICK_INTERVAL_MS = 1000;

function subscribeToTicks(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Derives the state from the key's timestamps, and renders again only when it changes. */
export function useKeyState(sharedKey: SharedKey): KeyState {
  return useSyncExternalStore(subscribeToTicks, () => getKeyState(sharedKey, new Date()));
}
