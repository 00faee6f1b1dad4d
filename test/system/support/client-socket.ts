import { createSocketConnection } from '@foyer/api-client/socket';
import { KIOSK_NAMESPACE } from '@foyer/contracts/call-sockets';
import { onTestFinished } from 'vitest';

/** Connects with the apps' own socket factory, so every reconnect follows the apps' policy. */
export async function connectClient(
  { origin, token }: { origin: string; token?: string },
  namespace = '/',
) {
  const events: { name: string; payload: unknown }[] = [];
  const { socket, connect, disconnect } = createSocketConnection({
    origin,
    namespace,
    token,
    onUnauthenticated: () => {
      client.isTokenRejected = true;
    },
  });
  const client = {
    socket,
    connectionCount: 0,
    isTokenRejected: false,
    listEvents: (name: string) =>
      events.filter((event) => event.name === name).map((event) => event.payload),
  };
  socket.onAny((name, payload) => events.push({ name, payload }));
  socket.on('connect', () => {
    client.connectionCount += 1;
  });
  onTestFinished(disconnect);

  connect();
  await new Promise<void>((resolve) => socket.once('connect', resolve));
  return client;
}

export async function connectKioskClient(kiosk: { origin: string; token?: string }) {
  const client = await connectClient(kiosk, KIOSK_NAMESPACE);
  await client.socket.emitWithAck('kiosk:heartbeat');
  return client;
}
