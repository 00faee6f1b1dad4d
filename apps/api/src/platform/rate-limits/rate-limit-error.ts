import { setTimeout } from 'node:timers/promises';
import type { Message } from '@foyer/contracts/messages';
import { HttpStatus } from '@nestjs/common';
import {
  millisecondsInDay,
  millisecondsInHour,
  millisecondsInMinute,
  millisecondsInSecond,
} from 'date-fns/constants';
import { ApiError } from '../errors/api-error';

const REFUSAL_DELAY_MS = 100;

const SECONDS_REASON = {
  unitMs: millisecondsInSecond,
  id: /* i18n */ 'Too many attempts. Try again in {count, plural, one {# second} other {# seconds}}.',
};
const LARGER_UNIT_REASONS = [
  {
    unitMs: millisecondsInDay,
    id: /* i18n */ 'Too many attempts. Try again in {count, plural, one {# day} other {# days}}.',
  },
  {
    unitMs: millisecondsInHour,
    id: /* i18n */ 'Too many attempts. Try again in {count, plural, one {# hour} other {# hours}}.',
  },
  {
    unitMs: millisecondsInMinute,
    id: /* i18n */ 'Too many attempts. Try again in {count, plural, one {# minute} other {# minutes}}.',
  },
];

function createReason(retryAfterMs: number): Message {
  const { id, unitMs } =
    LARGER_UNIT_REASONS.find((reason) => retryAfterMs >= reason.unitMs) ?? SECONDS_REASON;
  return { id, values: { count: Math.ceil(retryAfterMs / unitMs) } };
}

export function createRateLimitError(retryAfterMs: number): ApiError {
  return new ApiError(
    HttpStatus.TOO_MANY_REQUESTS,
    { code: 'rate_limited', reason: createReason(retryAfterMs) },
    { 'Retry-After': String(Math.ceil(retryAfterMs / millisecondsInSecond)) },
  );
}

/** Without the delay, a client that retries in a loop would fill the event loop with refusals. */
export async function refuseRequest(retryAfterMs: number): Promise<never> {
  await setTimeout(REFUSAL_DELAY_MS);
  throw createRateLimitError(retryAfterMs);
}
