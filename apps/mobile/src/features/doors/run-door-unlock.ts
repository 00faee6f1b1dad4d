import { getUnlockFailureReason } from '@foyer/api-client/api-error';
import type { MemberUnlock } from '@foyer/api-client/member-unlock';
import { RELOCKED_REASON } from '@foyer/api-client/unlock';
import type { Door } from '@foyer/contracts/doors';
import { i18n } from '@foyer/contracts/i18n';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import {
  getDoorActivity,
  markDoorFailed,
  markDoorOpen,
  markDoorRelocked,
  markDoorUnlocking,
} from './door-activity-store';

type NamedDoor = Pick<Door, 'id' | 'name'>;

export interface Opening {
  openDurationMs: number;
}

function showUnlockSuccess(door: NamedDoor, openDurationMs: number): void {
  markDoorOpen(door.id, openDurationMs);
  void notificationAsync(NotificationFeedbackType.Success);
  AccessibilityInfo.announceForAccessibility(i18n.t('{doorName} is open', { doorName: door.name }));
}

function isDoorBusy(door: NamedDoor): boolean {
  const status = getDoorActivity(door.id)?.status;
  return status === 'unlocking' || status === 'open';
}

function showUnlockFailure(door: NamedDoor, reason: string): void {
  markDoorFailed(door.id, reason);
  void notificationAsync(NotificationFeedbackType.Error);
  AccessibilityInfo.announceForAccessibility(reason);
}

/** A newer attempt at the door keeps its own status. */
function showLateOpening(door: NamedDoor, remainingOpenMs: number): void {
  if (remainingOpenMs > 0) {
    showUnlockSuccess(door, remainingOpenMs);
  } else if (!isDoorBusy(door)) {
    markDoorRelocked(door.id);
    AccessibilityInfo.announceForAccessibility(i18n.t(RELOCKED_REASON));
  }
}

/** Calls `sendUnlock` once, unless the door is busy. It must resolve only for a confirmed pulse. */
export async function runDoorUnlock(
  door: NamedDoor,
  sendUnlock: (request: MemberUnlock) => Promise<Opening>,
): Promise<void> {
  if (isDoorBusy(door)) return;

  markDoorUnlocking(door.id);
  try {
    const { openDurationMs } = await sendUnlock({
      requestId: randomUUID(),
      onLateOpening: (remainingOpenMs) => showLateOpening(door, remainingOpenMs),
    });
    showUnlockSuccess(door, openDurationMs);
  } catch (error) {
    // door:result may have confirmed the pulse although the response was lost.
    if (getDoorActivity(door.id)?.status === 'unlocking')
      showUnlockFailure(door, getUnlockFailureReason(error));
  }
}
