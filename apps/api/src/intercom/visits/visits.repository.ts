import { eq, getTableColumns, isNull } from 'drizzle-orm';
import { kiosks } from '#access/kiosks/kiosks.tables';
import type { Executor, Transaction } from '#platform/database/database';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { type VisitRow, visits } from './visits.tables';

export interface VisitWithKiosk extends VisitRow {
  kioskName: string;
  doorId: string;
  hasMicrophone: boolean;
}

export const visitSelection = {
  ...getTableColumns(visits),
  kioskName: kiosks.name,
  doorId: kiosks.doorId,
  hasMicrophone: kiosks.hasMicrophone,
};

const lockVisitQuery = prepareQuery(
  'lock_visit',
  (orm, getPlaceholder: PlaceholderFactory<{ id: string }>) =>
    orm
      .select(visitSelection)
      .from(visits)
      .innerJoin(kiosks, eq(kiosks.id, visits.kioskId))
      .where(eq(visits.id, getPlaceholder('id')))
      .for('no key update', { of: visits }),
);

/** Serializes the answers, declines and timeouts of one call. */
export async function lockVisit(
  transaction: Transaction,
  visitId: string,
): Promise<VisitWithKiosk | undefined> {
  const [visit] = await lockVisitQuery(transaction, { id: visitId });
  return visit;
}

const updateCallQuery = prepareQuery(
  'update_call',
  (orm, getPlaceholder: PlaceholderFactory<VisitRow>) =>
    orm
      .update(visits)
      .set({
        callState: getPlaceholder('callState'),
        answeringMembershipId: getPlaceholder('answeringMembershipId'),
        answeringParticipantId: getPlaceholder('answeringParticipantId'),
        expiresAt: getPlaceholder('expiresAt'),
        residentSeenAt: getPlaceholder('residentSeenAt'),
        endedAt: getPlaceholder('endedAt'),
      })
      .where(eq(visits.id, getPlaceholder('id'))),
);

/** Stores the call's state. `transaction` must hold the visit's lock. */
export async function updateCall(transaction: Transaction, row: VisitRow): Promise<void> {
  await updateCallQuery(transaction, row);
}

const markDoorOpenedQuery = prepareQuery(
  'mark_visit_door_opened',
  (orm, getPlaceholder: PlaceholderFactory<{ id: string }>) =>
    orm
      .update(visits)
      .set({ openedDoor: true })
      .where(eq(visits.id, getPlaceholder('id')))
      .returning({ kioskId: visits.kioskId }),
);

/** Returns the id of the visit's kiosk. */
export async function markDoorOpened(
  executor: Executor,
  visitId: string,
): Promise<string | undefined> {
  const [row] = await markDoorOpenedQuery(executor, { id: visitId });
  return row?.kioskId;
}

/** The calls in progress in every community: at most one per kiosk. */
export function selectOpenVisits({ orm }: Executor): Promise<VisitRow[]> {
  return orm.select().from(visits).where(isNull(visits.endedAt));
}

export async function updateSeenAt(
  { orm }: Executor,
  visitId: string,
  changes: { kioskSeenAt: Date } | { residentSeenAt: Date },
): Promise<void> {
  await orm.update(visits).set(changes).where(eq(visits.id, visitId));
}
