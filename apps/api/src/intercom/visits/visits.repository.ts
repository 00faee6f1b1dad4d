import { eq, getTableColumns, inArray, isNull, sql } from 'drizzle-orm';
import { kiosks } from '#access/kiosks/kiosks.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { createValuePlaceholder } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { type VisitRow, visits } from './visits.tables';

export interface VisitWithKiosk extends VisitRow {
  kioskName: string;
  doorId: string;
}

export const visitSelection = {
  ...getTableColumns(visits),
  kioskName: kiosks.name,
  doorId: kiosks.doorId,
};
const hasVisitId = eq(visits.id, sql.placeholder('id'));

// The lock serializes the answers, declines and timeouts of one call.
const lockVisitQuery = prepareQuery('lock_visit', (orm) =>
  orm
    .select(visitSelection)
    .from(visits)
    .innerJoin(kiosks, eq(kiosks.id, visits.kioskId))
    .where(hasVisitId)
    .for('no key update', { of: visits }),
);

export async function lockVisit(
  transaction: Transaction,
  visitId: string,
): Promise<VisitWithKiosk | undefined> {
  const [visit] = await lockVisitQuery(transaction).execute({ id: visitId });
  return visit;
}

const updateCallQuery = prepareQuery('update_call', (orm) =>
  orm
    .update(visits)
    .set({
      callState: createValuePlaceholder('callState'),
      answeringMembershipId: createValuePlaceholder('answeringMembershipId'),
      answeringSessionId: createValuePlaceholder('answeringSessionId'),
      expiresAt: createValuePlaceholder('expiresAt'),
      residentSeenAt: createValuePlaceholder('residentSeenAt'),
      endedAt: createValuePlaceholder('endedAt'),
    })
    .where(hasVisitId),
);

/** Stores the call's state. `transaction` must hold the visit's lock. */
export async function updateCall(transaction: Transaction, row: VisitRow): Promise<void> {
  await updateCallQuery(transaction).execute(row);
}

const markDoorOpenedQuery = prepareQuery('mark_visit_door_opened', (orm) =>
  orm
    .update(visits)
    .set({ openedDoor: true })
    .where(hasVisitId)
    .returning({ kioskId: visits.kioskId }),
);

/** Returns the id of the visit's kiosk. */
export async function markDoorOpened(
  executor: Executor,
  visitId: string,
): Promise<string | undefined> {
  const [row] = await markDoorOpenedQuery(executor).execute({ id: visitId });
  return row?.kioskId;
}

const openVisitsQuery = prepareQuery('open_visits', (orm) =>
  orm.select().from(visits).where(isNull(visits.endedAt)),
);

/** The calls in progress in every community: at most one per kiosk. */
export function selectOpenVisits(executor: Executor): Promise<VisitRow[]> {
  return openVisitsQuery(executor).execute();
}

export async function updateSeenAt(
  { orm }: Executor,
  seenVisits: VisitRow[],
  changes: { kioskSeenAt: Date } | { residentSeenAt: Date },
): Promise<void> {
  const visitIds = seenVisits.map((visit) => visit.id);
  if (visitIds.length === 0) return;
  // Locking in id order prevents a deadlock with the sweep of another process.
  const lockedIds = orm
    .select({ id: visits.id })
    .from(visits)
    .where(inArray(visits.id, visitIds))
    .orderBy(visits.id)
    .for('no key update');
  await orm.update(visits).set(changes).where(inArray(visits.id, lockedIds));
}
