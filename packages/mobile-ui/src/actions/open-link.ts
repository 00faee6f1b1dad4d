import { i18n } from '@foyer/contracts/i18n';
import { Linking } from 'react-native';
import { showToast } from '../feedback/toast';

/** Never rejects: the native error can quote a secret in `url`, and would reach the crash reporter. */
export async function openLink(
  url: string,
  failureMessage = i18n.t('No app on this phone can open that link.'),
): Promise<void> {
  try {
    await Linking.openURL(url);
  } catch {
    showToast('error', failureMessage);
  }
}
