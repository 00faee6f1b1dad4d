import type { FetchFunction } from '@foyer/api-client/client';
import {
  createSocketConnection,
  type SocketConnection,
  type SocketOptions,
} from '@foyer/api-client/socket';
import type { UserToServerCallEvents } from '@foyer/contracts/call-sockets';
import type { ServerToUserEvents } from '@foyer/contracts/user-socket';

export type UserSocketConnection = SocketConnection<ServerToUserEvents, UserToServerCallEvents>;

export interface ApiTransport {
  /** Scheme, host and port of the API. */
  origin: string;
  fetch: FetchFunction;
  createSocketConnection: (options: SocketOptions) => UserSocketConnection;
}

export function createApiTransport(origin: string): ApiTransport {
  return {
    origin,
    // The app authenticates by bearer token. A stored cookie would outlive sign-out.
    fetch: (request, init) => fetch(request, { ...init, credentials: 'omit' }),
    createSocketConnection,
  };
}
