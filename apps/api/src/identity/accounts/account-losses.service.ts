import { idSchema } from '@foyer/contracts/common';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import * as z from 'zod';
import {
  AccessLossesService,
  type AccessLossKind,
} from '#platform/access-losses/access-losses.service';
import { isUnauthenticatedError } from '#platform/errors/api-error';
import { SessionsService } from '../auth/sessions.service';
import { UsersService } from '../users/users.service';
import { AccountsService } from './accounts.service';

const SESSION_REVOKED: AccessLossKind<{ userId: string; sessionId: string }> = {
  name: 'session_revoked',
  payloadSchema: z.object({ userId: idSchema, sessionId: idSchema }),
};

const ACCOUNT_DELETED: AccessLossKind<{ userId: string }> = {
  name: 'account_deleted',
  payloadSchema: z.object({ userId: idSchema }),
};

function ignoreMissingAccount(error: unknown): void {
  if (!isUnauthenticatedError(error)) throw error;
}

/** Carries sign-outs and account deletions over a restore. */
@Injectable()
export class AccountLossesService implements OnModuleInit {
  constructor(
    private readonly accessLosses: AccessLossesService,
    private readonly accounts: AccountsService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.sessions.sessionsRevoked.addHandler(async (transaction, { userId, sessionIds }) => {
      for (const sessionId of sessionIds) {
        await this.accessLosses.recordLoss(transaction, SESSION_REVOKED, { userId, sessionId });
      }
    });
    this.accessLosses.registerHandler(SESSION_REVOKED, (user) => this.sessions.revokeSession(user));

    this.users.accountDeleted.addHandler((transaction, { userId }) =>
      this.accessLosses.recordLoss(transaction, ACCOUNT_DELETED, { userId }),
    );
    this.accessLosses.registerHandler(ACCOUNT_DELETED, ({ userId }) =>
      this.accounts.deleteAccount(userId).catch(ignoreMissingAccount),
    );
  }
}
