import { isValidKeyState } from './key-state';
import type { Pass } from './passes';
import { hasPermission } from './permissions';
import type { Role } from './users';

export interface RoleChange {
  previousRole: Role;
  newRole: Role;
}

function canReadPass(role: Role, { restrictedDoorIds }: Pass): boolean {
  if (!hasPermission({ role }, 'passes.issue')) return false;
  return restrictedDoorIds.length === 0 || hasPermission({ role }, 'doors.open_all');
}

/** The valid passes whose link and PIN a member may have kept, although `newRole` cannot read them. */
export function listExposedPasses(passes: Pass[], { previousRole, newRole }: RoleChange): Pass[] {
  return passes
    .filter(({ state }) => isValidKeyState(state))
    .filter((pass) => canReadPass(previousRole, pass) && !canReadPass(newRole, pass));
}
