import { getKeyState } from '@foyer/contracts/key-period';
import type { KeyState } from '@foyer/contracts/key-state';
import type { SharedKey } from '@foyer/contracts/keys';
import { useTimeDependentValue } from '../../use-time-dependent-value';
import { useTimeZone } from '../memberships/current-membership';

/** `sharedKey.state` is only the state at the time of the response. */
export function useKeyState(sharedKey: SharedKey): KeyState {
  const timeZone = useTimeZone();
  return useTimeDependentValue((now) => getKeyState(sharedKey, timeZone, now));
}
