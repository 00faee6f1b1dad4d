import { idSchema } from '@foyer/contracts/common';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { type OutboxMessageKind, OutboxService } from '#messaging/outbox/outbox.service';
import { Mailer } from '#platform/adapters/mailer';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { selectMailRecipients } from './device-alerts.repository';

const alertTextSchema = z.object({ title: z.string(), body: z.string() });
export type AlertText = z.infer<typeof alertTextSchema>;

const alertMailSchema = z.object({
  communityId: idSchema,
  membershipId: idSchema,
  alerts: z.array(alertTextSchema),
});
type AlertMail = z.infer<typeof alertMailSchema>;

const ALERT_MAIL: OutboxMessageKind<AlertMail> = {
  name: 'device_alert',
  channel: 'email',
  priority: 'urgent',
  payloadSchema: alertMailSchema,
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
    alerts: AlertText[],
  ): Promise<void> {
    const recipients = await selectMailRecipients(transaction, communityId);
    const payloads = recipients.map(({ membershipId }) => ({ communityId, membershipId, alerts }));
    await this.outbox.enqueueMessages(transaction, ALERT_MAIL, payloads);
  }

  private async sendMail({ communityId, membershipId, alerts }: AlertMail): Promise<void> {
    const recipients = await selectMailRecipients(this.database, communityId);
    const recipient = recipients.find((candidate) => candidate.membershipId === membershipId);
    if (!recipient?.email) return;

    const subjectPrefix = alerts.length === 1 ? 'A device is' : `${alerts.length} devices are`;
    await this.mailer.sendMail({
      to: recipient.email,
      subject: `${subjectPrefix} offline at ${recipient.communityName}`,
      text: [
        ...alerts.map(({ title, body }) => `${title}\n${body}`),
        `See the current status: ${this.config.PUBLIC_URL}/manage/doors`,
      ].join('\n\n'),
    });
  }
}
