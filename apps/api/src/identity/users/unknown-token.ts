import type { Executor } from '#platform/database/database';
import {
  type ApiError,
  createUnauthenticatedError,
  createUnavailableError,
} from '#platform/errors/api-error';
import { users } from './users.tables';

/**
 * A client discards its pairing or session on a 401. A database without users may be waiting for a
 * restore that makes the token valid again, so the error is then a 503.
 */
export async function createUnknownTokenError(
  { orm }: Executor,
  reason?: string,
): Promise<ApiError> {
  const [user] = await orm.select({ id: users.id }).from(users).limit(1);
  if (user) return createUnauthenticatedError(reason);
  return createUnavailableError(
    'service_unavailable',
    /* i18n */ 'Foyer is unavailable right now. Try again in a moment.',
  );
}
