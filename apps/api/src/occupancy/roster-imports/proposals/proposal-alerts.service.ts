import { renderMessage } from '@foyer/contracts/messages';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { NotificationsService } from '#messaging/notifications/notifications.service';
import { type StaffMailKind, StaffMailService } from '#messaging/notifications/staff-mail.service';
import { CONFIG, type Config } from '#platform/config/config';
import { type Transaction } from '#platform/database/database';
import { getI18n } from '#platform/languages/catalogs';
import type { ApiKeyPrincipal } from '#platform/principals/principals';

const PROPOSAL_MAIL: StaffMailKind<{ body: string }> = {
  name: 'roster_changes',
  notificationType: 'roster_changes',
  contentSchema: z.object({ body: z.string() }),
};

/** Tells managers in the app, and by email for those who use only the portal. */
@Injectable()
export class ProposalAlertsService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly notifications: NotificationsService,
    private readonly staffMail: StaffMailService,
  ) {}

  onModuleInit(): void {
    this.staffMail.registerRenderer(PROPOSAL_MAIL, ({ body }, { i18n, communityName }) => ({
      subject: renderMessage(
        i18n,
        /* i18n */ { id: 'Roster changes to review at {communityName}', values: { communityName } },
      ),
      text: `${body}\n\n${this.config.PUBLIC_URL}/manage/import`,
    }));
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
    await this.staffMail.enqueueMail(transaction, PROPOSAL_MAIL, communityId, (locale) => ({
      body: renderMessage(getI18n(locale), body),
    }));
  }
}
