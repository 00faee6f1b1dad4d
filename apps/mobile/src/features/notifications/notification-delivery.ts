import { fetchLatestNotifications } from '@foyer/api-client/notifications';
import type { Notification } from '@foyer/contracts/notifications';
import { millisecondsInDay } from 'date-fns/constants';
import { AppState } from 'react-native';
import type { Adapters } from '../../adapters/adapters';
import type { ServerConnection } from '../../api/connection-store';
import { showNotificationOnce } from './show-notification-once';

/** The rest stay under the bell on Home. */
const MAX_MISSED_NOTIFICATION_COUNT = 5;

function isRecentAndUnread({ isRead, createdAt }: Notification): boolean {
  return !isRead && Date.now() - Date.parse(createdAt) < millisecondsInDay;
}

/** Shows each push, and those missed while disconnected. Returns a function that stops it. */
export function startNotificationDelivery(
  adapters: Adapters,
  { api, socket }: ServerConnection,
): () => void {
  let hasConnected = false;

  function showNotification(notification: Notification): void {
    showNotificationOnce(adapters, notification);
  }

  async function showMissedNotifications(): Promise<void> {
    // Someone who has just started the app is looking at the bell's count.
    const isLaunchByUser = !hasConnected && AppState.currentState !== 'background';
    hasConnected = true;
    if (isLaunchByUser) return;

    // After a failure, the next connect asks again.
    const notifications = await fetchLatestNotifications(api).catch(() => []);
    // A response that arrives after sign-out belongs to the previous user.
    if (!socket.connected) return;
    notifications
      .filter(isRecentAndUnread)
      .sort((first, second) => Date.parse(first.createdAt) - Date.parse(second.createdAt))
      .slice(-MAX_MISSED_NOTIFICATION_COUNT)
      .forEach(showNotification);
  }

  socket.on('connect', showMissedNotifications);
  socket.on('notification:push', showNotification);
  return () => {
    socket.off('connect', showMissedNotifications);
    socket.off('notification:push', showNotification);
  };
}
