import { randomUUID } from 'node:crypto';
import { SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MINUTES } from '@foyer/contracts/auth';
import type {
  ConfirmContactChangeInput,
  ContactChange,
  RequestContactChangeInput,
} from '@foyer/contracts/contact-changes';
import { INVALID_EMAIL_MESSAGE, type User } from '@foyer/contracts/users';
import type { I18n } from '@lingui/core';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { Clock } from '#platform/adapters/clock';
import { CONFIG, type Config } from '#platform/config/config';
import { Database, type Transaction } from '#platform/database/database';
import { TransactionalEvent } from '#platform/database/transactional-event';
import { type ApiError, createConflictError, createFieldError } from '#platform/errors/api-error';
import { JobsService } from '#platform/jobs/jobs.service';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { SecretsService } from '#platform/secrets/secrets.service';
import { createNumericCode } from '#platform/secrets/tokens';
import { lockAccount } from '../locks';
import { type Identifier, parseIdentifier } from '../users/identifier';
import { IdentifierMessagesService } from '../users/identifier-messages.service';
import { type DeletedAccount, UsersService } from '../users/users.service';
import { createApprovalMessage, createConfirmationMessage } from './code-messages';
import * as repository from './contact-changes.repository';
import type { ContactChangeRow } from './contact-changes.tables';

const MAX_ATTEMPTS_PER_CHANGE = 5;

/** Bounds guessing to 10 × MAX_ATTEMPTS_PER_CHANGE of the million codes a day. */
const CHANGES_PER_USER: RateLimit = {
  name: 'contact_changes_per_user',
  maxAttempts: 10,
  windowSeconds: secondsInDay,
};

/** Separate from the sign-in limits, so that nobody can use up another person's sign-in codes. */
const CHANGES_PER_IDENTIFIER: RateLimit = {
  name: 'contact_changes_per_identifier',
  maxAttempts: 5,
  windowSeconds: 4 * secondsInHour,
};

function createExpiredError(): ApiError {
  return createConflictError(
    'code_expired',
    /* i18n */ 'These codes no longer work. Request new ones.',
  );
}

/**
 * Adds or replaces an account's email address or phone number. One code proves the new contact. A
 * second goes to a present one, so that a borrowed or stolen session cannot take the account.
 */
@Injectable()
export class ContactChangesService implements OnModuleInit {
  readonly contactChanged = new TransactionalEvent<ContactChangeRow>();

  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly messages: IdentifierMessagesService,
    private readonly rateLimits: RateLimitsService,
    private readonly secrets: SecretsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler((transaction, account) =>
      this.eraseFormerContacts(transaction, account),
    );
    this.jobs.registerSchedule('delete_expired_contact_changes', '15 3 * * *', () =>
      repository.deleteExpiredChanges(this.database, this.clock.getNow()),
    );
  }

  /** Reads no other account, so neither the answer nor its timing reveals who has the contact. */
  async requestChange(
    userId: string,
    input: RequestContactChangeInput,
    i18n: I18n,
  ): Promise<ContactChange> {
    const identifier = this.validateIdentifier(input);
    await this.rateLimits.consumeAttempt(CHANGES_PER_USER, userId);
    await this.rateLimits.consumeAttempt(CHANGES_PER_IDENTIFIER, identifier.value);

    const id = randomUUID();
    const code = createNumericCode(SIGN_IN_CODE_LENGTH);
    const approvalCode = createNumericCode(SIGN_IN_CODE_LENGTH);
    const approver = await this.database.runTransaction(async (transaction) => {
      const user = await lockAccount(transaction, userId);
      const approvingContact = this.selectApprover(user, identifier);
      const replacedValue = user[identifier.channel];
      if (replacedValue === identifier.value) {
        throw createFieldError('identifier', /* i18n */ 'Your account already has this one');
      }
      await repository.replaceUnconfirmedChange(transaction, {
        id,
        userId,
        channel: identifier.channel,
        newValue: identifier.value,
        noticeChannel: replacedValue ? identifier.channel : approvingContact.channel,
        noticeValue: replacedValue ?? approvingContact.value,
        codeHash: this.hashCode(id, code),
        approvalCodeHash: this.hashCode(id, approvalCode),
        expiresAt: addMinutes(this.clock.getNow(), SIGN_IN_CODE_LIFETIME_MINUTES),
      });
      return approvingContact;
    });

    await this.messages.sendCode(
      identifier,
      createConfirmationMessage(code, identifier.value, i18n),
    );
    await this.messages.sendCode(
      approver,
      createApprovalMessage(approvalCode, identifier.value, i18n),
    );
    return { id, identifier: identifier.value, approvingIdentifier: approver.value };
  }

  /** Repeating a successful confirmation succeeds, and changes nothing. */
  async confirmChange(userId: string, id: string, input: ConfirmContactChangeInput): Promise<User> {
    // Outside the transaction, so that a wrong attempt stays counted.
    const attemptedChange = await repository.incrementAttemptCount(this.database, userId, id);
    if (!attemptedChange) throw createExpiredError();
    if (!attemptedChange.confirmedAt) this.validateCodes(attemptedChange, input);

    await this.database.runTransaction(async (transaction) => {
      await lockAccount(transaction, userId);
      const change = await repository.findChange(transaction, id);
      if (!change) throw createExpiredError();
      if (change.confirmedAt) return;
      const identifier = { channel: change.channel, value: change.newValue };
      await this.users.setContact(transaction, userId, identifier);
      await repository.markConfirmed(transaction, id, this.clock.getNow());
      await this.contactChanged.runHandlers(transaction, change);
    });
    return this.users.getUser(userId);
  }

  /** Other modules erase rows by the account's contacts, so they run again for each former one. */
  private async eraseFormerContacts(
    transaction: Transaction,
    account: DeletedAccount,
  ): Promise<void> {
    const changes = await repository.deleteUserChanges(transaction, account.userId);
    for (const { noticeChannel, noticeValue } of changes.filter(({ confirmedAt }) => confirmedAt)) {
      const formerAccount = { ...account, [noticeChannel]: noticeValue };
      await this.users.accountDeleted.runHandlers(transaction, formerAccount);
    }
  }

  private validateIdentifier(input: RequestContactChangeInput): Identifier {
    const identifier = parseIdentifier(input.identifier, this.config.DEFAULT_PHONE_COUNTRY);
    if (identifier?.channel !== input.channel) {
      const isEmail = input.channel === 'email';
      throw createFieldError(
        'identifier',
        isEmail ? INVALID_EMAIL_MESSAGE : /* i18n */ 'Enter a valid phone number',
      );
    }
    if (!this.messages.canSendTo(identifier)) {
      throw createFieldError(
        'identifier',
        /* i18n */ 'Foyer can’t send texts here, so it can’t confirm a number. Ask the office to add yours for visitors’ calls.',
        'sms_not_configured',
      );
    }
    return identifier;
  }

  /** Prefers the contact that stays, because people often replace one that they have lost. */
  private selectApprover(user: Pick<User, 'email' | 'phone'>, identifier: Identifier): Identifier {
    const otherChannel = identifier.channel === 'email' ? 'phone' : 'email';
    for (const channel of [otherChannel, identifier.channel] as const) {
      const value = user[channel];
      if (value && this.messages.canSendTo({ channel, value })) return { channel, value };
    }
    throw createConflictError(
      'sms_not_configured',
      /* i18n */ 'Foyer can’t send texts here, so your phone number can’t approve this change.',
    );
  }

  private validateCodes(change: ContactChangeRow, input: ConfirmContactChangeInput): void {
    if (change.attemptCount > MAX_ATTEMPTS_PER_CHANGE || change.expiresAt <= this.clock.getNow()) {
      throw createExpiredError();
    }
    const reason = /* i18n */ 'That code is wrong. Check it, or request new ones.';
    if (this.hashCode(change.id, input.code) !== change.codeHash) {
      throw createFieldError('code', reason, 'invalid_code');
    }
    if (this.hashCode(change.id, input.approvalCode) !== change.approvalCodeHash) {
      throw createFieldError('approvalCode', reason, 'invalid_code');
    }
  }

  private hashCode(contactChangeId: string, code: string): string {
    return this.secrets.hashCode('contact_change_code', `${contactChangeId}:${code}`);
  }
}
