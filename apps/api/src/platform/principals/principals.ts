import type { Role } from '@foyer/contracts/users';
import type { Request } from 'express';

export const PRINCIPAL_KIND_METADATA = 'foyer:principalKind';

export type PrincipalKind = 'public' | 'user' | 'member' | 'manager' | 'key_holder' | 'kiosk';

export interface UserPrincipal {
  userId: string;
  sessionId: string;
}

/** A user with a current membership in the route's community. Manager routes get the same shape. */
export interface MemberPrincipal extends UserPrincipal {
  membershipId: string;
  communityId: string;
  role: Role;
  unitId: string | null;
  building: string | null;
}

export interface GuardedRequest extends Request {
  principal?: object;
  receivedAt?: Date;
}
