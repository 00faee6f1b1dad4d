import type { PageQuery } from '@foyer/contracts/common';
import type { EntryPhoto } from '@foyer/contracts/entry-photos';
import { and, between, desc, eq, gt, sql } from 'drizzle-orm';
import { kiosks } from '#access/kiosks/kiosks.tables';
import { units } from '#identity/units/units.tables';
import { users } from '#identity/users/users.tables';
import type { Executor } from '#platform/database/database';
import { getCursorParameters, isBeforeCursor } from '#platform/database/pagination';
import { prepareQuery } from '#platform/database/untyped-prepare-query';
import { type VisitRow, visits } from '../visits/visits.tables';
import { type PhotoRecallRow, photoRecalls } from './entry-photos.tables';

export type NewRecall = Omit<PhotoRecallRow, 'id'>;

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

const visitPageQuery = prepareQuery('recalled_visit_page', (orm) =>
  orm
    .select({
      id: visits.id,
      photoId: visits.photoId,
      callState: visits.callState,
      openedDoor: visits.openedDoor,
      startedAt: visits.startedAt,
      unit: { label: units.label, building: units.building },
    })
    .from(visits)
    .innerJoin(units, eq(units.id, visits.unitId))
    .where(
      and(
        eq(visits.kioskId, sql.placeholder('kioskId')),
        between(visits.startedAt, sql.placeholder('rangeStart'), sql.placeholder('rangeEnd')),
        isBeforeCursor(visits.startedAt, visits.id),
      ),
    )
    .orderBy(desc(visits.startedAt), desc(visits.id))
    .limit(sql.placeholder('rowLimit')),
);

export function selectVisitPage(
  executor: Executor,
  filter: Pick<NewRecall, 'kioskId' | 'rangeStart' | 'rangeEnd'>,
  query: PageQuery,
): Promise<RecalledVisit[]> {
  return visitPageQuery(executor).execute({ ...filter, ...getCursorParameters(query) });
}

const insertRecallQuery = prepareQuery('insert_photo_recall', (orm) =>
  orm.insert(photoRecalls).select(
    orm
      .select({
        id: sql`gen_random_uuid()`.as('id'),
        communityId: kiosks.communityId,
        kioskId: kiosks.id,
        userId: sql`${sql.placeholder('userId')}::uuid`.as('user_id'),
        rangeStart: sql`${sql.placeholder('rangeStart')}::timestamptz`.as('range_start'),
        rangeEnd: sql`${sql.placeholder('rangeEnd')}::timestamptz`.as('range_end'),
        recalledAt: sql`${sql.placeholder('recalledAt')}::timestamptz`.as('recalled_at'),
      })
      .from(kiosks)
      .where(
        and(
          eq(kiosks.id, sql.placeholder('kioskId')),
          eq(kiosks.communityId, sql.placeholder('communityId')),
        ),
      ),
  ),
);

/** Returns false, and writes nothing, when the community has no such kiosk. */
export async function insertRecall(executor: Executor, recall: NewRecall): Promise<boolean> {
  const { rowCount } = await insertRecallQuery(executor).execute(recall);
  return rowCount === 1;
}

const equalRecallQuery = prepareQuery('equal_photo_recall', (orm) =>
  orm
    .select({ id: photoRecalls.id })
    .from(photoRecalls)
    .where(
      and(
        eq(photoRecalls.communityId, sql.placeholder('communityId')),
        gt(photoRecalls.recalledAt, sql.placeholder('since')),
        eq(photoRecalls.userId, sql.placeholder('userId')),
        eq(photoRecalls.kioskId, sql.placeholder('kioskId')),
        eq(photoRecalls.rangeStart, sql.placeholder('rangeStart')),
        eq(photoRecalls.rangeEnd, sql.placeholder('rangeEnd')),
      ),
    )
    .orderBy(desc(photoRecalls.recalledAt))
    .limit(1),
);

/** Whether the log has the same manager, kiosk and range after `since`. */
export async function hasEqualRecall(
  executor: Executor,
  recall: NewRecall,
  since: Date,
): Promise<boolean> {
  const rows = await equalRecallQuery(executor).execute({ ...recall, since });
  return rows.length > 0;
}

const recallPageQuery = prepareQuery('photo_recall_page', (orm) =>
  orm
    .select({
      id: photoRecalls.id,
      managerName: users.displayName,
      kioskName: kiosks.name,
      rangeStart: photoRecalls.rangeStart,
      rangeEnd: photoRecalls.rangeEnd,
      recalledAt: photoRecalls.recalledAt,
    })
    .from(photoRecalls)
    .innerJoin(users, eq(users.id, photoRecalls.userId))
    .innerJoin(kiosks, eq(kiosks.id, photoRecalls.kioskId))
    .where(
      and(
        eq(photoRecalls.communityId, sql.placeholder('communityId')),
        isBeforeCursor(photoRecalls.recalledAt, photoRecalls.id),
      ),
    )
    .orderBy(desc(photoRecalls.recalledAt), desc(photoRecalls.id))
    .limit(sql.placeholder('rowLimit')),
);

export function selectRecallPage(
  executor: Executor,
  communityId: string,
  query: PageQuery,
): Promise<RecallLogRow[]> {
  return recallPageQuery(executor).execute({ communityId, ...getCursorParameters(query) });
}
