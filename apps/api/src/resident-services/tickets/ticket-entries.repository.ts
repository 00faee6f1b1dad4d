import { and, eq } from 'drizzle-orm';
import { buildNameOnRecord } from '#identity/memberships/name-on-record';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { type TicketEntryRow, ticketEntries, tickets } from './tickets.tables';

interface TimelineEntryRow extends Omit<TicketEntryRow, 'requestId' | 'ticketId'> {
  authorName: string;
}

/** Oldest first. */
export function selectTimelineEntries(
  { orm }: Executor,
  ticketId: string,
): Promise<TimelineEntryRow[]> {
  return orm
    .select({
      id: ticketEntries.id,
      authorId: ticketEntries.authorId,
      authorName: buildNameOnRecord(ticketEntries.authorId, tickets.communityId),
      state: ticketEntries.state,
      body: ticketEntries.body,
      at: ticketEntries.at,
    })
    .from(ticketEntries)
    .innerJoin(tickets, eq(tickets.id, ticketEntries.ticketId))
    .where(eq(ticketEntries.ticketId, ticketId))
    .orderBy(ticketEntries.sequenceNumber);
}

export async function insertEntry({ orm }: Executor, row: TicketEntryRow): Promise<void> {
  await orm.insert(ticketEntries).values(row);
}

export async function selectEntryByRequestId(
  { orm }: Executor,
  ticketId: string,
  requestId: string,
): Promise<TicketEntryRow> {
  const rows = await orm
    .select()
    .from(ticketEntries)
    .where(and(eq(ticketEntries.ticketId, ticketId), eq(ticketEntries.requestId, requestId)));
  return getOnlyRow(rows);
}
