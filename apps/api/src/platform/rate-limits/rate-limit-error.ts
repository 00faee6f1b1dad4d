import { HttpStatus } from '@nestjs/common';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { ApiError } from '../errors/api-error';

export function createRateLimitError(retryAfterMs: number): ApiError {
  const delay = formatDistanceStrict(0, retryAfterMs, { roundingMethod: 'ceil' });
  return new ApiError(
    HttpStatus.TOO_MANY_REQUESTS,
    { code: 'rate_limited', reason: `Too many attempts. Try again in ${delay}.` },
    { 'Retry-After': String(Math.ceil(retryAfterMs / 1000)) },
  );
}
