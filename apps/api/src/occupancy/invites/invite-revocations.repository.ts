import { STAFF_ROLES } from '@foyer/contracts/users';
import { and, eq, inArray, lte, ne, or, type SQL, sql } from 'drizzle-orm';
import type { ErasedPerson } from '#identity/personal-data/personal-data.service';
import { users } from '#identity/users/users.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { runInBatches } from '#platform/database/run-in-batches';
import { updateUsableInvites } from './invites.repository';
import { type InviteRow, invites } from './invites.tables';

const isStaffInvite = inArray(invites.role, STAFF_ROLES);

/** Returns undefined unless the community has such an invite. */
export async function revokeInvite(
  { orm }: Executor,
  { communityId, inviteId }: { communityId: string; inviteId: string },
  now: Date,
): Promise<InviteRow | undefined> {
  const [row] = await orm
    .update(invites)
    .set({ revokedAt: now, nextSendAt: null })
    .where(and(eq(invites.id, inviteId), eq(invites.communityId, communityId)))
    .returning();
  return row;
}

/** Returns the ids of the revoked invites, as do its callers. */
function revokeUsableInvites(
  executor: Executor,
  condition: SQL | undefined,
  now: Date,
): Promise<string[]> {
  return updateUsableInvites(executor, condition, { revokedAt: now, nextSendAt: null }, now);
}

export function revokeInvites(
  executor: Executor,
  inviteIds: string[],
  now: Date,
): Promise<string[]> {
  return revokeUsableInvites(executor, inArray(invites.id, inviteIds), now);
}

/** A person who no longer lives in `unitId`. */
export interface Leaver {
  unitId: string;
  movedInAt: Date;
  leftAt: Date;
  /** The addresses whose mail they may read. */
  emails: (string | null | undefined)[];
}

/**
 * Revokes the unit's codes that the leaver could know: letters, codes to pass on, and invites sent
 * to their address. A code that was dated for the next household while they lived there survives.
 */
export function revokeLeaverInvites(
  executor: Executor,
  leaver: Leaver,
  now: Date,
): Promise<string[]> {
  const isForNextHousehold = sql`coalesce(${invites.startsAt} > ${invites.createdAt}, false)
    and ${invites.createdAt} >= ${leaver.movedInAt}`;
  const isSharedCode = and(ne(invites.delivery, 'email'), sql`not (${isForNextHousehold})`);
  const isSentToLeaver = inArray(
    invites.email,
    leaver.emails.flatMap((email) => email ?? []),
  );
  const condition = and(
    eq(invites.unitId, leaver.unitId),
    lte(invites.createdAt, leaver.leftAt),
    or(isSharedCode, isSentToLeaver),
  );
  return revokeUsableInvites(executor, condition, now);
}

export async function revokeLetters(
  transaction: Transaction,
  unitIds: string[],
  now: Date,
): Promise<string[]> {
  const idBatches = await runInBatches(unitIds, (batch) => {
    const condition = and(inArray(invites.unitId, batch), eq(invites.delivery, 'letter'));
    return revokeUsableInvites(transaction, condition, now);
  });
  return idBatches.flat();
}

export function revokeResidentInvites(
  executor: Executor,
  residentIds: string[],
  now: Date,
): Promise<string[]> {
  return revokeUsableInvites(executor, inArray(invites.expectedResidentId, residentIds), now);
}

export function revokeStaffInvitesByEmail(
  executor: Executor,
  { communityId, email }: { communityId: string; email: string },
  now: Date,
): Promise<string[]> {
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
): Promise<string[]> {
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

export async function deletePersonInvites(
  { orm }: Executor,
  { communityIds, email }: ErasedPerson,
): Promise<void> {
  if (!email) return;
  await orm
    .delete(invites)
    .where(and(inArray(invites.communityId, communityIds), eq(invites.email, email)));
}
