import { and, eq } from 'drizzle-orm';
import type { Executor } from '../database/database';
import { isAnyOf } from '../database/placeholders';
import { prepareQuery } from '../database/prepare-query';
import { tickets } from '../tickets/tickets.tables';
import type { DeletedAccount } from '../users/users.service';
import { ticketRatings } from './ticket-ratings.tables';

const redactCommentsQuery = prepareQuery('redact_rating_comments', (orm) =>
  orm
    .update(ticketRatings)
    .set({ comment: '' })
    .from(tickets)
    .where(
      and(eq(tickets.id, ticketRatings.ticketId), isAnyOf(tickets.membershipId, 'membershipIds')),
    ),
);

export async function redactRatingComments(
  executor: Executor,
  account: DeletedAccount,
): Promise<void> {
  await redactCommentsQuery(executor).execute(account);
}
