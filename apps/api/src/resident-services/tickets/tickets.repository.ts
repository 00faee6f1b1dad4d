import { hasPermission } from '@foyer/contracts/permissions';
import { FINAL_TICKET_STATES, OPEN_TICKET_STATES } from '@foyer/contracts/ticket-states';
import type { Ticket } from '@foyer/contracts/tickets';
import { and, eq, getTableColumns, inArray, notInArray, or, type SQL, sql } from 'drizzle-orm';
import {
  isCurrentMembership,
  type MembershipRow,
  memberships,
} from '#identity/memberships/memberships.tables';
import { buildLatestMembershipId, buildNameOnRecord } from '#identity/memberships/name-on-record';
import { buildUnitNameField } from '#identity/units/units.repository';
import type { Executor, Transaction } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import type { MemberPrincipal } from '#platform/principals/principals';
import { type TicketRow, tickets } from './tickets.tables';

export interface TicketViewRow
  extends TicketRow,
    Pick<Ticket, 'creatorName' | 'assigneeName' | 'assigneeMembershipId' | 'hasMovedOut'> {
  unit: Ticket['unit'] | null;
}

export const isCreatorMembership = eq(memberships.id, tickets.membershipId);

const isCreatorInUnit = and(
  isCreatorMembership,
  isCurrentMembership,
  eq(memberships.unitId, tickets.unitId),
);

export const TICKET_VIEW_COLUMNS = {
  ...getTableColumns(tickets),
  unit: buildUnitNameField(tickets.unitId),
  creatorName: sql<string>`(select ${memberships.nameOnRecord} from ${memberships}
    where ${isCreatorMembership})`,
  assigneeName: buildNameOnRecord(tickets.assigneeId, tickets.communityId),
  assigneeMembershipId: buildLatestMembershipId(tickets.assigneeId, tickets.communityId),
  hasMovedOut: sql<boolean>`not ${tickets.isFiledByStaff}
    and not exists (select from ${memberships} where ${isCreatorInUnit})`,
};

/** The member's requests for their own unit. */
export function isOwnRequest({ membershipId }: MemberPrincipal): SQL | undefined {
  return and(eq(tickets.membershipId, membershipId), eq(tickets.isFiledByStaff, false));
}

/** Former staff lose the tickets that they filed, because those concern other people's units. */
export function isVisibleTicket(member: MemberPrincipal): SQL | undefined {
  if (hasPermission(member, 'tickets.work')) return eq(tickets.communityId, member.communityId);
  return hasPermission(member, 'tickets.submit_as_staff')
    ? eq(tickets.membershipId, member.membershipId)
    : isOwnRequest(member);
}

export async function findVisibleTicket(
  { orm }: Executor,
  member: MemberPrincipal,
  ticketId: string,
): Promise<TicketViewRow | undefined> {
  const [row] = await orm
    .select(TICKET_VIEW_COLUMNS)
    .from(tickets)
    .where(and(eq(tickets.id, ticketId), isVisibleTicket(member)));
  return row;
}

export async function lockVisibleTicket(
  { orm }: Transaction,
  member: MemberPrincipal,
  ticketId: string,
): Promise<TicketViewRow | undefined> {
  const [row] = await orm
    .select(TICKET_VIEW_COLUMNS)
    .from(tickets)
    .where(and(eq(tickets.id, ticketId), isVisibleTicket(member)))
    .for('no key update');
  return row;
}

export async function selectTicketByRequestId(
  { orm }: Executor,
  { membershipId, requestId }: Pick<TicketRow, 'membershipId' | 'requestId'>,
): Promise<TicketViewRow> {
  const rows = await orm
    .select(TICKET_VIEW_COLUMNS)
    .from(tickets)
    .where(and(eq(tickets.membershipId, membershipId), eq(tickets.requestId, requestId)));
  return getOnlyRow(rows);
}

/** Returns undefined when the membership has a ticket with the same requestId. */
export async function insertTicket(
  { orm }: Executor,
  row: typeof tickets.$inferInsert,
): Promise<TicketViewRow | undefined> {
  const [ticket] = await orm
    .insert(tickets)
    .values(row)
    .onConflictDoNothing()
    .returning(TICKET_VIEW_COLUMNS);
  return ticket;
}

export async function updateTicket(
  { orm }: Transaction,
  ticketId: string,
  changes: Partial<typeof tickets.$inferInsert>,
): Promise<TicketViewRow> {
  const rows = await orm
    .update(tickets)
    .set(changes)
    .where(eq(tickets.id, ticketId))
    .returning(TICKET_VIEW_COLUMNS);
  return getOnlyRow(rows);
}

/** A closed or cancelled ticket keeps its assignee, as the record of who did the work. */
export async function unassignTickets(
  { orm }: Transaction,
  { userId, communityId }: { userId: string; communityId: string },
): Promise<void> {
  await orm
    .update(tickets)
    .set({ assigneeId: null })
    .where(
      and(
        eq(tickets.assigneeId, userId),
        eq(tickets.communityId, communityId),
        notInArray(tickets.state, FINAL_TICKET_STATES),
      ),
    );
}

/** Covers the member's own tickets, and the unfinished ones that staff filed for `unitId`. */
export async function clearPermissionToEnter(
  { orm }: Transaction,
  { id, communityId, unitId }: Pick<MembershipRow, 'id' | 'communityId' | 'unitId'>,
): Promise<void> {
  const isFiledForUnit = unitId
    ? and(
        eq(tickets.communityId, communityId),
        inArray(tickets.state, [...OPEN_TICKET_STATES, 'resolved']),
        eq(tickets.unitId, unitId),
        eq(tickets.isFiledByStaff, true),
      )
    : undefined;
  await orm
    .update(tickets)
    .set({ permissionToEnter: false })
    .where(or(eq(tickets.membershipId, id), isFiledForUnit));
}
