// The key page has a JavaScript budget, so this module imports neither React, Zod nor Socket.IO.
import type { AccessEvent, UnlockRequestInput } from '@foyer/contracts/access-events';
import {
  DOOR_TIMEOUT_REASON,
  getMsUntilRelock,
  REQUEST_EXPIRED_CODE,
  UNLOCK_NOT_FOUND_CODE,
  UNLOCK_REQUEST_LIFETIME_MS,
  UNLOCK_REQUEST_TIMEOUT_MS,
} from '@foyer/contracts/unlock-timing';
import { ApiError, hasErrorCode, TIMEOUT_ERROR_CODE } from './api-error';
import { type ApiClient, unwrapResponse } from './client';

const OUTCOME_POLL_INTERVAL_MS = 1000;
const OUTCOME_READ_TIMEOUT_MS = 2500;
/** How long after the tap a client keeps asking for an outcome that is still unknown. */
const OUTCOME_POLL_DURATION_MS = 30_000;

/** The API's answers to a permitted request whose relay certainly did not pulse. */
const NOT_PULSED_CODES = ['door_offline', 'relay_failed', REQUEST_EXPIRED_CODE];

export const RELOCKED_REASON = /* i18n */ 'The door opened, and has locked again';

type Opening = Pick<AccessEvent, 'at' | 'openDurationMs'>;

export interface UnlockOptions<Result> {
  requestId: string;
  /** Sends the request to an unlock route. */
  postUnlock(body: UnlockRequestInput, timeoutMs: number): Promise<{ data?: Result }>;
  /** Sends `GET …/unlocks/{requestId}`, which cannot open the door. */
  getOutcome(requestId: string, timeoutMs: number): Promise<{ data?: Result }>;
  /** Called when a pulse is confirmed only after sendUnlock has rejected. */
  onLateResult?(result: Result): void;
}

/** The request for the server's time failed, so no unlock request was sent. */
class UnsentUnlockError extends ApiError {}

function createTimeoutError(): ApiError {
  return new ApiError({ code: TIMEOUT_ERROR_CODE, reason: DOOR_TIMEOUT_REASON });
}

/** Whether the door certainly did not open, for a cause other than a denial. */
export function isNotPulsedError(error: unknown): boolean {
  if (error instanceof UnsentUnlockError) return true;
  return [...NOT_PULSED_CODES, UNLOCK_NOT_FOUND_CODE].some((code) => hasErrorCode(error, code));
}

/** Whether the unlock route's `error` rules out a pulse. A lost response or a 500 does not. */
function isFinalError(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === null) return false;
  return error.status < 500 || NOT_PULSED_CODES.includes(error.code);
}

/** Whether the outcome route's `error` describes the attempt, and not a failure of the read. */
function isRecordedError(error: unknown): boolean {
  return (
    error instanceof ApiError && (error.status === 403 || NOT_PULSED_CODES.includes(error.code))
  );
}

/** For how much longer a screen shows "Open" after a late result. 0 once the door has relocked. */
export function getRemainingOpenMs(api: ApiClient, { at, openDurationMs }: Opening): number {
  const now = api.serverClock.findServerTime() ?? new Date();
  return getMsUntilRelock(new Date(at), now, openDurationMs);
}

/** One tap. It has one requestId and one deadline, however many requests it takes. */
class UnlockAttempt<Result> {
  private readonly tappedAtMs = performance.now();
  private readonly tappedAtWallClockMs = Date.now();
  private timeoutTimer: ReturnType<typeof setTimeout> | undefined;
  private pollTimer: ReturnType<typeof setTimeout> | undefined;
  private state: 'pending' | 'timed_out' | 'settled' = 'pending';
  /** What is reported if the outcome is still unknown at the timeout. */
  private timeoutError: unknown = createTimeoutError();

  constructor(
    private readonly api: ApiClient,
    private readonly options: UnlockOptions<Result>,
    private readonly resolve: (result: Result) => void,
    private readonly reject: (error: unknown) => void,
  ) {}

  async sendRequests(): Promise<void> {
    if (!this.api.serverClock.findServerTime()) {
      await this.api
        .GET('/api/v1/time', { timeoutMs: UNLOCK_REQUEST_LIFETIME_MS })
        .catch((error: ApiError) => {
          throw new UnsentUnlockError(error, error.status);
        });
    }
    this.timeoutTimer = setTimeout(() => {
      this.state = 'timed_out';
      this.reject(this.timeoutError);
    }, UNLOCK_REQUEST_TIMEOUT_MS - this.getElapsedMs());
    this.schedulePoll();

    try {
      // The response to an expired request corrects a server clock that was behind.
      const result = await this.postUnlock().catch((error: unknown) =>
        hasErrorCode(error, REQUEST_EXPIRED_CODE) && !this.isExpired()
          ? this.postUnlock()
          : Promise.reject(error),
      );
      this.reportResult(result);
    } catch (error) {
      if (isFinalError(error)) this.reportError(error);
      else this.timeoutError = error;
    }
  }

  /** The wall clock also counts the time for which the device has slept since the tap. */
  private getElapsedMs(): number {
    return Math.max(performance.now() - this.tappedAtMs, Date.now() - this.tappedAtWallClockMs);
  }

  private isExpired(): boolean {
    return this.getElapsedMs() >= UNLOCK_REQUEST_LIFETIME_MS;
  }

  private async postUnlock(): Promise<Result> {
    const expiry = this.api.serverClock.findServerTime(
      this.tappedAtMs + UNLOCK_REQUEST_LIFETIME_MS,
    );
    if (!expiry || this.isExpired()) throw createTimeoutError();
    const body = { requestId: this.options.requestId, expiresAt: expiry.toISOString() };
    return unwrapResponse(this.options.postUnlock(body, UNLOCK_REQUEST_TIMEOUT_MS));
  }

  private schedulePoll(): void {
    if (this.state === 'settled' || this.getElapsedMs() >= OUTCOME_POLL_DURATION_MS) return;
    this.pollTimer = setTimeout(() => this.pollOutcome(), OUTCOME_POLL_INTERVAL_MS);
  }

  private async pollOutcome(): Promise<void> {
    const { requestId, getOutcome } = this.options;
    const wasExpired = this.isExpired();
    try {
      this.reportResult(await unwrapResponse(getOutcome(requestId, OUTCOME_READ_TIMEOUT_MS)));
    } catch (error) {
      // A request that the API had not recorded by its expiry can no longer open the door.
      const isLost = wasExpired && hasErrorCode(error, UNLOCK_NOT_FOUND_CODE);
      if (isLost || isRecordedError(error)) this.reportError(error);
      else this.schedulePoll();
    }
  }

  private reportResult(result: Result): void {
    if (this.state === 'timed_out') this.options.onLateResult?.(result);
    this.markSettled();
    this.resolve(result);
  }

  private reportError(error: unknown): void {
    this.markSettled();
    this.reject(error);
  }

  private markSettled(): void {
    this.state = 'settled';
    clearTimeout(this.timeoutTimer);
    clearTimeout(this.pollTimer);
  }
}

/**
 * Sends an unlock request that expires relative to this call, and reads its outcome if the response
 * is slow or lost. Resolves for a confirmed pulse, and rejects within UNLOCK_REQUEST_TIMEOUT_MS.
 */
export function sendUnlock<Result>(
  api: ApiClient,
  options: UnlockOptions<Result>,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    new UnlockAttempt(api, options, resolve, reject).sendRequests().catch(reject);
  });
}
