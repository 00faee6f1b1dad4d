import {
  DEFAULT_DURATION_HOURS,
  type ManagedNoticeQuery,
  type PostSort,
} from '@foyer/contracts/notices';
import { subHours } from 'date-fns/subHours';
import { and, eq, not, type SQL, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createListOrder, type ListOrder } from '#platform/database/list-order';
import { buildRepeatedRequestClause } from '#platform/database/repeated-request';
import type { MemberPrincipal } from '#platform/principals/principals';
import { buildFoldedSearchCondition } from '../text-search';
import { isVisibleToMember, noticeSelection, type SelectedNotice } from './notice-selection';
import { type NoticeRow, notices } from './notices.tables';

export type NoticeKey = Pick<NoticeRow, 'id' | 'communityId'>;

function matchesNoticeKey({ id, communityId }: NoticeKey): SQL | undefined {
  return and(eq(notices.communityId, communityId), eq(notices.id, id));
}

interface NoticeFilter extends Pick<ManagedNoticeQuery, 'section' | 'search'> {
  member: MemberPrincipal;
  now: Date;
}

function matchesFilter({ member, section, search, now }: NoticeFilter): SQL | undefined {
  const isUpcomingEvent = sql`(${notices.kind} = 'event' and coalesce(
    ${notices.endsAt} > ${now}, ${notices.startsAt} > ${subHours(now, DEFAULT_DURATION_HOURS)}))`;
  const conditionBySection = {
    all: undefined,
    upcoming_events: isUpcomingEvent,
    notices: not(isUpcomingEvent),
  };
  return and(
    isVisibleToMember(member),
    conditionBySection[section],
    buildFoldedSearchCondition(notices.searchText, search),
  );
}

const NOTICE_ORDERS: Record<PostSort | 'soonest', ListOrder<SelectedNotice>> = {
  newest: createListOrder(notices, 'createdAt', 'desc'),
  oldest: createListOrder(notices, 'createdAt', 'asc'),
  title: createListOrder(notices, 'title', 'asc'),
  soonest: createListOrder(notices, 'startsAt', 'asc'),
};

export function getNoticeOrder({ section, sort }: ManagedNoticeQuery): ListOrder<SelectedNotice> {
  return NOTICE_ORDERS[sort ?? (section === 'upcoming_events' ? 'soonest' : 'newest')];
}

export function selectNoticePage(
  { orm }: Executor,
  filter: NoticeFilter,
  query: ManagedNoticeQuery,
): Promise<SelectedNotice[]> {
  const order = getNoticeOrder(query);
  return orm
    .select(noticeSelection)
    .from(notices)
    .where(and(matchesFilter(filter), order.buildCursorCondition(query.cursor)))
    .orderBy(...order.orderBy)
    .limit(query.limit + 1);
}

export function countNotices({ orm }: Executor, filter: NoticeFilter): Promise<number> {
  return orm.$count(notices, matchesFilter(filter));
}

export async function findVisibleNotice(
  { orm }: Executor,
  member: MemberPrincipal,
  noticeId: string,
): Promise<SelectedNotice | undefined> {
  const [row] = await orm
    .select(noticeSelection)
    .from(notices)
    .where(and(eq(notices.id, noticeId), isVisibleToMember(member)));
  return row;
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
): Promise<SelectedNotice> {
  const rows = await orm
    .insert(notices)
    .values(row)
    .onConflictDoUpdate(buildRepeatedRequestClause(notices))
    .returning(noticeSelection);
  return getOnlyRow(rows);
}

export async function lockNotice(
  { orm }: Transaction,
  key: NoticeKey,
): Promise<SelectedNotice | undefined> {
  const [row] = await orm
    .select(noticeSelection)
    .from(notices)
    .where(matchesNoticeKey(key))
    .for('no key update');
  return row;
}

export async function updateNotice(
  { orm }: Transaction,
  key: NoticeKey,
  changes: Partial<NoticeRow>,
): Promise<SelectedNotice> {
  return getOnlyRow(
    await orm.update(notices).set(changes).where(matchesNoticeKey(key)).returning(noticeSelection),
  );
}

export async function deleteNotice(
  { orm }: Executor,
  key: NoticeKey,
): Promise<SelectedNotice | undefined> {
  const [row] = await orm.delete(notices).where(matchesNoticeKey(key)).returning(noticeSelection);
  return row;
}

/** Sets isFannedOut. Returns nothing if it was set already, or if the notice was deleted. */
export async function claimUnsentNotice(
  { orm }: Executor,
  noticeId: string,
): Promise<SelectedNotice | undefined> {
  const [row] = await orm
    .update(notices)
    .set({ isFannedOut: true })
    .where(and(eq(notices.id, noticeId), not(notices.isFannedOut)))
    .returning(noticeSelection);
  return row;
}

export async function selectUnsentNoticeIds({ orm }: Executor): Promise<string[]> {
  const rows = await orm
    .select({ id: notices.id })
    .from(notices)
    .where(not(notices.isFannedOut))
    .orderBy(notices.createdAt);
  return rows.map((row) => row.id);
}
