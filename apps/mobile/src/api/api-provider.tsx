import { createApiClient } from '@foyer/api-client/client';
import { ApiClientContext } from '@foyer/api-client/context';
import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useAdapters } from '../adapters/adapters';
import { useSignOut } from '../features/auth/session';
import { useSessionToken } from '../features/auth/session-store';
import { SocketContext } from './socket';
import { useSocketLifecycle } from './use-socket-lifecycle';

/** Provides the session's HTTP client and socket. Only a token that the API rejects signs out. */
export function ApiProvider({ children }: PropsWithChildren): ReactElement {
  const { origin, fetch, createSocketConnection } = useAdapters().apiTransport;
  const token = useSessionToken() ?? undefined;
  const signOut = useSignOut({ isRemote: true });

  const apiClient = useMemo(
    () => createApiClient({ origin, fetch, token, onUnauthenticated: signOut }),
    [origin, fetch, token, signOut],
  );
  const connection = useMemo(
    () => createSocketConnection({ origin, token, onUnauthenticated: signOut }),
    [createSocketConnection, origin, token, signOut],
  );
  useSocketLifecycle(connection, token !== undefined);

  return (
    <ApiClientContext value={apiClient}>
      <SocketContext value={connection.socket}>{children}</SocketContext>
    </ApiClientContext>
  );
}
