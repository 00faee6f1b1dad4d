import { type Beacon, encodeAdvertisement, isSameBeacon } from '@foyer/ble-protocol/advertisement';
import type { ExecutorOptions } from '../unlock/command-executor';
import { AttemptExecutor } from './attempt-executor';
import type { BlePeripheral } from './ble-peripheral';
import { BleState } from './ble-state';
import { ExchangeSession } from './exchange-session';

interface BleOptions extends ExecutorOptions {
  controllerId: string;
  doorId: string;
  stateDirectory: string;
}

export interface BleHandle {
  state: BleState;
  executor: AttemptExecutor;
}

/** Advertises once this pairing has a configuration: a saved one, or that of the first sync. */
export async function startBle(peripheral: BlePeripheral, options: BleOptions): Promise<BleHandle> {
  const state = await BleState.open(options.stateDirectory, options.controllerId);
  const executor = new AttemptExecutor({ ...options, state });
  let advertisedBeacon: Beacon | undefined;

  function updateAdvertisement(): void {
    const beacon = state.configuration?.beacon;
    if (!beacon || (advertisedBeacon && isSameBeacon(beacon, advertisedBeacon))) return;
    advertisedBeacon = beacon;
    peripheral.startAdvertising({
      serviceUuid: beacon.beaconUuid,
      advertisement: encodeAdvertisement(beacon),
      createSession: () =>
        new ExchangeSession((proof, challenge) => executor.submitProof(proof, challenge)),
    });
  }

  state.on('change', updateAdvertisement);
  updateAdvertisement();
  return { state, executor };
}
