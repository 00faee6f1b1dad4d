import type {
  AccessLogEntry,
  AccessLogFilter,
  AccessLogOptions,
} from '@foyer/contracts/access-events';
import type { PageQuery } from '@foyer/contracts/common';
import { SOURCE_LOCALE } from '@foyer/contracts/locales';
import { type Message, renderMessage } from '@foyer/contracts/messages';
import {
  and,
  desc,
  eq,
  gte,
  isNotNull,
  isNull,
  lt,
  type SQL,
  type SQLWrapper,
  sql,
} from 'drizzle-orm';
import { memberships } from '#identity/memberships/memberships.tables';
import { unitSortKey, units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { fetchColumns } from '#platform/database/fetch-columns';
import { buildCursorCondition, countLogRows } from '#platform/database/pagination';
import { getI18n } from '#platform/languages/catalogs';
import { doorMovements } from '../door-controllers/door-controllers.tables';
import { doors } from '../doors/doors.tables';
import { sharedKeys } from '../keys/keys.tables';
import { accessEvents } from './access-events.tables';

/** `at` is in milliseconds since the epoch. */
type EntryRow = Omit<AccessLogEntry, 'at'> & { at: number };
export type ExportRow = Pick<EntryRow, keyof typeof EXPORT_COLUMNS>;
type StoredRow = Omit<EntryRow, 'reasonText'> & { reasonText: Message | null };

export interface LogScope extends Omit<AccessLogFilter, 'search'> {
  communityId: string;
  /** The result of resolvePersonSearch. */
  searchCondition: SQL | undefined;
}

const EXPORT_COLUMNS = {
  at: sql`round(date_part('epoch', ${accessEvents.at}) * 1000)`,
  keyId: accessEvents.keyId,
  visitId: accessEvents.visitId,
  method: accessEvents.method,
  result: accessEvents.result,
  reason: accessEvents.reason,
  reasonText: sql`coalesce(${accessEvents.reasonMessage}, to_jsonb(${accessEvents.reasonText}))`,
  relayStatus: accessEvents.relayStatus,
  doorMovement: doorMovements.movement,
  doorName: doors.name,
  userName: sql`case when ${isNotNull(accessEvents.userId)} then ${memberships.nameOnRecord} end`,
  holderName: sharedKeys.holderName,
  unitLabel: units.label,
  unitBuilding: units.building,
};

const ENTRY_COLUMNS = {
  ...EXPORT_COLUMNS,
  id: accessEvents.id,
  doorId: accessEvents.doorId,
  userId: accessEvents.userId,
  membershipId: accessEvents.membershipId,
  unitId: accessEvents.unitId,
  issuerName: sql`case when ${isNull(accessEvents.userId)} then ${memberships.nameOnRecord} end`,
};

function isInScope(scope: LogScope): SQL | undefined {
  const { doorId, unitId, membershipId, method, result, relayStatus, from, to } = scope;
  return and(
    eq(accessEvents.communityId, scope.communityId),
    doorId ? eq(accessEvents.doorId, doorId) : undefined,
    unitId ? eq(accessEvents.unitId, unitId) : undefined,
    membershipId ? eq(accessEvents.membershipId, membershipId) : undefined,
    method ? eq(accessEvents.method, method) : undefined,
    result ? eq(accessEvents.result, result) : undefined,
    relayStatus ? eq(accessEvents.relayStatus, relayStatus) : undefined,
    from ? gte(accessEvents.at, new Date(from)) : undefined,
    to ? lt(accessEvents.at, new Date(to)) : undefined,
    scope.searchCondition,
  );
}

const NEWEST_FIRST = sql`${desc(accessEvents.at)}, ${desc(accessEvents.id)}`;

/** Adds the names to `eventQuery`, which selects rows of access_events. */
function buildLogQuery(
  columnByFieldName: Record<string, SQLWrapper>,
  communityId: string,
  eventQuery: SQL,
): SQL {
  const fields = Object.entries(columnByFieldName).map(
    ([fieldName, column]) => sql`${column} as ${sql.identifier(fieldName)}`,
  );
  // With communityId in the joins, the planner can hash the names instead of looking up each row's.
  return sql`
    select ${sql.join(fields, sql`, `)} from (${eventQuery}) as ${accessEvents}
    join ${doors} on ${eq(doors.id, accessEvents.doorId)}
    left join ${memberships} on ${eq(memberships.id, accessEvents.membershipId)}
      and ${eq(memberships.communityId, communityId)}
    left join ${units} on ${eq(units.id, accessEvents.unitId)}
      and ${eq(units.communityId, communityId)}
    left join ${sharedKeys} on ${eq(sharedKeys.id, accessEvents.keyId)}
    left join ${doorMovements} on ${eq(doorMovements.eventId, accessEvents.id)}
    order by ${NEWEST_FIRST}`;
}

function renderReason(reason: Message | null): string | null {
  return reason && renderMessage(getI18n(SOURCE_LOCALE), reason);
}

export async function selectEntryPage(
  { orm }: Executor,
  scope: LogScope,
  { cursor, limit }: PageQuery,
): Promise<EntryRow[]> {
  const condition = and(
    // An index scan starts at only one upper bound, so the cursor replaces `to`.
    isInScope(cursor ? { ...scope, to: undefined } : scope),
    buildCursorCondition(cursor, accessEvents.at, accessEvents.id),
  );
  // With the limit outside the joins, the planner may join all of a door's events first.
  const eventQuery = sql`
    select * from ${accessEvents} where ${condition} order by ${NEWEST_FIRST} limit ${limit + 1}`;
  const { rows } = await orm.execute<StoredRow>(
    buildLogQuery(ENTRY_COLUMNS, scope.communityId, eventQuery),
  );
  return rows.map((row) => ({ ...row, reasonText: renderReason(row.reasonText) }));
}

/** Lazy, so that a row is garbage before V8 would move it to its old generation. */
function* generateExportRows(columns: Record<keyof ExportRow, unknown[]>): Generator<ExportRow> {
  for (let index = 0; index < columns.at.length; index += 1) {
    // A loop over the field names would take 15 times as long as this literal.
    const row: Record<keyof ExportRow, unknown> = {
      at: columns.at[index],
      keyId: columns.keyId[index],
      visitId: columns.visitId[index],
      method: columns.method[index],
      result: columns.result[index],
      reason: columns.reason[index],
      reasonText: renderReason(columns.reasonText[index] as Message | null),
      relayStatus: columns.relayStatus[index],
      doorMovement: columns.doorMovement[index],
      doorName: columns.doorName[index],
      userName: columns.userName[index],
      holderName: columns.holderName[index],
      unitLabel: columns.unitLabel[index],
      unitBuilding: columns.unitBuilding[index],
    };
    yield row as ExportRow;
  }
}

export async function selectExportRows(
  executor: Executor,
  scope: LogScope,
): Promise<Iterable<ExportRow>> {
  const eventQuery = sql`select * from ${accessEvents} where ${isInScope(scope)}`;
  const query = buildLogQuery(EXPORT_COLUMNS, scope.communityId, eventQuery);
  return generateExportRows(await fetchColumns(executor, query, EXPORT_COLUMNS));
}

/** The time of the event at `offset`, counted from the newest. */
export async function findEventTime(
  { orm }: Executor,
  scope: LogScope,
  offset: number,
): Promise<Date | undefined> {
  const [event] = await orm
    .select({ at: accessEvents.at })
    .from(accessEvents)
    .where(isInScope(scope))
    .orderBy(desc(accessEvents.at))
    .offset(offset)
    .limit(1);
  return event?.at;
}

export function countEntries(executor: Executor, scope: LogScope): Promise<number> {
  return countLogRows(executor, accessEvents, isInScope(scope));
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
