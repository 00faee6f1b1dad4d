import { getKeyState } from '@foyer/contracts/key-period';
import { isValidKeyState } from '@foyer/contracts/key-state';
import {
  findKeyWindowError,
  getLatestKeyEnd,
  KEY_WINDOW_LIMIT,
  PASS_WINDOW_LIMIT,
  trimKeyWindow,
  type WindowLimit,
} from '@foyer/contracts/key-window';
import type { CreateKeyInput, SharedKey } from '@foyer/contracts/keys';
import type { PassPurpose } from '@foyer/contracts/passes';
import { findWeeklyHoursError } from '@foyer/contracts/weekly-hours';
import { Injectable } from '@nestjs/common';
import { CommunitiesService } from '#identity/communities/communities.service';
import { Clock } from '#platform/adapters/clock';
import type { Transaction } from '#platform/database/database';
import { createConflictError, createFieldError } from '#platform/errors/api-error';
import type { MemberPrincipal } from '#platform/principals/principals';
import { toKeyFields } from './key-fields';
import { KeyLinksService } from './key-links.service';
import { KeyLossesService } from './key-losses.service';
import { KeyPinsService } from './key-pins.service';
import { getReminderTime } from './key-reminder';
import type { ZonedKey } from './key-use.repository';
import { type NewKey, updateKey } from './keys.repository';
import type { KeyRow } from './keys.tables';

function getWindowLimit(purpose: PassPurpose | null): WindowLimit {
  return purpose ? PASS_WINDOW_LIMIT : KEY_WINDOW_LIMIT;
}

export function createKeyEndedError({ purpose }: KeyRow): Error {
  const reason = purpose ? 'This pass has already ended' : /* i18n */ 'This key has already ended';
  return createConflictError('key_ended', reason);
}

/** The rules that residents' keys and passes share. Callers decide who may apply them. */
@Injectable()
export class KeyLifecycleService {
  constructor(
    private readonly clock: Clock,
    private readonly communities: CommunitiesService,
    private readonly keyLinks: KeyLinksService,
    private readonly keyLosses: KeyLossesService,
    private readonly keyPins: KeyPinsService,
  ) {}

  /** Validates the times of `input`, and returns a row that has a link but no owner or PIN yet. */
  async buildKey(
    { communityId, userId }: MemberPrincipal,
    input: CreateKeyInput,
    purpose: PassPurpose | null,
  ): Promise<{ newKey: NewKey; timeZone: string }> {
    const now = this.clock.getNow();
    const { timezone: timeZone } = await this.communities.getCommunity(communityId);
    const window = { startsAt: new Date(input.startsAt), endsAt: new Date(input.endsAt) };
    const schedule = { ...window, purpose, weeklyHours: input.weeklyHours ?? null };
    const windowError = findKeyWindowError(window, timeZone, now, getWindowLimit(purpose));
    if (windowError) throw createFieldError('endsAt', windowError);
    const hoursError = findWeeklyHoursError(input.weeklyHours, window, timeZone, now);
    if (hoursError) throw createFieldError('weeklyHours', hoursError);

    const newKey: NewKey = {
      requestId: input.requestId,
      issuerId: userId,
      communityId,
      holderName: input.holderName,
      doorIds: [...new Set(input.doorIds)],
      ...schedule,
      singleUse: input.singleUse,
      delivery: input.delivery,
      remindAt: getReminderTime(schedule, timeZone, now),
      ...this.keyLinks.createStoredToken(),
      createdAt: now,
    };
    return { newKey, timeZone };
  }

  /** Repeating a renewal changes nothing, so a request whose response was lost can be sent again. */
  async renewKey(transaction: Transaction, lockedKey: ZonedKey, endsAt: Date): Promise<KeyRow> {
    const { key, timeZone } = lockedKey;
    const now = this.clock.getNow();
    const limit = getWindowLimit(key.purpose);
    if (endsAt <= now) throw createFieldError('endsAt', /* i18n */ 'This time has already passed');
    if (endsAt < key.endsAt)
      throw createFieldError('endsAt', /* i18n */ 'Choose a time after the current end');
    if (endsAt.getTime() === key.endsAt.getTime()) return key;
    if (endsAt > getLatestKeyEnd(now, timeZone, limit))
      throw createFieldError('endsAt', limit.message);
    const window = trimKeyWindow({ startsAt: key.startsAt, endsAt }, timeZone, limit);
    const hoursError = findWeeklyHoursError(key.weeklyHours, window, timeZone, now);
    if (hoursError) throw createFieldError('endsAt', hoursError);

    return updateKey(transaction, key.id, {
      ...window,
      remindAt: getReminderTime({ ...key, ...window }, timeZone, now),
      isReminded: false,
    });
  }

  /** Revoking twice succeeds, so that a request whose response was lost can be repeated. */
  async revokeKey(transaction: Transaction, lockedKey: KeyRow): Promise<KeyRow> {
    const now = this.clock.getNow();
    if (lockedKey.revokedAt) return lockedKey;
    if (lockedKey.validUntil <= now) throw createKeyEndedError(lockedKey);
    const key = await updateKey(transaction, lockedKey.id, { revokedAt: now });
    await this.keyLosses.recordEnd(transaction, key);
    return key;
  }

  /** The link is replaced too, because its page shows the PIN. */
  async replacePinAndLink(transaction: Transaction, lockedKey: KeyRow): Promise<void> {
    await this.keyPins.replacePin(transaction, lockedKey);
    await this.keyLinks.replaceLink(transaction, lockedKey);
  }

  /** Throws 409 unless the key is active or scheduled. */
  assertValid({ key, timeZone }: ZonedKey): void {
    const state = getKeyState(key, timeZone, this.clock.getNow());
    if (!isValidKeyState(state)) throw createKeyEndedError(key);
  }

  toSharedKey({ key, timeZone }: ZonedKey): SharedKey {
    const fields = toKeyFields(key, timeZone, this.clock.getNow());
    if (!isValidKeyState(fields.state)) return { url: null, pin: null, ...fields };
    return { url: this.keyLinks.getKeyUrl(key), pin: this.keyPins.getPin(key), ...fields };
  }
}
