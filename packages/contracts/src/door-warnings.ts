import { millisecondsInWeek } from 'date-fns/constants';
import { resolveDoorRules } from './door-rules';
import type { DoorKind } from './door-settings';
import type { Door } from './doors';
import { subtractIntervals } from './intervals';

const ENTRANCE_KINDS: DoorKind[] = ['entrance', 'gate'];

/**
 * Whether `changedDoor` is an entrance that is closed at a time when no other one with the same
 * audience is open. Audiences are not mixed, because a shared gate does not lead into a building.
 */
export function hasEntranceGap(changedDoor: Door, doors: Door[], now: Date): boolean {
  const { id, kind, audience, building } = changedDoor;
  if (!ENTRANCE_KINDS.includes(kind) || audience === 'managers') return false;
  const range = { startMs: now.getTime(), endMs: now.getTime() + millisecondsInWeek };
  const alternativeIntervals = doors
    .filter((door) => door.id !== id && ENTRANCE_KINDS.includes(door.kind))
    .filter((door) => door.audience === audience && door.building === building)
    .flatMap((door) => subtractIntervals([range], resolveDoorRules(door, range).closedIntervals));
  const { closedIntervals } = resolveDoorRules(changedDoor, range);
  return subtractIntervals(closedIntervals, alternativeIntervals).length > 0;
}

/** Until its controller has received a lockdown, a door still opens by Bluetooth, and a hold on it continues. */
export function isAwaitingLockdown({ mode, controller }: Door): boolean {
  return mode === 'locked_down' && controller !== null && !controller.hasCurrentRules;
}
