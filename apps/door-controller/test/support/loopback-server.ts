import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Returns the server's origin. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
}
