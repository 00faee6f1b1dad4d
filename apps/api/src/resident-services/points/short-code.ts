import { createOneTimeCode } from '#platform/secrets/tokens';

const SHORT_CODE_LENGTH = 8;

/** A code that is read out at a counter. It is a label, and authorizes no request. */
export function createShortCode(): string {
  return createOneTimeCode().slice(0, SHORT_CODE_LENGTH);
}
