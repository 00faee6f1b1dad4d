import { i18n } from '@foyer/contracts/i18n';
import * as ExpoNotifications from 'expo-notifications';
import { Platform } from 'react-native';

const ANDROID_CHANNEL_ID = 'updates';

/** A tap's payload is the whole object, with any further properties. */
interface LocalNotification {
  id: string;
  title: string;
  body: string;
}

/** The system's notification banners and list. */
export interface NotificationCenter {
  hasPermission: () => Promise<boolean>;
  requestPermission: () => Promise<void>;
  showNotification: (notification: LocalNotification) => Promise<void>;
  dismissNotification: (id: string) => Promise<void>;
  dismissAllNotifications: () => Promise<void>;
  /**
   * `listener` receives the payload of each tapped notification, starting with the one that
   * launched the app. Returns a function that removes it.
   */
  addTapListener: (listener: (payload: unknown) => void) => () => void;
}

async function requestPermission(): Promise<void> {
  // Android 13 and later show the permission prompt only once a channel exists.
  if (Platform.OS === 'android') {
    await ExpoNotifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: i18n.t('Community updates'),
      importance: ExpoNotifications.AndroidImportance.HIGH,
    });
  }
  await ExpoNotifications.requestPermissionsAsync();
}

async function showNotification(notification: LocalNotification): Promise<void> {
  await ExpoNotifications.scheduleNotificationAsync({
    identifier: notification.id,
    content: {
      title: notification.title,
      body: notification.body,
      data: { ...notification },
      sound: true,
    },
    // A trigger that names only a channel presents at once, on iOS too.
    trigger: { channelId: ANDROID_CHANNEL_ID },
  });
}

function addTapListener(listener: (payload: unknown) => void): () => void {
  function handleResponse(response: ExpoNotifications.NotificationResponse): void {
    // Otherwise the next listener would receive this tap as the one that launched the app.
    ExpoNotifications.clearLastNotificationResponse();
    listener(response.notification.request.content.data);
  }

  const subscription = ExpoNotifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = ExpoNotifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}

export function createNativeNotificationCenter(): NotificationCenter {
  // Without a handler, nothing is presented while the app is in the foreground.
  ExpoNotifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    hasPermission: async () => (await ExpoNotifications.getPermissionsAsync()).granted,
    requestPermission,
    showNotification,
    dismissNotification: ExpoNotifications.dismissNotificationAsync,
    dismissAllNotifications: ExpoNotifications.dismissAllNotificationsAsync,
    addTapListener,
  };
}
