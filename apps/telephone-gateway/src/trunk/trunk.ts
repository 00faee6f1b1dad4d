import type { EventEmitter } from 'node:events';
import type { TrunkStatus } from '@foyer/contracts/telephone-gateways';
import type { AudioFrame, Codec } from '../audio/g711';

export interface LineEvents {
  /** A person or a voicemail system took the call. No digit or audio is emitted before this. */
  established: [];
  digit: [digit: string];
  audio: [frame: AudioFrame];
  /** Emitted once, whichever side ended the call and whether or not it was established. */
  end: [];
}

/** One outgoing telephone call. */
export interface Line extends EventEmitter<LineEvents> {
  /** Defined from the established event until the end event. */
  readonly codec: Codec | undefined;
  sendAudio(frame: AudioFrame): void;
  /** Cancels the call while it rings, and ends it afterwards. */
  hangUp(): void;
}

export interface CallRequest {
  phoneNumber: string;
  rtpPort: number | undefined;
  /** The number is dialed after this delay, unless the line has been hung up by then. */
  delayMs: number;
}

export interface TrunkEvents {
  statusChange: [];
}

/** The gateway's way into the telephone network. */
export interface Trunk extends EventEmitter<TrunkEvents> {
  readonly status: TrunkStatus;
  /** Throws while the trunk is unreachable. phoneNumber is in E.164 form. */
  placeCall(request: CallRequest): Line;
  close(): Promise<void>;
}
