import { STAFF_ROLES } from '@foyer/contracts/users';
import { and, arrayContains, eq, inArray, lt, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import {
  isCurrentMembership,
  type MembershipRow,
  memberships,
} from '../memberships/memberships.tables';
import type { Identifier } from '../users/identifier';
import { users } from '../users/users.tables';
import {
  type AuthenticatorRow,
  authenticatorSetups,
  authenticators,
} from './authenticators.tables';

export async function findAuthenticator(
  { orm }: Executor,
  userId: string,
): Promise<AuthenticatorRow | undefined> {
  const [row] = await orm.select().from(authenticators).where(eq(authenticators.userId, userId));
  return row;
}

export async function findAuthenticatorUserId(
  { orm }: Executor,
  { channel, value }: Identifier,
): Promise<string | undefined> {
  const [row] = await orm
    .select({ userId: users.id })
    .from(authenticators)
    .innerJoin(users, eq(users.id, authenticators.userId))
    .where(eq(users[channel], value));
  return row?.userId;
}

export async function upsertAuthenticator({ orm }: Executor, row: AuthenticatorRow): Promise<void> {
  await orm
    .insert(authenticators)
    .values(row)
    .onConflictDoUpdate({ target: authenticators.userId, set: row });
}

export async function deleteAuthenticator({ orm }: Executor, userId: string): Promise<void> {
  await orm.delete(authenticators).where(eq(authenticators.userId, userId));
}

/** Returns false if a code of this or a later time step has been accepted. */
export async function consumeTimeStep(
  { orm }: Executor,
  userId: string,
  timeStep: number,
): Promise<boolean> {
  const { rowCount } = await orm
    .update(authenticators)
    .set({ lastTimeStep: timeStep })
    .where(and(eq(authenticators.userId, userId), lt(authenticators.lastTimeStep, timeStep)));
  return rowCount === 1;
}

/** Returns whether the user had such a code. */
export async function consumeRecoveryCode(
  { orm }: Executor,
  userId: string,
  codeHash: string,
): Promise<boolean> {
  const { recoveryCodeHashes } = authenticators;
  const { rowCount } = await orm
    .update(authenticators)
    .set({ recoveryCodeHashes: sql`array_remove(${recoveryCodeHashes}, ${codeHash})` })
    .where(and(eq(authenticators.userId, userId), arrayContains(recoveryCodeHashes, [codeHash])));
  return rowCount === 1;
}

export async function upsertSetup(
  { orm }: Executor,
  row: typeof authenticatorSetups.$inferSelect,
): Promise<void> {
  await orm
    .insert(authenticatorSetups)
    .values(row)
    .onConflictDoUpdate({ target: authenticatorSetups.userId, set: row });
}

/** Returns the encrypted secret of the deleted setup. */
export async function deleteSetup({ orm }: Executor, userId: string): Promise<string | undefined> {
  const [row] = await orm
    .delete(authenticatorSetups)
    .where(eq(authenticatorSetups.userId, userId))
    .returning();
  return row?.encryptedSecret;
}

export function lockStaffMemberships(
  { orm }: Transaction,
  scope: { userId: string } | { communityId: string },
): Promise<MembershipRow[]> {
  const isInScope =
    'userId' in scope
      ? eq(memberships.userId, scope.userId)
      : eq(memberships.communityId, scope.communityId);
  return orm
    .select()
    .from(memberships)
    .where(and(isInScope, isCurrentMembership, inArray(memberships.role, STAFF_ROLES)))
    .orderBy(memberships.id)
    .for('no key update');
}
