import type { Message } from '@foyer/contracts/messages';
import { DOOR_TIMEOUT_REASON } from '@foyer/contracts/unlock-timing';
import { HttpStatus } from '@nestjs/common';
import { ApiError, createUnavailableError } from '#platform/errors/api-error';
import type { AccessEventRow } from '../access-events/access-events.tables';
import { getOpeningWindowSeconds, KEY_OVERUSED } from './key-limits.service';

export function createDenialError(
  denial: { code: string; reason: Message },
  door: { pulseDurationMs: number },
): ApiError {
  if (denial.code !== KEY_OVERUSED.code) return new ApiError(HttpStatus.FORBIDDEN, denial);
  return new ApiError(HttpStatus.TOO_MANY_REQUESTS, denial, {
    'Retry-After': String(getOpeningWindowSeconds(door)),
  });
}

/** The error for an event without a confirmed pulse. Only after door_timeout can there be one. */
export function createUnlockError(event: AccessEventRow): ApiError {
  const { reason: denialCode, controllerId, relayStatus } = event;
  const reason = event.reasonMessage ?? event.reasonText;
  if (denialCode && reason) return createDenialError({ code: denialCode, reason }, event);
  if (!controllerId) return createUnavailableError('door_offline', DOOR_TIMEOUT_REASON);
  const code = relayStatus === 'not_pulsed' ? 'relay_failed' : 'door_timeout';
  return createUnavailableError(code, DOOR_TIMEOUT_REASON);
}
