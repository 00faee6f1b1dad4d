/** Every API response carries the server's time in this header, as an ISO 8601 instant. */
export const SERVER_TIME_HEADER = 'Foyer-Server-Time';

/** From the tap to the request's expiresAt. It is below the clients' timeout. */
export const UNLOCK_REQUEST_LIFETIME_MS = 4000;

/** A command expires this long after its request arrived, or with the request if that is sooner. */
export const UNLOCK_COMMAND_LIFETIME_MS = 3000;

/** How long the API waits for the controller's report. It is below the clients' timeout. */
export const RELAY_REPORT_TIMEOUT_MS = 4000;

/** How long a client waits for the API before it shows DOOR_TIMEOUT_REASON. */
export const UNLOCK_REQUEST_TIMEOUT_MS = 5000;

/** A door's default release time, and the shortest time for which a screen shows "Open". */
export const DOOR_OPEN_DURATION_MS = 5000;

export const DOOR_TIMEOUT_REASON = /* i18n */ 'Door did not respond';
export const REQUEST_EXPIRED_CODE = 'request_expired';
/** The API has recorded no attempt with the requestId, although one may still arrive. */
export const UNLOCK_NOT_FOUND_CODE = 'unlock_not_found';

/** How long a screen shows "Open". */
export function getOpenDurationMs({ pulseDurationMs }: { pulseDurationMs: number }): number {
  return Math.max(pulseDurationMs, DOOR_OPEN_DURATION_MS);
}

/**
 * A controller may report a pulse long after the door has relocked. `pulsedAt` and `now` can come
 * from different clocks, so a `pulsedAt` far in the future does not count as open either.
 */
export function getMsUntilRelock(pulsedAt: Date, now: Date, openDurationMs: number): number {
  return Math.max(openDurationMs - Math.abs(now.getTime() - pulsedAt.getTime()), 0);
}

export function isDoorStillOpen(
  pulsedAt: Date,
  now: Date,
  openDurationMs = DOOR_OPEN_DURATION_MS,
): boolean {
  return getMsUntilRelock(pulsedAt, now, openDurationMs) > 0;
}
