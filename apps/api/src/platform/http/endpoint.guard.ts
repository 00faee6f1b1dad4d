import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { PrincipalGuard } from '../principals/principal.guard';
import { RequestLimitsService } from '../rate-limits/request-limits.service';
import { REQUEST_LIMIT_METADATA } from './endpoint.decorator';

/** Enforces what @Endpoint declares: first the rate limit, which needs no query, then the principal. */
@Injectable()
export class EndpointGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly principalGuard: PrincipalGuard,
    private readonly requestLimits: RequestLimitsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    // A socket is authenticated and limited by its namespace's middleware.
    if (context.getType() === 'ws') return true;

    const maxRequestsPerMinute = this.reflector.get<number | undefined>(
      REQUEST_LIMIT_METADATA,
      context.getHandler(),
    );
    await this.requestLimits.countRequest(context, maxRequestsPerMinute);
    return this.principalGuard.canActivate(context);
  }
}
