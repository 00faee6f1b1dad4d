import type { PageQuery } from '@foyer/contracts/common';
import { and, desc, eq, gt, lte, ne } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { buildCursorCondition } from '#platform/database/pagination';
import type { UserPrincipal } from '#platform/principals/principals';
import { type SessionRow, sessions } from './auth.tables';

export function selectSessionPage(
  { orm }: Executor,
  { userId, idleCutoff }: { userId: string; idleCutoff: Date },
  { cursor, limit }: PageQuery,
): Promise<SessionRow[]> {
  return orm
    .select()
    .from(sessions)
    .where(
      and(
        eq(sessions.userId, userId),
        gt(sessions.lastUsedAt, idleCutoff),
        buildCursorCondition(cursor, sessions.createdAt, sessions.id),
      ),
    )
    .orderBy(desc(sessions.createdAt), desc(sessions.id))
    .limit(limit + 1);
}

export function selectExpiredSessions({ orm }: Executor, now: Date): Promise<UserPrincipal[]> {
  return orm
    .select({ userId: sessions.userId, sessionId: sessions.id })
    .from(sessions)
    .where(lte(sessions.expiresAt, now));
}

export async function insertSession({ orm }: Executor, row: SessionRow): Promise<void> {
  await orm.insert(sessions).values(row);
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
export async function deleteUserSessions(
  { orm }: Executor,
  userId: string,
  keptSessionId?: string,
): Promise<string[]> {
  const rows = await orm
    .delete(sessions)
    .where(
      and(eq(sessions.userId, userId), keptSessionId ? ne(sessions.id, keptSessionId) : undefined),
    )
    .returning({ id: sessions.id });
  return rows.map((row) => row.id);
}

export async function deleteIdleSessions({ orm }: Executor, idleCutoff: Date): Promise<void> {
  await orm.delete(sessions).where(lte(sessions.lastUsedAt, idleCutoff));
}
