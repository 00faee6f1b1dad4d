import { Inject, Injectable } from '@nestjs/common';
import { secondsInHour } from 'date-fns/constants';
import type { Logger } from 'pino';
import { isAllowedNumber } from '#identity/users/allowed-number';
import { CONFIG, type Config } from '#platform/config/config';
import { LOGGER } from '#platform/logging/logger';
import { RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import type { RungMember } from './ring-channel';

/** Each is counted separately. */
type OutboundMedium = 'text' | 'email' | 'telephone';

/** Bounds what visitors' calls can cost the operator, by destination and by the hour. */
@Injectable()
export class OutboundLimitsService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
    private readonly rateLimits: RateLimitsService,
  ) {}

  isAllowedNumber(phoneNumber: string): boolean {
    return isAllowedNumber(this.config, phoneNumber);
  }

  /** Counts one message or call, and returns false past a cap. Call it outside transactions. */
  async tryConsumeAttempt(
    medium: OutboundMedium,
    { communityId, membershipId }: RungMember,
  ): Promise<boolean> {
    const { CALL_HOURLY_LIMIT_PER_MEMBER, CALL_HOURLY_LIMIT_PER_COMMUNITY } = this.config;
    // The member's cap comes first, so that calls to one unit cannot use up the community's.
    const isAllowed =
      (await this.countAttempt(
        `${medium}_per_member`,
        CALL_HOURLY_LIMIT_PER_MEMBER,
        membershipId,
      )) &&
      (await this.countAttempt(
        `${medium}_per_community`,
        CALL_HOURLY_LIMIT_PER_COMMUNITY,
        communityId,
      ));
    if (!isAllowed) {
      this.logger.warn({ medium, communityId, membershipId }, 'Hourly call limit was reached');
    }
    return isAllowed;
  }

  private countAttempt(name: string, maxAttempts: number, subject: string): Promise<boolean> {
    const limit = {
      name: `call_${name}`,
      maxAttempts,
      windowSeconds: secondsInHour,
      isEntryPath: true,
    };
    return this.rateLimits.tryConsumeAttempt(limit, subject);
  }
}
