import { isStaffRole, ROLES } from '@foyer/contracts/users';
import { and, eq, inArray, or, type SQL } from 'drizzle-orm';
import type { DeletedAccount } from '#identity/users/users.service';
import { users } from '#identity/users/users.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { runInBatches } from '#platform/database/run-in-batches';
import { invites, isUsableInvite } from './invites.tables';

const isStaffInvite = inArray(invites.role, ROLES.filter(isStaffRole));

/** Returns whether the community has such an invite. */
export async function revokeInvite(
  { orm }: Executor,
  { communityId, inviteId }: { communityId: string; inviteId: string },
  now: Date,
): Promise<boolean> {
  const { rowCount } = await orm
    .update(invites)
    .set({ revokedAt: now, nextSendAt: null })
    .where(and(eq(invites.id, inviteId), eq(invites.communityId, communityId)));
  return rowCount === 1;
}

async function revokeUsableInvites(
  { orm }: Executor,
  condition: SQL | undefined,
  now: Date,
): Promise<void> {
  await orm
    .update(invites)
    .set({ revokedAt: now, nextSendAt: null })
    .where(and(condition, isUsableInvite(now)));
}

export function revokeUnitInvites(executor: Executor, unitId: string, now: Date): Promise<void> {
  return revokeUsableInvites(executor, eq(invites.unitId, unitId), now);
}

export async function revokeLetters(
  transaction: Transaction,
  unitIds: string[],
  now: Date,
): Promise<void> {
  await runInBatches(unitIds, (batch) => {
    const condition = and(inArray(invites.unitId, batch), eq(invites.delivery, 'letter'));
    return revokeUsableInvites(transaction, condition, now);
  });
}

export function revokeResidentInvites(
  executor: Executor,
  residentIds: string[],
  now: Date,
): Promise<void> {
  return revokeUsableInvites(executor, inArray(invites.expectedResidentId, residentIds), now);
}

export function revokeStaffInvitesByEmail(
  executor: Executor,
  { communityId, email }: { communityId: string; email: string },
  now: Date,
): Promise<void> {
  const condition = and(
    eq(invites.communityId, communityId),
    isStaffInvite,
    eq(invites.email, email),
  );
  return revokeUsableInvites(executor, condition, now);
}

/**
 * Revokes the codes that the user created, and the staff invites that they sent or received.
 * Residents' emails and letters stay valid, because they are addressed to other people.
 */
export function revokeFormerManagerInvites(
  executor: Executor,
  { communityId, userId }: { communityId: string; userId: string },
  now: Date,
): Promise<void> {
  const userEmail = executor.orm
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, userId));
  const isCreatedByUser = eq(invites.createdByUserId, userId);
  const isKnownToUser = or(
    and(isCreatedByUser, eq(invites.delivery, 'code')),
    and(isStaffInvite, or(isCreatedByUser, eq(invites.email, userEmail))),
  );
  const condition = and(eq(invites.communityId, communityId), isKnownToUser);
  return revokeUsableInvites(executor, condition, now);
}

export async function deleteAccountInvites(
  { orm }: Executor,
  { communityIds, email }: DeletedAccount,
): Promise<void> {
  if (!email) return;
  await orm
    .delete(invites)
    .where(and(inArray(invites.communityId, communityIds), eq(invites.email, email)));
}
