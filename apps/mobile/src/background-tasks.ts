import pLimit from 'p-limit';
import { AppState, type NativeEventSubscription, Platform } from 'react-native';
import type { Adapters } from './adapters/adapters';
import type {
  ForegroundService,
  ForegroundServiceType,
  ServiceNotification,
} from './adapters/foreground-service';

/** The service shows the notification of the first of these that is active. */
const TASK_NAMES = ['call', 'autoUnlock'] as const;
type TaskName = (typeof TASK_NAMES)[number];

const NOTIFICATIONS: Record<TaskName, ServiceNotification> = {
  call: { title: 'Talking to a visitor', body: 'Tap to return to the call.' },
  autoUnlock: { title: 'Auto-unlock is on', body: 'Doors open as you walk up to them.' },
};

const typesByTaskName: Record<TaskName, ForegroundServiceType[]> = { call: [], autoUnlock: [] };
let runningTypes: ForegroundServiceType[] = [];
let appStateSubscription: NativeEventSubscription | undefined;
const enqueueUpdate = pLimit(1);

async function stopService(service: ForegroundService): Promise<void> {
  if (runningTypes.length > 0) await service.stopService();
  runningTypes = [];
}

async function updateService(adapters: Adapters): Promise<void> {
  const service = adapters.foregroundService;
  const taskName = TASK_NAMES.find((name) => typesByTaskName[name].length > 0);
  const requiredTypes = Object.values(typesByTaskName).flat();
  appStateSubscription?.remove();

  if (!taskName) {
    await stopService(service);
  } else if (requiredTypes.join() === runningTypes.join()) {
    await service.updateNotification(NOTIFICATIONS[taskName]);
  } else if (AppState.currentState === 'active') {
    await stopService(service);
    await service.startService(requiredTypes, NOTIFICATIONS[taskName]);
    runningTypes = requiredTypes;
  } else {
    // Changing the types takes a restart, which Android refuses in the background.
    appStateSubscription = AppState.addEventListener('change', () =>
      scheduleServiceUpdate(adapters),
    );
    if (runningTypes.length > 0) await service.updateNotification(NOTIFICATIONS[taskName]);
  }
}

function scheduleServiceUpdate(adapters: Adapters): Promise<void> {
  return enqueueUpdate(() => updateService(adapters)).catch(adapters.crashReporter.reportError);
}

/**
 * Sets the capabilities that a task keeps in the background. An empty `types` ends the task. On
 * Android the tasks share one foreground service; iOS needs only its background modes.
 */
export async function setBackgroundTask(
  adapters: Adapters,
  taskName: TaskName,
  types: ForegroundServiceType[],
): Promise<void> {
  if (Platform.OS !== 'android') return;
  typesByTaskName[taskName] = types;
  await scheduleServiceUpdate(adapters);
}
