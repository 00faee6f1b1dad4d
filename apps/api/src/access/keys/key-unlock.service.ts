import type { AccessEvent } from '@foyer/contracts/access-events';
import type { ErrorResponse } from '@foyer/contracts/common';
import { Injectable } from '@nestjs/common';
import { createForbiddenError } from '#platform/errors/api-error';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { DoorsService } from '../doors/doors.service';
import { type DoorTap, UnlockService } from '../unlock/unlock.service';
import { isOutcomePublished, type UnlockRequest } from '../unlock/unlock-request';
import { isNewArrival } from './key-arrival';
import { findKeyDenial } from './key-denial';
import type { KeyHolderPrincipal } from './key-holder.repository';
import { createUseClaim } from './key-use';
import { KeysService } from './keys.service';

/** Per key and denial code, so that a leaked link cannot flood the access log. */
const RECORDED_DENIAL_LIMIT: RateLimit = {
  name: 'key_denial',
  maxAttempts: 10,
  windowSeconds: 24 * 60 * 60,
};

interface KeyUnlock extends DoorTap {
  /** Set when the holder entered the key's PIN at a kiosk. */
  visitId?: string;
}

/** The one way in which a key opens a door, by its link or by its PIN. */
@Injectable()
export class KeyUnlockService {
  constructor(
    private readonly doors: DoorsService,
    private readonly keys: KeysService,
    private readonly rateLimits: RateLimitsService,
    private readonly unlock: UnlockService,
  ) {}

  async unlockWithKey(
    holder: KeyHolderPrincipal,
    { doorId, requestId, receivedAt, visitId }: KeyUnlock,
  ): Promise<AccessEvent> {
    const { key } = holder;
    const door = await this.doors.getDoor(key.communityId, doorId);
    const denial = findKeyDenial(holder, door, receivedAt);
    if (denial) await this.limitRecordedDenials(key.id, denial);
    const request: UnlockRequest = {
      requestId,
      receivedAt,
      door,
      method: 'key',
      actor: { keyId: key.id, membershipId: key.membershipId, unitId: key.unitId, visitId },
      denial,
      claimAccess: createUseClaim(key, receivedAt),
      publishesOutcome: visitId !== undefined || isNewArrival(holder, receivedAt),
    };
    try {
      const event = await this.unlock.unlockDoor(request);
      // Otherwise KeyOutcomesService has emitted the update.
      if (!isOutcomePublished(request)) this.keys.emitKeysUpdate(key);
      return event;
    } catch (error) {
      // The issuer's list of openings includes failed attempts.
      this.keys.emitKeysUpdate(key);
      throw error;
    }
  }

  /** Past the limit, throws the same refusal as unlockDoor would, but before it is recorded. */
  private async limitRecordedDenials(
    keyId: string,
    { code, reason }: ErrorResponse,
  ): Promise<void> {
    if (await this.rateLimits.tryConsumeAttempt(RECORDED_DENIAL_LIMIT, `${keyId}:${code}`)) return;
    throw createForbiddenError(code, reason);
  }
}
