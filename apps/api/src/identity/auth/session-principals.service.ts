import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import { CONFIG, type Config } from '#platform/config/config';
import { createNotFoundError, createUnauthenticatedError } from '#platform/errors/api-error';
import { findBearerToken } from '#platform/principals/bearer-token';
import { PrincipalResolvers } from '#platform/principals/principal-resolvers';
import type { GuardedRequest, MemberPrincipal } from '#platform/principals/principals';
import { findCookieToken } from './session-cookie';
import { type AuthenticatedSession, SessionsService } from './sessions.service';

/** Resolves the two principal kinds that a session token can have. */
@Injectable()
export class SessionPrincipalsService implements OnModuleInit {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly resolvers: PrincipalResolvers,
    private readonly sessions: SessionsService,
  ) {}

  onModuleInit(): void {
    this.resolvers.registerResolver(
      'user',
      async (request) => (await this.resolveSession(request)).user,
    );
    this.resolvers.registerResolver('member', (request) => this.resolveMember(request));
  }

  private resolveSession(request: GuardedRequest): Promise<AuthenticatedSession> {
    const token = findBearerToken(request) ?? findCookieToken(request, this.config.PUBLIC_URL);
    if (!token) throw createUnauthenticatedError();
    return this.sessions.authenticateToken(token);
  }

  private async resolveMember(request: GuardedRequest): Promise<MemberPrincipal> {
    const { memberships } = await this.resolveSession(request);
    const communityId = String(request.params.communityId).toLowerCase();
    const member = memberships.find((membership) => membership.communityId === communityId);
    if (!member) throw createNotFoundError('community');
    return member;
  }
}
