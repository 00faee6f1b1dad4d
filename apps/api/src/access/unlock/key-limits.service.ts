import type { Denial } from '@foyer/contracts/denial';
import { getOpenDurationMs } from '@foyer/contracts/unlock-timing';
import { Injectable } from '@nestjs/common';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import type { DoorRow } from '../doors/doors.tables';

export const KEY_OVERUSED: Denial = {
  code: 'rate_limited',
  reason: /* i18n */ {
    id: 'denial.key_overused',
    message: 'This key has opened the door many times. Try again in a few minutes.',
  },
};

const MAX_OPENINGS_PER_WINDOW = 10;
/** The window is 2 minutes at the default release time, and grows with a longer one. */
const RELEASE_TIMES_PER_WINDOW = 24;

/** Per key and denial code, so that a leaked link cannot flood the access log. */
const RECORDED_DENIALS: RateLimit = {
  name: 'key_denial',
  maxAttempts: 10,
  windowSeconds: 24 * 60 * 60,
  isEntryPath: true,
};

/** Each recorded KEY_OVERUSED denial notifies the key's issuer and staff. */
const RECORDED_OVERUSES: RateLimit = {
  name: 'key_overuse',
  maxAttempts: 1,
  windowSeconds: 60 * 60,
  isEntryPath: true,
};

export function getOpeningWindowSeconds(door: Pick<DoorRow, 'pulseDurationMs'>): number {
  return RELEASE_TIMES_PER_WINDOW * Math.ceil(getOpenDurationMs(door) / 1000);
}

/** Keeps one key from occupying a relay, keeping a door released or flooding the access log. */
@Injectable()
export class KeyLimitsService {
  constructor(private readonly rateLimits: RateLimitsService) {}

  /** Counts a command that is about to be sent. Returns KEY_OVERUSED past the limit. */
  async countOpening(keyId: string, door: DoorRow): Promise<Denial | null> {
    const windowSeconds = getOpeningWindowSeconds(door);
    const limit: RateLimit = {
      name: `key_openings_${windowSeconds}`,
      maxAttempts: MAX_OPENINGS_PER_WINDOW,
      windowSeconds,
      isEntryPath: true,
    };
    const isWithinLimit = await this.rateLimits.tryConsumeAttempt(limit, `${keyId}:${door.id}`);
    return isWithinLimit ? null : KEY_OVERUSED;
  }

  /** Counts a denial. Returns whether it may be recorded. */
  countDenial(keyId: string, { code }: Denial): Promise<boolean> {
    const limit = code === KEY_OVERUSED.code ? RECORDED_OVERUSES : RECORDED_DENIALS;
    return this.rateLimits.tryConsumeAttempt(limit, `${keyId}:${code}`);
  }
}
