import type {
  AccessLogEntry,
  AccessLogOptions,
  AccessLogQuery,
} from '@foyer/contracts/access-events';
import { and, desc, eq, gte, isNotNull, lt, type SQL } from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import { unitSortKey, units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { buildCursorCondition } from '#platform/database/pagination';
import { doorMovements } from '../door-controllers/door-controllers.tables';
import { doors } from '../doors/doors.tables';
import { sharedKeys } from '../keys/keys.tables';
import { accessEvents } from './access-events.tables';

type AccessLogRow = Omit<AccessLogEntry, 'at'> & { at: Date };

/** An index scan starts at only one upper bound, so the cursor replaces `to` after the first page. */
function buildUpperBound({ to, cursor }: AccessLogQuery): SQL | undefined {
  if (to && !cursor) return lt(accessEvents.at, new Date(to));
  return buildCursorCondition(cursor, accessEvents.at, accessEvents.id);
}

export function selectLogPage(
  { orm }: Executor,
  communityId: string,
  query: AccessLogQuery,
): Promise<AccessLogRow[]> {
  const { doorId, unitId, method, result, from, limit } = query;
  return orm
    .select({
      id: accessEvents.id,
      doorId: accessEvents.doorId,
      userId: accessEvents.userId,
      keyId: accessEvents.keyId,
      visitId: accessEvents.visitId,
      method: accessEvents.method,
      result: accessEvents.result,
      reason: accessEvents.reason,
      reasonText: accessEvents.reasonText,
      relayStatus: accessEvents.relayStatus,
      doorMovement: doorMovements.movement,
      at: accessEvents.at,
      doorName: doors.name,
      userName: memberships.nameOnRecord,
      holderName: sharedKeys.holderName,
      unitLabel: units.label,
      unitBuilding: units.building,
    })
    .from(accessEvents)
    .innerJoin(doors, eq(doors.id, accessEvents.doorId))
    .leftJoin(
      memberships,
      and(eq(memberships.id, accessEvents.membershipId), isNotNull(accessEvents.userId)),
    )
    .leftJoin(doorMovements, eq(doorMovements.eventId, accessEvents.id))
    .leftJoin(sharedKeys, eq(sharedKeys.id, accessEvents.keyId))
    .leftJoin(units, eq(units.id, accessEvents.unitId))
    .where(
      and(
        eq(accessEvents.communityId, communityId),
        doorId ? eq(accessEvents.doorId, doorId) : undefined,
        unitId ? eq(accessEvents.unitId, unitId) : undefined,
        method ? eq(accessEvents.method, method) : undefined,
        result ? eq(accessEvents.result, result) : undefined,
        from ? gte(accessEvents.at, new Date(from)) : undefined,
        buildUpperBound(query),
      ),
    )
    .orderBy(desc(accessEvents.at), desc(accessEvents.id))
    .limit(limit + 1);
}

export async function selectFilterOptions(
  { orm }: Executor,
  communityId: string,
): Promise<AccessLogOptions> {
  const isRetired = isNotNull(doors.retiredAt).mapWith(Boolean);
  const doorOptions = await orm
    .select({ id: doors.id, name: doors.name, isRetired })
    .from(doors)
    .where(eq(doors.communityId, communityId))
    .orderBy(isRetired, doors.sortOrder);
  const unitOptions = await orm
    .select({ id: units.id, label: units.label, building: units.building })
    .from(units)
    .where(eq(units.communityId, communityId))
    .orderBy(unitSortKey);
  return { doors: doorOptions, units: unitOptions };
}
