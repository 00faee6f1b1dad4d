import { idSchema } from '@foyer/contracts/common';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import { AccessLossesService } from '#platform/access-losses/access-losses.service';
import { Database } from '#platform/database/database';
import { SessionsService } from '../auth/sessions.service';
import { clearContact } from '../users/users.repository';
import { ContactChangesService } from './contact-changes.service';

const payloadSchema = z.object({ userId: idSchema, channel: z.enum(['email', 'phone']) });
const CONTACT_REPLACED = { name: 'contact_replaced', payloadSchema };

/**
 * Keeps a restore from letting a replaced address or number sign in again. The new one is not
 * reapplied, because a loss record holds no personal data.
 */
@Injectable()
export class ContactLossesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly accessLosses: AccessLossesService,
    private readonly contactChanges: ContactChangesService,
    private readonly sessions: SessionsService,
  ) {}

  onModuleInit(): void {
    this.contactChanges.contactChanged.addHandler(async (transaction, change) => {
      const { userId, channel, noticeChannel } = change;
      const isReplacement = noticeChannel === channel;
      if (!isReplacement) return;
      await this.accessLosses.recordLoss(transaction, CONTACT_REPLACED, { userId, channel });
    });
    this.accessLosses.registerHandler(CONTACT_REPLACED, (payload) => this.removeContact(payload));
  }

  private removeContact({ userId, channel }: z.infer<typeof payloadSchema>): Promise<void> {
    return this.database.runTransaction(async (transaction) => {
      const { canSignIn } = await clearContact(transaction, userId, channel);
      if (!canSignIn) await this.sessions.revokeSessions(transaction, userId);
    });
  }
}
