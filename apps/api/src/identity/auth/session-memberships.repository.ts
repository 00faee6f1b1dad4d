import { and, eq } from 'drizzle-orm';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { memberSelection } from '../memberships/member-selection';
import { isCurrentMembership, memberships } from '../memberships/memberships.tables';
import { sessions } from './auth.tables';

/** Returns one row per current membership, one row for a user with none, or no row for an unknown token. */
export const selectSessionMemberships = prepareQuery(
  'session_memberships',
  (orm, getPlaceholder: PlaceholderFactory<{ tokenHash: string }>) =>
    orm
      .select({
        sessionId: sessions.id,
        userId: sessions.userId,
        lastUsedAt: sessions.lastUsedAt,
        expiresAt: sessions.expiresAt,
        membership: memberSelection,
      })
      .from(sessions)
      .leftJoin(memberships, and(eq(memberships.userId, sessions.userId), isCurrentMembership))
      .where(eq(sessions.tokenHash, getPlaceholder('tokenHash'))),
);
