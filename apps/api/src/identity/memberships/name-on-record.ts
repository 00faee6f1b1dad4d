import { and, type Column, desc, eq, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { memberships } from './memberships.tables';

function buildLatestMembershipField(
  column: Column,
  userId: SQLWrapper,
  communityId: SQLWrapper,
): SQL<string> {
  return sql`(select ${column} from ${memberships}
    where ${and(eq(memberships.userId, userId), eq(memberships.communityId, communityId))}
    order by ${desc(memberships.createdAt)} limit 1)`;
}

/** For a row that names a user instead of a membership: the name of their latest membership. */
export function buildNameOnRecord(userId: SQLWrapper, communityId: SQLWrapper): SQL<string> {
  return buildLatestMembershipField(memberships.nameOnRecord, userId, communityId);
}

export function buildLatestMembershipId(userId: SQLWrapper, communityId: SQLWrapper): SQL<string> {
  return buildLatestMembershipField(memberships.id, userId, communityId);
}
