import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Returns the bound port, which differs from `port` when that is 0. */
export async function listenOnPort(server: Server, port: number, host?: string): Promise<number> {
  await once(server.listen(port, host), 'listening');
  return (server.address() as AddressInfo).port;
}
