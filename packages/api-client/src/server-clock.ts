/** Bounds the drift of the device's clock, at about 30 ms. */
const MAX_SAMPLE_AGE_MS = 10 * 60_000;
const MAX_CLOCK_DISAGREEMENT_MS = 500;

interface ClockSample {
  /** Server time minus performance.now(). */
  offsetMs: number;
  monotonicMs: number;
  wallClockMs: number;
}

/** The API's clock, as seen in its responses. It can be behind by a response's transit time. */
export class ServerClock {
  private sample: ClockSample | undefined;

  /** Call it when a response arrives. `sentAtMs` is performance.now() when its request was sent. */
  addSample(serverTime: string, sentAtMs: number): void {
    const monotonicMs = performance.now();
    const minOffsetMs = Date.parse(serverTime) - monotonicMs;
    const maxOffsetMs = Date.parse(serverTime) - sentAtMs;
    // A slow response says little, so an earlier estimate stays unless this one rules it out.
    const knownOffsetMs = this.findOffsetMs() ?? minOffsetMs;
    const offsetMs =
      knownOffsetMs > maxOffsetMs ? minOffsetMs : Math.max(knownOffsetMs, minOffsetMs);
    this.sample = { offsetMs, monotonicMs, wallClockMs: Date.now() };
  }

  /** The server's time at `monotonicMs`, or undefined without a usable sample. */
  findServerTime(monotonicMs = performance.now()): Date | undefined {
    const offsetMs = this.findOffsetMs();
    return offsetMs === undefined ? undefined : new Date(monotonicMs + offsetMs);
  }

  private findOffsetMs(): number | undefined {
    if (!this.sample) return undefined;
    const ageMs = performance.now() - this.sample.monotonicMs;
    // performance.now() stops while a device sleeps, and Date.now() does not.
    const disagreementMs = Math.abs(Date.now() - this.sample.wallClockMs - ageMs);
    const isUsable = ageMs < MAX_SAMPLE_AGE_MS && disagreementMs < MAX_CLOCK_DISAGREEMENT_MS;
    return isUsable ? this.sample.offsetMs : undefined;
  }
}
