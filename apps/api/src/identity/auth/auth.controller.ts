import {
  type CodeDelivery,
  type CreateSessionInput,
  codeDeliverySchema,
  createSessionSchema,
  type RequestCodeInput,
  requestCodeSchema,
  type Session,
  type SignInResult,
  sessionSchema,
  signInResultSchema,
} from '@foyer/contracts/auth';
import {
  createPageSchema,
  type Page,
  type PageQuery,
  pageQuerySchema,
} from '@foyer/contracts/common';
import { type User, userSchema } from '@foyer/contracts/users';
import type { I18n } from '@lingui/core';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpStatus,
  Inject,
  Ip,
  Post,
  Query,
  Req,
  Res,
} from '@nestjs/common';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { CONFIG, type Config } from '#platform/config/config';
import { Endpoint } from '#platform/http/endpoint.decorator';
import { IdParam } from '#platform/http/id-param.decorator';
import { RequestI18n } from '#platform/languages/request-language';
import type { UserPrincipal } from '#platform/principals/principals';
import { Principal } from '#platform/principals/request.decorators';
import {
  assertSameOrigin,
  COOKIE_SESSION_LIFETIME_MS,
  clearSessionCookie,
  setSessionCookie,
} from './session-cookie';
import { SessionsService } from './sessions.service';
import { SignInService } from './sign-in.service';

@Controller('auth')
export class AuthController {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly signIn: SignInService,
    private readonly sessions: SessionsService,
  ) {}

  @Post('codes')
  @Endpoint({ principal: 'public', summary: 'Send a sign-in code', response: codeDeliverySchema })
  requestCode(
    @Body({ schema: requestCodeSchema }) input: RequestCodeInput,
    @Ip() ipAddress: string,
    @RequestI18n() i18n: I18n,
  ): Promise<CodeDelivery> {
    return this.signIn.requestCode(input, ipAddress, i18n);
  }

  @Post('sessions')
  @Endpoint({
    principal: 'public',
    summary: 'Exchange a sign-in code for a session token',
    response: signInResultSchema,
    status: HttpStatus.CREATED,
  })
  createSession(
    @Body({ schema: createSessionSchema }) input: CreateSessionInput,
    @Ip() ipAddress: string,
  ): Promise<SignInResult> {
    return this.signIn.verifyCode(input, ipAddress);
  }

  @Post('cookie-sessions')
  @Endpoint({
    principal: 'public',
    summary: 'Exchange a sign-in code for an HttpOnly session cookie',
    response: userSchema,
    status: HttpStatus.CREATED,
  })
  async createCookieSession(
    @Body({ schema: createSessionSchema }) input: CreateSessionInput,
    @Ip() ipAddress: string,
    @Req() request: FastifyRequest,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<User> {
    assertSameOrigin(request, this.config.PUBLIC_URL);
    const { token, user } = await this.signIn.verifyCode(
      input,
      ipAddress,
      COOKIE_SESSION_LIFETIME_MS,
    );
    setSessionCookie(reply, token, this.config.PUBLIC_URL);
    return user;
  }

  @Get('sessions')
  @Endpoint({
    principal: 'user',
    summary: 'List the user’s signed-in devices',
    response: createPageSchema(sessionSchema),
  })
  listSessions(
    @Principal() user: UserPrincipal,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Session>> {
    return this.sessions.listSessions(user, query);
  }

  @Delete('sessions/current')
  @Endpoint({ principal: 'user', summary: 'Sign out' })
  async revokeCurrentSession(
    @Principal() user: UserPrincipal,
    @Res({ passthrough: true }) reply: FastifyReply,
  ): Promise<void> {
    await this.sessions.revokeSession(user);
    clearSessionCookie(reply, this.config.PUBLIC_URL);
  }

  @Delete('sessions/:sessionId')
  @Endpoint({ principal: 'user', summary: 'Sign out one of the user’s devices' })
  revokeSession(
    @Principal() user: UserPrincipal,
    @IdParam('sessionId') sessionId: string,
  ): Promise<void> {
    return this.sessions.revokeSession({ userId: user.userId, sessionId });
  }
}
