import { notificationSchema } from '@foyer/contracts/notifications';
import { type ReactElement, useEffect } from 'react';
import { useAdapters } from '../../adapters/adapters';
import { TapNavigator } from './tap-navigator';
import { openNotification, useTapStore } from './tap-store';
import { usePushRegistration } from './use-push-registration';

/** The payload may have been stored by another version of the app. */
function handleTap(payload: unknown): void {
  const { data: notification } = notificationSchema.safeParse(payload);
  if (notification) openNotification(notification);
}

export function NotificationsListener(): ReactElement | null {
  const adapters = useAdapters();
  const tappedNotification = useTapStore((state) => state.notification);

  usePushRegistration();
  useEffect(() => adapters.notifications.addTapListener(handleTap), [adapters]);

  return (
    tappedNotification && (
      <TapNavigator key={tappedNotification.id} notification={tappedNotification} />
    )
  );
}
