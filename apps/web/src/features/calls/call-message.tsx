import { CALL_REPLY_TEXTS, type CallReply } from '@foyer/contracts/call-replies';
import { i18n } from '@foyer/contracts/i18n';
import type { IncomingCall } from '@foyer/contracts/visits';
import type { Tone } from '@foyer/design-tokens';
import { TONE_CLASSES } from '@foyer/web-ui/tone-classes';
import type { ReactElement } from 'react';
import type { UnlockAttempt } from '../../components/use-unlock-attempt';
import type { CallMediaControls } from './use-call-media';

interface CallMessageProps extends Pick<CallMediaControls, 'audio'> {
  call: IncomingCall;
  waitingCall: IncomingCall | undefined;
  door: UnlockAttempt | undefined;
  failureReason?: string;
  sentReply?: CallReply;
}

function findMessage({
  call,
  waitingCall,
  door,
  failureReason,
  sentReply,
  audio,
}: CallMessageProps): [Tone, string] | null {
  if (door?.status === 'open') return ['success', i18n.t('Your visitor can come in')];
  if (failureReason) return ['danger', failureReason];
  if (door?.failure) return ['danger', door.failure.reason];
  if (waitingCall) {
    return [
      'info',
      i18n.t('Another visitor is waiting at {kioskName}. End this call to answer.', {
        kioskName: waitingCall.kiosk.name,
      }),
    ];
  }
  if (sentReply) {
    const reply = i18n.t(CALL_REPLY_TEXTS[sentReply]);
    return ['success', i18n.t('The kiosk shows “{reply}”', { reply })];
  }
  if (audio === 'receive_only') {
    return [
      'warning',
      i18n.t('The visitor can’t hear you. Allow the microphone in your browser’s settings.'),
    ];
  }
  if (!call.kiosk.hasMicrophone) {
    return ['warning', i18n.t('The kiosk’s microphone is off, so you can’t hear the visitor.')];
  }
  return null;
}

/** Shows one message at most, so that the visitor stays visible. */
export function CallMessage(props: CallMessageProps): ReactElement | null {
  const message = findMessage(props);
  if (!message) return null;
  const [tone, text] = message;
  return (
    <p
      role="alert"
      className={`rounded-control p-3 text-center font-semibold text-sm ${TONE_CLASSES[tone]}`}
    >
      {text}
    </p>
  );
}
