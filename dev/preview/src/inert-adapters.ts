import type { CallNotifier } from '@foyer/mobile/src/adapters/call-notifier';
import type { ForegroundService } from '@foyer/mobile/src/adapters/foreground-service';
import type { LauncherShortcuts } from '@foyer/mobile/src/adapters/launcher-shortcuts';

// A browser tab has no lock screen, no background service and no launcher.

export const inertCallNotifier: CallNotifier = {
  canRing: async () => false,
  showCall: async () => {},
  dismissCall: async () => {},
  addActionListener: () => () => {},
};

export const inertForegroundService: ForegroundService = {
  runService: async () => {},
  stopService: async () => {},
  scheduleWake: async () => {},
  cancelWake: async () => {},
  addWakeListener: () => () => {},
  isBatteryOptimized: async () => false,
};

export const inertLauncherShortcuts: LauncherShortcuts = {
  setShortcuts: async () => {},
  getLaunchPress: async () => undefined,
  addPressListener: () => () => {},
};
