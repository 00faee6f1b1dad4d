import { and, count, eq, sql } from 'drizzle-orm';
import { locksAccount } from '#identity/users/account-lock';
import type { Executor, Transaction } from '#platform/database/database';
import { createRowPlaceholders } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { notices } from '../notices/notices.tables';
import { type EventCheckInRow, eventCheckIns } from './event-check-ins.tables';

type EventKey = { communityId: string; noticeId: string };

// The constraint notices_event_has_start makes startsAt non-null for an event.
const startsAt = sql`${notices.startsAt}`.mapWith(notices.startsAt);

const matchesEventKey = and(
  eq(notices.id, sql.placeholder('noticeId')),
  eq(notices.communityId, sql.placeholder('communityId')),
  eq(notices.kind, 'event'),
);

const eventWithCheckInQuery = prepareQuery('event_with_check_in', (orm) =>
  orm
    .select({ startsAt, checkedInAt: eventCheckIns.checkedInAt })
    .from(notices)
    .leftJoin(
      eventCheckIns,
      and(
        eq(eventCheckIns.noticeId, notices.id),
        eq(eventCheckIns.userId, sql.placeholder('userId')),
      ),
    )
    .where(matchesEventKey),
);

export async function findEventWithCheckIn(
  executor: Executor,
  key: EventKey,
  userId: string,
): Promise<{ startsAt: Date; checkedInAt: Date | null } | undefined> {
  const [row] = await eventWithCheckInQuery(executor).execute({ ...key, userId });
  return row;
}

const eventWithCountQuery = prepareQuery('event_with_check_in_count', (orm) =>
  orm
    .select({ startsAt, checkInCount: count(eventCheckIns.userId) })
    .from(notices)
    .leftJoin(eventCheckIns, eq(eventCheckIns.noticeId, notices.id))
    .where(matchesEventKey)
    .groupBy(notices.id),
);

export async function findEventWithCount(
  executor: Executor,
  key: EventKey,
): Promise<{ startsAt: Date; checkInCount: number } | undefined> {
  const [row] = await eventWithCountQuery(executor).execute(key);
  return row;
}

const lockEventQuery = prepareQuery('lock_check_in_event', (orm) =>
  orm
    .select({ startsAt, title: notices.title })
    .from(notices)
    .where(and(locksAccount, matchesEventKey))
    .for('key share'),
);

/** Blocks the event's deletion until `transaction` ends. Other check-ins are not blocked. */
export async function lockEvent(
  transaction: Transaction,
  key: EventKey,
  userId: string,
): Promise<{ startsAt: Date; title: string } | undefined> {
  const [row] = await lockEventQuery(transaction).execute({ ...key, userId });
  return row;
}

const insertCheckInQuery = prepareQuery('insert_event_check_in', (orm) =>
  orm.insert(eventCheckIns).values(createRowPlaceholders(eventCheckIns)).onConflictDoNothing(),
);

/** Returns false if the user has already checked in. */
export async function insertCheckIn(
  transaction: Transaction,
  row: EventCheckInRow,
): Promise<boolean> {
  const { rowCount } = await insertCheckInQuery(transaction).execute(row);
  return rowCount === 1;
}
