import { i18n } from '@foyer/contracts/i18n';
import { Alert } from 'react-native';

export type AlertPresenter = Pick<typeof Alert, 'alert'>;

interface ConfirmActionOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

let alertPresenter: AlertPresenter = Alert;

/** The app's root calls this once, with its adapter. */
export function setAlertPresenter(presenter: AlertPresenter): void {
  alertPresenter = presenter;
}

export function showAlert(title: string, message: string): void {
  alertPresenter.alert(title, message);
}

/** Shows a native alert. Resolves to true only when the user presses `confirmLabel`. */
export function confirmAction({
  title,
  message,
  confirmLabel,
  cancelLabel = i18n.t('Cancel'),
  isDestructive = true,
}: ConfirmActionOptions): Promise<boolean> {
  return new Promise((resolve) => {
    alertPresenter.alert(
      title,
      message,
      [
        { text: cancelLabel, style: 'cancel', onPress: () => resolve(false) },
        {
          text: confirmLabel,
          style: isDestructive ? 'destructive' : 'default',
          onPress: () => resolve(true),
        },
      ],
      { cancelable: true, onDismiss: () => resolve(false) },
    );
  });
}
