import type { RelayReport } from '@foyer/contracts/door-controllers';
import { and, eq, isNotNull, lte, not, or, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import {
  createRowPlaceholders,
  createValuePlaceholder,
} from '#platform/database/untyped-placeholders';
import { preparePartialUpdate, prepareQuery } from '#platform/database/untyped-prepare-query';
import { type AccessEventRow, accessEvents } from './access-events.tables';

const hasEventId = eq(accessEvents.id, sql.placeholder('eventId'));
const isUnconfirmed = sql`${accessEvents.relayStatus} = 'unconfirmed'`;

const insertEventQuery = prepareQuery('insert_access_event', (orm) =>
  orm.insert(accessEvents).values(createRowPlaceholders(accessEvents)).onConflictDoNothing(),
);

/** Returns false when an event with the same id or requestId exists. */
export async function insertEvent(executor: Executor, row: AccessEventRow): Promise<boolean> {
  const { rowCount } = await insertEventQuery(executor).execute(row);
  return rowCount === 1;
}

const eventByRequestIdQuery = prepareQuery('access_event_by_request_id', (orm) =>
  orm
    .select()
    .from(accessEvents)
    .where(eq(accessEvents.requestId, sql.placeholder('requestId'))),
);

export async function selectEventByRequestId(
  executor: Executor,
  requestId: string,
): Promise<AccessEventRow> {
  return getOnlyRow(await eventByRequestIdQuery(executor).execute({ requestId }));
}

const updateEventQuery = preparePartialUpdate('update_access_event', (orm, placeholders) =>
  orm.update(accessEvents).set(placeholders).where(hasEventId).returning(),
);

export async function updateEvent(
  executor: Executor,
  eventId: string,
  changes: Partial<AccessEventRow>,
): Promise<AccessEventRow> {
  return getOnlyRow(await updateEventQuery(executor, changes).execute({ eventId, ...changes }));
}

const applyReportQuery = prepareQuery('apply_relay_report', (orm) =>
  orm
    .update(accessEvents)
    .set({ relayStatus: createValuePlaceholder('relayStatus'), isReported: true })
    .where(
      and(
        hasEventId,
        // Matched by door, because a controller that pairs again keeps its journal but not its id.
        eq(accessEvents.doorId, sql.placeholder('doorId')),
        isNotNull(accessEvents.controllerId),
        or(not(accessEvents.isReported), isUnconfirmed),
      ),
    )
    .returning(),
);

/** Returns undefined for a repeated report, and for an event that was not sent to this door. */
export async function applyReport(
  executor: Executor,
  doorId: string,
  report: RelayReport,
): Promise<AccessEventRow | undefined> {
  const [row] = await applyReportQuery(executor).execute({ ...report, doorId });
  return row;
}

const unreportedEventIdsQuery = prepareQuery('unreported_event_ids', (orm) =>
  orm
    .select({ id: accessEvents.id })
    .from(accessEvents)
    .where(
      and(
        eq(accessEvents.controllerId, sql.placeholder('controllerId')),
        isUnconfirmed,
        not(accessEvents.isReported),
        lte(accessEvents.at, sql.placeholder('sentThrough')),
      ),
    ),
);

export async function selectUnreportedEventIds(
  executor: Executor,
  controllerId: string,
  sentThrough: Date,
): Promise<string[]> {
  const rows = await unreportedEventIdsQuery(executor).execute({ controllerId, sentThrough });
  return rows.map((row) => row.id);
}

/** Returns undefined when a report has arrived in the meantime. */
export async function markUnreportedEventNotPulsed(
  { orm }: Executor,
  eventId: string,
): Promise<AccessEventRow | undefined> {
  const [row] = await orm
    .update(accessEvents)
    .set({ relayStatus: 'not_pulsed' })
    .where(and(eq(accessEvents.id, eventId), isUnconfirmed, not(accessEvents.isReported)))
    .returning();
  return row;
}
