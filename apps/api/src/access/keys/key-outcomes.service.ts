import { Injectable, type OnModuleInit } from '@nestjs/common';
import { tryLockMembership } from '#identity/locks';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import type { Transaction } from '#platform/database/database';
import { AccessEventsService } from '../access-events/access-events.service';
import type { AccessEventRow } from '../access-events/access-events.tables';
import { KEY_OVERUSED } from '../unlock/key-limits.service';
import { isNewArrival } from './key-arrival';
import { KeyLossesService } from './key-losses.service';
import { canChangeUse, getSettledUse } from './key-use';
import { findKeyAtDoor, type KeyAtDoor, lockKey, updateUse } from './key-use.repository';
import { KeysService } from './keys.service';
import type { KeyRow } from './keys.tables';

/** Applies an attempt's outcome to the key that was used: its claim and its guest's arrival. */
@Injectable()
export class KeyOutcomesService implements OnModuleInit {
  constructor(
    private readonly accessEvents: AccessEventsService,
    private readonly keyLosses: KeyLossesService,
    private readonly keys: KeysService,
    private readonly notifications: NotificationsService,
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
    // The issuer's list of openings includes failed attempts.
    transaction.onCommit(() => this.keys.emitKeysUpdate(keyAtDoor.key));
    if (event.reason === KEY_OVERUSED.code) await this.notifyOveruse(transaction, keyAtDoor, event);

    // A denial has claimed nothing. An unconfirmed relay may have pulsed, so its claim stays.
    if (event.result === 'denied' || event.relayStatus === 'unconfirmed') return;
    if (canChangeUse(keyAtDoor.key, event.at) || isNewArrival(keyAtDoor, event)) {
      await this.updateKey(transaction, keyAtDoor, event);
    }
  }

  private async updateKey(
    transaction: Transaction,
    { key, timeZone, doorName }: KeyAtDoor,
    event: AccessEventRow,
  ): Promise<void> {
    // The end of the issuer's membership has also ended the key.
    if (!(await tryLockMembership(transaction, key.membershipId))) return;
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
    if (isArrival) await this.notifyArrival(transaction, lockedKey, doorName);
  }

  private async notifyOveruse(
    transaction: Transaction,
    { key, doorName }: KeyAtDoor,
    { communityId, doorId }: AccessEventRow,
  ): Promise<void> {
    if (!(await tryLockMembership(transaction, key.membershipId))) return;
    await this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'resident', membershipIds: [key.membershipId] },
      {
        type: 'key_overuse',
        title: `${key.holderName} keeps opening ${doorName}`,
        body: 'The key is paused at this door for a few minutes. Revoke it if you didn’t expect this.',
        subject: { kind: 'key', id: key.id },
      },
    );
    await this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'manager' },
      {
        type: 'key_overuse',
        title: `A shared key keeps opening ${doorName}`,
        body: 'The key is paused at this door for a few minutes. The access log shows whose it is.',
        subject: { kind: 'door', id: doorId },
      },
    );
  }

  private notifyArrival(
    transaction: Transaction,
    { id: keyId, communityId, membershipId, holderName }: KeyRow,
    doorName: string,
  ): Promise<void> {
    return this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'resident', membershipIds: [membershipId] },
      {
        type: 'guest_arrival',
        title: `${holderName} has arrived`,
        body: `They opened ${doorName} with your key.`,
        subject: { kind: 'key', id: keyId },
      },
    );
  }
}
