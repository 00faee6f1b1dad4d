import type { ErrorResponse } from '@foyer/contracts/common';
import { SOURCE_LOCALE } from '@foyer/contracts/locales';
import { type Message, renderMessage } from '@foyer/contracts/messages';
import { UNAUTHENTICATED_CODE } from '@foyer/contracts/sockets';
import type { I18n } from '@lingui/core';
import { HttpStatus } from '@nestjs/common';
import { getI18n } from '../languages/catalogs';
import { NOT_FOUND_REASONS } from './not-found-reasons';

/** An ErrorResponse whose language is still open. */
interface ErrorContent extends Omit<ErrorResponse, 'reason' | 'fieldErrors'> {
  reason: Message;
  fieldErrors?: Record<string, Message>;
}

/** A failed request. `body.code` is for programs, and apps show the reason unchanged. */
export class ApiError extends Error {
  /** In English, for sockets and logs. */
  readonly body: ErrorResponse;

  constructor(
    readonly statusCode: HttpStatus,
    private readonly content: ErrorContent,
    readonly headers: Record<string, string> = {},
  ) {
    super();
    this.body = this.renderBody(getI18n(SOURCE_LOCALE));
    this.message = `${this.body.code}: ${this.body.reason}`;
  }

  renderBody(i18n: I18n): ErrorResponse {
    const { reason, fieldErrors, ...otherFields } = this.content;
    const body = { ...otherFields, reason: renderMessage(i18n, reason) };
    if (!fieldErrors) return body;
    const fieldTexts = Object.entries(fieldErrors).map(([name, message]) => [
      name,
      renderMessage(i18n, message),
    ]);
    return { ...body, fieldErrors: Object.fromEntries(fieldTexts) };
  }
}

/** Also the answer for a resource of another community, so that ids cannot be probed. */
export function createNotFoundError(resourceName: keyof typeof NOT_FOUND_REASONS): ApiError {
  return new ApiError(HttpStatus.NOT_FOUND, {
    code: 'not_found',
    reason: NOT_FOUND_REASONS[resourceName],
  });
}

export function createUnauthenticatedError(
  reason: Message = /* i18n */ 'Sign in to continue',
): ApiError {
  return new ApiError(HttpStatus.UNAUTHORIZED, { code: UNAUTHENTICATED_CODE, reason });
}

export function isUnauthenticatedError(error: unknown): boolean {
  return error instanceof ApiError && error.body.code === UNAUTHENTICATED_CODE;
}

export function createForbiddenError(code: string, reason: Message): ApiError {
  return new ApiError(HttpStatus.FORBIDDEN, { code, reason });
}

/** A valid request that the current state does not allow. */
export function createConflictError(code: string, reason: Message): ApiError {
  return new ApiError(HttpStatus.CONFLICT, { code, reason });
}

export function createFieldError(
  fieldName: string,
  reason: Message,
  code = 'invalid_input',
): ApiError {
  return new ApiError(HttpStatus.BAD_REQUEST, {
    code,
    reason,
    fieldErrors: { [fieldName]: reason },
  });
}

export function createUnavailableError(code: string, reason: Message): ApiError {
  return new ApiError(HttpStatus.SERVICE_UNAVAILABLE, { code, reason });
}
