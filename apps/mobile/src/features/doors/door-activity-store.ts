import { RELOCKED_REASON } from '@foyer/api-client/unlock';
import type { Door } from '@foyer/contracts/doors';
import { i18n } from '@foyer/contracts/i18n';
import { DOOR_OPEN_DURATION_MS, getOpenDurationMs } from '@foyer/contracts/unlock-timing';
import { create } from 'zustand';

const FAILURE_DURATION_MS = 8000;

export type DoorActivity =
  | { status: 'unlocking' }
  | { status: 'open'; relocksAtMs: number }
  /** "relocked" is an opening that was confirmed only after its release time. */
  | { status: 'failed' | 'relocked'; reason: string };

/** Activity by door id. An idle door has none. */
const useDoorActivityStore = create<Record<string, DoorActivity | undefined>>(() => ({}));
const expiryTimers = new Map<string, ReturnType<typeof setTimeout>>();
const openDurationByDoorId = new Map<string, number>();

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

export function getDoorActivity(doorId: string): DoorActivity | undefined {
  return useDoorActivityStore.getState()[doorId];
}

export function markDoorUnlocking(doorId: string): void {
  setDoorActivity(doorId, { status: 'unlocking' });
}

/** Bluetooth's reply does not state how long the door stays open, so markDoorOpen looks it up. */
export function storeOpenDurations(doors: Door[]): void {
  for (const door of doors) openDurationByDoorId.set(door.id, getOpenDurationMs(door));
}

/** Call it only for a confirmed relay pulse. A second confirmation keeps the running countdown. */
export function markDoorOpen(
  doorId: string,
  durationMs = openDurationByDoorId.get(doorId) ?? DOOR_OPEN_DURATION_MS,
): void {
  if (getDoorActivity(doorId)?.status === 'open') return;
  setDoorActivity(doorId, { status: 'open', relocksAtMs: Date.now() + durationMs }, durationMs);
}

export function markDoorRelocked(doorId: string): void {
  const reason = i18n.t(RELOCKED_REASON);
  setDoorActivity(doorId, { status: 'relocked', reason }, FAILURE_DURATION_MS);
}

export function markDoorFailed(doorId: string, reason: string): void {
  setDoorActivity(doorId, { status: 'failed', reason }, FAILURE_DURATION_MS);
}

export function clearDoorActivity(): void {
  for (const doorId of Object.keys(useDoorActivityStore.getState())) setDoorActivity(doorId);
}
