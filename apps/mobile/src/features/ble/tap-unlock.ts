import { type Beacon, isSameBeacon } from '@foyer/ble-protocol/advertisement';
import type { Door } from '@foyer/contracts/doors';
import type { Adapters } from '../../adapters/adapters';
import type { BeaconReading, BeaconScanner } from './beacon-scanner';
import { findBleBlocker } from './ble-requirements';
import { getBleRuntime } from './ble-runtime';
import type { BleOutcome } from './failure-reasons';
import { presentCredential } from './unlock-exchange';

const SCAN_TIMEOUT_MS = 3000;

/** Resolves with null if the beacon is not heard within SCAN_TIMEOUT_MS. */
function findDeviceId(scanner: BeaconScanner, beacon: Beacon): Promise<string | null> {
  const deadlineMs = Date.now() + SCAN_TIMEOUT_MS;
  return new Promise((resolve) => {
    function finishScan(deviceId: string | null): void {
      clearTimeout(timer);
      scanner.removeListener(handleReading);
      // A suspended app can hear the door long after the tap, before its timer has fired.
      resolve(Date.now() < deadlineMs ? deviceId : null);
    }

    function handleReading(reading: BeaconReading): void {
      if (isSameBeacon(reading.beacon, beacon)) finishScan(reading.deviceId);
    }

    const timer = setTimeout(() => finishScan(null), SCAN_TIMEOUT_MS);
    scanner.requestLowLatency();
    scanner.addListener(handleReading, [beacon.beaconUuid]);
  });
}

/** Opens `door` without the API, whether or not auto-unlock is on. */
export async function unlockOverBle(adapters: Adapters, door: Door): Promise<BleOutcome> {
  const { bleCentral } = adapters;
  const runtime = getBleRuntime(adapters);
  if (!runtime) return 'no_credential';
  const { credentialCache, scanner } = runtime;

  // Checked first, so that no permission is requested for a door that cannot open anyway.
  await credentialCache.loadCredentials();
  const credential = credentialCache.getUnlockCredential(door.id);
  if (typeof credential === 'string') return credential;

  const blocker = await findBleBlocker(bleCentral, { purpose: 'tap', shouldPrompt: true });
  if (blocker) return blocker;

  const deviceId = await findDeviceId(scanner, door);
  if (deviceId === null) return 'out_of_range';
  return presentCredential(
    credentialCache,
    { doorId: door.id, communityId: door.communityId },
    () => bleCentral.connectDevice(deviceId, door.beaconUuid),
  );
}
