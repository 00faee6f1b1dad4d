import type { MemberAccess } from '@foyer/contracts/door-access';
import { hasMovedIn } from '@foyer/contracts/membership-period';

/** A controller may be offline at the move-out, so no credential is valid outside the membership. */
export function coversLifetime(member: MemberAccess, now: Date, expiresAt: Date): boolean {
  return hasMovedIn(member, now) && (!member.endsAt || expiresAt <= member.endsAt);
}
