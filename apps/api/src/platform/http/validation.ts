import { HttpStatus, StandardSchemaValidationPipe } from '@nestjs/common';
import { ApiError } from '../errors/api-error';

interface ValidationIssue {
  message: string;
  path?: readonly unknown[] | undefined;
}

function createValidationError(issues: readonly ValidationIssue[]): ApiError {
  const fieldErrors: Record<string, string> = {};
  for (const { path, message } of issues) {
    if (path?.length) fieldErrors[path.join('.')] ??= message;
  }
  const reason = issues[0]?.message ?? /* i18n */ 'This request could not be read';
  return new ApiError(HttpStatus.BAD_REQUEST, { code: 'invalid_input', reason, fieldErrors });
}

/** Validates every handler parameter that declares a `schema`. */
export const validationPipe = new StandardSchemaValidationPipe({
  exceptionFactory: createValidationError,
});
