import type { PageQuery } from '@foyer/contracts/common';
import { and, desc, eq, not, type SQL, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import {
  buildCursorCondition,
  decodeCursor,
  timeSortKeySchema,
} from '#platform/database/pagination';
import { buildRepeatedRequestClause } from '#platform/database/repeated-request';
import { type NoticeRow, notices } from './notices.tables';

export type NoticeKey = Pick<NoticeRow, 'id' | 'communityId'>;

function matchesNoticeKey({ id, communityId }: NoticeKey): SQL | undefined {
  return and(eq(notices.communityId, communityId), eq(notices.id, id));
}

function isUpcomingEvent(eventCutoff: Date): SQL {
  return sql`(${notices.kind} = 'event' and ${notices.startsAt} > ${eventCutoff})`;
}

function startsAfterCursor(cursor: string): SQL {
  const [cursorTime, cursorId] = decodeCursor(cursor, timeSortKeySchema);
  return sql`(${notices.startsAt}, ${notices.id}) > (${cursorTime}, ${cursorId})`;
}

/** Newest first. With `eventCutoff`, it omits the events that start after that instant. */
export function selectNoticePage(
  { orm }: Executor,
  { communityId, eventCutoff }: { communityId: string; eventCutoff?: Date },
  { cursor, limit }: PageQuery,
): Promise<NoticeRow[]> {
  return orm
    .select()
    .from(notices)
    .where(
      and(
        eq(notices.communityId, communityId),
        eventCutoff && not(isUpcomingEvent(eventCutoff)),
        buildCursorCondition(cursor, notices.createdAt, notices.id),
      ),
    )
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(limit + 1);
}

/** The events that start after `eventCutoff`, earliest first. */
export function selectUpcomingEventPage(
  { orm }: Executor,
  { communityId, eventCutoff }: { communityId: string; eventCutoff: Date },
  { cursor, limit }: PageQuery,
): Promise<NoticeRow[]> {
  return orm
    .select()
    .from(notices)
    .where(
      and(
        eq(notices.communityId, communityId),
        isUpcomingEvent(eventCutoff),
        cursor ? startsAfterCursor(cursor) : undefined,
      ),
    )
    .orderBy(notices.startsAt, notices.id)
    .limit(limit + 1);
}

export async function findNotice(
  { orm }: Executor,
  key: NoticeKey,
): Promise<NoticeRow | undefined> {
  const [row] = await orm.select().from(notices).where(matchesNoticeKey(key));
  return row;
}

/** Returns the earlier notice when `row.requestId` is repeated. */
export async function insertNotice(
  { orm }: Executor,
  row: typeof notices.$inferInsert,
): Promise<NoticeRow> {
  const rows = await orm
    .insert(notices)
    .values(row)
    .onConflictDoUpdate(buildRepeatedRequestClause(notices))
    .returning();
  return getOnlyRow(rows);
}

export async function lockNotice(
  { orm }: Transaction,
  key: NoticeKey,
): Promise<NoticeRow | undefined> {
  const [row] = await orm.select().from(notices).where(matchesNoticeKey(key)).for('no key update');
  return row;
}

export async function updateNotice(
  { orm }: Transaction,
  key: NoticeKey,
  changes: Partial<NoticeRow>,
): Promise<NoticeRow> {
  return getOnlyRow(
    await orm.update(notices).set(changes).where(matchesNoticeKey(key)).returning(),
  );
}

export async function deleteNotice(
  { orm }: Executor,
  key: NoticeKey,
): Promise<NoticeRow | undefined> {
  const [row] = await orm.delete(notices).where(matchesNoticeKey(key)).returning();
  return row;
}

/** Sets pushSent. Returns nothing if it was set already, or if the notice was deleted. */
export async function claimUnsentNotice(
  { orm }: Executor,
  noticeId: string,
): Promise<NoticeRow | undefined> {
  const [row] = await orm
    .update(notices)
    .set({ pushSent: true })
    .where(and(eq(notices.id, noticeId), not(notices.pushSent)))
    .returning();
  return row;
}

export async function selectUnsentNoticeIds({ orm }: Executor): Promise<string[]> {
  const rows = await orm
    .select({ id: notices.id })
    .from(notices)
    .where(not(notices.pushSent))
    .orderBy(notices.createdAt);
  return rows.map((row) => row.id);
}
