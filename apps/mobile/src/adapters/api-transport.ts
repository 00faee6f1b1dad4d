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
  /** The only server that this build uses. Without one, the user chooses the server. */
  fixedOrigin: string | undefined;
  fetch: FetchFunction;
  createSocketConnection: (options: SocketOptions) => UserSocketConnection;
}

export function createApiTransport(fixedOrigin: string | undefined): ApiTransport {
  return {
    fixedOrigin,
    // The app authenticates by bearer token. A stored cookie would outlive sign-out.
    fetch: (request, init) => fetch(request, { ...init, credentials: 'omit' }),
    createSocketConnection,
  };
}
