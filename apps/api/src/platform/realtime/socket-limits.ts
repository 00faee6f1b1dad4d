import { DOOR_CONTROLLER_NAMESPACE } from '@foyer/contracts/door-controllers';
import { secondsInMinute } from 'date-fns/constants';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Namespace, Socket } from 'socket.io';
import { createRateLimitError } from '../rate-limits/rate-limit-error';
import { hashToken } from '../secrets/tokens';
import { acknowledgeError } from './acknowledgements';
import { createHandshakeError } from './handshake';

/** A device holds one socket. The rest is for lost connections that have not timed out yet. */
const MAX_SOCKETS_PER_TOKEN = 10;

const MAX_EVENTS_PER_MINUTE = 1000;
/** A controller reports everyone's unlocks, and its whole journal after an outage. */
const MAX_CONTROLLER_EVENTS_PER_MINUTE = 30_000;

const TOO_MANY_SOCKETS = {
  code: 'too_many_sockets',
  reason: 'This device has too many open connections. Try again in a moment.',
};

function getTokenHash({ handshake }: Socket): string {
  return hashToken(JSON.stringify(handshake.auth.token ?? null));
}

/** Counts a socket from the start of its handshake, so a refused one costs no query. */
export function limitSocketsPerToken(namespace: Namespace): void {
  const socketsByTokenHash = new Map<string, Set<Socket>>();
  namespace.use((socket, next) => {
    const tokenHash = getTokenHash(socket);
    const sockets = socketsByTokenHash.get(tokenHash) ?? new Set();
    if (sockets.size >= MAX_SOCKETS_PER_TOKEN) return next(createHandshakeError(TOO_MANY_SOCKETS));
    // Socket.IO drops the handshake of a closed connection, which emits no further event.
    if (socket.conn.readyState === 'closed') return next();

    socketsByTokenHash.set(tokenHash, sockets.add(socket));
    const removeSocket = (): void => {
      socket.conn.off('close', removeSocket);
      if (sockets.delete(socket) && sockets.size === 0) socketsByTokenHash.delete(tokenHash);
    };
    socket.once('disconnect', removeSocket);
    // A socket whose handshake fails never emits disconnect.
    socket.conn.once('close', removeSocket);
    next();
  });
}

/** Drops a token's events past the limit, and acknowledges each with `rate_limited`. */
export function limitEventsPerToken(namespace: Namespace): void {
  const isControllerNamespace = namespace.name === DOOR_CONTROLLER_NAMESPACE;
  const limiter = new RateLimiterMemory({
    points: isControllerNamespace ? MAX_CONTROLLER_EVENTS_PER_MINUTE : MAX_EVENTS_PER_MINUTE,
    duration: secondsInMinute,
  });
  namespace.on('connection', (socket) => {
    const tokenHash = getTokenHash(socket);
    socket.use((eventArguments, next) => {
      limiter.consume(tokenHash).then(
        () => next(),
        ({ msBeforeNext }: RateLimiterRes) =>
          acknowledgeError(eventArguments, createRateLimitError(msBeforeNext)),
      );
    });
  });
}
