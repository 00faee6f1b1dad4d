import { and, eq, inArray, lte, type SQL } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { insertRows } from '#platform/database/insert-rows';
import { runInBatches } from '#platform/database/run-in-batches';
import {
  type ExpectedResidentRow,
  expectedResidents,
  hasNoAccount,
  hasNotJoined,
  isExpectedInCommunity,
} from './expected-residents.tables';

export type ResidentKey = { communityId: string; residentId: string };

export type ResidentChanges = Partial<
  Pick<ExpectedResidentRow, 'displayName' | 'email' | 'phone' | 'locale' | 'startsAt' | 'endsAt'>
>;

export async function insertResidents(
  transaction: Transaction,
  rows: (typeof expectedResidents.$inferInsert)[],
): Promise<void> {
  await insertRows(transaction, expectedResidents, rows);
}

/** Without `condition`, it also finds a person who has joined. */
export async function findResident(
  { orm }: Executor,
  { communityId, residentId }: ResidentKey,
  condition?: SQL,
): Promise<ExpectedResidentRow | undefined> {
  const [row] = await orm
    .select()
    .from(expectedResidents)
    .where(
      and(
        eq(expectedResidents.id, residentId),
        eq(expectedResidents.communityId, communityId),
        condition,
      ),
    );
  return row;
}

export async function findLinkedResident(
  { orm }: Executor,
  membershipId: string,
): Promise<ExpectedResidentRow | undefined> {
  const [row] = await orm
    .select()
    .from(expectedResidents)
    .where(eq(expectedResidents.membershipId, membershipId));
  return row;
}

/** Selects the people who have not joined, and the residents without an account. */
export function selectInvitableResidents(
  { orm }: Executor,
  unitIds: string[],
): Promise<ExpectedResidentRow[]> {
  return orm
    .select()
    .from(expectedResidents)
    .where(and(inArray(expectedResidents.unitId, unitIds), hasNoAccount))
    .orderBy(expectedResidents.createdAt, expectedResidents.displayName);
}

/** Selects the people whose scheduled move-out came before they joined. */
export function selectDueResidents(
  { orm }: Executor,
  { communityId, now }: { communityId?: string; now: Date },
): Promise<ExpectedResidentRow[]> {
  const isInScope = communityId ? isExpectedInCommunity(communityId) : hasNotJoined;
  return orm
    .select()
    .from(expectedResidents)
    .where(and(isInScope, lte(expectedResidents.endsAt, now)));
}

export async function updateResident(
  { orm }: Executor,
  residentId: string,
  changes: Partial<ExpectedResidentRow>,
): Promise<ExpectedResidentRow> {
  return getOnlyRow(
    await orm
      .update(expectedResidents)
      .set(changes)
      .where(eq(expectedResidents.id, residentId))
      .returning(),
  );
}

/** Leaves out people who have joined. */
export async function deleteResidents({ orm }: Transaction, residentIds: string[]): Promise<void> {
  await runInBatches(residentIds, (batch) =>
    orm.delete(expectedResidents).where(and(inArray(expectedResidents.id, batch), hasNotJoined)),
  );
}
