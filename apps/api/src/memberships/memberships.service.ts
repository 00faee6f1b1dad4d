import type { Membership, UpdateMembershipInput } from '@foyer/contracts/memberships';
import type { Role } from '@foyer/contracts/users';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../adapters/clock';
import { Database, type Transaction } from '../database/database';
import { TransactionalEvent } from '../database/transactional-event';
import { createConflictError, createNotFoundError } from '../http/api-error';
import { assertManager } from '../principals/member-requirements';
import type { MemberPrincipal } from '../principals/principals';
import { UserSockets } from '../realtime/user-sockets';
import { UnitsService } from '../units/units.service';
import * as repository from './memberships.repository';
import type { MembershipRow } from './memberships.tables';

type MembershipGrant = Pick<MembershipRow, 'userId' | 'communityId' | 'role' | 'unitId'>;

/** A grant can make a resident a manager or give a manager a unit. It never takes anything away. */
function mergeGrant(
  existing: MembershipRow,
  grant: MembershipGrant,
): Pick<MembershipRow, 'role' | 'unitId'> {
  if (existing.unitId && grant.unitId && existing.unitId !== grant.unitId) {
    throw createConflictError(
      'already_in_another_unit',
      'You already belong to another unit here. Ask your manager to move you out of it first.',
    );
  }
  const role = existing.role === 'manager' ? 'manager' : grant.role;
  const unitId = existing.unitId ?? grant.unitId;
  if (role === existing.role && unitId === existing.unitId) {
    throw createConflictError('already_member', 'You already belong to this community');
  }
  return { role, unitId };
}

@Injectable()
export class MembershipsService implements OnModuleInit {
  readonly membershipEnded = new TransactionalEvent<MembershipRow>();
  /** Published after a change of role. */
  readonly membershipUpdated = new TransactionalEvent<MembershipRow>();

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

  /** Serializes joins and move-outs in the community, until `transaction` ends. */
  lockMemberships(transaction: Transaction, communityId: string): Promise<void> {
    return repository.lockCommunityMemberships(transaction, communityId);
  }

  /** lockMemberships for a write by `member`. Throws if they moved out during their request. */
  async lockAsMember(transaction: Transaction, member: MemberPrincipal): Promise<void> {
    await this.lockMembership(transaction, member.communityId, member.membershipId);
  }

  /** Like lockAsMember, and also throws if `manager` was demoted during their request. */
  async lockAsManager(transaction: Transaction, manager: MemberPrincipal): Promise<void> {
    assertManager(
      await this.lockMembership(transaction, manager.communityId, manager.membershipId),
    );
  }

  async grantMembership(transaction: Transaction, grant: MembershipGrant): Promise<MembershipRow> {
    const { userId, communityId } = grant;
    await this.lockMemberships(transaction, communityId);
    const existing = await repository.findMembershipByUser(transaction, communityId, userId);
    transaction.onCommit(() => {
      this.userSockets.joinCommunityRoom(userId, communityId);
      this.userSockets.emitToUsers([userId], 'memberships:update');
    });
    if (existing)
      return repository.updateMembership(transaction, existing.id, mergeGrant(existing, grant));
    return repository.insertMembership(transaction, { ...grant, createdAt: this.clock.getNow() });
  }

  async updateSettings(
    { userId, membershipId }: MemberPrincipal,
    input: UpdateMembershipInput,
  ): Promise<Membership> {
    await repository.updateMembership(this.database, membershipId, input);
    this.userSockets.emitToUsers([userId], 'memberships:update');
    return this.getMembership(userId, membershipId);
  }

  changeRole(communityId: string, membershipId: string, role: Role): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const membership = await this.lockMembership(transaction, communityId, membershipId);
      if (membership.role === role) return;
      await this.assertNotLastManager(transaction, membership);
      if (!membership.unitId) {
        throw createConflictError(
          'unit_required',
          'This manager has no unit here, so they cannot stay as a resident. Remove them instead.',
        );
      }
      const updatedMembership = await repository.updateMembership(transaction, membershipId, {
        role,
      });
      await this.membershipUpdated.runHandlers(transaction, updatedMembership);
      transaction.onCommit(() =>
        this.userSockets.emitToUsers([membership.userId], 'memberships:update'),
      );
    });
  }

  endMembership(manager: MemberPrincipal, membershipId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const membership = await this.lockMembership(transaction, manager.communityId, membershipId);
      await this.endLockedMembership(transaction, membership, manager.userId);
    });
  }

  /** Ends the user's current memberships, and returns all that they ever had. */
  async endUserMemberships(transaction: Transaction, userId: string): Promise<MembershipRow[]> {
    const history = await repository.selectMembershipHistory(transaction, userId);
    const communityIds = new Set(history.map(({ communityId }) => communityId));
    // All locks come first, because the handlers of membershipEnded take further ones.
    for (const communityId of communityIds) await this.lockMemberships(transaction, communityId);
    for (const communityId of communityIds) {
      const membership = await repository.findMembershipByUser(transaction, communityId, userId);
      if (membership) await this.endLockedMembership(transaction, membership, userId);
    }
    return history;
  }

  private async lockMembership(
    transaction: Transaction,
    communityId: string,
    membershipId: string,
  ): Promise<MembershipRow> {
    await this.lockMemberships(transaction, communityId);
    const membership = await repository.findMembershipById(transaction, communityId, membershipId);
    if (!membership) throw createNotFoundError('membership');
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
    { role, communityId }: MembershipRow,
  ): Promise<void> {
    if (role !== 'manager' || (await repository.countManagers(transaction, communityId)) > 1)
      return;
    const communityName = await repository.selectCommunityName(transaction, communityId);
    throw createConflictError(
      'last_manager',
      `${communityName} needs at least one manager. Add another manager first.`,
    );
  }
}
