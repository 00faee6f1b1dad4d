import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import type { PgInsertValue } from 'drizzle-orm/pg-core';
import type { Executor } from '#platform/database/database';
import { memberships } from '../memberships/memberships.tables';
import { users } from '../users/users.tables';
import { auditEvents } from './audit-events.tables';

const memberName = sql`coalesce(
  nullif(${memberships.nameOnRecord}, ''), ${users.email}, ${users.phone}, '')`;

function buildLatestMemberName(condition: SQL | undefined): SQL<string> {
  return sql`(select ${memberName} from ${memberships}
    join ${users} on ${eq(users.id, memberships.userId)}
    where ${condition} order by ${desc(memberships.createdAt)} limit 1)`;
}

export function buildUserName(userId: string, communityId: string): SQL<string> {
  return buildLatestMemberName(
    and(eq(memberships.userId, userId), eq(memberships.communityId, communityId)),
  );
}

export function buildMemberName(membershipId: string): SQL<string> {
  return buildLatestMemberName(eq(memberships.id, membershipId));
}

export async function insertAuditEvent(
  { orm }: Executor,
  row: PgInsertValue<typeof auditEvents>,
): Promise<void> {
  await orm.insert(auditEvents).values(row);
}
