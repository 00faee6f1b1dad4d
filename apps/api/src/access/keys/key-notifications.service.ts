import type { Notification } from '@foyer/contracts/notifications';
import { Injectable } from '@nestjs/common';
import type { NotificationMessages } from '#messaging/notifications/notification-text';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import type { Transaction } from '#platform/database/database';
import * as messages from './key-messages';
import type { KeyOveruse } from './key-overuse.repository';
import { getEffectiveEnd } from './key-reminder';
import type { ZonedKey } from './key-use.repository';
import type { KeyRow } from './keys.tables';
import { selectPassStaff } from './pass-staff.repository';

/** For a resident's key, the transaction must hold the lock of the issuer's membership. */
@Injectable()
export class KeyNotificationsService {
  constructor(
    private readonly clock: Clock,
    private readonly notifications: NotificationsService,
  ) {}

  notifyArrival(transaction: Transaction, key: KeyRow, doorName: string): Promise<void> {
    return this.notifyResident(transaction, key, {
      type: 'guest_arrival',
      ...messages.describeArrival(key, doorName),
    });
  }

  notifyRevocation(transaction: Transaction, key: KeyRow): Promise<void> {
    return this.notifyResident(transaction, key, {
      type: 'key_ending',
      ...messages.describeRevocation(key),
    });
  }

  async notifyOveruse(
    transaction: Transaction,
    { key, door }: KeyOveruse,
    { isPaused }: { isPaused: boolean },
  ): Promise<void> {
    const overuse = { key, doorName: door.name, isPaused };
    await this.notifyResident(transaction, key, {
      type: 'key_overuse',
      ...messages.describeOveruseForIssuer(overuse),
    });
    await this.notifications.notifyMembers(
      transaction,
      { communityId: key.communityId, role: 'manager' },
      {
        type: 'key_overuse',
        ...messages.describeOveruseForStaff(overuse),
        subject: { kind: 'door', id: door.id },
      },
    );
  }

  async notifyEnding(transaction: Transaction, { key, timeZone }: ZonedKey): Promise<void> {
    const text = messages.describeEnding(key, getEffectiveEnd(key, timeZone), timeZone);
    if (!key.purpose) return this.notifyResident(transaction, key, { type: 'key_ending', ...text });
    const staff = await selectPassStaff(transaction, key, this.clock.getNow());
    await this.notifications.notifyMembers(
      transaction,
      {
        communityId: key.communityId,
        role: 'manager',
        membershipIds: staff.map(({ membershipId }) => membershipId),
      },
      { type: 'pass_ending', ...text, subject: { kind: 'pass', id: key.id } },
    );
  }

  /** Does nothing for a pass, which no resident has issued. */
  private async notifyResident(
    transaction: Transaction,
    { id, communityId, membershipId }: KeyRow,
    content: NotificationMessages & Pick<Notification, 'type'>,
  ): Promise<void> {
    if (!membershipId) return;
    await this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'resident', membershipIds: [membershipId] },
      { ...content, subject: { kind: 'key', id } },
    );
  }
}
