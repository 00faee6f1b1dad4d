import type { AccessEvent } from '@foyer/contracts/access-events';
import type { ErrorResponse } from '@foyer/contracts/common';
import { KEY_INVALID_REASON } from '@foyer/contracts/key-state';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { AccessEventsService } from '../access-events/access-events.service';
import type { AccessEventRow } from '../access-events/access-events.tables';
import type { Transaction } from '../database/database';
import { DoorsService } from '../doors/doors.service';
import { ApiError, createForbiddenError } from '../http/api-error';
import { type RateLimit, RateLimitsService } from '../rate-limits/rate-limits.service';
import { type DoorTap, UnlockService } from '../unlock/unlock.service';
import type { UnlockRequest } from '../unlock/unlock-request';
import { findKeyDenial } from './key-denial';
import { claimUse, confirmUse, type KeyHolderPrincipal, releaseUse } from './key-holder.repository';
import { selectKey } from './keys.repository';
import { KeysService } from './keys.service';

/** Per key and denial code, so that a leaked link cannot flood the access log. */
const RECORDED_DENIAL_LIMIT: RateLimit = {
  name: 'key_denial',
  maxAttempts: 10,
  windowSeconds: 24 * 60 * 60,
};

function createSingleUseClaim(keyId: string, usedAt: Date): UnlockRequest['claimAccess'] {
  return async (transaction, eventId) => {
    if (await claimUse(transaction, { keyId, eventId, usedAt })) return null;
    const { revokedAt } = await selectKey(transaction, keyId);
    return { code: revokedAt ? 'revoked' : 'used', reason: KEY_INVALID_REASON };
  };
}

@Injectable()
export class KeyUnlockService implements OnModuleInit {
  constructor(
    private readonly accessEvents: AccessEventsService,
    private readonly doors: DoorsService,
    private readonly keys: KeysService,
    private readonly rateLimits: RateLimitsService,
    private readonly unlock: UnlockService,
  ) {}

  onModuleInit(): void {
    this.accessEvents.relayStatusChanged.addHandler((transaction, event) =>
      this.settleClaim(transaction, event),
    );
  }

  async unlockWithKey(
    holder: KeyHolderPrincipal,
    { doorId, requestId, receivedAt }: DoorTap,
  ): Promise<AccessEvent> {
    const { key } = holder;
    const door = await this.doors.getDoor(key.communityId, doorId);
    const denial = findKeyDenial(holder, door, receivedAt);
    if (denial) await this.limitRecordedDenials(key.id, denial);
    try {
      const event = await this.unlock.unlockDoor({
        requestId,
        receivedAt,
        door,
        method: 'key',
        actor: { keyId: key.id, membershipId: key.membershipId, unitId: key.unitId },
        denial,
        claimAccess: key.singleUse ? createSingleUseClaim(key.id, receivedAt) : undefined,
      });
      // For a single-use key, settleClaim has emitted the update.
      if (!key.singleUse) this.keys.emitKeysUpdate(key);
      return event;
    } catch (error) {
      // The issuer's list of openings includes failed attempts.
      this.keys.emitKeysUpdate(key);
      throw error;
    }
  }

  /** Past the limit, throws the same refusal as unlockDoor would, but before it is recorded. */
  private async limitRecordedDenials(keyId: string, denial: ErrorResponse): Promise<void> {
    try {
      await this.rateLimits.consumeAttempt(RECORDED_DENIAL_LIMIT, `${keyId}:${denial.code}`);
    } catch (error) {
      throw error instanceof ApiError ? createForbiddenError(denial.code, denial.reason) : error;
    }
  }

  private async settleClaim(transaction: Transaction, event: AccessEventRow): Promise<void> {
    // An unconfirmed relay may have pulsed, so the claim stays.
    if (!event.keyId || event.relayStatus === 'unconfirmed') return;
    const keyUse = { keyId: event.keyId, eventId: event.id, usedAt: event.at };
    const changedKey =
      event.relayStatus === 'pulsed'
        ? await confirmUse(transaction, keyUse)
        : await releaseUse(transaction, keyUse);
    if (changedKey) transaction.onCommit(() => this.keys.emitKeysUpdate(changedKey));
  }
}
