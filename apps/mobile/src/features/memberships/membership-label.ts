import { i18n } from '@foyer/contracts/i18n';
import type { Membership } from '@foyer/contracts/memberships';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { ROLE_LABELS } from '@foyer/contracts/users';

/** "North 4B", or the role of a member without a unit. */
export function getMembershipLabel({ unit, role }: Membership): string {
  return unit ? formatUnitName(unit) : i18n.t(ROLE_LABELS[role]);
}
