import { PressBlocker, ThemeProvider, usePressGuard } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { CallScreen } from './call-screen';
import { useCurrentCall } from './call-store';
import { TestCallScreen } from './test-call-screen';
import { useCallEvents } from './use-call-events';
import { useHomeAfterCall } from './use-home-after-call';
import { useRingNotification } from './use-ring-notification';

/** Listens for kiosk calls, and shows the current one above every screen and modal. */
export function CallOverlay(): ReactElement | null {
  useCallEvents();
  useHomeAfterCall();
  const call = useCurrentCall();
  useRingNotification(call);
  const isPressGuarded = usePressGuard(call?.visit.id);
  if (!call && !isPressGuarded) return null;

  const Screen = call?.kind === 'test' ? TestCallScreen : CallScreen;
  const screen = call ? (
    <ThemeProvider scheme="dark">
      <Screen key={call.visit.id} call={call} isPressGuarded={isPressGuarded} />
    </ThemeProvider>
  ) : (
    // A late tap on Hang up must not reach the door tile that has taken its place.
    <PressBlocker />
  );
  // iOS cannot present a Modal while another one is presented.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{screen}</FullWindowOverlay>;
  // Android's back button must neither hide nor decline the call.
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={() => {}}>
      {screen}
    </Modal>
  );
}
