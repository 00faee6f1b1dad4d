import { PressBlocker, ThemeProvider, usePressGuard } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { CallScreen } from './call-screen';
import { useCurrentCall } from './call-store';
import { TestCallScreen } from './test-call-screen';
import { useHangUpOnUnmount } from './use-hang-up-on-unmount';
import { useHomeAfterCall } from './use-home-after-call';

/** Shows the current call above every screen and modal. */
export function CallOverlay(): ReactElement | null {
  useHangUpOnUnmount();
  useHomeAfterCall();
  const call = useCurrentCall();
  const isPressGuarded = usePressGuard(call?.visit.id);
  if (!call && !isPressGuarded) return null;

  const Screen = call?.kind === 'test' ? TestCallScreen : CallScreen;
  const screen = call ? (
    <ThemeProvider scheme="dark">
      <Screen key={call.visit.id} call={call} isPressGuarded={isPressGuarded} />
    </ThemeProvider>
  ) : (
    // A late tap on Hang up must not reach the door tile that is now at its position.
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
