import { idSchema } from '@foyer/contracts/common';
import { renderMessage } from '@foyer/contracts/messages';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import {
  type NotificationMessages,
  renderNotificationMessages,
} from '#messaging/notifications/notification-text';
import { type OutboxMessageKind, OutboxService } from '#messaging/outbox/outbox.service';
import { Mailer } from '#platform/adapters/mailer';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { getI18n } from '#platform/languages/catalogs';
import { selectMailRecipients } from './device-alerts.repository';

const alertTextSchema = z.object({ title: z.string(), body: z.string() });

const alertMailSchema = z.object({
  communityId: idSchema,
  membershipId: idSchema,
  alerts: z.array(alertTextSchema),
  condition: z.enum(['offline', 'fault']).default('offline'),
});
type AlertMail = z.infer<typeof alertMailSchema>;

const ALERT_MAIL: OutboxMessageKind<AlertMail> = {
  name: 'device_alert',
  channel: 'email',
  priority: 'alert',
  payloadSchema: alertMailSchema,
};

const SUBJECT_BY_CONDITION: Record<AlertMail['condition'], string> = {
  fault:
    /* i18n */ '{count, plural, one {A door is not working at {communityName}} other {# doors are not working at {communityName}}}',
  offline:
    /* i18n */ '{count, plural, one {A device is offline at {communityName}} other {# devices are offline at {communityName}}}',
};

/** Reaches managers whose app is closed. Outages found by one check share a message. */
@Injectable()
export class AlertMailService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly outbox: OutboxService,
  ) {}

  onModuleInit(): void {
    this.outbox.registerHandler(ALERT_MAIL, { sendMessage: (payload) => this.sendMail(payload) });
  }

  async enqueueMail(
    transaction: Transaction,
    communityId: string,
    alerts: NotificationMessages[],
    condition: AlertMail['condition'] = 'offline',
  ): Promise<void> {
    const recipients = await selectMailRecipients(transaction, communityId);
    const payloads = recipients.map(({ membershipId, locale }) => ({
      communityId,
      membershipId,
      alerts: alerts.map((alert) => renderNotificationMessages(alert, locale)),
      condition,
    }));
    await this.outbox.enqueueMessages(transaction, ALERT_MAIL, payloads);
  }

  private async sendMail({
    communityId,
    membershipId,
    alerts,
    condition,
  }: AlertMail): Promise<void> {
    const recipients = await selectMailRecipients(this.database, communityId);
    const recipient = recipients.find((candidate) => candidate.membershipId === membershipId);
    if (!recipient?.email) return;

    const i18n = getI18n(recipient.locale);
    const values = { count: alerts.length, communityName: recipient.communityName };
    await this.mailer.sendMail({
      to: recipient.email,
      subject: renderMessage(i18n, { id: SUBJECT_BY_CONDITION[condition], values }),
      text: [
        ...alerts.map(({ title, body }) => `${title}\n${body}`),
        i18n.t('See the current status: {url}', { url: `${this.config.PUBLIC_URL}/manage/doors` }),
      ].join('\n\n'),
    });
  }
}
