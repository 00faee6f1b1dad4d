import { ApiClientContext } from '@foyer/api-client/context';
import type { PropsWithChildren, ReactElement } from 'react';
import { useConnectionStore } from './connection-store';
import { SocketContext } from './socket';
import { useRefetchOnConnect } from './use-refetch-on-connect';

/** Provides the runtime's HTTP client and socket. */
export function ApiProvider({ children }: PropsWithChildren): ReactElement {
  const connection = useConnectionStore((state) => state.connection);
  if (!connection) throw new Error('ApiProvider requires startRuntime and a selected server');
  useRefetchOnConnect(connection);

  return (
    <ApiClientContext value={connection.api}>
      <SocketContext value={connection.socket}>{children}</SocketContext>
    </ApiClientContext>
  );
}
