import type { Membership } from '@foyer/contracts/memberships';
import { listRolesWithPermission, type Permission } from '@foyer/contracts/permissions';
import { and, eq, getTableColumns, inArray, isNull, lte, ne, or } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { communities } from '../communities/communities.tables';
import { units } from '../units/units.tables';
import {
  hasNotMovedOut,
  isActiveMembership,
  isCommunityMember,
  isCurrentMembership,
  type MembershipRow,
  memberships,
  needsAuthenticator,
} from './memberships.tables';

export type MembershipGrant = Pick<MembershipRow, 'userId' | 'communityId' | 'role' | 'unitId'> &
  Partial<Pick<MembershipRow, 'nameOnRecord' | 'startsAt' | 'endsAt'>>;

export type UserMembershipRow = MembershipRow &
  Pick<Membership, 'community' | 'unit' | 'needsAuthenticator'>;

type MembershipKey = { communityId: string } & ({ membershipId: string } | { userId: string });

export function selectUserMemberships(
  { orm }: Executor,
  userId: string,
  now: Date,
): Promise<UserMembershipRow[]> {
  return orm
    .select({
      ...getTableColumns(memberships),
      needsAuthenticator,
      community: communities,
      unit: units,
    })
    .from(memberships)
    .innerJoin(communities, eq(communities.id, memberships.communityId))
    .leftJoin(units, eq(units.id, memberships.unitId))
    .where(and(eq(memberships.userId, userId), hasNotMovedOut(now)))
    .orderBy(memberships.createdAt, memberships.id);
}

export async function findCurrentMembership(
  { orm }: Executor,
  key: MembershipKey,
): Promise<MembershipRow | undefined> {
  const matchesMember =
    'membershipId' in key
      ? eq(memberships.id, key.membershipId)
      : eq(memberships.userId, key.userId);
  const [row] = await orm
    .select()
    .from(memberships)
    .where(and(matchesMember, isCommunityMember(key.communityId)));
  return row;
}

/** Selects current and ended memberships, ordered by communityId. */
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

export async function selectUnitUserIds({ orm }: Executor, unitId: string): Promise<string[]> {
  const rows = await orm
    .select({ userId: memberships.userId })
    .from(memberships)
    .where(and(eq(memberships.unitId, unitId), isCurrentMembership));
  return rows.map((row) => row.userId);
}

/** Counts the other members who have `permission` at `now` and no scheduled move-out. */
export function countRemainingMembers(
  { orm }: Executor,
  { id, communityId }: MembershipRow,
  { permission, now }: { permission: Permission; now: Date },
): Promise<number> {
  return orm.$count(
    memberships,
    and(
      eq(memberships.communityId, communityId),
      ne(memberships.id, id),
      // Not isGrantedPermission: staff who need an authenticator can add one by themselves.
      inArray(memberships.role, listRolesWithPermission(permission)),
      isActiveMembership(now),
      isNull(memberships.endsAt),
    ),
  );
}

/** Selects the memberships whose scheduled move-out has passed but has not been carried out. */
export function selectDueMemberships(
  { orm }: Executor,
  { communityId, now }: { communityId?: string; now: Date },
): Promise<MembershipRow[]> {
  const isInScope = communityId ? isCommunityMember(communityId) : isCurrentMembership;
  const isDue = or(lte(memberships.endsAt, now), lte(memberships.residencyEndsAt, now));
  return orm.select().from(memberships).where(and(isInScope, isDue)).orderBy(memberships.id);
}

export async function insertMembership(
  { orm }: Executor,
  grant: MembershipGrant,
  now: Date,
): Promise<MembershipRow> {
  const row = { ...grant, createdAt: now };
  return getOnlyRow(await orm.insert(memberships).values(row).returning());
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

export async function fillMissingNames(
  { orm }: Executor,
  userId: string,
  nameOnRecord: string,
): Promise<void> {
  await orm
    .update(memberships)
    .set({ nameOnRecord })
    .where(and(eq(memberships.userId, userId), eq(memberships.nameOnRecord, '')));
}
