import type { ReactElement } from 'react';
import { BleServices } from './features/ble/ble-services';
import { DoorResultsListener } from './features/doors/door-results-listener';
import { DoorsPreloader } from './features/doors/doors-preloader';
import { MembershipProvider } from './features/memberships/current-membership';
import { NotificationsListener } from './features/notifications/notifications-listener';
import { useRingPhoneExpiry } from './features/ringing/use-ring-phone';
import { DoorShortcuts } from './features/shortcuts/door-shortcuts';
import { CallOverlay } from './features/visits/call-overlay';

/** App-wide listeners and overlays. They stay mounted above every screen while a member is signed in. */
export function MemberServices(): ReactElement {
  useRingPhoneExpiry();
  return (
    <>
      {/* Outside MembershipProvider, so that it stays mounted after the last membership ends. */}
      <BleServices />
      <MembershipProvider>
        <DoorResultsListener />
        <DoorsPreloader />
        <DoorShortcuts />
        <NotificationsListener />
        <CallOverlay />
      </MembershipProvider>
    </>
  );
}
