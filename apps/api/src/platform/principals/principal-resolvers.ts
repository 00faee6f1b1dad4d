import { Injectable } from '@nestjs/common';
import type { Request } from 'express';
import type { PrincipalKind } from './principals';

/** Returns the caller's principal, or throws an ApiError. */
type PrincipalResolver = (request: Request) => Promise<object>;

/** The module that issues a kind of token registers its resolver here. */
@Injectable()
export class PrincipalResolvers {
  private readonly resolverByKind = new Map<PrincipalKind, PrincipalResolver>();

  registerResolver(kind: PrincipalKind, resolver: PrincipalResolver): void {
    this.resolverByKind.set(kind, resolver);
  }

  resolvePrincipal(kind: PrincipalKind, request: Request): Promise<object> {
    const resolver = this.resolverByKind.get(kind);
    if (!resolver) throw new Error(`No resolver is registered for principal kind "${kind}"`);
    return resolver(request);
  }
}
