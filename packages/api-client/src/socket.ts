import { type BackoffPolicy, getBackoffDelayMs } from '@foyer/contracts/backoff';
import type { ErrorResponse } from '@foyer/contracts/common';
import { HEARTBEATS, type HeartbeatName, UNAUTHENTICATED_CODE } from '@foyer/contracts/sockets';
import { io, type Socket } from 'socket.io-client';

const CONNECT_TIMEOUT_MS = 8000;
const RECONNECT_BACKOFF: BackoffPolicy = { initialDelayMs: 500, maxDelayMs: 10_000 };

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
  /** Applies from the next connect. */
  setHeartbeat: (heartbeatName: HeartbeatName) => void;
  /** Goes by the wall clock, because Socket.IO's ping timer stands still while a phone sleeps. */
  isPingOverdue: () => boolean;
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
    reconnectionDelay: RECONNECT_BACKOFF.initialDelayMs,
    reconnectionDelayMax: RECONNECT_BACKOFF.maxDelayMs,
  });
  let heartbeat = HEARTBEATS.fast;
  let lastPingAtMs = 0;
  let retryCount = 0;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;

  // Socket.IO retries transport failures itself. After a handshake error or a disconnect by the
  // server, socket.active is false and it does not.
  function scheduleReconnect(): void {
    if (socket.active) return;
    clearTimeout(reconnectTimer);
    const delayMs = getBackoffDelayMs(RECONNECT_BACKOFF, retryCount);
    reconnectTimer = setTimeout(() => socket.connect(), delayMs);
    retryCount += 1;
  }

  socket.on('connect', () => {
    retryCount = 0;
    lastPingAtMs = Date.now();
  });
  socket.io.on('ping', () => {
    lastPingAtMs = Date.now();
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
    setHeartbeat: (heartbeatName) => {
      heartbeat = HEARTBEATS[heartbeatName];
      socket.io.opts.query = { heartbeat: heartbeatName };
    },
    isPingOverdue: () => Date.now() - lastPingAtMs > heartbeat.pingInterval + heartbeat.pingTimeout,
  };
}
