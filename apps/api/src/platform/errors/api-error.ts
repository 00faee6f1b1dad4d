import type { ErrorResponse } from '@foyer/contracts/common';
import { UNAUTHENTICATED_CODE } from '@foyer/contracts/sockets';
import { HttpStatus } from '@nestjs/common';

/** A failed request. `body.code` is for programs, and apps show `body.reason` unchanged. */
export class ApiError extends Error {
  constructor(
    readonly statusCode: HttpStatus,
    readonly body: ErrorResponse,
    readonly headers: Record<string, string> = {},
  ) {
    super(`${body.code}: ${body.reason}`);
  }
}

/** Also the answer for a resource of another community, so that ids cannot be probed. */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError(HttpStatus.NOT_FOUND, {
    code: 'not_found',
    reason: `This ${resourceName} could not be found`,
  });
}

export function createUnauthenticatedError(reason = 'Sign in to continue'): ApiError {
  return new ApiError(HttpStatus.UNAUTHORIZED, { code: UNAUTHENTICATED_CODE, reason });
}

export function isUnauthenticatedError(error: unknown): boolean {
  return error instanceof ApiError && error.body.code === UNAUTHENTICATED_CODE;
}

export function createForbiddenError(code: string, reason: string): ApiError {
  return new ApiError(HttpStatus.FORBIDDEN, { code, reason });
}

/** A valid request that the current state does not allow. */
export function createConflictError(code: string, reason: string): ApiError {
  return new ApiError(HttpStatus.CONFLICT, { code, reason });
}

export function createFieldError(
  fieldName: string,
  reason: string,
  code = 'invalid_input',
): ApiError {
  return new ApiError(HttpStatus.BAD_REQUEST, {
    code,
    reason,
    fieldErrors: { [fieldName]: reason },
  });
}

export function createUnavailableError(code: string, reason: string): ApiError {
  return new ApiError(HttpStatus.SERVICE_UNAVAILABLE, { code, reason });
}
