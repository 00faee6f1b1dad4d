import { and, count, eq, type SQL, sql } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { notices } from '../notices/notices.tables';
import { type EventCheckInRow, eventCheckIns } from './event-check-ins.tables';

type EventKey = { communityId: string; noticeId: string };

// The constraint notices_event_has_start makes startsAt non-null for an event.
const startsAt = sql`${notices.startsAt}`.mapWith(notices.startsAt);

function matchesEventKey({ communityId, noticeId }: EventKey): SQL | undefined {
  return and(
    eq(notices.id, noticeId),
    eq(notices.communityId, communityId),
    eq(notices.kind, 'event'),
  );
}

export async function findEventWithCheckIn(
  { orm }: Executor,
  key: EventKey,
  userId: string,
): Promise<{ startsAt: Date; checkedInAt: Date | null } | undefined> {
  const [row] = await orm
    .select({ startsAt, checkedInAt: eventCheckIns.checkedInAt })
    .from(notices)
    .leftJoin(
      eventCheckIns,
      and(eq(eventCheckIns.noticeId, notices.id), eq(eventCheckIns.userId, userId)),
    )
    .where(matchesEventKey(key));
  return row;
}

export async function findEventWithCount(
  { orm }: Executor,
  key: EventKey,
): Promise<{ startsAt: Date; checkInCount: number } | undefined> {
  const [row] = await orm
    .select({ startsAt, checkInCount: count(eventCheckIns.userId) })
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
): Promise<{ startsAt: Date; title: string } | undefined> {
  const [row] = await orm
    .select({ startsAt, title: notices.title })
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
