import type { AlertButton } from 'react-native';

/** Stands in for Alert.alert, which does nothing in react-native-web. */
export function showBrowserAlert(title: string, message = '', buttons: AlertButton[] = []): void {
  const isConfirmed = window.confirm(`${title}\n\n${message}`);
  const button = buttons.find(({ style }) => (style !== 'cancel') === isConfirmed);
  button?.onPress?.();
}
