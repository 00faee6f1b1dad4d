import { isStaffRole, type Role } from '@foyer/contracts/users';
import { min } from 'date-fns/min';
import type { MembershipRow } from './memberships.tables';

export type MoveOutSchedule = Pick<MembershipRow, 'endsAt' | 'residencyEndsAt'>;

export const NO_MOVE_OUT: MoveOutSchedule = { endsAt: null, residencyEndsAt: null };

/** When the member leaves their unit, whether or not the membership ends then too. */
export function getMoveOutTime({ endsAt, residencyEndsAt }: MoveOutSchedule): Date | null {
  return endsAt && residencyEndsAt ? min([endsAt, residencyEndsAt]) : (endsAt ?? residencyEndsAt);
}

/** A move-out ends a resident's membership, but only the residency of a member of staff. */
export function getMoveOutColumns(role: Role, movesOutAt: Date | null): Partial<MoveOutSchedule> {
  return isStaffRole(role) ? { residencyEndsAt: movesOutAt } : { endsAt: movesOutAt };
}

/** Keeps the time of a scheduled move-out when the member joins or leaves the staff. */
export function getRoleColumns(membership: MembershipRow, role: Role): Partial<MembershipRow> {
  if (isStaffRole(role) === isStaffRole(membership.role)) return { role };
  return { role, ...NO_MOVE_OUT, ...getMoveOutColumns(role, getMoveOutTime(membership)) };
}
