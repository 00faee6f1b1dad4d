import type { Adapters } from '../../adapters/adapters';
import { clearTappedNotification } from './tap-store';

/** The next user of the phone must not find the previous one's notifications. */
export function clearNotifications({ notifications }: Adapters): Promise<void> {
  clearTappedNotification();
  return notifications.dismissAllNotifications();
}
