import { and, eq, isNull, lte, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { type ContactChangeRow, contactChanges } from './contact-changes.tables';

const isUnconfirmed = isNull(contactChanges.confirmedAt);

export async function replaceUnconfirmedChange(
  { orm }: Transaction,
  row: typeof contactChanges.$inferInsert,
): Promise<void> {
  await orm.delete(contactChanges).where(and(eq(contactChanges.userId, row.userId), isUnconfirmed));
  await orm.insert(contactChanges).values(row);
}

export async function findChange(
  { orm }: Executor,
  id: string,
): Promise<ContactChangeRow | undefined> {
  const [row] = await orm.select().from(contactChanges).where(eq(contactChanges.id, id));
  return row;
}

/** Returns the change with this attempt counted, or undefined if the user has no such change. */
export async function incrementAttemptCount(
  { orm }: Executor,
  userId: string,
  id: string,
): Promise<ContactChangeRow | undefined> {
  const [row] = await orm
    .update(contactChanges)
    .set({ attemptCount: sql`${contactChanges.attemptCount} + 1` })
    .where(and(eq(contactChanges.id, id), eq(contactChanges.userId, userId)))
    .returning();
  return row;
}

export async function markConfirmed({ orm }: Transaction, id: string, now: Date): Promise<void> {
  await orm.update(contactChanges).set({ confirmedAt: now }).where(eq(contactChanges.id, id));
}

export function deleteUserChanges({ orm }: Executor, userId: string): Promise<ContactChangeRow[]> {
  return orm.delete(contactChanges).where(eq(contactChanges.userId, userId)).returning();
}

export async function deleteExpiredChanges({ orm }: Executor, now: Date): Promise<void> {
  await orm.delete(contactChanges).where(and(isUnconfirmed, lte(contactChanges.expiresAt, now)));
}
