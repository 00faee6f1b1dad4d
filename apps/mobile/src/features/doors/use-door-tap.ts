import { hasErrorCode } from '@foyer/api-client/api-error';
import { getUnlockFailureReason, useUnlockDoor } from '@foyer/api-client/doors';
import type { Door } from '@foyer/contracts/doors';
import { randomUUID } from 'expo-crypto';
import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useIsOffline } from '../../api/connectivity';
import { getBleRuntime } from '../ble/ble-runtime';
import { BLE_FAILURE_REASONS } from '../ble/failure-reasons';
import { unlockOverBle } from '../ble/tap-unlock';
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

/** Returns the tile's press handler. One tap reaches the door at most once, and is never retried. */
export function useDoorTap(door: Door): () => Promise<void> {
  const adapters = useAdapters();
  const isOffline = useIsOffline();
  const unlockDoor = useUnlockDoor(door);

  /** Resolves with null once the door has opened, and otherwise with the reason to show. */
  async function attemptUnlock(): Promise<string | null> {
    if (isOffline) {
      const outcome = await unlockOverBle(adapters, door);
      return outcome === 'pulsed' ? null : BLE_FAILURE_REASONS[outcome];
    }
    try {
      await unlockDoor.mutateAsync({ requestId: randomUUID() });
      return null;
    } catch (error) {
      // The building's network is down and the API sent no command, so BLE cannot repeat one.
      const isControllerOffline = door.controller !== null && hasErrorCode(error, 'door_offline');
      if (isControllerOffline && (await unlockOverBle(adapters, door)) === 'pulsed') return null;
      return getUnlockFailureReason(error);
    }
  }

  return async () => {
    const status = getDoorStatus(door.id);
    if (status === 'unlocking' || status === 'open') return;

    markDoorUnlocking(door.id);
    getBleRuntime(adapters)?.autoUnlock.startCooldown(door.id);
    const failureReason = await attemptUnlock().catch((error: unknown) => {
      adapters.crashReporter.reportError(error);
      return getUnlockFailureReason(error);
    });
    if (failureReason === null) showUnlockSuccess(door);
    // door:result may have confirmed the pulse although the response was lost.
    else if (getDoorStatus(door.id) === 'unlocking') showUnlockFailure(door, failureReason);
  };
}
