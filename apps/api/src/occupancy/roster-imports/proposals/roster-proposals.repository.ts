import { and, eq, inArray, or, type SQL, sql } from 'drizzle-orm';
import type { ErasedPerson } from '#identity/personal-data/personal-data.service';
import type { Executor, Transaction } from '#platform/database/database';
import { insertRows } from '#platform/database/insert-rows';
import { runInBatches } from '#platform/database/run-in-batches';
import { type RosterProposalRow, rosterProposals } from '../roster-imports.tables';

function hasChangeId(communityId: string, changeIds: string[]): SQL | undefined {
  return and(
    eq(rosterProposals.communityId, communityId),
    inArray(rosterProposals.changeId, changeIds),
  );
}

export function selectProposals(
  { orm }: Executor,
  communityId: string,
): Promise<RosterProposalRow[]> {
  return orm.select().from(rosterProposals).where(eq(rosterProposals.communityId, communityId));
}

export function insertProposals(
  transaction: Transaction,
  rows: (typeof rosterProposals.$inferInsert)[],
): Promise<void> {
  return insertRows(transaction, rosterProposals, rows);
}

export async function deleteProposals(
  { orm }: Transaction,
  communityId: string,
  changeIds: string[],
): Promise<void> {
  await runInBatches(changeIds, (batch) =>
    orm.delete(rosterProposals).where(hasChangeId(communityId, batch)),
  );
}

export async function dismissProposals(
  { orm }: Transaction,
  communityId: string,
  changeIds: string[],
): Promise<void> {
  await orm
    .update(rosterProposals)
    .set({ isDismissed: true })
    .where(hasChangeId(communityId, changeIds));
}

/** A housemate's proposal may quote the account's email address or phone number. */
export async function deletePersonProposals(
  { orm }: Transaction,
  { communityIds, email, phone }: ErasedPerson,
): Promise<void> {
  const hasText = (text: string | null): SQL =>
    sql`strpos(${rosterProposals.proposal}::text, ${text}) > 0`;
  await orm
    .delete(rosterProposals)
    .where(
      and(inArray(rosterProposals.communityId, communityIds), or(hasText(email), hasText(phone))),
    );
}
