import { hasMovedIn } from '@foyer/contracts/membership-period';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { createNotFoundError } from '#platform/errors/api-error';
import { JobsService } from '#platform/jobs/jobs.service';
import type { MemberPrincipal } from '#platform/principals/principals';
import { AuditService } from '../audit-events/audit.service';
import { lockCommunity, lockMemberships } from '../locks';
import { findUnit } from '../units/units.repository';
import { selectDueMemberships } from './memberships.repository';
import { MembershipsService } from './memberships.service';
import type { MembershipRow } from './memberships.tables';
import type { Period } from './period-fields';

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

  /** Schedules the move-out if `endsAt` is in the future, and otherwise carries it out now. */
  async moveOutMember(
    transaction: Transaction,
    manager: MemberPrincipal,
    membershipId: string,
    endsAt?: Date,
  ): Promise<void> {
    const key = { communityId: manager.communityId, membershipId };
    const membership = await this.memberships.getCurrentMembership(transaction, key);
    const now = this.clock.getNow();
    if (endsAt && endsAt > now) {
      await this.changePeriod(transaction, manager, membership, {
        startsAt: membership.startsAt,
        endsAt,
      });
      return;
    }
    await this.memberships.assertNotLastManager(transaction, membership);
    await this.memberships.endMembership(transaction, membership, {
      endedAt: now,
      endedByUserId: manager.userId,
    });
    await this.audit.recordEvent(transaction, manager, {
      action: 'member.moved_out',
      subject: { membershipId },
    });
  }

  /** The membership keeps its id, and with it its points, tickets and keys. */
  async transferMember(
    transaction: Transaction,
    manager: MemberPrincipal,
    membershipId: string,
    unitId: string,
  ): Promise<void> {
    const { communityId } = manager;
    const membership = await this.memberships.getCurrentMembership(transaction, {
      communityId,
      membershipId,
    });
    const unit = await findUnit(transaction, communityId, unitId);
    if (!unit) throw createNotFoundError('unit');
    const previousUnit =
      membership.unitId && (await findUnit(transaction, communityId, membership.unitId));
    await this.memberships.saveChanges(transaction, membership, { unitId });
    await this.audit.recordEvent(transaction, manager, {
      action: 'member.transferred',
      subject: { membershipId },
      before: { unit: previousUnit ? formatUnitName(previousUnit) : null },
      after: { unit: formatUnitName(unit) },
    });
  }

  async changePeriod(
    transaction: Transaction,
    manager: MemberPrincipal,
    membership: MembershipRow,
    period: Period,
  ): Promise<void> {
    if (period.endsAt || !hasMovedIn(period, this.clock.getNow())) {
      await this.memberships.assertNotLastManager(transaction, membership);
    }
    const endedByUserId = period.endsAt ? manager.userId : null;
    await this.memberships.saveChanges(transaction, membership, { ...period, endedByUserId });
    await this.audit.recordEvent(transaction, manager, {
      action: 'member.dates_changed',
      subject: { membershipId: membership.id },
      before: membership,
      after: period,
    });
  }

  /** Access has already ended at endsAt. This does the rest of each move-out. */
  async endDueMemberships(transaction: Transaction, communityId: string): Promise<void> {
    const scope = { communityId, now: this.clock.getNow() };
    const dueMemberships = await selectDueMemberships(transaction, scope);
    await lockMemberships(
      transaction,
      dueMemberships.map(({ id }) => id),
    );
    for (const membership of dueMemberships) {
      const { endsAt: endedAt, endedByUserId } = membership;
      await this.memberships.endMembership(transaction, membership, { endedAt, endedByUserId });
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
}
