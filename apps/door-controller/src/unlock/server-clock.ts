/** One reading of the API's clock. The board's wall clock is never used: many boards have no RTC. */
export interface ClockSample {
  serverTime: string;
  /** performance.now() when the heartbeat was sent. */
  requestedAtMs: number;
  roundTripMs: number;
}

/**
 * Converts a server instant to the performance.now() timeline. The API read serverTime at or after
 * requestedAtMs, so the result is early by at most roundTripMs, and never late.
 */
export function getMonotonicDeadlineMs(sample: ClockSample, expiresAt: string): number {
  return sample.requestedAtMs + (Date.parse(expiresAt) - Date.parse(sample.serverTime));
}

/** False for a NaN deadlineMs too, so an unreadable server time opens nothing. */
export function isBeforeDeadline(deadlineMs: number): boolean {
  return performance.now() < deadlineMs;
}
