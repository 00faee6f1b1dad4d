import { renderMessage } from '@foyer/contracts/messages';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import {
  type NotificationMessages,
  renderNotificationMessages,
} from '#messaging/notifications/notification-text';
import { type StaffMailKind, StaffMailService } from '#messaging/notifications/staff-mail.service';
import { CONFIG, type Config } from '#platform/config/config';
import { type Transaction } from '#platform/database/database';

const alertTextSchema = z.object({ title: z.string(), body: z.string() });

const alertMailSchema = z.object({
  alerts: z.array(alertTextSchema),
  condition: z.enum(['offline', 'fault']).default('offline'),
});
type AlertMail = z.infer<typeof alertMailSchema>;

const ALERT_MAIL: StaffMailKind<AlertMail> = {
  name: 'device_alert',
  notificationType: 'device_offline',
  contentSchema: alertMailSchema,
};

const SUBJECT_BY_CONDITION: Record<AlertMail['condition'], string> = {
  fault:
    /* i18n */ '{count, plural, one {A door is not working at {communityName}} other {# doors are not working at {communityName}}}',
  offline:
    /* i18n */ '{count, plural, one {A device is offline at {communityName}} other {# devices are offline at {communityName}}}',
};

/** The outages or faults that one check finds share a message. */
@Injectable()
export class AlertMailService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly staffMail: StaffMailService,
  ) {}

  onModuleInit(): void {
    const url = `${this.config.PUBLIC_URL}/manage/doors`;
    this.staffMail.registerRenderer(ALERT_MAIL, (mail, { i18n, communityName }) => ({
      subject: renderMessage(i18n, {
        id: SUBJECT_BY_CONDITION[mail.condition],
        values: { count: mail.alerts.length, communityName },
      }),
      text: [
        ...mail.alerts.map(({ title, body }) => `${title}\n${body}`),
        i18n.t('See the current status: {url}', { url }),
      ].join('\n\n'),
    }));
  }

  async enqueueMail(
    transaction: Transaction,
    communityId: string,
    alerts: NotificationMessages[],
    condition: AlertMail['condition'] = 'offline',
  ): Promise<void> {
    await this.staffMail.enqueueMail(transaction, ALERT_MAIL, communityId, (locale) => ({
      alerts: alerts.map((alert) => renderNotificationMessages(alert, locale)),
      condition,
    }));
  }
}
