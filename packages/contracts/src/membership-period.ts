import type { Denial } from './denial';
import type { Permission } from './permissions';
import type { Instant } from './wall-clock';

/** From the move-in, inclusive, to the scheduled move-out, exclusive. null leaves that end open. */
export interface MembershipPeriod {
  startsAt: Instant | null;
  endsAt: Instant | null;
}

export const NOT_MOVED_IN: Denial = {
  code: 'not_moved_in',
  reason: /* i18n */ { id: 'denial.not_moved_in', message: 'Your access hasn’t started yet' },
};

/** `doors.open` is included so that an early tap reaches decideAccess, and with it the access log. */
export const PERMISSIONS_BEFORE_MOVE_IN: readonly Permission[] = [
  'community.read',
  'doors.open',
  'membership.edit_own',
  'notifications.read',
  'posts.read',
];

export function hasMovedIn({ startsAt }: Pick<MembershipPeriod, 'startsAt'>, now: Date): boolean {
  return !startsAt || new Date(startsAt) <= now;
}

export function hasMovedOut({ endsAt }: Pick<MembershipPeriod, 'endsAt'>, now: Date): boolean {
  return endsAt ? new Date(endsAt) <= now : false;
}

export function isWithinPeriod(period: MembershipPeriod, now: Date): boolean {
  return hasMovedIn(period, now) && !hasMovedOut(period, now);
}
