import type { Logger } from 'pino';
import type { Namespace, Socket } from 'socket.io';
import { createUnauthenticatedError } from '../http/api-error';
import { toApiError } from '../http/to-api-error';

export interface SocketIdentity {
  /** Available to handlers as `socket.data`. */
  principal: object;
  rooms: string[];
}

/** Returns the identity for a handshake's `auth.token`, or throws an ApiError. */
type IdentityResolver = (token: string) => Promise<SocketIdentity>;

async function identifySocket(socket: Socket, resolveIdentity: IdentityResolver): Promise<void> {
  const { token } = socket.handshake.auth;
  if (typeof token !== 'string') throw createUnauthenticatedError();
  const { principal, rooms } = await resolveIdentity(token);
  // Rooms joined after the connection has closed would never be left.
  if (socket.conn.readyState !== 'open') return;
  socket.data = principal;
  await socket.join(rooms);
}

/** Admits only sockets with a valid token. A handshake error's `data` is an ErrorResponse. */
export function authenticateNamespace(
  namespace: Namespace,
  logger: Logger,
  resolveIdentity: IdentityResolver,
): void {
  namespace.use((socket, next) => {
    identifySocket(socket, resolveIdentity).then(
      () => next(),
      (error: unknown) => {
        const { body } = toApiError(error, logger);
        next(Object.assign(new Error(body.reason), { data: body }));
      },
    );
  });
  // disconnectSockets() misses a socket that is still in its handshake, so check once more.
  namespace.on('connection', (socket) => {
    identifySocket(socket, resolveIdentity).catch(() => socket.disconnect(true));
  });
}
