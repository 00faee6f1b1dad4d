import { isNotNull } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { getOnlyRow } from '#platform/database/get-only-row';
import { type PlaceholderFactory, prepareQuery } from '#platform/database/prepare-query';
import { type VisitRow, visits } from '../visits/visits.tables';

type PinVisit = Pick<
  VisitRow,
  'id' | 'communityId' | 'kioskId' | 'unitId' | 'requestId' | 'isWrongPin' | 'startedAt'
>;

const insertPinVisitQuery = prepareQuery(
  'insert_pin_visit',
  (orm, getPlaceholder: PlaceholderFactory<PinVisit>) =>
    orm
      .insert(visits)
      .values({
        id: getPlaceholder('id'),
        communityId: getPlaceholder('communityId'),
        kioskId: getPlaceholder('kioskId'),
        unitId: getPlaceholder('unitId'),
        requestId: getPlaceholder('requestId'),
        callState: 'pin',
        isWrongPin: getPlaceholder('isWrongPin'),
        hasRung: false,
        startedAt: getPlaceholder('startedAt'),
        expiresAt: getPlaceholder('startedAt'),
        endedAt: getPlaceholder('startedAt'),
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
  return getOnlyRow(await insertPinVisitQuery(executor, visit)).id;
}
