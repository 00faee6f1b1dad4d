import {
  type CodeDelivery,
  type CreateSessionInput,
  type RequestCodeInput,
  type SignInResult,
} from '@foyer/contracts/auth';
import type { I18n } from '@lingui/core';
import { Inject, Injectable } from '@nestjs/common';
import { SmsGateway } from '#platform/adapters/sms-gateway';
import { CONFIG, type Config } from '#platform/config/config';
import { Database } from '#platform/database/database';
import { createFieldError } from '#platform/errors/api-error';
import { RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { type Identifier, parseIdentifier } from '../users/identifier';
import { UsersService } from '../users/users.service';
import { SessionsService } from './sessions.service';
import { SignInChallengesService } from './sign-in-challenges.service';
import { type CodeOutcome, SignInCodesService } from './sign-in-codes.service';
import * as limits from './sign-in-limits';

const REFUSAL_REASONS: Record<Exclude<CodeOutcome, 'valid'>, string> = {
  invalid:
    /* i18n */ 'That code is wrong, has expired or was already used. Check it, or request a new one.',
  exhausted:
    /* i18n */ 'That code is used up after too many tries. Request a new one, or use the long code.',
  daily_limit_reached:
    /* i18n */ 'Too many wrong codes were tried today. Use the long code in the same message.',
};

@Injectable()
export class SignInService {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(SmsGateway) private readonly smsGateway: SmsGateway | null,
    private readonly database: Database,
    private readonly codes: SignInCodesService,
    private readonly rateLimits: RateLimitsService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
    private readonly challenges: SignInChallengesService,
  ) {}

  /** Never reads `users`, so neither the answer nor its timing reveals whether an account exists. */
  async requestCode(input: RequestCodeInput, ipAddress: string, i18n: I18n): Promise<CodeDelivery> {
    const identifier = this.validateIdentifier(input.identifier);
    await this.rateLimits.consumeAttempt(limits.CODES_PER_ADDRESS, ipAddress);
    await this.codes.issueCodes(identifier, i18n);
    return { channel: identifier.channel, identifier: identifier.value };
  }

  async verifyCode(
    input: CreateSessionInput,
    ipAddress: string,
    lifetimeMs?: number,
  ): Promise<SignInResult> {
    const identifier = this.validateIdentifier(input.identifier);
    await this.rateLimits.consumeAttempt(limits.ATTEMPTS_PER_ADDRESS, ipAddress);

    // Outside the transaction, so that a wrong attempt stays counted, and so that the code's row is
    // unlocked before the account's is locked.
    const outcome = await this.codes.consumeCode(identifier, input.code);
    if (outcome !== 'valid')
      throw createFieldError('code', REFUSAL_REASONS[outcome], 'invalid_code');
    return this.database.runTransaction(async (transaction) => {
      const user = await this.users.getOrCreateUser(transaction, identifier);
      await this.challenges.assertNoAuthenticator(transaction, user.id);
      const deviceName = input.deviceName || null;
      const { token } = await this.sessions.createSession(
        transaction,
        user.id,
        deviceName,
        lifetimeMs,
      );
      return { token, user };
    });
  }

  private validateIdentifier(input: string): Identifier {
    const identifier = parseIdentifier(input, this.config.DEFAULT_PHONE_COUNTRY);
    if (!identifier)
      throw createFieldError(
        'identifier',
        /* i18n */ 'Enter a valid email address or phone number',
      );
    if (identifier.channel === 'phone' && !this.smsGateway) {
      throw createFieldError(
        'identifier',
        /* i18n */ 'Sign-in by text message is not available. Use your email address.',
        'sms_not_configured',
      );
    }
    return identifier;
  }
}
