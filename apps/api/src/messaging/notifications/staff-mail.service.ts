import { idSchema } from '@foyer/contracts/common';
import type { Locale } from '@foyer/contracts/locales';
import type { NotificationType } from '@foyer/contracts/notifications';
import type { I18n } from '@lingui/core';
import { Injectable } from '@nestjs/common';
import * as z from 'zod';
import { Clock } from '#platform/adapters/clock';
import { Mailer, type MailMessage } from '#platform/adapters/mailer';
import { Database, type Transaction } from '#platform/database/database';
import { getI18n } from '#platform/languages/catalogs';
import { type OutboxMessageKind, OutboxService } from '../outbox/outbox.service';
import { selectStaffMailRecipients } from './recipients.repository';

const recipientKeySchema = z.object({ communityId: idSchema, membershipId: idSchema });
type RecipientKey = z.infer<typeof recipientKeySchema>;

export interface StaffMailKind<Content> {
  /** Stored with each queued message, so never rename one. */
  name: string;
  /** The mail goes to the staff who receive notifications of this type. */
  notificationType: NotificationType;
  contentSchema: z.ZodType<Content>;
}

type MailRenderer<Content> = (
  content: Content,
  context: { i18n: I18n; communityName: string },
) => Omit<MailMessage, 'to'>;

function toOutboxKind<Content>(
  kind: StaffMailKind<Content>,
): OutboxMessageKind<RecipientKey & Content> {
  return {
    name: kind.name,
    channel: 'email',
    priority: 'alert',
    payloadSchema: recipientKeySchema.and(kind.contentSchema),
  };
}

/** Emails an alert to staff, whose app may be closed or who may use only the portal. */
@Injectable()
export class StaffMailService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly mailer: Mailer,
    private readonly outbox: OutboxService,
  ) {}

  /** Call from onModuleInit. */
  registerRenderer<Content>(kind: StaffMailKind<Content>, renderMail: MailRenderer<Content>): void {
    this.outbox.registerHandler(toOutboxKind(kind), {
      sendMessage: (payload) => this.sendMail(kind, payload, renderMail),
    });
  }

  /** Returns the recipients' user ids. */
  async enqueueMail<Content>(
    transaction: Transaction,
    kind: StaffMailKind<Content>,
    communityId: string,
    createContent: (locale: Locale) => Content,
  ): Promise<string[]> {
    const filter = { communityId, type: kind.notificationType, now: this.clock.getNow() };
    const recipients = await selectStaffMailRecipients(transaction, filter);
    const payloads = recipients.map(({ membershipId, locale }) => ({
      ...createContent(locale),
      communityId,
      membershipId,
    }));
    await this.outbox.enqueueMessages(transaction, toOutboxKind(kind), payloads);
    return recipients.map(({ userId }) => userId);
  }

  /** Checks the recipient again, because the message may have waited in the outbox. */
  private async sendMail<Content>(
    kind: StaffMailKind<Content>,
    payload: RecipientKey & Content,
    renderMail: MailRenderer<Content>,
  ): Promise<void> {
    const { communityId, membershipId } = payload;
    const filter = { communityId, type: kind.notificationType, now: this.clock.getNow() };
    const recipients = await selectStaffMailRecipients(this.database, filter);
    const recipient = recipients.find((candidate) => candidate.membershipId === membershipId);
    if (!recipient?.email) return;
    const context = { i18n: getI18n(recipient.locale), communityName: recipient.communityName };
    await this.mailer.sendMail({ to: recipient.email, ...renderMail(payload, context) });
  }
}
