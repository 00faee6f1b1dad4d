import { hasPermission, type Permission, UNIT_PERMISSIONS } from '@foyer/contracts/permissions';
import { createForbiddenError } from '../errors/api-error';
import type { MemberPrincipal } from './principals';

export function createPermissionError(): Error {
  return createForbiddenError('managers_only', 'Only managers can do this');
}

function createUnitRequiredError(): Error {
  return createForbiddenError('unit_required', 'Only residents of a unit can do this');
}

export function requirePermission(member: MemberPrincipal, permission: Permission): void {
  if (hasPermission(member, permission)) return;
  throw UNIT_PERMISSIONS.includes(permission) ? createUnitRequiredError() : createPermissionError();
}

/** Throws 403 for a member who has no unit. */
export function requireUnitId({ unitId }: Pick<MemberPrincipal, 'unitId'>): string {
  if (!unitId) throw createUnitRequiredError();
  return unitId;
}
