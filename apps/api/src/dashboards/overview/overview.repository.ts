import { HOLD_METHODS } from '@foyer/contracts/access-events';
import type { Overview } from '@foyer/contracts/overview';
import { OPEN_TICKET_STATES } from '@foyer/contracts/ticket-states';
import { and, countDistinct, eq, exists, inArray, isNotNull, sql } from 'drizzle-orm';
import { accessEvents } from '#access/access-events/access-events.tables';
import { entrances } from '#access/directions/directions.tables';
import { doors, isDoorInService } from '#access/doors/doors.tables';
import { communities } from '#identity/communities/communities.tables';
import { isCommunityMember, memberships } from '#identity/memberships/memberships.tables';
import { units } from '#identity/units/units.tables';
import { invites } from '#occupancy/invites/invites.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { tickets } from '#resident-services/tickets/tickets.tables';
import type { CalendarDay } from './recent-days';

export async function selectOverviewTotals(
  { orm }: Executor,
  communityId: string,
): Promise<Omit<Overview, 'dailyEntries'>> {
  const joinedUnitCount = orm
    .select({ unitCount: countDistinct(memberships.unitId) })
    .from(memberships)
    .where(isCommunityMember(communityId));
  const residentInvites = orm
    .select({ id: invites.id })
    .from(invites)
    .where(and(eq(invites.communityId, communityId), isNotNull(invites.unitId)));
  const communityEntrances = orm
    .select({ doorId: entrances.doorId })
    .from(entrances)
    .innerJoin(doors, eq(doors.id, entrances.doorId))
    .where(and(eq(doors.communityId, communityId), isDoorInService));
  const isOpenTicket = and(
    eq(tickets.communityId, communityId),
    inArray(tickets.state, OPEN_TICKET_STATES),
  );

  const rows = await orm
    .select({
      unitCount: orm.$count(units, eq(units.communityId, communityId)),
      joinedUnitCount: sql`${joinedUnitCount}`.mapWith(Number),
      openTicketCount: orm.$count(tickets, isOpenTicket),
      hasResidentInvite: exists(residentInvites).mapWith(Boolean),
      hasEntrance: exists(communityEntrances).mapWith(Boolean),
    })
    .from(communities)
    .where(eq(communities.id, communityId));
  return getOnlyRow(rows);
}

export function selectDailyEntries(
  { orm }: Executor,
  communityId: string,
  days: CalendarDay[],
): Promise<Overview['dailyEntries']> {
  const dayTable = sql`json_to_recordset(${JSON.stringify(days)})
    as days (date text, "startsAt" timestamptz, "endsAt" timestamptz)`;
  const isPulseOfDay = and(
    eq(accessEvents.communityId, communityId),
    eq(accessEvents.relayStatus, 'pulsed'),
    sql`${accessEvents.at} >= days."startsAt" and ${accessEvents.at} < days."endsAt"`,
  );
  // Holds are subtracted, because access_events_pulsed_index lacks the method.
  const pulseCount = orm.$count(accessEvents, isPulseOfDay);
  const holdCount = orm.$count(
    accessEvents,
    and(isPulseOfDay, inArray(accessEvents.method, HOLD_METHODS)),
  );
  return orm
    .select({
      date: sql<string>`days.date`,
      entryCount: sql`${pulseCount} - ${holdCount}`.mapWith(Number),
    })
    .from(dayTable)
    .orderBy(sql`days.date`);
}
