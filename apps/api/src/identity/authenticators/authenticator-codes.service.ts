import { TOTP_CODE_PATTERN } from '@foyer/contracts/authenticators';
import { formatOneTimeCode } from '@foyer/contracts/one-time-codes';
import { Injectable } from '@nestjs/common';
import { getUnixTime } from 'date-fns/getUnixTime';
import { generateSecret, verifySync } from 'otplib';
import { Clock } from '#platform/adapters/clock';
import type { Transaction } from '#platform/database/database';
import { createFieldError } from '#platform/errors/api-error';
import { type RateLimit, RateLimitsService } from '#platform/rate-limits/rate-limits.service';
import { decryptText, encryptText } from '#platform/secrets/encryption';
import { SecretsService } from '#platform/secrets/secrets.service';
import { createOneTimeCode } from '#platform/secrets/tokens';
import { AuthenticatorLossesService } from './authenticator-losses.service';
import * as repository from './authenticators.repository';

const RECOVERY_CODE_COUNT = 10;
const CLOCK_TOLERANCE_SECONDS = 30;

const FAILURES_PER_USER: RateLimit = {
  name: 'authenticator_failures_per_user',
  maxAttempts: 5,
  windowSeconds: 300,
};
/** Three of the million codes are valid at a time, so a day of guesses succeeds once in 11,000. */
const DAILY_FAILURES_PER_USER: RateLimit = {
  name: 'daily_authenticator_failures_per_user',
  maxAttempts: 30,
  windowSeconds: 86_400,
};

/** Creates and checks TOTP secrets and recovery codes. */
@Injectable()
export class AuthenticatorCodesService {
  constructor(
    private readonly clock: Clock,
    private readonly losses: AuthenticatorLossesService,
    private readonly rateLimits: RateLimitsService,
    private readonly secrets: SecretsService,
  ) {}

  /** Only `encryptedSecret` may be stored. */
  createSecret(): { secret: string; encryptedSecret: string } {
    const secret = generateSecret();
    return { secret, encryptedSecret: encryptText(this.getEncryptionKey(), secret) };
  }

  /** Only `recoveryCodeHashes` may be stored. */
  createRecoveryCodes(): { recoveryCodes: string[]; recoveryCodeHashes: string[] } {
    const codes = Array.from({ length: RECOVERY_CODE_COUNT }, createOneTimeCode);
    return {
      recoveryCodes: codes.map(formatOneTimeCode),
      recoveryCodeHashes: codes.map((code) => this.hashRecoveryCode(code)),
    };
  }

  /** Returns undefined unless `totpCode` is valid now. */
  findTimeStep(encryptedSecret: string, totpCode: string): number | undefined {
    const secret = decryptText(this.getEncryptionKey(), encryptedSecret);
    if (!secret) return undefined;
    const result = verifySync({
      secret,
      token: totpCode,
      epoch: getUnixTime(this.clock.getNow()),
      epochTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return result.valid && 'timeStep' in result ? result.timeStep : undefined;
  }

  /** Wraps the transaction of every consumeCode. It counts `attempt` only if that throws. */
  limitGuesses<Result>(userId: string, attempt: () => Promise<Result>): Promise<Result> {
    return this.rateLimits.limitFailures(FAILURES_PER_USER, userId, () =>
      this.rateLimits.limitFailures(DAILY_FAILURES_PER_USER, userId, attempt),
    );
  }

  /** Uses up a TOTP code or a recovery code, or throws. */
  async consumeCode(transaction: Transaction, userId: string, code = ''): Promise<void> {
    const isValid = TOTP_CODE_PATTERN.test(code)
      ? await this.consumeTotpCode(transaction, userId, code)
      : await this.consumeRecoveryCode(transaction, userId, code);
    if (isValid) return;
    throw createFieldError(
      'authenticatorCode',
      /* i18n */ 'That code is wrong or already used. Wait for the next one, or use a recovery code.',
      'invalid_authenticator_code',
    );
  }

  private async consumeTotpCode(
    transaction: Transaction,
    userId: string,
    totpCode: string,
  ): Promise<boolean> {
    const authenticator = await repository.findAuthenticator(transaction, userId);
    const timeStep = authenticator && this.findTimeStep(authenticator.encryptedSecret, totpCode);
    return timeStep !== undefined && repository.consumeTimeStep(transaction, userId, timeStep);
  }

  private async consumeRecoveryCode(
    transaction: Transaction,
    userId: string,
    recoveryCode: string,
  ): Promise<boolean> {
    const codeHash = this.hashRecoveryCode(recoveryCode);
    const wasConsumed = await repository.consumeRecoveryCode(transaction, userId, codeHash);
    if (wasConsumed) await this.losses.recordAuthenticator(transaction, userId);
    return wasConsumed;
  }

  private getEncryptionKey(): Buffer {
    return this.secrets.deriveKey('authenticator_secret');
  }

  private hashRecoveryCode(code: string): string {
    return this.secrets.hashCode('recovery_code', code);
  }
}
