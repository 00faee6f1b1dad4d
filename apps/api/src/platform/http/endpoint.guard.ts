import { type CanActivate, type ExecutionContext, Injectable } from '@nestjs/common';
import { Reflector } from '@nestjs/core';
import { runOnEntryPath } from '../database/entry-path';
import { PrincipalGuard } from '../principals/principal.guard';
import { RequestLimitsService } from '../rate-limits/request-limits.service';
import { ROUTE_CAPACITY_METADATA, type RouteCapacity } from './endpoint.decorator';

/** Enforces what @Endpoint declares: first the rate limit, which needs no query, then the principal. */
@Injectable()
export class EndpointGuard implements CanActivate {
  constructor(
    private readonly reflector: Reflector,
    private readonly principalGuard: PrincipalGuard,
    private readonly requestLimits: RequestLimitsService,
  ) {}

  async canActivate(context: ExecutionContext): Promise<boolean> {
    const authorize = (): Promise<boolean> => this.principalGuard.canActivate(context);
    const capacity = this.reflector.get<RouteCapacity | undefined>(
      ROUTE_CAPACITY_METADATA,
      context.getHandler(),
    );
    if (!capacity) return authorize();

    await this.requestLimits.countRequest(context, capacity.maxRequestsPerMinute);
    return capacity.isEntryPath ? runOnEntryPath(authorize) : authorize();
  }
}
