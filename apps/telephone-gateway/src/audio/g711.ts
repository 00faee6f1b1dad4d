import alawmulaw from 'alawmulaw';

export const SAMPLE_RATE_HZ = 8000;
export const FRAME_DURATION_MS = 20;
export const SAMPLES_PER_MS = SAMPLE_RATE_HZ / 1000;
/** G.711 has one byte per sample. */
export const FRAME_BYTE_LENGTH = FRAME_DURATION_MS * SAMPLES_PER_MS;

export interface Codec {
  name: string;
  payloadType: number;
  encode(samples: Int16Array): Uint8Array;
  decode(payload: Uint8Array): Int16Array;
}

export const PCMU: Codec = { name: 'PCMU', payloadType: 0, ...alawmulaw.mulaw };
export const PCMA: Codec = { name: 'PCMA', payloadType: 8, ...alawmulaw.alaw };

/** One RTP packet's audio. Both legs of a call use one codec, so nothing is transcoded. */
export interface AudioFrame {
  payload: Buffer;
  /** In samples, on the sender's clock. */
  timestamp: number;
}
