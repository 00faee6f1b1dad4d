import type { Membership } from '@foyer/contracts/memberships';
import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import { communities } from '../communities/communities.tables';
import { acquireAdvisoryLock } from '../database/advisory-lock';
import type { Executor, Transaction } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { prepareQuery } from '../database/prepare-query';
import { units } from '../units/units.tables';
import { isCurrentMembership, type MembershipRow, memberships } from './memberships.tables';

const userMembershipsQuery = prepareQuery('user_memberships', (orm) =>
  orm
    .select({ ...getTableColumns(memberships), community: communities, unit: units })
    .from(memberships)
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .leftJoin(units, eq(units.id, memberships.unitId))
    .where(and(eq(memberships.userId, sql.placeholder('userId')), isCurrentMembership))
    .orderBy(memberships.createdAt, memberships.id),
);

export function selectUserMemberships(executor: Executor, userId: string): Promise<Membership[]> {
  return userMembershipsQuery(executor).execute({ userId });
}

export function lockCommunityMemberships(
  transaction: Transaction,
  communityId: string,
): Promise<void> {
  return acquireAdvisoryLock(transaction, 'memberships', communityId);
}

async function findCurrentMembership(
  { orm }: Executor,
  communityId: string,
  condition: SQL,
): Promise<MembershipRow | undefined> {
  const [row] = await orm
    .select()
    .from(memberships)
    .where(and(condition, eq(memberships.communityId, communityId), isCurrentMembership));
  return row;
}

export function findMembershipById(
  executor: Executor,
  communityId: string,
  membershipId: string,
): Promise<MembershipRow | undefined> {
  return findCurrentMembership(executor, communityId, eq(memberships.id, membershipId));
}

export function findMembershipByUser(
  executor: Executor,
  communityId: string,
  userId: string,
): Promise<MembershipRow | undefined> {
  return findCurrentMembership(executor, communityId, eq(memberships.userId, userId));
}

/** Includes ended memberships. The order by community is the order in which to take locks. */
export function selectMembershipHistory(
  { orm }: Executor,
  userId: string,
): Promise<MembershipRow[]> {
  return orm
    .select()
    .from(memberships)
    .where(eq(memberships.userId, userId))
    .orderBy(memberships.communityId);
}

export async function selectCommunityName({ orm }: Executor, communityId: string): Promise<string> {
  return getOnlyRow(await orm.select().from(communities).where(eq(communities.id, communityId)))
    .name;
}

export async function selectUnitUserIds({ orm }: Executor, unitId: string): Promise<string[]> {
  const rows = await orm
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.unitId, unitId), isCurrentMembership));
  return rows.map((row) => row.userId);
}

export async function countManagers({ orm }: Executor, communityId: string): Promise<number> {
  return orm.$count(
    memberships,
    and(
      eq(memberships.communityId, communityId),
      eq(memberships.role, 'manager'),
      isCurrentMembership,
    ),
  );
}

export async function insertMembership(
  { orm }: Executor,
  values: typeof memberships.$inferInsert,
): Promise<MembershipRow> {
  return getOnlyRow(await orm.insert(memberships).values(values).returning());
}

export async function updateMembership(
  { orm }: Executor,
  membershipId: string,
  changes: Partial<MembershipRow>,
): Promise<MembershipRow> {
  return getOnlyRow(
    await orm.update(memberships).set(changes).where(eq(memberships.id, membershipId)).returning(),
  );
}
