import { ApiError } from '@foyer/api-client/api-error';
import { useApiClient } from '@foyer/api-client/context';
import { useUnlockDoor } from '@foyer/api-client/doors';
import type { MemberUnlock } from '@foyer/api-client/member-unlock';
import { isNotPulsedError } from '@foyer/api-client/unlock';
import type { Door } from '@foyer/contracts/doors';
import { getOpenDurationMs } from '@foyer/contracts/unlock-timing';
import { useAdapters } from '../../adapters/adapters';
import { useIsOffline } from '../../api/connectivity';
import { getBleRuntime } from '../ble/ble-runtime';
import { BLE_FAILURE_REASONS } from '../ble/failure-reasons';
import { unlockOverBle } from '../ble/tap-unlock';
import { recordDoorTap } from '../shortcuts/door-usage-store';
import { type Opening, runDoorUnlock } from './run-door-unlock';

/** The longest delay that a dead network adds to a BLE unlock. */
const HTTP_PROBE_TIMEOUT_MS = 1000;

/** Returns the tile's press handler. One tap pulses the relay at most once. */
export function useDoorTap(door: Door): () => Promise<void> {
  const adapters = useAdapters();
  const api = useApiClient();
  const isOffline = useIsOffline();
  const unlockDoor = useUnlockDoor(door);
  const bleOpening: Opening = { openDurationMs: getOpenDurationMs(door) };

  function probeHttp(): Promise<boolean> {
    return api.GET('/api/v1/time', { timeoutMs: HTTP_PROBE_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );
  }

  async function unlockOffline(request: MemberUnlock): Promise<Opening> {
    // Some networks block only WebSockets. Unlike a lost unlock request, a lost probe opens nothing.
    if (await probeHttp()) return unlockOnline(request);
    const outcome = await unlockOverBle(adapters, door);
    if (outcome === 'pulsed') return bleOpening;
    throw new ApiError({ code: outcome, reason: BLE_FAILURE_REASONS[outcome] });
  }

  async function unlockOnline(request: MemberUnlock): Promise<Opening> {
    try {
      return await unlockDoor.mutateAsync(request);
    } catch (error) {
      // BLE is tried only when the relay certainly did not pulse, so it cannot repeat a pulse.
      const canUseBle = door.controller !== null && isNotPulsedError(error);
      if (canUseBle && (await unlockOverBle(adapters, door)) === 'pulsed') return bleOpening;
      throw error;
    }
  }

  return () => {
    recordDoorTap(door.id);
    getBleRuntime(adapters)?.autoUnlock.startCooldown(door.id);
    return runDoorUnlock(door, isOffline ? unlockOffline : unlockOnline);
  };
}
