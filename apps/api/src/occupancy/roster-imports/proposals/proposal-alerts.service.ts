import { idSchema } from '@foyer/contracts/common';
import { renderMessage } from '@foyer/contracts/messages';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { selectStaffMailRecipients } from '#messaging/notifications/mail-recipients.repository';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { type OutboxMessageKind, OutboxService } from '#messaging/outbox/outbox.service';
import { Mailer } from '#platform/adapters/mailer';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { getI18n } from '#platform/languages/catalogs';
import type { ApiKeyPrincipal } from '#platform/principals/principals';

const proposalMailSchema = z.object({
  communityId: idSchema,
  membershipId: idSchema,
  body: z.string(),
});
type ProposalMail = z.infer<typeof proposalMailSchema>;

const PROPOSAL_MAIL: OutboxMessageKind<ProposalMail> = {
  name: 'roster_changes',
  channel: 'email',
  priority: 'alert',
  payloadSchema: proposalMailSchema,
};

/** Tells managers in the app, and by email for those who use only the portal. */
@Injectable()
export class ProposalAlertsService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly mailer: Mailer,
    private readonly notifications: NotificationsService,
    private readonly outbox: OutboxService,
  ) {}

  onModuleInit(): void {
    this.outbox.registerHandler(PROPOSAL_MAIL, {
      sendMessage: (payload) => this.sendMail(payload),
    });
  }

  async alertManagers(
    transaction: Transaction,
    { communityId, name }: ApiKeyPrincipal,
    importId: string,
  ): Promise<void> {
    const body = /* i18n */ {
      id: 'roster_changes.body',
      message:
        '{name} sent a roster that differs from Foyer. Nobody’s access changes until you review it in the portal, under Import roster.',
      values: { name },
    };
    await this.notifications.notifyMembers(
      transaction,
      { communityId, role: 'manager' },
      {
        type: 'roster_changes',
        title: /* i18n */ { id: 'roster_changes.title', message: 'Roster changes to review' },
        body,
        subject: { kind: 'roster_import', id: importId },
      },
    );
    const recipients = await selectStaffMailRecipients(transaction, communityId, 'roster_changes');
    const payloads = recipients.map(({ membershipId, locale }) => ({
      communityId,
      membershipId,
      body: renderMessage(getI18n(locale), body),
    }));
    await this.outbox.enqueueMessages(transaction, PROPOSAL_MAIL, payloads);
  }

  private async sendMail({ communityId, membershipId, body }: ProposalMail): Promise<void> {
    const recipients = await selectStaffMailRecipients(
      this.database,
      communityId,
      'roster_changes',
    );
    const recipient = recipients.find((candidate) => candidate.membershipId === membershipId);
    if (!recipient?.email) return;
    await this.mailer.sendMail({
      to: recipient.email,
      subject: renderMessage(
        getI18n(recipient.locale),
        /* i18n */ {
          id: 'Roster changes to review at {communityName}',
          values: { communityName: recipient.communityName },
        },
      ),
      text: `${body}\n\n${this.config.PUBLIC_URL}/manage/import`,
    });
  }
}
