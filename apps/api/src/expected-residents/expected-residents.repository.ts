import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import {
  type ExpectedResidentRow,
  expectedResidents,
  hasNotJoined,
} from './expected-residents.tables';
import type { ResidentIdentity } from './resident-matching';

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

export async function insertResident(
  { orm }: Executor,
  values: typeof expectedResidents.$inferInsert,
): Promise<ExpectedResidentRow> {
  return getOnlyRow(await orm.insert(expectedResidents).values(values).returning());
}

/** Finds only a person who has not joined. */
export async function findResident(
  { orm }: Executor,
  communityId: string,
  residentId: string,
): Promise<ExpectedResidentRow | undefined> {
  const isInCommunity = eq(expectedResidents.communityId, communityId);
  const [row] = await orm
    .select()
    .from(expectedResidents)
    .where(and(eq(expectedResidents.id, residentId), isInCommunity, hasNotJoined));
  return row;
}

/** Selects only the people who have not joined. */
export function selectUnitResidents(
  { orm }: Executor,
  unitId: string,
): Promise<ExpectedResidentRow[]> {
  return orm
    .select()
    .from(expectedResidents)
    .where(and(eq(expectedResidents.unitId, unitId), hasNotJoined));
}

export async function isMembershipLinked(
  { orm }: Executor,
  membershipId: string,
): Promise<boolean> {
  const isLinked = eq(expectedResidents.membershipId, membershipId);
  return (await orm.$count(expectedResidents, isLinked)) > 0;
}

export async function updateResident(
  { orm }: Executor,
  residentId: string,
  changes: Partial<ExpectedResidentRow>,
): Promise<ExpectedResidentRow> {
  const isResident = eq(expectedResidents.id, residentId);
  return getOnlyRow(await orm.update(expectedResidents).set(changes).where(isResident).returning());
}

export async function deleteResident({ orm }: Executor, residentId: string): Promise<void> {
  await orm.delete(expectedResidents).where(eq(expectedResidents.id, residentId));
}
