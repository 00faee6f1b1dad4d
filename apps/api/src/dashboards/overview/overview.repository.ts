import type { Overview } from '@foyer/contracts/overview';
import { OPEN_TICKET_STATES } from '@foyer/contracts/ticket-states';
import { and, countDistinct, eq, exists, inArray, sql } from 'drizzle-orm';
import { accessEvents } from '#access/access-events/access-events.tables';
import { entrances } from '#access/directions/directions.tables';
import { doors, isDoorInService } from '#access/doors/doors.tables';
import { communities } from '#identity/communities/communities.tables';
import { isCommunityMember, memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { invites } from '#occupancy/invites/invites.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { tickets } from '#resident-services/tickets/tickets.tables';
import type { CalendarDay } from './recent-days';

interface OverviewRow extends Omit<Overview, 'dailyEntries'> {
  /** In the order of the requested days. */
  entryCounts: number[];
}

const overviewQuery = prepareQuery('overview', (orm) => {
  const communityId = sql.placeholder('communityId');
  const joinedUnitCount = orm
    .select({ unitCount: countDistinct(memberships.unitId) })
    .from(memberships)
    .where(isCommunityMember(sql.placeholder('communityId')));
  const residentInvites = orm
    .select({ id: invites.id })
    .from(invites)
    .where(and(eq(invites.communityId, communityId), eq(invites.role, 'resident')));
  const communityEntrances = orm
    .select({ doorId: entrances.doorId })
    .from(entrances)
    .innerJoin(doors, eq(doors.id, entrances.doorId))
    .where(and(eq(doors.communityId, communityId), isDoorInService));
  const isOpenTicket = and(
    eq(tickets.communityId, communityId),
    inArray(tickets.state, OPEN_TICKET_STATES),
  );
  const isEntryOfDay = and(
    eq(accessEvents.communityId, communityId),
    // A literal, so that the generic plan can use the partial index.
    sql`${accessEvents.relayStatus} = 'pulsed'`,
    sql`${accessEvents.at} >= days.starts_at and ${accessEvents.at} < days.ends_at`,
  );

  return orm
    .select({
      unitCount: orm.$count(units, eq(units.communityId, communityId)),
      joinedUnitCount: sql`${joinedUnitCount}`.mapWith(Number),
      openTicketCount: orm.$count(tickets, isOpenTicket),
      hasResidentInvite: exists(residentInvites).mapWith(Boolean),
      hasEntrance: exists(communityEntrances).mapWith(Boolean),
      entryCounts: sql<number[]>`array(
        select ${orm.$count(accessEvents, isEntryOfDay)}::int
        from unnest(
          ${sql.placeholder('dayStarts')}::timestamptz[],
          ${sql.placeholder('dayEnds')}::timestamptz[]
        ) as days (starts_at, ends_at)
        order by days.starts_at
      )`,
    })
    .from(communities)
    .where(eq(communities.id, communityId));
});

export async function selectOverview(
  executor: Executor,
  communityId: string,
  days: CalendarDay[],
): Promise<OverviewRow> {
  const dayStarts = days.map((day) => day.startsAt);
  const dayEnds = days.map((day) => day.endsAt);
  return getOnlyRow(await overviewQuery(executor).execute({ communityId, dayStarts, dayEnds }));
}
