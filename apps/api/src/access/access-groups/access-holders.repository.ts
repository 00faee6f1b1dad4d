import type { AccessHolder, AccessHolderQuery } from '@foyer/contracts/access-groups';
import type { MemberAccess } from '@foyer/contracts/door-access';
import { and, count, eq, type SQL, sql } from 'drizzle-orm';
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
import {
  isCommunityMember,
  isMemberUnit,
  memberships,
} from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';

const memberGroupIds = sql`(select ${accessGroupMembers.groupId} from ${accessGroupMembers}
  where ${eq(accessGroupMembers.membershipId, memberships.id)})`;

function matchesHolderQuery(
  communityId: string,
  { search, groupId }: AccessHolderQuery,
): SQL | undefined {
  return and(
    isCommunityMember(communityId),
    groupId ? sql`${groupId} in ${memberGroupIds}` : undefined,
    matchesMemberSearch(search),
  );
}

export async function countHolders(
  { orm }: Executor,
  communityId: string,
  query: AccessHolderQuery,
): Promise<number> {
  const rows = await orm
    .select({ holderCount: count() })
    .from(memberships)
    .leftJoin(users, eq(users.id, memberships.userId))
    .leftJoin(units, isMemberUnit)
    .where(matchesHolderQuery(communityId, query));
  return getOnlyRow(rows).holderCount;
}

export function selectHolderPage(
  { orm }: Executor,
  communityId: string,
  query: AccessHolderQuery,
): Promise<AccessHolder[]> {
  return orm
    .select({
      id: memberships.id,
      displayName: memberships.nameOnRecord,
      role: memberships.role,
      unit: { id: units.id, label: units.label, building: units.building },
      groupIds: sql<string[]>`array${memberGroupIds}`,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .leftJoin(units, isMemberUnit)
    .where(and(matchesHolderQuery(communityId, query), isAfterMemberCursor(query.cursor)))
    .orderBy(memberSortKey)
    .limit(query.limit + 1);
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
