import { and, eq, gte, isNull } from 'drizzle-orm';
import type { Executor } from '#platform/database/database';
import { visits } from './visits.tables';

/** A kiosk knows a call by its visitId, and a PIN entry by its requestId. */
export type KioskVisitFilter = { kioskId: string } & ({ visitId: string } | { requestId: string });

export async function findVisitIdWithoutPhoto(
  { orm }: Executor,
  filter: KioskVisitFilter,
  since: Date,
): Promise<string | undefined> {
  const [visit] = await orm
    .select({ id: visits.id })
    .from(visits)
    .where(
      and(
        'visitId' in filter
          ? eq(visits.id, filter.visitId)
          : eq(visits.requestId, filter.requestId),
        eq(visits.kioskId, filter.kioskId),
        gte(visits.startedAt, since),
        isNull(visits.photoId),
      ),
    );
  return visit?.id;
}

export async function setVisitPhoto(
  { orm }: Executor,
  visitId: string,
  photoId: string,
): Promise<void> {
  await orm.update(visits).set({ photoId }).where(eq(visits.id, visitId));
}
