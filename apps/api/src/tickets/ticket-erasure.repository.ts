import { and, eq, exists, inArray, isNotNull, or } from 'drizzle-orm';
import type { Executor } from '../database/database';
import type { DeletedAccount } from '../users/users.service';
import { ticketEntries, tickets } from './tickets.tables';

const REDACTED_DESCRIPTION = 'Removed when the resident deleted their account.';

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
export async function redactAccountTickets(
  { orm }: Executor,
  account: DeletedAccount,
): Promise<string[]> {
  const rows = await orm
    .update(tickets)
    .set({ description: REDACTED_DESCRIPTION, photoIds: [] })
    .where(inArray(tickets.membershipId, account.membershipIds))
    .returning({ id: tickets.id });
  return rows.map((row) => row.id);
}

/** Deletes the account's comments and the replies on its tickets. Returns those tickets' ids. */
export async function deleteAccountComments(
  { orm }: Executor,
  { userId, communityIds }: DeletedAccount,
): Promise<string[]> {
  const isTicketComment = and(
    eq(ticketEntries.ticketId, tickets.id),
    isNotNull(ticketEntries.body),
  );
  const involvesUser = or(eq(tickets.creatorId, userId), eq(ticketEntries.authorId, userId));
  const parentTicket = orm
    .select({ id: tickets.id })
    .from(tickets)
    .where(and(isTicketComment, inArray(tickets.communityId, communityIds), involvesUser));
  const rows = await orm
    .delete(ticketEntries)
    .where(exists(parentTicket))
    .returning({ ticketId: ticketEntries.ticketId });
  const ticketIds = [...new Set(rows.map((row) => row.ticketId))];
  await orm
    .update(tickets)
    .set({ commentCount: orm.$count(ticketEntries, isTicketComment) })
    .where(inArray(tickets.id, ticketIds));
  return ticketIds;
}
