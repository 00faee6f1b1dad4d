import type { ErrorResponse } from '@foyer/contracts/common';
import { i18n } from '@foyer/contracts/i18n';
import { renderMessage } from '@foyer/contracts/messages';
import { DOOR_TIMEOUT_REASON } from '@foyer/contracts/unlock-timing';

export const NETWORK_ERROR_CODE = 'network_error';
export const TIMEOUT_ERROR_CODE = 'timeout';

/** An error from the API, or a request that got no response. `reason` is shown to users as is. */
export class ApiError extends Error {
  readonly code: string;
  readonly reason: string;
  /** Messages by field path. Empty unless the input was invalid. */
  readonly fieldErrors: Record<string, string>;
  /** Set when a sign-in continues with an authenticator code. */
  readonly challenge: string | undefined;
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null;

  constructor(
    { code, reason, fieldErrors = {}, challenge }: ErrorResponse,
    status: number | null = null,
  ) {
    super(reason);
    this.name = 'ApiError';
    this.code = code;
    // The API has translated its own reasons. This translates those that a client creates.
    this.reason = renderMessage(i18n, reason);
    this.fieldErrors = fieldErrors;
    this.challenge = challenge;
    this.status = status;
  }
}

/** Returns a sentence for users. Messages of other errors are for programmers and stay hidden. */
export function getErrorReason(error: unknown): string {
  return error instanceof ApiError
    ? error.reason
    : i18n.t('Something went wrong. Please try again.');
}

export function hasErrorCode(error: unknown, code: string): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getUnlockFailureReason(error: unknown): string {
  return hasErrorCode(error, TIMEOUT_ERROR_CODE)
    ? i18n.t(DOOR_TIMEOUT_REASON)
    : getErrorReason(error);
}
