import type { CallReply } from './call-replies';
import type { CallSignal, KioskSignal } from './call-signals';
import type { KioskMediaStatus } from './kiosks';
import type { Acknowledge } from './sockets';
import type { CallState, IncomingCall, KioskCall, RingConfirmation } from './visits';

export const KIOSK_NAMESPACE = '/kiosks';

/** For the bearer of a call token, who gets that call's events as a signed-in device does. */
export const CALL_NAMESPACE = '/calls';

export interface ServerToUserCallEvents {
  'call:ring': (call: IncomingCall) => void;
  /** The entry photo was stored after the ring. */
  'call:photo': (photo: { visitId: string; photoUrl: string }) => void;
  'call:answered': (answer: { visitId: string; isAnsweringDevice: boolean }) => void;
  /** The call is over for this user. After their own decline it may still ring for others. */
  'call:ended': (end: { visitId: string; callState: CallState }) => void;
  'call:signal': (message: CallSignal) => void;
}

export interface UserToServerCallEvents {
  /** This device alerts its user to the call, so no link or telephone call is needed. */
  'call:ringing': (confirmation: RingConfirmation, acknowledge?: Acknowledge) => void;
  'call:signal': (message: CallSignal, acknowledge?: Acknowledge) => void;
}

export interface ServerToKioskEvents {
  'call:update': (call: KioskCall) => void;
  /** The kiosk exchanges audio only with a peer for which isAnsweringPeer is true. */
  'call:signal': (message: KioskSignal & { isAnsweringPeer: boolean }) => void;
  /** These devices have lost the right to the call's video. */
  'call:peers-removed': (removal: { visitId: string; peerIds: string[] }) => void;
  'call:door-opened': (opening: { visitId: string; openDurationMs: number }) => void;
  /** A participant pressed Open door, and the relay is not known to have pulsed. */
  'call:door-failed': (failure: { visitId: string }) => void;
  'call:reply': (message: { visitId: string; reply: CallReply }) => void;
}

export interface KioskToServerEvents {
  'kiosk:heartbeat': (acknowledge?: Acknowledge) => void;
  'kiosk:media': (status: KioskMediaStatus, acknowledge?: Acknowledge) => void;
  'call:signal': (message: KioskSignal, acknowledge?: Acknowledge) => void;
}
