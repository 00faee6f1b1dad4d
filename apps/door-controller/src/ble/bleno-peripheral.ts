import { existsSync, readdirSync } from 'node:fs';
import {
  CHARACTERISTIC_UUIDS,
  type ReadableCharacteristic,
  type WritableCharacteristic,
} from '@foyer/ble-protocol/exchange';
import type { Bleno, Characteristic, ConnectionHandle } from '@stoprocent/bleno';
import type { Logger } from 'pino';
import type { BlePeripheral, GattService, GattSession } from './ble-peripheral';
import { containPacketErrors, disablePairing, dropConnection } from './bleno-workarounds';

const ADAPTERS_DIRECTORY = '/sys/class/bluetooth';

/** A radio has few connection slots, so no client may keep one. */
const MAX_CONNECTION_DURATION_MS = 20_000;

interface Connection {
  session: GattSession;
  timer: NodeJS.Timeout;
}

export class BlenoPeripheral implements BlePeripheral {
  private readonly connections = new Map<ConnectionHandle, Connection>();
  private service: GattService | null = null;

  constructor(
    private readonly bleno: Bleno,
    private readonly logger: Logger,
  ) {
    disablePairing(bleno);
    containPacketErrors(bleno, logger);
    bleno.on('accept', (_address, handle) => this.addConnection(handle));
    bleno.on('disconnect', (_address, handle) => this.removeConnection(handle));
    // bleno initializes the adapter when this listener is added.
    bleno.on('stateChange', (state) => {
      logger.info({ state }, 'Bluetooth adapter state changed');
      void this.publishService();
    });
  }

  startAdvertising(service: GattService): void {
    this.service = service;
    void this.publishService();
  }

  close(): void {
    this.service = null;
    for (const handle of this.connections.keys()) this.removeConnection(handle);
    this.bleno.stop();
  }

  private async publishService(): Promise<void> {
    const { bleno, service } = this;
    if (!service || bleno.state !== 'poweredOn') return;
    const characteristics = [
      this.createWritableCharacteristic('credential'),
      this.createReadableCharacteristic('nonce'),
      this.createWritableCharacteristic('proof'),
      this.createReadableCharacteristic('result'),
    ];
    try {
      await bleno.setServicesAsync([
        new bleno.PrimaryService({ uuid: service.serviceUuid, characteristics }),
      ]);
      await bleno.startAdvertisingWithEIRDataAsync(Buffer.from(service.advertisement));
      this.logger.info('Bluetooth advertising started');
    } catch (error) {
      this.logger.error({ err: error }, 'Bluetooth advertising failed');
    }
  }

  private addConnection(handle: ConnectionHandle): void {
    if (!this.service) return;
    this.removeConnection(handle);
    const timer = setTimeout(() => dropConnection(this.bleno, handle), MAX_CONNECTION_DURATION_MS);
    this.connections.set(handle, { session: this.service.createSession(), timer });
  }

  private removeConnection(handle: ConnectionHandle): void {
    clearTimeout(this.connections.get(handle)?.timer);
    this.connections.delete(handle);
  }

  private createReadableCharacteristic(name: ReadableCharacteristic): Characteristic {
    const { Characteristic } = this.bleno;
    return new Characteristic({
      uuid: CHARACTERISTIC_UUIDS[name],
      properties: ['read'],
      onReadRequest: (handle, offset, sendResponse) => {
        const connection = this.connections.get(handle);
        if (!connection) return sendResponse(Characteristic.RESULT_UNLIKELY_ERROR);
        // Both readable values fit one response at the minimum MTU.
        if (offset !== 0) return sendResponse(Characteristic.RESULT_ATTR_NOT_LONG);
        const value = connection.session.readCharacteristic(name);
        sendResponse(Characteristic.RESULT_SUCCESS, Buffer.from(value));
      },
    });
  }

  private createWritableCharacteristic(name: WritableCharacteristic): Characteristic {
    const { Characteristic } = this.bleno;
    return new Characteristic({
      uuid: CHARACTERISTIC_UUIDS[name],
      properties: ['write'],
      // bleno reassembles a long write before it calls this handler.
      onWriteRequest: async (handle, value, offset, _withoutResponse, sendResponse) => {
        const connection = this.connections.get(handle);
        if (!connection) return sendResponse(Characteristic.RESULT_UNLIKELY_ERROR);
        if (offset !== 0) return sendResponse(Characteristic.RESULT_INVALID_OFFSET);
        await connection.session.writeCharacteristic(name, value);
        // The client may have disconnected meanwhile, and another may have been given its handle.
        if (this.connections.get(handle) === connection)
          sendResponse(Characteristic.RESULT_SUCCESS);
      },
    });
  }
}

export function hasBluetoothAdapter(adaptersDirectory: string = ADAPTERS_DIRECTORY): boolean {
  return existsSync(adaptersDirectory) && readdirSync(adaptersDirectory).length > 0;
}

/** Resolves with undefined if the adapter cannot be opened, so that network unlocks still work. */
export async function openBlenoPeripheral(logger: Logger): Promise<BlePeripheral | undefined> {
  try {
    // Importing bleno opens the adapter.
    const { default: bleno } = await import('@stoprocent/bleno');
    return new BlenoPeripheral(bleno, logger);
  } catch (error) {
    logger.error({ err: error }, 'Bluetooth adapter unavailable; continuing without BLE');
    return undefined;
  }
}
