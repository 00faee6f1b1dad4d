import { decodeBase64, encodeBase64 } from '@foyer/ble-protocol/bytes';
import { CHARACTERISTIC_UUIDS } from '@foyer/ble-protocol/exchange';
import * as Location from 'expo-location';
import { PermissionsAndroid } from 'react-native';
import { BleManager, type Device, ScanMode, State } from 'react-native-ble-plx';
import type {
  BleCentral,
  BleConnection,
  BleScanMode,
  BluetoothState,
  ScanListener,
} from './ble-central';

const CONNECT_TIMEOUT_MS = 5000;
/** Carries the longest message in one packet. With a smaller MTU, the system splits the write. */
const REQUESTED_MTU = 185;

const NEARBY_DEVICES_PERMISSIONS = [
  'android.permission.BLUETOOTH_SCAN',
  'android.permission.BLUETOOTH_CONNECT',
] as const;

/** Unknown and Resetting are transient, so they have no entry. */
const BLUETOOTH_STATES: Partial<Record<State, BluetoothState>> = {
  [State.PoweredOn]: 'on',
  [State.PoweredOff]: 'off',
  [State.Unauthorized]: 'unauthorized',
  [State.Unsupported]: 'unsupported',
};

let manager: BleManager | undefined;

/** Creating the manager shows the iOS permission prompt, so it waits until BLE is needed. */
function getManager(): BleManager {
  manager ??= new BleManager({
    restoreStateIdentifier: 'foyer.bleCentral',
    // An exchange that was interrupted by the app's termination is never resumed.
    restoreStateFunction: (restoredState) => {
      for (const device of restoredState?.connectedPeripherals ?? []) disconnectDevice(device);
    },
  });
  return manager;
}

function disconnectDevice(device: Device): void {
  // It rejects when the device has already disconnected.
  device.cancelConnection().catch(() => {});
}

function getState(): Promise<BluetoothState> {
  return new Promise((resolve) => {
    const subscription = getManager().onStateChange((nativeState) => {
      const state = BLUETOOTH_STATES[nativeState];
      if (!state) return;
      subscription.remove();
      resolve(state);
    }, true);
  });
}

function startScan(
  serviceUuids: string[],
  { onResult, onError }: ScanListener,
  mode: BleScanMode,
): Promise<void> {
  const scanMode = mode === 'lowPower' ? ScanMode.LowPower : ScanMode.LowLatency;
  const options = { allowDuplicates: true, scanMode };
  return getManager().startDeviceScan(serviceUuids, options, (error, device) => {
    if (error) onError(error);
    if (!device?.manufacturerData || device.rssi === null) return;
    onResult({
      deviceId: device.id,
      rssi: device.rssi,
      serviceUuids: device.serviceUUIDs ?? [],
      manufacturerData: decodeBase64(device.manufacturerData),
    });
  });
}

async function connectDevice(deviceId: string, serviceUuid: string): Promise<BleConnection> {
  const device = await getManager().connectToDevice(deviceId, {
    timeout: CONNECT_TIMEOUT_MS,
    requestMTU: REQUESTED_MTU,
  });
  try {
    await device.discoverAllServicesAndCharacteristics();
  } catch (error) {
    disconnectDevice(device);
    throw error;
  }
  return {
    readCharacteristic: async (name) => {
      const uuid = CHARACTERISTIC_UUIDS[name];
      const { value } = await device.readCharacteristicForService(serviceUuid, uuid);
      return decodeBase64(value ?? '');
    },
    writeCharacteristic: async (name, bytes) => {
      const uuid = CHARACTERISTIC_UUIDS[name];
      await device.writeCharacteristicWithResponseForService(
        serviceUuid,
        uuid,
        encodeBase64(bytes),
      );
    },
    readRssi: async () => (await device.readRSSI()).rssi ?? 0,
    disconnect: () => disconnectDevice(device),
  };
}

export const nativeBleCentral: BleCentral = {
  getState,
  addStateListener: (listener) => {
    const subscription = getManager().onStateChange(listener);
    return () => subscription.remove();
  },
  hasPermission: async (permission) => {
    if (permission === 'location') return (await Location.getForegroundPermissionsAsync()).granted;
    const checks = NEARBY_DEVICES_PERMISSIONS.map((name) => PermissionsAndroid.check(name));
    return (await Promise.all(checks)).every(Boolean);
  },
  requestPermission: async (permission) => {
    if (permission === 'location') {
      return (await Location.requestForegroundPermissionsAsync()).granted;
    }
    const results = await PermissionsAndroid.requestMultiple([...NEARBY_DEVICES_PERMISSIONS]);
    return NEARBY_DEVICES_PERMISSIONS.every((name) => results[name] === 'granted');
  },
  isLocationEnabled: () => Location.hasServicesEnabledAsync(),
  startScan,
  stopScan: () => getManager().stopDeviceScan(),
  connectDevice,
};
