import { i18n } from '@foyer/contracts/i18n';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';
import type { Adapters } from './adapters/adapters';
import type {
  ForegroundService,
  ForegroundServiceType,
  ServiceNotification,
} from './adapters/foreground-service';

/** The service shows the notification of the first of these that is active. */
const TASK_NAMES = ['call', 'upload', 'ringing', 'autoUnlock'] as const;
type TaskName = (typeof TASK_NAMES)[number];

/** These come back after a process kill and after a reboot. */
const PERSISTENT_TASK_NAMES: TaskName[] = ['ringing', 'autoUnlock'];

const NOTIFICATIONS: Record<TaskName, ServiceNotification> = {
  call: { title: /* i18n */ 'Talking to a visitor', body: /* i18n */ 'Tap to return to the call.' },
  upload: { title: /* i18n */ 'Uploading a video', body: /* i18n */ 'Tap to see its progress.' },
  ringing: {
    title: /* i18n */ 'Ready for visitors',
    body: /* i18n */ 'This phone rings when someone calls you.',
  },
  autoUnlock: {
    title: /* i18n */ 'Auto-unlock is on',
    body: /* i18n */ 'Doors open as you walk up to them.',
  },
};

const typesByTaskName = new Map<TaskName, ForegroundServiceType[]>();
const enqueueUpdate = pLimit(1);

function getNotification(taskName: TaskName): ServiceNotification {
  const { title, body } = NOTIFICATIONS[taskName];
  return { title: i18n.t(title), body: i18n.t(body) };
}

async function updateWake(service: ForegroundService): Promise<void> {
  const taskName = PERSISTENT_TASK_NAMES.find((name) => typesByTaskName.has(name));
  if (taskName) await service.scheduleWake(getNotification(taskName));
  else await service.cancelWake();
}

async function updateService(service: ForegroundService): Promise<void> {
  await updateWake(service);
  const taskName = TASK_NAMES.find((name) => typesByTaskName.has(name));
  if (!taskName) return service.stopService();

  const types = TASK_NAMES.flatMap((name) => typesByTaskName.get(name) ?? []);
  // Android crashes an app that asks for the microphone type in the background.
  if (types.includes('microphone') && AppState.currentState !== 'active') return;
  await service.runService(types, getNotification(taskName));
}

/** The runtime calls it at each wake and each return to the foreground. */
export async function refreshForegroundService(adapters: Adapters): Promise<void> {
  if (Platform.OS !== 'android') return;
  await enqueueUpdate(() => updateService(adapters.foregroundService)).catch(
    adapters.crashReporter.reportError,
  );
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
  if (types.join() === (typesByTaskName.get(taskName) ?? []).join()) return;
  if (types.length > 0) typesByTaskName.set(taskName, types);
  else typesByTaskName.delete(taskName);
  await refreshForegroundService(adapters);
}
