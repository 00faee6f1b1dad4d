import type { CallSignal, KioskSignal } from './call-signals';
import type { Acknowledge } from './sockets';
import type { CallState, IncomingCall, KioskCall } from './visits';

export const KIOSK_NAMESPACE = '/kiosks';

export interface ServerToUserCallEvents {
  'call:ring': (call: IncomingCall) => void;
  'call:answered': (answer: { visitId: string; isAnsweringDevice: boolean }) => void;
  /** The call is over for this user. After their own decline it may still ring for others. */
  'call:ended': (end: { visitId: string; callState: CallState }) => void;
  'call:signal': (message: CallSignal) => void;
}

export interface UserToServerCallEvents {
  'call:signal': (message: CallSignal, acknowledge?: Acknowledge) => void;
}

export interface ServerToKioskEvents {
  'call:update': (call: KioskCall) => void;
  /** The kiosk exchanges audio only with a peer for which isAnsweringPeer is true. */
  'call:signal': (message: KioskSignal & { isAnsweringPeer: boolean }) => void;
  /** These devices have lost the right to the call's video. */
  'call:peers-removed': (removal: { visitId: string; peerIds: string[] }) => void;
  'call:door-opened': (opening: { visitId: string }) => void;
}

export interface KioskToServerEvents {
  'kiosk:heartbeat': (acknowledge?: Acknowledge) => void;
  'call:signal': (message: KioskSignal, acknowledge?: Acknowledge) => void;
}
