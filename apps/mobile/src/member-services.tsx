import type { ReactElement } from 'react';
import { DoorUpdatesListener } from './features/doors/door-updates-listener';
import { MembershipProvider } from './features/memberships/current-membership';

/** App-wide listeners and overlays. They stay mounted above every screen while a member is signed in. */
export function MemberServices(): ReactElement {
  return (
    <MembershipProvider>
      <DoorUpdatesListener />
    </MembershipProvider>
  );
}
