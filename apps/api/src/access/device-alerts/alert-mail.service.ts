import { idSchema } from '@foyer/contracts/common';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { Mailer } from '#platform/adapters/mailer';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { type JobDefinition, JobsService } from '#platform/jobs/jobs.service';
import { selectMailRecipients } from './device-alerts.repository';

const alertTextSchema = z.object({ title: z.string(), body: z.string() });
export type AlertText = z.infer<typeof alertTextSchema>;

const alertMailSchema = z.object({
  communityId: idSchema,
  membershipId: idSchema,
  alerts: z.array(alertTextSchema),
});
type AlertMail = z.infer<typeof alertMailSchema>;

const SEND_ALERT_MAIL_JOB: JobDefinition<AlertMail> = {
  name: 'send_device_alert_mail',
  payloadSchema: alertMailSchema,
  maxAttempts: 8,
};

/** Reaches managers whose app is closed. Outages found by one check share a message. */
@Injectable()
export class AlertMailService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly jobs: JobsService,
    private readonly mailer: Mailer,
  ) {}

  onModuleInit(): void {
    this.jobs.registerHandler(SEND_ALERT_MAIL_JOB, (payload) => this.sendMail(payload));
  }

  async enqueueMail(
    transaction: Transaction,
    communityId: string,
    alerts: AlertText[],
  ): Promise<void> {
    // One job per manager, so that a retry repeats nobody else's message.
    for (const { membershipId } of await selectMailRecipients(transaction, communityId)) {
      const payload = { communityId, membershipId, alerts };
      await this.jobs.enqueueJob(transaction, SEND_ALERT_MAIL_JOB, payload);
    }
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
