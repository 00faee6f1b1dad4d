import { createApiClient } from '@foyer/api-client/client';
import { AppState } from 'react-native';
import type { Adapters } from './adapters/adapters';
import { useConnectionStore } from './api/connection-store';
import { startSocketLifecycle } from './api/socket-lifecycle';
import { refreshForegroundService } from './background-tasks';
import { endSession, restoreSession } from './features/auth/session';
import { useSessionStore } from './features/auth/session-store';
import { getBleRuntime } from './features/ble/ble-runtime';
import { startNotificationDelivery } from './features/notifications/notification-delivery';
import { startRingingTask } from './features/ringing/ringing-task';
import { startCallListener } from './features/visits/call-listener';
import { startCallRinger } from './features/visits/call-ringer';

type StopFunction = () => void;

/** Connects to the selected server. Only a token that the API rejects signs out. */
function startSessionServices(adapters: Adapters): StopFunction[] {
  const { origin, token } = useSessionStore.getState();
  if (origin === null) return [];

  const { fetch, createSocketConnection } = adapters.apiTransport;
  const options = {
    origin,
    token: token ?? undefined,
    onUnauthenticated: () => endSession(adapters, token, { isRemote: true }),
  };
  const socketConnection = createSocketConnection(options);
  const connection = {
    api: createApiClient({ ...options, fetch }),
    socket: socketConnection.socket,
  };
  useConnectionStore.setState({ connection });
  if (token === null) return [];

  return [
    startCallListener(adapters, connection),
    startCallRinger(adapters),
    startNotificationDelivery(adapters, connection),
    startRingingTask(adapters),
    startSocketLifecycle(adapters, socketConnection),
  ];
}

/**
 * Starts everything that must work without a mounted component: Android unmounts the app when it
 * is swiped away, and mounts nothing when it restarts the service. Each entry point calls it once.
 */
export function startRuntime(adapters: Adapters): StopFunction {
  let stopFunctions: StopFunction[] = [];
  const unsubscribeFromSession = useSessionStore.subscribe((session, previousSession) => {
    if (session.origin === previousSession.origin && session.token === previousSession.token)
      return;
    for (const stopService of stopFunctions) stopService();
    stopFunctions = startSessionServices(adapters);
  });
  const restoration = restoreSession(adapters);

  async function resumeBackgroundTasks(): Promise<void> {
    await restoration;
    // The tasks are unknown, so the service and its scheduled wake stay as they are.
    if (useSessionStore.getState().storageStatus === 'unreadable') return;
    await getBleRuntime(adapters)?.autoUnlock.updateMonitoring();
    await refreshForegroundService(adapters);
  }

  void resumeBackgroundTasks();
  const removeWakeListener = adapters.foregroundService.addWakeListener(resumeBackgroundTasks);
  const appStateSubscription = AppState.addEventListener('change', (status) => {
    if (status === 'active') void resumeBackgroundTasks();
  });

  return () => {
    unsubscribeFromSession();
    removeWakeListener();
    appStateSubscription.remove();
    for (const stopService of stopFunctions) stopService();
  };
}
