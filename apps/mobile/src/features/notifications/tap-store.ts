import type { Notification } from '@foyer/contracts/notifications';
import { create } from 'zustand';

/** Holds a tapped notification until TapNavigator has opened its subject. */
export const useTapStore = create<{ notification: Notification | null }>(() => ({
  notification: null,
}));

export function openNotification(notification: Notification): void {
  useTapStore.setState({ notification });
}

export function clearTappedNotification(): void {
  useTapStore.setState({ notification: null });
}
