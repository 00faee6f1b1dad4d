import { and, eq, inArray, lt, type SQL, sql } from 'drizzle-orm';
import type { RetentionBatch, RetentionScope } from '#identity/personal-data/personal-data.service';
import type { Executor } from '#platform/database/database';
import { accessEvents, isIdentifiedEvent } from './access-events.tables';
import { isOutsideHolds } from './incident-holds.tables';

function isExpiredEvent({ communityId, cutoff }: RetentionScope): SQL | undefined {
  return and(
    eq(accessEvents.communityId, communityId),
    lt(accessEvents.at, cutoff),
    isIdentifiedEvent,
    isOutsideHolds(accessEvents.doorId, accessEvents.at),
  );
}

export function countExpiredEvents({ orm }: Executor, scope: RetentionScope): Promise<number> {
  return orm.$count(accessEvents, isExpiredEvent(scope));
}

export async function anonymizeExpiredEvents(
  { orm }: Executor,
  batch: RetentionBatch,
): Promise<number> {
  const eventIds = orm
    .select({ id: accessEvents.id })
    .from(accessEvents)
    .where(isExpiredEvent(batch))
    .orderBy(accessEvents.at)
    .limit(batch.batchSize);
  const { rowCount } = await orm
    .update(accessEvents)
    .set({
      userId: null,
      membershipId: null,
      unitId: null,
      keyId: null,
      visitId: null,
      // The person's device chose the old value, and a visit may hold it too.
      requestId: sql`gen_random_uuid()`,
      // The sentence was addressed to the person, and may quote a manager's note.
      reasonMessage: null,
      reasonText: null,
    })
    .where(inArray(accessEvents.id, eventIds));
  return rowCount ?? 0;
}
