import { idSchema } from '@foyer/contracts/common';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { selectCommunity } from '#identity/communities/communities.repository';
import { selectMemberLocale } from '#identity/memberships/member-locale';
import { findCurrentMembership } from '#identity/memberships/memberships.repository';
import { MembershipsService } from '#identity/memberships/memberships.service';
import type { MembershipRow } from '#identity/memberships/memberships.tables';
import { getMoveOutTime } from '#identity/memberships/move-out-schedule';
import { getUnit } from '#identity/units/get-unit';
import { findUser } from '#identity/users/users.repository';
import {
  type NotificationMessages,
  renderNotificationMessages,
} from '#messaging/notifications/notification-text';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { type OutboxMessageKind, OutboxService } from '#messaging/outbox/outbox.service';
import { Clock } from '#platform/adapters/clock';
import { Mailer } from '#platform/adapters/mailer';
import { Database, type Transaction } from '#platform/database/database';
import { getI18n } from '#platform/languages/catalogs';
import { describeMoveIn, describeMoveOut, describeTransfer } from './move-messages';

const moveOutMailSchema = z.object({ communityId: idSchema, membershipId: idSchema });
type MoveOutMail = z.infer<typeof moveOutMailSchema>;

/** A move-out is also mailed, because a notification does not reach a closed app. */
const MOVE_OUT_MAIL: OutboxMessageKind<MoveOutMail> = {
  name: 'move_out',
  channel: 'email',
  priority: 'routine',
  payloadSchema: moveOutMailSchema,
};

/** Tells a member when a manager changes their dates or their unit. */
@Injectable()
export class MoveNotificationsService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly memberships: MembershipsService,
    private readonly notifications: NotificationsService,
    private readonly outbox: OutboxService,
  ) {}

  onModuleInit(): void {
    this.outbox.registerHandler(MOVE_OUT_MAIL, {
      sendMessage: (payload) => this.sendMoveOutMail(payload),
    });
    this.memberships.periodChanged.addHandler((transaction, membership) =>
      this.announcePeriod(transaction, membership, membership.previous),
    );
    this.memberships.unitChanged.addHandler((transaction, membership) =>
      this.announceTransfer(transaction, membership),
    );
  }

  private async announcePeriod(
    transaction: Transaction,
    membership: MembershipRow,
    previous: MembershipRow,
  ): Promise<void> {
    const { timezone } = await selectCommunity(transaction, membership.communityId);
    if (membership.startsAt?.getTime() !== previous.startsAt?.getTime()) {
      await this.notifyMember(
        transaction,
        membership,
        describeMoveIn(membership, timezone, this.clock.getNow()),
      );
    }
    if (getMoveOutTime(membership)?.getTime() !== getMoveOutTime(previous)?.getTime()) {
      await this.notifyMember(transaction, membership, describeMoveOut(membership, timezone));
      const { id: membershipId, communityId } = membership;
      await this.outbox.enqueueMessages(transaction, MOVE_OUT_MAIL, [
        { communityId, membershipId },
      ]);
    }
  }

  /** Describes the move-out as it is when the message is sent. */
  private async sendMoveOutMail(key: MoveOutMail): Promise<void> {
    const membership = await findCurrentMembership(this.database, key);
    if (!membership) return;
    const user = await findUser(this.database, membership.userId);
    if (!user?.email) return;
    const community = await selectCommunity(this.database, key.communityId);
    const locale = await selectMemberLocale(this.database, membership.id);
    const messages = describeMoveOut(membership, community.timezone);
    const { title, body } = renderNotificationMessages(messages, locale);
    const i18n = getI18n(locale);
    await this.mailer.sendMail({
      to: user.email,
      subject: `${community.name}: ${title}`,
      text: `${body}\n\n${i18n.t('If this isn’t right, tell your manager.')}`,
    });
  }

  private async announceTransfer(
    transaction: Transaction,
    membership: MembershipRow,
  ): Promise<void> {
    if (!membership.unitId) return;
    const unit = await getUnit(transaction, membership.communityId, membership.unitId);
    await this.notifyMember(transaction, membership, describeTransfer(unit));
  }

  private notifyMember(
    transaction: Transaction,
    { id, communityId, unitId }: MembershipRow,
    text: NotificationMessages,
  ): Promise<void> {
    return this.notifications.notifyMembers(
      transaction,
      { communityId, role: unitId ? 'resident' : 'manager', membershipIds: [id] },
      { ...text, type: 'move', subject: { kind: 'membership', id } },
    );
  }
}
