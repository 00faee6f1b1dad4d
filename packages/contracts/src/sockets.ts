import type { ErrorResponse } from './common';

/** Reply to every event that a client sends to the API. */
export type Acknowledgement<Data = null> =
  { ok: true; data: Data } | { ok: false; error: ErrorResponse };

export type Acknowledge<Data = null> = (acknowledgement: Acknowledgement<Data>) => void;

/**
 * ErrorResponse.code of a rejected token, over HTTP and in a handshake error's `data`.
 * Clients retry every other handshake error.
 */
export const UNAUTHENTICATED_CODE = 'unauthenticated';
