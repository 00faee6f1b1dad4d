import type { AccessGroup } from '@foyer/contracts/access-groups';
import { and, eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import {
  type AccessGroupRow,
  accessGroupMembers,
  accessGroups,
} from '#identity/memberships/access-groups.tables';
import { isCommunityMember, memberships } from '#identity/memberships/memberships.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { runInBatches } from '#platform/database/run-in-batches';
import { type DoorRow, doors, isDoorInService } from '../doors/doors.tables';

/** A retired door stays in doorIds, where it has no effect, and is left out here. */
export function selectGroups(
  { orm }: Executor,
  communityId: string,
  groupId?: string,
): Promise<AccessGroup[]> {
  const doorsInService = orm
    .select({ id: doors.id })
    .from(doors)
    .where(and(sql`${doors.id} = any(${accessGroups.doorIds})`, isDoorInService))
    .orderBy(doors.sortOrder);
  return orm
    .select({
      ...getTableColumns(accessGroups),
      doorIds: sql<string[]>`array${doorsInService}`,
      memberCount: orm.$count(accessGroupMembers, eq(accessGroupMembers.groupId, accessGroups.id)),
    })
    .from(accessGroups)
    .where(
      and(
        eq(accessGroups.communityId, communityId),
        groupId ? eq(accessGroups.id, groupId) : undefined,
      ),
    )
    .orderBy(sql`lower(${accessGroups.name})`);
}

export function countGroups({ orm }: Executor, communityId: string): Promise<number> {
  return orm.$count(accessGroups, eq(accessGroups.communityId, communityId));
}

export async function lockGroup(
  { orm }: Transaction,
  communityId: string,
  groupId: string,
): Promise<AccessGroupRow | undefined> {
  const [row] = await orm
    .select()
    .from(accessGroups)
    .where(and(eq(accessGroups.id, groupId), eq(accessGroups.communityId, communityId)))
    .for('no key update');
  return row;
}

export async function insertGroup(
  { orm }: Executor,
  newGroup: typeof accessGroups.$inferInsert,
): Promise<AccessGroupRow> {
  return getOnlyRow(await orm.insert(accessGroups).values(newGroup).returning());
}

export async function updateGroup(
  { orm }: Executor,
  { id, name, doorIds }: AccessGroupRow,
): Promise<void> {
  await orm.update(accessGroups).set({ name, doorIds }).where(eq(accessGroups.id, id));
}

export async function deleteGroup({ orm }: Executor, groupId: string): Promise<void> {
  await orm.delete(accessGroups).where(eq(accessGroups.id, groupId));
}

/** Those of `doorIds` that are doors of the community and in service. */
export function selectDoorNames(
  { orm }: Executor,
  communityId: string,
  doorIds: string[],
): Promise<Pick<DoorRow, 'id' | 'name'>[]> {
  return orm
    .select({ id: doors.id, name: doors.name })
    .from(doors)
    .where(and(eq(doors.communityId, communityId), inArray(doors.id, doorIds), isDoorInService))
    .orderBy(doors.sortOrder);
}

export function countCommunityMembers(
  { orm }: Executor,
  communityId: string,
  membershipIds: string[],
): Promise<number> {
  return orm.$count(
    memberships,
    and(isCommunityMember(communityId), inArray(memberships.id, membershipIds)),
  );
}

/** Skips those who are in the group already. */
export async function insertMembers(
  { orm }: Transaction,
  groupId: string,
  membershipIds: string[],
): Promise<void> {
  const rows = membershipIds.map((membershipId) => ({ groupId, membershipId }));
  await runInBatches(rows, (batch) =>
    orm.insert(accessGroupMembers).values(batch).onConflictDoNothing(),
  );
}

/** Removes the member from one group, or from all of them without `groupId`. */
export async function deleteMember(
  { orm }: Executor,
  membershipId: string,
  groupId?: string,
): Promise<void> {
  await orm
    .delete(accessGroupMembers)
    .where(
      and(
        eq(accessGroupMembers.membershipId, membershipId),
        groupId ? eq(accessGroupMembers.groupId, groupId) : undefined,
      ),
    );
}
