import { DOOR_OPEN_DURATION_MS } from '@foyer/contracts/unlock-timing';
import { create } from 'zustand';

const FAILURE_DURATION_MS = 8000;

export type DoorActivity =
  | { status: 'unlocking' }
  | { status: 'open'; relocksAtMs: number }
  | { status: 'failed'; reason: string };

/** Activity by door id. An idle door has none. */
const useDoorActivityStore = create<Record<string, DoorActivity | undefined>>(() => ({}));
const expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();

function setDoorActivity(doorId: string, activity?: DoorActivity, durationMs?: number): void {
  clearTimeout(expiryTimers.get(doorId));
  useDoorActivityStore.setState({ [doorId]: activity });
  if (durationMs)
    expiryTimers.set(
      doorId,
      setTimeout(() => setDoorActivity(doorId), durationMs),
    );
}

export function useDoorActivity(doorId: string): DoorActivity | undefined {
  return useDoorActivityStore((activities) => activities[doorId]);
}

export function getDoorStatus(doorId: string): DoorActivity['status'] | undefined {
  return useDoorActivityStore.getState()[doorId]?.status;
}

export function markDoorUnlocking(doorId: string): void {
  setDoorActivity(doorId, { status: 'unlocking' });
}

/** Call it only for a confirmed relay pulse. A second confirmation keeps the running countdown. */
export function markDoorOpen(doorId: string): void {
  if (getDoorStatus(doorId) === 'open') return;
  const relocksAtMs = Date.now() + DOOR_OPEN_DURATION_MS;
  setDoorActivity(doorId, { status: 'open', relocksAtMs }, DOOR_OPEN_DURATION_MS);
}

export function markDoorFailed(doorId: string, reason: string): void {
  setDoorActivity(doorId, { status: 'failed', reason }, FAILURE_DURATION_MS);
}

export function clearDoorActivity(): void {
  for (const doorId of Object.keys(useDoorActivityStore.getState())) setDoorActivity(doorId);
}
