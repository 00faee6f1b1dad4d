import type { TicketTimelineEntry } from '@foyer/contracts/tickets';
import { and, eq, type SQL, sql } from 'drizzle-orm';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createRowPlaceholders } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { type TicketEntryRow, ticketEntries, tickets } from './tickets.tables';

/** The entries of the enclosing query's ticket, oldest first. */
export function buildEntriesField(orm: Executor['orm']): SQL<TicketTimelineEntry[]> {
  const entry = sql`json_build_object(
    'id', ${ticketEntries.id},
    'authorId', ${ticketEntries.authorId},
    'authorName', ${users.displayName},
    'state', ${ticketEntries.state},
    'body', ${ticketEntries.body},
    'at', to_char(${ticketEntries.at} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
  )`;
  const entries = orm
    .select({ entries: sql`json_agg(${entry} order by ${ticketEntries.sequenceNumber})` })
    .from(ticketEntries)
    .innerJoin(users, eq(users.id, ticketEntries.authorId))
    .where(eq(ticketEntries.ticketId, tickets.id));
  return sql`coalesce(${entries}, '[]')`;
}

const insertEntryQuery = prepareQuery('insert_ticket_entry', (orm) => {
  const { sequenceNumber: _generated, ...placeholders } = createRowPlaceholders(ticketEntries);
  return orm.insert(ticketEntries).values(placeholders);
});

export async function insertEntry(executor: Executor, row: TicketEntryRow): Promise<void> {
  await insertEntryQuery(executor).execute(row);
}

const requestEntryQuery = prepareQuery('ticket_entry_by_request', (orm) =>
  orm
    .select()
    .from(ticketEntries)
    .where(
      and(
        eq(ticketEntries.ticketId, sql.placeholder('ticketId')),
        eq(ticketEntries.requestId, sql.placeholder('requestId')),
      ),
    ),
);

export async function selectEntryByRequestId(
  executor: Executor,
  ticketId: string,
  requestId: string,
): Promise<TicketEntryRow> {
  return getOnlyRow(await requestEntryQuery(executor).execute({ ticketId, requestId }));
}
