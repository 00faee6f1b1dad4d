import { hasMovedIn, hasMovedOut } from '@foyer/contracts/membership-period';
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
import { lockAccount } from '../locks';
import { UnitsService } from '../units/units.service';
import { UsersService } from '../users/users.service';
import type { MembershipGrant } from './memberships.repository';
import * as repository from './memberships.repository';
import type { MembershipRow } from './memberships.tables';
import { getMoveOutColumns, getRoleColumns } from './move-out-schedule';
import { formatPeriod } from './period-fields';
import { getBroaderRole } from './role-precedence';

function createAlreadyMemberError(): Error {
  return createConflictError('already_member', /* i18n */ 'You already belong to this community');
}

/** A grant can change a member's role or give them a unit. It never demotes or transfers. */
function mergeGrant(
  membership: MembershipRow,
  grant: MembershipGrant,
  now: Date,
): Partial<MembershipRow> {
  if (membership.unitId && grant.unitId && membership.unitId !== grant.unitId) {
    throw createConflictError(
      'already_in_another_unit',
      /* i18n */ 'You already belong to another unit here. Ask your manager to move you out of it first.',
    );
  }
  const role = getBroaderRole(membership.role, grant.role);
  const unitId = membership.unitId ?? grant.unitId;
  if (role === membership.role && unitId === membership.unitId) {
    throw createAlreadyMemberError();
  }
  // A membership has one period, so a later move-in would suspend the access that it already gives.
  if (!hasMovedIn({ startsAt: grant.startsAt ?? null }, now)) {
    throw createConflictError(
      'starts_later',
      /* i18n */ 'You already belong to this community, and this invite starts later. Enter it on that day.',
    );
  }
  const moveOut = membership.unitId ? {} : getMoveOutColumns(role, grant.endsAt ?? null);
  return { ...getRoleColumns(membership, role), unitId, ...moveOut };
}

/** Before the move-in, the unit's directions are left out: the outgoing household may have written them. */
function toMembership(row: repository.UserMembershipRow, now: Date): Membership {
  const unit = row.unit && !hasMovedIn(row, now) ? { ...row.unit, directionsText: '' } : row.unit;
  const privacyAcceptedAt = row.privacyAcceptedAt?.toISOString() ?? null;
  return { ...row, ...formatPeriod(row), privacyAcceptedAt, unit };
}

function hasSamePeriod(first: MembershipRow, second: MembershipRow): boolean {
  return (['startsAt', 'endsAt', 'residencyEndsAt'] as const).every(
    (name) => first[name]?.getTime() === second[name]?.getTime(),
  );
}

@Injectable()
export class MembershipsService implements OnModuleInit {
  readonly membershipEnded = new TransactionalEvent<MembershipRow>();
  /**
   * Published by every change of a current membership's role, also through an invite. It is also
   * published, with an unchanged role, when `needsAuthenticator` may have changed.
   */
  readonly roleChanged = new TransactionalEvent<MembershipRow & { previousRole: Role }>();
  /** Published by a transfer, and with a null unitId by the move-out of a member of staff. */
  readonly unitChanged = new TransactionalEvent<MembershipRow & { previousUnitId: string }>();
  /** Published when a move-in date or a scheduled move-out is set, changed or removed. */
  readonly periodChanged = new TransactionalEvent<MembershipRow & { previous: MembershipRow }>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly units: UnitsService,
    private readonly userSockets: UserSockets,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.units.unitUpdated.addHandler(async (transaction, unit) => {
      const userIds = await repository.selectUnitUserIds(transaction, unit.id);
      transaction.onCommit(() => this.userSockets.emitToUsers(userIds, 'memberships:update'));
    });
    // The first name of a user who joined without one, such as a community's first manager.
    this.users.nameChanged.addHandler((transaction, { id, displayName }) =>
      repository.fillMissingNames(transaction, id, displayName),
    );
  }

  async listMemberships(userId: string): Promise<Membership[]> {
    const now = this.clock.getNow();
    const rows = await repository.selectUserMemberships(this.database, userId, now);
    return rows.map((row) => toMembership(row, now));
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
    if (!membership || hasMovedOut(membership, this.clock.getNow()))
      throw createNotFoundError('membership');
    return membership;
  }

  /** The caller has locked the account, and the community unless it is new. */
  async grantMembership(transaction: Transaction, grant: MembershipGrant): Promise<MembershipRow> {
    const { userId, communityId } = grant;
    const membership = await repository.findCurrentMembership(transaction, { communityId, userId });
    const now = this.clock.getNow();
    if (membership)
      return this.saveChanges(transaction, membership, mergeGrant(membership, grant, now));

    const nameOnRecord = grant.nameOnRecord ?? (await lockAccount(transaction, userId)).displayName;
    transaction.onCommit(() => {
      this.userSockets.joinCommunityRoom(userId, communityId);
      this.userSockets.emitToUsers([userId], 'memberships:update');
    });
    return repository.insertMembership(transaction, { ...grant, nameOnRecord }, now);
  }

  /** Throws what grantMembership would throw, and changes nothing. */
  async assertGrantable(transaction: Transaction, grant: MembershipGrant): Promise<void> {
    const membership = await repository.findCurrentMembership(transaction, grant);
    if (membership) mergeGrant(membership, grant, this.clock.getNow());
  }

  /** Gives the membership of a resident without an account to a user. Locks as for grantMembership. */
  async attachAccount(
    transaction: Transaction,
    membershipId: string,
    { userId, communityId, role }: MembershipGrant,
  ): Promise<MembershipRow> {
    if (await repository.findCurrentMembership(transaction, { communityId, userId })) {
      throw createAlreadyMemberError();
    }
    const membership = await this.getCurrentMembership(transaction, { communityId, membershipId });
    transaction.onCommit(() => this.userSockets.joinCommunityRoom(userId, communityId));
    return this.saveChanges(transaction, membership, {
      userId,
      ...getRoleColumns(membership, role),
    });
  }

  async updateSettings(
    { userId, membershipId }: MemberPrincipal,
    input: UpdateMembershipInput,
  ): Promise<Membership> {
    await repository.updateMembership(this.database, membershipId, input);
    this.userSockets.emitToUsers([userId], 'memberships:update');
    return this.getMembership(userId, membershipId);
  }

  /** A repeated acceptance keeps the time of the first. */
  async acceptPrivacyPolicy(
    transaction: Transaction,
    { id, userId, privacyAcceptedAt }: MembershipRow,
  ): Promise<void> {
    if (privacyAcceptedAt) return;
    await repository.updateMembership(transaction, id, { privacyAcceptedAt: this.clock.getNow() });
    transaction.onCommit(() => this.userSockets.emitToUsers([userId], 'memberships:update'));
  }

  /** The caller has locked the community. */
  async changeRole(transaction: Transaction, membership: MembershipRow, role: Role): Promise<void> {
    if (membership.role === role) return;
    await this.assertNotLastManager(transaction, membership);
    if (!isStaffRole(role) && !membership.unitId) {
      throw createConflictError(
        'unit_required',
        'This person has no unit here, so they cannot stay as a resident. Remove them instead.',
      );
    }
    await this.saveChanges(transaction, membership, getRoleColumns(membership, role));
  }

  /** Publishes the events that `changes` cause. The caller has locked the community. */
  async saveChanges(
    transaction: Transaction,
    previous: MembershipRow,
    changes: Partial<MembershipRow>,
  ): Promise<MembershipRow> {
    const membership = await repository.updateMembership(transaction, previous.id, changes);
    if (membership.role !== previous.role) {
      await this.roleChanged.runHandlers(transaction, {
        ...membership,
        previousRole: previous.role,
      });
    }
    if (previous.unitId && membership.unitId !== previous.unitId) {
      await this.units.discardResidentDirections(transaction, previous.unitId, previous.id);
      await this.unitChanged.runHandlers(transaction, {
        ...membership,
        previousUnitId: previous.unitId,
      });
    }
    if (!hasSamePeriod(membership, previous)) {
      await this.periodChanged.runHandlers(transaction, { ...membership, previous });
    }
    transaction.onCommit(() =>
      this.userSockets.emitToUsers([membership.userId], 'memberships:update'),
    );
    return membership;
  }

  /** The caller has locked the community. */
  async endMembership(
    transaction: Transaction,
    { id, unitId, userId }: MembershipRow,
    end: Pick<MembershipRow, 'endedAt' | 'endedByUserId'>,
  ): Promise<void> {
    const membership = await repository.updateMembership(transaction, id, {
      ...end,
      callPhone: null,
    });
    if (unitId) await this.units.discardResidentDirections(transaction, unitId, id);
    await this.membershipEnded.runHandlers(transaction, membership);
    transaction.onCommit(() => this.userSockets.disconnectUser(userId));
  }

  /** A manager who has yet to start, or whose move-out is scheduled, does not count. */
  async assertNotLastManager(transaction: Transaction, membership: MembershipRow): Promise<void> {
    if (!hasPermission(membership, 'staff.manage')) return;
    const { communityId } = membership;
    const managerCount = await repository.countRemainingMembers(transaction, membership, {
      permission: 'staff.manage',
      now: this.clock.getNow(),
    });
    if (managerCount > 0) return;
    const { name: communityName } = await selectCommunity(transaction, communityId);
    throw createConflictError(
      'last_manager',
      /* i18n */ {
        id: '{communityName} needs at least one manager. Add another manager first.',
        values: { communityName },
      },
    );
  }
}
