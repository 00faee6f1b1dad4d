import { HttpException, HttpStatus } from '@nestjs/common';
import type { Logger } from 'pino';
import { ApiError, createNotFoundError, createUnavailableError } from '../errors/api-error';
import { isConnectionError, isWriteFailure } from '../errors/database-errors';

/** Reads the status of an error raised by Nest or Fastify. */
function getFrameworkStatus(error: unknown): number {
  if (error instanceof HttpException) return error.getStatus();
  if (error instanceof Error && 'statusCode' in error && typeof error.statusCode === 'number') {
    return error.statusCode;
  }
  return HttpStatus.INTERNAL_SERVER_ERROR;
}

/** Converts any thrown value to an ApiError, and logs it when the client is not at fault. */
export function toApiError(error: unknown, logger: Logger): ApiError {
  if (error instanceof ApiError) return error;

  const status = getFrameworkStatus(error);
  if (status === HttpStatus.NOT_FOUND) return createNotFoundError('address');
  if (status === HttpStatus.PAYLOAD_TOO_LARGE) {
    return new ApiError(status, {
      code: 'payload_too_large',
      reason: /* i18n */ 'This request is too large',
    });
  }
  if (status < HttpStatus.INTERNAL_SERVER_ERROR) {
    return new ApiError(status, {
      code: 'malformed_request',
      reason: /* i18n */ 'This request could not be read',
    });
  }

  logger.error({ error }, 'Request failed');
  if (isConnectionError(error) || isWriteFailure(error)) {
    return createUnavailableError(
      'service_unavailable',
      /* i18n */ 'Foyer is unavailable right now. Try again in a moment.',
    );
  }
  return new ApiError(HttpStatus.INTERNAL_SERVER_ERROR, {
    code: 'internal_error',
    reason: /* i18n */ 'Something went wrong. Try again.',
  });
}
