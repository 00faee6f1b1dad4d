import type { PageQuery } from '@foyer/contracts/common';
import type { EntryPhoto } from '@foyer/contracts/entry-photos';
import { and, between, desc, eq, gt } from 'drizzle-orm';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { buildNameOnRecord } from '#identity/memberships/name-on-record';
import { units } from '#identity/units/units.tables';
import type { Executor } from '#platform/database/database';
import { buildCursorCondition } from '#platform/database/pagination';
import { type VisitRow, visits } from '../visits/visits.tables';
import { type PhotoRecallRow, photoRecalls } from './entry-photos.tables';

type NewRecall = Omit<PhotoRecallRow, 'id'>;

export type RecalledVisit = Pick<
  VisitRow,
  'id' | 'photoId' | 'callState' | 'openedDoor' | 'startedAt'
> &
  Pick<EntryPhoto, 'unit'>;

interface RecallLogRow
  extends Pick<PhotoRecallRow, 'id' | 'rangeStart' | 'rangeEnd' | 'recalledAt'> {
  managerName: string;
  kioskName: string;
}

export function selectVisitPage(
  { orm }: Executor,
  { kioskId, rangeStart, rangeEnd }: Pick<NewRecall, 'kioskId' | 'rangeStart' | 'rangeEnd'>,
  query: PageQuery,
): Promise<RecalledVisit[]> {
  return orm
    .select({
      id: visits.id,
      photoId: visits.photoId,
      callState: visits.callState,
      openedDoor: visits.openedDoor,
      startedAt: visits.startedAt,
      unit: { label: units.label, building: units.building },
    })
    .from(visits)
    .leftJoin(units, eq(units.id, visits.unitId))
    .where(
      and(
        eq(visits.kioskId, kioskId),
        between(visits.startedAt, rangeStart, rangeEnd),
        buildCursorCondition(query.cursor, visits.startedAt, visits.id),
      ),
    )
    .orderBy(desc(visits.startedAt), desc(visits.id))
    .limit(query.limit + 1);
}

/** Includes a retired kiosk, whose photos can still be recalled. */
export async function hasKiosk(
  { orm }: Executor,
  communityId: string,
  kioskId: string,
): Promise<boolean> {
  const kioskCount = await orm.$count(
    kiosks,
    and(eq(kiosks.id, kioskId), eq(kiosks.communityId, communityId)),
  );
  return kioskCount === 1;
}

export async function insertRecall({ orm }: Executor, recall: NewRecall): Promise<void> {
  await orm.insert(photoRecalls).values(recall);
}

/** Whether the log has the same manager, kiosk and range after `since`. */
export async function hasEqualRecall(
  { orm }: Executor,
  recall: NewRecall,
  since: Date,
): Promise<boolean> {
  const rows = await orm
    .select({ id: photoRecalls.id })
    .from(photoRecalls)
    .where(
      and(
        eq(photoRecalls.communityId, recall.communityId),
        gt(photoRecalls.recalledAt, since),
        eq(photoRecalls.userId, recall.userId),
        eq(photoRecalls.kioskId, recall.kioskId),
        eq(photoRecalls.rangeStart, recall.rangeStart),
        eq(photoRecalls.rangeEnd, recall.rangeEnd),
      ),
    )
    .limit(1);
  return rows.length > 0;
}

export function selectRecallPage(
  { orm }: Executor,
  communityId: string,
  query: PageQuery,
): Promise<RecallLogRow[]> {
  return orm
    .select({
      id: photoRecalls.id,
      managerName: buildNameOnRecord(photoRecalls.userId, photoRecalls.communityId),
      kioskName: kiosks.name,
      rangeStart: photoRecalls.rangeStart,
      rangeEnd: photoRecalls.rangeEnd,
      recalledAt: photoRecalls.recalledAt,
    })
    .from(photoRecalls)
    .innerJoin(kiosks, eq(kiosks.id, photoRecalls.kioskId))
    .where(
      and(
        eq(photoRecalls.communityId, communityId),
        buildCursorCondition(query.cursor, photoRecalls.recalledAt, photoRecalls.id),
      ),
    )
    .orderBy(desc(photoRecalls.recalledAt), desc(photoRecalls.id))
    .limit(query.limit + 1);
}
