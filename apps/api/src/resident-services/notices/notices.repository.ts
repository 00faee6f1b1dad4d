import { type PageQuery } from '@foyer/contracts/common';
import { and, desc, eq, not, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import { buildRepeatedRequestClause } from '#platform/database/repeated-request';
import { createRowPlaceholders } from '#platform/database/untyped-placeholders';
import { preparePartialUpdate, prepareQuery } from '#platform/database/untyped-prepare-query';
import { type NoticeRow, notices } from './notices.tables';

export type NoticeKey = Pick<NoticeRow, 'id' | 'communityId'>;

interface NoticeFilter {
  communityId: string;
  /** An event that starts after this instant is upcoming. */
  eventCutoff: Date | 'infinity';
}

const isInCommunity = eq(notices.communityId, sql.placeholder('communityId'));
const isUpcomingEvent = sql`(${notices.kind} = 'event' and ${notices.startsAt} > ${sql.placeholder('eventCutoff')})`;
const matchesNoticeKey = and(isInCommunity, eq(notices.id, sql.placeholder('id')));

const noticePageQuery = prepareQuery('notice_page', (orm) =>
  orm
    .select()
    .from(notices)
    .where(and(isInCommunity, not(isUpcomingEvent), isBeforeCursor(notices.createdAt, notices.id)))
    .orderBy(desc(notices.createdAt), desc(notices.id))
    .limit(sql.placeholder('rowLimit')),
);

/** Every notice except upcoming events, newest first. */
export function selectNoticePage(
  executor: Executor,
  filter: NoticeFilter,
  query: PageQuery,
): Promise<NoticeRow[]> {
  return noticePageQuery(executor).execute({ ...filter, ...getCursorParameters(query) });
}

const upcomingEventPageQuery = prepareQuery('upcoming_event_page', (orm) =>
  orm
    .select()
    .from(notices)
    .where(
      and(
        isInCommunity,
        isUpcomingEvent,
        sql`(${notices.startsAt}, ${notices.id}) > (${sql.placeholder('cursorTime')}, ${sql.placeholder('cursorId')})`,
      ),
    )
    .orderBy(notices.startsAt, notices.id)
    .limit(sql.placeholder('rowLimit')),
);

export function selectUpcomingEventPage(
  executor: Executor,
  filter: NoticeFilter,
  query: PageQuery,
): Promise<NoticeRow[]> {
  const parameters = { ...filter, ...getCursorParameters(query) };
  // This list ascends, so its first page starts at the earliest time instead of the latest.
  if (!query.cursor) parameters.cursorTime = '-infinity';
  return upcomingEventPageQuery(executor).execute(parameters);
}

const noticeQuery = prepareQuery('notice_by_id', (orm) =>
  orm.select().from(notices).where(matchesNoticeKey),
);

export async function findNotice(
  executor: Executor,
  key: NoticeKey,
): Promise<NoticeRow | undefined> {
  const [row] = await noticeQuery(executor).execute(key);
  return row;
}

const insertNoticeQuery = prepareQuery('insert_notice', (orm) =>
  orm
    .insert(notices)
    .values(createRowPlaceholders(notices))
    .onConflictDoUpdate(buildRepeatedRequestClause(notices))
    .returning(),
);

/** Returns the earlier notice when `row.requestId` is repeated. */
export async function insertNotice(executor: Executor, row: NoticeRow): Promise<NoticeRow> {
  return getOnlyRow(await insertNoticeQuery(executor).execute(row));
}

const updateNoticeQuery = preparePartialUpdate('update_notice', (orm, placeholders) =>
  orm.update(notices).set(placeholders).where(matchesNoticeKey).returning(),
);

export async function updateNotice(
  executor: Executor,
  key: NoticeKey,
  changes: Partial<NoticeRow>,
): Promise<NoticeRow | undefined> {
  const [row] = await updateNoticeQuery(executor, changes).execute({ ...changes, ...key });
  return row;
}

const deleteNoticeQuery = prepareQuery('delete_notice', (orm) =>
  orm.delete(notices).where(matchesNoticeKey),
);

/** Returns whether the community had such a notice. */
export async function deleteNotice(executor: Executor, key: NoticeKey): Promise<boolean> {
  const { rowCount } = await deleteNoticeQuery(executor).execute(key);
  return rowCount === 1;
}

const claimNoticeQuery = prepareQuery('claim_unsent_notice', (orm) =>
  orm
    .update(notices)
    .set({ pushSent: true })
    .where(and(eq(notices.id, sql.placeholder('noticeId')), not(notices.pushSent)))
    .returning(),
);

/** Sets pushSent. Returns nothing if it was set already, or if the notice was deleted. */
export async function claimUnsentNotice(
  executor: Executor,
  noticeId: string,
): Promise<NoticeRow | undefined> {
  const [row] = await claimNoticeQuery(executor).execute({ noticeId });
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
