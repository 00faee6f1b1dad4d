import { Injectable, type OnModuleInit } from '@nestjs/common';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import type { Transaction } from '#platform/database/database';
import { AccessEventsService } from '../access-events/access-events.service';
import type { AccessEventRow } from '../access-events/access-events.tables';
import { isNewArrival } from './key-arrival';
import { findSettledUse } from './key-use';
import { lockEventKey, updateUse } from './key-use.repository';
import { KeysService } from './keys.service';
import type { KeyRow } from './keys.tables';

/** Applies a door's relay status to the key that was used: its claim and its guest's arrival. */
@Injectable()
export class KeyOutcomesService implements OnModuleInit {
  constructor(
    private readonly accessEvents: AccessEventsService,
    private readonly keys: KeysService,
    private readonly notifications: NotificationsService,
  ) {}

  onModuleInit(): void {
    this.accessEvents.relayStatusChanged.addHandler((transaction, event) =>
      this.applyOutcome(transaction, event),
    );
  }

  private async applyOutcome(transaction: Transaction, event: AccessEventRow): Promise<void> {
    // An unconfirmed relay may have pulsed, so the claim stays.
    if (!event.keyId || event.relayStatus === 'unconfirmed') return;
    const eventKey = await lockEventKey(transaction, event);
    if (!eventKey) return;

    const { key, doorName } = eventKey;
    const use = await findSettledUse(transaction, key, event);
    if (event.relayStatus === 'pulsed' && isNewArrival(eventKey, event.at)) {
      await updateUse(transaction, { ...key, ...use, arrivedAt: event.at });
      await this.notifyArrival(transaction, key, doorName);
    } else if (use) {
      await updateUse(transaction, { ...key, ...use });
    }
    transaction.onCommit(() => this.keys.emitKeysUpdate(key));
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
