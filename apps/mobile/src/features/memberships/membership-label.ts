import type { Membership } from '@foyer/contracts/memberships';

/** "Unit 4B", or "Manager" for a member without a unit. */
export function getMembershipLabel({ unit }: Membership): string {
  return unit ? `Unit ${unit.label}` : 'Manager';
}
