import { ApiError, hasErrorCode } from '@foyer/api-client/api-error';
import { useUnlockDoor } from '@foyer/api-client/doors';
import type { IdempotentRequest } from '@foyer/contracts/common';
import type { Door } from '@foyer/contracts/doors';
import { useAdapters } from '../../adapters/adapters';
import { useIsOffline } from '../../api/connectivity';
import { getBleRuntime } from '../ble/ble-runtime';
import { BLE_FAILURE_REASONS } from '../ble/failure-reasons';
import { unlockOverBle } from '../ble/tap-unlock';
import { runDoorUnlock } from './run-door-unlock';

/** Returns the tile's press handler. One tap reaches the door at most once, and is never retried. */
export function useDoorTap(door: Door): () => Promise<void> {
  const adapters = useAdapters();
  const isOffline = useIsOffline();
  const unlockDoor = useUnlockDoor(door);

  async function unlockOffline(): Promise<void> {
    const outcome = await unlockOverBle(adapters, door);
    if (outcome === 'pulsed') return;
    throw new ApiError({ code: outcome, reason: BLE_FAILURE_REASONS[outcome] });
  }

  async function unlockOnline(request: IdempotentRequest): Promise<void> {
    try {
      await unlockDoor.mutateAsync(request);
    } catch (error) {
      // The building's network is down and the API sent no command, so BLE cannot repeat one.
      const isControllerOffline = door.controller !== null && hasErrorCode(error, 'door_offline');
      if (!isControllerOffline || (await unlockOverBle(adapters, door)) !== 'pulsed') throw error;
    }
  }

  return () => {
    getBleRuntime(adapters)?.autoUnlock.startCooldown(door.id);
    return runDoorUnlock(door, isOffline ? unlockOffline : unlockOnline);
  };
}
