import { useMemberships } from '@foyer/api-client/memberships';
import type { AppView } from '@foyer/contracts/app-views';
import { hasMovedIn, PERMISSIONS_BEFORE_MOVE_IN } from '@foyer/contracts/membership-period';
import type { Membership } from '@foyer/contracts/memberships';
import { hasPermission, type Permission } from '@foyer/contracts/permissions';
import { isStaffRole } from '@foyer/contracts/users';
import { createContext, type PropsWithChildren, type ReactElement, use, useEffect } from 'react';
import { useTimeDependentValue } from '../../use-time-dependent-value';
import { useSessionToken } from '../auth/session-store';
import { reconcileSelection, usePreferredView, useSelectionStore } from './selection-store';

const MembershipContext = createContext<Membership | null>(null);
const HasMovedInContext = createContext(false);

/** Falls back to the first membership when none is selected or the selected one has ended. */
function useSelectedMembership(): Membership | undefined {
  const isSignedIn = useSessionToken() !== null;
  const { data: memberships } = useMemberships({ enabled: isSignedIn });
  const communityId = useSelectionStore((state) => state.communityId);
  if (!isSignedIn) return undefined;
  return memberships?.find((item) => item.communityId === communityId) ?? memberships?.[0];
}

/**
 * true from the end of the selected membership until another is selected. Every screen unmounts
 * meanwhile, so that no open form is sent to another community.
 */
export function useHasSelectionEnded(): boolean {
  const membership = useSelectedMembership();
  const communityId = useSelectionStore((state) => state.communityId);
  return membership !== undefined && communityId !== null && membership.communityId !== communityId;
}

export function useSelectionReconciliation(): void {
  const isSignedIn = useSessionToken() !== null;
  const { data: memberships } = useMemberships({ enabled: isSignedIn });
  const communityId = useSelectionStore((state) => state.communityId);

  useEffect(() => {
    if (isSignedIn && memberships) reconcileSelection(memberships, communityId);
  }, [isSignedIn, memberships, communityId]);
}

function listAvailableViews(membership: Membership): AppView[] {
  const views: AppView[] = [];
  if (membership.unit) views.push('resident');
  if (isStaffRole(membership.role)) views.push('manager');
  return views;
}

/** The view whose route group is shown, or null without a membership. */
export function useActiveView(): AppView | null {
  const membership = useSelectedMembership();
  const preferredView = usePreferredView();
  const views = membership ? listAvailableViews(membership) : [];
  return views.includes(preferredView) ? preferredView : (views[0] ?? null);
}

export function canSwitchView(membership: Membership): boolean {
  return listAvailableViews(membership).length > 1;
}

/** Renders `children` only while there is a membership, so that they never handle its absence. */
export function MembershipProvider({ children }: PropsWithChildren): ReactElement | null {
  const membership = useSelectedMembership();
  const hasMemberMovedIn = useTimeDependentValue(
    (now) => membership !== undefined && hasMovedIn(membership, now),
  );
  if (!membership) return null;
  return (
    <MembershipContext value={membership}>
      <HasMovedInContext value={hasMemberMovedIn}>{children}</HasMovedInContext>
    </MembershipContext>
  );
}

/** The membership in the selected community, with its `community` and `unit`. */
export function useCurrentMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useCurrentMembership requires a MembershipProvider ancestor');
  return membership;
}

/** false for a future resident, and for staff who have not started. */
export function useHasMovedIn(): boolean {
  return use(HasMovedInContext);
}

/** The returned function tells whether the API grants the member `permission` now. */
export function usePermissionCheck(): (permission: Permission) => boolean {
  const membership = useCurrentMembership();
  const hasMemberMovedIn = useHasMovedIn();
  return (permission) =>
    hasPermission(membership, permission) &&
    (hasMemberMovedIn || PERMISSIONS_BEFORE_MOVE_IN.includes(permission));
}

export function useHasPermission(permission: Permission): boolean {
  const isGranted = usePermissionCheck();
  return isGranted(permission);
}

/** Whether to show a staff control that needs `permission`. The resident view shows none. */
export function useHasStaffPermission(permission: Permission): boolean {
  const isGranted = useHasPermission(permission);
  return useActiveView() === 'manager' && isGranted;
}

/** The selected community's time zone, in which every time is entered and shown. */
export function useTimeZone(): string {
  return useCurrentMembership().community.timezone;
}
