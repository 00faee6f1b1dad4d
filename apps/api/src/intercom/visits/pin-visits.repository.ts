import { eq, isNotNull, sql } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { createValuePlaceholder } from '#platform/database/untyped-placeholders';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { type VisitRow, visits } from './visits.tables';

type PinVisit = Pick<
  VisitRow,
  'id' | 'communityId' | 'kioskId' | 'unitId' | 'requestId' | 'startedAt'
>;

const insertPinVisitQuery = prepareQuery('insert_pin_visit', (orm) =>
  orm
    .insert(visits)
    .values({
      id: createValuePlaceholder('id'),
      communityId: createValuePlaceholder('communityId'),
      kioskId: createValuePlaceholder('kioskId'),
      unitId: createValuePlaceholder('unitId'),
      requestId: createValuePlaceholder('requestId'),
      callState: 'pin',
      hasRung: false,
      startedAt: createValuePlaceholder('startedAt'),
      expiresAt: createValuePlaceholder('startedAt'),
      endedAt: createValuePlaceholder('startedAt'),
    })
    // The update changes nothing, but unlike DO NOTHING it returns the existing row.
    .onConflictDoUpdate({
      target: [visits.kioskId, visits.requestId],
      targetWhere: isNotNull(visits.requestId),
      set: { callState: 'pin' },
    })
    .returning({ id: visits.id }),
);

/** Returns `visit.id`, or the id of the kiosk's earlier visit with the same requestId. */
export async function insertPinVisit(executor: Executor, visit: PinVisit): Promise<string> {
  return getOnlyRow(await insertPinVisitQuery(executor).execute(visit)).id;
}

const setVisitPhotoQuery = prepareQuery('set_visit_photo', (orm) =>
  orm
    .update(visits)
    .set({ photoId: createValuePlaceholder('photoId') })
    .where(eq(visits.id, sql.placeholder('visitId'))),
);

export async function setVisitPhoto(
  executor: Executor,
  visitId: string,
  photoId: string,
): Promise<void> {
  await setVisitPhotoQuery(executor).execute({ visitId, photoId });
}
