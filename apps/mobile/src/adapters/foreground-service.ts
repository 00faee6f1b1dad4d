import { i18n } from '@foyer/contracts/i18n';
import { Platform } from 'react-native';
import notifyKit, {
  AlarmType,
  AndroidForegroundServiceType,
  AndroidImportance,
  EventType,
  type Notification,
  TimeUnit,
  TriggerType,
} from 'react-native-notify-kit';
import { addNotifyKitListener, NOTIFICATION_APPEARANCE } from './notify-kit';

const CHANNEL_ID = 'service';
const START_TIMEOUT_MS = 10_000;

const ALARM_ID = 'service-alarm';
const ALARM_DELAY_MS = 5 * 60_000;
const PERIODIC_JOB_ID = 'service-job';
/** WorkManager's minimum. */
const PERIODIC_JOB_INTERVAL_MINUTES = 15;

const NATIVE_TYPES = {
  connectedDevice: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_CONNECTED_DEVICE,
  dataSync: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_DATA_SYNC,
  location: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_LOCATION,
  microphone: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_MICROPHONE,
  specialUse: AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
};
export type ForegroundServiceType = keyof typeof NATIVE_TYPES;

export interface ServiceNotification {
  title: string;
  body: string;
}

/** The app's one Android foreground service. It holds no wake lock. */
export interface ForegroundService {
  /** Starts the service, or updates the running one. Each type needs its runtime permission. */
  runService: (types: ForegroundServiceType[], notification: ServiceNotification) => Promise<void>;
  /** Does nothing while the service is stopped. */
  stopService: () => Promise<void>;
  /**
   * Has the system wake the app in a few minutes. After a process kill or a reboot, the wake
   * starts the service and the entry point again.
   */
  scheduleWake: (notification: ServiceNotification) => Promise<void>;
  cancelWake: () => Promise<void>;
  /** Returns a function that removes `listener`. */
  addWakeListener: (listener: () => void) => () => void;
  /** While true, Android 12 and later refuse to start the service from the background. */
  isBatteryOptimized: () => Promise<boolean>;
}

let runningNotificationId: string | undefined;
let handleServiceStart: (() => void) | undefined;

function createNotification(
  types: ForegroundServiceType[],
  { title, body }: ServiceNotification,
): Notification {
  return {
    title,
    body,
    android: {
      ...NOTIFICATION_APPEARANCE,
      channelId: CHANNEL_ID,
      asForegroundService: true,
      foregroundServiceTypes: types.map((type) => NATIVE_TYPES[type]),
      autoCancel: false,
    },
  };
}

/** Resolves once the task runs: Android crashes an app that stops a service which is still starting. */
function startService(notification: Notification): Promise<void> {
  return new Promise((resolve, reject) => {
    handleServiceStart = resolve;
    setTimeout(
      () => reject(new Error(`The foreground service did not start in ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );
    notifyKit.displayNotification(notification).catch(reject);
  });
}

async function runService(
  types: ForegroundServiceType[],
  content: ServiceNotification,
): Promise<void> {
  const notification = createNotification(types, content);
  if (runningNotificationId === undefined) {
    await notifyKit.createChannel({
      id: CHANNEL_ID,
      name: i18n.t('Running in the background'),
      importance: AndroidImportance.LOW,
      badge: false,
    });
    await startService(notification);
  }
  // A wake may have started the service first, which then ignores every other notification id.
  await notifyKit.displayNotification({ ...notification, id: runningNotificationId });
}

/** The library's service is not sticky, so only a scheduled notification can start it again. */
async function scheduleWake(content: ServiceNotification): Promise<void> {
  // Any other type would crash the app if its permission has been withdrawn by then.
  const notification = { ...createNotification(['specialUse'], content), data: { isWake: 'true' } };
  await notifyKit.createTriggerNotification(
    { ...notification, id: ALARM_ID },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: Date.now() + ALARM_DELAY_MS,
      alarmManager: { type: AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE },
    },
  );
  // It covers a wake that scheduled no next alarm, and a phone that was off for over a day.
  // Cancelling restarts its interval, so that it cannot take a call's microphone type away.
  await notifyKit.cancelTriggerNotifications([PERIODIC_JOB_ID]);
  await notifyKit.createTriggerNotification(
    { ...notification, id: PERIODIC_JOB_ID },
    {
      type: TriggerType.INTERVAL,
      interval: PERIODIC_JOB_INTERVAL_MINUTES,
      timeUnit: TimeUnit.MINUTES,
    },
  );
}

export function createNativeForegroundService(): ForegroundService {
  if (Platform.OS === 'android') {
    notifyKit.registerForegroundService(({ id }) => {
      runningNotificationId = id;
      handleServiceStart?.();
      // React Native runs timers in the background only while a task is pending.
      return new Promise(() => {});
    });
  }
  return {
    runService,
    stopService: async () => {
      if (runningNotificationId === undefined) return;
      runningNotificationId = undefined;
      await notifyKit.stopForegroundService();
    },
    scheduleWake,
    cancelWake: () => notifyKit.cancelTriggerNotifications([ALARM_ID, PERIODIC_JOB_ID]),
    addWakeListener: (listener) =>
      addNotifyKitListener(({ type, detail }) => {
        if (type === EventType.DELIVERED && detail.notification?.data?.isWake) listener();
      }),
    isBatteryOptimized: () => notifyKit.isBatteryOptimizationEnabled(),
  };
}
