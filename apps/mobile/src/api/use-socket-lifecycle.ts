import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import { useAdapters } from '../adapters/adapters';
import type { UserSocketConnection } from '../adapters/api-transport';
import { setOffline } from './connectivity';

/** Keeps `connection` open while signed in, tracks connectivity, and refetches after every outage. */
export function useSocketLifecycle(connection: UserSocketConnection, isSignedIn: boolean): void {
  const { networkMonitor } = useAdapters();
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isSignedIn) return;
    const { socket } = connection;
    let hasBeenOffline = false;

    function handleConnect(): void {
      setOffline(false);
      // On a first connect without an outage, the mounted queries have only just been fetched.
      void queryClient.invalidateQueries({
        predicate: (query) => hasBeenOffline || query.state.status === 'error',
      });
    }

    function handleConnectionLoss(): void {
      hasBeenOffline = true;
      setOffline(true);
    }

    // Skips the backoff delay.
    function restartConnection(): void {
      connection.disconnect();
      connection.connect();
    }

    function handleNetworkChange(hasNetwork: boolean): void {
      if (!hasNetwork) handleConnectionLoss();
      // After a network loss the socket looks connected until its ping times out. A new attempt
      // also corrects a false report, because a connect ends the offline state.
      if (!hasNetwork || !socket.connected) restartConnection();
    }

    function handleAppStateChange(status: AppStateStatus): void {
      focusManager.setFocused(status === 'active');
      if (status !== 'active' || socket.connected) return;
      // The system closes sockets in the background. As on a cold start, doors must work at once.
      setOffline(false);
      restartConnection();
    }

    socket.on('connect', handleConnect);
    socket.on('connect_error', handleConnectionLoss);
    socket.on('disconnect', handleConnectionLoss);
    const removeNetworkListener = networkMonitor.addListener(handleNetworkChange);
    const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
    connection.connect();

    return () => {
      socket.off('connect', handleConnect);
      socket.off('connect_error', handleConnectionLoss);
      socket.off('disconnect', handleConnectionLoss);
      removeNetworkListener();
      appStateSubscription.remove();
      connection.disconnect();
      setOffline(false);
    };
  }, [connection, isSignedIn, networkMonitor, queryClient]);
}
