import type { InviteQuery } from '@foyer/contracts/invites';
import { and, desc, eq, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { buildCursorCondition } from '#platform/database/pagination';
import { runInBatches } from '#platform/database/run-in-batches';
import { type InviteRow, invites, isUsableInvite } from './invites.tables';
import type { InviteScope } from './join-status';

type NewInvite = typeof invites.$inferInsert;

export function selectUsableInvitePage(
  { orm }: Executor,
  { communityId, now }: InviteScope,
  { unitId, role, cursor, limit }: InviteQuery,
): Promise<InviteRow[]> {
  return orm
    .select()
    .from(invites)
    .where(
      and(
        eq(invites.communityId, communityId),
        role ? eq(invites.role, role) : undefined,
        unitId ? eq(invites.unitId, unitId) : undefined,
        isUsableInvite(now),
        buildCursorCondition(cursor, invites.createdAt, invites.id),
      ),
    )
    .orderBy(desc(invites.createdAt), desc(invites.id))
    .limit(limit + 1);
}

export async function findInviteByCode(
  { orm }: Executor,
  codeHash: string,
): Promise<InviteRow | undefined> {
  const [row] = await orm.select().from(invites).where(eq(invites.codeHash, codeHash));
  return row;
}

export async function insertInvite({ orm }: Executor, row: NewInvite): Promise<InviteRow> {
  return getOnlyRow(await orm.insert(invites).values(row).returning());
}

export async function insertInvites({ orm }: Transaction, rows: NewInvite[]): Promise<void> {
  await runInBatches(rows, (batch) => orm.insert(invites).values(batch));
}

/** Counts one use. Returns false unless the code is usable at `now`. */
export async function claimInvite(
  { orm }: Transaction,
  codeHash: string,
  now: Date,
): Promise<boolean> {
  const { rowCount } = await orm
    .update(invites)
    .set({ useCount: sql`${invites.useCount} + 1` })
    .where(and(eq(invites.codeHash, codeHash), isUsableInvite(now)));
  return rowCount === 1;
}
