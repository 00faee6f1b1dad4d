import type { AdvertisementFields } from '@foyer/ble-protocol/advertisement';
import type { GattClient } from '@foyer/ble-protocol/exchange';

export const ANDROID_12_API_LEVEL = 31;

/** Only iOS reports "unauthorized". */
export type BluetoothState = 'on' | 'off' | 'unauthorized' | 'unsupported';

/** "nearbyDevices" exists on Android 12 and later. */
export type BlePermission = 'nearbyDevices' | 'location';

/** Android's low-power scan listens about a tenth of the time. iOS has no modes. */
export type BleScanMode = 'lowPower' | 'lowLatency';

export interface ScanResult extends AdvertisementFields {
  /** Valid for connecting. It does not identify a door. */
  deviceId: string;
  rssi: number;
}

export interface ScanListener {
  onResult: (result: ScanResult) => void;
  /** The scan has ended. */
  onError: (error: unknown) => void;
}

export interface BleConnection extends GattClient {
  readRssi: () => Promise<number>;
  /** Does nothing if the connection has already ended. */
  disconnect: () => void;
}

export interface BleCentral {
  /** On iOS, the first call shows the Bluetooth permission prompt and waits for its answer. */
  getState: () => Promise<BluetoothState>;
  /** Returns a function that removes `listener`. */
  addStateListener: (listener: () => void) => () => void;
  hasPermission: (permission: BlePermission) => Promise<boolean>;
  requestPermission: (permission: BlePermission) => Promise<boolean>;
  isLocationEnabled: () => Promise<boolean>;
  startScan: (serviceUuids: string[], listener: ScanListener, mode: BleScanMode) => Promise<void>;
  stopScan: () => Promise<void>;
  connectDevice: (deviceId: string, serviceUuid: string) => Promise<BleConnection>;
}
