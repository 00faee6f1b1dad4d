import { HEARTBEAT_INTERVAL_MS } from '@foyer/contracts/device-presence';

const SLOW_ROUND_TRIP_MS = 500;
const MIN_RESAMPLE_DELAY_MS = 500;
const MAX_RESAMPLE_DELAY_MS = 4000;

/**
 * A heartbeat's round trip shortens every command's lifetime, so a slow one is repeated early. The
 * delay doubles while they stay slow, because the cause may be an overloaded API.
 */
export class HeartbeatSchedule {
  private resampleDelayMs = MIN_RESAMPLE_DELAY_MS;

  getNextDelayMs(roundTripMs: number): number {
    if (roundTripMs <= SLOW_ROUND_TRIP_MS) {
      this.resampleDelayMs = MIN_RESAMPLE_DELAY_MS;
      return HEARTBEAT_INTERVAL_MS;
    }
    const delayMs = this.resampleDelayMs;
    this.resampleDelayMs = Math.min(2 * delayMs, MAX_RESAMPLE_DELAY_MS);
    return delayMs;
  }
}
