import { HttpStatus, Injectable } from '@nestjs/common';
import { millisecondsInMinute } from 'date-fns/constants';
import { Clock } from '#platform/adapters/clock';
import type { Transaction } from '#platform/database/database';
import { ApiError, createForbiddenError } from '#platform/errors/api-error';
import { decryptText, encryptText } from '#platform/secrets/encryption';
import { SecretsService } from '#platform/secrets/secrets.service';
import { findAuthenticator } from '../authenticators/authenticators.repository';

const CHALLENGE_LIFETIME_MS = 10 * millisecondsInMinute;

/** A challenge proves that a user has just entered a sign-in code. Alone, it grants nothing. */
@Injectable()
export class SignInChallengesService {
  constructor(
    private readonly clock: Clock,
    private readonly secrets: SecretsService,
  ) {}

  /** Throws an error with a challenge if the user has one. The caller has locked the account. */
  async assertNoAuthenticator(transaction: Transaction, userId: string): Promise<void> {
    if (!(await findAuthenticator(transaction, userId))) return;
    const expiresAtMs = this.clock.getNow().getTime() + CHALLENGE_LIFETIME_MS;
    throw new ApiError(HttpStatus.FORBIDDEN, {
      code: 'authenticator_code_required',
      reason: /* i18n */ 'This account also needs a code from its authenticator app',
      challenge: encryptText(this.getEncryptionKey(), `${userId} ${expiresAtMs}`),
    });
  }

  /** Throws if `challenge` is forged or has expired. */
  getUserId(challenge: string): string {
    const [userId, expiresAtMs] = decryptText(this.getEncryptionKey(), challenge)?.split(' ') ?? [];
    if (userId && this.clock.getNow().getTime() < Number(expiresAtMs)) return userId;
    throw createForbiddenError(
      'challenge_expired',
      /* i18n */ 'This sign-in took too long. Start again.',
    );
  }

  private getEncryptionKey(): Buffer {
    return this.secrets.deriveKey('sign_in_challenge');
  }
}
