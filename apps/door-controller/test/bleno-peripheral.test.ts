import { EventEmitter } from 'node:events';
import { CHARACTERISTIC_UUIDS } from '@foyer/ble-protocol/exchange';
// The package's entry point would open this machine's Bluetooth adapter.
import Bleno from '@stoprocent/bleno/lib/bleno';
import { pino } from 'pino';
import { expect, it, onTestFinished, vi } from 'vitest';
import { BlenoPeripheral } from '../src/ble/bleno-peripheral';

const CONNECTION_HANDLE = 64;

/** Replaces only bleno's lowest layer, which talks to the adapter. */
class FakeBindings extends EventEmitter {
  init = vi.fn();
  stop = vi.fn();
  disconnect = vi.fn();
  setServices = vi.fn(() => this.emit('servicesSet'));
  startAdvertisingWithEIRData = vi.fn(() => this.emit('advertisingStart'));
}

function startPeripheral() {
  const bindings = new FakeBindings();
  const peripheral = new BlenoPeripheral(new Bleno(bindings), pino({ enabled: false }));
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
  bindings.emit('stateChange', 'poweredOn');
  bindings.emit('accept', 'aa:bb:cc:dd:ee:ff', CONNECTION_HANDLE);

  const [[{ characteristics }]] = bindings.setServices.mock.lastCall;
  const getCharacteristic = (name) =>
    characteristics.find(({ uuid }) => uuid === CHARACTERISTIC_UUIDS[name].replaceAll('-', ''));
  return { bindings, session, getCharacteristic };
}

it('advertises once the adapter has powered on', async () => {
  const { bindings } = startPeripheral();

  await expect
    .poll(() => bindings.startAdvertisingWithEIRData.mock.lastCall?.[0])
    .toEqual(Buffer.of(2, 1, 6));
});

it('answers a read from the connection’s session', () => {
  const sendResponse = vi.fn();

  startPeripheral()
    .getCharacteristic('nonce')
    .emit('readRequest', CONNECTION_HANDLE, 0, sendResponse);

  expect(sendResponse.mock.calls).toEqual([[0, Buffer.of(7)]]);
});

it('responds to a write after the session has handled it', async () => {
  const { session, getCharacteristic } = startPeripheral();

  const resultCode = await new Promise((resolve) =>
    getCharacteristic('proof').emit(
      'writeRequest',
      CONNECTION_HANDLE,
      Buffer.of(9),
      0,
      false,
      resolve,
    ),
  );

  expect(resultCode).toBe(0);
  expect(session.writeCharacteristic.mock.calls).toEqual([['proof', Buffer.of(9)]]);
});

it('drops a connection after 20 seconds', () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const { bindings } = startPeripheral();

  vi.advanceTimersByTime(20_000);

  expect(bindings.disconnect.mock.calls).toEqual([[CONNECTION_HANDLE]]);
});
