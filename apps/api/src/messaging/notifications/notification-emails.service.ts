import { idSchema } from '@foyer/contracts/common';
import { EMAIL_DELAY_MINUTES } from '@foyer/contracts/notifications';
import type { I18n } from '@lingui/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { subMinutes } from 'date-fns/subMinutes';
import * as z from 'zod';
import { UsersService } from '#identity/users/users.service';
import { Clock } from '#platform/adapters/clock';
import { Mailer } from '#platform/adapters/mailer';
import { Database } from '#platform/database/database';
import { JobsService } from '#platform/jobs/jobs.service';
import { getI18n } from '#platform/languages/catalogs';
import { type OutboxMessageKind, OutboxService } from '../outbox/outbox.service';
import { deleteEmailSettings, selectEmailedTypes } from './email-settings.repository';
import * as repository from './notification-emails.repository';
import { renderNotificationText } from './notification-text';
import type { NotificationRow } from './notifications.tables';

const NOTIFICATION_EMAIL: OutboxMessageKind<{ notificationId: string }> = {
  name: 'notification',
  channel: 'email',
  priority: 'routine',
  payloadSchema: z.object({ notificationId: idSchema }),
};

const FOOTER =
  /* i18n */ 'Open the Foyer app for more. To stop these emails, open Settings there and choose Email notifications.';

type SubjectKind = NotificationRow['subjectKind'];

/** Returns a subject's whole text, of which its notification holds only the start. */
type TextLookup = (
  subject: { id: string; communityId: string },
  i18n: I18n,
) => Promise<string | undefined>;

/** Emails residents the notifications that they have left unread. */
@Injectable()
export class NotificationEmailsService implements OnModuleInit {
  private readonly textLookupByKind = new Map<SubjectKind, TextLookup>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly mailer: Mailer,
    private readonly outbox: OutboxService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.jobs.registerSchedule('enqueue_notification_emails', '* * * * *', () =>
      this.enqueueDueEmails(),
    );
    this.outbox.registerHandler(NOTIFICATION_EMAIL, {
      sendMessage: ({ notificationId }) => this.sendEmail(notificationId),
    });
    this.users.accountDeleted.addHandler((transaction, { userId }) =>
      deleteEmailSettings(transaction, userId),
    );
  }

  /** Call from onModuleInit. */
  registerTextLookup(kind: SubjectKind, lookup: TextLookup): void {
    this.textLookupByKind.set(kind, lookup);
  }

  enqueueDueEmails(): Promise<void> {
    const createdBefore = subMinutes(this.clock.getNow(), EMAIL_DELAY_MINUTES);
    return this.database.runTransaction(async (transaction) => {
      const rows = await repository.claimPendingEmails(transaction, createdBefore);
      const payloads = rows.filter((row) => !row.isRead).map((row) => ({ notificationId: row.id }));
      await this.outbox.enqueueMessages(transaction, NOTIFICATION_EMAIL, payloads);
    });
  }

  /** Checks every condition again, because the message may have waited in the outbox. */
  private async sendEmail(notificationId: string): Promise<void> {
    const now = this.clock.getNow();
    const row = await repository.findUnreadNotification(this.database, notificationId, now);
    if (!row?.user.email) return;
    const { notification, community, locale } = row;
    const emailedTypes = await selectEmailedTypes(this.database, row.user.id);
    if (!emailedTypes.includes(notification.type)) return;

    const i18n = getI18n(locale);
    const lookUpText = this.textLookupByKind.get(notification.subjectKind);
    const subject = { id: notification.subjectId, communityId: community.id };
    const fullText = await lookUpText?.(subject, i18n);
    const { title, body } = renderNotificationText(notification, locale);
    await this.mailer.sendMail({
      to: row.user.email,
      subject: `${community.name}: ${title}`,
      text: `${fullText ?? body}\n\n${i18n.t(FOOTER)}`,
    });
  }
}
