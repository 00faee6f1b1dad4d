import { getUnlockFailureReason, useUnlockDoor } from '@foyer/api-client/doors';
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

function showUnlockSuccess(door: Door): void {
  markDoorOpen(door.id);
  void notificationAsync(NotificationFeedbackType.Success);
  AccessibilityInfo.announceForAccessibility(`${door.name} is open`);
}

function showUnlockFailure(door: Door, reason: string): void {
  markDoorFailed(door.id, reason);
  void notificationAsync(NotificationFeedbackType.Error);
  AccessibilityInfo.announceForAccessibility(reason);
}

/** Returns the tile's press handler. One tap sends at most one request, which is never retried. */
export function useDoorTap(door: Door): () => Promise<void> {
  const unlockDoor = useUnlockDoor(door);

  return async () => {
    const status = getDoorStatus(door.id);
    if (status === 'unlocking' || status === 'open') return;

    markDoorUnlocking(door.id);
    try {
      await unlockDoor.mutateAsync({ requestId: randomUUID() });
      showUnlockSuccess(door);
    } catch (error) {
      // door:result may have confirmed the pulse although the HTTP response was lost.
      if (getDoorStatus(door.id) === 'unlocking')
        showUnlockFailure(door, getUnlockFailureReason(error));
    }
  };
}
