import { and, eq, sql } from 'drizzle-orm';
import type { DeletedAccount } from '#identity/users/users.service';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { createValuePlaceholder, isAnyOf } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import { invites, isUsableInvite } from './invites.tables';

const REVOCATION = { revokedAt: createValuePlaceholder('now'), nextSendAt: null };

const isInCommunity = eq(invites.communityId, sql.placeholder('communityId'));
const isManagerInvite = sql`${invites.role} = 'manager'`;

const revokeInviteQuery = prepareQuery('revoke_invite', (orm) =>
  orm
    .update(invites)
    .set(REVOCATION)
    .where(and(eq(invites.id, sql.placeholder('inviteId')), isInCommunity)),
);

/** Returns whether the community has such an invite. */
export async function revokeInvite(
  executor: Executor,
  key: { communityId: string; inviteId: string },
  now: Date,
): Promise<boolean> {
  const { rowCount } = await revokeInviteQuery(executor).execute({ ...key, now });
  return rowCount === 1;
}

const isCreatedByUser = eq(invites.createdByUserId, sql.placeholder('userId'));
const isAddressedToUser = sql`${invites.email} = (
  select ${users.email} from ${users} where ${users.id} = ${sql.placeholder('userId')})`;

const revokeUsableQuery = prepareQueryVariants(
  'revoke_usable_invites',
  {
    ofUnit: eq(invites.unitId, sql.placeholder('unitId')),
    letters: sql`${isAnyOf(invites.unitId, 'unitIds')} and ${invites.delivery} = 'letter'`,
    ofResidents: isAnyOf(invites.expectedResidentId, 'residentIds'),
    toManagerEmail: sql`${isInCommunity} and ${isManagerInvite}
      and ${invites.email} = ${sql.placeholder('email')}`,
    ofFormerManager: sql`${isInCommunity} and (
      ${isManagerInvite} and (${isCreatedByUser} or ${isAddressedToUser})
      or ${isCreatedByUser} and ${invites.delivery} = 'code')`,
  },
  (orm, condition) => orm.update(invites).set(REVOCATION).where(and(condition, isUsableInvite)),
);

export async function revokeUnitInvites(
  executor: Executor,
  unitId: string,
  now: Date,
): Promise<void> {
  await revokeUsableQuery(executor, 'ofUnit').execute({ unitId, now });
}

export async function revokeLetters(
  executor: Executor,
  unitIds: string[],
  now: Date,
): Promise<void> {
  await revokeUsableQuery(executor, 'letters').execute({ unitIds, now });
}

export async function revokeResidentInvites(
  executor: Executor,
  residentIds: string[],
  now: Date,
): Promise<void> {
  await revokeUsableQuery(executor, 'ofResidents').execute({ residentIds, now });
}

export async function revokeManagerInvitesByEmail(
  executor: Executor,
  recipient: { communityId: string; email: string },
  now: Date,
): Promise<void> {
  await revokeUsableQuery(executor, 'toManagerEmail').execute({ ...recipient, now });
}

/**
 * Revokes the codes that the user created, and the manager invites that they sent or received.
 * Residents' emails and letters stay valid, because they are addressed to other people.
 */
export async function revokeFormerManagerInvites(
  executor: Executor,
  member: { communityId: string; userId: string },
  now: Date,
): Promise<void> {
  await revokeUsableQuery(executor, 'ofFormerManager').execute({ ...member, now });
}

const deleteAccountInvitesQuery = prepareQuery('delete_account_invites', (orm) =>
  orm
    .delete(invites)
    .where(
      and(
        isAnyOf(invites.communityId, 'communityIds'),
        eq(invites.email, sql.placeholder('email')),
      ),
    ),
);

export async function deleteAccountInvites(
  executor: Executor,
  account: DeletedAccount,
): Promise<void> {
  await deleteAccountInvitesQuery(executor).execute(account);
}
