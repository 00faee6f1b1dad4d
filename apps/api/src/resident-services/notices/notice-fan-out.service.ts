import { idSchema } from '@foyer/contracts/common';
import type { I18n } from '@lingui/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { selectCommunity } from '#identity/communities/communities.repository';
import { NotificationEmailsService } from '#messaging/notifications/notification-emails.service';
import type { NotificationMessages } from '#messaging/notifications/notification-text';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import type { ResidentContact } from '#messaging/resident-contacts/resident-contacts.repository';
import { ResidentContactsService } from '#messaging/resident-contacts/resident-contacts.service';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { type JobDefinition, JobsService } from '#platform/jobs/jobs.service';
import { UserSockets } from '#platform/realtime/user-sockets';
import { describePost } from './notice-messages';
import { insertReceipts, selectNotifiedMembershipIds } from './notice-receipts.repository';
import type { SelectedNotice } from './notice-selection';
import * as repository from './notices.repository';
import { UrgentMessagesService } from './urgent-messages.service';

const FAN_OUT_JOB: JobDefinition<{ noticeId: string }> = {
  name: 'fan_out_notice',
  payloadSchema: z.object({ noticeId: idSchema }),
};

/** A post whose title and body are those of its notification. */
type AnnouncedNotice = Omit<SelectedNotice, 'title' | 'body'> & NotificationMessages;

function getUnitIds(contacts: ResidentContact[]): Set<string> {
  return new Set(contacts.map(({ unitId }) => unitId));
}

/** Sends a post to its audience exactly once, and tells them of later changes. */
@Injectable()
export class NoticeFanOutService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly notifications: NotificationsService,
    private readonly notificationEmails: NotificationEmailsService,
    private readonly residentContacts: ResidentContactsService,
    private readonly urgentMessages: UrgentMessagesService,
    private readonly userSockets: UserSockets,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(FAN_OUT_JOB, ({ noticeId }) => this.sendNotice(noticeId));
    // A failed job is retried with exponential backoff. This limits a notice's delay to a minute.
    this.jobs.registerSchedule('send_unsent_notices', '* * * * *', () => this.sendUnsentNotices());
    this.notificationEmails.registerTextLookup('notice', (key, i18n) =>
      this.findFullText(key, i18n),
    );
  }

  enqueueFanOut(transaction: Transaction, noticeId: string): Promise<void> {
    return this.jobs.enqueueJob(transaction, FAN_OUT_JOB, { noticeId });
  }

  async sendUnsentNotices(): Promise<void> {
    const noticeIds = await repository.selectUnsentNoticeIds(this.database);
    for (const noticeId of noticeIds) await this.sendNotice(noticeId);
  }

  /** The caller has locked `notice`. Before its fan-out, nobody needs to be told of a change. */
  async announceChange(
    transaction: Transaction,
    notice: SelectedNotice,
    actorId: string,
    describeChange: (notice: SelectedNotice, timeZone: string) => NotificationMessages,
  ): Promise<void> {
    if (!notice.isFannedOut) return;
    const { timezone } = await selectCommunity(transaction, notice.communityId);
    const text = describeChange(notice, timezone);
    const contacts = await this.listAudience(transaction, notice);
    await this.notifyMembers(transaction, { ...notice, ...text }, contacts, actorId);
    if (notice.isUrgent) {
      await this.urgentMessages.enqueueMessages(transaction, notice, contacts, text);
    }
  }

  private sendNotice(noticeId: string): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const notice = await repository.claimUnsentNotice(transaction, noticeId);
      if (!notice || notice.cancelledAt) return;
      const { communityId, authorId } = notice;
      const contacts = await this.listAudience(transaction, notice);
      await this.notifyMembers(transaction, notice, contacts, authorId);
      const messageCountByUnitId = notice.isUrgent
        ? await this.urgentMessages.enqueueMessages(transaction, notice, contacts)
        : new Map<string, number>();
      await this.saveReceipts(transaction, noticeId, contacts, messageCountByUnitId);
      transaction.onCommit(() =>
        this.userSockets.emitToUsers([authorId], 'notices:update', { communityId }),
      );
    });
  }

  private async listAudience(
    transaction: Transaction,
    { communityId, buildingIds, buildings }: SelectedNotice,
  ): Promise<ResidentContact[]> {
    const filter = { communityId, now: this.clock.getNow() };
    const contacts = await this.residentContacts.listContacts(transaction, filter);
    if (buildingIds.length === 0) return contacts;
    return contacts.filter(({ building }) => buildings.includes(building));
  }

  private notifyMembers(
    transaction: Transaction,
    { id, communityId, kind, title, body, isUrgent }: AnnouncedNotice,
    contacts: ResidentContact[],
    excludedUserId: string,
  ): Promise<void> {
    const membershipIds = contacts
      .filter(({ hasAccount }) => hasAccount)
      .map((member) => member.id);
    return this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'resident', membershipIds, excludedUserId, isUrgent },
      { type: `${kind}_notice`, title, body, subject: { kind: 'notice', id } },
    );
  }

  private async saveReceipts(
    transaction: Transaction,
    noticeId: string,
    contacts: ResidentContact[],
    messageCountByUnitId: Map<string, number>,
  ): Promise<void> {
    const notifiedIds = await selectNotifiedMembershipIds(transaction, noticeId);
    const notifiedUnitIds = getUnitIds(contacts.filter(({ id }) => notifiedIds.has(id)));
    const receipts = [...getUnitIds(contacts)].map((unitId) => ({
      noticeId,
      unitId,
      isSent: notifiedUnitIds.has(unitId),
      queuedMessageCount: messageCountByUnitId.get(unitId) ?? 0,
    }));
    await insertReceipts(transaction, receipts);
  }

  private async findFullText(key: repository.NoticeKey, i18n: I18n): Promise<string | undefined> {
    const notice = await repository.findNotice(this.database, key);
    if (!notice || notice.cancelledAt) return undefined;
    const { timezone } = await selectCommunity(this.database, key.communityId);
    return describePost(notice, timezone, i18n).body;
  }
}
