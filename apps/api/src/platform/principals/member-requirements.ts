import { createForbiddenError } from '../errors/api-error';
import type { MemberPrincipal } from './principals';

export function assertManager({ role }: Pick<MemberPrincipal, 'role'>): void {
  if (role !== 'manager') throw createForbiddenError('managers_only', 'Only managers can do this');
}

/** Refuses a manager who has no unit. */
export function getUnitId({ unitId }: Pick<MemberPrincipal, 'unitId'>): string {
  if (!unitId) throw createForbiddenError('unit_required', 'Only residents of a unit can do this');
  return unitId;
}
