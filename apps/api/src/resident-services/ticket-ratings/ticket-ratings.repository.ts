import { eq } from 'drizzle-orm';
import type { Executor, Transaction } from '#platform/database/database';
import { type TicketRatingRow, ticketRatings } from './ticket-ratings.tables';

export async function findRating(
  { orm }: Executor,
  ticketId: string,
): Promise<TicketRatingRow | undefined> {
  const [row] = await orm.select().from(ticketRatings).where(eq(ticketRatings.ticketId, ticketId));
  return row;
}

export async function upsertRating({ orm }: Transaction, row: TicketRatingRow): Promise<void> {
  await orm
    .insert(ticketRatings)
    .values(row)
    .onConflictDoUpdate({ target: ticketRatings.ticketId, set: row });
}
