import { errorResponseSchema } from '@foyer/contracts/common';
import {
  type ControllerToServerEvents,
  DOOR_CONTROLLER_NAMESPACE,
  type ServerToControllerEvents,
} from '@foyer/contracts/door-controllers';
import { type Acknowledgement, UNAUTHENTICATED_CODE } from '@foyer/contracts/sockets';
import { io, type Socket } from 'socket.io-client';

const CONNECT_TIMEOUT_MS = 10_000;
const ACKNOWLEDGEMENT_TIMEOUT_MS = 10_000;

export type ApiSocket = Socket<ServerToControllerEvents, ControllerToServerEvents>;

export class TokenRejectedError extends Error {
  override readonly name = 'TokenRejectedError';
}

/**
 * Creates a socket for one connection. Socket.IO's own reconnection is off: it stops after a
 * middleware error or a server-side disconnect, and it delivers stale emits.
 */
export function createApiSocket(apiUrl: string, token: string): ApiSocket {
  return io(new URL(DOOR_CONTROLLER_NAMESPACE, apiUrl).href, {
    auth: { token },
    transports: ['websocket'],
    forceNew: true,
    autoConnect: false,
    reconnection: false,
    timeout: CONNECT_TIMEOUT_MS,
    ackTimeout: ACKNOWLEDGEMENT_TIMEOUT_MS,
  });
}

export function classifyHandshakeError(error: Error & { data?: unknown }): Error {
  const errorResponse = errorResponseSchema.safeParse(error.data).data;
  return errorResponse?.code === UNAUTHENTICATED_CODE
    ? new TokenRejectedError(errorResponse.reason)
    : error;
}

export function unwrapAcknowledgement<Data>(acknowledgement: Acknowledgement<Data>): Data {
  if (acknowledgement.ok) return acknowledgement.data;
  throw new Error(`The API answered with error code ${acknowledgement.error.code}`);
}
