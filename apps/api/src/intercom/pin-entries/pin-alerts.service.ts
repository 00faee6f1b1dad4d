import { renderMessage } from '@foyer/contracts/messages';
import {
  getPinAlertHref,
  PIN_ALERT_INTERVAL_MINUTES,
  PIN_FAILURE_WINDOW_MINUTES,
  type PinAlert,
  pinAlertSchema,
} from '@foyer/contracts/pin-alerts';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { secondsInMinute } from 'date-fns/constants';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { type StaffMailKind, StaffMailService } from '#messaging/notifications/staff-mail.service';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { UserSockets } from '#platform/realtime/user-sockets';

const UNREPORTED_FAILURES: RateLimit = {
  name: 'unreported_pin_failures',
  maxAttempts: 4,
  windowSeconds: PIN_FAILURE_WINDOW_MINUTES * secondsInMinute,
  isEntryPath: true,
};
const ALERTS_PER_KIOSK: RateLimit = {
  name: 'pin_alerts',
  maxAttempts: 1,
  windowSeconds: PIN_ALERT_INTERVAL_MINUTES * secondsInMinute,
  isEntryPath: true,
};

const ALERT_BODY = /* i18n */ {
  id: 'pin_failures.body',
  message: 'Several PINs were refused within a few minutes. Someone may be guessing.',
};

const ALERT_MAIL: StaffMailKind<PinAlert> = {
  name: 'pin_alert',
  notificationType: 'pin_failures',
  contentSchema: pinAlertSchema,
};

/** Tells managers of guessing at a kiosk: in the app, in the portal and by email. */
@Injectable()
export class PinAlertsService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly rateLimits: RateLimitsService,
    private readonly staffMail: StaffMailService,
    private readonly userSockets: UserSockets,
  ) {}

  onModuleInit(): void {
    this.staffMail.registerRenderer(ALERT_MAIL, (alert, { i18n, communityName }) => {
      const { kioskName } = alert;
      const url = `${this.config.PUBLIC_URL}${getPinAlertHref(alert)}`;
      return {
        subject: renderMessage(
          i18n,
          /* i18n */ {
            id: 'Wrong PINs at {kioskName}, {communityName}',
            values: { kioskName, communityName },
          },
        ),
        text: `${renderMessage(i18n, ALERT_BODY)}\n\n${i18n.t('See the photos: {url}', { url })}`,
      };
    });
  }

  async reportGuess({
    kioskId,
    kioskName,
    communityId,
  }: Omit<PinAlert, 'alertedAt'>): Promise<void> {
    if (await this.rateLimits.tryConsumeAttempt(UNREPORTED_FAILURES, kioskId)) return;
    if (!(await this.rateLimits.tryConsumeAttempt(ALERTS_PER_KIOSK, kioskId))) return;
    const alert = { communityId, kioskId, kioskName, alertedAt: this.clock.getNow().toISOString() };
    await this.database.entryPath.runTransaction((transaction) =>
      this.alertManagers(transaction, alert),
    );
  }

  private async alertManagers(transaction: Transaction, alert: PinAlert): Promise<void> {
    const { communityId, kioskId, kioskName } = alert;
    await this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'manager' },
      {
        type: 'pin_failures',
        title: /* i18n */ {
          id: 'pin_failures.title',
          message: 'Wrong PINs at {kioskName}',
          values: { kioskName },
        },
        body: ALERT_BODY,
        subject: { kind: 'kiosk', id: kioskId },
      },
    );
    const userIds = await this.staffMail.enqueueMail(
      transaction,
      ALERT_MAIL,
      communityId,
      () => alert,
    );
    transaction.onCommit(() => this.userSockets.emitToUsers(userIds, 'pins:alert', alert));
  }
}
