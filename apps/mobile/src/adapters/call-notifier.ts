import { i18n } from '@foyer/contracts/i18n';
import notifyKit, {
  AndroidCategory,
  AndroidImportance,
  AndroidVisibility,
  AuthorizationStatus,
  EventType,
} from 'react-native-notify-kit';
import { addNotifyKitListener, NOTIFICATION_APPEARANCE } from './notify-kit';

/** Settings.System.DEFAULT_RINGTONE_URI */
const RINGTONE_URI = 'content://settings/system/ringtone';

export type CallAction = 'answer' | 'decline';

interface CallNotification {
  id: string;
  title: string;
  body: string;
  /** The system then removes it, even if the app has been killed. */
  timeoutMs: number;
}

/** Android's ringing notification. It is the only part of the app that shows on the lock screen. */
export interface CallNotifier {
  /** false while the user has turned off or silenced the app's call notifications. */
  canRing: () => Promise<boolean>;
  showCall: (notification: CallNotification) => Promise<void>;
  dismissCall: (id: string) => Promise<void>;
  /** Returns a function that removes `listener`. */
  addActionListener: (listener: (action: CallAction, id: string) => void) => () => void;
}

/** Resolves with the channel's id. An existing channel keeps the user's changes. */
function createChannel(): Promise<string> {
  return notifyKit.createChannel({
    id: 'calls',
    name: i18n.t('Visitor calls'),
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PUBLIC,
    sound: RINGTONE_URI,
    vibrationPattern: [1000, 1000],
  });
}

async function canRing(): Promise<boolean> {
  const channel = await notifyKit.getChannel(await createChannel());
  const { authorizationStatus } = await notifyKit.getNotificationSettings();
  const importance = channel?.importance ?? AndroidImportance.NONE;
  return (
    authorizationStatus === AuthorizationStatus.AUTHORIZED &&
    importance >= AndroidImportance.DEFAULT
  );
}

async function showCall({ id, title, body, timeoutMs }: CallNotification): Promise<void> {
  await notifyKit.displayNotification({
    id,
    title,
    // The library parses it as HTML.
    body: body.replaceAll('&', '&amp;').replaceAll('<', '&lt;'),
    android: {
      ...NOTIFICATION_APPEARANCE,
      channelId: await createChannel(),
      category: AndroidCategory.CALL,
      visibility: AndroidVisibility.PUBLIC,
      // Android 7 has no channels, and takes these two from the notification.
      importance: AndroidImportance.HIGH,
      sound: RINGTONE_URI,
      loopSound: true,
      lightUpScreen: true,
      ongoing: true,
      autoCancel: false,
      timeoutAfter: timeoutMs,
      actions: [
        { title: i18n.t('Decline'), pressAction: { id: 'decline' } },
        // Android has the phone unlocked before it shows the activity.
        { title: i18n.t('Answer'), pressAction: { id: 'answer', launchActivity: 'default' } },
      ],
    },
  });
}

export const nativeCallNotifier: CallNotifier = {
  canRing,
  showCall,
  dismissCall: (id) => notifyKit.cancelDisplayedNotification(id),
  addActionListener: (listener) =>
    addNotifyKitListener(({ type, detail: { notification, pressAction } }) => {
      if (type !== EventType.ACTION_PRESS || !notification?.id) return;
      const action = pressAction?.id;
      if (action === 'answer' || action === 'decline') listener(action, notification.id);
    }),
};
