import { and, eq } from 'drizzle-orm';
import {
  isActiveMembership,
  isGrantedPermission,
  memberships,
} from '#identity/memberships/memberships.tables';
import type { Executor } from '#platform/database/database';
import type { KeyRow } from './keys.tables';

/** The members who may see `pass`. */
export function selectPassStaff(
  { orm }: Executor,
  pass: KeyRow,
  now: Date,
): Promise<{ membershipId: string; userId: string }[]> {
  return orm
    .select({ membershipId: memberships.id, userId: memberships.userId })
    .from(memberships)
    .where(
      and(
        eq(memberships.communityId, pass.communityId),
        isActiveMembership(now),
        isGrantedPermission('passes.issue'),
        pass.restrictedDoorIds.length > 0 ? isGrantedPermission('doors.open_all') : undefined,
      ),
    );
}
