import type { ActivityItem } from '@foyer/contracts/activity';
import type { PageQuery } from '@foyer/contracts/common';
import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { unionAll } from 'drizzle-orm/pg-core';
import { accessEvents } from '#access/access-events/access-events.tables';
import { doors } from '#access/doors/doors.tables';
import { sharedKeys } from '#access/keys/keys.tables';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { visitRecipients, visits } from '#intercom/visits/visits.tables';
import type { Executor } from '#platform/database/database';
import { buildCursorCondition } from '#platform/database/pagination';

type ActivityRow = Omit<ActivityItem, 'at'> & { at: Date };

/** Selects by membership, never by unit, which excludes housemates and earlier residents. */
export function selectActivityPage(
  { orm }: Executor,
  membershipId: string,
  { cursor, limit }: PageQuery,
): Promise<ActivityRow[]> {
  const entries = orm
    .select({
      id: accessEvents.id,
      kind: sql<ActivityItem['kind']>`case
        when ${accessEvents.method} <> 'key' then ${accessEvents.method}::text
        when ${accessEvents.visitId} is null then 'key_link'
        else 'key_pin' end`,
      at: accessEvents.at,
      locationName: doors.name,
      holderName: sql<string | null>`${sharedKeys.holderName}`,
      callState: sql<ActivityItem['callState']>`null::call_state`,
      openedDoor: sql<boolean>`true`,
    })
    .from(accessEvents)
    .innerJoin(doors, eq(doors.id, accessEvents.doorId))
    .leftJoin(sharedKeys, eq(sharedKeys.id, accessEvents.keyId))
    .where(
      and(
        eq(accessEvents.membershipId, membershipId),
        eq(accessEvents.relayStatus, 'pulsed'),
        // An opening during a call is listed as that call.
        ne(accessEvents.method, 'kiosk'),
        buildCursorCondition(cursor, accessEvents.at, accessEvents.id),
      ),
    )
    .orderBy(desc(accessEvents.at), desc(accessEvents.id))
    .limit(limit + 1);

  const calls = orm
    .select({
      id: visits.id,
      kind: sql<ActivityItem['kind']>`'call'`,
      at: visits.startedAt,
      locationName: kiosks.name,
      holderName: sql<string | null>`null`,
      callState: sql<ActivityItem['callState']>`${visits.callState}`,
      openedDoor: visits.openedDoor,
    })
    .from(visitRecipients)
    .innerJoin(visits, eq(visits.id, visitRecipients.visitId))
    .innerJoin(kiosks, eq(kiosks.id, visits.kioskId))
    .where(
      and(
        eq(visitRecipients.membershipId, membershipId),
        buildCursorCondition(cursor, visitRecipients.startedAt, visitRecipients.visitId),
      ),
    )
    .orderBy(desc(visitRecipients.startedAt), desc(visitRecipients.visitId))
    .limit(limit + 1);

  return unionAll(entries, calls)
    .orderBy(sql`at desc, id desc`)
    .limit(limit + 1);
}
