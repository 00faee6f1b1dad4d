import { eq, type SQL, sql } from 'drizzle-orm';
import type { PgInsertValue } from 'drizzle-orm/pg-core';
import type { Executor } from '#platform/database/database';
import { memberships } from '../memberships/memberships.tables';
import { users } from '../users/users.tables';
import { auditEvents } from './audit-events.tables';

const userName = sql`coalesce(nullif(${users.displayName}, ''), ${users.email}, ${users.phone}, '')`;

export function buildUserName(userId: string): SQL<string> {
  return sql`(select ${userName} from ${users} where ${eq(users.id, userId)})`;
}

export function buildMemberName(membershipId: string): SQL<string> {
  return sql`(select ${userName} from ${memberships}
    join ${users} on ${eq(users.id, memberships.userId)}
    where ${eq(memberships.id, membershipId)})`;
}

export async function insertAuditEvent(
  { orm }: Executor,
  row: PgInsertValue<typeof auditEvents>,
): Promise<void> {
  await orm.insert(auditEvents).values(row);
}
