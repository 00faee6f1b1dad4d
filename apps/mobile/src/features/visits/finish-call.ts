import { showToast } from '@foyer/mobile-ui';
import { removeCall } from './call-store';

/** Removes a call that the user did not end, and says why if it was on this device. */
export function finishCall(
  visitId: string,
  cause: 'missed' | 'ended' | 'answered_elsewhere',
): void {
  const call = removeCall(visitId);
  if (!call) return;
  const messageByCause = {
    missed: `Missed call from ${call.kiosk.name}`,
    ended: 'Call ended',
    answered_elsewhere: 'Answered on another device',
  };
  showToast('info', messageByCause[cause]);
}
