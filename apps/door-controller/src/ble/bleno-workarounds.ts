import type { Bleno, ConnectionHandle } from '@stoprocent/bleno';
import type { Logger } from 'pino';

const ACL_PACKET_TYPE = 0x02;
const ACL_HEADER_BYTE_LENGTH = 5;
const CONNECTION_HANDLE_MASK = 0x0fff;

declare module '@stoprocent/bleno' {
  /** Private fields of the Linux bindings. package.json pins the version that has them. */
  interface Bleno {
    _bindings: {
      _hci: {
        BluetoothHciSocket: unknown;
        disconnect(handle: ConnectionHandle): void;
        onSocketData(packet: Buffer): void;
      };
      _connections: Map<ConnectionHandle, { aclStream: { _smp: { onAclStreamEnd(): void } } }>;
    };
  }
}

class InertManagementSocket {
  on(): void {}
  bindControl(): void {}
  start(): void {}
  stop(): void {}
}

/** bleno.disconnect() treats the valid handle 0 as a request to drop every connection. */
export function dropConnection(bleno: Bleno, handle: ConnectionHandle): void {
  bleno._bindings._hci.disconnect(handle);
}

/** Foyer never pairs, and bleno's pairing support has two defects. */
export function disablePairing(bleno: Bleno): void {
  // It opens a native socket per connection. Closing one blocks the event loop for up to 1 s, and
  // its destructor closes the descriptor again, which by then can belong to another file.
  bleno._bindings._hci.BluetoothHciSocket = InertManagementSocket;
  // Its packet listener takes the handle for the channel id, and throws on every packet of handle 6.
  bleno.on('accept', (_address, handle) => {
    bleno._bindings._connections.get(handle)?.aclStream._smp.onAclStreamEnd();
  });
}

/**
 * bleno checks no packet's length, so a truncated one would end the process with a RangeError. Call
 * this before bleno initializes the adapter, which binds onSocketData.
 */
export function containPacketErrors(bleno: Bleno, logger: Logger): void {
  const hci = bleno._bindings._hci;
  const handlePacket = hci.onSocketData.bind(hci);
  hci.onSocketData = (packet): void => {
    try {
      handlePacket(packet);
    } catch (error) {
      logger.warn({ err: error }, 'Malformed Bluetooth packet dropped');
      if (packet[0] === ACL_PACKET_TYPE && packet.byteLength >= ACL_HEADER_BYTE_LENGTH) {
        dropConnection(bleno, packet.readUInt16LE(1) & CONNECTION_HANDLE_MASK);
      }
    }
  };
}
