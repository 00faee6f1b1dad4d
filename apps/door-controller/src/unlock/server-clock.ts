import type { UnlockCommand } from '@foyer/contracts/door-controllers';

/** The clocks of API processes agree to within this. */
const CLOCK_TOLERANCE_MS = 500;

/**
 * The API's clock, extrapolated from one heartbeat along the performance.now() timeline. The board's
 * wall clock is not used: many boards have no RTC.
 *
 * The API read `sampledTime` at or after `requestedAtMs`, so this clock is ahead by at most
 * `roundTripMs`, and never behind. Nothing that it checks can outlive its expiry.
 */
export class ServerClock {
  readonly roundTripMs: number;
  /** Server time minus performance.now(). */
  private readonly offsetMs: number;

  /** Call when the reply arrives. `requestedAtMs` is performance.now() when the request was sent. */
  constructor(
    readonly sampledTime: string,
    requestedAtMs: number,
  ) {
    this.roundTripMs = performance.now() - requestedAtMs;
    this.offsetMs = Date.parse(sampledTime) - requestedAtMs;
  }

  getServerTimeMs(monotonicMs: number): number {
    return monotonicMs + this.offsetMs;
  }

  formatServerTime(monotonicMs: number): string {
    return new Date(Math.round(this.getServerTimeMs(monotonicMs))).toISOString();
  }

  getMonotonicTimeMs(serverTimeMs: number): number {
    return serverTimeMs - this.offsetMs;
  }

  /** A command cannot arrive before it was sent. If it seems to, this clock would extend its life. */
  isBehindSender({ sentAt }: UnlockCommand): boolean {
    if (sentAt === undefined) return false;
    return Date.parse(sentAt) > this.getServerTimeMs(performance.now()) + CLOCK_TOLERANCE_MS;
  }
}

/** False for a NaN deadlineMs too, so an unreadable server time opens nothing. */
export function isBeforeDeadline(deadlineMs: number): boolean {
  return performance.now() < deadlineMs;
}

export function getRemainingMs(deadlineMs: number): number {
  return Math.max(0, Math.floor(deadlineMs - performance.now()));
}
