import { Injectable } from '@nestjs/common';
import type { KioskPrincipal } from '#access/kiosks/kiosk-sockets';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Database } from '#platform/database/database';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';

const UNREPORTED_FAILURES: RateLimit = {
  name: 'unreported_pin_failures',
  maxAttempts: 4,
  windowSeconds: 15 * 60,
};
const ALERTS_PER_KIOSK: RateLimit = { name: 'pin_alerts', maxAttempts: 1, windowSeconds: 60 * 60 };

/** Alerts managers to repeated wrong PINs at a kiosk. */
@Injectable()
export class PinFailuresService {
  constructor(
    private readonly database: Database,
    private readonly notifications: NotificationsService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async recordFailure({ kioskId, kioskName, communityId }: KioskPrincipal): Promise<void> {
    if (await this.rateLimits.tryConsumeAttempt(UNREPORTED_FAILURES, kioskId)) return;
    if (!(await this.rateLimits.tryConsumeAttempt(ALERTS_PER_KIOSK, kioskId))) return;
    await this.database.runTransaction((transaction) =>
      this.notifications.notifyMembers(
        transaction,
        { communityId, role: 'manager' },
        {
          type: 'pin_failures',
          title: `Wrong PINs at ${kioskName}`,
          body: 'Several PINs were refused within a few minutes. Someone may be guessing.',
          subject: { kind: 'kiosk', id: kioskId },
        },
      ),
    );
  }
}
