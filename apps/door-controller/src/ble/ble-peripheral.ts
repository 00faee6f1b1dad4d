import type { ReadableCharacteristic, WritableCharacteristic } from '@foyer/ble-protocol/exchange';

/** The controller's end of one connection. Neither method fails, whatever a client sends. */
export interface GattSession {
  readCharacteristic(name: ReadableCharacteristic): Uint8Array;
  writeCharacteristic(name: WritableCharacteristic, value: Uint8Array): Promise<void>;
}

export interface GattService {
  serviceUuid: string;
  /** The whole advertising packet. */
  advertisement: Uint8Array;
  /** Called once per connection. */
  createSession(): GattSession;
}

export interface BlePeripheral {
  /** Advertises `service` whenever the radio is available. A second call replaces the service. */
  startAdvertising(service: GattService): void;
  /** Stops advertising and drops every connection. */
  close(): void;
}
