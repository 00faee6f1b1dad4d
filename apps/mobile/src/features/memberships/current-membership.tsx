import { useMemberships } from '@foyer/api-client/memberships';
import type { Membership } from '@foyer/contracts/memberships';
import type { Role } from '@foyer/contracts/users';
import { createContext, type PropsWithChildren, type ReactElement, use } from 'react';
import { useSessionToken } from '../auth/session-store';
import { useSelectionStore } from './selection-store';

const MembershipContext = createContext<Membership | null>(null);

/** Falls back to the first membership when none is selected or the selected one has ended. */
function useSelectedMembership(): Membership | undefined {
  const isSignedIn = useSessionToken() !== null;
  const { data: memberships } = useMemberships({ enabled: isSignedIn });
  const communityId = useSelectionStore((state) => state.communityId);
  if (!isSignedIn) return undefined;
  return memberships?.find((item) => item.communityId === communityId) ?? memberships?.[0];
}

/** The role whose route group is shown, or null without a membership. */
export function useActiveRole(): Role | null {
  const membership = useSelectedMembership();
  const preferredRole = useSelectionStore((state) => state.preferredRole);
  if (!membership) return null;
  return canSwitchRole(membership) ? preferredRole : membership.role;
}

export function canSwitchRole(membership: Membership): boolean {
  return membership.role === 'manager' && membership.unit !== null;
}

/** Renders `children` only while there is a membership, so that they never handle its absence. */
export function MembershipProvider({ children }: PropsWithChildren): ReactElement | null {
  const membership = useSelectedMembership();
  if (!membership) return null;
  return <MembershipContext value={membership}>{children}</MembershipContext>;
}

/** The membership in the selected community, with its `community` and `unit`. */
export function useCurrentMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useCurrentMembership requires a MembershipProvider ancestor');
  return membership;
}

/** The selected community's time zone, in which every time is entered and shown. */
export function useTimeZone(): string {
  return useCurrentMembership().community.timezone;
}
