import { hasMovedIn, hasMovedOut } from '@foyer/contracts/membership-period';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { isStaffRole } from '@foyer/contracts/users';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { JobsService } from '#platform/jobs/jobs.service';
import type { MemberPrincipal } from '#platform/principals/principals';
import { AuditService } from '../audit-events/audit.service';
import { lockCommunity, lockMemberships } from '../locks';
import { getUnit } from '../units/get-unit';
import { selectDueMemberships } from './memberships.repository';
import { MembershipsService } from './memberships.service';
import type { MembershipRow } from './memberships.tables';
import {
  getMoveOutColumns,
  getMoveOutTime,
  type MoveOutSchedule,
  NO_MOVE_OUT,
} from './move-out-schedule';
import type { Period } from './period-fields';

const NO_RESIDENCY = { unitId: null, residencyEndsAt: null };

async function findUnitName(
  transaction: Transaction,
  { communityId, unitId }: MembershipRow,
): Promise<string | null> {
  return unitId && formatUnitName(await getUnit(transaction, communityId, unitId));
}

/** Move-ins, move-outs and transfers. A method that takes a transaction needs the community's lock. */
@Injectable()
export class MovesService implements OnModuleInit {
  constructor(
    private readonly audit: AuditService,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly memberships: MembershipsService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('end_due_memberships', '* * * * *', () =>
      this.endAllDueMemberships(),
    );
  }

  /**
   * Schedules the move-out if `movesOutAt` is in the future, and otherwise carries it out now. A
   * member of staff loses only the unit.
   */
  async moveOutMember(
    transaction: Transaction,
    manager: MemberPrincipal,
    membershipId: string,
    movesOutAt?: Date,
  ): Promise<void> {
    const membership = await this.getMembership(transaction, manager, membershipId);
    if (movesOutAt && movesOutAt > this.clock.getNow()) {
      const dates = getMoveOutColumns(membership.role, movesOutAt);
      return this.changeDates(transaction, manager, membershipId, dates);
    }
    if (!isStaffRole(membership.role)) return this.removeMember(transaction, manager, membershipId);
    await this.memberships.saveChanges(transaction, membership, NO_RESIDENCY);
    await this.audit.recordEvent(transaction, manager, {
      action: 'member.left_unit',
      subject: { membershipId },
      before: { unit: await findUnitName(transaction, membership) },
    });
  }

  /** Ends the membership now, with any staff role. */
  async removeMember(
    transaction: Transaction,
    manager: MemberPrincipal,
    membershipId: string,
  ): Promise<void> {
    const membership = await this.getMembership(transaction, manager, membershipId);
    await this.memberships.assertNotLastManager(transaction, membership);
    await this.memberships.endMembership(transaction, membership, {
      endedAt: this.clock.getNow(),
      endedByUserId: manager.userId,
    });
    await this.audit.recordEvent(transaction, manager, {
      action: 'member.moved_out',
      subject: { membershipId },
    });
  }

  /**
   * The membership keeps its id, and with it its points, tickets and keys. A move-out that was
   * scheduled for the previous unit is cancelled.
   */
  async transferMember(
    transaction: Transaction,
    manager: MemberPrincipal,
    membershipId: string,
    unitId: string,
  ): Promise<void> {
    const membership = await this.getMembership(transaction, manager, membershipId);
    if (membership.unitId === unitId) return;
    const unit = await getUnit(transaction, manager.communityId, unitId);
    await this.memberships.saveChanges(transaction, membership, { unitId });
    await this.audit.recordEvent(transaction, manager, {
      action: 'member.transferred',
      subject: { membershipId },
      before: { unit: await findUnitName(transaction, membership) },
      after: { unit: formatUnitName(unit) },
    });
    if (membership.unitId && getMoveOutTime(membership)) {
      await this.changeDates(transaction, manager, membershipId, NO_MOVE_OUT);
    }
  }

  async changeDates(
    transaction: Transaction,
    manager: MemberPrincipal,
    membershipId: string,
    dates: Partial<Period & MoveOutSchedule>,
  ): Promise<void> {
    const membership = await this.getMembership(transaction, manager, membershipId);
    const period = { ...membership, ...dates };
    if (period.endsAt || !hasMovedIn(period, this.clock.getNow())) {
      await this.memberships.assertNotLastManager(transaction, membership);
    }
    const endedByUserId = period.endsAt ? manager.userId : null;
    await this.memberships.saveChanges(transaction, membership, { ...dates, endedByUserId });
    await this.audit.recordEvent(transaction, manager, {
      action: 'member.dates_changed',
      subject: { membershipId },
      before: membership,
      after: dates,
    });
  }

  /** Access has already ended at the scheduled time. This does the rest of each move-out. */
  async endDueMemberships(transaction: Transaction, communityId: string): Promise<void> {
    const now = this.clock.getNow();
    const dueMemberships = await selectDueMemberships(transaction, { communityId, now });
    await lockMemberships(
      transaction,
      dueMemberships.map(({ id }) => id),
    );
    for (const membership of dueMemberships) {
      const { endsAt: endedAt, endedByUserId } = membership;
      if (hasMovedOut(membership, now)) {
        await this.memberships.endMembership(transaction, membership, { endedAt, endedByUserId });
      } else {
        await this.memberships.saveChanges(transaction, membership, NO_RESIDENCY);
      }
    }
  }

  async endAllDueMemberships(): Promise<void> {
    const dueMemberships = await selectDueMemberships(this.database, { now: this.clock.getNow() });
    for (const communityId of new Set(dueMemberships.map((row) => row.communityId))) {
      await this.database.runTransaction(async (transaction) => {
        await lockCommunity(transaction, communityId);
        await this.endDueMemberships(transaction, communityId);
      });
    }
  }

  private getMembership(
    transaction: Transaction,
    { communityId }: MemberPrincipal,
    membershipId: string,
  ): Promise<MembershipRow> {
    return this.memberships.getCurrentMembership(transaction, { communityId, membershipId });
  }
}
