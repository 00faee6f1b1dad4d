import type {
  AccessLogEntry,
  AccessLogFilter,
  AccessLogOptions,
  AccessLogQuery,
} from '@foyer/contracts/access-events';
import { and, type Column, desc, eq, gte, type SQL, sql, type Table } from 'drizzle-orm';
import { communities } from '#identity/communities/communities.tables';
import { unitSortKey, units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import { aggregateRows } from '#platform/database/aggregate-rows';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { prepareQueryVariants } from '#platform/database/untyped-prepare-query-variants';
import { doors } from '../doors/doors.tables';
import { sharedKeys } from '../keys/keys.tables';
import { accessEvents } from './access-events.tables';

type AccessLogRow = Omit<AccessLogEntry, 'at'> & { at: Date };

const FILTER_CONDITIONS = {
  door: eq(accessEvents.doorId, sql.placeholder('doorId')),
  unit: eq(accessEvents.unitId, sql.placeholder('unitId')),
  method: eq(accessEvents.method, sql.placeholder('method')),
  // Literals, because a generic plan cannot match a parameter to access_events_denied_index.
  granted: sql`${accessEvents.result} = 'granted'`,
  denied: sql`${accessEvents.result} = 'denied'`,
};
type ConditionName = keyof typeof FILTER_CONDITIONS;

/** PostgreSQL plans a page of a long log anew each time, and joins take longer to plan than to run. */
function selectById<Value>(table: Table & { id: Column }, column: Column, id: Column): SQL<Value> {
  return sql`(select ${column} from ${table} where ${eq(table.id, id)})`;
}

const logPageQuery = prepareQueryVariants('access_log_page', FILTER_CONDITIONS, (orm, condition) =>
  orm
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
      at: accessEvents.at,
      doorName: selectById<string>(doors, doors.name, accessEvents.doorId),
      userName: selectById<string | null>(users, users.displayName, accessEvents.userId),
      holderName: selectById<string | null>(sharedKeys, sharedKeys.holderName, accessEvents.keyId),
      unitLabel: selectById<string | null>(units, units.label, accessEvents.unitId),
      unitBuilding: selectById<string | null>(units, units.building, accessEvents.unitId),
    })
    .from(accessEvents)
    .where(
      and(
        eq(accessEvents.communityId, sql.placeholder('communityId')),
        gte(accessEvents.at, sql.placeholder('from')),
        isBeforeCursor(accessEvents.at, accessEvents.id),
        condition,
      ),
    )
    .orderBy(desc(accessEvents.at), desc(accessEvents.id))
    .limit(sql.placeholder('rowLimit')),
);

function getConditionNames({ doorId, unitId, method, result }: AccessLogFilter): ConditionName[] {
  const conditionNames: ConditionName[] = [];
  if (doorId) conditionNames.push('door');
  if (unitId) conditionNames.push('unit');
  if (method) conditionNames.push('method');
  if (result) conditionNames.push(result);
  return conditionNames;
}

export function selectLogPage(
  executor: Executor,
  communityId: string,
  query: AccessLogQuery,
): Promise<AccessLogRow[]> {
  const { doorId, unitId, method, from = '-infinity', to, cursor } = query;
  const parameters = { communityId, doorId, unitId, method, from, ...getCursorParameters(query) };
  // An index scan starts at only one upper bound, so `to` serves as the first page's cursor.
  if (to && !cursor) parameters.cursorTime = to;
  return logPageQuery(executor, ...getConditionNames(query)).execute(parameters);
}

const filterOptionsQuery = prepareQuery('access_log_filter_options', (orm) => {
  const communityId = sql.placeholder('communityId');
  const isRetired = sql<boolean>`${doors.retiredAt} is not null`;
  const doorOptions = orm
    .select({ id: doors.id, name: doors.name, isRetired: isRetired.as('isRetired') })
    .from(doors)
    .where(eq(doors.communityId, communityId))
    .orderBy(isRetired, doors.sortOrder);
  const unitOptions = orm
    .select({ id: units.id, label: units.label, building: units.building })
    .from(units)
    .where(eq(units.communityId, communityId))
    .orderBy(unitSortKey);
  return orm
    .select({ doors: aggregateRows(doorOptions), units: aggregateRows(unitOptions) })
    .from(communities)
    .where(eq(communities.id, communityId));
});

export async function selectFilterOptions(
  executor: Executor,
  communityId: string,
): Promise<AccessLogOptions> {
  return getOnlyRow(await filterOptionsQuery(executor).execute({ communityId }));
}
