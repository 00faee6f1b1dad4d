import { and, eq, gte, inArray, isNotNull, isNull, lt, or, type SQL } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { isCurrentMembership, memberships } from '../memberships/memberships.tables';
import type { RetentionScope } from '../personal-data/personal-data.service';
import { users } from '../users/users.tables';

/**
 * Selects the unerased residents whose last membership of the community ended before the cutoff,
 * and to whom none of `exemptions` applies. `userId` limits the search to one user.
 */
export async function selectDueUserIds(
  { orm }: Executor,
  { communityId, cutoff, userId }: RetentionScope & { userId?: string },
  exemptions: SQL[],
): Promise<string[]> {
  const isInCommunity = eq(memberships.communityId, communityId);
  const isExpiredResidence = and(
    isInCommunity,
    userId ? eq(memberships.userId, userId) : undefined,
    lt(memberships.endedAt, cutoff),
    isNotNull(memberships.unitId),
    isNull(memberships.erasedAt),
  );
  const candidateIds = orm
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(isExpiredResidence);
  const isStillNeeded = or(isCurrentMembership, gte(memberships.endedAt, cutoff), ...exemptions);
  const keptIds = orm
    .select({ userId: memberships.userId })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(isInCommunity, inArray(memberships.userId, candidateIds), isStillNeeded));
  const rows = await orm
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(isExpiredResidence)
    .except(keptIds);
  return rows.map((row) => row.userId);
}
