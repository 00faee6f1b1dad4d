import type { MemberAccess } from '@foyer/contracts/door-access';
import type { Permission } from '@foyer/contracts/permissions';
import type { Role } from '@foyer/contracts/users';
import type { FastifyRequest } from 'fastify';

export const ROUTE_ACCESS_METADATA = 'foyer:routeAccess';

export type PrincipalKind =
  'public' | 'user' | 'member' | 'api_key' | 'key_holder' | 'kiosk' | 'call_participant';

export interface PermissionAccess {
  permission: Permission;
  /** Also admits an API key whose role has `permission`. */
  allowsApiKey?: boolean;
}

/** Who may call a route: a member of the path's :communityId with a permission, or a non-member. */
export type RouteAccess =
  PermissionAccess | { principal: Exclude<PrincipalKind, 'member' | 'api_key'> };

export interface UserPrincipal {
  userId: string;
  sessionId: string;
}

/** A user with a current membership in the route's community. */
export interface MemberPrincipal extends UserPrincipal, MemberAccess {
  membershipId: string;
  unitId: string | null;
}

/** A program that acts in the route's community with a role, and without a membership. */
export interface ApiKeyPrincipal {
  apiKeyId: string;
  name: string;
  communityId: string;
  role: Role;
}

/** The caller of a route that declares `allowsApiKey`. */
export type CommunityPrincipal = MemberPrincipal | ApiKeyPrincipal;

export function isApiKey(principal: CommunityPrincipal): principal is ApiKeyPrincipal {
  return 'apiKeyId' in principal;
}

export interface GuardedRequest extends FastifyRequest<{ Params: { communityId?: string } }> {
  principal?: object;
  receivedAt?: Date;
}
