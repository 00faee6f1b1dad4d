import { type SignInResult, signInResultSchema } from '@foyer/contracts/auth';
import { type AnswerChallengeInput, answerChallengeSchema } from '@foyer/contracts/authenticators';
import { type User, userSchema } from '@foyer/contracts/users';
import { Body, Controller, HttpStatus, Inject, Post, Req, Res } from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { CONFIG, type Config } from '#platform/config/config';
import { Endpoint } from '#platform/http/endpoint.decorator';
import {
  assertSameOrigin,
  COOKIE_SESSION_LIFETIME_MS,
  setSessionCookie,
} from '../auth/session-cookie';
import { AuthenticatorSignInService } from './authenticator-sign-in.service';

@Controller('auth/authenticator')
export class AuthenticatorSignInController {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly signIn: AuthenticatorSignInService,
  ) {}

  @Post('sessions')
  @Endpoint({
    principal: 'public',
    summary: 'Exchange a sign-in challenge and an authenticator code for a session token',
    response: signInResultSchema,
    status: HttpStatus.CREATED,
  })
  createSession(
    @Body({ schema: answerChallengeSchema }) input: AnswerChallengeInput,
  ): Promise<SignInResult> {
    return this.signIn.answerChallenge(input);
  }

  @Post('cookie-sessions')
  @Endpoint({
    principal: 'public',
    summary: 'Exchange a sign-in challenge and an authenticator code for a session cookie',
    response: userSchema,
    status: HttpStatus.CREATED,
  })
  async createCookieSession(
    @Body({ schema: answerChallengeSchema }) input: AnswerChallengeInput,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<User> {
    assertSameOrigin(request, this.config.PUBLIC_URL);
    const { token, user } = await this.signIn.answerChallenge(input, COOKIE_SESSION_LIFETIME_MS);
    setSessionCookie(reply, token, this.config.PUBLIC_URL);
    return user;
  }
}
