import type { Role } from '@foyer/contracts/users';

const RANK_BY_ROLE: Record<Role, number> = { resident: 0, concierge: 1, technician: 1, manager: 2 };

/** Returns the role of higher rank, and `otherRole` if the ranks are equal. */
export function getBroaderRole(role: Role, otherRole: Role): Role {
  return RANK_BY_ROLE[otherRole] >= RANK_BY_ROLE[role] ? otherRole : role;
}
