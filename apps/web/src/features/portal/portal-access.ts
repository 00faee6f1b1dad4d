import type { Membership } from '@foyer/contracts/memberships';
import { hasPermission } from '@foyer/contracts/permissions';

export function canUsePortal(membership: Membership): boolean {
  return hasPermission(membership, 'community.manage');
}
