import { act } from '@testing-library/react-native';

function createListenerSet() {
  const listeners = new Set();
  return {
    addListener: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (...payload) =>
      act(async () => {
        for (const listener of listeners) listener(...payload);
      }),
  };
}

export function createFakeForegroundService() {
  const { addListener, emitEvent } = createListenerSet();
  const service = {
    /** `{ types, title }`, or null while the service is stopped. */
    status: null,
    isWakeScheduled: false,
    runService: async (types, { title }) => {
      service.status = { types, title };
    },
    stopService: async () => {
      service.status = null;
    },
    scheduleWake: async () => {
      service.isWakeScheduled = true;
    },
    cancelWake: async () => {
      service.isWakeScheduled = false;
    },
    addWakeListener: addListener,
    isBatteryOptimized: jest.fn(async () => false),
    simulateWake: () => {
      service.isWakeScheduled = false;
      return emitEvent();
    },
  };
  return service;
}

export function createFakeCallNotifier() {
  const { addListener, emitEvent } = createListenerSet();
  const notifier = {
    shownNotifications: [],
    canRing: jest.fn(async () => true),
    showCall: async (notification) => void notifier.shownNotifications.push(notification),
    dismissCall: async (id) => {
      notifier.shownNotifications = notifier.shownNotifications.filter((call) => call.id !== id);
    },
    addActionListener: addListener,
    simulateAction: emitEvent,
  };
  return notifier;
}

export function createFakeLauncherShortcuts() {
  const { addListener, emitEvent } = createListenerSet();
  const launcher = {
    shortcuts: [],
    launchPress: undefined,
    setShortcuts: async (shortcuts) => {
      launcher.shortcuts = shortcuts;
    },
    getLaunchPress: async () => launcher.launchPress,
    addPressListener: addListener,
    simulatePress: emitEvent,
  };
  return launcher;
}
