import type { AccessHolder, AccessHolderQuery } from '@foyer/contracts/access-groups';
import type { MemberAccess } from '@foyer/contracts/door-access';
import { and, eq, sql } from 'drizzle-orm';
import {
  type AccessGroupRow,
  accessGroupMembers,
  accessGroups,
} from '#identity/memberships/access-groups.tables';
import {
  isAfterMemberCursor,
  matchesMemberSearch,
  memberSortKey,
} from '#identity/memberships/member-list';
import { memberSelection } from '#identity/memberships/member-selection';
import { isCommunityMember, memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';

export function selectHolderPage(
  { orm }: Executor,
  communityId: string,
  { search, groupId, cursor, limit }: AccessHolderQuery,
): Promise<AccessHolder[]> {
  const groupIds = orm
    .select({ id: accessGroupMembers.groupId })
    .from(accessGroupMembers)
    .where(eq(accessGroupMembers.membershipId, memberships.id));
  return orm
    .select({
      id: memberships.id,
      displayName: memberships.nameOnRecord,
      role: memberships.role,
      unit: { label: units.label, building: units.building },
      groupIds: sql<string[]>`array${groupIds}`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(units, eq(units.id, memberships.unitId))
    .where(
      and(
        isCommunityMember(communityId),
        groupId ? sql`${groupId} in ${groupIds}` : undefined,
        matchesMemberSearch(search),
        isAfterMemberCursor(cursor),
      ),
    )
    .orderBy(memberSortKey)
    .limit(limit + 1);
}

export async function findMemberAccess(
  { orm }: Executor,
  communityId: string,
  membershipId: string,
): Promise<MemberAccess | undefined> {
  const [member] = await orm
    .select(memberSelection)
    .from(memberships)
    .where(and(eq(memberships.id, membershipId), isCommunityMember(communityId)));
  return member;
}

export function selectMemberGroups(
  { orm }: Executor,
  membershipId: string,
): Promise<Pick<AccessGroupRow, 'name' | 'doorIds'>[]> {
  return orm
    .select({ name: accessGroups.name, doorIds: accessGroups.doorIds })
    .from(accessGroupMembers)
    .innerJoin(accessGroups, eq(accessGroups.id, accessGroupMembers.groupId))
    .where(eq(accessGroupMembers.membershipId, membershipId))
    .orderBy(accessGroups.name);
}
