import type { Permission } from '@foyer/contracts/permissions';
import type { TicketContact } from '@foyer/contracts/tickets';
import { and, eq, or, type SQL, sql } from 'drizzle-orm';
import {
  isActiveMembership,
  isActiveResidency,
  isGrantedPermission,
  memberships,
} from '#identity/memberships/memberships.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import type { TicketViewRow } from './tickets.repository';
import type { TicketRow } from './tickets.tables';

export interface StaffMemberRow {
  membershipId: string;
  userId: string;
  name: string;
}

export interface TicketViewerRow {
  membershipId: string;
  userId: string;
  canWorkTickets: boolean;
}

function isActiveMember(communityId: string, now: Date): SQL | undefined {
  return and(eq(memberships.communityId, communityId), isActiveMembership(now));
}

export function selectPermittedMembers(
  { orm }: Executor,
  communityId: string,
  permission: Permission,
  now: Date,
): Promise<StaffMemberRow[]> {
  return orm
    .select({
      membershipId: memberships.id,
      userId: memberships.userId,
      name: memberships.nameOnRecord,
    })
    .from(memberships)
    .where(and(isActiveMember(communityId, now), isGrantedPermission(permission)))
    .orderBy(memberships.searchText);
}

/** The members for whom isVisibleTicket holds. */
export function selectViewers(
  { orm }: Executor,
  ticket: TicketRow,
  now: Date,
): Promise<TicketViewerRow[]> {
  const canWorkTickets = isGrantedPermission('tickets.work');
  const isPermittedCreator = and(
    eq(memberships.id, ticket.membershipId),
    ticket.isFiledByStaff ? isGrantedPermission('tickets.submit_as_staff') : undefined,
  );
  return orm
    .select({
      membershipId: memberships.id,
      userId: memberships.userId,
      canWorkTickets: sql<boolean>`${canWorkTickets}`,
    })
    .from(memberships)
    .where(and(isActiveMember(ticket.communityId, now), or(isPermittedCreator, canWorkTickets)));
}

/** The creator if they live in the ticket's unit, and otherwise whoever lives there now. */
export async function selectContacts(
  { orm }: Executor,
  ticket: TicketViewRow,
  now: Date,
): Promise<TicketContact[]> {
  if (!ticket.unitId) return [];
  const isCreatorInUnit = !ticket.isFiledByStaff && !ticket.hasMovedOut;
  return orm
    .select({
      membershipId: memberships.id,
      name: memberships.nameOnRecord,
      phone: sql<string | null>`coalesce(${users.phone}, ${memberships.callPhone})`,
      email: users.email,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(
      and(
        isCreatorInUnit
          ? eq(memberships.id, ticket.membershipId)
          : eq(memberships.unitId, ticket.unitId),
        isActiveResidency(now),
      ),
    )
    .orderBy(memberships.createdAt);
}
