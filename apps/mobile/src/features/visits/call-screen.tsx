import { getErrorReason } from '@foyer/api-client/api-error';
import { useAnswerCall, useHangUpCall, useUnlockKioskDoor } from '@foyer/api-client/visits';
import type { IncomingCall } from '@foyer/contracts/visits';
import { Banner, createThemedStyles, RADII, SPACING } from '@foyer/mobile-ui';
import { useKeepAwake } from 'expo-keep-awake';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAdapters } from '../../adapters/adapters';
import { useDoorActivity } from '../doors/door-activity-store';
import { runDoorUnlock } from '../doors/run-door-unlock';
import { MuteButton, SpeakerButton } from './call-audio-controls';
import { CallButton } from './call-button';
import { CallHeader } from './call-header';
import { CallPhoto } from './call-photo';
import { markCallAnswered, removeCall } from './call-store';
import { useCallExpiry } from './use-call-expiry';
import { useCallMedia } from './use-call-media';

// The screen can appear under a moving thumb, whose tap must not let a stranger in.
const OPEN_DOOR_ENABLE_DELAY_MS = 700;

const MICROPHONE_MESSAGE =
  'The visitor can’t hear you. Allow the microphone for Foyer in your phone’s settings.';

export function CallScreen({ call }: { call: IncomingCall }): ReactElement {
  const { visit, kiosk } = call;
  const visitPath = { communityId: visit.communityId, visitId: visit.id };
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { RemoteVideo } = useAdapters().callMedia;
  const { media, startAudio } = useCallMedia(call);
  const answerCall = useAnswerCall(visitPath);
  const hangUpCall = useHangUpCall();
  const unlockDoor = useUnlockKioskDoor(visitPath);
  const door = useDoorActivity(kiosk.doorId);
  const [isOpenDoorEnabled, setOpenDoorEnabled] = useState(false);
  const liveStreamUrl = media.connection === 'connected' ? media.streamUrl : null;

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
    <View style={styles.screen}>
      <StatusBar style="light" />
      {liveStreamUrl && <RemoteVideo streamUrl={liveStreamUrl} />}
      <ScrollView
        alwaysBounceVertical={false}
        style={{ marginTop: insets.top }}
        contentContainerStyle={styles.content}
      >
        <CallHeader call={call} media={media} />
        <CallPhoto photoUrl={call.photoUrl} media={media} hasLiveVideo={liveStreamUrl !== null} />
      </ScrollView>
      <View style={[styles.controls, { marginBottom: insets.bottom + SPACING.sm }]}>
        {door?.status === 'failed' && <Banner tone="danger" message={door.reason} />}
        {answerCall.error && <Banner tone="danger" message={getErrorReason(answerCall.error)} />}
        {media.audio === 'receive_only' && <Banner tone="warning" message={MICROPHONE_MESSAGE} />}
        {media.audio !== 'off' && <SpeakerButton />}
        <View style={styles.buttons}>
          <CallButton
            label={visit.callState === 'ringing' ? 'Decline' : 'Hang up'}
            icon="close"
            tone="danger"
            onPress={handleHangUp}
          />
          <CallButton
            label={door?.status === 'open' ? 'Door open' : 'Open door'}
            icon={door?.status === 'open' ? 'checkmark' : 'lock-open-outline'}
            tone="info"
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
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: SPACING.sm, padding: SPACING.sm },
  controls: {
    gap: SPACING.md,
    marginHorizontal: SPACING.sm,
    padding: SPACING.md,
    borderRadius: RADII.card,
    backgroundColor: colors.overlay,
  },
  buttons: { flexDirection: 'row' },
}));
