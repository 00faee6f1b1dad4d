import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pino } from 'pino';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { BlenoPeripheral, hasBluetoothAdapter } from '../src/ble/bleno-peripheral';
import { createBlenoOnFakeAdapter } from './support/fake-hci-socket';
import { createStateDirectory } from './support/state-directory';

// ATT packets. The attribute handles follow from the order of the characteristics.
const READ_NONCE_REQUEST = [0x0a, 14, 0];
const READ_NONCE_RESPONSE = [0x0b, 7];
const WRITE_PROOF_REQUEST = [0x12, 16, 0, 9];
const WRITE_RESPONSE = [0x13];

async function startPeripheral() {
  const { bleno, sockets } = createBlenoOnFakeAdapter();
  const peripheral = new BlenoPeripheral(bleno, pino({ enabled: false }));
  onTestFinished(() => peripheral.close());
  const session = {
    readCharacteristic: () => Uint8Array.of(7),
    writeCharacteristic: vi.fn(async () => {}),
  };
  peripheral.startAdvertising({
    serviceUuid: '7c1f0e52-6b3a-4d58-9a47-f0e4d00a5b11',
    advertisement: Uint8Array.of(2, 1, 6),
    createSession: () => session,
  });
  const advertisingError = await new Promise((resolve) => bleno.once('advertisingStart', resolve));
  return { adapter: sockets[0], sockets, session, advertisingError };
}

describe('BlenoPeripheral', () => {
  it('advertises once the adapter has powered on', async () => {
    expect((await startPeripheral()).advertisingError).toBeNull();
  });

  it.each([0, 6, 64])('answers a read on connection handle %i', async (handle) => {
    const { adapter } = await startPeripheral();
    adapter.connectPhone(handle);

    adapter.receiveAttRequest(handle, READ_NONCE_REQUEST);

    expect(adapter.attResponses).toEqual([{ handle, bytes: READ_NONCE_RESPONSE }]);
  });

  it('responds to a write after the session has handled it', async () => {
    const { adapter, session } = await startPeripheral();
    adapter.connectPhone(64);

    adapter.receiveAttRequest(64, WRITE_PROOF_REQUEST);

    await expect.poll(() => adapter.attResponses).toEqual([{ handle: 64, bytes: WRITE_RESPONSE }]);
    expect(session.writeCharacteristic.mock.calls).toEqual([['proof', Buffer.of(9)]]);
  });

  it('opens no native socket for a connection', async () => {
    const { adapter, sockets } = await startPeripheral();

    adapter.connectPhone(64);
    adapter.disconnectPhone(64);

    expect(sockets).toHaveLength(1);
  });

  it.each([0, 64])('drops only connection handle %i after its 20 seconds', async (handle) => {
    const { adapter } = await startPeripheral();
    vi.useFakeTimers();
    onTestFinished(() => vi.useRealTimers());
    adapter.connectPhone(handle);
    vi.advanceTimersByTime(10_000);
    adapter.connectPhone(65);

    vi.advanceTimersByTime(10_000);

    expect(adapter.droppedHandles).toEqual([handle]);
  });

  it.each([
    ['a truncated read request', [1, 0, 4, 0, 0x0a]],
    ['a truncated write request', [2, 0, 4, 0, 0x12, 16]],
    ['a truncated L2CAP header', [1]],
  ])('drops only the sender of %s', async (_description, bytes) => {
    const { adapter } = await startPeripheral();
    adapter.connectPhone(0);
    adapter.connectPhone(1);

    adapter.receiveAclPacket(0, bytes);
    adapter.receiveAttRequest(1, READ_NONCE_REQUEST);

    expect(adapter.droppedHandles).toEqual([0]);
    expect(adapter.attResponses).toEqual([{ handle: 1, bytes: READ_NONCE_RESPONSE }]);
  });
});

describe('hasBluetoothAdapter', () => {
  it('is true when the kernel lists an adapter', async () => {
    const adaptersDirectory = await createStateDirectory();
    await mkdir(join(adaptersDirectory, 'hci0'));

    expect(hasBluetoothAdapter(adaptersDirectory)).toBe(true);
  });

  it.each(['.', 'missing'])('is false for the directory "%s" without adapters', async (name) => {
    expect(hasBluetoothAdapter(join(await createStateDirectory(), name))).toBe(false);
  });
});
