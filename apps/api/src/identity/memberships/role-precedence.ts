import { hasPermission, PERMISSIONS } from '@foyer/contracts/permissions';
import type { Role } from '@foyer/contracts/users';

/** Returns `otherRole` if it has every permission of `role`, and otherwise `role`. */
export function getBroaderRole(role: Role, otherRole: Role): Role {
  const permissions = PERMISSIONS.filter((permission) => hasPermission({ role }, permission));
  const isSuperset = permissions.every((permission) =>
    hasPermission({ role: otherRole }, permission),
  );
  return isSuperset ? otherRole : role;
}
