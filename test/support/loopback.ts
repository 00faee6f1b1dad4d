import { once } from 'node:events';
import { createServer, type Server } from 'node:net';
import { listenOnPort } from '@foyer/dev-server/listen';

export const LOOPBACK_HOST = '127.0.0.1';

export function getLoopbackUrl(port: number): string {
  return `http://${LOOPBACK_HOST}:${port}`;
}

/** Returns the bound port. */
export function listenOnLoopback(server: Server, port = 0): Promise<number> {
  return listenOnPort(server, port, LOOPBACK_HOST);
}

/** For a server whose URL must be known before it starts. Every other server listens on port 0. */
export async function findFreePort(): Promise<number> {
  const server = createServer();
  const port = await listenOnLoopback(server);
  await once(server.close(), 'close');
  return port;
}
