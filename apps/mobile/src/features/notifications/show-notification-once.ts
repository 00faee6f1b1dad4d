import type { Notification } from '@foyer/contracts/notifications';
import AsyncStorage from '@react-native-async-storage/async-storage';
import pLimit from 'p-limit';
import type { Adapters } from '../../adapters/adapters';

const SHOWN_IDS_KEY = 'foyer.shownNotificationIds';
const MAX_SHOWN_ID_COUNT = 200;

// Serializes the read-modify-write of SHOWN_IDS_KEY.
const enqueueNotification = pLimit(1);

async function showIfNew({ notifications }: Adapters, notification: Notification): Promise<void> {
  const shownIds = (await AsyncStorage.getItem(SHOWN_IDS_KEY))?.split(',') ?? [];
  if (shownIds.includes(notification.id)) return;
  await notifications.showNotification(notification);
  const recentIds = [notification.id, ...shownIds].slice(0, MAX_SHOWN_ID_COUNT);
  await AsyncStorage.setItem(SHOWN_IDS_KEY, recentIds.join(','));
}

/** A reconnect lists pushes that have arrived, and the API repeats one that it failed to record. */
export function showNotificationOnce(adapters: Adapters, notification: Notification): void {
  enqueueNotification(() => showIfNew(adapters, notification)).catch((error) =>
    adapters.crashReporter.reportError(error),
  );
}
