import type { Clock } from '@foyer/api/platform/adapters/clock';
import type { CleanupStack } from '../cleanup-stack';

export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export function formatInstant(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

/** A clock that changes only when nowMs is assigned. Timers are not affected. */
export class SimulatedClock implements Clock {
  constructor(public nowMs: number) {}

  getNow(): Date {
    return new Date(this.nowMs);
  }

  /** Controllers and rate limiters read the process's clocks, and not the API's Clock. */
  replaceProcessClocks(cleanup: CleanupStack): void {
    const getSystemTimeMs = Date.now;
    const getMonotonicTimeMs = performance.now;
    const originMs = this.nowMs - Math.ceil(performance.now());
    Date.now = () => this.nowMs;
    performance.now = () => this.nowMs - originMs;
    cleanup.addCallback(() => {
      Date.now = getSystemTimeMs;
      performance.now = getMonotonicTimeMs;
    });
  }
}
