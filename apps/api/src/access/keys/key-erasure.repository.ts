import { and, eq, inArray, lt, not, type SQL } from 'drizzle-orm';
import type {
  ErasedPerson,
  RetentionBatch,
  RetentionScope,
} from '#identity/personal-data/personal-data.service';
import type { Executor } from '#platform/database/database';
import { accessEvents } from '../access-events/access-events.tables';
import { isInHeldEvent } from '../access-events/incident-holds.tables';
import { sharedKeys } from './keys.tables';

function isExpiredKey({ communityId, cutoff }: RetentionScope): SQL | undefined {
  return and(
    eq(sharedKeys.communityId, communityId),
    lt(sharedKeys.validUntil, cutoff),
    not(isInHeldEvent(communityId, accessEvents.keyId, sharedKeys.id)),
  );
}

export async function deletePersonKeys(
  { orm }: Executor,
  { membershipIds }: ErasedPerson,
): Promise<void> {
  await orm.delete(sharedKeys).where(inArray(sharedKeys.membershipId, membershipIds));
}

export function countExpiredKeys({ orm }: Executor, scope: RetentionScope): Promise<number> {
  return orm.$count(sharedKeys, isExpiredKey(scope));
}

/** Returns the ids of the deleted keys. */
export async function deleteExpiredKeys(
  { orm }: Executor,
  batch: RetentionBatch,
): Promise<string[]> {
  const keyIds = orm
    .select({ id: sharedKeys.id })
    .from(sharedKeys)
    .where(isExpiredKey(batch))
    .limit(batch.batchSize);
  const rows = await orm
    .delete(sharedKeys)
    .where(inArray(sharedKeys.id, keyIds))
    .returning({ id: sharedKeys.id });
  return rows.map(({ id }) => id);
}

/** arrivedAt equals the time of an access event, and would name its guest after the anonymization. */
export async function clearExpiredArrivals(
  { orm }: Executor,
  { communityId, cutoff, batchSize }: RetentionBatch,
): Promise<number> {
  const keyIds = orm
    .select({ id: sharedKeys.id })
    .from(sharedKeys)
    .where(and(eq(sharedKeys.communityId, communityId), lt(sharedKeys.arrivedAt, cutoff)))
    .limit(batchSize)
    .for('no key update', { skipLocked: true });
  const { rowCount } = await orm
    .update(sharedKeys)
    .set({ arrivedAt: null })
    .where(inArray(sharedKeys.id, keyIds));
  return rowCount ?? 0;
}
