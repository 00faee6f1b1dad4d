import { and, eq } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { runInBatches } from '#platform/database/run-in-batches';
import {
  type ExpectedResidentRow,
  expectedResidents,
  hasNotJoined,
  isExpectedInCommunity,
} from './expected-residents.tables';
import type { ContactDetails } from './resident-matching';

export type ResidentKey = { communityId: string; residentId: string };

export async function insertResidents(
  { orm }: Transaction,
  rows: (typeof expectedResidents.$inferInsert)[],
): Promise<void> {
  await runInBatches(rows, (batch) => orm.insert(expectedResidents).values(batch));
}

/** Finds only a person who has not joined. */
export async function findResident(
  { orm }: Executor,
  { communityId, residentId }: ResidentKey,
): Promise<ExpectedResidentRow | undefined> {
  const [row] = await orm
    .select()
    .from(expectedResidents)
    .where(and(eq(expectedResidents.id, residentId), isExpectedInCommunity(communityId)));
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
  const linkCount = await orm.$count(
    expectedResidents,
    eq(expectedResidents.membershipId, membershipId),
  );
  return linkCount > 0;
}

export async function linkMembership(
  { orm }: Executor,
  { residentId, membershipId }: { residentId: string; membershipId: string },
): Promise<void> {
  await orm
    .update(expectedResidents)
    .set({ membershipId })
    .where(eq(expectedResidents.id, residentId));
}

export async function updateContactDetails(
  { orm }: Executor,
  residentId: string,
  { displayName, email, phone }: ContactDetails,
): Promise<void> {
  await orm
    .update(expectedResidents)
    .set({ displayName, email, phone })
    .where(eq(expectedResidents.id, residentId));
}

export async function deleteResident({ orm }: Executor, residentId: string): Promise<void> {
  await orm.delete(expectedResidents).where(eq(expectedResidents.id, residentId));
}
