import { and, eq, exists, getTableColumns, sql } from 'drizzle-orm';
import { acquireAdvisoryLock } from '../database/advisory-lock';
import type { Executor, Transaction } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { prepareQuery } from '../database/prepare-query';
import { isCurrentMembership, memberships } from '../memberships/memberships.tables';
import type { Identifier } from './identifier';
import { type UserRow, users } from './users.tables';

const isNotDeleted = sql`coalesce(${users.email}, ${users.phone}) is not null`;

const userQuery = prepareQuery('user', (orm) => {
  const managerMemberships = orm
    .select({ id: memberships.id })
    .from(memberships)
    .where(
      and(
        eq(memberships.userId, sql.placeholder('userId')),
        eq(memberships.role, 'manager'),
        isCurrentMembership,
      ),
    );
  return orm
    .select({ ...getTableColumns(users), isManager: exists(managerMemberships).mapWith(Boolean) })
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')));
});

export async function selectUser(
  executor: Executor,
  userId: string,
): Promise<UserRow & { isManager: boolean }> {
  return getOnlyRow(await userQuery(executor).execute({ userId }));
}

/**
 * Returns false for a deleted account. The lock is advisory because a sign-in locks its code's row
 * before the user's, and a deletion would lock them in the opposite order.
 */
export async function lockAccount(transaction: Transaction, userId: string): Promise<boolean> {
  await acquireAdvisoryLock(transaction, 'accounts', userId);
  return (await transaction.orm.$count(users, and(eq(users.id, userId), isNotDeleted))) === 1;
}

/** Returns the id of the user with this identifier, inserting the user if needed. */
export async function upsertUser(
  { orm }: Executor,
  { channel, value }: Identifier,
  now: Date,
): Promise<string> {
  const rows = await orm
    .insert(users)
    .values({ [channel]: value, createdAt: now })
    .onConflictDoUpdate({ target: users[channel], set: { [channel]: value } })
    .returning({ id: users.id });
  return getOnlyRow(rows).id;
}

export async function updateDisplayName(
  { orm }: Executor,
  userId: string,
  displayName: string,
): Promise<void> {
  await orm
    .update(users)
    .set({ displayName })
    .where(and(eq(users.id, userId), isNotDeleted));
}

/** The row stays, because logs and tickets refer to it. Nobody can sign in to it again. */
export async function anonymizeUser({ orm }: Executor, userId: string): Promise<void> {
  await orm
    .update(users)
    .set({ displayName: 'Deleted account', email: null, phone: null })
    .where(eq(users.id, userId));
}
