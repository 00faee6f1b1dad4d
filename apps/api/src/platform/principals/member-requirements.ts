import {
  hasMovedIn,
  NOT_MOVED_IN,
  PERMISSIONS_BEFORE_MOVE_IN,
} from '@foyer/contracts/membership-period';
import { hasPermission, type Permission, UNIT_PERMISSIONS } from '@foyer/contracts/permissions';
import { createForbiddenError } from '../errors/api-error';
import type { ApiKeyPrincipal, MemberPrincipal, PermissionAccess } from './principals';

export function createPermissionError(): Error {
  return createForbiddenError('managers_only', /* i18n */ 'Only managers can do this');
}

function createUnitRequiredError(): Error {
  return createForbiddenError('unit_required', /* i18n */ 'Only residents of a unit can do this');
}

export function requirePermission(member: MemberPrincipal, permission: Permission): void {
  if (hasPermission(member, permission)) return;
  if (member.needsAuthenticator && hasPermission({ role: member.role }, permission)) {
    throw createForbiddenError(
      'authenticator_required',
      /* i18n */ 'This community requires an authenticator app for staff. Add one to continue.',
    );
  }
  throw UNIT_PERMISSIONS.includes(permission) ? createUnitRequiredError() : createPermissionError();
}

export function requireApiKeyAccess(apiKey: ApiKeyPrincipal, access: PermissionAccess): void {
  if (!access.allowsApiKey) {
    throw createForbiddenError('api_key_not_allowed', 'An API key cannot do this');
  }
  if (!hasPermission(apiKey, access.permission)) throw createPermissionError();
}

/** Throws 403 for a future resident, unless `permission` applies before the move-in. */
export function requireMoveIn(member: MemberPrincipal, permission: Permission, now: Date): void {
  if (hasMovedIn(member, now) || PERMISSIONS_BEFORE_MOVE_IN.includes(permission)) return;
  throw createForbiddenError(NOT_MOVED_IN.code, NOT_MOVED_IN.reason);
}

/** Throws 403 for a member who has no unit. */
export function requireUnitId({ unitId }: Pick<MemberPrincipal, 'unitId'>): string {
  if (!unitId) throw createUnitRequiredError();
  return unitId;
}
