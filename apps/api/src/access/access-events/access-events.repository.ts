import type { RelayReport } from '@foyer/contracts/door-controllers';
import { and, eq, isNotNull, lte, ne, not, or, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { type AccessEventRow, accessEvents } from './access-events.tables';

// A literal, because a generic plan cannot match a parameter to access_events_unreported_index.
const isUnconfirmed = sql`${accessEvents.relayStatus} = 'unconfirmed'`;

const insertEventQuery = prepareQuery(
  'insert_access_event',
  (orm, getPlaceholder: PlaceholderFactory<AccessEventRow>) =>
    orm
      .insert(accessEvents)
      .values({
        id: getPlaceholder('id'),
        requestId: getPlaceholder('requestId'),
        communityId: getPlaceholder('communityId'),
        doorId: getPlaceholder('doorId'),
        controllerId: getPlaceholder('controllerId'),
        userId: getPlaceholder('userId'),
        membershipId: getPlaceholder('membershipId'),
        unitId: getPlaceholder('unitId'),
        keyId: getPlaceholder('keyId'),
        visitId: getPlaceholder('visitId'),
        method: getPlaceholder('method'),
        pulseDurationMs: getPlaceholder('pulseDurationMs'),
        result: getPlaceholder('result'),
        reason: getPlaceholder('reason'),
        reasonMessage: getPlaceholder('reasonMessage'),
        reasonText: getPlaceholder('reasonText'),
        relayStatus: getPlaceholder('relayStatus'),
        isReported: getPlaceholder('isReported'),
        at: getPlaceholder('at'),
      } satisfies Record<keyof AccessEventRow, unknown>)
      .onConflictDoNothing(),
);

/** Returns undefined when an event with the same id or requestId exists. */
export async function insertEvent(
  executor: Executor,
  row: AccessEventRow,
): Promise<AccessEventRow | undefined> {
  const { rowCount } = await insertEventQuery(executor, row);
  return rowCount === 1 ? row : undefined;
}

export async function findEventByRequestId(
  { orm }: Executor,
  requestId: string,
): Promise<AccessEventRow | undefined> {
  const [row] = await orm.select().from(accessEvents).where(eq(accessEvents.requestId, requestId));
  return row;
}

export async function updateEvent(
  { orm }: Executor,
  eventId: string,
  changes: Partial<AccessEventRow>,
): Promise<AccessEventRow> {
  return getOnlyRow(
    await orm.update(accessEvents).set(changes).where(eq(accessEvents.id, eventId)).returning(),
  );
}

const applyReportQuery = prepareQuery(
  'apply_relay_report',
  (orm, getPlaceholder: PlaceholderFactory<RelayReport & { doorId: string }>) =>
    orm
      .update(accessEvents)
      .set({ relayStatus: getPlaceholder('relayStatus'), isReported: true })
      .where(
        and(
          eq(accessEvents.id, getPlaceholder('eventId')),
          // Matched by door, because a controller that pairs again keeps its journal but not its id.
          eq(accessEvents.doorId, getPlaceholder('doorId')),
          isNotNull(accessEvents.controllerId),
          or(
            not(accessEvents.isReported),
            and(isUnconfirmed, ne(accessEvents.relayStatus, getPlaceholder('relayStatus'))),
          ),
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
  const [row] = await applyReportQuery(executor, { ...report, doorId });
  return row;
}

export const selectUnreportedEvents = prepareQuery(
  'unreported_events',
  (orm, getPlaceholder: PlaceholderFactory<{ controllerId: string; sentThrough: Date }>) =>
    orm
      .select({ id: accessEvents.id })
      .from(accessEvents)
      .where(
        and(
          eq(accessEvents.controllerId, getPlaceholder('controllerId')),
          isUnconfirmed,
          not(accessEvents.isReported),
          lte(accessEvents.at, getPlaceholder('sentThrough')),
        ),
      ),
);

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
