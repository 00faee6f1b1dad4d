/** A controller drops a command that is older than this, so that no door opens late. */
export const UNLOCK_COMMAND_LIFETIME_MS = 3000;

/** How long the API waits for the controller's report. It is below the clients' timeout. */
export const RELAY_REPORT_TIMEOUT_MS = 4000;

/** How long a client waits for the API before it shows DOOR_TIMEOUT_REASON. */
export const UNLOCK_REQUEST_TIMEOUT_MS = 5000;

/** How long the relay keeps the lock released, and how long a screen shows "Open". */
export const DOOR_OPEN_DURATION_MS = 5000;

export const DOOR_TIMEOUT_REASON = 'Door did not respond';

/**
 * A controller may report a pulse long after the door has relocked. `pulsedAt` and `now` can come
 * from different clocks, so a `pulsedAt` far in the future does not count as open either.
 */
export function isDoorStillOpen(pulsedAt: Date, now: Date): boolean {
  return Math.abs(now.getTime() - pulsedAt.getTime()) < DOOR_OPEN_DURATION_MS;
}
