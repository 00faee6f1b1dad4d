import type { ErrorResponse } from '@foyer/contracts/common';
import { UNAUTHENTICATED_CODE } from '@foyer/contracts/sockets';
import { io, type Socket } from 'socket.io-client';

const CONNECT_TIMEOUT_MS = 8000;
const MIN_RECONNECT_DELAY_MS = 500;
const MAX_RECONNECT_DELAY_MS = 10_000;

export interface SocketOptions {
  /** Scheme, host and port of the API. A web page passes '' for its own origin. */
  origin: string;
  namespace?: string;
  /** The portal omits it and is authenticated by its cookie. */
  token?: string;
  /** Called when the API rejects the token. The connection then stops retrying. */
  onUnauthenticated: () => void;
}

export interface SocketConnection<ServerEvents extends object, ClientEvents extends object> {
  socket: Socket<ServerEvents, ClientEvents>;
  /** Connects, and reconnects after every failure until `disconnect` is called. */
  connect: () => void;
  disconnect: () => void;
}

/** Exponential backoff with jitter, so that clients do not all return at once after a restart. */
function getReconnectDelayMs(attemptCount: number): number {
  const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** attemptCount, MAX_RECONNECT_DELAY_MS);
  return delayMs * (0.5 + Math.random() / 2);
}

export function createSocketConnection<ServerEvents extends object, ClientEvents extends object>({
  origin,
  namespace = '/',
  token,
  onUnauthenticated,
}: SocketOptions): SocketConnection<ServerEvents, ClientEvents> {
  const socket: Socket = io(`${origin}${namespace}`, {
    auth: { token },
    autoConnect: false,
    forceNew: true,
    transports: ['websocket'],
    timeout: CONNECT_TIMEOUT_MS,
    reconnectionDelay: MIN_RECONNECT_DELAY_MS,
    reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
  });
  let attemptCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries transport failures itself. After a handshake error or a disconnect by the
  // server, socket.active is false and it does not.
  function scheduleReconnect(): void {
    if (socket.active) return;
    clearTimeout(reconnectTimer);
    reconnectTimer = setTimeout(() => socket.connect(), getReconnectDelayMs(attemptCount));
    attemptCount += 1;
  }

  socket.on('connect', () => {
    attemptCount = 0;
  });
  socket.on('connect_error', (error: Error & { data?: ErrorResponse }) => {
    if (error.data?.code === UNAUTHENTICATED_CODE) onUnauthenticated();
    else scheduleReconnect();
  });
  socket.on('disconnect', (reason) => {
    if (reason === 'io server disconnect') scheduleReconnect();
  });

  return {
    socket,
    connect: () => {
      socket.connect();
    },
    disconnect: () => {
      clearTimeout(reconnectTimer);
      socket.disconnect();
    },
  };
}
