import type { ReactElement } from 'react';
import { BleServices } from './features/ble/ble-services';
import { DoorUpdatesListener } from './features/doors/door-updates-listener';
import { KeyUpdatesListener } from './features/keys/key-updates-listener';
import { MembershipProvider } from './features/memberships/current-membership';
import { NoticeUpdatesListener } from './features/notices/notice-updates-listener';
import { NotificationsListener } from './features/notifications/notifications-listener';
import { PerksUpdatesListener } from './features/perks/perks-updates-listener';
import { TicketUpdatesListener } from './features/tickets/ticket-updates-listener';
import { VideoUpdatesListener } from './features/videos/video-updates-listener';
import { CallOverlay } from './features/visits/call-overlay';

/** App-wide listeners and overlays. They stay mounted above every screen while a member is signed in. */
export function MemberServices(): ReactElement {
  return (
    <>
      {/* Outside MembershipProvider, so that it stays mounted after the last membership ends. */}
      <BleServices />
      <MembershipProvider>
        <DoorUpdatesListener />
        <NoticeUpdatesListener />
        <NotificationsListener />
        <TicketUpdatesListener />
        <KeyUpdatesListener />
        <PerksUpdatesListener />
        <VideoUpdatesListener />
        <CallOverlay />
      </MembershipProvider>
    </>
  );
}
