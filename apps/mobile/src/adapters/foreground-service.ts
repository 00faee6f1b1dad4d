import { COLOR_SCHEMES } from '@foyer/design-tokens';
import BackgroundService from 'react-native-background-actions';

const START_TIMEOUT_MS = 10_000;

export type ForegroundServiceType = 'connectedDevice' | 'location' | 'microphone';

export interface ServiceNotification {
  title: string;
  body: string;
}

/** The app's one Android foreground service. Each type keeps a capability in the background. */
export interface ForegroundService {
  /** Requires the app to be in the foreground, and the runtime permission of each type. */
  startService: (
    types: ForegroundServiceType[],
    notification: ServiceNotification,
  ) => Promise<void>;
  updateNotification: (notification: ServiceNotification) => Promise<void>;
  stopService: () => Promise<void>;
}

/** Resolves once the task runs: Android crashes an app that stops a service which is still starting. */
function startService(
  foregroundServiceType: ForegroundServiceType[],
  { title, body }: ServiceNotification,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`The foreground service did not start in ${START_TIMEOUT_MS} ms`)),
      START_TIMEOUT_MS,
    );

    // The service only keeps the process alive, so its task lasts until stopService.
    function runTask(): Promise<void> {
      clearTimeout(timer);
      resolve();
      return new Promise(() => {});
    }

    BackgroundService.start(runTask, {
      taskName: 'Foyer',
      taskTitle: title,
      taskDesc: body,
      taskIcon: { name: 'ic_launcher_monochrome', type: 'mipmap' },
      color: COLOR_SCHEMES.light.accent,
      foregroundServiceType,
    }).catch(reject);
  });
}

export const nativeForegroundService: ForegroundService = {
  startService,
  updateNotification: ({ title, body }) =>
    BackgroundService.updateNotification({ taskTitle: title, taskDesc: body }),
  stopService: () => BackgroundService.stop(),
};
