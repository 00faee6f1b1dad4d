import type { TicketState } from '@foyer/contracts/ticket-states';
import type {
  Ticket,
  TicketCategory,
  TicketListQuery,
  TicketTimelineEntry,
} from '@foyer/contracts/tickets';
import { and, count, desc, eq, getTableColumns, sql } from 'drizzle-orm';
import { locksMembership } from '#identity/memberships/membership-locks';
import { isCurrentMembership, memberships } from '#identity/memberships/memberships.tables';
import { buildUnitNameField } from '#identity/units/units.repository';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import {
  createRowPlaceholders,
  createValuePlaceholder,
  matchesOptionalValue,
} from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import type { MemberPrincipal } from '#platform/principals/principals';
import { buildEntriesField } from './ticket-entries.repository';
import { type TicketRow, tickets } from './tickets.tables';

interface TicketWithUnit extends TicketRow {
  unit: Ticket['unit'];
}

export interface ChangedTicket extends TicketWithUnit {
  /** The current managers, and the creator unless they have moved out. */
  viewerUserIds: string[];
}

interface TicketWithEntries extends TicketWithUnit {
  creatorName: string;
  entries: TicketTimelineEntry[];
}

const TICKET_WITH_UNIT_COLUMNS = {
  ...getTableColumns(tickets),
  unit: buildUnitNameField(tickets.unitId),
};

const LIST_COLUMNS = {
  id: tickets.id,
  unitId: tickets.unitId,
  unit: TICKET_WITH_UNIT_COLUMNS.unit,
  creatorId: tickets.creatorId,
  category: tickets.category,
  description: tickets.description,
  photoIds: tickets.photoIds,
  permissionToEnter: tickets.permissionToEnter,
  state: tickets.state,
  createdAt: tickets.createdAt,
  updatedAt: tickets.updatedAt,
};

export type ListedTicket = Pick<TicketWithUnit, keyof typeof LIST_COLUMNS>;

const viewerUserIds = sql`
  select ${memberships.userId} from ${memberships}
  where ${isCurrentMembership} and (${memberships.id} = ${tickets.membershipId}
    or ${memberships.communityId} = ${tickets.communityId} and ${memberships.role} = 'manager')`;

/** A write returns the recipients of its socket event, which saves a statement. */
const CHANGED_TICKET_COLUMNS = {
  ...TICKET_WITH_UNIT_COLUMNS,
  viewerUserIds: sql<string[]>`array(${viewerUserIds})`,
};

const hasId = eq(tickets.id, sql.placeholder('ticketId'));
const isInCommunity = eq(tickets.communityId, sql.placeholder('communityId'));
const isOfMembership = eq(tickets.membershipId, sql.placeholder('membershipId'));

/** Takes `ticketId` and the fields of a MemberPrincipal as parameters. */
export const isVisibleTicket = and(
  hasId,
  isInCommunity,
  sql`(${sql.placeholder('role')} = 'manager' or ${isOfMembership})`,
);

const ticketPageQuery = prepareQueryVariants(
  'ticket_page',
  {
    own: sql`${isOfMembership} and ${matchesOptionalValue(tickets.state, 'state')}`,
    community: isInCommunity,
    communityState: sql`${isInCommunity} and ${tickets.state} = ${sql.placeholder('state')}`,
  },
  (orm, condition) =>
    orm
      .select(LIST_COLUMNS)
      .from(tickets)
      .where(
        and(
          condition,
          matchesOptionalValue(tickets.category, 'category'),
          isBeforeCursor(tickets.createdAt, tickets.id),
        ),
      )
      .orderBy(desc(tickets.createdAt), desc(tickets.id))
      .limit(sql.placeholder('rowLimit')),
);

export function selectTicketPage(
  executor: Executor,
  { communityId, membershipId, role }: MemberPrincipal,
  query: TicketListQuery,
): Promise<ListedTicket[]> {
  const { scope, state = null, category = null } = query;
  const parameters = { communityId, membershipId, state, category, ...getCursorParameters(query) };
  if (role !== 'manager' || scope === 'own')
    return ticketPageQuery(executor, 'own').execute(parameters);
  return ticketPageQuery(executor, state ? 'communityState' : 'community').execute(parameters);
}

const stateCountsQuery = prepareQuery('ticket_state_counts', (orm) =>
  orm
    .select({ state: tickets.state, ticketCount: count() })
    .from(tickets)
    .where(and(isInCommunity, matchesOptionalValue(tickets.category, 'category')))
    .groupBy(tickets.state),
);

export function selectStateCounts(
  executor: Executor,
  communityId: string,
  category: TicketCategory | null,
): Promise<{ state: TicketState; ticketCount: number }[]> {
  return stateCountsQuery(executor).execute({ communityId, category });
}

const visibleTicketQuery = prepareQuery('visible_ticket', (orm) =>
  orm.select().from(tickets).where(isVisibleTicket),
);

export async function findVisibleTicket(
  executor: Executor,
  member: MemberPrincipal,
  ticketId: string,
): Promise<TicketRow | undefined> {
  const [row] = await visibleTicketQuery(executor).execute({ ...member, ticketId });
  return row;
}

const ticketDetailQuery = prepareQuery('ticket_detail', (orm) =>
  orm
    .select({
      ...TICKET_WITH_UNIT_COLUMNS,
      creatorName: users.displayName,
      entries: buildEntriesField(orm),
    })
    .from(tickets)
    .innerJoin(users, eq(users.id, tickets.creatorId))
    .where(isVisibleTicket),
);

export async function findVisibleTicketWithEntries(
  executor: Executor,
  member: MemberPrincipal,
  ticketId: string,
): Promise<TicketWithEntries | undefined> {
  const [row] = await ticketDetailQuery(executor).execute({ ...member, ticketId });
  return row;
}

const requestTicketQuery = prepareQuery('ticket_by_request', (orm) =>
  orm
    .select(TICKET_WITH_UNIT_COLUMNS)
    .from(tickets)
    .where(and(isOfMembership, eq(tickets.requestId, sql.placeholder('requestId')))),
);

export async function selectTicketByRequestId(
  executor: Executor,
  request: Pick<TicketRow, 'membershipId' | 'requestId'>,
): Promise<TicketWithUnit> {
  return getOnlyRow(await requestTicketQuery(executor).execute(request));
}

const insertTicketQuery = prepareQuery('insert_ticket', (orm) =>
  orm
    .insert(tickets)
    .values(createRowPlaceholders(tickets))
    .onConflictDoNothing()
    .returning({ ...CHANGED_TICKET_COLUMNS, isCurrentMember: locksMembership }),
);

/** Returns undefined when the membership has a ticket with the same requestId. */
export async function insertTicket(
  executor: Executor,
  row: TicketRow,
): Promise<(ChangedTicket & { isCurrentMember: boolean }) | undefined> {
  const [ticket] = await insertTicketQuery(executor).execute(row);
  return ticket;
}

const updateStateQuery = prepareQuery('update_ticket_state', (orm) =>
  orm
    .update(tickets)
    .set({
      state: createValuePlaceholder('state'),
      updatedAt: createValuePlaceholder('updatedAt'),
      resolvedAt: createValuePlaceholder('resolvedAt'),
    })
    .where(and(locksMembership, hasId, eq(tickets.state, sql.placeholder('fromState'))))
    .returning(CHANGED_TICKET_COLUMNS),
);

/** Returns undefined when the stored state is no longer `ticket.state`, or `member` has moved out. */
export async function updateTicketState(
  executor: Executor,
  member: MemberPrincipal,
  ticket: TicketRow,
  changes: Pick<TicketRow, 'state' | 'updatedAt' | 'resolvedAt'>,
): Promise<ChangedTicket | undefined> {
  const parameters = { ...member, ...changes, ticketId: ticket.id, fromState: ticket.state };
  const [row] = await updateStateQuery(executor).execute(parameters);
  return row;
}

const incrementCommentCountQuery = prepareQuery('increment_ticket_comment_count', (orm) =>
  orm
    .update(tickets)
    .set({
      commentCount: sql`${tickets.commentCount} + 1`,
      updatedAt: createValuePlaceholder('now'),
    })
    .where(and(locksMembership, isVisibleTicket))
    .returning(CHANGED_TICKET_COLUMNS),
);

/** Returns undefined unless `member` may see the ticket. */
export async function incrementCommentCount(
  executor: Executor,
  member: MemberPrincipal,
  ticketId: string,
  now: Date,
): Promise<ChangedTicket | undefined> {
  const [row] = await incrementCommentCountQuery(executor).execute({ ...member, ticketId, now });
  return row;
}
