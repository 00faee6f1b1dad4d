import {
  type AccessGroup,
  type CreateAccessGroupInput,
  MAX_ACCESS_GROUP_COUNT,
  type UpdateAccessGroupInput,
} from '@foyer/contracts/access-groups';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { type AuditEntry, AuditService } from '#identity/audit-events/audit.service';
import { lockMembership, lockMemberships } from '#identity/locks';
import {
  ACCESS_GROUP_NAME_CONSTRAINT,
  type AccessGroupRow,
} from '#identity/memberships/access-groups.tables';
import { MembershipsService } from '#identity/memberships/memberships.service';
import { Database, type Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import {
  createConflictError,
  createFieldError,
  createNotFoundError,
} from '#platform/errors/api-error';
import { isConstraintViolation } from '#platform/errors/database-errors';
import type { MemberPrincipal } from '#platform/principals/principals';
import { DoorsService } from '../doors/doors.service';
import * as repository from './access-groups.repository';
import { GroupRemovalsService } from './group-removals.service';

function translateDuplicateName(error: unknown): never {
  if (!isConstraintViolation(error, ACCESS_GROUP_NAME_CONSTRAINT)) throw error;
  throw createFieldError('name', 'Another group already has this name', 'duplicate_access_group');
}

async function lockGroup(
  transaction: Transaction,
  communityId: string,
  groupId: string,
): Promise<AccessGroupRow> {
  const group = await repository.lockGroup(transaction, communityId, groupId);
  if (!group) throw createNotFoundError('group');
  return group;
}

/** Locks the manager's membership with the others, because all are locked in the order of their ids. */
async function lockMembers(
  transaction: Transaction,
  manager: MemberPrincipal,
  membershipIds: string[],
): Promise<void> {
  await lockMemberships(transaction, [manager.membershipId, ...membershipIds]);
  await lockMembership(transaction, manager);
  const memberCount = await repository.countCommunityMembers(
    transaction,
    manager.communityId,
    membershipIds,
  );
  if (memberCount < new Set(membershipIds).size) throw createNotFoundError('person');
}

/** Throws unless each of `doorIds` is a door of the community. */
async function resolveDoors(
  transaction: Transaction,
  communityId: string,
  doorIds: string[],
): Promise<{ doorIds: string[]; doorNames: string[] }> {
  const doors = await repository.selectDoorNames(transaction, communityId, doorIds);
  if (doors.length < new Set(doorIds).size) {
    throw createFieldError('doorIds', 'One of these doors no longer exists');
  }
  return { doorIds: doors.map(({ id }) => id), doorNames: doors.map(({ name }) => name) };
}

function createAdditionEntry(group: AccessGroupRow, membershipIds: string[]): AuditEntry {
  const [membershipId] = membershipIds;
  if (membershipId && membershipIds.length === 1) {
    return {
      action: 'group_member.added',
      subject: { membershipId },
      after: { group: group.name },
    };
  }
  return { action: 'group_members.added', subject: group, after: { people: membershipIds.length } };
}

@Injectable()
export class AccessGroupsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly audit: AuditService,
    private readonly doors: DoorsService,
    private readonly memberships: MembershipsService,
    private readonly removals: GroupRemovalsService,
  ) {}

  onModuleInit(): void {
    this.memberships.membershipEnded.addHandler((transaction, { id }) =>
      repository.deleteMember(transaction, id),
    );
  }

  listGroups(communityId: string): Promise<AccessGroup[]> {
    return repository.selectGroups(this.database, communityId);
  }

  createGroup(manager: MemberPrincipal, input: CreateAccessGroupInput): Promise<AccessGroup> {
    const { communityId } = manager;
    return this.database.runTransaction(async (transaction) => {
      await lockMembership(transaction, manager);
      if ((await repository.countGroups(transaction, communityId)) >= MAX_ACCESS_GROUP_COUNT) {
        throw createConflictError(
          'access_group_limit_reached',
          `A community can have ${MAX_ACCESS_GROUP_COUNT} groups. Delete one to add another.`,
        );
      }
      const { doorIds, doorNames } = await resolveDoors(transaction, communityId, input.doorIds);
      const group = await repository
        .insertGroup(transaction, { communityId, name: input.name, doorIds })
        .catch(translateDuplicateName);
      await this.audit.recordEvent(transaction, manager, {
        action: 'access_group.created',
        subject: group,
        after: { doors: doorNames },
      });
      return { ...group, memberCount: 0 };
    });
  }

  updateGroup(
    manager: MemberPrincipal,
    groupId: string,
    input: UpdateAccessGroupInput,
  ): Promise<AccessGroup> {
    const { communityId } = manager;
    return this.doors.runDoorTransaction(communityId, async (transaction) => {
      await lockMembership(transaction, manager);
      const group = await lockGroup(transaction, communityId, groupId);
      const oldDoors = await repository.selectDoorNames(transaction, communityId, group.doorIds);
      const { doorIds, doorNames } = await resolveDoors(
        transaction,
        communityId,
        input.doorIds ?? oldDoors.map(({ id }) => id),
      );
      const name = input.name ?? group.name;

      const removedDoorIds = group.doorIds.filter((doorId) => !doorIds.includes(doorId));
      await this.removals.removeDoors(transaction, group, removedDoorIds);
      await repository
        .updateGroup(transaction, { ...group, name, doorIds })
        .catch(translateDuplicateName);
      await this.audit.recordEvent(transaction, manager, {
        action: 'access_group.updated',
        subject: { id: groupId, name },
        before: { name: group.name, doors: oldDoors.map((door) => door.name) },
        after: { name, doors: doorNames },
      });
      return getOnlyRow(await repository.selectGroups(transaction, communityId, groupId));
    });
  }

  deleteGroup(manager: MemberPrincipal, groupId: string): Promise<void> {
    return this.doors.runDoorTransaction(manager.communityId, async (transaction) => {
      await lockMembership(transaction, manager);
      const group = await lockGroup(transaction, manager.communityId, groupId);
      await this.removals.removeDoors(transaction, group, group.doorIds);
      await repository.deleteGroup(transaction, groupId);
      await this.audit.recordEvent(transaction, manager, {
        action: 'access_group.deleted',
        subject: group,
      });
    });
  }

  addMembers(manager: MemberPrincipal, groupId: string, membershipIds: string[]): Promise<void> {
    return this.doors.runDoorTransaction(manager.communityId, async (transaction) => {
      await lockMembers(transaction, manager, membershipIds);
      const group = await lockGroup(transaction, manager.communityId, groupId);
      await repository.insertMembers(transaction, groupId, membershipIds);
      await this.audit.recordEvent(transaction, manager, createAdditionEntry(group, membershipIds));
    });
  }

  removeMember(manager: MemberPrincipal, groupId: string, membershipId: string): Promise<void> {
    return this.doors.runDoorTransaction(manager.communityId, async (transaction) => {
      await lockMembers(transaction, manager, [membershipId]);
      const group = await lockGroup(transaction, manager.communityId, groupId);
      await this.removals.removeMember(transaction, group, membershipId);
      await this.audit.recordEvent(transaction, manager, {
        action: 'group_member.removed',
        subject: { membershipId },
        before: { group: group.name },
      });
    });
  }
}
