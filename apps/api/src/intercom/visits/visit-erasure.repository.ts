import { and, eq, inArray, isNotNull, lt, not, type SQL, sql } from 'drizzle-orm';
import { isOutsideHolds } from '#access/access-events/incident-holds.tables';
import { kiosks } from '#access/kiosks/kiosks.tables';
import type { RetentionBatch, RetentionScope } from '#identity/personal-data/personal-data.service';
import type { Executor, Transaction } from '#platform/database/database';
import { callTokens, type VisitRow, visitRecipients, visits } from './visits.tables';

function isExpiredVisit({ communityId, cutoff }: RetentionScope): SQL | undefined {
  const doorId = sql`(select ${kiosks.doorId} from ${kiosks} where ${eq(kiosks.id, visits.kioskId)})`;
  return and(
    eq(visits.communityId, communityId),
    lt(visits.startedAt, cutoff),
    not(visits.isAnonymized),
    isNotNull(visits.endedAt),
    isOutsideHolds(doorId, visits.startedAt),
  );
}

export function countExpiredVisits({ orm }: Executor, scope: RetentionScope): Promise<number> {
  return orm.$count(visits, isExpiredVisit(scope));
}

export function selectExpiredVisits(
  { orm }: Executor,
  batch: RetentionBatch,
): Promise<Pick<VisitRow, 'id' | 'photoId'>[]> {
  return orm
    .select({ id: visits.id, photoId: visits.photoId })
    .from(visits)
    .where(isExpiredVisit(batch))
    .orderBy(visits.startedAt)
    .limit(batch.batchSize);
}

export async function anonymizeVisits({ orm }: Transaction, visitIds: string[]): Promise<void> {
  await orm
    .update(visits)
    .set({
      unitId: null,
      photoId: null,
      requestId: null,
      answeringMembershipId: null,
      answeringParticipantId: null,
      isAnonymized: true,
    })
    .where(inArray(visits.id, visitIds));
  await orm.delete(visitRecipients).where(inArray(visitRecipients.visitId, visitIds));
  await orm.delete(callTokens).where(inArray(callTokens.visitId, visitIds));
}
