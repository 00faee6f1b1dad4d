import { act } from '@testing-library/react-native';

/** `launchPayload` is the notification whose tap starts the app. */
export function createFakeNotificationCenter({ launchPayload, isPermitted = true } = {}) {
  const listeners = new Set();
  const shownNotifications = [];
  const undeliveredTaps = launchPayload ? [launchPayload] : [];
  return {
    shownNotifications,
    hasPermission: async () => isPermitted,
    requestPermission: jest.fn(async () => {}),
    showNotification: async (notification) => void shownNotifications.push(notification),
    dismissNotification: async (id) => {
      const index = shownNotifications.findIndex((notification) => notification.id === id);
      if (index !== -1) shownNotifications.splice(index, 1);
    },
    dismissAllNotifications: async () => void shownNotifications.splice(0),
    addTapListener: (listener) => {
      listeners.add(listener);
      for (const payload of undeliveredTaps.splice(0)) listener(payload);
      return () => listeners.delete(listener);
    },
    simulateTap: (payload) =>
      act(async () => {
        for (const listener of listeners) listener(payload);
      }),
  };
}
