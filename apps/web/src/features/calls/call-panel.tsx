import { getErrorReason } from '@foyer/api-client/api-error';
import { CALL_REPLIES, CALL_REPLY_TEXTS, type CallReply } from '@foyer/contracts/call-replies';
import type { IncomingCall } from '@foyer/contracts/visits';
import { getButtonClasses } from '@foyer/web-ui/button-classes';
import { PressGuard } from '@foyer/web-ui/press-guard';
import { useLingui } from '@lingui/react';
import { DoorOpen, LockOpen, Mic, MicOff, Phone, PhoneOff } from 'lucide-react';
import { type ReactElement, useState, useTransition } from 'react';
import type { UnlockSender } from '../../components/use-unlock-attempt';
import { useUnlockAttempt } from '../../components/use-unlock-attempt';
import { CallMessage } from './call-message';
import { CallPicture } from './call-picture';
import { RoundButton } from './round-button';
import type { CallSocket } from './use-active-calls';
import { type CallMediaControls, useCallMedia } from './use-call-media';

/** A call's requests, sent with a link's token or with the portal's session. */
export interface CallRequests {
  answerCall: () => Promise<unknown>;
  sendReply: (reply: CallReply) => Promise<unknown>;
  sendUnlock: UnlockSender;
  hangUpCall: () => void;
}

interface CallPanelProps {
  call: IncomingCall;
  waitingCall?: IncomingCall;
  socket: CallSocket;
  requests: CallRequests;
  headingTag: 'h1' | 'h2';
}

function getStatusLabel({ kind, visit }: IncomingCall, media: CallMediaControls): string {
  if (media.audio !== 'off')
    return media.connection === 'connected'
      ? /* i18n */ 'Connected'
      : /* i18n */ 'Connecting audio…';
  if (visit.callState !== 'ringing') return /* i18n */ 'Press Accept to talk';
  return kind === 'office' ? /* i18n */ 'Visitor calling the office' : /* i18n */ 'Visitor calling';
}

/** One call, on the call page or in the portal. Its parent must be a flex column. */
export function CallPanel({
  call,
  waitingCall,
  socket,
  requests,
  headingTag: Heading,
}: CallPanelProps): ReactElement {
  const { i18n } = useLingui();
  const media = useCallMedia(call, socket);
  const { attempt: door, unlockDoor, clearAttempt } = useUnlockAttempt();
  const [isAccepting, startAccepting] = useTransition();
  const [result, setResult] = useState<{ sentReply?: CallReply; failureReason?: string }>({});
  const isDoorOpen = door?.status === 'open';

  function showFailure(error: unknown): void {
    setResult({ failureReason: getErrorReason(error) });
  }

  function handleAccept(): void {
    setResult({});
    startAccepting(() => requests.answerCall().then(media.startAudio, showFailure));
  }

  function handleReply(reply: CallReply): void {
    if (door?.failure) clearAttempt();
    requests.sendReply(reply).then(() => setResult({ sentReply: reply }), showFailure);
  }

  function handleOpenDoor(): void {
    if (isDoorOpen) return;
    setResult({});
    void unlockDoor(requests.sendUnlock);
  }

  return (
    <>
      <div className="text-center">
        <p
          aria-live="polite"
          className="font-bold text-text-muted text-xs uppercase tracking-widest"
        >
          {i18n.t(getStatusLabel(call, media))}
        </p>
        <Heading className="text-balance font-bold text-2xl tracking-tight">
          {call.kiosk.name}
        </Heading>
      </div>
      <CallPicture photoUrl={call.photoUrl} videoStream={media.videoStream} />
      <CallMessage
        call={call}
        waitingCall={waitingCall}
        door={door}
        audio={media.audio}
        {...result}
      />
      <fieldset aria-label={i18n.t('Send a reply')} className="flex flex-wrap gap-2 *:grow">
        {CALL_REPLIES.map((reply) => (
          <button
            key={reply}
            type="button"
            onClick={() => handleReply(reply)}
            className={getButtonClasses({ variant: 'secondary', className: 'px-2!' })}
          >
            {i18n.t(CALL_REPLY_TEXTS[reply])}
          </button>
        ))}
      </fieldset>
      <div className="flex">
        <RoundButton
          label={call.visit.callState === 'ringing' ? i18n.t('Decline') : i18n.t('Hang up')}
          icon={PhoneOff}
          tone="danger"
          onClick={requests.hangUpCall}
        />
        <RoundButton
          label={isDoorOpen ? i18n.t('Door open') : i18n.t('Open door')}
          icon={isDoorOpen ? DoorOpen : LockOpen}
          tone={isDoorOpen ? 'success' : 'info'}
          isBusy={door?.status === 'unlocking'}
          onClick={handleOpenDoor}
        />
        <PressGuard contentKey={media.audio === 'off'}>
          {media.audio === 'off' ? (
            <RoundButton
              label={i18n.t('Accept')}
              icon={Phone}
              tone="success"
              isBusy={isAccepting}
              onClick={handleAccept}
            />
          ) : (
            <RoundButton
              label={media.isMuted ? i18n.t('Unmute') : i18n.t('Mute')}
              icon={media.isMuted ? MicOff : Mic}
              tone="neutral"
              isBusy={media.audio === 'starting'}
              onClick={media.toggleMute}
            />
          )}
        </PressGuard>
      </div>
    </>
  );
}
