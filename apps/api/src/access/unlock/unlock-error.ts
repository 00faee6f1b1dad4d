import { DOOR_TIMEOUT_REASON } from '@foyer/contracts/unlock-timing';
import {
  type ApiError,
  createForbiddenError,
  createUnavailableError,
} from '#platform/errors/api-error';
import type { AccessEventRow } from '../access-events/access-events.tables';

/** The error for an event whose relay is not known to have pulsed. */
export function createUnlockError({
  reason,
  reasonText,
  controllerId,
  isReported,
}: AccessEventRow): ApiError {
  if (reason && reasonText) return createForbiddenError(reason, reasonText);
  if (!controllerId) return createUnavailableError('door_offline', DOOR_TIMEOUT_REASON);
  return createUnavailableError(isReported ? 'relay_failed' : 'door_timeout', DOOR_TIMEOUT_REASON);
}
