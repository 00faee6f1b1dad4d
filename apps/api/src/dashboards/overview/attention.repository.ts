import type { Attention, Move } from '@foyer/contracts/overview';
import {
  and,
  eq,
  gte,
  isNotNull,
  lt,
  lte,
  notExists,
  or,
  type SQL,
  type SQLWrapper,
  sql,
} from 'drizzle-orm';
import { isKeyEndingSoon, isPass, type KeyRow, sharedKeys } from '#access/keys/keys.tables';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { communities } from '#identity/communities/communities.tables';
import {
  isCurrentMembership,
  isMemberUnit,
  memberships,
  moveOutTime,
} from '#identity/memberships/memberships.tables';
import type { Period } from '#identity/memberships/period-fields';
import { units } from '#identity/units/units.tables';
import { photoRecalls } from '#intercom/entry-photos/entry-photos.tables';
import { notifications } from '#messaging/notifications/notifications.tables';
import {
  expectedResidents,
  isExpectedInCommunity,
} from '#occupancy/expected-residents/expected-residents.tables';
import { householdRequests } from '#occupancy/household-requests/household-requests.tables';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { isUnassignedTicket, tickets } from '#resident-services/tickets/tickets.tables';
import type { CalendarDay } from './recent-days';

/** Each date is null unless it falls on the requested day. */
export type MoverRow = Pick<Move, 'id' | 'displayName' | 'unit'> & Period;

const UNIT_COLUMNS = { id: units.id, building: units.building, label: units.label };

export async function selectWaitingCounts(
  { orm }: Executor,
  communityId: string,
): Promise<Pick<Attention, 'pendingRequestCount' | 'unassignedTicketCount'>> {
  const rows = await orm
    .select({
      pendingRequestCount: orm.$count(
        householdRequests,
        and(eq(householdRequests.communityId, communityId), eq(householdRequests.state, 'pending')),
      ),
      unassignedTicketCount: orm.$count(
        tickets,
        and(eq(tickets.communityId, communityId), isUnassignedTicket),
      ),
    })
    .from(communities)
    .where(eq(communities.id, communityId));
  return getOnlyRow(rows);
}

/** The member's alerts, except those that a later recall by any manager has covered. */
export function selectUnseenPinAlerts(
  { orm }: Executor,
  membershipId: string,
  since: Date,
): Promise<{ kioskId: string; kioskName: string; alertedAt: Date }[]> {
  const alertedAt = notifications.createdAt;
  const laterRecalls = orm
    .select({ id: photoRecalls.id })
    .from(photoRecalls)
    .where(
      and(
        eq(photoRecalls.communityId, kiosks.communityId),
        gte(photoRecalls.recalledAt, alertedAt),
        eq(photoRecalls.kioskId, kiosks.id),
        lte(photoRecalls.rangeStart, alertedAt),
        gte(photoRecalls.rangeEnd, alertedAt),
      ),
    );
  return orm
    .select({ kioskId: kiosks.id, kioskName: kiosks.name, alertedAt })
    .from(notifications)
    .innerJoin(kiosks, eq(kiosks.id, notifications.subjectId))
    .where(
      and(
        eq(notifications.membershipId, membershipId),
        gte(alertedAt, since),
        eq(notifications.type, 'pin_failures'),
        notExists(laterRecalls),
      ),
    )
    .orderBy(alertedAt);
}

function buildInstantOnDay(instant: SQLWrapper, day: CalendarDay): SQL<Date | null> {
  const isOnDay = and(gte(instant, day.startsAt), lt(instant, day.endsAt));
  return sql`case when ${isOnDay} then ${instant} end`.mapWith(memberships.startsAt);
}

export function selectMovingMembers(
  { orm }: Executor,
  communityId: string,
  day: CalendarDay,
): Promise<MoverRow[]> {
  const moveIn = sql`case when ${isCurrentMembership} then ${memberships.startsAt} end`;
  const moveOut = sql`coalesce(${memberships.endedAt}, ${moveOutTime})`;
  const startsAt = buildInstantOnDay(moveIn, day);
  const endsAt = buildInstantOnDay(moveOut, day);
  const { id, nameOnRecord: displayName } = memberships;
  return orm
    .select({ id, displayName, unit: UNIT_COLUMNS, startsAt, endsAt })
    .from(memberships)
    .innerJoin(units, isMemberUnit)
    .where(
      and(eq(memberships.communityId, communityId), or(isNotNull(startsAt), isNotNull(endsAt))),
    );
}

export function selectMovingExpectedResidents(
  { orm }: Executor,
  communityId: string,
  day: CalendarDay,
): Promise<MoverRow[]> {
  const startsAt = buildInstantOnDay(expectedResidents.startsAt, day);
  const endsAt = buildInstantOnDay(expectedResidents.endsAt, day);
  const { id, displayName } = expectedResidents;
  return orm
    .select({ id, displayName, unit: UNIT_COLUMNS, startsAt, endsAt })
    .from(expectedResidents)
    .innerJoin(
      units,
      and(eq(units.id, expectedResidents.unitId), eq(units.communityId, communityId)),
    )
    .where(and(isExpectedInCommunity(communityId), or(isNotNull(startsAt), isNotNull(endsAt))));
}

export function selectEndingPasses(
  { orm }: Executor,
  communityId: string,
  now: Date,
): Promise<KeyRow[]> {
  return orm
    .select()
    .from(sharedKeys)
    .where(and(eq(sharedKeys.communityId, communityId), isPass, isKeyEndingSoon(now)))
    .orderBy(sharedKeys.validUntil);
}
