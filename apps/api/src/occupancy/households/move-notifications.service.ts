import { hasMovedIn } from '@foyer/contracts/membership-period';
import type { Notification } from '@foyer/contracts/notifications';
import { formatFullDateTime } from '@foyer/contracts/time-format';
import { formatUnitName } from '@foyer/contracts/unit-name';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { selectCommunity } from '#identity/communities/communities.repository';
import { MembershipsService } from '#identity/memberships/memberships.service';
import type { MembershipRow } from '#identity/memberships/memberships.tables';
import type { Period } from '#identity/memberships/period-fields';
import { findUnit } from '#identity/units/units.repository';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import type { Transaction } from '#platform/database/database';

type NotificationText = Pick<Notification, 'title' | 'body'>;

function describeMoveOut({ endsAt }: Period, timeZone: string): NotificationText {
  if (!endsAt) return { title: 'Your move-out was cancelled', body: 'Your access continues.' };
  return {
    title: 'Your move-out is scheduled',
    body: `Your access and the keys you shared end on ${formatFullDateTime(endsAt, timeZone)}.`,
  };
}

function describeMoveIn({ startsAt }: Period, timeZone: string, now: Date): NotificationText {
  const title = 'Your move-in date has changed';
  if (!startsAt || hasMovedIn({ startsAt }, now))
    return { title, body: 'Your access has started.' };
  return { title, body: `Your access starts on ${formatFullDateTime(startsAt, timeZone)}.` };
}

/** Tells a member when a manager changes their dates or their unit. */
@Injectable()
export class MoveNotificationsService implements OnModuleInit {
  constructor(
    private readonly clock: Clock,
    private readonly memberships: MembershipsService,
    private readonly notifications: NotificationsService,
  ) {}

  onModuleInit(): void {
    this.memberships.periodChanged.addHandler((transaction, membership) =>
      this.announcePeriod(transaction, membership, membership.previousPeriod),
    );
    this.memberships.unitChanged.addHandler((transaction, membership) =>
      this.announceTransfer(transaction, membership),
    );
  }

  private async announcePeriod(
    transaction: Transaction,
    membership: MembershipRow,
    previousPeriod: Period,
  ): Promise<void> {
    const { timezone } = await selectCommunity(transaction, membership.communityId);
    if (membership.startsAt?.getTime() !== previousPeriod.startsAt?.getTime()) {
      await this.notifyMember(
        transaction,
        membership,
        describeMoveIn(membership, timezone, this.clock.getNow()),
      );
    }
    if (membership.endsAt?.getTime() !== previousPeriod.endsAt?.getTime()) {
      await this.notifyMember(transaction, membership, describeMoveOut(membership, timezone));
    }
  }

  private async announceTransfer(
    transaction: Transaction,
    membership: MembershipRow,
  ): Promise<void> {
    const unit =
      membership.unitId && (await findUnit(transaction, membership.communityId, membership.unitId));
    if (!unit) return;
    await this.notifyMember(transaction, membership, {
      title: `Your unit is now ${formatUnitName(unit)}`,
      body: 'Your points, requests and keys came with you. A key no longer opens a door that you can’t open yourself.',
    });
  }

  private notifyMember(
    transaction: Transaction,
    { id, communityId, unitId }: MembershipRow,
    text: NotificationText,
  ): Promise<void> {
    return this.notifications.notifyMembers(
      transaction,
      { communityId, role: unitId ? 'resident' : 'manager', membershipIds: [id] },
      { ...text, type: 'move', subject: { kind: 'membership', id } },
    );
  }
}
