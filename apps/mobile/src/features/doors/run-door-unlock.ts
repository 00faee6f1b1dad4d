import { getUnlockFailureReason } from '@foyer/api-client/api-error';
import type { IdempotentRequest } from '@foyer/contracts/common';
import type { Door } from '@foyer/contracts/doors';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import {
  getDoorStatus,
  markDoorFailed,
  markDoorOpen,
  markDoorUnlocking,
} from './door-activity-store';

type NamedDoor = Pick<Door, 'id' | 'name'>;

function showUnlockSuccess(door: NamedDoor): void {
  markDoorOpen(door.id);
  void notificationAsync(NotificationFeedbackType.Success);
  AccessibilityInfo.announceForAccessibility(`${door.name} is open`);
}

function showUnlockFailure(door: NamedDoor, reason: string): void {
  markDoorFailed(door.id, reason);
  void notificationAsync(NotificationFeedbackType.Error);
  AccessibilityInfo.announceForAccessibility(reason);
}

/** Calls `sendUnlock` once, unless the door is busy. It must resolve only for a confirmed pulse. */
export async function runDoorUnlock(
  door: NamedDoor,
  sendUnlock: (request: IdempotentRequest) => Promise<unknown>,
): Promise<void> {
  const status = getDoorStatus(door.id);
  if (status === 'unlocking' || status === 'open') return;

  markDoorUnlocking(door.id);
  try {
    await sendUnlock({ requestId: randomUUID() });
    showUnlockSuccess(door);
  } catch (error) {
    // door:result may have confirmed the pulse although the response was lost.
    if (getDoorStatus(door.id) === 'unlocking')
      showUnlockFailure(door, getUnlockFailureReason(error));
  }
}
