import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { ServerConnection } from './connection-store';
import { useConnectivityStore } from './connectivity';

/** Refetches every query after an outage, during which socket events were lost. */
export function useRefetchOnConnect({ socket }: ServerConnection): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    let hasBeenOffline = useConnectivityStore.getState().isOffline;
    const unsubscribe = useConnectivityStore.subscribe(({ isOffline }) => {
      hasBeenOffline ||= isOffline;
    });

    function handleConnect(): void {
      // On a first connect without an outage, the mounted queries have only just been fetched.
      void queryClient.invalidateQueries({
        predicate: (query) => hasBeenOffline || query.state.status === 'error',
      });
    }

    socket.on('connect', handleConnect);
    return () => {
      socket.off('connect', handleConnect);
      unsubscribe();
    };
  }, [socket, queryClient]);
}
