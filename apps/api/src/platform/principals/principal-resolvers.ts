import { Injectable } from '@nestjs/common';
import type { ApiKeyPrincipal, GuardedRequest, MemberPrincipal, PrincipalKind } from './principals';

type PrincipalOfKind<Kind> = Kind extends 'member'
  ? MemberPrincipal
  : Kind extends 'api_key'
    ? ApiKeyPrincipal
    : object;

/** Each resolver returns the caller's principal, or throws an ApiError. */
type ResolverByKind = {
  [Kind in PrincipalKind]?: (request: GuardedRequest) => Promise<PrincipalOfKind<Kind>>;
};

/** The module that issues a kind of token registers its resolver here. */
@Injectable()
export class PrincipalResolvers {
  private readonly resolverByKind: ResolverByKind = {};

  registerResolver<Kind extends PrincipalKind>(kind: Kind, resolver: ResolverByKind[Kind]): void {
    this.resolverByKind[kind] = resolver;
  }

  resolvePrincipal<Kind extends PrincipalKind>(
    kind: Kind,
    request: GuardedRequest,
  ): Promise<PrincipalOfKind<Kind>> {
    const resolver = this.resolverByKind[kind];
    if (!resolver) throw new Error(`No resolver is registered for principal kind "${kind}"`);
    return resolver(request);
  }
}
