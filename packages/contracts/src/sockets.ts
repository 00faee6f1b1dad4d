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

/**
 * A socket names its heartbeat in the query parameter `heartbeat`, whose default is `fast`. Each
 * ping wakes a phone's radio, so one that waits for calls in the background asks for `slow`.
 */
export const HEARTBEATS = {
  fast: { pingInterval: 10_000, pingTimeout: 8000 },
  slow: { pingInterval: 180_000, pingTimeout: 30_000 },
};
export type HeartbeatName = keyof typeof HEARTBEATS;
