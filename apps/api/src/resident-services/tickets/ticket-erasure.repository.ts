import { and, eq, inArray, isNotNull, or } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { ticketEntries, tickets } from './tickets.tables';

const REDACTED_DESCRIPTION = 'Removed when the resident deleted their account.';

const isComment = isNotNull(ticketEntries.body);

export async function clearPermissionToEnter(
  { orm }: Executor,
  membershipId: string,
): Promise<void> {
  await orm
    .update(tickets)
    .set({ permissionToEnter: false })
    .where(eq(tickets.membershipId, membershipId));
}

/** Returns the ids of the changed tickets. */
export async function redactTickets({ orm }: Executor, membershipIds: string[]): Promise<string[]> {
  const rows = await orm
    .update(tickets)
    .set({ description: REDACTED_DESCRIPTION, photoIds: [] })
    .where(inArray(tickets.membershipId, membershipIds))
    .returning({ id: tickets.id });
  return rows.map((row) => row.id);
}

/** Deletes the user's comments and the replies on their tickets. Returns the affected tickets' ids. */
export async function deleteAccountComments(
  { orm }: Executor,
  { userId, ownTicketIds }: { userId: string; ownTicketIds: string[] },
): Promise<string[]> {
  const isByUser = eq(ticketEntries.authorId, userId);
  const deletedComments = await orm
    .delete(ticketEntries)
    .where(and(isComment, or(isByUser, inArray(ticketEntries.ticketId, ownTicketIds))))
    .returning({ ticketId: ticketEntries.ticketId });
  const ticketIds = [...new Set(deletedComments.map((comment) => comment.ticketId))];
  const isTicketComment = and(eq(ticketEntries.ticketId, tickets.id), isComment);
  await orm
    .update(tickets)
    .set({ commentCount: orm.$count(ticketEntries, isTicketComment) })
    .where(inArray(tickets.id, ticketIds));
  return ticketIds;
}
