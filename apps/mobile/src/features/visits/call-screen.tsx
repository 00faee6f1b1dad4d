import { useAnswerCall, useHangUpCall, useUnlockKioskDoor } from '@foyer/api-client/visits';
import type { IncomingCall } from '@foyer/contracts/visits';
import { CompactTextProvider, createThemedStyles, SPACING } from '@foyer/mobile-ui';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useAdapters } from '../../adapters/adapters';
import { useDoorActivity } from '../doors/door-activity-store';
import { RelockCountdown } from '../doors/relock-countdown';
import { runDoorUnlock } from '../doors/run-door-unlock';
import { MuteButton, SpeakerButton } from './call-audio-controls';
import { CallBanner } from './call-banner';
import { CallButton, HangUpIcon } from './call-button';
import { CallHeader } from './call-header';
import { CallPhoto, CallPhotoInset } from './call-photo';
import { CallScrim } from './call-scrim';
import { markCallAnswered, removeCall } from './call-store';
import { useCallExpiry } from './use-call-expiry';
import { useCallMedia } from './use-call-media';

// The screen can appear under a moving thumb, whose tap must not let a stranger in.
const OPEN_DOOR_ENABLE_DELAY_MS = 700;

const COUNTDOWN_SIZE = 52;

export function CallScreen({ call }: { call: IncomingCall }): ReactElement {
  const { visit, kiosk } = call;
  const visitPath = { communityId: visit.communityId, visitId: visit.id };
  const styles = useStyles();
  const { RemoteVideo } = useAdapters().callMedia;
  const { media, startAudio } = useCallMedia(call);
  const answerCall = useAnswerCall(visitPath);
  const hangUpCall = useHangUpCall();
  const unlockDoor = useUnlockKioskDoor(visitPath);
  const door = useDoorActivity(kiosk.doorId);
  const [isOpenDoorEnabled, setOpenDoorEnabled] = useState(false);
  const liveStreamUrl = media.connection === 'connected' ? media.streamUrl : null;
  const hasLiveVideo = liveStreamUrl !== null;

  useCallExpiry(call);
  useKeepAwake(visit.id, { suppressDeactivateWarnings: true });
  useEffect(() => {
    Keyboard.dismiss();
    const timer = setTimeout(() => setOpenDoorEnabled(true), OPEN_DOOR_ENABLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function handleAccept(): void {
    answerCall.mutate(undefined, {
      onSuccess: () => {
        markCallAnswered(visit.id);
        startAudio();
      },
    });
  }

  function handleHangUp(): void {
    hangUpCall.mutate(visitPath);
    removeCall(visit.id);
  }

  function handleOpenDoor(): void {
    void runDoorUnlock({ id: kiosk.doorId, name: kiosk.name }, unlockDoor.mutateAsync);
  }

  return (
    <CompactTextProvider>
      <View style={styles.screen}>
        <StatusBar style="light" />
        {liveStreamUrl && <RemoteVideo streamUrl={liveStreamUrl} />}
        <CallScrim edge="top" hasFade={hasLiveVideo}>
          <CallHeader call={call} media={media} />
        </CallScrim>
        <View style={styles.content}>
          {!hasLiveVideo && <CallPhoto photoUrl={call.photoUrl} connection={media.connection} />}
          <View style={styles.accessories}>
            {media.audio !== 'off' && <SpeakerButton />}
            {hasLiveVideo && call.photoUrl ? <CallPhotoInset photoUrl={call.photoUrl} /> : null}
          </View>
          <CallBanner door={door} answerError={answerCall.error} audio={media.audio} />
        </View>
        <CallScrim edge="bottom" hasFade={hasLiveVideo}>
          <View style={styles.buttons}>
            <CallButton
              label={visit.callState === 'ringing' ? 'Decline' : 'Hang up'}
              icon={<HangUpIcon />}
              tone="danger"
              onPress={handleHangUp}
            />
            <CallButton
              label={door?.status === 'open' ? 'Door open' : 'Open door'}
              icon={
                door?.status === 'open' ? (
                  <RelockCountdown relocksAtMs={door.relocksAtMs} size={COUNTDOWN_SIZE} />
                ) : (
                  'lock-open-outline'
                )
              }
              tone={door?.status === 'open' ? 'success' : 'info'}
              isBusy={door?.status === 'unlocking'}
              disabled={!isOpenDoorEnabled}
              onPress={handleOpenDoor}
            />
            {/* Mute takes Accept's position, so that a second tap never lands on Open door. */}
            {media.audio === 'off' ? (
              <CallButton
                label="Accept"
                icon="call-outline"
                tone="success"
                isBusy={answerCall.isPending}
                onPress={handleAccept}
              />
            ) : (
              <MuteButton audio={media.audio} />
            )}
          </View>
        </CallScrim>
      </View>
    </CompactTextProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  // zIndex draws it above the fade of the bottom scrim.
  content: {
    flex: 1,
    justifyContent: 'flex-end',
    gap: SPACING.xs,
    zIndex: 1,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  accessories: { flexDirection: 'row', alignItems: 'flex-end' },
  buttons: { flexDirection: 'row' },
}));
