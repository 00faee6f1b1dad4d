import { and, desc, eq, type SQL, type SQLWrapper, sql } from 'drizzle-orm';
import { memberships } from './memberships.tables';

/** For a row that names a user instead of a membership: the name of their latest membership. */
export function buildNameOnRecord(userId: SQLWrapper, communityId: SQLWrapper): SQL<string> {
  return sql`(select ${memberships.nameOnRecord} from ${memberships}
    where ${and(eq(memberships.userId, userId), eq(memberships.communityId, communityId))}
    order by ${desc(memberships.createdAt)} limit 1)`;
}
