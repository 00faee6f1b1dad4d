import { Injectable } from '@nestjs/common';
import { subSeconds } from 'date-fns/subSeconds';
import type { KioskPrincipal } from '#access/kiosks/kiosk-sockets';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { createRateLimitError } from '#platform/rate-limits/rate-limit-error';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { extendEndedPause, selectPauseEnd } from './pin-guesses.repository';

const GUESS_BURST_COUNT = 5;
const SECONDS_PER_GUESS = 20;

const UNREPORTED_FAILURES: RateLimit = {
  name: 'unreported_pin_failures',
  maxAttempts: 4,
  windowSeconds: 15 * 60,
};
const ALERTS_PER_KIOSK: RateLimit = { name: 'pin_alerts', maxAttempts: 1, windowSeconds: 60 * 60 };

/** Slows the guessing of PINs at a kiosk, and alerts managers. A guess is a PIN that nobody has had. */
@Injectable()
export class PinGuessesService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  /**
   * A token bucket: a kiosk takes GUESS_BURST_COUNT guesses at once, then one per SECONDS_PER_GUESS.
   * While it is empty this throws 429 for every PIN, or the answer would reveal the right ones.
   */
  async admitPin(kioskId: string, { isGuess }: { isGuess: boolean }): Promise<void> {
    const now = this.clock.getNow();
    const isAdmitted = await extendEndedPause(this.database, {
      kioskId,
      now,
      earliestEnd: subSeconds(now, (GUESS_BURST_COUNT - 1) * SECONDS_PER_GUESS),
      addedSeconds: isGuess ? SECONDS_PER_GUESS : 0,
    });
    if (isAdmitted) return;
    const pauseEnd = await selectPauseEnd(this.database, kioskId);
    throw createRateLimitError(pauseEnd.getTime() - now.getTime());
  }

  async reportGuess({ kioskId, kioskName, communityId }: KioskPrincipal): Promise<void> {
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
