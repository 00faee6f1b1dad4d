import { idSchema } from '@foyer/contracts/common';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { type OutboxMessageKind, OutboxService } from '#messaging/outbox/outbox.service';
import { Clock } from '#platform/adapters/clock';
import { Mailer } from '#platform/adapters/mailer';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { createInviteMail } from './invite-mail';
import * as repository from './invite-outbox.repository';
import { InvitesService } from './invites.service';

const INVITE_MAIL: OutboxMessageKind<{ inviteId: string }> = {
  name: 'invite',
  channel: 'email',
  priority: 'routine',
  payloadSchema: z.object({ inviteId: idSchema }),
};

@Injectable()
export class InviteOutboxService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly invites: InvitesService,
    private readonly mailer: Mailer,
    private readonly outbox: OutboxService,
  ) {}

  onModuleInit(): void {
    this.outbox.registerHandler(INVITE_MAIL, {
      sendMessage: ({ inviteId }) => this.sendInvite(inviteId),
      onFailure: ({ inviteId }) => repository.saveSendResult(this.database, inviteId, null),
    });
  }

  enqueueDelivery(transaction: Transaction, inviteIds: string[]): Promise<void> {
    const payloads = inviteIds.map((inviteId) => ({ inviteId }));
    return this.outbox.enqueueMessages(transaction, INVITE_MAIL, payloads);
  }

  /** Each attempt gives the invite a new code, so no code is stored while it waits. */
  private async sendInvite(inviteId: string): Promise<void> {
    const invite = await repository.findUnsentInvite(this.database, inviteId, this.clock.getNow());
    if (!invite) return;
    const { inviteCode, codeHash } = this.invites.createCode();
    await repository.updateCodeHash(this.database, inviteId, codeHash);
    await this.mailer.sendMail(createInviteMail(invite, inviteCode, this.config));
    await repository.saveSendResult(this.database, inviteId, this.clock.getNow());
  }
}
