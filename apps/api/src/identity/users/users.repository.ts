import { DELETED_ACCOUNT_NAME } from '@foyer/contracts/erased-names';
import type { Role, UpdateUserInput, User } from '@foyer/contracts/users';
import { and, eq, not, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { isCurrentMembership, memberships } from '../memberships/memberships.tables';
import type { Identifier } from './identifier';
import { isActiveAccount, users } from './users.tables';

export type ProfileRow = Omit<User, 'role' | 'createdAt'> & { createdAt: Date };

const PROFILE_COLUMNS = {
  id: users.id,
  email: users.email,
  phone: users.phone,
  displayName: users.displayName,
  locale: users.locale,
  deviceLocale: users.deviceLocale,
  createdAt: users.createdAt,
};

export async function findUser({ orm }: Executor, userId: string): Promise<ProfileRow | undefined> {
  const [row] = await orm
    .select(PROFILE_COLUMNS)
    .from(users)
    .where(and(eq(users.id, userId), isActiveAccount));
  return row;
}

/** Selects the roles of the user's current memberships, oldest first. */
export async function selectRoles({ orm }: Executor, userId: string): Promise<Role[]> {
  const rows = await orm
    .select({ role: memberships.role })
    .from(memberships)
    .where(and(eq(memberships.userId, userId), isCurrentMembership))
    .orderBy(memberships.createdAt, memberships.id);
  return rows.map((row) => row.role);
}

export async function upsertUser(
  { orm }: Executor,
  { channel, value }: Identifier,
  now: Date,
): Promise<ProfileRow> {
  const rows = await orm
    .insert(users)
    .values({ [channel]: value, createdAt: now })
    // The update changes nothing. Unlike DO NOTHING, it locks and returns the existing row.
    .onConflictDoUpdate({ target: users[channel], set: { createdAt: users.createdAt } })
    .returning(PROFILE_COLUMNS);
  return getOnlyRow(rows);
}

/** Returns the id of a row to which nobody can sign in. */
export async function insertAccountlessUser({ orm }: Executor, now: Date): Promise<string> {
  const rows = await orm.insert(users).values({ createdAt: now }).returning({ id: users.id });
  return getOnlyRow(rows).id;
}

export async function updateContact(
  { orm }: Transaction,
  userId: string,
  { channel, value }: Identifier,
): Promise<void> {
  await orm
    .update(users)
    .set({ [channel]: value })
    .where(eq(users.id, userId));
}

export async function clearContact(
  { orm }: Transaction,
  userId: string,
  channel: Identifier['channel'],
): Promise<{ canSignIn: boolean }> {
  const [user] = await orm
    .update(users)
    .set({ [channel]: null })
    .where(eq(users.id, userId))
    .returning({ canSignIn: sql<boolean>`${isActiveAccount}` });
  return user ?? { canSignIn: false };
}

/** Does nothing for a member who has an account. */
export async function updateAccountlessLocale(
  { orm }: Executor,
  membershipId: string,
  locale: User['locale'],
): Promise<void> {
  await orm
    .update(users)
    .set({ locale })
    .from(memberships)
    .where(
      and(eq(memberships.id, membershipId), eq(users.id, memberships.userId), not(isActiveAccount)),
    );
}

export async function updateProfile(
  { orm }: Executor,
  userId: string,
  changes: UpdateUserInput,
): Promise<ProfileRow | undefined> {
  const [row] = await orm
    .update(users)
    .set(changes)
    .where(and(eq(users.id, userId), isActiveAccount))
    .returning(PROFILE_COLUMNS);
  return row;
}

/** The row stays, because logs and tickets refer to it. Nobody can sign in to it again. */
export async function anonymizeUser({ orm }: Transaction, userId: string): Promise<void> {
  await orm
    .update(users)
    .set({
      displayName: DELETED_ACCOUNT_NAME,
      email: null,
      phone: null,
      locale: null,
      deviceLocale: null,
    })
    .where(eq(users.id, userId));
}
