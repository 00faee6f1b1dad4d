// Only Android links react-native-notify-kit. On iOS it would replace expo-notifications' delegate.
import { COLOR_SCHEMES } from '@foyer/design-tokens';
import { Platform } from 'react-native';
import notifyKit, { type Event } from 'react-native-notify-kit';

/** The config plugin of expo-notifications creates this drawable. */
export const NOTIFICATION_APPEARANCE = {
  smallIcon: 'notification_icon',
  color: COLOR_SCHEMES.light.accent,
};

const listeners = new Set<(event: Event) => void>();

async function dispatchEvent(event: Event): Promise<void> {
  for (const listener of listeners) listener(event);
}

/** The library takes one background handler, which must be set while the bundle loads. */
export function registerNotifyKitHandlers(): void {
  if (Platform.OS !== 'android') return;
  notifyKit.onBackgroundEvent(dispatchEvent);
  notifyKit.onForegroundEvent(dispatchEvent);
}

/** Returns a function that removes `listener`. */
export function addNotifyKitListener(listener: (event: Event) => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
