import type { Role } from '@foyer/contracts/users';
import { and, eq } from 'drizzle-orm';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { isCurrentMembership, memberships } from '../memberships/memberships.tables';
import { units } from '../units/units.tables';
import { sessions } from './auth.tables';

export interface SessionMembershipRow {
  sessionId: string;
  userId: string;
  lastUsedAt: Date;
  membership: {
    membershipId: string;
    communityId: string;
    role: Role;
    unitId: string | null;
  } | null;
  building: string | null;
}

/** Returns one row per current membership, one row for a user with none, or no row for an unknown token. */
export const selectSessionMemberships = prepareQuery(
  'session_memberships',
  (orm, getPlaceholder: PlaceholderFactory<{ tokenHash: string }>) =>
    orm
      .select({
        sessionId: sessions.id,
        userId: sessions.userId,
        lastUsedAt: sessions.lastUsedAt,
        membership: {
          membershipId: memberships.id,
          communityId: memberships.communityId,
          role: memberships.role,
          unitId: memberships.unitId,
        },
        building: units.building,
      })
      .from(sessions)
      .leftJoin(memberships, and(eq(memberships.userId, sessions.userId), isCurrentMembership))
      .leftJoin(units, eq(units.id, memberships.unitId))
      .where(eq(sessions.tokenHash, getPlaceholder('tokenHash'))),
);
