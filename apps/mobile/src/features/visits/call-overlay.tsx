import { ThemeProvider } from '@foyer/mobile-ui';
import type { ReactElement } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { CallScreen } from './call-screen';
import { useCurrentCall } from './call-store';
import { useCallEvents } from './use-call-events';
import { useHomeAfterCall } from './use-home-after-call';
import { useRingNotification } from './use-ring-notification';

/** Listens for kiosk calls, and shows the current one above every screen and modal. */
export function CallOverlay(): ReactElement | null {
  useCallEvents();
  useHomeAfterCall();
  const call = useCurrentCall();
  useRingNotification(call);
  if (!call) return null;

  const screen = (
    <ThemeProvider scheme="dark">
      <CallScreen key={call.visit.id} call={call} />
    </ThemeProvider>
  );
  // iOS cannot present a Modal while another one is presented.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{screen}</FullWindowOverlay>;
  // Android's back button must neither hide nor decline the call.
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={() => {}}>
      {screen}
    </Modal>
  );
}
