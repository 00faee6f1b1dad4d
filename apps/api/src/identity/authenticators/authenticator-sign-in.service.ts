import type { SignInResult } from '@foyer/contracts/auth';
import type { AnswerChallengeInput } from '@foyer/contracts/authenticators';
import { Injectable } from '@nestjs/common';
import { Database } from '#platform/database/database';
import { SessionsService } from '../auth/sessions.service';
import { SignInChallengesService } from '../auth/sign-in-challenges.service';
import { lockAccount } from '../locks';
import { UsersService } from '../users/users.service';
import { AuthenticatorCodesService } from './authenticator-codes.service';

/** The second step of signing in, for a user who has an authenticator. */
@Injectable()
export class AuthenticatorSignInService {
  constructor(
    private readonly database: Database,
    private readonly challenges: SignInChallengesService,
    private readonly codes: AuthenticatorCodesService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  async answerChallenge(input: AnswerChallengeInput, lifetimeMs?: number): Promise<SignInResult> {
    const userId = this.challenges.getUserId(input.challenge);
    const { token } = await this.codes.limitGuesses(userId, () =>
      this.database.runTransaction(async (transaction) => {
        await lockAccount(transaction, userId);
        await this.codes.consumeCode(transaction, userId, input.authenticatorCode);
        return this.sessions.createSession(
          transaction,
          userId,
          input.deviceName || null,
          lifetimeMs,
        );
      }),
    );
    return { token, user: await this.users.getUser(userId) };
  }
}
