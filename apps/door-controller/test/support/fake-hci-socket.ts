import { EventEmitter } from 'node:events';
import { createRequire } from 'node:module';
import { vi } from 'vitest';

const COMMAND_PACKET = 0x01;
const ACL_PACKET = 0x02;
const EVENT_PACKET = 0x04;
const DISCONNECT_OPCODE = 0x0406;
const ATT_CHANNEL_ID = 4;
const ACL_START_FLAG = 0x20;
const ADDRESS = [1, 2, 3, 4, 5, 6];

/** Fits every command whose result bleno reads: HCI version 9, an address, 265-byte buffers. */
const COMMAND_RESULT = [9, 1, 255, 0, 0, 0, 0, 0];

/** A Bluetooth adapter in memory, below all of bleno's JavaScript. */
class FakeHciSocket extends EventEmitter {
  /** The handles for which the host has sent a Disconnect command. */
  readonly droppedHandles: number[] = [];
  readonly attResponses: { handle: number; bytes: number[] }[] = [];

  bindRaw() {}
  bindControl() {}
  setFilter() {}
  start() {}
  stop() {}

  isDevUp() {
    return true;
  }

  write(packet: Buffer) {
    if (packet[0] !== COMMAND_PACKET) {
      this.attResponses.push({ handle: packet.readUInt8(1), bytes: [...packet.subarray(9)] });
    } else if (packet.readUInt16LE(1) === DISCONNECT_OPCODE) {
      this.droppedHandles.push(packet.readUInt16LE(4));
    } else {
      const parameters = [1, ...packet.subarray(1, 3), 0, ...COMMAND_RESULT];
      queueMicrotask(() => this.receiveEvent(0x0e, parameters));
    }
  }

  connectPhone(handle: number) {
    this.receiveEvent(0x3e, [1, 0, handle, 0, 1, 1, ...ADDRESS, 0, 0, 0, 0, 0, 0, 0]);
  }

  disconnectPhone(handle: number) {
    this.receiveEvent(0x05, [0, handle, 0, 0x13]);
  }

  receiveAttRequest(handle: number, bytes: number[]) {
    this.receiveAclPacket(handle, [bytes.length, 0, ATT_CHANNEL_ID, 0, ...bytes]);
  }

  receiveAclPacket(handle: number, bytes: number[]) {
    this.emit('data', Buffer.of(ACL_PACKET, handle, ACL_START_FLAG, bytes.length, 0, ...bytes));
  }

  private receiveEvent(code: number, parameters: number[]) {
    this.emit('data', Buffer.of(EVENT_PACKET, code, parameters.length, ...parameters));
  }
}

/** Returns a bleno whose every socket is a FakeHciSocket, and the sockets that it has opened. */
export function createBlenoOnFakeAdapter() {
  const sockets: FakeHciSocket[] = [];
  class RecordedSocket extends FakeHciSocket {
    constructor() {
      super();
      sockets.push(this);
    }
  }

  // bleno's entry point would open this machine's Bluetooth adapter.
  const require = createRequire(import.meta.url);
  const blenoRequire = createRequire(require.resolve('@stoprocent/bleno'));
  const drivers = blenoRequire('@stoprocent/bluetooth-hci-socket');
  vi.spyOn(drivers, 'loadDriver').mockReturnValue(RecordedSocket);
  for (const path of ['./lib/hci-socket/hci', './lib/hci-socket/bindings']) {
    delete require.cache[blenoRequire.resolve(path)];
  }
  return { bleno: blenoRequire('./lib/resolve-bindings')('hci'), sockets };
}
