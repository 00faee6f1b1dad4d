import type { RateLimit } from '#platform/rate-limits/rate-limits.service';

export const MAX_ATTEMPTS_PER_CODE = 5;

export const CODES_PER_IDENTIFIER: RateLimit = {
  name: 'codes_per_identifier',
  maxAttempts: 5,
  windowSeconds: 600,
};

export const DAILY_CODES_PER_IDENTIFIER: RateLimit = {
  name: 'daily_codes_per_identifier',
  maxAttempts: 30,
  windowSeconds: 86_400,
};

/** Anyone can use up an identifier's daily limit, so codes then slow down instead of stopping. */
export const CODES_PAST_DAILY_LIMIT: RateLimit = {
  name: 'codes_past_daily_limit',
  maxAttempts: 1,
  windowSeconds: 600,
};

/** Bounds the guesses at the million short codes. */
export const DAILY_WRONG_CODES: RateLimit = {
  name: 'daily_wrong_codes',
  maxAttempts: 100,
  windowSeconds: 86_400,
};

// A whole building may share one IP address on the day that it goes live.
export const CODES_PER_ADDRESS: RateLimit = {
  name: 'codes_per_address',
  maxAttempts: 1500,
  windowSeconds: 3600,
};
export const ATTEMPTS_PER_ADDRESS: RateLimit = {
  name: 'sign_in_attempts_per_address',
  maxAttempts: 3000,
  windowSeconds: 3600,
};
