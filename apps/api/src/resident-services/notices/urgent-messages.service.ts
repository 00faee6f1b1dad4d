import { idSchema } from '@foyer/contracts/common';
import type { Locale } from '@foyer/contracts/locales';
import { renderMessage } from '@foyer/contracts/messages';
import type { I18n } from '@lingui/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { selectCommunity } from '#identity/communities/communities.repository';
import type { Identifier } from '#identity/users/identifier';
import { IdentifierMessagesService } from '#identity/users/identifier-messages.service';
import {
  type NotificationMessages,
  renderNotificationMessages,
} from '#messaging/notifications/notification-text';
import { type OutboxMessageKind, OutboxService } from '#messaging/outbox/outbox.service';
import type { ResidentContact } from '#messaging/resident-contacts/resident-contacts.repository';
import { ResidentContactsService } from '#messaging/resident-contacts/resident-contacts.service';
import { truncateText } from '#messaging/truncate-text';
import { Clock } from '#platform/adapters/clock';
import { Database, type Transaction } from '#platform/database/database';
import { getI18n } from '#platform/languages/catalogs';
import { describePost, type NoticeText } from './notice-messages';
import { saveMessageResult } from './notice-receipts.repository';
import { findNotice, type NoticeKey } from './notices.repository';

/** Bounds the cost of a text, which is billed by the segment of 67 to 153 characters. */
const MAX_SMS_LENGTH = 600;

const payloadSchema = z.object({
  communityId: idSchema,
  noticeId: idSchema,
  unitId: idSchema,
  contactId: idSchema,
  /** Sent instead of the post. It is stored here because a cancellation may outlive the post. */
  change: z.object({ title: z.string(), body: z.string() }).optional(),
});
type Payload = z.infer<typeof payloadSchema>;

const KIND_BY_CHANNEL: Record<Identifier['channel'], OutboxMessageKind<Payload>> = {
  email: { name: 'urgent_notice_mail', channel: 'email', priority: 'urgent', payloadSchema },
  phone: { name: 'urgent_notice_text', channel: 'sms', priority: 'urgent', payloadSchema },
};

interface Recipient extends Pick<Payload, 'unitId' | 'contactId'> {
  channel: Identifier['channel'];
  locale: Locale;
}

/** Emails or texts an urgent post, and later changes of its time or place. */
@Injectable()
export class UrgentMessagesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly messages: IdentifierMessagesService,
    private readonly outbox: OutboxService,
    private readonly residentContacts: ResidentContactsService,
  ) {}

  onModuleInit(): void {
    for (const kind of Object.values(KIND_BY_CHANNEL)) {
      this.outbox.registerHandler(kind, {
        sendMessage: async (payload) =>
          this.saveResult(payload, { wasSent: await this.trySendMessage(payload) }),
        onFailure: (payload) => this.saveResult(payload, { wasSent: false }),
      });
    }
  }

  /** Returns the number of queued messages by unit id. */
  async enqueueMessages(
    transaction: Transaction,
    { id: noticeId, communityId }: NoticeKey,
    contacts: ResidentContact[],
    change?: NotificationMessages,
  ): Promise<Map<string, number>> {
    const recipients = this.listRecipients(contacts);
    for (const [channel, kind] of Object.entries(KIND_BY_CHANNEL)) {
      const payloads = recipients
        .filter((recipient) => recipient.channel === channel)
        .map(({ unitId, contactId, locale }) => ({
          communityId,
          noticeId,
          unitId,
          contactId,
          change: change && renderNotificationMessages(change, locale),
        }));
      await this.outbox.enqueueMessages(transaction, kind, payloads);
    }
    const countByUnitId = new Map<string, number>();
    for (const { unitId } of recipients) {
      countByUnitId.set(unitId, (countByUnitId.get(unitId) ?? 0) + 1);
    }
    return countByUnitId;
  }

  /** People of one household who share an address get one message. */
  private listRecipients(contacts: ResidentContact[]): Recipient[] {
    const recipientByKey = new Map<string, Recipient>();
    for (const contact of contacts) {
      const { id: contactId, unitId, locale } = contact;
      const address = this.residentContacts.findAddress(contact);
      if (!address) continue;
      recipientByKey.set(`${unitId} ${address.value}`, {
        unitId,
        contactId,
        channel: address.channel,
        locale,
      });
    }
    return [...recipientByKey.values()];
  }

  /** Returns false if the person has left the unit, or the post no longer applies. */
  private async trySendMessage(payload: Payload): Promise<boolean> {
    const { communityId, unitId, contactId } = payload;
    const filter = { communityId, unitId, now: this.clock.getNow() };
    const contacts = await this.residentContacts.listContacts(this.database, filter);
    const contact = contacts.find(({ id }) => id === contactId);
    if (!contact) return false;
    const address = this.residentContacts.findAddress(contact);
    if (!address) return false;

    const i18n = getI18n(contact.locale);
    const community = await selectCommunity(this.database, communityId);
    const content = payload.change ?? (await this.findPostText(payload, community.timezone, i18n));
    if (!content) return false;

    const subject = renderMessage(
      i18n,
      /* i18n */ {
        id: 'Urgent notice from {communityName}: {title}',
        values: { communityName: community.name, title: content.title },
      },
    );
    const text = `${subject}\n\n${content.body}`;
    await this.messages.sendMessage(address, {
      subject,
      text: address.channel === 'email' ? text : truncateText(text, MAX_SMS_LENGTH),
    });
    return true;
  }

  private async findPostText(
    { communityId, noticeId }: Payload,
    timeZone: string,
    i18n: I18n,
  ): Promise<NoticeText | undefined> {
    const notice = await findNotice(this.database, { communityId, id: noticeId });
    if (!notice || notice.cancelledAt) return undefined;
    const hasEnded = notice.endsAt !== null && notice.endsAt <= this.clock.getNow();
    return hasEnded ? undefined : describePost(notice, timeZone, i18n);
  }

  private async saveResult(payload: Payload, result: { wasSent: boolean }): Promise<void> {
    if (!payload.change) await saveMessageResult(this.database, payload, result);
  }
}
