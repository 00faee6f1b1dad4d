import type { Membership, UpdateMembershipInput } from '@foyer/contracts/memberships';
import { hasPermission } from '@foyer/contracts/permissions';
import { isStaffRole, type Role } from '@foyer/contracts/users';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { createConflictError, createNotFoundError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { UserSockets } from '#platform/realtime/user-sockets';
import { selectCommunity } from '../communities/communities.repository';
import { lockCommunity, lockMembership } from '../locks';
import { UnitsService } from '../units/units.service';
import type { MembershipGrant } from './memberships.repository';
import * as repository from './memberships.repository';
import type { MembershipRow } from './memberships.tables';
import { getBroaderRole } from './role-precedence';

/** A grant can change a member's role or give them a unit. It never demotes or transfers. */
function mergeGrant(
  membership: MembershipRow,
  grant: MembershipGrant,
): Pick<MembershipRow, 'role' | 'unitId'> {
  if (membership.unitId && grant.unitId && membership.unitId !== grant.unitId) {
    throw createConflictError(
      'already_in_another_unit',
      'You already belong to another unit here. Ask your manager to move you out of it first.',
    );
  }
  const role = getBroaderRole(membership.role, grant.role);
  const unitId = membership.unitId ?? grant.unitId;
  if (role === membership.role && unitId === membership.unitId) {
    throw createConflictError('already_member', 'You already belong to this community');
  }
  return { role, unitId };
}

@Injectable()
export class MembershipsService implements OnModuleInit {
  readonly membershipEnded = new TransactionalEvent<MembershipRow>();
  /** Published by every change of a current membership's role, also through an invite. */
  readonly roleChanged = new TransactionalEvent<MembershipRow & { previousRole: Role }>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly units: UnitsService,
    private readonly userSockets: UserSockets,
  ) {}

  onModuleInit(): void {
    this.units.unitUpdated.addHandler(async (transaction, unit) => {
      const userIds = await repository.selectUnitUserIds(transaction, unit.id);
      transaction.onCommit(() => this.userSockets.emitToUsers(userIds, 'memberships:update'));
    });
  }

  listMemberships(userId: string): Promise<Membership[]> {
    return repository.selectUserMemberships(this.database, userId);
  }

  async getMembership(userId: string, membershipId: string): Promise<Membership> {
    const membership = (await this.listMemberships(userId)).find(({ id }) => id === membershipId);
    if (!membership) throw createNotFoundError('membership');
    return membership;
  }

  async getCurrentMembership(
    executor: Executor,
    key: { communityId: string; membershipId: string },
  ): Promise<MembershipRow> {
    const membership = await repository.findCurrentMembership(executor, key);
    if (!membership) throw createNotFoundError('membership');
    return membership;
  }

  /** The caller has locked the account, and the community unless it is new. */
  async grantMembership(transaction: Transaction, grant: MembershipGrant): Promise<MembershipRow> {
    const { userId, communityId } = grant;
    const membership = await repository.findCurrentMembership(transaction, { communityId, userId });
    transaction.onCommit(() => {
      this.userSockets.joinCommunityRoom(userId, communityId);
      this.userSockets.emitToUsers([userId], 'memberships:update');
    });
    if (!membership) return repository.insertMembership(transaction, grant, this.clock.getNow());
    return this.updateRoleAndUnit(transaction, membership, mergeGrant(membership, grant));
  }

  async updateSettings(
    { userId, membershipId }: MemberPrincipal,
    input: UpdateMembershipInput,
  ): Promise<Membership> {
    await repository.updateMembership(this.database, membershipId, input);
    this.userSockets.emitToUsers([userId], 'memberships:update');
    return this.getMembership(userId, membershipId);
  }

  changeRole(manager: MemberPrincipal, membershipId: string, role: Role): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const membership = await this.lockForChange(transaction, manager, membershipId);
      if (membership.role === role) return;
      await this.assertNotLastManager(transaction, membership);
      if (!isStaffRole(role) && !membership.unitId) {
        throw createConflictError(
          'unit_required',
          'This person has no unit here, so they cannot stay as a resident. Remove them instead.',
        );
      }
      await this.updateRoleAndUnit(transaction, membership, { role, unitId: membership.unitId });
      transaction.onCommit(() =>
        this.userSockets.emitToUsers([membership.userId], 'memberships:update'),
      );
    });
  }

  endMembership(manager: MemberPrincipal, membershipId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const membership = await this.lockForChange(transaction, manager, membershipId);
      await this.endLockedMembership(transaction, membership, manager.userId);
    });
  }

  /** Returns every membership that the user ever had. The caller has locked the account. */
  async endUserMemberships(transaction: Transaction, userId: string): Promise<MembershipRow[]> {
    const history = await repository.selectMembershipHistory(transaction, userId);
    // `history` is ordered by communityId, so concurrent callers lock in the same order.
    for (const { communityId } of history) await lockCommunity(transaction, communityId);
    for (const { id: membershipId, communityId } of history) {
      const key = { communityId, membershipId };
      const membership = await repository.findCurrentMembership(transaction, key);
      if (membership) await this.endLockedMembership(transaction, membership, userId);
    }
    return history;
  }

  private async lockForChange(
    transaction: Transaction,
    manager: MemberPrincipal,
    membershipId: string,
  ): Promise<MembershipRow> {
    await lockCommunity(transaction, manager.communityId);
    await lockMembership(transaction, manager);
    const key = { communityId: manager.communityId, membershipId };
    return this.getCurrentMembership(transaction, key);
  }

  private async updateRoleAndUnit(
    transaction: Transaction,
    { id, role: previousRole }: MembershipRow,
    changes: Pick<MembershipRow, 'role' | 'unitId'>,
  ): Promise<MembershipRow> {
    const membership = await repository.updateMembership(transaction, id, changes);
    if (membership.role !== previousRole) {
      await this.roleChanged.runHandlers(transaction, { ...membership, previousRole });
    }
    return membership;
  }

  private async endLockedMembership(
    transaction: Transaction,
    membership: MembershipRow,
    endedByUserId: string,
  ): Promise<void> {
    const { id, unitId, userId } = membership;
    await this.assertNotLastManager(transaction, membership);
    const changes = { endedAt: this.clock.getNow(), endedByUserId };
    const endedMembership = await repository.updateMembership(transaction, id, changes);
    if (unitId) await this.units.discardResidentDirections(transaction, unitId, id);
    await this.membershipEnded.runHandlers(transaction, endedMembership);
    transaction.onCommit(() => this.userSockets.disconnectUser(userId));
  }

  private async assertNotLastManager(
    transaction: Transaction,
    membership: MembershipRow,
  ): Promise<void> {
    if (!hasPermission(membership, 'staff.manage')) return;
    const { communityId } = membership;
    const managerCount = await repository.countMembersWithPermission(
      transaction,
      communityId,
      'staff.manage',
    );
    if (managerCount > 1) return;
    const { name: communityName } = await selectCommunity(transaction, communityId);
    throw createConflictError(
      'last_manager',
      `${communityName} needs at least one manager. Add another manager first.`,
    );
  }
}
