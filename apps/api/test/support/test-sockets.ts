import { io, type Socket } from 'socket.io-client';

/** Connects once. It rejects with the handshake's error, whose `data` is an ErrorResponse. */
export function connectSocket(
  { origin, token, headers }: { origin: string; token?: string; headers?: Record<string, string> },
  namespace = '/',
): Promise<Socket> {
  const socket = io(`${origin}${namespace}`, {
    auth: { token },
    extraHeaders: headers,
    transports: ['websocket'],
    reconnection: false,
    forceNew: true,
  });
  return new Promise((resolve, reject) => {
    socket.once('connect', () => resolve(socket));
    socket.once('connect_error', reject);
  });
}

/** Returns an array that receives the payload of every later `eventName`. */
export function collectEvents(socket: Socket, eventName: string): unknown[] {
  const payloads: unknown[] = [];
  socket.on(eventName, (payload) => payloads.push(payload));
  return payloads;
}

export function waitForEvent(socket: Socket, eventName: string): Promise<unknown> {
  return new Promise((resolve) => socket.once(eventName, resolve));
}
