import { i18n } from '@foyer/contracts/i18n';
import { showToast } from '@foyer/mobile-ui';
import { removeCall } from './call-store';

/** Removes a call that the user did not end, and says why if a visitor's call was on this device. */
export function finishCall(
  visitId: string,
  cause: 'missed' | 'ended' | 'answered_elsewhere',
): void {
  const call = removeCall(visitId);
  if (!call || call.kind === 'test') return;
  const messageByCause = {
    missed: i18n.t('Missed call from {kioskName}', { kioskName: call.kiosk.name }),
    ended: i18n.t('Call ended'),
    answered_elsewhere: i18n.t('Answered on another device'),
  };
  showToast('info', messageByCause[cause]);
}
