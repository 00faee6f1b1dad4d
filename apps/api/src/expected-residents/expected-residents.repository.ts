import { eq, isNotNull, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { memberships } from '../memberships/memberships.tables';
import { units } from '../units/units.tables';
import { users } from '../users/users.tables';
import { expectedResidents } from './expected-residents.tables';
import type { KnownResident, ResidentIdentity } from './resident-matching';

/** Passes the rows as one JSON parameter, so their number is not bound by the parameter limit. */
export async function insertExpectedResidents(
  { orm }: Executor,
  communityId: string,
  residents: ResidentIdentity[],
  now: Date,
): Promise<void> {
  await orm.execute(sql`
    insert into ${expectedResidents} (community_id, unit_id, display_name, email, phone, created_at)
    select ${communityId}, "unitId", "displayName", email, phone, ${now}
    from json_to_recordset(${JSON.stringify(residents)})
      as resident("unitId" uuid, "displayName" text, email text, phone text)`);
}

/**
 * Only an account's email address and phone number identify a person: a household often gives
 * management one address for all of its members.
 */
export function selectKnownResidents(
  { orm }: Executor,
  communityId: string,
): Promise<KnownResident[]> {
  const hasMovedOut = isNotNull(memberships.endedAt).mapWith(Boolean);
  const listedNames = orm
    .select({
      unitId: expectedResidents.unitId,
      displayName: expectedResidents.displayName,
      email: sql<string | null>`null`,
      phone: sql<string | null>`null`,
      hasMovedOut,
    })
    .from(expectedResidents)
    .leftJoin(memberships, eq(memberships.id, expectedResidents.membershipId))
    .where(eq(expectedResidents.communityId, communityId));
  return orm
    .select({
      unitId: units.id,
      displayName: users.displayName,
      email: users.email,
      phone: users.phone,
      hasMovedOut,
    })
    .from(memberships)
    .innerJoin(units, eq(units.id, memberships.unitId))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.communityId, communityId))
    .unionAll(listedNames);
}
