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
  condition: z.enum(['offline', 'fault']).default('offline'),
});
type AlertMail = z.infer<typeof alertMailSchema>;

const ALERT_MAIL: OutboxMessageKind<AlertMail> = {
  name: 'device_alert',
  channel: 'email',
  priority: 'urgent',
  payloadSchema: alertMailSchema,
};

function getSubject({ alerts, condition }: AlertMail, communityName: string): string {
  if (condition === 'fault') {
    return alerts.length === 1
      ? `A door is not working at ${communityName}`
      : `${alerts.length} doors are not working at ${communityName}`;
  }
  return alerts.length === 1
    ? `A device is offline at ${communityName}`
    : `${alerts.length} devices are offline at ${communityName}`;
}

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
    condition: AlertMail['condition'] = 'offline',
  ): Promise<void> {
    const recipients = await selectMailRecipients(transaction, communityId);
    const payloads = recipients.map(({ membershipId }) => ({
      communityId,
      membershipId,
      alerts,
      condition,
    }));
    await this.outbox.enqueueMessages(transaction, ALERT_MAIL, payloads);
  }

  private async sendMail(mail: AlertMail): Promise<void> {
    const { communityId, membershipId, alerts } = mail;
    const recipients = await selectMailRecipients(this.database, communityId);
    const recipient = recipients.find((candidate) => candidate.membershipId === membershipId);
    if (!recipient?.email) return;

    await this.mailer.sendMail({
      to: recipient.email,
      subject: getSubject(mail, recipient.communityName),
      text: [
        ...alerts.map(({ title, body }) => `${title}\n${body}`),
        `See the current status: ${this.config.PUBLIC_URL}/manage/doors`,
      ].join('\n\n'),
    });
  }
}
