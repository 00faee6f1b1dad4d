import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { Clock } from '../adapters/clock';
import { createForbiddenError } from '../errors/api-error';
import { PrincipalResolvers } from './principal-resolvers';
import { type GuardedRequest, PRINCIPAL_KIND_METADATA, type PrincipalKind } from './principals';

@Injectable()
export class PrincipalGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly resolvers: PrincipalResolvers,
    private readonly clock: Clock,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    // A socket is authenticated once, in its namespace's handshake middleware.
    if (context.getType() === 'ws') return true;

    const kind = this.reflector.get<PrincipalKind | undefined>(
      PRINCIPAL_KIND_METADATA,
      context.getHandler(),
    );
    if (!kind) throw createForbiddenError('undeclared_principal', 'This action is not available');

    const request = context.switchToHttp().getRequest<GuardedRequest>();
    request.receivedAt = this.clock.getNow();
    if (kind !== 'public') request.principal = await this.resolvers.resolvePrincipal(kind, request);
    return true;
  }
}
