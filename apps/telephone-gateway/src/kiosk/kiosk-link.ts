import type { AudioFrame, Codec } from '../audio/g711';
import type { MediaConfig } from '../config';

export interface KioskLinkOptions {
  media: MediaConfig;
  portRange: [number, number] | undefined;
  codec: Codec;
  onAudio: (frame: AudioFrame) => void;
}

/** An audio-only WebRTC connection to a kiosk. */
export interface KioskLink {
  readonly isConnected: boolean;
  /** Resolves to SDP that holds every candidate of the gateway. */
  createOffer(): Promise<string>;
  acceptAnswer(sdp: string): Promise<void>;
  /** Drops the frame while the link is not connected. */
  sendAudio(frame: AudioFrame): void;
  close(): Promise<void>;
}
