import {
  LONG_SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@foyer/contracts/auth';
import type { I18n } from '@lingui/core';
import { Injectable, type OnModuleInit } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { Clock } from '#platform/adapters/clock';
import { Database } from '#platform/database/database';
import { JobsService } from '#platform/jobs/jobs.service';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { SecretsService } from '#platform/secrets/secrets.service';
import { createNumericCode } from '#platform/secrets/tokens';
import type { Identifier } from '../users/identifier';
import { IdentifierMessagesService } from '../users/identifier-messages.service';
import { UsersService } from '../users/users.service';
import * as repository from './sign-in-codes.repository';
import * as limits from './sign-in-limits';

export type CodeOutcome = 'valid' | 'invalid' | 'exhausted' | 'daily_limit_reached';

/**
 * Each message has a short and a long code. Anyone can use up the short code's attempts, so the long
 * one, which cannot be guessed, has no such limit: it keeps the mailbox's owner able to sign in.
 */
@Injectable()
export class SignInCodesService implements OnModuleInit {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly messages: IdentifierMessagesService,
    private readonly rateLimits: RateLimitsService,
    private readonly secrets: SecretsService,
    private readonly users: UsersService,
  ) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler(repository.deleteAccountCodes);
    this.jobs.registerSchedule('delete_expired_sign_in_codes', '5 * * * *', () =>
      repository.deleteExpiredCodes(this.database, this.clock.getNow()),
    );
  }

  /** A failed send uses no quota, and leaves the previous codes valid. */
  async issueCodes(identifier: Identifier, i18n: I18n): Promise<void> {
    const usedLimits = await this.consumeRequestLimits(identifier);
    const code = createNumericCode(SIGN_IN_CODE_LENGTH);
    const longCode = createNumericCode(LONG_SIGN_IN_CODE_LENGTH);
    try {
      await this.sendCodes(identifier, code, longCode, i18n);
    } catch (error) {
      for (const limit of usedLimits) await this.rateLimits.refundAttempt(limit, identifier.value);
      throw error;
    }
    await repository.upsertCode(this.database, {
      identifier: identifier.value,
      codeHash: this.hashCode(identifier, code),
      longCodeHash: this.hashCode(identifier, longCode),
      attemptCount: 0,
      expiresAt: addMinutes(this.clock.getNow(), SIGN_IN_CODE_LIFETIME_MINUTES),
    });
  }

  /** A valid `code` ends both codes. Call it outside transactions. */
  async consumeCode(identifier: Identifier, code: string): Promise<CodeOutcome> {
    const attempt = {
      identifier: identifier.value,
      codeHash: this.hashCode(identifier, code),
      now: this.clock.getNow(),
    };
    if (code.length === LONG_SIGN_IN_CODE_LENGTH) {
      return (await repository.deleteMatchingCode(this.database, attempt)) ? 'valid' : 'invalid';
    }
    if (await repository.countAttempt(this.database, attempt)) {
      const isWithinDailyLimit = await this.rateLimits.tryConsumeAttempt(
        limits.DAILY_WRONG_CODES,
        identifier.value,
      );
      if (!isWithinDailyLimit) return 'daily_limit_reached';
      if (await repository.deleteMatchingCode(this.database, attempt)) {
        await this.rateLimits.refundAttempt(limits.DAILY_WRONG_CODES, identifier.value);
        return 'valid';
      }
    }
    return (await repository.isCodeExhausted(this.database, attempt)) ? 'exhausted' : 'invalid';
  }

  /** Returns the limits that the request has counted against. */
  private async consumeRequestLimits({ value }: Identifier): Promise<RateLimit[]> {
    const { CODES_PER_IDENTIFIER, DAILY_CODES_PER_IDENTIFIER, CODES_PAST_DAILY_LIMIT } = limits;
    await this.rateLimits.consumeAttempt(CODES_PER_IDENTIFIER, value);
    if (await this.rateLimits.tryConsumeAttempt(DAILY_CODES_PER_IDENTIFIER, value)) {
      return [CODES_PER_IDENTIFIER, DAILY_CODES_PER_IDENTIFIER];
    }
    await this.rateLimits.consumeAttempt(CODES_PAST_DAILY_LIMIT, value);
    return [CODES_PER_IDENTIFIER, CODES_PAST_DAILY_LIMIT];
  }

  private hashCode(identifier: Identifier, code: string): string {
    return this.secrets.hashCode('sign_in_code', `${identifier.value}:${code}`);
  }

  private async sendCodes(
    identifier: Identifier,
    code: string,
    longCode: string,
    i18n: I18n,
  ): Promise<void> {
    const subject = i18n.t('Your Foyer sign-in code is {code}', { code });
    const text = [
      i18n.t(
        'Your Foyer sign-in code is {code}. It works for {minuteCount} minutes. Never share it: it gives access to your doors.',
        { code, minuteCount: SIGN_IN_CODE_LIFETIME_MINUTES },
      ),
      i18n.t('Long code, if needed: {longCode}', { longCode: longCode.replace(/\d{4}\B/g, '$& ') }),
    ].join('\n\n');
    await this.messages.sendCode(identifier, { subject, text });
  }
}
