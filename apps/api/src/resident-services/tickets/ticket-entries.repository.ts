import { and, eq } from 'drizzle-orm';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { type TicketEntryRow, ticketEntries } from './tickets.tables';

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
      authorName: users.displayName,
      state: ticketEntries.state,
      body: ticketEntries.body,
      at: ticketEntries.at,
    })
    .from(ticketEntries)
    .innerJoin(users, eq(users.id, ticketEntries.authorId))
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
