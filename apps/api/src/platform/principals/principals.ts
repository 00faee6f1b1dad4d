import type { MemberAccess } from '@foyer/contracts/door-access';
import type { Permission } from '@foyer/contracts/permissions';
import type { Request } from 'express';

export const ROUTE_ACCESS_METADATA = 'foyer:routeAccess';

export type PrincipalKind =
  'public' | 'user' | 'member' | 'key_holder' | 'kiosk' | 'call_participant';

/** Who may call a route: a member of the path's :communityId with a permission, or a non-member. */
export type RouteAccess =
  { permission: Permission } | { principal: Exclude<PrincipalKind, 'member'> };

export interface UserPrincipal {
  userId: string;
  sessionId: string;
}

/** A user with a current membership in the route's community. */
export interface MemberPrincipal extends UserPrincipal, MemberAccess {
  membershipId: string;
  unitId: string | null;
}

export interface GuardedRequest extends Request {
  principal?: object;
  receivedAt?: Date;
}
