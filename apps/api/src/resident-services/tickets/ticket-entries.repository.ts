import { hasPermission } from '@foyer/contracts/permissions';
import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import { buildNameOnRecord } from '#identity/memberships/name-on-record';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type TicketEntryRow, ticketEntries, tickets } from './tickets.tables';

/** The creator is named by the ticket's own membership, because a later one would undo an erasure. */
const authorName = sql<string>`case when ${eq(ticketEntries.authorId, tickets.creatorId)}
  then (select ${memberships.nameOnRecord} from ${memberships}
    where ${eq(memberships.id, tickets.membershipId)})
  else ${buildNameOnRecord(ticketEntries.authorId, tickets.communityId)} end`;

/** The entries that `member` may read, oldest first. */
export function selectTimelineEntries(
  { orm }: Executor,
  member: MemberPrincipal,
  ticketId: string,
): Promise<(TicketEntryRow & { authorName: string })[]> {
  const isReadable = hasPermission(member, 'tickets.work')
    ? undefined
    : eq(ticketEntries.isInternal, false);
  return orm
    .select({
      ...getTableColumns(ticketEntries),
      authorName,
    })
    .from(ticketEntries)
    .innerJoin(tickets, eq(tickets.id, ticketEntries.ticketId))
    .where(and(eq(ticketEntries.ticketId, ticketId), isReadable))
    .orderBy(ticketEntries.sequenceNumber);
}

export async function insertEntry(
  { orm }: Executor,
  row: typeof ticketEntries.$inferInsert,
): Promise<TicketEntryRow> {
  return getOnlyRow(await orm.insert(ticketEntries).values(row).returning());
}

export async function findEntryByRequestId(
  { orm }: Executor,
  ticketId: string,
  requestId: string,
): Promise<TicketEntryRow | undefined> {
  const [row] = await orm
    .select()
    .from(ticketEntries)
    .where(and(eq(ticketEntries.ticketId, ticketId), eq(ticketEntries.requestId, requestId)));
  return row;
}

export function countInternalComments({ orm }: Executor, ticketId: string): Promise<number> {
  return orm.$count(
    ticketEntries,
    and(eq(ticketEntries.ticketId, ticketId), eq(ticketEntries.isInternal, true)),
  );
}
