import type { UpdateUserInput, User } from '@foyer/contracts/users';
import { Injectable } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { createUnauthenticatedError } from '#platform/errors/api-error';
import type { Identifier } from './identifier';
import * as repository from './users.repository';

/** The ids cover current and ended memberships. */
export type DeletedAccount = Pick<User, 'displayName' | 'email' | 'phone'> & {
  userId: string;
  membershipIds: string[];
  communityIds: string[];
  unitIds: string[];
};

/** `row` is undefined if the account was deleted during the request. */
function toSignedInUser(row: repository.ProfileRow | undefined): User {
  if (!row) throw createUnauthenticatedError();
  return { ...row, createdAt: row.createdAt.toISOString() };
}

@Injectable()
export class UsersService {
  /** Every module that stores a user's text, files or contact details must handle this event. */
  readonly accountDeleted = new TransactionalEvent<DeletedAccount>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getUser(userId: string): Promise<User> {
    return toSignedInUser(await repository.findUser(this.database, userId));
  }

  /** In a transaction, this also has the effect of lockAccount. */
  async getOrCreateUser(executor: Executor, identifier: Identifier): Promise<User> {
    return toSignedInUser(await repository.upsertUser(executor, identifier, this.clock.getNow()));
  }

  /** The caller has locked the account and ended its memberships in `transaction`. */
  async eraseUser(transaction: Transaction, account: DeletedAccount): Promise<void> {
    await this.accountDeleted.runHandlers(transaction, account);
    await repository.anonymizeUser(transaction, account.userId);
  }

  async updateUser(userId: string, { displayName }: UpdateUserInput): Promise<User> {
    return toSignedInUser(await repository.updateDisplayName(this.database, userId, displayName));
  }
}
