import { idSchema } from '@foyer/contracts/common';
import type { ContactChannel } from '@foyer/contracts/contact-changes';
import { SOURCE_LOCALE } from '@foyer/contracts/locales';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { findChange } from '#identity/contact-changes/contact-changes.repository';
import { ContactChangesService } from '#identity/contact-changes/contact-changes.service';
import { IdentifierMessagesService } from '#identity/users/identifier-messages.service';
import { findUser } from '#identity/users/users.repository';
import { Database } from '#platform/database/database';
import { getI18n } from '#platform/languages/catalogs';
import { type OutboxMessageKind, OutboxService } from '../outbox/outbox.service';

const payloadSchema = z.object({ contactChangeId: idSchema });
type NoticePayload = z.infer<typeof payloadSchema>;

const NOTICE_KIND_BY_CHANNEL: Record<ContactChannel, OutboxMessageKind<NoticePayload>> = {
  email: { name: 'contact_change_mail', channel: 'email', priority: 'urgent', payloadSchema },
  phone: { name: 'contact_change_text', channel: 'sms', priority: 'urgent', payloadSchema },
};

// The old number or address may have a new owner, so the notice does not name the new one.
const NOTICE_BY_CHANGED_CHANNEL: Record<ContactChannel, { subject: string; text: string }> = {
  email: {
    subject: /* i18n */ 'Your Foyer account has a new email address',
    text: /* i18n */ "Your Foyer account has a new email address. If you didn't change it, tell your building's office at once.",
  },
  phone: {
    subject: /* i18n */ 'Your Foyer account has a new phone number',
    text: /* i18n */ "Your Foyer account has a new phone number. If you didn't change it, tell your building's office at once.",
  },
};

/** Tells an account's previous contact that the account has a new one. */
@Injectable()
export class ContactNoticesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly contactChanges: ContactChangesService,
    private readonly messages: IdentifierMessagesService,
    private readonly outbox: OutboxService,
  ) {}

  onModuleInit(): void {
    for (const kind of Object.values(NOTICE_KIND_BY_CHANNEL)) {
      this.outbox.registerHandler(kind, { sendMessage: (payload) => this.sendNotice(payload) });
    }
    this.contactChanges.contactChanged.addHandler((transaction, { id, noticeChannel }) =>
      this.outbox.enqueueMessages(transaction, NOTICE_KIND_BY_CHANNEL[noticeChannel], [
        { contactChangeId: id },
      ]),
    );
  }

  private async sendNotice({ contactChangeId }: NoticePayload): Promise<void> {
    const change = await findChange(this.database, contactChangeId);
    if (!change) return;
    const user = await findUser(this.database, change.userId);
    const i18n = getI18n(user?.locale ?? user?.deviceLocale ?? SOURCE_LOCALE);
    const { subject, text } = NOTICE_BY_CHANGED_CHANNEL[change.channel];
    await this.messages.sendMessage(
      { channel: change.noticeChannel, value: change.noticeValue },
      { subject: i18n.t(subject), text: i18n.t(text) },
    );
  }
}
