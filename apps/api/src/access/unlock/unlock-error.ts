import type { ErrorResponse } from '@foyer/contracts/common';
import { DOOR_TIMEOUT_REASON } from '@foyer/contracts/unlock-timing';
import { HttpStatus } from '@nestjs/common';
import { ApiError, createUnavailableError } from '#platform/errors/api-error';
import type { AccessEventRow } from '../access-events/access-events.tables';
import { KEY_OVERUSED } from './key-limits.service';

export function createDenialError(denial: ErrorResponse): ApiError {
  const isRateLimit = denial.code === KEY_OVERUSED.code;
  return new ApiError(isRateLimit ? HttpStatus.TOO_MANY_REQUESTS : HttpStatus.FORBIDDEN, denial);
}

/** The error for an event without a confirmed pulse. Only after door_timeout can there be one. */
export function createUnlockError({
  reason,
  reasonText,
  controllerId,
  relayStatus,
}: AccessEventRow): ApiError {
  if (reason && reasonText) return createDenialError({ code: reason, reason: reasonText });
  if (!controllerId) return createUnavailableError('door_offline', DOOR_TIMEOUT_REASON);
  const code = relayStatus === 'not_pulsed' ? 'relay_failed' : 'door_timeout';
  return createUnavailableError(code, DOOR_TIMEOUT_REASON);
}
