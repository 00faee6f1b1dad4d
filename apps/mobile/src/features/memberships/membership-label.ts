import type { Membership } from '@foyer/contracts/memberships';
import { ROLE_LABELS } from '@foyer/contracts/users';

/** "Unit 4B", or the role of a member without a unit. */
export function getMembershipLabel({ unit, role }: Membership): string {
  return unit ? `Unit ${unit.label}` : ROLE_LABELS[role];
}
