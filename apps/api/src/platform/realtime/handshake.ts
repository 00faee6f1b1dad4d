import type { ErrorResponse } from '@foyer/contracts/common';
import pLimit from 'p-limit';
import type { Logger } from 'pino';
import type { Namespace, Socket } from 'socket.io';
import {
  type ApiError,
  createUnauthenticatedError,
  createUnavailableError,
} from '../errors/api-error';
import { toApiError } from '../http/to-api-error';
import { ACCESS_CHANGE_EVENT } from './cluster-adapter';
import type { SocketPubSub } from './socket-pub-sub';

/** Bounds the effect of a revocation whose process was killed between commit and publication. */
const REVALIDATION_INTERVAL_MS = 5 * 60_000;

/** Per namespace. After a restart, unlocks must not queue in the pool behind every handshake. */
const MAX_CONCURRENT_TOKEN_CHECKS = 6;

export interface SocketIdentity {
  /** Available to handlers as `socket.data`. */
  principal: object;
  rooms: string[];
}

/** Returns the identity for a handshake's `auth.token`, or throws an ApiError. */
type IdentityResolver = (token: string) => Promise<SocketIdentity>;

export function createHandshakeError(errorResponse: ErrorResponse): Error {
  return Object.assign(new Error(errorResponse.reason), { data: errorResponse });
}

async function identifySocket(socket: Socket, resolveIdentity: IdentityResolver): Promise<void> {
  const { token } = socket.handshake.auth;
  if (typeof token !== 'string') throw createUnauthenticatedError();
  if (socket.conn.readyState !== 'open') return;
  const previousRooms = [...socket.rooms];
  const { principal, rooms } = await resolveIdentity(token);
  // Rooms joined after the connection has closed would never be left.
  if (socket.conn.readyState !== 'open') return;
  socket.data = principal;
  await socket.join(rooms);
  for (const room of previousRooms) {
    if (room !== socket.id && !rooms.includes(room)) await socket.leave(room);
  }
}

/** Admits only sockets with a valid token. A handshake error's `data` is an ErrorResponse. */
export function authenticateNamespace(
  namespace: Namespace,
  logger: Logger,
  resolveIdentity: IdentityResolver,
): void {
  const limitConcurrency = pLimit(MAX_CONCURRENT_TOKEN_CHECKS);
  // The sockets whose token check began after the last change of anyone's access.
  let upToDateSockets = new WeakSet<Socket>();
  namespace.adapter.on(ACCESS_CHANGE_EVENT, () => {
    upToDateSockets = new WeakSet();
  });

  function checkToken(socket: Socket): Promise<void> {
    return limitConcurrency(() => {
      upToDateSockets.add(socket);
      return identifySocket(socket, resolveIdentity);
    });
  }

  namespace.use((socket, next) => {
    checkToken(socket).then(
      () => next(),
      (error: unknown) => next(createHandshakeError(toApiError(error, logger).body)),
    );
  });
  namespace.on('connection', (socket) => {
    const revalidateSocket = (): void => {
      checkToken(socket).catch(() => socket.disconnect(true));
    };
    // disconnectSockets() misses a socket that is still in its handshake, so check once more.
    if (!upToDateSockets.has(socket)) revalidateSocket();
    const timer = setInterval(revalidateSocket, REVALIDATION_INTERVAL_MS);
    socket.on('disconnect', () => clearInterval(timer));
  });
}

export function createReconnectingError(): ApiError {
  return createUnavailableError(
    'service_unavailable',
    'Foyer is reconnecting. Try again in a moment.',
  );
}

/**
 * Holds sockets only while this process receives the others' messages, so that none misses a
 * revocation or an event unnoticed. Clients reconnect, authenticate again and refetch.
 */
export function requireSubscription(namespace: Namespace, pubSub: SocketPubSub): void {
  namespace.use((_socket, next) => {
    if (pubSub.isSubscribed) return next();
    next(createHandshakeError(createReconnectingError().body));
  });
  // Closing the transport also ends a handshake in progress.
  const connections = new Set<Socket['conn']>();
  namespace.use(({ conn: connection }, next) => {
    if (!connections.has(connection)) {
      connections.add(connection);
      connection.once('close', () => connections.delete(connection));
    }
    next();
  });
  pubSub.on('interruption', () => {
    for (const connection of connections) connection.close();
  });
}
