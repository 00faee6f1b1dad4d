import type { Membership } from '@foyer/contracts/memberships';
import { isStaffRole } from '@foyer/contracts/users';

export function canUsePortal(membership: Membership): boolean {
  return isStaffRole(membership.role);
}
