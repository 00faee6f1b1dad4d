import type { Role, UpdateUserInput, User } from '@foyer/contracts/users';
import { Injectable } from '@nestjs/common';
import { Clock } from '#platform/adapters/clock';
import { Database, type Executor, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { createConflictError, createUnauthenticatedError } from '#platform/errors/api-error';
import { isConstraintViolation } from '#platform/errors/database-errors';
import { getBroaderRole } from '../memberships/role-precedence';
import type { Identifier } from './identifier';
import * as repository from './users.repository';

export type DeletedAccount = Pick<User, 'email' | 'phone'> & { userId: string };

/** User.role grants nothing: permissions come only from a membership's role. */
const ROLE_WITHOUT_MEMBERSHIP: Role = 'resident';

/** `row` is undefined if the account was deleted during the request. */
async function loadUser(executor: Executor, row: repository.ProfileRow | undefined): Promise<User> {
  if (!row) throw createUnauthenticatedError();
  const roles = await repository.selectRoles(executor, row.id);
  const role = roles.length > 0 ? roles.reduce(getBroaderRole) : ROLE_WITHOUT_MEMBERSHIP;
  return { ...row, role, createdAt: row.createdAt.toISOString() };
}

@Injectable()
export class UsersService {
  /**
   * For data that belongs to no community: the rest goes with PersonalDataService.personErased.
   * It is repeated with each email address and phone number that the account has replaced.
   */
  readonly accountDeleted = new TransactionalEvent<DeletedAccount>();
  readonly nameChanged = new TransactionalEvent<Pick<User, 'id' | 'displayName'>>();

  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  async getUser(userId: string): Promise<User> {
    return loadUser(this.database, await repository.findUser(this.database, userId));
  }

  /** In a transaction, this also has the effect of lockAccount. */
  async getOrCreateUser(executor: Executor, identifier: Identifier): Promise<User> {
    const row = await repository.upsertUser(executor, identifier, this.clock.getNow());
    return loadUser(executor, row);
  }

  /** Returns the userId for the membership of a resident without an account. */
  createAccountlessUser(executor: Executor): Promise<string> {
    return repository.insertAccountlessUser(executor, this.clock.getNow());
  }

  /** The caller has locked the account and erased its memberships in `transaction`. */
  async eraseUser(transaction: Transaction, account: DeletedAccount): Promise<void> {
    await this.accountDeleted.runHandlers(transaction, account);
    await repository.anonymizeUser(transaction, account.userId);
  }

  /** The caller has locked the account. The error is safe only for the owner of `identifier`. */
  async setContact(
    transaction: Transaction,
    userId: string,
    identifier: Identifier,
  ): Promise<void> {
    try {
      await repository.updateContact(transaction, userId, identifier);
    } catch (error) {
      if (!isConstraintViolation(error, `users_${identifier.channel}_unique`)) throw error;
      throw createConflictError(
        'contact_in_use',
        /* i18n */ {
          id: '{identifier} has its own Foyer account. To use it here, sign in with it and delete that account first.',
          values: { identifier: identifier.value },
        },
      );
    }
  }

  /** A resident without an account cannot choose a language, so their listing sets it. */
  setAccountlessLocale(
    executor: Executor,
    membershipId: string,
    locale: User['locale'],
  ): Promise<void> {
    return repository.updateAccountlessLocale(executor, membershipId, locale);
  }

  updateUser(userId: string, changes: UpdateUserInput): Promise<User> {
    return this.database.runTransaction(async (transaction) => {
      const row = await repository.updateProfile(transaction, userId, changes);
      const user = await loadUser(transaction, row);
      if (changes.displayName) await this.nameChanged.runHandlers(transaction, user);
      return user;
    });
  }
}
