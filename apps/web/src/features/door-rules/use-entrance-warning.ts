import { hasEntranceGap } from '@foyer/contracts/door-warnings';
import type { Door } from '@foyer/contracts/doors';
import { useDevices } from '../devices/use-devices';

/** Returns a warning if `changedDoor`'s hours or closure would shut residents out. */
export function useEntranceWarning(changedDoor: Door): string | undefined {
  const doors = useDevices().data?.doors ?? [];
  if (!hasEntranceGap(changedDoor, doors, new Date())) return undefined;
  return changedDoor.building
    ? `While this door is closed, residents of ${changedDoor.building} may have no way into their building.`
    : 'While this door is closed, residents may have no way in: no other shared entrance is open then.';
}
