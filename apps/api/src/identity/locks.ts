import type { Role } from '@foyer/contracts/users';
import { and, eq, inArray } from 'drizzle-orm';
import { acquireAdvisoryLock } from '#platform/database/advisory-lock';
import type { Transaction } from '#platform/database/database';
import { createNotFoundError, createUnauthenticatedError } from '#platform/errors/api-error';
import { createPermissionError } from '#platform/principals/member-requirements';
import type { MemberPrincipal } from '#platform/principals/principals';
import {
  findCurrentMembership,
  selectMembershipHistory,
} from './memberships/memberships.repository';
import {
  isCurrentMembership,
  type MembershipRow,
  memberships,
} from './memberships/memberships.tables';
import { isActiveAccount, users } from './users/users.tables';

// A transaction takes the locks that it needs in this file's order, and before any other row's.
// FOR UPDATE is never used here, because foreign key checks would wait for it.

/** Serializes the batches that apply a community's retention period with changes to its holds. */
export function lockRetention(transaction: Transaction, communityId: string): Promise<void> {
  return acquireAdvisoryLock(transaction, 'retention', communityId);
}

/** Serializes a user's sign-ins, sign-outs, joins and deletion. Throws if the account is deleted. */
export async function lockAccount(
  transaction: Transaction,
  userId: string,
): Promise<typeof users.$inferSelect> {
  const user = await tryLockAccount(transaction, userId);
  if (!user) throw createUnauthenticatedError();
  return user;
}

/** lockAccount for work that is not the user's request. Returns undefined if nobody can sign in. */
export async function tryLockAccount(
  { orm }: Transaction,
  userId: string,
): Promise<typeof users.$inferSelect | undefined> {
  const [user] = await orm
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isActiveAccount))
    .for('no key update');
  return user;
}

/** Serializes changes to a community's buildings, members, expected residents and invites. */
export function lockCommunity(transaction: Transaction, communityId: string): Promise<void> {
  return acquireAdvisoryLock(transaction, 'memberships', communityId);
}

/** lockCommunity for every community that the user has belonged to, in the order of their ids. */
export async function lockUserCommunities(transaction: Transaction, userId: string): Promise<void> {
  for (const { communityId } of await selectMembershipHistory(transaction, userId)) {
    await lockCommunity(transaction, communityId);
  }
}

function requireMembership(membership: MembershipRow | undefined, role?: Role): MembershipRow {
  if (!membership) throw createNotFoundError('membership');
  if (role && membership.role !== role) throw createPermissionError();
  return membership;
}

/**
 * lockCommunity for a member's request. It throws like lockMembership, and needs no row lock because
 * every move-out and change of role takes the community's. A call locks its recipients' rows, so a
 * lock on the member's row would make it wait, or deadlock with a change to another recipient.
 */
export async function lockCommunityAsMember(
  transaction: Transaction,
  { communityId, membershipId, role }: MemberPrincipal,
): Promise<void> {
  await lockCommunity(transaction, communityId);
  requireMembership(await findCurrentMembership(transaction, { communityId, membershipId }), role);
}

/**
 * Serializes a member's writes with their move-out, change of role and account deletion. Throws if
 * the membership has ended, or no longer has the `role` with which the request was authorized.
 */
export async function lockMembership(
  transaction: Transaction,
  { membershipId, role }: { membershipId: string; role?: Role },
): Promise<MembershipRow> {
  return requireMembership(await tryLockMembership(transaction, membershipId), role);
}

/** lockMembership for work that is not the member's request. Returns undefined if it has ended. */
export async function tryLockMembership(
  { orm }: Transaction,
  membershipId: string,
): Promise<MembershipRow | undefined> {
  const [membership] = await orm
    .select()
    .from(memberships)
    .where(and(eq(memberships.id, membershipId), isCurrentMembership))
    .for('no key update');
  return membership;
}

/**
 * For a transaction that changes several memberships. Ending one locks its calls and Bluetooth
 * grants, so the others must be locked before that.
 */
export async function lockMemberships(
  { orm }: Transaction,
  membershipIds: string[],
): Promise<void> {
  if (membershipIds.length === 0) return;
  await orm
    .select({ id: memberships.id })
    .from(memberships)
    .where(inArray(memberships.id, membershipIds))
    .orderBy(memberships.id)
    .for('no key update');
}
