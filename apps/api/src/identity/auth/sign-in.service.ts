import {
  type CodeDelivery,
  type CreateSessionInput,
  type RequestCodeInput,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type SignInResult,
} from '@foyer/contracts/auth';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import type { Logger } from 'pino';
import { Clock } from '#platform/adapters/clock';
import { Mailer } from '#platform/adapters/mailer';
import { SmsGateway } from '#platform/adapters/sms-gateway';
import { CONFIG, type Config } from '#platform/config/config';
import { Database } from '#platform/database/database';
import { createFieldError, createUnavailableError } from '#platform/errors/api-error';
import { JobsService } from '#platform/jobs/jobs.service';
import { LOGGER } from '#platform/logging/logger';
import { RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { SecretsService } from '#platform/secrets/secrets.service';
import { createNumericCode } from '#platform/secrets/tokens';
import { type Identifier, parseIdentifier } from '../users/identifier';
import { UsersService } from '../users/users.service';
import { SessionsService } from './sessions.service';
import { SignInChallengesService } from './sign-in-challenges.service';
import * as repository from './sign-in-codes.repository';
import * as limits from './sign-in-limits';

@Injectable()
export class SignInService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    @Inject(LOGGER) private readonly logger: Logger,
    @Inject(SmsGateway) private readonly smsGateway: SmsGateway | null,
    private readonly mailer: Mailer,
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly jobs: JobsService,
    private readonly rateLimits: RateLimitsService,
    private readonly secrets: SecretsService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
    private readonly challenges: SignInChallengesService,
  ) {}

  onModuleInit(): void {
    this.users.accountDeleted.addHandler(repository.deleteAccountCodes);
    this.jobs.registerSchedule('delete_expired_sign_in_codes', '5 * * * *', () =>
      repository.deleteExpiredCodes(this.database, this.clock.getNow()),
    );
  }

  /** Never reads `users`, so neither the answer nor its timing reveals whether an account exists. */
  async requestCode(input: RequestCodeInput, ipAddress: string): Promise<CodeDelivery> {
    const identifier = this.validateIdentifier(input.identifier);
    await this.rateLimits.consumeAttempt(limits.CODES_PER_ADDRESS, ipAddress);
    await this.rateLimits.consumeAttempt(limits.CODES_PER_IDENTIFIER, identifier.value);
    await this.rateLimits.consumeAttempt(limits.DAILY_CODES_PER_IDENTIFIER, identifier.value);

    const code = createNumericCode(SIGN_IN_CODE_LENGTH);
    await repository.upsertCode(this.database, {
      identifier: identifier.value,
      codeHash: this.hashCode(identifier, code),
      attemptCount: 0,
      expiresAt: addMinutes(this.clock.getNow(), SIGN_IN_CODE_LIFETIME_MINUTES),
    });
    await this.sendCode(identifier, code);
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
    const isValid = await repository.consumeCode(this.database, {
      identifier: identifier.value,
      codeHash: this.hashCode(identifier, input.code),
      now: this.clock.getNow(),
    });
    if (!isValid) {
      throw createFieldError(
        'code',
        'That code is wrong or has expired. Check it, or request a new one.',
        'invalid_code',
      );
    }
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
      throw createFieldError('identifier', 'Enter a valid email address or phone number');
    if (identifier.channel === 'phone' && !this.smsGateway) {
      throw createFieldError(
        'identifier',
        'Sign-in by text message is not available. Use your email address.',
        'sms_not_configured',
      );
    }
    return identifier;
  }

  private hashCode(identifier: Identifier, code: string): string {
    return this.secrets.hashCode('sign_in_code', `${identifier.value}:${code}`);
  }

  private async sendCode({ channel, value: to }: Identifier, code: string): Promise<void> {
    const subject = `Your Foyer sign-in code is ${code}`;
    const text = `${subject}. It works for ${SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Never share it: it gives access to your doors.`;
    try {
      if (channel === 'email') await this.mailer.sendMail({ to, subject, text });
      else await this.smsGateway?.sendSms({ to, text });
    } catch (error) {
      this.logger.error({ error, channel }, 'Sign-in code was not sent');
      throw createUnavailableError(
        'code_not_sent',
        'We could not send your code. Try again in a few minutes.',
      );
    }
  }
}
