/** A reference that is further than this from the host's clock is not trusted, as in NTP. */
export const MAX_CLOCK_CORRECTION_MS = 15 * 60_000;

export abstract class Clock {
  abstract getNow(): Date;
  /** Sets the time that all API processes share. A clock that tests set has no such method. */
  abstract setReferenceTime?(referenceTimeMs: number): void;
}

/** Carries the reference time forward on the monotonic clock, which the host cannot step. */
export class SystemClock implements Clock {
  /** The reference time minus performance.now(). */
  private offsetMs = Date.now() - performance.now();

  getNow(): Date {
    const referenceTimeMs = performance.now() + this.offsetMs;
    const hostTimeMs = Date.now();
    const isTrusted = Math.abs(referenceTimeMs - hostTimeMs) <= MAX_CLOCK_CORRECTION_MS;
    return new Date(isTrusted ? referenceTimeMs : hostTimeMs);
  }

  setReferenceTime(referenceTimeMs: number): void {
    this.offsetMs = referenceTimeMs - performance.now();
  }
}
