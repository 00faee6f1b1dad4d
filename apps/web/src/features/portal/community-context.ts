import type { Community } from '@foyer/contracts/communities';
import type { Membership } from '@foyer/contracts/memberships';
import { hasPermission, type Permission } from '@foyer/contracts/permissions';
import { createContext, use } from 'react';

export const MembershipContext = createContext<Membership | null>(null);

/** The user's membership in the community that is selected in the sidebar. */
export function useMembership(): Membership {
  const membership = use(MembershipContext);
  if (!membership) throw new Error('useMembership requires a MembershipContext ancestor');
  return membership;
}

/** The community selected in the sidebar. A page remounts when the selection changes. */
export function useCommunity(): Community {
  return useMembership().community;
}

export function useHasPermission(permission: Permission): boolean {
  return hasPermission(useMembership(), permission);
}
