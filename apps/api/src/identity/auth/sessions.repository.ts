import type { PageQuery } from '@foyer/contracts/common';
import { and, desc, eq, gt, lte, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import {
  createRowPlaceholders,
  createValuePlaceholder,
} from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import { locksAccount } from '../users/account-lock';
import { type SessionRow, sessions } from './auth.tables';

const hasId = eq(sessions.id, sql.placeholder('sessionId'));
const isOfUser = eq(sessions.userId, sql.placeholder('userId'));

const sessionPageQuery = prepareQuery('session_page', (orm) =>
  orm
    .select()
    .from(sessions)
    .where(
      and(
        isOfUser,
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

const sessionIdsQuery = prepareQuery('user_session_ids', (orm) =>
  orm.select({ id: sessions.id }).from(sessions).where(isOfUser),
);

export async function selectSessionIds(executor: Executor, userId: string): Promise<string[]> {
  const rows = await sessionIdsQuery(executor).execute({ userId });
  return rows.map((row) => row.id);
}

const insertSessionQuery = prepareQuery('insert_session', (orm) =>
  orm.insert(sessions).values(createRowPlaceholders(sessions)),
);

export async function insertSession(executor: Executor, row: SessionRow): Promise<void> {
  await insertSessionQuery(executor).execute(row);
}

const updateLastUsedQuery = prepareQuery('update_session_last_used', (orm) =>
  orm
    .update(sessions)
    .set({ lastUsedAt: createValuePlaceholder('now') })
    .where(hasId),
);

export async function updateLastUsedAt(
  executor: Executor,
  sessionId: string,
  now: Date,
): Promise<void> {
  await updateLastUsedQuery(executor).execute({ sessionId, now });
}

// An account's deletion locks its calls before its sessions, and a sign-out does the opposite.
// locksAccount keeps the two from overlapping.
const deleteSessionsQuery = prepareQueryVariants(
  'delete_sessions',
  { byId: hasId },
  (orm, condition) =>
    orm
      .delete(sessions)
      .where(and(locksAccount, isOfUser, condition))
      .returning({ id: sessions.id }),
);

/** Returns whether the user had such a session. */
export async function deleteSession(
  executor: Executor,
  userId: string,
  sessionId: string,
): Promise<boolean> {
  const rows = await deleteSessionsQuery(executor, 'byId').execute({ userId, sessionId });
  return rows.length === 1;
}

/** Returns the ids of the deleted sessions. */
export async function deleteUserSessions(executor: Executor, userId: string): Promise<string[]> {
  const rows = await deleteSessionsQuery(executor).execute({ userId });
  return rows.map((row) => row.id);
}

export async function deleteIdleSessions({ orm }: Executor, idleCutoff: Date): Promise<void> {
  await orm.delete(sessions).where(lte(sessions.lastUsedAt, idleCutoff));
}
