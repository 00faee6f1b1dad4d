import { getErrorReason } from '@foyer/api-client/api-error';
import type { CallMediaState } from '@foyer/api-client/call-media-session';
import { CALL_REPLY_TEXTS, type CallReply } from '@foyer/contracts/call-replies';
import { Banner } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import type { ReactElement } from 'react';
import type { DoorActivity } from '../doors/door-activity-store';
import { useWaitingCall } from './call-store';

const MICROPHONE_MESSAGE =
  /* i18n */ 'The visitor can’t hear you. Allow the microphone for Foyer in your phone’s settings.';
const KIOSK_MICROPHONE_MESSAGE =
  /* i18n */ 'The kiosk’s microphone is off, so you can’t hear the visitor.';

interface CallBannerProps extends Pick<CallMediaState, 'audio'> {
  door: DoorActivity | undefined;
  error: Error | null;
  sentReply: CallReply | undefined;
  hasKioskMicrophone: boolean;
}

/** Shows one message at most, so that the visitor stays visible. The door's messages expire. */
export function CallBanner({
  door,
  error,
  sentReply,
  audio,
  hasKioskMicrophone,
}: CallBannerProps): ReactElement | null {
  const { i18n } = useLingui();
  const waitingCall = useWaitingCall();
  if (door?.status === 'open')
    return <Banner tone="success" message={i18n.t('Your visitor can come in')} />;
  if (door?.status === 'failed') return <Banner tone="danger" message={door.reason} />;
  if (door?.status === 'relocked') return <Banner message={door.reason} />;
  if (waitingCall) {
    const message = i18n.t('Another visitor is waiting at {kioskName}. End this call to answer.', {
      kioskName: waitingCall.kiosk.name,
    });
    return <Banner icon="call-outline" message={message} />;
  }
  if (error) return <Banner tone="danger" message={getErrorReason(error)} />;
  if (sentReply) {
    const reply = i18n.t(CALL_REPLY_TEXTS[sentReply]);
    return <Banner tone="success" message={i18n.t('The kiosk shows “{reply}”', { reply })} />;
  }
  if (audio === 'receive_only')
    return <Banner tone="warning" message={i18n.t(MICROPHONE_MESSAGE)} />;
  if (!hasKioskMicrophone)
    return <Banner tone="warning" message={i18n.t(KIOSK_MICROPHONE_MESSAGE)} />;
  return null;
}
