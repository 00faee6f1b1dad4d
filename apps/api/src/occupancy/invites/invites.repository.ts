import { randomUUID } from 'node:crypto';
import type { InviteQuery } from '@foyer/contracts/invites';
import { STAFF_ROLES } from '@foyer/contracts/users';
import { and, arrayContains, desc, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { PgUpdateSetSource } from 'drizzle-orm/pg-core';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { insertRows } from '#platform/database/insert-rows';
import { buildCursorCondition } from '#platform/database/pagination';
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
        role ? inArray(invites.role, role === 'staff' ? STAFF_ROLES : [role]) : undefined,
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

/** Returns the new invites' ids. */
export async function insertInvites(
  transaction: Transaction,
  newInvites: NewInvite[],
): Promise<string[]> {
  const rows = newInvites.map((invite) => ({ ...invite, id: randomUUID() }));
  await insertRows(transaction, invites, rows);
  return rows.map(({ id }) => id);
}

/** Returns undefined unless the code is usable at `now`. The lock delays a revocation. */
export async function lockUsableInvite(
  { orm }: Transaction,
  codeHash: string,
  now: Date,
): Promise<InviteRow | undefined> {
  const [row] = await orm
    .select()
    .from(invites)
    .where(and(eq(invites.codeHash, codeHash), isUsableInvite(now)))
    .for('no key update');
  return row;
}

/** Returns the ids of the changed invites, as do its callers. */
export async function updateUsableInvites(
  { orm }: Executor,
  condition: SQL | undefined,
  changes: PgUpdateSetSource<typeof invites>,
  now: Date,
): Promise<string[]> {
  const rows = await orm
    .update(invites)
    .set(changes)
    .where(and(condition, isUsableInvite(now)))
    .returning({ id: invites.id });
  return rows.map(({ id }) => id);
}

function incrementUseCount(
  executor: Executor,
  condition: SQL | undefined,
  now: Date,
): Promise<string[]> {
  return updateUsableInvites(executor, condition, { useCount: sql`${invites.useCount} + 1` }, now);
}

/** Does nothing to a letter with recipients, whose uses spendRecipientUse counts. */
export function spendUse(executor: Executor, inviteId: string, now: Date): Promise<string[]> {
  const hasNoRecipients = sql`cardinality(${invites.recipientIds}) = 0`;
  return incrementUseCount(executor, and(eq(invites.id, inviteId), hasNoRecipients), now);
}

/** Spends the person's use of their unit's letter, whichever invite they joined with. */
export function spendRecipientUse(
  executor: Executor,
  resident: { id: string; unitId: string },
  now: Date,
): Promise<string[]> {
  const condition = and(
    eq(invites.unitId, resident.unitId),
    arrayContains(invites.recipientIds, [resident.id]),
  );
  return incrementUseCount(executor, condition, now);
}

export async function transferResidentInvites(
  { orm }: Executor,
  { id, unitId }: { id: string; unitId: string },
): Promise<void> {
  await orm.update(invites).set({ unitId }).where(eq(invites.expectedResidentId, id));
}
