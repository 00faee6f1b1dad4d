import { getKeyState } from '@foyer/contracts/key-period';
import type { KeyState } from '@foyer/contracts/key-state';
import type { SharedKey } from '@foyer/contracts/keys';
import { useSyncExternalStore } from 'react';
import { subscribeToTicks } from '../../clock-ticks';
import { useTimeZone } from '../memberships/current-membership';

/** Derives the state from the key's timestamps, and renders again only when it changes. */
export function useKeyState(sharedKey: SharedKey): KeyState {
  const timeZone = useTimeZone();
  return useSyncExternalStore(subscribeToTicks, () => getKeyState(sharedKey, timeZone, new Date()));
}
