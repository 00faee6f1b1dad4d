import { once } from 'node:events';
import { createServer } from 'node:http';
import { Server } from 'socket.io';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createSocketConnection } from '../src/socket';

/** Starts a server that refuses one handshake per entry of `handshakeErrorCodes`, and connects. */
async function connectToServer(handshakeErrorCodes = []) {
  const httpServer = createServer().listen(0, '127.0.0.1');
  await once(httpServer, 'listening');
  const server = new Server(httpServer);
  const namespace = server.of('/kiosks').use((_socket, next) => {
    const code = handshakeErrorCodes.shift();
    next(code && Object.assign(new Error(code), { data: { code, reason: code } }));
  });

  const onUnauthenticated = vi.fn();
  const connection = createSocketConnection({
    origin: `http://127.0.0.1:${httpServer.address().port}`,
    namespace: '/kiosks',
    token: 'abc',
    onUnauthenticated,
  });
  onTestFinished(async () => {
    vi.useRealTimers();
    connection.disconnect();
    await server.close();
  });
  connection.connect();
  return { namespace, connection, socket: connection.socket, onUnauthenticated };
}

function waitForEvent(socket, event) {
  return new Promise((resolve) => socket.once(event, resolve));
}

describe('createSocketConnection', { timeout: 30_000 }, () => {
  it('sends the token in the handshake', async () => {
    const { namespace } = await connectToServer();

    const serverSocket = await waitForEvent(namespace, 'connection');

    expect(serverSocket.handshake.auth).toEqual({ token: 'abc' });
  });

  it('reconnects after a handshake error', async () => {
    const { socket } = await connectToServer(['internal_error']);

    await waitForEvent(socket, 'connect');

    expect(socket.connected).toBe(true);
  });

  it('reconnects after the server disconnects it', async () => {
    const { namespace, socket } = await connectToServer();
    await waitForEvent(socket, 'connect');

    namespace.disconnectSockets(true);
    await waitForEvent(socket, 'connect');

    expect(socket.connected).toBe(true);
  });

  it('stops retrying when the token is rejected', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const { socket, onUnauthenticated } = await connectToServer(['unauthenticated']);

    await waitForEvent(socket, 'connect_error');
    vi.advanceTimersByTime(60_000);

    expect(onUnauthenticated).toHaveBeenCalledOnce();
    expect(socket.active).toBe(false);
  });

  it('cancels a scheduled reconnect on disconnect', async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    const { socket, connection } = await connectToServer(['internal_error']);
    await waitForEvent(socket, 'connect_error');

    connection.disconnect();
    vi.advanceTimersByTime(60_000);

    expect(socket.active).toBe(false);
  });
});
