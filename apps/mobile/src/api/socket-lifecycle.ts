import type { HeartbeatName } from '@foyer/contracts/sockets';
import { focusManager } from '@tanstack/react-query';
import { AppState, type AppStateStatus, Platform } from 'react-native';
import type { Adapters } from '../adapters/adapters';
import type { UserSocketConnection } from '../adapters/api-transport';
import { getCalls } from '../features/visits/call-store';
import { setOffline } from './connectivity';

/** Changing the heartbeat takes a reconnect, which a brief switch to another app is not worth. */
const SLOW_HEARTBEAT_DELAY_MS = 30_000;

/** iOS suspends the app in the background, and the fast heartbeat lets the API notice that. */
function getRequiredHeartbeat(): HeartbeatName {
  return Platform.OS === 'android' && AppState.currentState === 'background' ? 'slow' : 'fast';
}

/** Keeps `connection` open and tracks connectivity. Returns a function that closes it. */
export function startSocketLifecycle(
  { foregroundService, networkMonitor }: Adapters,
  connection: UserSocketConnection,
): () => void {
  const { socket } = connection;
  let heartbeat: HeartbeatName;
  let heartbeatTimer: ReturnType<typeof setTimeout> | undefined;
  let previousNetworkType: string | undefined;

  function openConnection(): void {
    heartbeat = getRequiredHeartbeat();
    connection.setHeartbeat(heartbeat);
    connection.connect();
  }

  // Skips the backoff delay.
  function restartConnection(): void {
    const wasConnected = socket.connected;
    connection.disconnect();
    openConnection();
    // Doors keep working unless the new attempt fails.
    if (wasConnected) setOffline(false);
  }

  function checkConnection(): void {
    // A reconnect would interrupt a call's signalling.
    const isHeartbeatChangeDue = heartbeat !== getRequiredHeartbeat() && getCalls().length === 0;
    if (!socket.connected || connection.isPingOverdue() || isHeartbeatChangeDue)
      restartConnection();
  }

  function handleNetworkChange(hasNetwork: boolean, networkType?: string): void {
    const hasTypeChanged = previousNetworkType !== undefined && networkType !== previousNetworkType;
    previousNetworkType = networkType;
    // On a network that is gone, the socket looks connected until its ping times out. A new attempt
    // also corrects a false report, because a connect ends the offline state.
    if (!hasNetwork || hasTypeChanged || !socket.connected) restartConnection();
    if (!hasNetwork) setOffline(true);
  }

  function handleAppStateChange(status: AppStateStatus): void {
    focusManager.setFocused(status === 'active');
    clearTimeout(heartbeatTimer);
    if (status === 'active') {
      // The system closes sockets in the background. As on a cold start, doors must work at once.
      if (!socket.connected) setOffline(false);
      checkConnection();
    } else if (getRequiredHeartbeat() === 'slow') {
      heartbeatTimer = setTimeout(checkConnection, SLOW_HEARTBEAT_DELAY_MS);
    }
  }

  const handleConnect = (): void => setOffline(false);
  const handleConnectionLoss = (): void => setOffline(true);
  socket.on('connect', handleConnect);
  socket.on('connect_error', handleConnectionLoss);
  socket.on('disconnect', handleConnectionLoss);
  const removeNetworkListener = networkMonitor.addListener(handleNetworkChange);
  // Timers stand still while the phone sleeps, including those of the backoff.
  const removeWakeListener = foregroundService.addWakeListener(checkConnection);
  const appStateSubscription = AppState.addEventListener('change', handleAppStateChange);
  openConnection();

  return () => {
    socket.off('connect', handleConnect);
    socket.off('connect_error', handleConnectionLoss);
    socket.off('disconnect', handleConnectionLoss);
    removeNetworkListener();
    removeWakeListener();
    appStateSubscription.remove();
    clearTimeout(heartbeatTimer);
    connection.disconnect();
    setOffline(false);
  };
}
