import { useApiClient } from '@foyer/api-client/context';
import { useAnswerCall, useSendReply, useUnlockKioskDoor } from '@foyer/api-client/visits';
import type { CallReply } from '@foyer/contracts/call-replies';
import type { IncomingCall } from '@foyer/contracts/visits';
import { SPACING, usePressGuard } from '@foyer/mobile-ui';
import { useLingui } from '@lingui/react';
import { useKeepAwake } from 'expo-keep-awake';
import { type ReactElement, useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useDoorActivity } from '../doors/door-activity-store';
import { RelockCountdown } from '../doors/relock-countdown';
import { runDoorUnlock } from '../doors/run-door-unlock';
import { MuteButton, SpeakerButton } from './call-audio-controls';
import { CallBanner } from './call-banner';
import { CallButton, HangUpIcon } from './call-button';
import { CallHeader } from './call-header';
import { CallLayout } from './call-layout';
import { CallPhoto, CallPhotoInset } from './call-photo';
import { CallReplies } from './call-replies';
import { markCallAnswered } from './call-store';
import { hangUpAndRemoveCall } from './hang-up';
import { useCallExpiry } from './use-call-expiry';
import { useCallMedia } from './use-call-media';
import { useRequestedAnswer } from './use-requested-answer';

const COUNTDOWN_SIZE = 52;

export interface CallScreenProps {
  call: IncomingCall;
  /** The screen has just appeared, perhaps under a moving thumb. */
  isPressGuarded: boolean;
}

export function CallScreen({ call, isPressGuarded }: CallScreenProps): ReactElement {
  const { i18n } = useLingui();
  const { visit, kiosk } = call;
  const visitPath = { communityId: visit.communityId, visitId: visit.id };
  const api = useApiClient();
  const { RemoteVideo } = useAdapters().callMedia;
  const { media, startAudio } = useCallMedia(call);
  const answerCall = useAnswerCall(visitPath);
  const sendReply = useSendReply(visitPath);
  const unlockDoor = useUnlockKioskDoor(visitPath);
  const door = useDoorActivity(kiosk.doorId);
  const isMuteGuarded = usePressGuard(media.audio === 'off');
  const liveStreamUrl = media.connection === 'connected' ? media.streamUrl : null;
  const hasLiveVideo = liveStreamUrl !== null;

  useRequestedAnswer(visit.id, handleAccept);
  useCallExpiry(call);
  useKeepAwake(visit.id, { suppressDeactivateWarnings: true });
  useEffect(() => Keyboard.dismiss(), []);

  function handleAccept(): void {
    answerCall.mutate(undefined, {
      onSuccess: () => {
        // This stops the ringtone. A later stop would deactivate the call's audio session on iOS.
        markCallAnswered(visit.id);
        startAudio();
      },
    });
  }

  function handleReply(reply: CallReply): void {
    sendReply.mutate(reply, { onSuccess: () => markCallAnswered(visit.id) });
  }

  function handleOpenDoor(): void {
    void runDoorUnlock({ id: kiosk.doorId, name: kiosk.name }, unlockDoor.mutateAsync);
  }

  const buttons = (
    <>
      <CallButton
        label={visit.callState === 'ringing' ? i18n.t('Decline') : i18n.t('Hang up')}
        icon={<HangUpIcon />}
        tone="danger"
        disabled={isPressGuarded}
        onPress={() => hangUpAndRemoveCall(api, call)}
      />
      <CallButton
        label={door?.status === 'open' ? i18n.t('Door open') : i18n.t('Open door')}
        icon={
          door?.status === 'open' ? (
            <RelockCountdown relocksAtMs={door.relocksAtMs} size={COUNTDOWN_SIZE} />
          ) : (
            'lock-open-outline'
          )
        }
        tone={door?.status === 'open' ? 'success' : 'info'}
        isBusy={door?.status === 'unlocking'}
        disabled={isPressGuarded}
        onPress={handleOpenDoor}
      />
      {/* Mute takes Accept's position, so that a second tap never lands on Open door. */}
      {media.audio === 'off' ? (
        <CallButton
          label={i18n.t({ id: 'call.accept', message: 'Accept' })}
          icon="call-outline"
          tone="success"
          isBusy={answerCall.isPending}
          disabled={isPressGuarded}
          onPress={handleAccept}
        />
      ) : (
        <MuteButton audio={media.audio} disabled={isMuteGuarded} />
      )}
    </>
  );

  return (
    <CallLayout buttons={buttons}>
      <CallHeader call={call} media={media} />
      {hasLiveVideo ? (
        <View style={styles.video}>
          <RemoteVideo streamUrl={liveStreamUrl} />
        </View>
      ) : (
        <CallPhoto photoUrl={call.photoUrl} connection={media.connection} />
      )}
      <View style={styles.accessories}>
        {media.audio !== 'off' && <SpeakerButton />}
        {hasLiveVideo && call.photoUrl ? <CallPhotoInset photoUrl={call.photoUrl} /> : null}
      </View>
      <CallBanner
        door={door}
        error={answerCall.error ?? sendReply.error}
        sentReply={sendReply.isSuccess ? sendReply.variables : undefined}
        audio={media.audio}
        hasKioskMicrophone={kiosk.hasMicrophone}
      />
      <CallReplies disabled={isPressGuarded || sendReply.isPending} onReply={handleReply} />
    </CallLayout>
  );
}

const styles = StyleSheet.create({
  video: { flex: 1, marginHorizontal: -SPACING.md },
  accessories: { flexDirection: 'row', alignItems: 'flex-end' },
});
