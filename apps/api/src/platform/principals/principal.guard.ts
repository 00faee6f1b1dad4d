import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Clock } from '../adapters/clock';
import { createForbiddenError } from '../errors/api-error';
import { hasApiKeyToken } from './bearer-token';
import { requireApiKeyAccess, requireMoveIn, requirePermission } from './member-requirements';
import { PrincipalResolvers } from './principal-resolvers';
import { type GuardedRequest, ROUTE_ACCESS_METADATA, type RouteAccess } from './principals';

@Injectable()
export class PrincipalGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly resolvers: PrincipalResolvers,
    private readonly clock: Clock,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const access = this.reflector.get<RouteAccess | undefined>(
      ROUTE_ACCESS_METADATA,
      context.getHandler(),
    );
    if (!access)
      throw createForbiddenError('undeclared_principal', /* i18n */ 'This action is not available');

    const request = context.switchToHttp().getRequest<GuardedRequest>();
    request.receivedAt = this.clock.getNow();
    if ('permission' in access && hasApiKeyToken(request)) {
      const apiKey = await this.resolvers.resolvePrincipal('api_key', request);
      requireApiKeyAccess(apiKey, access);
      request.principal = apiKey;
    } else if ('permission' in access) {
      const member = await this.resolvers.resolvePrincipal('member', request);
      requirePermission(member, access.permission);
      requireMoveIn(member, access.permission, request.receivedAt);
      request.principal = member;
    } else if (access.principal !== 'public') {
      request.principal = await this.resolvers.resolvePrincipal(access.principal, request);
    }
    return true;
  }
}
