import { Injectable, type OnModuleInit } from '@nestjs/common';
import type { Transaction } from '#platform/database/database';
import { AccessEventsService } from '../access-events/access-events.service';
import type { AccessEventRow } from '../access-events/access-events.tables';
import { KEY_OVERUSED } from '../unlock/key-limits.service';
import { tryLockIssuer } from './issuer-lock';
import { isNewArrival } from './key-arrival';
import { KeyLossesService } from './key-losses.service';
import { KeyNotificationsService } from './key-notifications.service';
import { canChangeUse, getSettledUse } from './key-use';
import { findKeyAtDoor, type KeyAtDoor, lockKey, updateUse } from './key-use.repository';
import { KeysService } from './keys.service';

/** Applies an attempt's outcome to the key that was used: its claim and its guest's arrival. */
@Injectable()
export class KeyOutcomesService implements OnModuleInit {
  constructor(
    private readonly accessEvents: AccessEventsService,
    private readonly keyLosses: KeyLossesService,
    private readonly keys: KeysService,
    private readonly keyNotifications: KeyNotificationsService,
  ) {}

  onModuleInit(): void {
    this.accessEvents.attemptSettled.addHandler((transaction, event) =>
      this.applyOutcome(transaction, event),
    );
  }

  private async applyOutcome(transaction: Transaction, event: AccessEventRow): Promise<void> {
    if (!event.keyId) return;
    const keyAtDoor = await findKeyAtDoor(transaction, event.keyId, event.doorId);
    if (!keyAtDoor) return;
    const { key, doorName } = keyAtDoor;
    // A resident's list of openings includes failed attempts.
    if (key.membershipId) transaction.onCommit(() => this.keys.emitKeysUpdate(key));
    if (event.reason === KEY_OVERUSED.code && (await tryLockIssuer(transaction, key))) {
      const door = { id: event.doorId, name: doorName };
      await this.keyNotifications.notifyOveruse(transaction, { key, door }, { isPaused: true });
    }

    // A denial has claimed nothing. An unconfirmed relay may have pulsed, so its claim stays.
    if (event.result === 'denied' || event.relayStatus === 'unconfirmed') return;
    if (canChangeUse(key, event.at) || isNewArrival(keyAtDoor, event)) {
      await this.updateKey(transaction, keyAtDoor, event);
    }
  }

  private async updateKey(
    transaction: Transaction,
    { key, timeZone, doorName }: KeyAtDoor,
    event: AccessEventRow,
  ): Promise<void> {
    // The end of the issuer's membership has also ended the key.
    if (!(await tryLockIssuer(transaction, key))) return;
    const lockedKey = await lockKey(transaction, key.id);
    if (!lockedKey) return;

    const isArrival = isNewArrival({ key: lockedKey, timeZone }, event);
    const settledKey = { ...lockedKey, ...(await getSettledUse(transaction, lockedKey, event)) };
    await updateUse(transaction, {
      ...settledKey,
      arrivedAt: isArrival ? event.at : lockedKey.arrivedAt,
    });
    if (settledKey.usedAt && !settledKey.pendingEventId) {
      await this.keyLosses.recordEnd(transaction, settledKey);
    }
    if (isArrival) await this.keyNotifications.notifyArrival(transaction, lockedKey, doorName);
  }
}
