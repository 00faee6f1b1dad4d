import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import type { MemberPrincipal } from '#platform/principals/principals';
import { isVisibleToMember } from '../notices/notice-selection';
import { notices } from '../notices/notices.tables';
import type { EventTimes } from './check-in-window';
import { type EventCheckInRow, eventCheckIns } from './event-check-ins.tables';

type EventKey = { member: MemberPrincipal; noticeId: string };

const timeSelection = {
  // The constraint notices_event_has_start makes startsAt non-null for an event.
  startsAt: sql`${notices.startsAt}`.mapWith(notices.startsAt),
  endsAt: notices.endsAt,
  cancelledAt: notices.cancelledAt,
};

function matchesEventKey({ member, noticeId }: EventKey): SQL | undefined {
  return and(eq(notices.id, noticeId), isVisibleToMember(member), eq(notices.kind, 'event'));
}

export async function findEventWithCheckIn(
  { orm }: Executor,
  key: EventKey,
): Promise<(EventTimes & { checkedInAt: Date | null }) | undefined> {
  const [row] = await orm
    .select({ ...timeSelection, checkedInAt: eventCheckIns.checkedInAt })
    .from(notices)
    .leftJoin(
      eventCheckIns,
      and(eq(eventCheckIns.noticeId, notices.id), eq(eventCheckIns.userId, key.member.userId)),
    )
    .where(matchesEventKey(key));
  return row;
}

export async function findEventWithCount(
  { orm }: Executor,
  key: EventKey,
): Promise<(EventTimes & { checkInCount: number }) | undefined> {
  const [row] = await orm
    .select({ ...timeSelection, checkInCount: count(eventCheckIns.userId) })
    .from(notices)
    .leftJoin(eventCheckIns, eq(eventCheckIns.noticeId, notices.id))
    .where(matchesEventKey(key))
    .groupBy(notices.id);
  return row;
}

/** Blocks the event's deletion until the transaction ends. Other check-ins are not blocked. */
export async function lockEvent(
  { orm }: Transaction,
  key: EventKey,
): Promise<(EventTimes & { title: string }) | undefined> {
  const [row] = await orm
    .select({ ...timeSelection, title: notices.title })
    .from(notices)
    .where(matchesEventKey(key))
    .for('key share');
  return row;
}

/** Returns false if the user has already checked in. */
export async function insertCheckIn({ orm }: Transaction, row: EventCheckInRow): Promise<boolean> {
  const { rowCount } = await orm.insert(eventCheckIns).values(row).onConflictDoNothing();
  return rowCount === 1;
}
