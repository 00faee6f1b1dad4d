import type { Membership } from '@foyer/contracts/memberships';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createValuePlaceholder } from '#platform/database/untyped-placeholders';
import { preparePartialUpdate, prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import { communities } from '../communities/communities.tables';
import { units } from '../units/units.tables';
import { buildCommunityLock } from './membership-locks';
import {
  isCurrentManager,
  isCurrentMembership,
  type MembershipRow,
  memberships,
} from './memberships.tables';

export type MembershipGrant = Pick<MembershipRow, 'userId' | 'communityId' | 'role' | 'unitId'>;

type MembershipKey = { communityId: string; membershipId: string };

const hasId = eq(memberships.id, sql.placeholder('membershipId'));
const isOfUser = eq(memberships.userId, sql.placeholder('userId'));
const isInCommunity = eq(memberships.communityId, sql.placeholder('communityId'));

const userMembershipsQuery = prepareQuery('user_memberships', (orm) =>
  orm
    .select({ ...getTableColumns(memberships), community: communities, unit: units })
    .from(memberships)
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .leftJoin(units, eq(units.id, memberships.unitId))
    .where(and(isOfUser, isCurrentMembership))
    .orderBy(memberships.createdAt, memberships.id),
);

export function selectUserMemberships(executor: Executor, userId: string): Promise<Membership[]> {
  return userMembershipsQuery(executor).execute({ userId });
}

const membershipQuery = prepareQueryVariants(
  'current_membership',
  { byId: hasId, byUser: isOfUser },
  (orm, condition) =>
    orm
      .select()
      .from(memberships)
      .where(and(condition, isInCommunity, isCurrentMembership)),
);

export async function findCurrentMembership(
  executor: Executor,
  key: MembershipKey | { communityId: string; userId: string },
): Promise<MembershipRow | undefined> {
  const conditionName = 'membershipId' in key ? 'byId' : 'byUser';
  const [row] = await membershipQuery(executor, conditionName).execute(key);
  return row;
}

const lockUserCommunitiesQuery = prepareQuery('lock_user_communities', (orm) => {
  // Sorting in a subquery makes every caller take the locks in the same order.
  const history = orm
    .select()
    .from(memberships)
    .where(isOfUser)
    .orderBy(memberships.communityId)
    .as('history');
  const { id, communityId, unitId } = history;
  const isLocked = buildCommunityLock(communityId);
  return orm.select({ id, communityId, unitId, isLocked }).from(history);
});

/** Locks every community that the user ever joined. Returns current and ended memberships. */
export function lockUserCommunities(
  transaction: Transaction,
  userId: string,
): Promise<Pick<MembershipRow, 'id' | 'communityId' | 'unitId'>[]> {
  return lockUserCommunitiesQuery(transaction).execute({ userId });
}

const unitUsersQuery = prepareQuery('unit_user_ids', (orm) =>
  orm
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.unitId, sql.placeholder('unitId')), isCurrentMembership)),
);

export async function selectUnitUserIds(executor: Executor, unitId: string): Promise<string[]> {
  const rows = await unitUsersQuery(executor).execute({ unitId });
  return rows.map((row) => row.userId);
}

const managerCountQuery = prepareQuery('manager_count', (orm) =>
  orm
    .select({
      communityName: communities.name,
      managerCount: orm.$count(memberships, and(isInCommunity, isCurrentManager)),
    })
    .from(communities)
    .where(eq(communities.id, sql.placeholder('communityId'))),
);

export async function countManagers(
  executor: Executor,
  communityId: string,
): Promise<{ communityName: string; managerCount: number }> {
  return getOnlyRow(await managerCountQuery(executor).execute({ communityId }));
}

const insertMembershipQuery = prepareQuery('insert_membership', (orm) =>
  orm
    .insert(memberships)
    .values({
      userId: createValuePlaceholder('userId'),
      communityId: createValuePlaceholder('communityId'),
      role: createValuePlaceholder('role'),
      unitId: createValuePlaceholder('unitId'),
      createdAt: createValuePlaceholder('now'),
    })
    .returning(),
);

export async function insertMembership(
  executor: Executor,
  grant: MembershipGrant,
  now: Date,
): Promise<MembershipRow> {
  return getOnlyRow(await insertMembershipQuery(executor).execute({ ...grant, now }));
}

const updateMembershipQuery = preparePartialUpdate('update_membership', (orm, placeholders) =>
  orm.update(memberships).set(placeholders).where(hasId).returning(),
);

export async function updateMembership(
  executor: Executor,
  membershipId: string,
  changes: Partial<MembershipRow>,
): Promise<MembershipRow> {
  const parameters = { ...changes, membershipId };
  return getOnlyRow(await updateMembershipQuery(executor, changes).execute(parameters));
}
