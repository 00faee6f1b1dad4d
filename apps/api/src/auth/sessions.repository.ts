import type { PageQuery } from '@foyer/contracts/common';
import type { Role } from '@foyer/contracts/users';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { getOnlyRow } from '../database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '../database/pagination';
import { prepareQuery } from '../database/prepare-query';
import { isCurrentMembership, memberships } from '../memberships/memberships.tables';
import { units } from '../units/units.tables';
import { type SessionRow, sessions } from './auth.tables';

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

const sessionMembershipsQuery = prepareQuery('session_memberships', (orm) =>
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
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash'))),
);

/** Returns one row per current membership, one row for a user with none, or no row for an unknown token. */
export function selectSessionMemberships(
  executor: Executor,
  tokenHash: string,
): Promise<SessionMembershipRow[]> {
  return sessionMembershipsQuery(executor).execute({ tokenHash });
}

const sessionPageQuery = prepareQuery('session_page', (orm) =>
  orm
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, sql.placeholder('userId')),
        gt(sessions.lastUsedAt, sql.placeholder('idleCutoff')),
        isBeforeCursor(sessions.createdAt, sessions.id),
      ),
    )
    .orderBy(desc(sessions.createdAt), desc(sessions.id))
    .limit(sql.placeholder('rowLimit')),
);

export function selectSessionPage(
  executor: Executor,
  filter: { userId: string; idleCutoff: Date },
  query: PageQuery,
): Promise<SessionRow[]> {
  return sessionPageQuery(executor).execute({ ...filter, ...getCursorParameters(query) });
}

export async function insertSession(
  { orm }: Executor,
  values: typeof sessions.$inferInsert,
): Promise<SessionRow> {
  return getOnlyRow(await orm.insert(sessions).values(values).returning());
}

export async function updateLastUsedAt(
  { orm }: Executor,
  sessionId: string,
  now: Date,
): Promise<void> {
  await orm.update(sessions).set({ lastUsedAt: now }).where(eq(sessions.id, sessionId));
}

/** Returns whether the user had such a session. */
export async function deleteSession(
  { orm }: Executor,
  userId: string,
  sessionId: string,
): Promise<boolean> {
  const { rowCount } = await orm
    .delete(sessions)
    .where(and(eq(sessions.id, sessionId), eq(sessions.userId, userId)));
  return rowCount === 1;
}

/** Returns the ids of the deleted sessions. */
export async function deleteUserSessions({ orm }: Executor, userId: string): Promise<string[]> {
  const rows = await orm.delete(sessions).where(eq(sessions.userId, userId)).returning();
  return rows.map((row) => row.id);
}

export async function deleteIdleSessions({ orm }: Executor, idleCutoff: Date): Promise<void> {
  await orm.delete(sessions).where(lte(sessions.lastUsedAt, idleCutoff));
}
