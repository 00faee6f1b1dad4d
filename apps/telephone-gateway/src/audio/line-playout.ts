import type { Line } from '../trunk/trunk';
import { type AudioFrame, FRAME_BYTE_LENGTH, SAMPLES_PER_MS } from './g711';
import { hasUnlockTone } from './unlock-tone';

/** Lets the last word leave the telephone's jitter buffer before a hang-up. */
const DEFAULT_TRAILING_SILENCE_MS = 200;

function getClockTimestamp(): number {
  return Math.round(performance.now() * SAMPLES_PER_MS);
}

function waitUntilTimestamp(timestamp: number): Promise<void> {
  const delayMs = (timestamp - getClockTimestamp()) / SAMPLES_PER_MS;
  return new Promise((resolve) => setTimeout(resolve, Math.max(delayMs, 0)));
}

/** What the telephone hears: a prompt while one plays, and otherwise the visitor. */
export class LinePlayout {
  private playback: AbortController | undefined;
  /** Maps the kiosk's timestamps to the clock that prompts use. */
  private visitorTimestampOffset: number | undefined;

  constructor(private readonly line: Line) {}

  /**
   * Replaces the current playback. Resolves to false as soon as it is itself replaced or stopped,
   * or the line is not established.
   */
  async playSamples(
    samples: Int16Array,
    trailingSilenceMs = DEFAULT_TRAILING_SILENCE_MS,
  ): Promise<boolean> {
    this.stopPlayback();
    this.playback = new AbortController();
    const { signal } = this.playback;

    const sampleCount = samples.length + trailingSilenceMs * SAMPLES_PER_MS;
    const startTimestamp = getClockTimestamp();
    for (let offset = 0; offset < sampleCount; offset += FRAME_BYTE_LENGTH) {
      const timestamp = startTimestamp + offset;
      await waitUntilTimestamp(timestamp);
      if (signal.aborted || !this.line.codec) return false;

      const frameSamples = new Int16Array(FRAME_BYTE_LENGTH);
      frameSamples.set(samples.subarray(offset, offset + FRAME_BYTE_LENGTH));
      this.line.sendAudio({
        payload: Buffer.from(this.line.codec.encode(frameSamples)),
        timestamp,
      });
    }
    this.playback = undefined;
    return true;
  }

  stopPlayback(): void {
    this.playback?.abort();
    this.playback = undefined;
  }

  forwardVisitorAudio({ payload, timestamp }: AudioFrame): void {
    if (this.playback || !this.line.codec) return;
    // The telephone's echo of this tone could come back from the carrier as a pressed key.
    if (hasUnlockTone(this.line.codec.decode(payload))) return;
    this.visitorTimestampOffset ??= getClockTimestamp() - timestamp;
    this.line.sendAudio({ payload, timestamp: timestamp + this.visitorTimestampOffset });
  }
}
