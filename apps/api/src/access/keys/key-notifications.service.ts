import type { Notification } from '@foyer/contracts/notifications';
import { formatFullDateTime } from '@foyer/contracts/time-format';
import { Injectable } from '@nestjs/common';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { Clock } from '#platform/adapters/clock';
import type { Transaction } from '#platform/database/database';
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
      title: `${key.holderName} has arrived`,
      body: `They opened ${doorName} with your key.`,
    });
  }

  notifyRevocation(transaction: Transaction, key: KeyRow): Promise<void> {
    return this.notifyResident(transaction, key, {
      type: 'key_ending',
      title: `A manager revoked your key for ${key.holderName}`,
      body: 'Its link and PIN no longer open any door.',
    });
  }

  async notifyOveruse(
    transaction: Transaction,
    { key, door }: KeyOveruse,
    { isPaused }: { isPaused: boolean },
  ): Promise<void> {
    await this.notifyResident(transaction, key, {
      type: 'key_overuse',
      title: `${key.holderName} keeps opening ${door.name}`,
      body: isPaused
        ? 'The key is paused at this door for a few minutes. Revoke it if you didn’t expect this.'
        : 'Revoke the key if you didn’t expect this.',
    });
    await this.notifications.notifyMembers(
      transaction,
      { communityId: key.communityId, role: 'manager' },
      {
        type: 'key_overuse',
        title: key.purpose
          ? `A pass keeps opening ${door.name}`
          : `A shared key keeps opening ${door.name}`,
        body: isPaused
          ? 'It is paused at this door for a few minutes. The access log shows whose it is.'
          : 'The access log shows whose it is.',
        subject: { kind: 'door', id: door.id },
      },
    );
  }

  async notifyEnding(transaction: Transaction, { key, timeZone }: ZonedKey): Promise<void> {
    const endText = formatFullDateTime(getEffectiveEnd(key, timeZone), timeZone);
    const body = `It works until ${endText}. Renew it to keep the same link and PIN.`;
    if (!key.purpose) {
      const title = `Your weekly key for ${key.holderName} ends soon`;
      return this.notifyResident(transaction, key, { type: 'key_ending', title, body });
    }
    const staff = await selectPassStaff(transaction, key, this.clock.getNow());
    await this.notifications.notifyMembers(
      transaction,
      {
        communityId: key.communityId,
        role: 'manager',
        membershipIds: staff.map(({ membershipId }) => membershipId),
      },
      {
        type: 'pass_ending',
        title: `The pass for ${key.holderName} ends soon`,
        body,
        subject: { kind: 'pass', id: key.id },
      },
    );
  }

  /** Does nothing for a pass, which no resident has issued. */
  private async notifyResident(
    transaction: Transaction,
    { id, communityId, membershipId }: KeyRow,
    content: Pick<Notification, 'type' | 'title' | 'body'>,
  ): Promise<void> {
    if (!membershipId) return;
    await this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'resident', membershipIds: [membershipId] },
      { ...content, subject: { kind: 'key', id } },
    );
  }
}
