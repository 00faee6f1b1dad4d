import type { UpdateUserInput, User } from '@foyer/contracts/users';
import { Injectable } from '@nestjs/common';
import { Clock } from '../adapters/clock';
import { Database, type Executor, type Transaction } from '../database/database';
import { TransactionalEvent } from '../database/transactional-event';
import { createUnauthenticatedError } from '../http/api-error';
import type { Identifier } from './identifier';
import * as repository from './users.repository';

/** The ids cover current and ended memberships. */
interface AccountScope {
  userId: string;
  membershipIds: string[];
  communityIds: string[];
  unitIds: string[];
}

export type DeletedAccount = AccountScope & Pick<User, 'displayName' | 'email' | 'phone'>;

@Injectable()
export class UsersService {
  /** Every module that stores a user's text, files or contact details must handle this event. */
  readonly accountDeleted = new TransactionalEvent<DeletedAccount>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getUser(userId: string): Promise<User> {
    const { isManager, ...row } = await repository.selectUser(this.database, userId);
    return {
      ...row,
      role: isManager ? 'manager' : 'resident',
      createdAt: row.createdAt.toISOString(),
    };
  }

  getOrCreateUserId(executor: Executor, identifier: Identifier): Promise<string> {
    return repository.upsertUser(executor, identifier, this.clock.getNow());
  }

  /** Serializes a user's joins with their account's deletion. Take it before lockMemberships. */
  async lockAccount(transaction: Transaction, userId: string): Promise<void> {
    if (!(await repository.lockAccount(transaction, userId))) throw createUnauthenticatedError();
  }

  /** The caller has ended the user's memberships in `transaction`. */
  async eraseUser(transaction: Transaction, scope: AccountScope): Promise<void> {
    const { displayName, email, phone } = await repository.selectUser(transaction, scope.userId);
    await this.accountDeleted.runHandlers(transaction, { ...scope, displayName, email, phone });
    await repository.anonymizeUser(transaction, scope.userId);
  }

  async updateUser(userId: string, { displayName }: UpdateUserInput): Promise<User> {
    await repository.updateDisplayName(this.database, userId, displayName);
    return this.getUser(userId);
  }
}
