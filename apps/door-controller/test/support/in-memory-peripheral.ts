import { decodeUuid } from '@foyer/ble-protocol/bytes';
import type { GattClient } from '@foyer/ble-protocol/exchange';
import type { BlePeripheral, GattService } from '../../src/ble/ble-peripheral';

const MAX_ADVERTISEMENT_BYTE_LENGTH = 31;
/** One read response at the minimum MTU of 23. */
const MAX_READ_BYTE_LENGTH = 22;
const MAX_WRITE_BYTE_LENGTH = 180;

function copyWithinLimit(value: Uint8Array, maxByteLength: number): Uint8Array {
  if (value.byteLength <= maxByteLength) return Uint8Array.from(value);
  throw new RangeError(
    `value.byteLength must be at most ${maxByteLength}, got ${value.byteLength}`,
  );
}

function readAdStructure(advertisement: Uint8Array, adType: number): Uint8Array {
  const [length = 0, type] = advertisement;
  if (length === 0) throw new Error(`advertisement has no structure of adType ${adType}`);
  if (type === adType) return advertisement.slice(2, length + 1);
  return readAdStructure(advertisement.subarray(length + 1), adType);
}

/** A radio link in memory. It refuses every message that would not fit a real one. */
export class InMemoryPeripheral implements BlePeripheral {
  private service: GattService | null = null;

  startAdvertising(service: GattService): void {
    this.service = service;
  }

  close(): void {
    this.service = null;
  }

  /** Parses the advertising packet as a phone's Bluetooth stack would. */
  receiveAdvertisement() {
    if (!this.service) return null;
    const packet = copyWithinLimit(this.service.advertisement, MAX_ADVERTISEMENT_BYTE_LENGTH);
    return {
      serviceUuids: [decodeUuid(readAdStructure(packet, 0x07).reverse())],
      manufacturerData: readAdStructure(packet, 0xff),
    };
  }

  openConnection(): GattClient {
    if (!this.service) throw new Error('The peripheral is not advertising');
    const session = this.service.createSession();
    return {
      readCharacteristic: async (name) =>
        copyWithinLimit(session.readCharacteristic(name), MAX_READ_BYTE_LENGTH),
      writeCharacteristic: async (name, value) =>
        session.writeCharacteristic(name, copyWithinLimit(value, MAX_WRITE_BYTE_LENGTH)),
    };
  }
}
